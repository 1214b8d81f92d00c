// Package friend implements friend requests, friendships and blocks.
package friend

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"salkim/server/api"
	"salkim/server/internal/account"
	"salkim/server/internal/apperror"
	"salkim/server/internal/database"
	"salkim/server/internal/normalize"
	"salkim/server/internal/realtime"
)

// Service implements the friend routes.
type Service struct {
	DB  *gorm.DB
	Hub *realtime.Hub
	Now func() time.Time
}

var errUserNotFound = apperror.New(api.ErrorCodeUserNotFound, "no user has this username")

const selectVisibleUserSQL = `
	SELECT ` + account.PublicColumns + ` FROM users
	WHERE username = $2 AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = users.id AND blocked_id = $1)`

// Only an accepted friendship joins a presence, and only one that has not expired.
const selectEntriesSQL = `
	SELECT ` + account.PublicColumns + `, entry.id, entry.list, entry.updated_at,
	       coalesce(presences.state, 'idle'), presences.since, presences.phase_ends_at, presences.expires_at
	FROM (
	    SELECT id, other_id, updated_at,
	           CASE WHEN status = 'accepted' THEN 'friends' WHEN is_requester THEN 'outgoing' ELSE 'incoming' END AS list
	    FROM friendship_sides WHERE user_id = $1 AND status IN ('pending', 'accepted')
	    UNION ALL
	    SELECT friendship_id, blocked_id, created_at, 'blocked' FROM blocks WHERE blocker_id = $1
	) AS entry
	JOIN users ON users.id = entry.other_id
	LEFT JOIN presences ON presences.user_id = entry.other_id AND entry.list = 'friends'
	    AND presences.state <> 'idle' AND presences.expires_at > $2
	ORDER BY entry.updated_at DESC, entry.id`

// FindUser returns the user with exactly this username. One who has blocked the viewer is not found.
func (s *Service) FindUser(ctx context.Context, viewerID uuid.UUID, input string) (api.PublicUser, error) {
	username, ok := normalize.Username(input)
	if !ok {
		return api.PublicUser{}, errUserNotFound
	}
	var user account.PublicRow
	err := s.DB.WithContext(ctx).Raw(selectVisibleUserSQL, viewerID, username).Row().Scan(user.ListDestinations()...)
	if errors.Is(err, sql.ErrNoRows) {
		err = errUserNotFound
	}
	return user.ToAPI(), err
}

// ListFriends returns the user's friends, open requests and blocks, each list newest first.
func (s *Service) ListFriends(ctx context.Context, userID uuid.UUID) (api.FriendLists, error) {
	lists := map[string][]api.FriendEntry{"friends": {}, "incoming": {}, "outgoing": {}, "blocked": {}}
	var user account.PublicRow
	var entry api.FriendEntry
	var presence api.Presence
	var listName string
	destinations := user.ListDestinations(&entry.ID, &listName, &entry.UpdatedAt,
		&presence.State, &presence.Since, &presence.PhaseEndsAt, &presence.ExpiresAt)
	err := database.ForEachRow(s.DB.WithContext(ctx).Raw(selectEntriesSQL, userID, s.Now()), destinations, func() error {
		entry.User, entry.Presence = user.ToAPI(), nil
		if listName == "friends" {
			entry.Presence = new(presence)
		}
		lists[listName] = append(lists[listName], entry)
		return nil
	})
	return api.FriendLists{
		Friends: lists["friends"], Incoming: lists["incoming"], Outgoing: lists["outgoing"], Blocked: lists["blocked"],
	}, err
}
