import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { AuthContext } from '@/features/auth';
import { SettingsContext } from '@/features/settings';
import { useAdapters } from '@/shared/adapters';
import { ErrorState, Screen, ToastProvider } from '@/shared/components';
import { getLocalization, LanguageContext, type Language } from '@/shared/i18n';
import { fonts, ThemeProvider, type ThemePreference } from '@/shared/theme';

import { AccountRuntimeContext } from './account-layout';
import type { AppRuntime } from './app-runtime';
import { useAppRuntime } from './use-app-runtime';
import { useStackOptions } from './use-stack-options';

void preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the device's storage are loaded. */
export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const status = useAppRuntime();
  const isLoading = status.type === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (status.type === 'unreadable') return <StorageErrorScreen onRetry={status.retry} />;
  return <App runtime={status.runtime} />;
}

function App({ runtime }: { runtime: AppRuntime }): ReactElement {
  const { language, theme } = useStore(runtime.settings.store);
  const { account } = useStore(runtime.store);
  return (
    <Appearance language={language} theme={theme}>
      <AuthContext value={runtime.auth}>
        <SettingsContext value={runtime.settings}>
          <AccountRuntimeContext value={account}>
            <RootStack isSignedIn={account !== null} />
          </AccountRuntimeContext>
        </SettingsContext>
      </AuthContext>
    </Appearance>
  );
}

function RootStack({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(account)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
        <Stack.Screen name="code" />
      </Stack.Protected>
    </Stack>
  );
}

function StorageErrorScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { language, t } = getLocalization(useAdapters().locale.getLanguage());
  return (
    <Appearance language={language} theme="system">
      <Screen>
        <ErrorState message={t('sync.storageUnreadable')} onRetry={onRetry} />
      </Screen>
    </Appearance>
  );
}

interface AppearanceProps {
  language: Language;
  theme: ThemePreference;
  children: ReactNode;
}

function Appearance({ language, theme, children }: AppearanceProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <LanguageContext value={language}>
        <ThemeProvider preference={theme}>
          <ToastProvider>{children}</ToastProvider>
        </ThemeProvider>
      </LanguageContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
