// Package session stores focus sessions and keeps the daily totals that derive from them.
package session

import (
	"context"
	"database/sql"
	"errors"
	"log/slog"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"salkim/server/api"
	"salkim/server/internal/auth"
	"salkim/server/internal/database"
	"salkim/server/internal/realtime"
)

// Service implements the session and statistics routes.
type Service struct {
	DB     *gorm.DB
	Hub    *realtime.Hub
	Now    func() time.Time
	Logger *slog.Logger
}

const insertSessionSQL = `
	INSERT INTO sessions (user_id, id, mode, preset_id, preset_name, started_at, ended_at, focus_sec, local_date,
	                      source, time_zone, intervals)
	SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12::text::tstzmultirange
	WHERE NOT EXISTS (SELECT FROM session_tombstones WHERE user_id = $1 AND id = $2)
	ON CONFLICT DO NOTHING`

// Returns the date of the session that it deleted, or null.
const deleteSessionSQL = `
	WITH deleted AS (DELETE FROM sessions WHERE user_id = $1 AND id = $2 RETURNING local_date),
	     tombstone AS (
	         INSERT INTO session_tombstones (user_id, id, local_date) VALUES ($1, $2, (SELECT local_date FROM deleted))
	         ON CONFLICT DO NOTHING)
	SELECT (SELECT local_date FROM deleted)`

// CreateSession stores upload and updates its date's total in one transaction.
// For an id that is already stored or deleted it changes nothing, and isCreated is false.
func (s *Service) CreateSession(
	ctx context.Context, caller auth.Caller, upload api.SessionUpload,
) (receipt api.HistoryReceipt, isCreated bool, err error) {
	session, refusal := buildSession(upload, caller.TimeZone, s.Now())
	if refusal != nil {
		// What was once accepted is never refused later, whatever the clock says by then.
		receipt, err = getReplayReceipt(s.DB.WithContext(ctx), caller.UserID, upload.ID, &upload.LocalDate.Time)
		if errors.Is(err, sql.ErrNoRows) {
			err = refusal
		}
		return receipt, false, err
	}

	err = database.WithUserLock(ctx, s.DB, caller.UserID, func(tx *gorm.DB) error {
		result := tx.Exec(insertSessionSQL, caller.UserID, session.ID, session.Mode, session.PresetID, session.PresetName,
			session.StartedAt, session.EndedAt, session.FocusSec, session.LocalDate.Time, session.Source, session.TimeZone,
			formatMultirange(session.Intervals))
		if result.Error != nil {
			return result.Error
		}
		isCreated = result.RowsAffected > 0
		if isCreated {
			receipt, err = updateDailyTotal(tx, caller.UserID, session.LocalDate.Time)
		} else {
			receipt, err = getReplayReceipt(tx, caller.UserID, session.ID, &session.LocalDate.Time)
		}
		return err
	})
	if err == nil && isCreated {
		s.publishChange(ctx, caller.UserID)
	}
	return receipt, isCreated, err
}

// DeleteSession deletes the session if it exists and tombstones its id, so that a late upload cannot restore it.
func (s *Service) DeleteSession(ctx context.Context, userID, sessionID uuid.UUID) (api.HistoryReceipt, error) {
	var receipt api.HistoryReceipt
	var deletedDate *time.Time
	err := database.WithUserLock(ctx, s.DB, userID, func(tx *gorm.DB) error {
		err := tx.Raw(deleteSessionSQL, userID, sessionID).Row().Scan(&deletedDate)
		if err != nil {
			return err
		}
		if deletedDate != nil {
			receipt, err = updateDailyTotal(tx, userID, *deletedDate)
		} else {
			receipt, err = getReplayReceipt(tx, userID, sessionID, nil)
		}
		return err
	})
	if err == nil && deletedDate != nil {
		s.publishChange(ctx, userID)
	}
	return receipt, err
}

func (s *Service) publishChange(ctx context.Context, userID uuid.UUID) {
	s.Hub.PublishToFriends(ctx, api.PushEventTypeSessionsChanged, userID, userID)
}

// formatMultirange returns the tstzmultirange literal of intervals.
func formatMultirange(intervals []api.Interval) string {
	ranges := make([]string, len(intervals))
	for index, interval := range intervals {
		ranges[index] = "[" + interval.StartedAt.UTC().Format(time.RFC3339Nano) + "," + interval.EndedAt.UTC().Format(time.RFC3339Nano) + ")"
	}
	return "{" + strings.Join(ranges, ",") + "}"
}
