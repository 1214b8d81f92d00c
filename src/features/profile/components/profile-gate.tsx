import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { describeError } from '@/shared/api';
import { Button, ErrorState, Logo, Screen } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing, useTheme } from '@/shared/theme';

import { useProfileService } from '../hooks';
import { ProfileSetupScreen } from './profile-setup-screen';
import { SignOutSheet } from './sign-out-sheet';

/** Renders `children` once the account has a profile, and Profile setup while it has none. */
export function ProfileGate({ children }: { children: ReactNode }): ReactNode {
  const profile = useStore(useProfileService().store, (state) => state.profile);
  if (profile === undefined) return <FirstLoadScreen />;
  if (profile === null) return <ProfileSetupScreen />;
  return children;
}

/** Shown only until the profile first reaches this device. */
function FirstLoadScreen(): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { error, refetch } = useQuery(useProfileService().query.options);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen>
      {error ? (
        <>
          <ErrorState message={describeError(error, t)} onRetry={() => void refetch()} />
          <Button
            label={t('profile.signOut')}
            variant="secondary"
            onPress={() => setIsSignOutOpen(true)}
          />
        </>
      ) : (
        <View style={styles.loading}>
          <Logo size={96} />
          <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
        </View>
      )}
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
