import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../../hooks/useWords';
import { IconButton } from '../ui/Button';
import type { OverlayProps } from '../ui/Overlay';
import { PoliteModal } from '../ui/PoliteModal';
import { Text } from '../ui/Text';

export function FullScreen({ label, onClose, children }: OverlayProps): ReactNode {
  const t = useT();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <PoliteModal label={label} onClose={onClose}>
      <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="flex-row items-center justify-between gap-3 px-4 py-3">
          <Text role="heading" variant="heading" color="white">
            {label}
          </Text>
          <IconButton onDark icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {children}
      </View>
    </PoliteModal>
  );
}
