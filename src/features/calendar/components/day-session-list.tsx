import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useDailyTotals } from '@/features/history';
import {
  DayDetailNotice,
  formatDayTitle,
  useDayDetail,
  useEarliestDate,
} from '@/features/statistics';
import { useToday } from '@/shared/account';
import type { Session } from '@/shared/api';
import { Row, RowGroup, SectionHeader, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import type { LocalDate } from '@/shared/time';

import { SessionsSkeleton } from './calendar-skeleton';
import { DeleteSessionSheet } from './delete-session-sheet';
import { NoHistoryCard } from './no-history-card';
import { SessionRow } from './session-row';

export function DaySessionList({ localDate }: { localDate: LocalDate }): ReactElement {
  const localization = useLocalization();
  const { t, formatDuration } = localization;
  const today = useToday().localDate;
  const hasHistory = useEarliestDate() !== undefined;
  const total = formatDuration(useDailyTotals()[localDate] ?? 0);
  const detail = useDayDetail(localDate);
  // The session outlives `isOpen`, so the sheet keeps its text while it closes.
  const [deletion, setDeletion] = useState<{ session: Session; isOpen: boolean } | null>(null);

  function renderSessions(): ReactElement | null {
    if (detail.sessions.length > 0) {
      return (
        <RowGroup>
          {detail.sessions.map((session) => (
            <SessionRow
              key={session.id}
              session={session}
              onDelete={() => setDeletion({ session, isOpen: true })}
            />
          ))}
        </RowGroup>
      );
    }
    if (detail.status === 'loading') {
      return (
        <View accessible role="progressbar" aria-label={t('common.loading')}>
          <SessionsSkeleton />
        </View>
      );
    }
    if (detail.status !== 'ready') return null;
    const title = t(localDate === today ? 'calendar.noSessionsToday' : 'calendar.noSessions');
    return (
      <RowGroup>
        <Row icon={Sprout} tone="success" title={title} />
      </RowGroup>
    );
  }

  return (
    <>
      {hasHistory ? (
        <>
          <SectionHeader
            size="large"
            title={formatDayTitle(localDate, today, localization)}
            trailing={
              <Text color="textSecondary" aria-label={t('calendar.dayTotal', { duration: total })}>
                {total}
              </Text>
            }
          />
          {renderSessions()}
          <DayDetailNotice detail={detail} />
        </>
      ) : (
        <NoHistoryCard />
      )}
      {deletion && (
        <DeleteSessionSheet
          {...deletion}
          onClose={() => setDeletion({ ...deletion, isOpen: false })}
        />
      )}
    </>
  );
}
