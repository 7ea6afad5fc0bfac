import type { ReactNode } from 'react';
import { useT } from '../../hooks/useWords';
import { Button } from './Button';
import { Failure } from './Notice';

export interface Submittable {
  failure: unknown;
  busy: boolean;
  submit(): void;
}

export function Submit({ form, label }: { form: Submittable; label?: string }): ReactNode {
  const t = useT();
  return (
    <>
      <Failure error={form.failure} />
      <Button large label={label ?? t('common.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
}
