/** Returns `url`, the value of EXPO_PUBLIC_API_URL. Only a development build may use plain HTTP. */
export function validateApiUrl(url: string | undefined, isDevelopmentBuild: boolean): string {
  if (!url) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  if (!isDevelopmentBuild && !url.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release build: ${url}`);
  }
  return url;
}
