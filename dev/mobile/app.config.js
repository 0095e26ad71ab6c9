// `slug` and `scheme` equal the app's, so its development client can open this project.
module.exports = {
  name: 'Yieldband preview',
  slug: 'yieldband',
  scheme: 'yieldband',
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'light',
  web: { output: 'single', favicon: '../../mobile/assets/images/icon.png' },
};
