import { isRefusalCode } from '@duovink/core';
import type { ComponentProps, ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useT } from '../../hooks/useWords';
import { Icon } from './Icon';
import { Text } from './Text';

export const FIELD_BOX = 'rounded-xl border bg-field px-3';

interface FrameProps {
  label: string;
  hint?: string;
  /** A refusal code. */
  error?: string;
  children: ReactNode;
}

export function Labelled({ label, hint, error, children }: FrameProps): ReactNode {
  const t = useT();
  return (
    <View className="gap-1.5">
      <Text variant="label" color="ink-soft">
        {label}
      </Text>
      {children}
      {!!error && (
        <View role="alert" aria-live="polite" className="flex-row gap-1.5">
          <Icon name="alert-circle" size={18} color="reject" />
          <Text variant="small" color="reject">
            {t(`errors.${isRefusalCode(error) ? error : 'invalid_input'}`)}
          </Text>
        </View>
      )}
      {!!hint && !error && (
        <Text variant="small" color="ink-faint">
          {hint}
        </Text>
      )}
    </View>
  );
}

export type InputProps = Omit<FrameProps, 'children'> &
  ComponentProps<typeof TextInput> & {
    large?: boolean;
    /** As high as a large one beside it. */ tall?: boolean;
    /** A control that lies over the end of the box. */
    accessory?: ReactNode;
    ref?: React.Ref<TextInput>;
  };

export function Input({
  label,
  hint,
  error,
  large,
  tall = large,
  accessory,
  ...props
}: InputProps): ReactNode {
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View className="justify-center">
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={COLORS.placeholder}
          autoCorrect={false}
          autoComplete="off"
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={`${FIELD_BOX} w-full py-2.5 text-ink web:outline-primary web:placeholder:text-placeholder ${error ? 'border-reject' : 'border-field-line'} ${large ? 'font-heavy text-3xl' : 'font-body text-base'} ${props.multiline ? 'min-h-24' : tall ? 'min-h-16' : 'min-h-12'} ${accessory ? 'pr-12' : ''}`}
          {...props}
        />
        {accessory}
      </View>
    </Labelled>
  );
}

export interface Bound<Values extends FieldValues, Valid> {
  form: { control: Control<Values, unknown, Valid>; submit(): void };
  name: Path<Values>;
}

/** An input that belongs to a form. Enter submits it. */
export function Field<Values extends FieldValues, Valid>({
  form,
  name,
  ...props
}: Bound<Values, Valid> & InputProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Input
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={props.multiline ? undefined : form.submit}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export const EMAIL_INPUT = { inputMode: 'email', autoCapitalize: 'none' } as const;
