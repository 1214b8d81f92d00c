import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import * as v from 'valibot';
import { useStore } from 'zustand';

import { useSettingsService } from '@/features/settings';
import { Banner, Button, Glow, Logo, Screen, Text, TextField } from '@/shared/components';
import { LANGUAGE_NAMES, useLocalization } from '@/shared/i18n';
import { emailSchema } from '@/shared/text-input';
import { spacing, useTheme } from '@/shared/theme';

import { describeSignInError } from '../describe-sign-in-error';
import { useAuth } from '../hooks';

/** In a shorter window, the full-size logo would push the tagline behind the form. */
const MIN_HEIGHT_FOR_LARGE_LOGO = 640;

const formSchema = v.object({ email: emailSchema });

export function SignInScreen(): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const signOutReason = useStore(useAuth().store, (state) => state.signOutReason);

  return (
    <Screen
      background={<Glow color={colors.work} centerX={0.25} centerY={0.22} intensity={0.14} />}
      footer={<EmailForm />}
    >
      {/* Only the form is pinned, so that it fits above the keyboard on a small phone. */}
      <LanguageButton />
      {signOutReason === 'tokenRejected' && <Banner tone="info" text={t('auth.signedOut')} />}
      {signOutReason === 'accountDeleted' && <Banner tone="info" text={t('auth.accountDeleted')} />}
      <View style={styles.brand}>
        <Logo size={height >= MIN_HEIGHT_FOR_LARGE_LOGO ? 112 : 64} />
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.3} style={styles.name}>
          {t('common.appName')}
        </Text>
        <Text variant="bodyLarge" color="textSecondary" style={styles.tagline}>
          {t('auth.tagline')}
        </Text>
      </View>
    </Screen>
  );
}

function LanguageButton(): ReactElement {
  const { t, language } = useLocalization();
  const settings = useSettingsService();
  const otherLanguage = language === 'en' ? 'tr' : 'en';
  return (
    <Button
      label={LANGUAGE_NAMES[otherLanguage]}
      accessibilityLabel={t('auth.switchLanguage', { language: LANGUAGE_NAMES[otherLanguage] })}
      icon={Languages}
      variant="plain"
      tone="neutral"
      size="small"
      onPress={() => settings.update({ language: otherLanguage })}
      style={styles.language}
    />
  );
}

function EmailForm(): ReactElement {
  const { t, language } = useLocalization();
  const auth = useAuth();
  const [requestError, setRequestError] = useState<unknown>();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { email: '' },
  });

  const submitForm = handleSubmit(async ({ email }) => {
    try {
      await auth.requestCode(email, language);
      router.navigate('/code');
    } catch (error) {
      setRequestError(error);
      setError('email', { type: 'request' });
    }
  });

  return (
    <>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState: { error } }) => (
          <TextField
            label={t('auth.email')}
            icon={Mail}
            placeholder={t('auth.emailPlaceholder')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            value={field.value}
            error={
              error &&
              (error.type === 'request'
                ? describeSignInError(requestError, t)
                : t('errors.invalid_email'))
            }
            onChangeText={field.onChange}
            onSubmitEditing={() => void submitForm()}
          />
        )}
      />
      <Button
        label={t('auth.sendCode')}
        isLoading={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('auth.noPassword')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-end' },
  brand: { flexGrow: 0.6, justifyContent: 'center', paddingHorizontal: spacing.sm },
  name: { marginTop: spacing.lg, fontSize: 44, lineHeight: 54, letterSpacing: -1.4 },
  tagline: { maxWidth: 260, fontSize: 22, lineHeight: 29 },
});
