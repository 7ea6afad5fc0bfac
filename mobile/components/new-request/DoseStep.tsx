import { WARNINGS_ABOUT, type Warning } from '@duovink/core';
import type { ReactNode } from 'react';
import { useRequestForm, type RequestSubject } from '../../hooks/useRequestForm';
import { useFormat, useT } from '../../hooks/useWords';
import { DoseField, RouteField } from '../DoseFields';
import { PackDetails } from '../evidence/PackDetails';
import { PhotoPicker } from '../evidence/PhotoPicker';
import { ScanButton } from '../evidence/ScanButton';
import { EarlierVersionNotice } from '../request/EarlierVersionNotice';
import { PrescriptionDetails, Warnings } from '../request/Warnings';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Header } from '../ui/Header';
import { LeaveGuard } from '../ui/LeaveGuard';
import { MomentField } from '../ui/MomentField';
import { Failure } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { SubmitButton } from '../ui/Submit';
import { Text } from '../ui/Text';
import { Chosen } from './Chosen';

const isAboutRouteOrTime = (warning: Warning): boolean =>
  [...WARNINGS_ABOUT.route, ...WARNINGS_ABOUT.time].includes(warning);

interface Props extends RequestSubject {
  clientRow: ReactNode;
  onChangeMedicine(): void;
}

export function DoseStep({ clientRow, onChangeMedicine, ...subject }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { prescription } = subject;
  const { form, photos, pack, warnings, thisMinute, closedEarlier } = useRequestForm(subject);
  const basis = { prescription, recent: prescription.recent };

  return (
    <Screen
      header={<Header title={t('home.newCheck')} note={t('request.stepDose')} />}
      footer={
        <>
          {closedEarlier && <EarlierVersionNotice request={closedEarlier} />}
          <Failure error={form.failure} urgent />
          {photos.holdup && (
            <Text variant="small" color="notice" className="text-center">
              {t(`photos.holdup.${photos.holdup}`)}
            </Text>
          )}
          <SubmitButton
            form={form}
            large
            icon="paper-plane"
            label={t('request.send')}
            disabled={!!photos.holdup}
          />
        </>
      }>
      <Card>
        {clientRow}
        <Chosen changeLabel={t('request.changeMedicine')} onChange={onChangeMedicine}>
          <Text variant="title">{prescription.medicineName}</Text>
          <Text color="ink-soft">
            {t('warnings.prescribed', { what: format.dose(prescription) })}
          </Text>
        </Chosen>
        <PrescriptionDetails {...basis} />
      </Card>
      <Card>
        <DoseField
          form={form}
          name="dose"
          label={t('request.dose')}
          large
          autoFocus={!subject.earlier}
          onSubmitEditing={undefined}>
          <Field
            form={form}
            name="unit"
            label={t('request.unit')}
            autoCapitalize="none"
            tall
            onSubmitEditing={undefined}
          />
        </DoseField>
        <Warnings
          {...basis}
          warnings={warnings.filter((warning) => !isAboutRouteOrTime(warning))}
        />
      </Card>
      <Card caption={t('request.evidence')}>
        {pack && <PackDetails label={t('scan.pack')} pack={pack} />}
        <PhotoPicker photos={photos}>
          <ScanButton onScan={(code) => form.setValue('packCode', code, { shouldDirty: true })} />
        </PhotoPicker>
      </Card>
      <Card>
        <RouteField form={form} name="route" />
        <MomentField
          form={form}
          name="plannedAt"
          label={t('request.plannedAt')}
          otherwise={thisMinute}
        />
        <Warnings {...basis} warnings={warnings.filter(isAboutRouteOrTime)} />
        <Field
          form={form}
          name="note"
          label={t('request.note')}
          hint={t('request.noteHint')}
          multiline
          autoCorrect
        />
      </Card>
      <LeaveGuard form={form} hasAttachments={photos.items.length > 0} />
    </Screen>
  );
}
