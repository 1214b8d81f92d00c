package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"salkim/server/api"
	"salkim/server/internal/database"
)

// DeleteAccount removes every row of the user, schedules the avatar's deletion and closes the user's WebSockets.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	var deleted user
	var contactIDs []uuid.UUID
	err := database.WithUserLock(ctx, s.DB, userID, func(tx *gorm.DB) error {
		var err error
		contactIDs, err = database.ListColumn[uuid.UUID](tx.Raw(
			`SELECT other_id FROM friendship_sides WHERE user_id = $1 AND status IN ('pending', 'accepted')`, userID))
		if err != nil {
			return err
		}
		// Foreign keys cascade to every table but code_requests, whose rows precede the account.
		if err := tx.Clauses(clause.Returning{}).Where("id = ?", userID).Delete(&deleted).Error; err != nil {
			return err
		}
		if err := tx.Exec(`DELETE FROM code_requests WHERE email = $1`, deleted.Email).Error; err != nil {
			return err
		}
		return s.Avatars.RecordDeletion(tx, deleted.AvatarKey)
	})
	if err != nil {
		return err
	}
	s.Hub.CloseRevoked(ctx, userID)
	s.Hub.Publish(api.PushEventTypeFriendRemoved, contactIDs...)
	s.Avatars.StartDeletion(ctx, deleted.AvatarKey)
	return nil
}
