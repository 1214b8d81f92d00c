import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLiveTotals } from '@/features/timer';
import { useToday } from '@/shared/account';
import { Avatar, Card, Glow, Pill, ProgressBar, Separator, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing, useTheme } from '@/shared/theme';

import { useProfile } from '../hooks';

const AVATAR_SIZE = 76;
/** With less room than this times the font scale, the names move under the avatar. */
const MIN_NAMES_WIDTH = 160;

/** Who is signed in, and today's progress toward their goal. */
export function ProfileCard(): ReactElement {
  const { t, formatMinutes } = useLocalization();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const profile = useProfile();
  const { localDate } = useToday();
  const todaySec = useLiveTotals()[localDate] ?? 0;
  const goalSec = profile.dailyGoalMin * 60;
  const tone = todaySec >= goalSec ? 'success' : 'work';

  return (
    <Card style={styles.card}>
      <Glow color={colors.work} centerX={0.1} centerY={0.1} intensity={0.16} />
      <View style={styles.identity}>
        <Avatar user={profile} size={AVATAR_SIZE} />
        <View style={[styles.names, { flexBasis: MIN_NAMES_WIDTH * fontScale }]}>
          <Text variant="heading" maxFontSizeMultiplier={1.4}>
            {profile.displayName}
          </Text>
          <Text
            variant="label"
            color="work"
            numberOfLines={1}
            adjustsFontSizeToFit
          >{`@${profile.username}`}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {profile.email}
          </Text>
        </View>
      </View>
      <Separator />
      <View style={styles.goal}>
        <View>
          <Text variant="caption" color="textSecondary">
            {t('profile.dailyGoal')}
          </Text>
          <Text variant="headline">{formatMinutes(goalSec)}</Text>
        </View>
        <Pill
          label={t('profile.focusedToday', { duration: formatMinutes(todaySec) })}
          tone={tone}
        />
      </View>
      <ProgressBar progress={todaySec / goalSec} label={t('profile.dailyGoal')} tone={tone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, overflow: 'hidden' },
  identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  names: { flexGrow: 1, flexShrink: 1, gap: 2 },
  goal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
