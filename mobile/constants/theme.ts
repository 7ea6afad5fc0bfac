/** Every colour of the app. The Tailwind theme is made from this, so `bg-primary` works too. */
export const COLORS = {
  transparent: 'transparent',
  white: '#FFFFFF',
  black: '#000000',
  primary: '#0F766E',
  'primary-deep': '#043B3C',
  /** For decoration only: too light under white text. */
  'primary-bright': '#0AADA2',
  'primary-pale': '#CCFBF1',
  'primary-tint': '#F0FDFB',
  page: '#F9FAFB',
  line: '#E5E7EB',
  field: '#F2F4F7',
  'field-line': '#858D9A',
  ink: '#111827',
  'ink-soft': '#374151',
  'ink-faint': '#6B7280',
  placeholder: '#4B5563',
  approve: '#15803D',
  reject: '#B91C1C',
  'reject-tint': '#FEF2F2',
  'reject-line': '#FECACA',
  notice: '#92400E',
  'notice-tint': '#FFFBEB',
  'notice-line': '#FDE68A',
  green: '#166534',
  'green-tint': '#DCFCE7',
  yellow: '#854D0E',
  'yellow-tint': '#FEF9C3',
  red: '#991B1B',
  'red-tint': '#FEE2E2',
  blue: '#1D4ED8',
  'blue-tint': '#DBEAFE',
  purple: '#7E22CE',
  'purple-tint': '#F3E8FF',
} as const;

export type Color = keyof typeof COLORS;

export const FONTS = {
  body: 'PublicSans_400Regular',
  strong: 'PublicSans_600SemiBold',
  heavy: 'PublicSans_700Bold',
} as const;
