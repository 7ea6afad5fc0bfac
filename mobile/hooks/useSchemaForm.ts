import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { BackendError } from '../services/backend';

export interface SchemaForm<Typed extends FieldValues, Valid> extends UseFormReturn<
  Typed,
  unknown,
  Valid
> {
  submit(): void;
  /** Why the last submit failed, unless that stands beside a field. */
  failure: unknown;
}

/** A form that checks its fields with the server's own rules, and keeps what was typed when refused. */
export function useSchemaForm<Typed extends FieldValues, Valid>(
  schema: z.ZodType<Valid, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
  save: (values: Valid, clear: () => void) => Promise<unknown>
): SchemaForm<Typed, Valid> {
  const form = useForm<Typed, unknown, Valid>({ resolver: zodResolver(schema), defaultValues });
  const [failure, setFailure] = useState<unknown>(null);
  // State would not stop the second tap of a double tap.
  const isUnderway = useRef(false);

  async function trySave(values: Valid): Promise<void> {
    try {
      await save(values, () => form.reset());
    } catch (error) {
      const field = error instanceof BackendError && error.details.field;
      if (field && field in form.getValues())
        form.setError(field as Path<Typed>, { message: error.code }, { shouldFocus: true });
      else setFailure(error);
    }
  }

  function submit(): void {
    if (isUnderway.current) return;
    isUnderway.current = true;
    setFailure(null);
    void form
      .handleSubmit(trySave)()
      .finally(() => (isUnderway.current = false));
  }

  return { ...form, submit, failure };
}
