import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';

import type { Axis } from '../axis';
import { formatTick } from '../labels';
import { MAX_CHART_FONT_SCALE, PLOT_HEIGHT, TOOLTIP_ROW_HEIGHT } from './chart-layout';

const TICK_HEIGHT = 18;

/** Each label is centered on its grid line, and the widest one sets the width. */
export function ValueAxis({ axis }: { axis: Axis }): ReactElement {
  const localization = useLocalization();
  return (
    <View aria-hidden style={styles.axis}>
      {axis.ticksSec.map((tickSec) => (
        <View key={tickSec} style={styles.tick}>
          <Text
            variant="micro"
            color="textSecondary"
            align="right"
            maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
          >
            {formatTick(tickSec, axis, localization)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    justifyContent: 'space-between',
    height: PLOT_HEIGHT + TICK_HEIGHT,
    marginTop: TOOLTIP_ROW_HEIGHT - TICK_HEIGHT / 2,
  },
  tick: { justifyContent: 'center', height: TICK_HEIGHT },
});
