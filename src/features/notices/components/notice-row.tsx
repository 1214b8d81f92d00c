import Check from 'lucide-react-native/icons/check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isPending, RequestButtons, type Relation } from '@/features/friends';
import type { FriendAction, Notice } from '@/shared/api';
import { Avatar, Pill, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { createThemedStyles, useTheme } from '@/shared/theme';

const BADGES = {
  request: { Icon: UserPlus, tone: 'info' },
  accepted: { Icon: Check, tone: 'success' },
  removed: { Icon: UserMinus, tone: 'neutral' },
} as const;

interface NoticeRowProps {
  notice: Notice;
  /** The current state of the notice's friendship, unless it has ended. */
  relation: Relation | undefined;
  isNew: boolean;
  nowMs: number;
  onAnswer(answer: FriendAction): void;
}

export function NoticeRow({
  notice: { type, fromUser, createdAt, isRequestOpen },
  relation,
  isNew,
  nowMs,
  onAnswer,
}: NoticeRowProps): ReactElement {
  const { t, formatAge } = useLocalization();
  const { colors } = useTheme();
  const styles = useStyles();
  const { Icon, tone } = BADGES[type];
  const name = fromUser.displayName;
  const isAcceptedRequest = type === 'request' && relation?.listName === 'friends';

  return (
    <View style={styles.row}>
      <View accessible style={styles.content}>
        <View>
          <Avatar user={fromUser} />
          <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
            <Icon size={11} strokeWidth={3} color={colors.onAccent} />
          </View>
        </View>
        <View style={styles.text}>
          <Text variant={isNew ? 'bodyStrong' : 'body'}>{t(`notices.${type}`, { name })}</Text>
          <View style={styles.details}>
            <Text variant="caption" color="textSecondary" style={styles.sender}>
              {`@${fromUser.username} · ${formatAge(nowMs - Date.parse(createdAt))}`}
            </Text>
            {isNew && <Pill label={t('notices.new')} tone="work" size="small" />}
            {isAcceptedRequest &&
              (isPending(relation) ? (
                <Pill label={t('common.pending')} tone="warning" size="small" />
              ) : (
                <Pill label={t('notices.requestAccepted')} tone="success" size="small" />
              ))}
          </View>
        </View>
      </View>
      {isRequestOpen && !isAcceptedRequest && <RequestButtons name={name} onAnswer={onAnswer} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  row: { gap: spacing.md, paddingVertical: spacing.md },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    alignItems: 'center',
    justifyContent: 'center',
    width: 23,
    height: 23,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.capsule,
  },
  text: { flex: 1, gap: 2 },
  sender: { maxWidth: '100%' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
}));
