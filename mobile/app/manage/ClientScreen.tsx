import { isInForce, type Answer } from '@duovink/core';
import { useState, type ReactNode } from 'react';
import { ClientDialog } from '../../components/clients/ClientDialog';
import { PrescriptionCard } from '../../components/clients/PrescriptionCard';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Caption, Card, Detail } from '../../components/ui/Card';
import { Confirm } from '../../components/ui/Dialog';
import { Header } from '../../components/ui/Header';
import { Failure, Notice } from '../../components/ui/Notice';
import { LinkRow, RowGroup } from '../../components/ui/Rows';
import { Screen } from '../../components/ui/Screen';
import { Loaded } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useNavigate } from '../../hooks/useNavigate';
import { useCall, useChange } from '../../hooks/useServerData';
import { useToday } from '../../hooks/useServerTime';
import { useStores } from '../../hooks/useStores';
import { useFormat, useT } from '../../hooks/useWords';
import type { ScreenProps } from '../routes';

function ClientDetails({ client }: { client: Answer<'getClient'> }): ReactNode {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const { api } = useStores();
  const { navigate } = useNavigate();
  const { id: clientId, archived, recordCheck } = client;
  const [dialog, setDialog] = useState<'edit' | 'archive'>();
  const close = (): void => setDialog(undefined);
  const toggleArchived = (): Promise<unknown> =>
    api('changeClient', { id: clientId, body: { archived: !archived } });
  const restore = useChange(toggleArchived);

  return (
    <>
      <Card>
        <Text variant="heading">{format.client(client)}</Text>
        <Detail label={t('clients.recordId')}>{client.recordId}</Detail>
        {archived && <Badge color="ink-soft" icon="archive" label={t('clients.archived')} />}
        <Notice
          tone={recordCheck === 'match' ? 'info' : 'warning'}
          title={t(`clients.recordCheck.${recordCheck}`)}
        />
      </Card>
      <Caption>{t('clients.prescriptions')}</Caption>
      {client.prescriptions.map((prescription) => (
        <PrescriptionCard
          key={prescription.id}
          terms={prescription}
          onPress={() => navigate('Prescription', { clientId, id: prescription.id })}>
          {!isInForce(prescription, today) ? (
            <Badge
              color="red"
              label={t(prescription.active ? 'clients.ended' : 'clients.stopped')}
            />
          ) : (
            prescription.highRisk && <Badge color="purple" label={t('clients.highRisk')} />
          )}
        </PrescriptionCard>
      ))}
      <Button
        icon="add"
        label={t('clients.addPrescription')}
        onPress={() => navigate('Prescription', { clientId })}
      />
      <RowGroup>
        <LinkRow
          icon="create-outline"
          title={t('clients.edit')}
          onPress={() => setDialog('edit')}
        />
        <LinkRow
          icon="list-outline"
          title={t('clients.checks')}
          onPress={() => navigate('TeamHistory', { clientId })}
        />
        <LinkRow
          icon="eye-outline"
          title={t('oversight.log')}
          onPress={() => navigate('AccessLog', { clientId })}
        />
      </RowGroup>
      <Failure error={restore.error} />
      {archived ? (
        <Button
          look="secondary"
          label={t('clients.restore')}
          busy={restore.isPending}
          onPress={restore.mutate}
        />
      ) : (
        <Button look="reject" label={t('clients.archive')} onPress={() => setDialog('archive')} />
      )}
      {dialog === 'edit' && <ClientDialog client={client} onClose={close} />}
      {dialog === 'archive' && (
        <Confirm
          title={format.client(client)}
          body={t('clients.archiveBody')}
          action={t('clients.confirmArchive')}
          onConfirm={toggleArchived}
          onClose={close}
        />
      )}
    </>
  );
}

export function ClientScreen({
  route: {
    params: { id },
  },
}: ScreenProps<'Client'>): ReactNode {
  return (
    <Screen header={<Header title={useT()('request.client')} />}>
      <Loaded query={useCall('getClient', { id })}>
        {(client) => <ClientDetails client={client} />}
      </Loaded>
    </Screen>
  );
}
