package friend

import (
	"context"
	"database/sql"
	"errors"

	"github.com/google/uuid"

	"salkim/server/api"
	"salkim/server/internal/apperror"
)

var errRequestNotOpen = apperror.New(api.ErrorCodeRequestNotOpen, "the action does not apply to the friendship's current status")

// ApplyAction changes a friendship of which the actor is one side; any other id is not found.
// A replay succeeds and changes nothing. No answer depends on whether the other user has blocked the actor.
func (s *Service) ApplyAction(ctx context.Context, actorID, friendshipID uuid.UUID, action api.FriendAction) error {
	var otherID uuid.UUID
	err := s.DB.WithContext(ctx).Raw(`SELECT other_id FROM friendship_sides WHERE id = $1 AND user_id = $2`, friendshipID, actorID).
		Row().Scan(&otherID)
	if errors.Is(err, sql.ErrNoRows) {
		return apperror.ErrNotFound
	}
	if err != nil {
		return err
	}
	return s.changePair(ctx, actorID, otherID, func(users *pair) error {
		var row friendship
		if err := users.tx.Take(&row, "id = ?", friendshipID).Error; err != nil {
			return err
		}
		return users.applyAction(row, action)
	})
}

func (p *pair) applyAction(row friendship, action api.FriendAction) error {
	isRequester := row.RequesterID == p.actorID
	switch {
	case action == api.FriendActionAccept && !isRequester:
		return p.accept(row)
	case action == api.FriendActionDecline && !isRequester:
		return p.end(row, statusPending, statusDeclined)
	case action == api.FriendActionCancel && isRequester:
		return p.end(row, statusPending, statusCanceled)
	case action == api.FriendActionRemove:
		return p.end(row, statusAccepted, statusRemoved)
	case action == api.FriendActionBlock:
		return p.block(row.ID)
	case action == api.FriendActionUnblock:
		return p.unblock()
	default:
		// The action belongs to the other side of the request.
		return apperror.ErrNotFound
	}
}

func (p *pair) accept(row friendship) error {
	switch row.Status {
	case statusPending:
		if err := p.checkFriendLimit(); err != nil {
			return err
		}
		return p.setStatus(row, statusAccepted)
	case statusAccepted, statusRemoved:
		// Only an accepted request reaches these, so this is a replay.
		return nil
	default:
		return errRequestNotOpen
	}
}

// end moves row from expectedStatus to finalStatus. It succeeds on a row that has already ended in any way.
func (p *pair) end(row friendship, expectedStatus, finalStatus status) error {
	switch row.Status {
	case expectedStatus:
		return p.setStatus(row, finalStatus)
	case statusPending, statusAccepted:
		return errRequestNotOpen
	default:
		return nil
	}
}
