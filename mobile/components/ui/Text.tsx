import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  figure: 'font-heavy text-3xl web:text-[length:min(1.875rem,36px)] web:leading-tight',
  title: 'font-heavy text-2xl web:text-[length:min(1.5rem,34px)] web:leading-tight',
  barTitle: 'font-heavy text-lg web:text-[length:min(1.125rem,22px)] web:leading-normal',
  barNote: 'font-body text-sm web:text-[length:min(0.875rem,20px)] web:leading-snug',
  heading: 'font-heavy text-lg',
  strong: 'font-strong text-base',
  body: 'font-body text-base',
  label: 'font-strong text-sm',
  small: 'font-body text-sm',
  tiny: 'font-strong text-xs',
  // Never for a dose or a unit: upper case turns µg into what reads as MG.
  caption: 'font-heavy text-xs uppercase tracking-wider',
};

// As on the system's own screens, what is large or pinned grows less, so that content keeps its room.
const MOST_GROWTH: Partial<Record<keyof typeof VARIANTS, number>> = {
  figure: 1.2,
  title: 1.4,
  barTitle: 1.2,
  barNote: 1.4,
};

const TEXT_COLORS = {
  ink: 'text-ink',
  'ink-soft': 'text-ink-soft',
  'ink-faint': 'text-ink-faint',
  white: 'text-white',
  primary: 'text-primary',
  'primary-pale': 'text-primary-pale',
  reject: 'text-reject',
  notice: 'text-notice',
  green: 'text-green',
  yellow: 'text-yellow',
  red: 'text-red',
  blue: 'text-blue',
  purple: 'text-purple',
};

export type TextColor = keyof typeof TEXT_COLORS;

const TABULAR: TextProps['style'] = { fontVariant: ['tabular-nums'] };

interface Props extends Omit<TextProps, 'style'> {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  /** For digits that tick or stand in columns. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  tabular,
  className = '',
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      className={`min-w-0 max-w-full shrink ${VARIANTS[variant]} ${TEXT_COLORS[color]} ${className}`}
      maxFontSizeMultiplier={MOST_GROWTH[variant] ?? 2}
      style={tabular ? TABULAR : undefined}
      {...props}
    />
  );
}
