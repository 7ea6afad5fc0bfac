import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHardwareBack } from '../../hooks/useHardwareBack';

export interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Not a Modal: iOS cannot present one while another is still closing. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  useHardwareBack(onClose);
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
