package session

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"salkim/server/api"
	"salkim/server/internal/apperror"
	"salkim/server/internal/calendar"
	"salkim/server/internal/database"
)

const maxListedDayCount = 366

// The first branch adds a row that carries only the version, so that both come from one snapshot
// even when the range has no session. Its other values are placeholders.
const selectSessionsSQL = `
	SELECT history_version, id, '' AS mode, NULL::uuid, NULL::text, created_at AS started_at, created_at, 0,
	       created_at::date, '', '', NULL::json
	FROM users WHERE id = $1
	UNION ALL
	SELECT NULL, id, mode, preset_id, preset_name, started_at, ended_at, focus_sec, local_date, source, time_zone,
	       (SELECT coalesce(json_agg(json_build_object('startedAt', lower(part), 'endedAt', upper(part))), '[]')
	        FROM unnest(intervals) AS part)
	FROM sessions WHERE user_id = $1 AND local_date BETWEEN $2 AND $3
	ORDER BY started_at, id`

// ListSessions returns the sessions of the inclusive date range, ordered by their start.
func (s *Service) ListSessions(ctx context.Context, userID uuid.UUID, from, to time.Time) (api.SessionList, error) {
	list := api.SessionList{Sessions: []api.Session{}}
	if to.Before(from) || to.Sub(from) >= maxListedDayCount*calendar.Day {
		return list, apperror.NewForField(api.ErrorCodeInvalidField, "to",
			"must be on or after from, and the range must span at most %d dates", maxListedDayCount)
	}

	var row api.Session
	var historyVersion *int64
	var intervalsJSON []byte
	destinations := []any{
		&historyVersion, &row.ID, &row.Mode, &row.PresetID, &row.PresetName, &row.StartedAt, &row.EndedAt,
		&row.FocusSec, &row.LocalDate.Time, &row.Source, &row.TimeZone, &intervalsJSON,
	}
	err := database.ForEachRow(s.DB.WithContext(ctx).Raw(selectSessionsSQL, userID, from, to), destinations, func() error {
		if historyVersion != nil {
			list.HistoryVersion = *historyVersion
			return nil
		}
		session := row
		err := json.Unmarshal(intervalsJSON, &session.Intervals)
		list.Sessions = append(list.Sessions, session)
		return err
	})
	return list, err
}
