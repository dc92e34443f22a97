const { palettes } = require('./src/theme/palette');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeProvider sets these variables from the light or the dark palette.
    colors: Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
    fontFamily: { body: 'Nunito-SemiBold', heavy: 'Nunito-ExtraBold' },
    extend: {
      borderRadius: {
        button: '14px',
        field: '16px',
        bubble: '22px',
        row: '24px',
        card: '28px',
        hero: '32px',
      },
    },
  },
};
