import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useT } from '../../hooks/useWords';
import { Option } from './Choice';
import { Field, type Bound } from './Field';
import { Icon } from './Icon';

export function PasswordField<Values extends FieldValues, Valid>({
  isNew,
  ...field
}: Bound<Values, Valid> & { label: string; isNew?: boolean }): ReactNode {
  const t = useT();
  const [isShown, setShown] = useState(false);
  return (
    <Field
      {...field}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('errors.password_too_short') : undefined}
      accessory={
        <Option
          role="checkbox"
          label={t('auth.reveal')}
          checked={isShown}
          onPress={() => setShown(!isShown)}
          className="absolute right-0 w-12 items-center justify-center">
          <Icon name={isShown ? 'eye-off-outline' : 'eye-outline'} />
        </Option>
      }
    />
  );
}
