const path = require('node:path');
const tokens = require('./src/constants/tokens.json');

const mapValues = (object, map) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, map(value, name)]));

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(tokens.colors.light, (_, name) => `var(--${name})`),
    },
    fontSize: mapValues(tokens.type, ([size, line]) => [`${size}px`, `${line}px`]),
    fontFamily: mapValues(tokens.fonts, (family) => [family, 'system-ui', 'sans-serif']),
  },
};
