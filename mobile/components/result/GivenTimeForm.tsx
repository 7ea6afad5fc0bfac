import { instantSchema, isGivenAtInRange } from '@duovink/core';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStores } from '../../hooks/useStores';
import { useFormat, useT } from '../../hooks/useWords';
import { ReasonActions } from '../request/Reason';
import { Pills } from '../ui/Choice';
import { MomentField } from '../ui/MomentField';
import { Text } from '../ui/Text';

const TIME_OPTIONS = ['approval', 'now', 'custom'] as const;
type TimeOption = (typeof TIME_OPTIONS)[number];

interface Props {
  approvedAt: string;
  /** `givenAt` is null for the server's current time. */
  onSubmit(givenAt: string | null): Promise<unknown>;
  onBack(): void;
}

/** No option is preselected, so that a wrong time cannot be saved by default. */
export function GivenTimeForm({ approvedAt, onSubmit, onBack }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { clock } = useStores();
  const [selectedOption, setSelectedOption] = useState<TimeOption | null>(null);
  const schema = z.object({
    givenAt: instantSchema
      .refine(
        (givenAt) => isGivenAtInRange(givenAt, approvedAt, clock.now()),
        'given_at_out_of_range'
      )
      .nullable(),
  });
  const form = useSchemaForm(schema, { givenAt: approvedAt }, ({ givenAt }) => onSubmit(givenAt));

  function selectOption(option: TimeOption): void {
    setSelectedOption(option);
    form.reset({ givenAt: option === 'now' ? null : approvedAt });
  }

  return (
    <>
      <Text variant="strong">{t('result.whenGiven')}</Text>
      <Pills
        label={t('result.whenGiven')}
        options={TIME_OPTIONS}
        labelOf={(option) => t(`result.timeOption.${option}`, { time: format.moment(approvedAt) })}
        value={selectedOption}
        onChange={selectOption}
      />
      {selectedOption === 'custom' && (
        <MomentField form={form} name="givenAt" label={t('result.givenTime')} />
      )}
      <ReasonActions
        form={form}
        label={t('result.saveGiven')}
        disabled={!selectedOption}
        onBack={onBack}
      />
    </>
  );
}
