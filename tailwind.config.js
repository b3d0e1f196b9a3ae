const tokens = require('./src/constant/tokens.json');

const mapEntries = (record, mapEntry) =>
  Object.fromEntries(Object.entries(record).map(mapEntry));
const convertToRem = points => `${points / 16}rem`;
const createColorVariables = palette =>
  mapEntries(palette, ([name, color]) => [`--color-${name}`, color]);

module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...tokens.colors.fixed,
      ...mapEntries(tokens.colors.light, ([name]) => [
        name,
        `var(--color-${name})`,
      ]),
    },
    // Text is in rem and spacing in px, so only text follows the text size setting.
    fontSize: mapEntries(tokens.text, ([name, [size, lineHeight]]) => [
      name,
      [convertToRem(size), convertToRem(lineHeight)],
    ]),
    spacing: {
      px: '1px',
      ...Object.fromEntries(
        Array.from({length: 193}, (_, index) => [index / 2, `${index * 2}px`]),
      ),
    },
    borderRadius: mapEntries(tokens.radius, ([name, radius]) => [
      name,
      `${radius}px`,
    ]),
  },
  plugins: [
    ({addBase}) =>
      addBase({
        ':root': createColorVariables(tokens.colors.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': createColorVariables(tokens.colors.dark),
        },
      }),
  ],
};
