import type { WallClock } from '@duovink/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FIELD_BOX } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

export interface PickerProps {
  part: keyof WallClock;
  label: string;
  /** The value as we write it, in the app's language. */
  text: string;
  value: WallClock;
  onChange(value: WallClock): void;
}

export function PickerFace({ part, text }: Pick<PickerProps, 'part' | 'text'>): ReactNode {
  return (
    <View className={`${FIELD_BOX} min-h-12 flex-row items-center gap-2 border-field-line`}>
      <Icon name={part === 'date' ? 'calendar-outline' : 'time-outline'} />
      <Text tabular>{text}</Text>
    </View>
  );
}
