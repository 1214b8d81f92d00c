import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';

import { IconButton } from './icon-button';
import { Text } from './text';

interface PeriodNavigatorProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onPrevious(): void;
  onNext(): void;
  hasPrevious?: boolean;
  hasNext?: boolean;
}

/** The first row of a `Card`. Its arrows extend into the card's padding. */
export function PeriodNavigator({
  title,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
  hasPrevious = true,
  hasNext = true,
}: PeriodNavigatorProps): ReactElement {
  return (
    <View style={styles.navigator}>
      <IconButton
        icon={ChevronLeft}
        label={previousLabel}
        variant="plain"
        isDisabled={!hasPrevious}
        onPress={onPrevious}
      />
      <Text
        role="heading"
        aria-live="polite"
        variant="bodyStrong"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={nextLabel}
        variant="plain"
        isDisabled={!hasNext}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.md,
    marginHorizontal: -spacing.md,
  },
  title: { flex: 1 },
});
