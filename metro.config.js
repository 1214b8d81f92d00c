const { getDefaultConfig } = require('expo/metro-config');

// This configuration bundles only the production entry. Release builds block cleartext traffic.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the server's https:// address, but it is "${apiUrl}". ` +
      'For development, run "npm run dev" instead.',
  );
}

const config = getDefaultConfig(__dirname);

// The address is inlined during transformation, so a cached file must not outlive it.
config.cacheVersion = apiUrl;

module.exports = config;
