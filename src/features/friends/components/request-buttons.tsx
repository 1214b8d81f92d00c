import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { useIsLargeText } from '@/shared/use-is-large-text';

const ANSWERS = ['accept', 'decline'] as const;

interface RequestButtonsProps {
  /** The requester's display name, for the accessibility labels. */
  name: string;
  onAnswer(answer: (typeof ANSWERS)[number]): void;
  style?: StyleProp<ViewStyle>;
}

export function RequestButtons({ name, onAnswer, style }: RequestButtonsProps): ReactElement {
  const { t } = useLocalization();
  const isInline = !useIsLargeText();
  return (
    <View style={[styles.buttons, isInline && styles.inlineButtons, style]}>
      {ANSWERS.map((answer) => (
        <Button
          key={answer}
          label={t(`friends.${answer}`)}
          accessibilityLabel={t(`friends.${answer}Label`, { name })}
          variant={answer === 'accept' ? 'primary' : 'secondary'}
          size="medium"
          onPress={() => onAnswer(answer)}
          style={isInline && styles.inlineButton}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  inlineButtons: { flexDirection: 'row' },
  inlineButton: { flex: 1 },
});
