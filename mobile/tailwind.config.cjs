const { COLORS, FONTS } = require('./constants/theme');

const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 10, 12, 14, 16, 20, 24, 28, 32, 40];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/{app,components,constants}/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Tailwind's reset paints a browser's placeholders in gray.400.
    colors: { ...COLORS, gray: { 400: COLORS.placeholder } },
    fontFamily: FONTS,
    // In pixels, so that large text grows without its margins taking the room.
    spacing: Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])),
    extend: { maxWidth: { column: '640px' } },
  },
};
