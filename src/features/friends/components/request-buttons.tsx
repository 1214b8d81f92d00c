import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

const ANSWERS = ['accept', 'decline'] as const;

interface RequestButtonsProps {
  /** The requester's display name, for the accessibility labels. */
  name: string;
  onAnswer(answer: (typeof ANSWERS)[number]): void;
  style?: StyleProp<ViewStyle>;
}

export function RequestButtons({ name, onAnswer, style }: RequestButtonsProps): ReactElement {
  const { t } = useLocalization();
  return (
    <View style={[styles.buttons, style]}>
      {ANSWERS.map((answer) => (
        <Button
          key={answer}
          label={t(`friends.${answer}`)}
          accessibilityLabel={t(`friends.${answer}Label`, { name })}
          variant={answer === 'accept' ? 'primary' : 'secondary'}
          size="medium"
          onPress={() => onAnswer(answer)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
