import { isFinal } from '@duovink/core';
import type { ReactNode } from 'react';
import { LostOfferNote } from '../../components/offer/LostOfferNote';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { LoadFailure, Skeleton } from '../../components/ui/States';
import { useRequestView } from '../../hooks/useRequestView';
import { useMe } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import type { ScreenProps } from '../routes';
import { PerformCheckScreen } from './PerformCheckScreen';
import { ResultScreen } from './ResultScreen';
import { WaitingScreen } from './WaitingScreen';

/** One address for a request. What the server last said of it decides which screen that is. */
export function RequestScreen({
  route: {
    params: { id, as },
  },
}: ScreenProps<'Request'>): ReactNode {
  const t = useT();
  const { user } = useMe();
  const { view, error, retry } = useRequestView(id);

  if (!view || 'lost' in view) {
    return (
      <Screen header={<Header title={t('request.title')} />}>
        {view ? (
          <LostOfferNote view={view} />
        ) : error ? (
          <LoadFailure error={error} onRetry={retry} />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }
  if (isFinal(view.status))
    return <ResultScreen key={id} request={view} status={view.status} as={as} />;
  if (view.checkerId === user.id) return <PerformCheckScreen key={id} request={view} />;
  return <WaitingScreen key={id} request={view} isEarlier={as === 'earlier'} />;
}
