package friend

import (
	"context"

	"github.com/google/uuid"

	"salkim/server/api"
	"salkim/server/internal/apperror"
	"salkim/server/internal/calendar"
	"salkim/server/internal/database"
)

const maxRequestsPerDay = 50

// SendRequest asks the named user for friendship. If that user's own request is open, it accepts that one.
func (s *Service) SendRequest(ctx context.Context, senderID uuid.UUID, username string) (api.FriendRequestResult, error) {
	var result api.FriendRequestResult
	recipient, err := s.FindUser(ctx, senderID, username)
	if err != nil {
		return result, err
	}
	if recipient.ID == senderID {
		return result, apperror.NewForField(api.ErrorCodeCannotAddSelf, "username", "is the caller's own")
	}
	err = s.changePair(ctx, senderID, recipient.ID, func(users *pair) error {
		result, err = users.sendRequest()
		return err
	})
	return result, err
}

func (p *pair) sendRequest() (result api.FriendRequestResult, err error) {
	if err := p.checkBlocks(); err != nil {
		return result, err
	}
	active, isFound, err := p.findActive()
	switch {
	case err != nil:
		return result, err
	case !isFound:
		return p.createRequest()
	case active.Status == statusAccepted:
		return result, apperror.New(api.ErrorCodeAlreadyFriends, "the users are already friends")
	case active.RequesterID == p.actorID:
		return result, apperror.New(api.ErrorCodeRequestAlreadySent, "a request to this user is already open")
	default:
		return api.FriendRequestResult{ID: active.ID, Status: api.FriendRequestResultStatusAccepted}, p.accept(active)
	}
}

func (p *pair) createRequest() (result api.FriendRequestResult, err error) {
	if err := p.checkFriendLimit(); err != nil {
		return result, err
	}
	sentRequests := p.tx.Model(&friendship{}).Where("requester_id = ?", p.actorID)
	wait, err := database.GetRateLimitWait(sentRequests, maxRequestsPerDay, calendar.Day, p.now)
	if err != nil {
		return result, err
	}
	if wait > 0 {
		return result, apperror.NewRateLimit(api.ErrorCodeFriendRequestLimit, wait,
			"a user can send at most %d friend requests in 24 hours", maxRequestsPerDay)
	}

	row := friendship{
		ID: uuid.New(), RequesterID: p.actorID, AddresseeID: p.otherID, Status: statusPending, CreatedAt: p.now, UpdatedAt: p.now,
	}
	if err := p.tx.Create(&row).Error; err != nil {
		return result, err
	}
	p.event, p.isOtherNotified = api.PushEventTypeFriendRequested, true
	return api.FriendRequestResult{ID: row.ID, Status: api.FriendRequestResultStatusPending}, p.createNotice(row, api.NoticeTypeRequest)
}
