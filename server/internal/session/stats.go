package session

import (
	"context"
	"time"

	"github.com/google/uuid"

	"salkim/server/api"
	"salkim/server/internal/calendar"
	"salkim/server/internal/database"
)

// One statement, so that the version and the totals come from one snapshot.
// A user with no totals gets one row whose focus_sec is 0.
const selectStatsSQL = `
	SELECT users.history_version, coalesce(daily_totals.local_date, $2), coalesce(daily_totals.focus_sec, 0)
	FROM users
	LEFT JOIN daily_totals ON daily_totals.user_id = $1 AND daily_totals.local_date >= $2 AND daily_totals.focus_sec > 0
	WHERE users.id = $1
	ORDER BY daily_totals.local_date`

// GetStatsStart returns the first date of the period before the current one in the given zone.
func (s *Service) GetStatsStart(period api.StatsPeriod, zoneName string) (time.Time, error) {
	today, err := calendar.GetDateInZone(s.Now(), zoneName)
	if err != nil {
		return time.Time{}, err
	}
	switch period {
	case api.StatsPeriodDay:
		return today.AddDate(0, 0, -1), nil
	case api.StatsPeriodWeek:
		return calendar.GetWeekStart(today).AddDate(0, 0, -7), nil
	case api.StatsPeriodMonth:
		return calendar.GetMonthStart(today).AddDate(0, -1, 0), nil
	case api.StatsPeriodYear:
		return calendar.GetYearStart(today).AddDate(-1, 0, 0), nil
	default:
		// This year and the four before it, preceded by five more.
		return calendar.GetYearStart(today).AddDate(-9, 0, 0), nil
	}
}

// GetStats returns every non-zero daily total on or after from.
func (s *Service) GetStats(ctx context.Context, userID uuid.UUID, from time.Time) (api.Stats, error) {
	stats := api.Stats{From: api.LocalDate{Time: from}, DailyTotals: []api.DailyTotal{}}
	var date time.Time
	var focusSec int64
	query := s.DB.WithContext(ctx).Raw(selectStatsSQL, userID, from)
	err := database.ForEachRow(query, []any{&stats.HistoryVersion, &date, &focusSec}, func() error {
		if focusSec > 0 {
			stats.DailyTotals = append(stats.DailyTotals, api.DailyTotal{LocalDate: api.LocalDate{Time: date}, FocusSec: int(focusSec)})
		}
		return nil
	})
	return stats, err
}
