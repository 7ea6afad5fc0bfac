import type { Prescription, Recent, Warning } from '@duovink/core';
import type { ReactNode } from 'react';
import { useFormat, useT } from '../../hooks/useWords';
import type { Translate } from '../../locales';
import type { Formatter } from '../../utils/format';
import { Detail } from '../ui/Card';
import { Notice } from '../ui/Notice';

const GRAVE: Warning[] = [
  'prescription_changed',
  'pack_expired',
  'dose_tenfold_high',
  'dose_tenfold_low',
  'too_soon',
];

interface Basis {
  prescription: Prescription;
  recent: Recent;
}

export function describeLastDose(
  lastDose: Recent['lastDose'],
  t: Translate,
  format: Formatter
): string {
  if (!lastDose) return t('warnings.noLastDose');
  const { given, at, requesterName, checkerName } = lastDose;
  return t(given ? 'warnings.lastGiven' : 'warnings.lastApproved', {
    dose: format.dose(lastDose),
    when: format.moment(at),
    requesterName,
    checkerName,
  });
}

function explain(
  warning: Warning,
  { prescription, recent }: Basis,
  t: Translate,
  format: Formatter
): string | null {
  const prescribed = (what: string): string => t('warnings.prescribed', { what });
  const { otherOpen, lastRejection } = recent;
  switch (warning) {
    case 'dose_tenfold_high':
    case 'dose_tenfold_low':
    case 'dose_out_of_range':
    case 'dose_differs':
      return prescribed(format.dose(prescription));
    case 'route_differs':
      return prescribed(t(`route.${prescription.route}`));
    case 'far_from_prescribed_time':
    case 'planned_for_another_time':
      return prescribed(prescription.times.join(', '));
    case 'too_soon':
      return describeLastDose(recent.lastDose, t, format);
    case 'other_request_open':
      return (
        otherOpen &&
        t('warnings.otherOpen', { name: otherOpen.requesterName, when: format.time(otherOpen.at) })
      );
    case 'recently_rejected':
      return (
        lastRejection &&
        `${lastRejection.checkerName}, ${format.time(lastRejection.at)}: ${lastRejection.text ?? t(`rejectReason.${lastRejection.reason}`)}`
      );
    case 'prescription_changed':
    case 'pack_expired':
      return t('warnings.blocks');
    case 'different_product':
    case 'edited_by_requester':
      return t('warnings.compare');
  }
}

export function Warnings({ warnings, ...basis }: Basis & { warnings: Warning[] }): ReactNode {
  const t = useT();
  const format = useFormat();
  return warnings.map((warning) => (
    <Notice
      key={warning}
      tone={GRAVE.includes(warning) ? 'danger' : 'warning'}
      title={t(`warning.${warning}`)}
      body={explain(warning, basis, t, format)}
    />
  ));
}

/** What the prescriber added, and when it was last used. Both people see the same rows. */
export function PrescriptionDetails({
  prescription,
  recent,
}: {
  prescription: Prescription;
  recent?: Recent;
}): ReactNode {
  const t = useT();
  const format = useFormat();
  const { instruction, times, minIntervalHours, endsOn } = prescription;
  return (
    <>
      <Detail label={t('prescription.instruction')}>{instruction}</Detail>
      <Detail label={t('prescription.times')}>{times.join(', ')}</Detail>
      <Detail label={t('prescription.interval')}>
        {minIntervalHours && t('time.hours', { n: format.amount(minIntervalHours) })}
      </Detail>
      <Detail label={t('prescription.endsOn')}>{endsOn && format.date(endsOn)}</Detail>
      <Detail label={t('warnings.lastDose')}>
        {recent && describeLastDose(recent.lastDose, t, format)}
      </Detail>
    </>
  );
}
