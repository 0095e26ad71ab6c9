const path = require('node:path');

const { colors, radii } = require('@yieldband/shared/tokens');

const toPixels = (values) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));

module.exports = {
  content: [path.join(__dirname, '{app,components,services}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: toPixels(radii) },
  },
};
