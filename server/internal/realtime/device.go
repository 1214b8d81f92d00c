package realtime

import (
	"context"
	"database/sql"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"salkim/server/internal/auth"
	"salkim/server/internal/database"
)

// Past either limit the oldest row is evicted, because it is the most likely to be abandoned.
const (
	maxDevicesPerUser     = 50
	maxConnectionsPerUser = 10
)

// RegisterDevice allows deviceToken to open sockets for the caller, until the caller's token is revoked.
func (h *Hub) RegisterDevice(ctx context.Context, caller auth.Caller, deviceToken string) error {
	return database.WithUserLock(ctx, h.options.DB, caller.UserID, func(tx *gorm.DB) error {
		err := tx.Exec(`
			INSERT INTO devices (user_id, device_token, token_id, registered_at) VALUES ($1, $2, $3, clock_timestamp())
			ON CONFLICT (user_id, device_token) DO UPDATE SET token_id = $3, registered_at = excluded.registered_at`,
			caller.UserID, deviceToken, caller.TokenID).Error
		if err != nil {
			return err
		}
		return tx.Exec(`
			DELETE FROM devices WHERE user_id = $1 AND device_token IN (
			    SELECT device_token FROM devices WHERE user_id = $1 ORDER BY registered_at DESC OFFSET $2)`,
			caller.UserID, maxDevicesPerUser).Error
	})
}

// UnregisterDevice deletes the user's registration of deviceToken and closes its sockets.
func (h *Hub) UnregisterDevice(ctx context.Context, userID uuid.UUID, deviceToken string) error {
	err := h.options.DB.WithContext(ctx).Exec(`DELETE FROM devices WHERE user_id = $1 AND device_token = $2`, userID, deviceToken).Error
	if err == nil {
		h.CloseRevoked(ctx, userID)
	}
	return err
}

// createConnection stores the row that authorizes one socket of a registered device.
func (h *Hub) createConnection(ctx context.Context, caller auth.Caller, deviceToken string) (connectionID int64, err error) {
	err = database.WithUserLock(ctx, h.options.DB, caller.UserID, func(tx *gorm.DB) error {
		// Comparing bytes lets a device token with a NUL, which text cannot hold, be an ordinary mismatch.
		err := tx.Raw(`
			INSERT INTO connections (user_id, device_token, token_id)
			SELECT user_id, device_token, $3 FROM devices WHERE user_id = $1 AND convert_to(device_token, 'UTF8') = $2
			RETURNING id`,
			caller.UserID, []byte(deviceToken), caller.TokenID).Row().Scan(&connectionID)
		if errors.Is(err, sql.ErrNoRows) {
			return auth.ErrUnauthorized
		}
		if err != nil {
			return err
		}
		return tx.Exec(`
			DELETE FROM connections WHERE id IN (SELECT id FROM connections WHERE user_id = $1 ORDER BY id DESC OFFSET $2)`,
			caller.UserID, maxConnectionsPerUser).Error
	})
	return connectionID, err
}

// deleteConnection also runs during shutdown. A row that it fails to delete is evicted by later connections.
func (h *Hub) deleteConnection(connectionID int64) {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	if err := h.options.DB.WithContext(ctx).Exec(`DELETE FROM connections WHERE id = $1`, connectionID).Error; err != nil {
		h.options.Logger.Warn("deleting a connection row failed", "error", err)
	}
}
