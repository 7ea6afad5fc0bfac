import { useEffect, type ReactNode } from 'react';
import { BackHandler, View } from 'react-native';

export interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Not a Modal: iOS cannot present one while another is still closing. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [onClose]);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      className="absolute inset-0">
      {children}
    </View>
  );
}
