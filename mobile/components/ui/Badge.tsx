import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const GROUNDS = {
  green: 'bg-green-tint',
  yellow: 'bg-yellow-tint',
  red: 'bg-red-tint',
  blue: 'bg-blue-tint',
  purple: 'bg-purple-tint',
  'ink-soft': 'bg-field',
};

export type BadgeColor = keyof typeof GROUNDS;

export function Badge({
  label,
  color,
  icon,
}: {
  label: string;
  color: BadgeColor;
  icon?: IconName;
}): ReactNode {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1 ${GROUNDS[color]}`}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="label" color={color} tabular>
        {label}
      </Text>
    </View>
  );
}
