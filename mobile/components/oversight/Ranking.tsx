import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Detail } from '../ui/Card';

export function Ranking({
  caption,
  rows,
}: {
  caption: string;
  rows: { label: string; count: number }[];
}): ReactNode {
  const total = rows.reduce((sum, { count }) => sum + count, 0);
  if (total === 0) return null;
  return (
    <Card caption={caption}>
      {rows.map(({ label, count }, index) => (
        <View key={index} className="gap-1">
          <Detail label={label}>{String(count)}</Detail>
          <View className="h-2 rounded-full bg-field">
            <View
              className="h-2 rounded-full bg-primary"
              style={{ width: `${(100 * count) / total}%` }}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}
