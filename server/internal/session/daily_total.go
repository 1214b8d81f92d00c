package session

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"salkim/server/api"
	"salkim/server/internal/apperror"
	"salkim/server/internal/calendar"
	"salkim/server/internal/database"
)

const reconciledDayCount = 7

const updateDailyTotalSQL = `
	WITH total AS (
	    INSERT INTO daily_totals (user_id, local_date, focus_sec, last_ended_at)
	    SELECT $1, $2, focus_sec, last_ended_at FROM compute_daily_total($1, $2)
	    ON CONFLICT (user_id, local_date) DO UPDATE SET focus_sec = excluded.focus_sec, last_ended_at = excluded.last_ended_at
	    RETURNING focus_sec)
	UPDATE users SET history_version = history_version + 1 WHERE id = $1
	RETURNING history_version, (SELECT focus_sec FROM total)`

const selectReplayReceiptSQL = `
	SELECT users.history_version, known.local_date, coalesce(daily_totals.focus_sec, 0)
	FROM (
	    SELECT local_date FROM sessions WHERE user_id = $1 AND id = $2
	    UNION ALL
	    SELECT coalesce(local_date, $3) FROM session_tombstones WHERE user_id = $1 AND id = $2
	) AS known
	JOIN users ON users.id = $1
	LEFT JOIN daily_totals ON daily_totals.user_id = $1 AND daily_totals.local_date = known.local_date`

// The stored total is a subquery, because a join to daily_totals is planned as a scan of all history.
const selectMismatchedTotalsSQL = `
	SELECT users.id AS user_id, recent.local_date
	FROM users
	CROSS JOIN LATERAL (
	    SELECT local_date FROM sessions WHERE user_id = users.id AND local_date >= $1
	    UNION
	    SELECT local_date FROM daily_totals WHERE user_id = users.id AND local_date >= $1
	) AS recent
	CROSS JOIN LATERAL compute_daily_total(users.id, recent.local_date) AS computed
	WHERE ROW(computed.focus_sec, computed.last_ended_at) IS DISTINCT FROM (
	    SELECT ROW(focus_sec, last_ended_at) FROM daily_totals WHERE user_id = users.id AND local_date = recent.local_date)`

// updateDailyTotal recomputes one date and increments the history version. tx must hold the user's lock.
func updateDailyTotal(tx *gorm.DB, userID uuid.UUID, date time.Time) (api.HistoryReceipt, error) {
	receipt := api.HistoryReceipt{DailyTotal: &api.DailyTotal{LocalDate: api.LocalDate{Time: date}}}
	err := tx.Raw(updateDailyTotalSQL, userID, date).Row().Scan(&receipt.HistoryVersion, &receipt.DailyTotal.FocusSec)
	return receipt, err
}

// getReplayReceipt returns the current total for the date of a stored or tombstoned id, and sql.ErrNoRows for any
// other id. fallbackDate applies to an id that was tombstoned without ever being stored.
func getReplayReceipt(db *gorm.DB, userID, sessionID uuid.UUID, fallbackDate *time.Time) (api.HistoryReceipt, error) {
	var receipt api.HistoryReceipt
	var date *time.Time
	var focusSec int
	err := db.Raw(selectReplayReceiptSQL, userID, sessionID, fallbackDate).Row().Scan(&receipt.HistoryVersion, &date, &focusSec)
	if date != nil {
		receipt.DailyTotal = &api.DailyTotal{LocalDate: api.LocalDate{Time: *date}, FocusSec: focusSec}
	}
	return receipt, err
}

// ReconcileTotals corrects the recent daily totals that differ from their sessions, as after a manual edit.
func (s *Service) ReconcileTotals(ctx context.Context) error {
	var mismatches []struct {
		UserID    uuid.UUID
		LocalDate time.Time
	}
	from := calendar.GetDate(s.Now()).AddDate(0, 0, -reconciledDayCount)
	if err := s.DB.WithContext(ctx).Raw(selectMismatchedTotalsSQL, from).Scan(&mismatches).Error; err != nil {
		return err
	}
	for _, mismatch := range mismatches {
		s.Logger.Warn("correcting a daily total", "user_id", mismatch.UserID, "local_date", mismatch.LocalDate.Format(time.DateOnly))
		err := database.WithUserLock(ctx, s.DB, mismatch.UserID, func(tx *gorm.DB) error {
			_, err := updateDailyTotal(tx, mismatch.UserID, mismatch.LocalDate)
			return err
		})
		if err != nil && !errors.Is(err, apperror.ErrAccountDeleted) {
			return err
		}
		s.publishChange(ctx, mismatch.UserID)
	}
	return nil
}
