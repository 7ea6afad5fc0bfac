import { redeemCodeSchema } from '@duovink/core';
import { useState, type ReactNode } from 'react';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button } from '../../components/ui/Button';
import { EMAIL_INPUT, Field } from '../../components/ui/Field';
import { PasswordField } from '../../components/ui/PasswordField';
import { Submit } from '../../components/ui/Submit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStores } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import type { AuthProps } from './SignedOut';

export function CodeScreen({
  email,
  goTo,
  purpose,
}: AuthProps & { purpose: 'invitation' | 'reset' }): ReactNode {
  const t = useT();
  const { api, session } = useStores();
  const form = useSchemaForm(
    redeemCodeSchema,
    { email, code: '', password: '', displayName: undefined },
    (values) =>
      session.getState().begin((deviceId) => api('redeemCode', { body: { ...values, deviceId } }))
  );
  // Someone who was only invited may come by way of "Forgot password". The server then asks for a name.
  const [needsName, setNeedsName] = useState(purpose === 'invitation');
  if (!needsName && form.formState.errors.displayName) setNeedsName(true);

  return (
    <AuthLayout title={t('account.enterCode')} note={t(`account.codeNote.${purpose}`)}>
      <Field
        form={form}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT}
        autoComplete="username"
      />
      <Field
        form={form}
        name="code"
        label={t('account.code')}
        hint={t('account.codeHint')}
        large
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      {needsName && (
        <Field
          form={form}
          name="displayName"
          label={t('account.name')}
          hint={t('account.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
        />
      )}
      <PasswordField form={form} name="password" label={t('account.newPassword')} isNew />
      <Submit form={form} label={t('account.saveAndSignIn')} />
      <Button
        look="quiet"
        label={t('account.toSignIn')}
        onPress={() => goTo('sign-in', form.getValues('email'))}
      />
    </AuthLayout>
  );
}
