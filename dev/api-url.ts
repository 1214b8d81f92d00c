import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The API runs on the machine that serves the bundle, unless an address is given. */
export function getApiUrl(): string {
  const override = globalThis.salkimSettings?.apiUrl ?? process.env.EXPO_PUBLIC_DEV_API_URL;
  if (override) return override.replace(/\/+$/, '');

  const bundleHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${bundleHost ?? 'localhost'}`);
  return `http://${hostname}:${Constants.expoConfig?.extra?.apiPort}`;
}
