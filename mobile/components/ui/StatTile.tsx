import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD } from './Card';
import { Text } from './Text';

export function StatTiles({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}

export function StatTile({
  label,
  figure,
  edge,
}: {
  label: string;
  figure: string | number;
  edge: string;
}): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${figure}`}
      className={`${CARD} min-w-[7rem] grow basis-2/5 overflow-hidden`}>
      <View className={`h-1 ${edge}`} />
      <View className="p-3">
        <Text variant="figure">{figure}</Text>
        <Text variant="small" color="ink-soft">
          {label}
        </Text>
      </View>
    </View>
  );
}
