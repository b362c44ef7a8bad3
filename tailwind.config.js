const nativewindPreset = require('nativewind/preset');
const plugin = require('tailwindcss/plugin');
const { darkColors, lightColors } = require('./src/theme/colors');

const toKebabCase = name => name.replace(/[A-Z]/g, '-$&').toLowerCase();

function toVariables(colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([name, value]) => [`--color-${toKebabCase(name)}`, value])
  );
}

const colorClassNames = Object.keys(lightColors).map(toKebabCase);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`, `${__dirname}/dev/*.tsx`],
  presets: [nativewindPreset],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorClassNames.map(name => [name, `var(--color-${name})`])),
    },
    borderRadius: {
      inner: '8px',
      field: '10px',
      card: '12px',
      photo: '16px',
      panel: '20px',
      bar: '24px',
      full: '9999px',
    },
  },
  plugins: [
    // Variables carry the color scheme, so that no screen needs a `dark:` variant.
    plugin(({ addBase }) =>
      addBase({
        ':root': toVariables(lightColors),
        '@media (prefers-color-scheme: dark)': { ':root': toVariables(darkColors) },
      })
    ),
  ],
};
