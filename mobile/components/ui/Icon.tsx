import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { COLORS, type Color } from '../../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Always beside words or inside a labelled control, so screen readers skip it. */
export function Icon({
  name,
  size = 20,
  color = 'ink-soft',
}: {
  name: IconName;
  size?: number;
  color?: Color;
}): ReactNode {
  return <Ionicons name={name} size={size} color={COLORS[color]} aria-hidden />;
}
