import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';

import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  size?: 'small' | 'large';
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  size = 'small',
  trailing,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={size === 'large' ? 'headline' : 'captionStrong'}
        color={size === 'large' ? 'text' : 'textSecondary'}
        style={styles.title}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
