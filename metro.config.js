const { getDefaultConfig } = require('expo/metro-config');

// This configuration bundles only the production entry. Release builds block cleartext traffic.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the server's https:// address, but it is "${apiUrl}". ` +
      'For development, run "npm run dev" instead.',
  );
}

module.exports = getDefaultConfig(__dirname);
