import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useMe, useRequests } from '../../hooks/useStores';
import { offerToShow } from '../../stores/request-store';
import type { OverlayProps } from './Overlay';

/** A modal lies over everything, so this one steps aside for an offer and the check that follows. */
export function PoliteModal({ label, onClose, children }: OverlayProps): ReactNode {
  const { user } = useMe();
  const isOffered = useRequests((state) => !!offerToShow(state, user.id));
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused && !isOffered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={label}>
      <BottomTabBarHeightContext value={undefined}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </BottomTabBarHeightContext>
    </Modal>
  );
}
