const palette = require('./src/shared/ui/theme/palette.json');

const convertToKebabCase = name =>
  name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

const convertToRgbChannels = hexColor =>
  [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16))
    .join(' ');

const createVariables = colors =>
  Object.fromEntries(
    Object.entries(colors).map(([name, hexColor]) => [
      `--${convertToKebabCase(name)}`,
      convertToRgbChannels(hexColor),
    ]),
  );

const colors = Object.fromEntries(
  Object.keys(palette.light)
    .map(convertToKebabCase)
    .map(name => [name, `rgb(var(--${name}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  safelist: ['dark'],
  theme: {
    extend: {
      colors,
      borderRadius: { lg: '8px', xl: '12px', '2xl': '16px', '3xl': '24px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createVariables(palette.light),
        '.dark:root': createVariables(palette.dark),
      }),
  ],
};
