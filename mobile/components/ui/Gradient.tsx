import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../../constants/theme';

/** The brand's ground at the top of a screen. It runs on under the status bar. */
export function Gradient({ fills, children }: { fills?: boolean; children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[COLORS.primary, COLORS['primary-deep']]}
      start={[0, 0]}
      end={[1, 1]}
      style={{ paddingTop: top, flex: fills ? 1 : undefined }}>
      {children}
    </LinearGradient>
  );
}
