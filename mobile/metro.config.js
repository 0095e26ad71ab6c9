require('tsx/cjs');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { validateApiUrl } = require('./environment/api-url.ts');

// Expo sets NODE_ENV to `production` when it bundles a release, which then fails here.
if (process.env.NODE_ENV === 'production') validateApiUrl(process.env.EXPO_PUBLIC_API_URL, false);

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('sql');

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
