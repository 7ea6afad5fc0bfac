import type { CheckRequest, Client } from '@duovink/core';
import { useState, type ReactNode } from 'react';
import { ClientSearch } from '../../components/clients/ClientSearch';
import { MedicineStep } from '../../components/new-request/MedicineStep';
import { Header } from '../../components/ui/Header';
import { Frame } from '../../components/ui/Screen';
import { useStores, useTeam } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { requestsIn } from '../../stores/request-store';
import type { ScreenProps } from '../routes';

/** Each step owns what comes after it, so choosing another client leaves nothing of the first. */
export function NewRequestScreen({ route }: ScreenProps<'NewRequest'>): ReactNode {
  const t = useT();
  const team = useTeam();
  const { requests } = useStores();
  const [start, setStart] = useState<{ client: Client; earlier?: CheckRequest } | undefined>(() => {
    const earlier = requestsIn(requests.getState().views).find(
      ({ id }) => id === route.params?.from
    );
    return earlier && { client: earlier.client, earlier };
  });

  if (start) return <MedicineStep {...start} onChangeClient={() => setStart(undefined)} />;
  return (
    <Frame header={<Header title={t('home.newCheck')} note={t('request.stepClient')} />}>
      <ClientSearch teamId={team.id} urgent onChoose={(client) => setStart({ client })} />
    </Frame>
  );
}
