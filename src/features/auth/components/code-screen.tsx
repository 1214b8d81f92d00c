import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAdapters } from '@/shared/adapters';
import { describeFailure, toApiFailure } from '@/shared/api';
import { Button, Glow, Screen, Text, useToast } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing, useTheme } from '@/shared/theme';

import type { CodeRequest } from '../auth-service';
import { describeSignInError } from '../describe-sign-in-error';
import { useAuth } from '../hooks';
import { CODE_LENGTH, CodeField } from './code-field';

export function CodeScreen(): ReactElement {
  const { request } = useStore(useAuth().codeRequests);
  return request ? <CodeForm request={request} /> : <Redirect href="/sign-in" />;
}

function CodeForm({ request }: { request: CodeRequest }): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const auth = useAuth();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);

  async function updateCode(nextCode: string): Promise<void> {
    if (isVerifying) return;
    setCode(nextCode);
    setError(undefined);
    if (nextCode.length < CODE_LENGTH) return;
    setIsVerifying(true);
    try {
      await auth.verifyCode(request.email, nextCode);
    } catch (verifyError) {
      const failure = toApiFailure(verifyError);
      const isLocked = failure.code === 'rate_limited';
      // A code that the server never judged stays, for Retry.
      if (isLocked || failure.kind === 'refused') setCode('');
      setError(isLocked ? t('auth.codeLocked') : describeFailure(failure, t));
      setIsVerifying(false);
    }
  }

  return (
    <Screen
      hasBackButton
      background={<Glow color={colors.work} centerX={0.25} centerY={0.22} intensity={0.14} />}
      contentStyle={styles.content}
    >
      <View style={styles.intro}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {t('auth.codeTitle')}
        </Text>
        <View>
          <Text color="textSecondary">{t('auth.codeSent')}</Text>
          <Text variant="bodyStrong">{request.email}</Text>
        </View>
      </View>
      <CodeField code={code} error={error} onChange={(nextCode) => void updateCode(nextCode)} />
      {code.length === CODE_LENGTH ? (
        <Button
          label={t(isVerifying ? 'auth.checkingCode' : 'common.retry')}
          isLoading={isVerifying}
          onPress={() => void updateCode(code)}
        />
      ) : (
        <ResendButton key={request.resendAtMs} request={request} onError={setError} />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {t('auth.codeValidity')}
      </Text>
    </Screen>
  );
}

interface ResendButtonProps {
  request: CodeRequest;
  onError(message: string | undefined): void;
}

function ResendButton({ request, onError }: ResendButtonProps): ReactElement {
  const { t, language } = useLocalization();
  const { clock } = useAdapters();
  const { showToast } = useToast();
  const auth = useAuth();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());
  const [isSending, setIsSending] = useState(false);
  const seconds = Math.ceil((request.resendAtMs - nowMs) / 1000);

  useEffect(() => {
    const interval = setInterval(() => setNowMs(clock.getTimeMs()), 1000);
    return () => clearInterval(interval);
  }, [clock]);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    onError(undefined);
    try {
      await auth.requestCode(request.email, language);
      showToast({ message: t('auth.resent'), tone: 'success' });
    } catch (error) {
      onError(describeSignInError(error, t));
    }
    setIsSending(false);
  }

  return (
    <Button
      label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
      variant="secondary"
      isDisabled={seconds > 0}
      isLoading={isSending}
      onPress={() => void resendCode()}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  intro: { gap: spacing.sm, paddingHorizontal: spacing.xs },
});
