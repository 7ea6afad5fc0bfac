import { changePasswordSchema } from '@duovink/core';
import { useState, type ReactNode } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStores } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { PasswordField } from '../ui/PasswordField';
import { Submit } from '../ui/Submit';

export function PasswordDialog({ onClose }: { onClose(): void }): ReactNode {
  const t = useT();
  const { api } = useStores();
  const [isChanged, setChanged] = useState(false);
  const form = useSchemaForm(
    changePasswordSchema,
    { currentPassword: '', newPassword: '' },
    (body) => api('changePassword', { body }).then(() => setChanged(true))
  );
  return (
    <Dialog title={t('account.changePassword')} onClose={onClose}>
      {isChanged ? (
        <Notice tone="info" title={t('account.changed')} body={t('account.changedBody')} />
      ) : (
        <>
          <PasswordField form={form} name="currentPassword" label={t('account.currentPassword')} />
          <PasswordField form={form} name="newPassword" label={t('account.newPassword')} isNew />
          <Submit form={form} />
        </>
      )}
    </Dialog>
  );
}
