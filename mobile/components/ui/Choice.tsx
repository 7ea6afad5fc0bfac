import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Pressable, View, type PressableProps } from 'react-native';
import { Labelled, type Bound } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

interface OptionProps extends Pick<PressableProps, 'className' | 'children' | 'disabled'> {
  role: 'radio' | 'checkbox';
  label: string;
  checked: boolean;
  onPress(): void;
}

/** In a browser, Pressable answers the space bar for buttons only. */
export function Option({ label, checked, onPress, className, ...props }: OptionProps): ReactNode {
  const keyboard = {
    onKeyDown: (event: { key?: string; preventDefault(): void }): void => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      className={`min-h-12 active:opacity-70 ${className}`}
      {...keyboard}
      {...props}
    />
  );
}

interface PillsProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  value: Value | null;
  onChange(value: Value): void;
}

export function Pills<Value>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: PillsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Option
          key={String(option)}
          role="radio"
          label={labelOf(option)}
          checked={option === value}
          onPress={() => onChange(option)}
          className={`min-w-12 max-w-full items-center justify-center rounded-full border px-4 ${option === value ? 'border-primary bg-primary' : 'border-line bg-white'}`}>
          <Text variant="label" color={option === value ? 'white' : 'ink-soft'}>
            {labelOf(option)}
          </Text>
        </Option>
      ))}
    </View>
  );
}

export function PillsField<Values extends FieldValues, Valid, Value>({
  form,
  name,
  ...pills
}: Bound<Values, Valid> & Omit<PillsProps<Value>, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Labelled label={pills.label} error={fieldState.error?.message}>
      <Pills<Value> {...pills} value={field.value} onChange={field.onChange} />
    </Labelled>
  );
}

/** Two or three choices that share the full width. */
export function Segments<Value>({
  label,
  options,
  labelOf,
  value,
  onChange,
  disabled,
}: PillsProps<Value> & { disabled?: boolean }): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row flex-wrap rounded-2xl border border-line bg-field p-1 ${disabled ? 'opacity-50' : 'opacity-100'}`}>
      {options.map((option) => {
        const checked = option === value;
        return (
          <Option
            key={String(option)}
            role="radio"
            label={labelOf(option)}
            checked={checked}
            disabled={disabled}
            onPress={() => onChange(option)}
            className={`max-w-full grow basis-[5.5rem] items-center justify-center rounded-xl ${checked ? 'bg-primary' : 'bg-transparent'}`}>
            <Text
              variant={options.length > 2 ? 'label' : 'strong'}
              color={checked ? 'white' : 'ink-soft'}>
              {labelOf(option)}
            </Text>
          </Option>
        );
      })}
    </View>
  );
}

export function TickBox({ checked }: { checked: boolean }): ReactNode {
  return (
    <View
      className={`h-8 w-8 items-center justify-center rounded-lg border-2 ${checked ? 'border-primary bg-primary' : 'border-field-line bg-white'}`}>
      {checked && <Icon name="checkmark" size={22} color="white" />}
    </View>
  );
}

export function Checkbox({
  label,
  checked,
  onChange,
}: {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}): ReactNode {
  return (
    <Option
      role="checkbox"
      label={label}
      checked={checked}
      onPress={() => onChange(!checked)}
      className="flex-row items-center gap-3">
      <TickBox checked={checked} />
      <Text variant="strong">{label}</Text>
    </Option>
  );
}
