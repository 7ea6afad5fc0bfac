import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button outside the navigator. A null `onBack` keeps the default action. */
export function useHardwareBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
