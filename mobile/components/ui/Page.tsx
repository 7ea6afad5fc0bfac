import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../hooks/useWords';

export function Page({ children }: { children: ReactNode }): ReactNode {
  return (
    <View accessibilityLanguage={useLanguage()} className="flex-1">
      {children}
    </View>
  );
}
