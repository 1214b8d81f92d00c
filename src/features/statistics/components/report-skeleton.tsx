import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, TileGrid } from '@/shared/components';
import { radius, spacing } from '@/shared/theme';

import { BASELINE_Y, LABEL_ROW_HEIGHT, LEGEND_ROW_HEIGHT } from './chart-layout';

const BAR_HEIGHTS = [84, 66, 140, 104, 48, 120, 72];
const TILE_COUNT = 4;

export function ChartSkeleton(): ReactElement {
  return (
    <View style={styles.chart}>
      {BAR_HEIGHTS.map((height) => (
        <Skeleton key={height} height={height} width="10%" borderRadius={8} />
      ))}
    </View>
  );
}

export function ReportSkeleton(): ReactElement {
  return (
    <>
      <Card style={styles.card}>
        <Skeleton height={20} width={112} style={styles.title} />
        <Skeleton height={14} width={72} />
        <Skeleton height={38} width={152} />
        <ChartSkeleton />
      </Card>
      <TileGrid>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Skeleton key={index} height={72} borderRadius={radius.card} style={styles.tile} />
        ))}
      </TileGrid>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  title: { alignSelf: 'center' },
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    height: BASELINE_Y + LABEL_ROW_HEIGHT + LEGEND_ROW_HEIGHT,
    paddingBottom: LABEL_ROW_HEIGHT,
  },
  tile: { flexGrow: 1, flexBasis: '40%' },
});
