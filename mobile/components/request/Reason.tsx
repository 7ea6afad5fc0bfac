import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useT } from '../../hooks/useWords';
import { Button } from '../ui/Button';
import { Pills } from '../ui/Choice';
import { Field, type Bound } from '../ui/Field';
import { Failure } from '../ui/Notice';
import { ButtonRow } from '../ui/Screen';
import { SubmitButton, type SubmitButtonProps } from '../ui/Submit';

/** Free text, with the usual answers one tap away. */
export function ReasonText<Values extends FieldValues, Valid>({
  form,
  name,
  suggestions,
}: Bound<Values, Valid> & { suggestions: string[] }): ReactNode {
  const t = useT();
  const { field } = useController({ control: form.control, name });
  return (
    <>
      <Field form={form} name={name} label={t('result.reason')} />
      <Pills<string>
        label={t('result.usualReasons')}
        options={suggestions}
        labelOf={String}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

export function ReasonActions<Values extends FieldValues, Valid>({
  form,
  onBack,
  ...submitProps
}: SubmitButtonProps<Values, Valid> & { onBack(): void }): ReactNode {
  return (
    <>
      <Failure error={form.failure} />
      <ButtonRow>
        <Button
          large
          className="grow"
          look="secondary"
          label={useT()('common.goBack')}
          onPress={onBack}
        />
        <SubmitButton large className="grow-[2]" form={form} {...submitProps} />
      </ButtonRow>
    </>
  );
}
