// Package realtime delivers refetch hints to WebSockets, across replicas through Redis pub/sub.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"salkim/server/api"
	"salkim/server/internal/auth"
	"salkim/server/internal/database"
)

// Every recipient refetches at once, so an event goes out in batches. Otherwise the refetches of 200 friends
// would queue ahead of all other requests.
const (
	deliveryBatchSize     = 25
	deliveryBatchInterval = 25 * time.Millisecond
)

// Options holds the dependencies of a Hub.
type Options struct {
	DB      *gorm.DB
	Redis   *redis.Client
	Channel string
	Auth    *auth.Service
	Logger  *slog.Logger
}

// Hub holds the WebSockets of one replica.
type Hub struct {
	options   Options
	replicaID uuid.UUID
	outgoing  chan message
	// lifetime is done once Close is called.
	lifetime   context.Context
	cancel     context.CancelFunc
	goroutines sync.WaitGroup

	mutex   sync.RWMutex
	clients map[uuid.UUID][]*client
}

// StartHub starts the goroutines that relay messages and close revoked sockets. Close stops them.
func StartHub(options Options) *Hub {
	hub := &Hub{
		options:   options,
		replicaID: uuid.New(),
		outgoing:  make(chan message, outgoingCapacity),
		clients:   map[uuid.UUID][]*client{},
	}
	hub.lifetime, hub.cancel = context.WithCancel(context.Background())
	hub.goroutines.Go(hub.runPublisher)
	hub.goroutines.Go(hub.runSubscriber)
	hub.goroutines.Go(hub.runRevocationCheck)
	return hub
}

// Close closes every socket and waits for all goroutines. The HTTP server must have stopped before.
func (h *Hub) Close() {
	h.cancel()
	h.goroutines.Wait()
}

// Publish sends an event to every socket of the given users, without blocking. Call it after the commit.
func (h *Hub) Publish(eventType api.PushEventType, userIDs ...uuid.UUID) {
	if len(userIDs) > 0 {
		h.deliver(eventType, userIDs)
		h.relay(message{Event: eventType, UserIDs: userIDs})
	}
}

// PublishToFriends is Publish for the friends of a user and for furtherUserIDs.
// A failure is only logged: the change is committed, and the app's periodic refresh shows it.
func (h *Hub) PublishToFriends(ctx context.Context, eventType api.PushEventType, userID uuid.UUID, furtherUserIDs ...uuid.UUID) {
	friendIDs, err := database.ListColumn[uuid.UUID](h.options.DB.WithContext(ctx).Raw(
		`SELECT other_id FROM friendship_sides WHERE user_id = $1 AND status = 'accepted'`, userID))
	if err != nil {
		h.options.Logger.Warn("listing event recipients failed", "error", err)
	}
	h.Publish(eventType, append(friendIDs, furtherUserIDs...)...)
}

// CountSockets returns the number of authenticated sockets of the given users, or of all users when none is given.
func (h *Hub) CountSockets(userIDs ...uuid.UUID) int {
	return len(h.listClients(userIDs))
}

func (h *Hub) deliver(eventType api.PushEventType, userIDs []uuid.UUID) {
	payload, _ := json.Marshal(api.PushEvent{Type: eventType}) // A struct of one string always encodes.
	var delay time.Duration
	for batch := range slices.Chunk(h.listClients(userIDs), deliveryBatchSize) {
		if delay == 0 {
			enqueueEvent(batch, payload)
		} else {
			time.AfterFunc(delay, func() { enqueueEvent(batch, payload) })
		}
		delay += deliveryBatchInterval
	}
}

func enqueueEvent(recipients []*client, payload []byte) {
	for _, recipient := range recipients {
		select {
		case recipient.events <- payload:
		default:
			recipient.close(websocket.CloseTryAgainLater)
		}
	}
}

// listClients returns the clients of the given users, or all clients when userIDs is empty.
func (h *Hub) listClients(userIDs []uuid.UUID) []*client {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	var clients []*client
	if len(userIDs) == 0 {
		for _, userClients := range h.clients {
			clients = append(clients, userClients...)
		}
	}
	for _, userID := range userIDs {
		clients = append(clients, h.clients[userID]...)
	}
	return clients
}

func (h *Hub) addClient(added *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.clients[added.userID] = append(h.clients[added.userID], added)
}

func (h *Hub) removeClient(removed *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.clients[removed.userID] = slices.DeleteFunc(h.clients[removed.userID], func(other *client) bool { return other == removed })
	if len(h.clients[removed.userID]) == 0 {
		delete(h.clients, removed.userID)
	}
}
