// Package notice stores and lists friendship notifications.
package notice

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"salkim/server/api"
	"salkim/server/internal/account"
	"salkim/server/internal/database"
)

// Service implements the notice routes.
type Service struct {
	DB *gorm.DB
}

// Notice is a row of the notices table.
type Notice struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	FromUserID   uuid.UUID
	FriendshipID uuid.UUID
	Type         api.NoticeType
	IsRead       bool
	CreatedAt    time.Time
}

const selectNoticesSQL = `
	SELECT ` + account.PublicColumns + `, newest.id, newest.type, newest.friendship_id, newest.is_read, newest.created_at,
	       newest.type = 'request' AND (SELECT status FROM friendships WHERE id = newest.friendship_id) IS NOT DISTINCT FROM 'pending'
	FROM (SELECT * FROM notices WHERE user_id = $1 ORDER BY created_at DESC, id DESC LIMIT 100) AS newest
	JOIN users ON users.id = newest.from_user_id
	ORDER BY newest.created_at DESC, newest.id DESC`

// Create stores notice under a new id, in the transaction that changes the friendship.
func Create(tx *gorm.DB, notice Notice) error {
	var err error
	// A time-ordered id breaks ties between equal creation times.
	if notice.ID, err = uuid.NewV7(); err != nil {
		return err
	}
	return tx.Create(&notice).Error
}

// DeleteRequests deletes the request notices that two users have from each other.
func DeleteRequests(tx *gorm.DB, firstID, secondID uuid.UUID) error {
	pair := []uuid.UUID{firstID, secondID}
	return tx.Where("type = ? AND user_id IN ? AND from_user_id IN ?", api.NoticeTypeRequest, pair, pair).Delete(&Notice{}).Error
}

// ListNotices returns the newest 100 notices. UnreadCount covers only those, so reading them always clears the badge.
func (s *Service) ListNotices(ctx context.Context, userID uuid.UUID) (api.NoticeList, error) {
	list := api.NoticeList{Notices: []api.Notice{}}
	var sender account.PublicRow
	var row api.Notice
	destinations := sender.ListDestinations(&row.ID, &row.Type, &row.FriendshipID, &row.Read, &row.CreatedAt, &row.IsRequestOpen)
	err := database.ForEachRow(s.DB.WithContext(ctx).Raw(selectNoticesSQL, userID), destinations, func() error {
		row.FromUser = sender.ToAPI()
		list.Notices = append(list.Notices, row)
		if !row.Read {
			list.UnreadCount++
		}
		return nil
	})
	return list, err
}

// MarkRead marks the selected notices of the user as read, or all of them when selection has no ids.
func (s *Service) MarkRead(ctx context.Context, userID uuid.UUID, selection *api.NoticeSelection) error {
	query := s.DB.WithContext(ctx).Model(&Notice{}).Where("user_id = ? AND NOT is_read", userID)
	if selection != nil && selection.Ids != nil {
		query = query.Where("id IN ?", *selection.Ids)
	}
	return query.Update("is_read", true).Error
}
