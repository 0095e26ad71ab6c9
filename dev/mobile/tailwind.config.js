module.exports = {
  ...require('@yieldband/mobile/tailwind.config'),
  // With the default, `media`, NativeWind throws when the dev server injects its styles.
  darkMode: 'class',
};
