import { formatUnit, KNOWN_UNITS, readPack, type Prescription } from '@duovink/core';
import { useState, type ReactNode } from 'react';
import { useGoBack } from '../../hooks/useNavigate';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStores } from '../../hooks/useStores';
import { useLanguage, useT } from '../../hooks/useWords';
import { changedTerms, termsAsTyped, typedTermsSchema } from '../../utils/prescription-form';
import { DoseField, RouteField } from '../DoseFields';
import { ScanButton } from '../evidence/ScanButton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { PillsField } from '../ui/Choice';
import { Confirm } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { LeaveGuard } from '../ui/LeaveGuard';
import { Screen } from '../ui/Screen';
import { Submit } from '../ui/Submit';

function StopOrResume({
  prescription: { id, active, medicineName },
}: {
  prescription: Prescription;
}): ReactNode {
  const t = useT();
  const { api } = useStores();
  const goBack = useGoBack();
  const [isAsking, setAsking] = useState(false);
  const action = active ? 'stop' : 'resume';
  return (
    <>
      <Button
        look={active ? 'reject' : 'secondary'}
        label={t(`clients.${action}.button`)}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Confirm
          title={medicineName}
          body={t(`clients.${action}.body`)}
          action={t(`clients.${action}.confirm`)}
          onConfirm={() =>
            api('changePrescription', { id, body: { active: !active } }).then(goBack)
          }
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

interface Props {
  header: ReactNode;
  clientId: string;
  prescription?: Prescription;
}

export function PrescriptionForm({ header, clientId, prescription }: Props): ReactNode {
  const t = useT();
  const language = useLanguage();
  const goBack = useGoBack();
  const { api, queries } = useStores();
  const [opened] = useState(prescription);
  const typed = termsAsTyped(opened, language);
  const form = useSchemaForm(typedTermsSchema, typed, async (terms) => {
    await (opened
      ? api('changePrescription', { id: opened.id, body: changedTerms(opened, terms) })
      : api('addPrescription', { id: clientId, body: terms }));
    await queries.invalidateQueries();
    goBack();
  });

  return (
    <Screen header={header} footer={<Submit form={form} />}>
      <Card>
        <Field
          form={form}
          name="medicineName"
          label={t('clients.medicine')}
          hint={t('clients.medicineHint')}
        />
        <DoseField form={form} name="dose" label={t('clients.dose')} />
        <PillsField
          form={form}
          name="unit"
          label={t('request.unit')}
          options={[...new Set([...KNOWN_UNITS, typed.unit || 'mg'])]}
          labelOf={(unit: string) => formatUnit(unit, language)}
        />
        <RouteField form={form} name="route" />
        <PillsField
          form={form}
          name="highRisk"
          label={t('clients.highRiskQuestion')}
          options={[true, false]}
          labelOf={(yes: boolean) => t(yes ? 'clients.yes' : 'clients.no')}
        />
      </Card>
      <Card caption={t('clients.optional')}>
        <DoseField
          form={form}
          name="maxDose"
          label={t('clients.maxDose')}
          hint={t('clients.maxDoseHint')}
        />
        <Field
          form={form}
          name="times"
          label={t('prescription.times')}
          hint={t('errors.time_invalid')}
          keyboardType="numbers-and-punctuation"
        />
        <Field
          form={form}
          name="minIntervalHours"
          label={t('clients.interval')}
          hint={t('clients.intervalHint')}
          inputMode="decimal"
        />
        <Field
          form={form}
          name="endsOn"
          label={t('prescription.endsOn')}
          hint={t('clients.dateHint')}
          keyboardType="numbers-and-punctuation"
        />
        <Field form={form} name="instruction" label={t('prescription.instruction')} multiline />
        <Field form={form} name="barcode" label={t('clients.barcode')} inputMode="numeric" />
        <ScanButton
          onScan={(code) =>
            form.setValue('barcode', readPack(code).gtin ?? code, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      </Card>
      {prescription && <StopOrResume prescription={prescription} />}
      <LeaveGuard form={form} />
    </Screen>
  );
}
