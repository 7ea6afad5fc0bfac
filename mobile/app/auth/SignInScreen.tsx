import { signInSchema } from '@duovink/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { LanguageChoice } from '../../components/LanguageChoice';
import { Button } from '../../components/ui/Button';
import { EMAIL_INPUT, Field } from '../../components/ui/Field';
import { Notice } from '../../components/ui/Notice';
import { PasswordField } from '../../components/ui/PasswordField';
import { Submit } from '../../components/ui/Submit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSession } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import type { AuthProps } from './SignedOut';

export function SignInScreen({ email, goTo }: AuthProps): ReactNode {
  const t = useT();
  const { signIn, wasEnded } = useSession((state) => state);
  const form = useSchemaForm(signInSchema, { email, password: '' }, signIn);
  return (
    <AuthLayout title="Duovink" note={t('auth.tagline')}>
      {wasEnded && !form.formState.isSubmitted && (
        <Notice title={t('errors.sign_in_failed')} body={t('errors.signed_out')} />
      )}
      <Field
        form={form}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT}
        autoComplete="username"
      />
      <PasswordField form={form} name="password" label={t('auth.password')} />
      <Submit form={form} label={t('auth.signIn')} />
      <View className="flex-row flex-wrap justify-center">
        <Button
          look="quiet"
          label={t('account.haveCode')}
          onPress={() => goTo('invitation', form.getValues('email'))}
        />
        <Button
          look="quiet"
          label={t('account.forgot')}
          onPress={() => goTo('forgot', form.getValues('email'))}
        />
      </View>
      <View className="grow items-center justify-end">
        <LanguageChoice />
      </View>
    </AuthLayout>
  );
}
