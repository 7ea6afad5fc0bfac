import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export const CARD = 'rounded-2xl border border-line bg-white';

export function Caption({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="caption" color="ink-faint">
      {children}
    </Text>
  );
}

export function Card({ caption, children }: { caption?: string; children: ReactNode }): ReactNode {
  return (
    <View className={`${CARD} gap-3 p-4 shadow-sm shadow-black/5`}>
      {!!caption && <Caption>{caption}</Caption>}
      {children}
    </View>
  );
}

/** A label and its value. The value drops to its own line when it does not fit. */
export function Detail({ label, children }: { label: string; children: ReactNode }): ReactNode {
  if (!children) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4">
      <Text color="ink-faint">{label}</Text>
      {typeof children === 'string' ? <Text variant="strong">{children}</Text> : children}
    </View>
  );
}
