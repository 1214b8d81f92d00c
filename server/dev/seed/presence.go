package seed

import (
	"context"
	"log/slog"
	"time"

	"salkim/server/api"
	"salkim/server/internal/database"
	"salkim/server/internal/presence"
)

// Short, so that the presences return soon after POST /dev/clock has expired them.
const presenceInterval = 2 * time.Second

type activity struct {
	sample      account
	state       api.PresenceState
	phaseLength time.Duration
	// offset staggers the ends of phases of equal length.
	offset time.Duration
}

var activities = []activity{
	{ece, api.PresenceStateWorking, 50 * time.Minute, 0},
	{mert, api.PresenceStateWorking, 25 * time.Minute, 11 * time.Minute},
	{lena, api.PresenceStateBreak, 15 * time.Minute, 4 * time.Minute},
	{keremsFriends[2], api.PresenceStateWorking, 25 * time.Minute, 0},
	{keremsFriends[7], api.PresenceStateWorking, 90 * time.Minute, 0},
	{keremsFriends[41], api.PresenceStateWorking, 50 * time.Minute, 17 * time.Minute},
	{keremsFriends[96], api.PresenceStateBreak, 15 * time.Minute, 0},
}

// MaintainPresence keeps some sample friends working or on a break until ctx is done.
// It leaves an account alone once someone has signed in to it, so that its real timer shows.
func MaintainPresence(ctx context.Context, service *presence.Service, logger *slog.Logger) {
	ticker := time.NewTicker(presenceInterval)
	defer ticker.Stop()
	for {
		for _, current := range activities {
			if err := current.report(ctx, service); err != nil && !database.IsTransient(err) {
				logger.Warn("updating a sample presence failed", "username", current.sample.username, "error", err)
			}
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

func (a activity) report(ctx context.Context, service *presence.Service) error {
	since := service.Now().Add(a.offset).Truncate(a.phaseLength).Add(-a.offset)
	phaseEndsAt := since.Add(a.phaseLength)
	var isUpdateDue bool
	err := service.DB.WithContext(ctx).Raw(`
		SELECT EXISTS (SELECT FROM users WHERE id = $1)
		   AND NOT EXISTS (SELECT FROM tokens WHERE user_id = $1)
		   AND NOT EXISTS (SELECT FROM presences WHERE user_id = $1 AND phase_ends_at = $2)`,
		a.sample.getID(), phaseEndsAt).Row().Scan(&isUpdateDue)
	if err != nil || !isUpdateDue {
		return err
	}
	return service.UpdatePresence(ctx, a.sample.getID(), api.PresenceUpdate{
		State: a.state, Since: since, PhaseEndsAt: &phaseEndsAt, IsBackground: new(true),
	})
}
