// Package presence stores whether each user is working, on a break or idle.
package presence

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"salkim/server/api"
	"salkim/server/internal/apperror"
	"salkim/server/internal/calendar"
	"salkim/server/internal/realtime"
)

const (
	foregroundLifetime = 3 * time.Minute
	maxPhaseLead       = 185 * time.Minute
	// A smaller difference between sentAt and the server's time may be network delay; a larger one is clock skew.
	maxTransitTime = 30 * time.Second
)

// Service implements the presence route.
type Service struct {
	DB  *gorm.DB
	Hub *realtime.Hub
	Now func() time.Time
}

type record struct {
	state             api.PresenceState
	since             time.Time
	phaseEndsAt       *time.Time
	devicePhaseEndsAt *time.Time
	expiresAt         time.Time
	sentAt            time.Time
}

// Returns whether the update was stored and differs from what friends saw before.
// A stored sent_at well past the current time ($8) means that the server's clock was set back, and is disregarded.
const upsertPresenceSQL = `
	WITH stored AS (
	    INSERT INTO presences (user_id, state, since, phase_ends_at, device_phase_ends_at, expires_at, sent_at)
	    VALUES ($1, $2, $3, $4, $5, $6, $7)
	    ON CONFLICT (user_id) DO UPDATE SET
	        state = $2, since = $3, phase_ends_at = $4, device_phase_ends_at = $5, expires_at = $6, sent_at = $7
	    WHERE presences.sent_at <= $7 OR presences.sent_at > $8::timestamptz + interval '1 minute'
	    RETURNING state, device_phase_ends_at)
	SELECT EXISTS (
	    SELECT FROM stored
	    LEFT JOIN presences AS previous ON previous.user_id = $1 AND previous.expires_at > $8
	    WHERE (stored.state, stored.device_phase_ends_at)
	        IS DISTINCT FROM (coalesce(previous.state, 'idle'), previous.device_phase_ends_at))`

// UpdatePresence stores update unless a later one is stored, and tells the user's friends about a real change.
func (s *Service) UpdatePresence(ctx context.Context, userID uuid.UUID, update api.PresenceUpdate) error {
	now := s.Now()
	row, err := buildRecord(update, now)
	if err != nil {
		return err
	}
	var isChanged bool
	err = s.DB.WithContext(ctx).Raw(upsertPresenceSQL,
		userID, row.state, row.since, row.phaseEndsAt, row.devicePhaseEndsAt, row.expiresAt, row.sentAt, now).Row().Scan(&isChanged)
	if isChanged {
		s.Hub.PublishToFriends(ctx, api.PushEventTypePresenceChanged, userID)
	}
	return err
}

// buildRecord moves the times of update from the device's clock to the server's and computes the expiry.
func buildRecord(update api.PresenceUpdate, now time.Time) (record, error) {
	row := record{state: update.State, expiresAt: now.Add(foregroundLifetime), sentAt: now}
	var skew time.Duration
	if update.SentAt != nil {
		row.sentAt = clamp(*update.SentAt, time.Time{}, now)
		if difference := now.Sub(*update.SentAt); difference.Abs() > maxTransitTime {
			skew = difference.Round(time.Second)
		}
	}
	earliest := now.Add(-calendar.Day)
	row.since = clamp(update.Since.Add(skew), earliest, now)
	if update.PhaseEndsAt == nil || update.State == api.PresenceStateIdle {
		return row, nil
	}

	phaseEndsAt := update.PhaseEndsAt.Add(skew)
	latest := now.Add(maxPhaseLead)
	if phaseEndsAt.After(latest) {
		return row, apperror.NewForField(api.ErrorCodeInvalidField, "phaseEndsAt", "must be at most %.0f minutes ahead", maxPhaseLead.Minutes())
	}
	row.phaseEndsAt = new(clamp(phaseEndsAt, earliest, latest))
	row.devicePhaseEndsAt = update.PhaseEndsAt
	if update.IsBackground != nil && *update.IsBackground {
		// A locked phone cannot send refreshes.
		row.expiresAt = *row.phaseEndsAt
	}
	return row, nil
}

func clamp(instant, earliest, latest time.Time) time.Time {
	switch {
	case instant.Before(earliest):
		return earliest
	case instant.After(latest):
		return latest
	}
	return instant
}
