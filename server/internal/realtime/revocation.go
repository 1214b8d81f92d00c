package realtime

import (
	"context"
	"time"

	"github.com/google/uuid"

	"salkim/server/internal/database"
)

const (
	// closeCodeUnauthorized tells the app that its credentials were refused or revoked.
	closeCodeUnauthorized = 4401

	revocationCheckInterval = 30 * time.Second
	queryTimeout            = 5 * time.Second
)

// CloseRevoked closes, on every replica, the user's sockets whose connections row is gone.
// Call it after deleting a token, a device or an account, all of which cascade to that table.
func (h *Hub) CloseRevoked(ctx context.Context, userID uuid.UUID) {
	userIDs := []uuid.UUID{userID}
	h.relay(message{UserIDs: userIDs})
	h.closeRevokedClients(ctx, userIDs)
}

// runRevocationCheck covers the revocations whose message was lost.
func (h *Hub) runRevocationCheck() {
	ticker := time.NewTicker(revocationCheckInterval)
	defer ticker.Stop()
	for {
		select {
		case <-h.lifetime.Done():
			return
		case <-ticker.C:
			h.closeRevokedClients(h.lifetime, nil)
		}
	}
}

// closeRevokedClients checks this replica's clients of the given users, or all of them when userIDs is empty.
func (h *Hub) closeRevokedClients(ctx context.Context, userIDs []uuid.UUID) {
	clients := h.listClients(userIDs)
	if len(clients) == 0 {
		return
	}
	connectionIDs := make([]int64, len(clients))
	for index, connected := range clients {
		connectionIDs[index] = connected.connectionID
	}

	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	revokedIndexes, err := database.ListColumn[int](h.options.DB.WithContext(ctx).Raw(`
		SELECT held.number - 1 FROM unnest($1::bigint[]) WITH ORDINALITY AS held (id, number)
		WHERE NOT EXISTS (SELECT FROM connections WHERE connections.id = held.id)`,
		connectionIDs))
	if err != nil && h.lifetime.Err() == nil {
		h.options.Logger.Warn("checking for revoked sockets failed", "error", err)
	}
	for _, index := range revokedIndexes {
		clients[index].close(closeCodeUnauthorized)
	}
}
