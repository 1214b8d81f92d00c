package friend

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"salkim/server/api"
	"salkim/server/internal/apperror"
	"salkim/server/internal/notice"
)

type block struct {
	BlockerID    uuid.UUID
	BlockedID    uuid.UUID
	FriendshipID uuid.UUID
	CreatedAt    time.Time
}

// block records the block and ends what is active between the pair, exactly as remove, cancel or decline would.
func (p *pair) block(friendshipID uuid.UUID) error {
	result := p.tx.Clauses(clause.OnConflict{DoNothing: true}).
		Create(&block{BlockerID: p.actorID, BlockedID: p.otherID, FriendshipID: friendshipID, CreatedAt: p.now})
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	p.event = api.PushEventTypeFriendRemoved
	if err := notice.DeleteRequests(p.tx, p.actorID, p.otherID); err != nil {
		return err
	}
	active, isFound, err := p.findActive()
	switch {
	case err != nil || !isFound:
		return err
	case active.Status == statusAccepted:
		return p.setStatus(active, statusRemoved)
	case active.RequesterID == p.actorID:
		return p.setStatus(active, statusCanceled)
	default:
		return p.setStatus(active, statusDeclined)
	}
}

// unblock removes only the actor's own block, and does not restore the friendship.
func (p *pair) unblock() error {
	result := p.tx.Where("blocker_id = ? AND blocked_id = ?", p.actorID, p.otherID).Delete(&block{})
	if result.RowsAffected > 0 {
		p.event = api.PushEventTypeFriendRemoved
	}
	return result.Error
}

// checkBlocks refuses a request when either user has blocked the other.
func (p *pair) checkBlocks() error {
	userIDs := []uuid.UUID{p.actorID, p.otherID}
	var blockerIDs []uuid.UUID
	err := p.tx.Model(&block{}).Where("blocker_id IN ? AND blocked_id IN ?", userIDs, userIDs).Pluck("blocker_id", &blockerIDs).Error
	switch {
	case slices.Contains(blockerIDs, p.otherID):
		return errUserNotFound
	case slices.Contains(blockerIDs, p.actorID):
		return apperror.New(api.ErrorCodeUserBlocked, "the caller has blocked this user")
	}
	return err
}
