import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../ui/Button';

/** An earlier step's answer, with the way back to it. */
export function Chosen({
  changeLabel,
  onChange,
  children,
}: {
  changeLabel: string;
  onChange(): void;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">{children}</View>
      <IconButton icon="create-outline" label={changeLabel} onPress={onChange} />
    </View>
  );
}
