/** Two ticks, one above the other like a finch's wingbeat. The icons are drawn from this too. */
export const MARK = {
  size: 64,
  stroke: 7.5,
  ticks: [
    { path: 'M11 21 L25 35 L53 8', color: 'white' },
    { path: 'M11 41 L25 55 L53 28', color: 'primary-bright' },
  ],
} as const;
