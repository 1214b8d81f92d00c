package friend

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"salkim/server/api"
	"salkim/server/internal/apperror"
	"salkim/server/internal/database"
	"salkim/server/internal/notice"
)

const maxFriendCount = 200

type status string

const (
	statusPending  status = "pending"
	statusAccepted status = "accepted"
	statusDeclined status = "declined"
	statusCanceled status = "canceled"
	statusRemoved  status = "removed"
)

type friendship struct {
	ID          uuid.UUID
	RequesterID uuid.UUID
	AddresseeID uuid.UUID
	Status      status
	CreatedAt   time.Time
	UpdatedAt   time.Time
}

// pair is a transaction that holds the row locks of two users: the actor, who sent the HTTP request, and the other.
type pair struct {
	tx      *gorm.DB
	now     time.Time
	actorID uuid.UUID
	otherID uuid.UUID
	// The event to publish after the commit. It is empty while nothing has changed.
	event api.PushEventType
	// Whether the other user receives the event too.
	isOtherNotified bool
}

// changePair runs change with both users locked, and publishes its event after the commit.
// The locks serialize crossing requests, an accept against a block, and the friend counts of both users.
func (s *Service) changePair(ctx context.Context, actorID, otherID uuid.UUID, change func(*pair) error) error {
	users := pair{now: s.Now(), actorID: actorID, otherID: otherID}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Locking in id order prevents deadlocks.
		lockedIDs, err := database.ListColumn[uuid.UUID](tx.Raw(
			`SELECT id FROM users WHERE id IN ($1, $2) ORDER BY id FOR NO KEY UPDATE`, actorID, otherID))
		if err != nil {
			return err
		}
		if len(lockedIDs) < 2 {
			return apperror.ErrNotFound
		}
		users.tx = tx
		return change(&users)
	})
	if err != nil || users.event == "" {
		return err
	}
	recipientIDs := []uuid.UUID{actorID}
	if users.isOtherNotified {
		recipientIDs = append(recipientIDs, otherID)
	}
	s.Hub.Publish(users.event, recipientIDs...)
	return nil
}

// findActive returns the pending or accepted friendship of the pair, if there is one.
func (p *pair) findActive() (row friendship, isFound bool, err error) {
	result := p.tx.Raw(`
		SELECT * FROM friendships
		WHERE least(requester_id, addressee_id) = least($1::uuid, $2::uuid)
		  AND greatest(requester_id, addressee_id) = greatest($1::uuid, $2::uuid)
		  AND status IN ('pending', 'accepted')`,
		p.actorID, p.otherID).Scan(&row)
	return row, result.RowsAffected > 0, result.Error
}

// setStatus stores the new status, with the notice and the event that belong to it.
func (p *pair) setStatus(row friendship, newStatus status) error {
	if err := p.tx.Model(&row).Updates(map[string]any{"status": newStatus, "updated_at": p.now}).Error; err != nil {
		return err
	}
	// Declining is silent.
	p.event, p.isOtherNotified = api.PushEventTypeFriendRemoved, newStatus != statusDeclined
	switch newStatus {
	case statusAccepted:
		p.event = api.PushEventTypeFriendAccepted
		return p.createNotice(row, api.NoticeTypeAccepted)
	case statusRemoved:
		return p.createNotice(row, api.NoticeTypeRemoved)
	default:
		return nil
	}
}

func (p *pair) createNotice(row friendship, noticeType api.NoticeType) error {
	return notice.Create(p.tx, notice.Notice{
		UserID: p.otherID, FromUserID: p.actorID, FriendshipID: row.ID, Type: noticeType, CreatedAt: p.now,
	})
}

// checkFriendLimit refuses when either user already has the maximum number of friends.
func (p *pair) checkFriendLimit() error {
	var isFull bool
	err := p.tx.Raw(`
		SELECT EXISTS (
		    SELECT FROM friendship_sides WHERE user_id IN ($1, $2) AND status = 'accepted'
		    GROUP BY user_id HAVING count(*) >= $3)`,
		p.actorID, p.otherID, maxFriendCount).Row().Scan(&isFull)
	if isFull {
		return apperror.New(api.ErrorCodeFriendLimit, "each user can have at most %d friends", maxFriendCount)
	}
	return err
}
