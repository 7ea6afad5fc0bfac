import type { ComponentProps, ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useWords';
import { Button } from './Button';
import { Failure } from './Notice';

export interface SubmitButtonProps<Values extends FieldValues, Valid> extends Omit<
  ComponentProps<typeof Button>,
  'busy' | 'onPress'
> {
  form: SchemaForm<Values, Valid>;
}

/** Subscribes to `isSubmitting` itself, so that the request does not wait for the form to re-render. */
export function SubmitButton<Values extends FieldValues, Valid>({
  form,
  ...buttonProps
}: SubmitButtonProps<Values, Valid>): ReactNode {
  const { isSubmitting } = useFormState({ control: form.control });
  return <Button {...buttonProps} busy={isSubmitting} onPress={form.submit} />;
}

export function Submit<Values extends FieldValues, Valid>({
  form,
  label,
}: {
  form: SchemaForm<Values, Valid>;
  label?: string;
}): ReactNode {
  const t = useT();
  return (
    <>
      <Failure error={form.failure} />
      <SubmitButton large form={form} label={label ?? t('common.save')} />
    </>
  );
}
