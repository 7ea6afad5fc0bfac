import { forgotPasswordSchema } from '@duovink/core';
import type { ReactNode } from 'react';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button } from '../../components/ui/Button';
import { EMAIL_INPUT, Field } from '../../components/ui/Field';
import { Submit } from '../../components/ui/Submit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStores } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import type { AuthProps } from './SignedOut';

export function ForgotPasswordScreen({ email, goTo }: AuthProps): ReactNode {
  const t = useT();
  const { api } = useStores();
  const form = useSchemaForm(forgotPasswordSchema, { email }, (body) =>
    api('forgotPassword', { body }).then(() => goTo('reset', body.email))
  );
  return (
    <AuthLayout title={t('account.forgot')} note={t('account.forgotNote')}>
      <Field
        form={form}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT}
        autoComplete="username"
      />
      <Submit form={form} label={t('account.sendCode')} />
      <Button
        look="quiet"
        label={t('account.toSignIn')}
        onPress={() => goTo('sign-in', form.getValues('email'))}
      />
    </AuthLayout>
  );
}
