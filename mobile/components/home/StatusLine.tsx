import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useConnection } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

export function StatusLine({
  icon,
  isGood,
  children,
}: {
  icon: IconName;
  isGood: boolean;
  children: string;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View
        className={`h-9 w-9 items-center justify-center rounded-xl ${isGood ? 'bg-primary-tint' : 'bg-notice-tint'}`}>
        <Icon name={icon} color={isGood ? 'primary' : 'notice'} />
      </View>
      <Text color={isGood ? 'ink-soft' : 'notice'}>{children}</Text>
    </View>
  );
}

export function MyReach(): ReactNode {
  const t = useT();
  const reachable = useConnection((state) => state.reachable);
  return (
    <StatusLine
      icon={reachable ? 'notifications-outline' : 'notifications-off-outline'}
      isGood={reachable}>
      {t(reachable ? 'home.reachable' : 'home.unreachable')}
    </StatusLine>
  );
}
