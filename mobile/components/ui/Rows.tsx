import { Children, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { CARD } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  note?: string;
  onPress(): void;
  children?: ReactNode;
}

export function LinkRow({ icon, title, note, onPress, children }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:opacity-70">
      <View className="h-10 w-10 items-center justify-center rounded-xl bg-primary-tint">
        <Icon name={icon} color="primary" />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        {!!note && (
          <Text variant="small" color="ink-faint">
            {note}
          </Text>
        )}
        {children}
      </View>
      <Icon name="chevron-forward" size={18} color="ink-faint" />
    </Pressable>
  );
}

export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className={CARD}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={index > 0 ? 'border-t border-line' : ''}>
          {row}
        </View>
      ))}
    </View>
  );
}

export function Avatar({ name }: { name: string }): ReactNode {
  const letters = name.split(' ').map((word) => [...word][0]);
  return (
    <View
      aria-hidden
      className="min-h-9 min-w-9 items-center justify-center rounded-full bg-primary-pale">
      <Text variant="tiny" color="primary">
        {[letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase()}
      </Text>
    </View>
  );
}
