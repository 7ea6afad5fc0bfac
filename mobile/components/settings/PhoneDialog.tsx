import { profileChangeSchema } from '@duovink/core';
import type { ReactNode } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMe, useSession } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { Submit } from '../ui/Submit';

export function PhoneDialog({ onClose }: { onClose(): void }): ReactNode {
  const t = useT();
  const changeProfile = useSession((state) => state.changeProfile);
  const form = useSchemaForm(profileChangeSchema, { phone: useMe().user.phone }, (change) =>
    changeProfile(change).then(onClose)
  );
  return (
    <Dialog title={t('settings.yourPhone')} onClose={onClose}>
      <Field
        form={form}
        name="phone"
        label={t('settings.phone')}
        hint={t('settings.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <Submit form={form} />
    </Dialog>
  );
}
