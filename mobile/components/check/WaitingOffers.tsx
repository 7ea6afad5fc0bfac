import type { CheckRequest } from '@duovink/core';
import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useServerData';
import { useStores } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { Button } from '../ui/Button';
import { Failure, Notice } from '../ui/Notice';

/** Offers that came during a check. They stand last, so that nothing moves under the checker's thumb. */
export function WaitingOffers({ offers }: { offers: CheckRequest[] }): ReactNode {
  const t = useT();
  const decline = useAction(useStores().requests.getState().decline);
  return offers.map((offer) => (
    <Notice
      key={offer.id}
      tone="info"
      icon="notifications"
      title={t('check.alsoAsks', { name: offer.requesterName })}
      body={t('check.finishFirst')}>
      <Failure error={decline.error} />
      <Button
        look="secondary"
        label={t('offer.decline')}
        busy={decline.isPending}
        onPress={() => decline.mutate(offer)}
      />
    </Notice>
  ));
}
