package realtime

import (
	"encoding/json"

	"github.com/google/uuid"

	"salkim/server/api"
)

const outgoingCapacity = 1024

// message travels between replicas. Each replica serves its own sockets directly, so they work without Redis.
type message struct {
	ReplicaID uuid.UUID   `json:"replicaId"`
	UserIDs   []uuid.UUID `json:"userIds"`
	// An empty Event asks each replica to close the revoked sockets of the users.
	Event api.PushEventType `json:"event,omitempty"`
}

// relay queues a message for the other replicas. While Redis is slow or down, the overflow is dropped.
func (h *Hub) relay(outgoing message) {
	outgoing.ReplicaID = h.replicaID
	select {
	case h.outgoing <- outgoing:
	default:
	}
}

func (h *Hub) runPublisher() {
	for {
		select {
		case <-h.lifetime.Done():
			return
		case outgoing := <-h.outgoing:
			payload, err := json.Marshal(outgoing)
			if err == nil {
				err = h.options.Redis.Publish(h.lifetime, h.options.Channel, payload).Err()
			}
			if err != nil && h.lifetime.Err() == nil {
				h.options.Logger.Warn("publishing an event to other replicas failed", "error", err)
			}
		}
	}
}

// runSubscriber relies on go-redis to reconnect and resubscribe after an outage.
func (h *Hub) runSubscriber() {
	subscription := h.options.Redis.Subscribe(h.lifetime, h.options.Channel)
	defer subscription.Close()
	received := subscription.Channel()
	for {
		select {
		case <-h.lifetime.Done():
			return
		case published := <-received:
			h.handleMessage(published.Payload)
		}
	}
}

func (h *Hub) handleMessage(payload string) {
	var incoming message
	if err := json.Unmarshal([]byte(payload), &incoming); err != nil {
		h.options.Logger.Warn("decoding an event from another replica failed", "error", err)
		return
	}
	switch {
	case incoming.ReplicaID == h.replicaID || len(incoming.UserIDs) == 0:
	case incoming.Event == "":
		h.closeRevokedClients(h.lifetime, incoming.UserIDs)
	default:
		h.deliver(incoming.Event, incoming.UserIDs)
	}
}
