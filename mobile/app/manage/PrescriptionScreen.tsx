import type { ReactNode } from 'react';
import { PrescriptionForm } from '../../components/clients/PrescriptionForm';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { Loaded } from '../../components/ui/States';
import { useCall } from '../../hooks/useServerData';
import { useFormat, useT } from '../../hooks/useWords';
import type { ScreenProps } from '../routes';

export function PrescriptionScreen({
  route: {
    params: { clientId, id },
  },
}: ScreenProps<'Prescription'>): ReactNode {
  const t = useT();
  const format = useFormat();
  const query = useCall('getClient', { id: clientId });
  const client = query.data;
  const header = (
    <Header
      title={t(id ? 'clients.editPrescription' : 'clients.addPrescription')}
      note={client && format.client(client)}
    />
  );
  if (client)
    return (
      <PrescriptionForm
        header={header}
        clientId={clientId}
        prescription={client.prescriptions.find((each) => each.id === id)}
      />
    );
  return (
    <Screen header={header}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
