import { rejectionSchema, rejectReasonSchema } from '@duovink/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Check } from '../../hooks/useCheck';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useWords';
import { ReasonActions, ReasonText } from '../request/Reason';
import { Pills } from '../ui/Choice';
import { Text } from '../ui/Text';

export function RejectForm({ check, onBack }: { check: Check; onBack(): void }): ReactNode {
  const t = useT();
  const form = useSchemaForm(
    rejectionSchema,
    { reason: check.warnings.includes('pack_expired') ? 'expired' : undefined, text: '' },
    ({ reason, text }) => check.reject({ reason, text: reason === 'other' ? text : null })
  );
  const reason = useWatch({ control: form.control, name: 'reason' });
  return (
    <>
      <Text variant="strong">{t('check.why')}</Text>
      <Pills
        label={t('check.why')}
        options={rejectReasonSchema.options}
        labelOf={(option) => t(`rejectReason.${option}`)}
        value={reason}
        onChange={(chosen) => form.setValue('reason', chosen)}
      />
      {reason === 'other' && (
        <ReasonText
          form={form}
          name="text"
          suggestions={[t('check.wrongRoute'), t('check.wrongTime'), t('check.unclearPhoto')]}
        />
      )}
      <ReasonActions
        form={form}
        look="danger"
        label={t('check.confirmReject')}
        disabled={!reason}
        onBack={onBack}
      />
    </>
  );
}
