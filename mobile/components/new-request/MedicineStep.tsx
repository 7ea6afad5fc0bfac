import {
  comparePack,
  SECOND,
  type CheckRequest,
  type Client,
  type ListedPrescription,
} from '@duovink/core';
import { useState, type ReactNode } from 'react';
import { useCall } from '../../hooks/useServerData';
import { useFormat, useT } from '../../hooks/useWords';
import { PrescriptionCard } from '../clients/PrescriptionCard';
import { PackBadge } from '../evidence/PackDetails';
import { ScanButton } from '../evidence/ScanButton';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Empty, Loaded } from '../ui/States';
import { Text } from '../ui/Text';
import { Chosen } from './Chosen';
import { DoseStep } from './DoseStep';

interface Props {
  client: Client;
  earlier?: CheckRequest;
  onChangeClient(): void;
}

export function MedicineStep({ client, earlier, onChangeClient }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const query = useCall(
    'listPrescriptions',
    { id: client.id },
    { gcTime: 0, refetchInterval: 5 * SECOND }
  );
  const [choice, setChoice] = useState<{ id?: string; packCode?: string; earlier?: CheckRequest }>({
    id: earlier?.prescriptionId,
    earlier,
  });
  const prescriptions = query.data?.items ?? [];
  const prescription = prescriptions.find(({ id }) => id === choice.id);
  const { packCode } = choice;

  function pickByScan(code: string): void {
    const [match, ...more] = prescriptions.filter(
      ({ barcode }) => comparePack(code, barcode).match === 'same'
    );
    setChoice({ id: more.length === 0 ? match?.id : undefined, packCode: code });
  }

  const clientRow = (
    <Chosen changeLabel={t('request.changeClient')} onChange={onChangeClient}>
      <Text variant="strong">{format.client(client)}</Text>
      <Text variant="small" color="ink-faint">
        {t('request.recordId', { id: client.recordId })}
      </Text>
    </Chosen>
  );
  const card = (option: ListedPrescription): ReactNode => (
    <PrescriptionCard
      key={option.id}
      terms={option}
      onPress={() => setChoice({ id: option.id, packCode })}>
      {!!packCode && <PackBadge pack={comparePack(packCode, option.barcode)} />}
    </PrescriptionCard>
  );

  if (prescription)
    return (
      <DoseStep
        {...choice}
        client={client}
        prescription={prescription}
        clientRow={clientRow}
        onChangeMedicine={() => setChoice({})}
      />
    );
  return (
    <Screen
      header={<Header title={t('home.newCheck')} note={t('request.stepMedicine')} />}
      footer={prescriptions.length > 0 && <ScanButton onScan={pickByScan} />}>
      <Card>{clientRow}</Card>
      {!!choice.id && !!query.data && (
        <Notice tone="danger" title={t('errors.prescription_unavailable')} />
      )}
      {!!packCode && !choice.id && (
        <Notice title={t('request.scanUndecided')} body={t('request.pickFromList')} />
      )}
      <Loaded query={query} urgent>
        {({ items }) =>
          items.length > 0 ? (
            items.map(card)
          ) : (
            <Empty
              icon="medkit-outline"
              title={t('request.noPrescriptions')}
              hint={t('request.noPrescriptionsHint')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
