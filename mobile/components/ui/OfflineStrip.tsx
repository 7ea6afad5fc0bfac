import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useConnection } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineStrip(): ReactNode {
  const t = useT();
  if (useConnection((state) => state.online)) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-ink px-4 py-1.5">
      <Icon name="cloud-offline-outline" size={16} color="white" />
      <Text variant="label" color="white">
        {t('errors.no_connection')}
      </Text>
    </View>
  );
}
