import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { COLORS } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LOOKS = {
  primary: ['border-primary bg-primary', 'white'],
  secondary: ['border-primary bg-white', 'primary'],
  quiet: ['border-transparent', 'primary'],
  approve: ['border-approve bg-approve', 'white'],
  reject: ['border-reject-line bg-reject-tint', 'reject'],
  danger: ['border-reject bg-reject', 'white'],
} as const;

interface Props {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** For a screen's main action, which is tapped in gloves. */
  large?: boolean;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  large,
  disabled,
  busy,
  className = '',
}: Props): ReactNode {
  const [box, color] = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-2xl border px-4 py-2 ${box} ${large ? 'min-h-14' : 'min-h-12'} ${disabled ? 'opacity-50' : 'opacity-100'} active:opacity-70 ${className}`}>
      {busy ? (
        <ActivityIndicator color={COLORS[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="strong" color={color} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface IconProps extends Pick<Props, 'label' | 'onPress' | 'disabled'> {
  icon: IconName;
  onDark?: boolean;
}

export function IconButton({ label, onPress, icon, onDark, disabled }: IconProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full ${onDark ? 'bg-white/15' : 'bg-field'} ${disabled ? 'opacity-50' : 'opacity-100'} active:opacity-70`}>
      <Icon name={icon} size={22} color={onDark ? 'white' : 'ink-soft'} />
    </Pressable>
  );
}
