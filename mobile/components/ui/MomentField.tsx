import { instantOf, toIso, wallClock } from '@duovink/core';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useMe } from '../../hooks/useStores';
import { useFormat, useT } from '../../hooks/useWords';
import { Labelled, type Bound } from './Field';
import { Picker } from './Picker';
import { ButtonRow } from './Screen';

interface Props {
  label: string;
  hint?: string;
  /** Shown while the field has no value of its own. */
  otherwise?: string;
}

/** A date and a time in the organisation's zone, kept as an instant. */
export function MomentField<Values extends FieldValues, Valid>({
  form,
  name,
  label,
  hint,
  otherwise = '',
}: Bound<Values, Valid> & Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { timeZone } = useMe();
  const { field, fieldState } = useController({ control: form.control, name });
  const wall = wallClock(Date.parse(field.value ?? otherwise), timeZone);
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <ButtonRow>
        {(['date', 'time'] as const).map((part) => (
          <Picker
            key={part}
            part={part}
            label={`${label}, ${t(`time.${part}`)}`}
            text={part === 'date' ? format.date(wall.date, 'short') : wall.time}
            value={wall}
            onChange={(chosen) => field.onChange(toIso(instantOf(chosen, timeZone)))}
          />
        ))}
      </ButtonRow>
    </Labelled>
  );
}
