import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  figure: 'font-heavy text-3xl',
  title: 'font-heavy text-2xl',
  heading: 'font-heavy text-lg',
  strong: 'font-strong text-base',
  body: 'font-body text-base',
  label: 'font-strong text-sm',
  small: 'font-body text-sm',
  tiny: 'font-strong text-xs',
  // Never for a dose or a unit: upper case turns µg into what reads as MG.
  caption: 'font-heavy text-xs uppercase tracking-wider',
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

export interface Props extends Omit<TextProps, 'style'> {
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
      className={`max-w-full shrink ${VARIANTS[variant]} ${TEXT_COLORS[color]} ${className}`}
      style={tabular ? TABULAR : undefined}
      {...props}
    />
  );
}
