import { defineMessages } from '../define-messages';

export const calendar = defineMessages({
  en: {
    title: 'Calendar',
    currentStreak: 'Current streak',
    bestStreak: 'Best streak',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    less: 'Less',
    more: 'More',
    dayTotal: 'Total: %{duration}',
    customSession: 'Custom session',
    noSessionsToday: 'No sessions yet today',
    noSessions: 'No sessions on this day',
    emptyText: 'Each day you focus ripens here and adds to your streak.',
    deleteSession: 'Delete the %{time} session',
    deleteTitle: 'Delete this session?',
    deleteMessage:
      '%{mode}, %{duration}, started at %{time} on %{date}. It will no longer count toward your statistics, streak or leaderboard. You can’t undo this.',
    deleted: 'Session deleted',
  },
  tr: {
    title: 'Takvim',
    currentStreak: 'Güncel seri',
    bestStreak: 'En uzun seri',
    previousMonth: 'Önceki ay',
    nextMonth: 'Sonraki ay',
    less: 'Az',
    more: 'Çok',
    dayTotal: 'Toplam: %{duration}',
    customSession: 'Özel seans',
    noSessionsToday: 'Bugün henüz seans yok',
    noSessions: 'Bu tarihte seans yok',
    emptyText: 'Odaklandığın her gün burada olgunlaşır ve serini uzatır.',
    deleteSession: '%{time} seansını sil',
    deleteTitle: 'Bu seans silinsin mi?',
    deleteMessage:
      '%{date}, saat %{time}: %{mode}, %{duration}. Bu süre istatistiklerinden, serinden ve sıralamadan düşülür. Bunu geri alamazsın.',
    deleted: 'Seans silindi',
  },
});
