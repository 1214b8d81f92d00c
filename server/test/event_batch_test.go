package test

import (
	"testing"

	"github.com/google/uuid"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

func TestEventReachesRecipientsInEveryBatch(t *testing.T) {
	t.Parallel()
	const recipientCount = 51
	var userIDs []uuid.UUID
	var sockets []*harness.Socket
	for range recipientCount {
		user := shared.CreateUser(t)
		userIDs, sockets = append(userIDs, user.ID), append(sockets, user.OpenSocket())
	}

	shared.Hub.Publish(api.PushEventTypePresenceChanged, userIDs...)

	for _, socket := range sockets {
		socket.ExpectEvents(api.PushEventTypePresenceChanged)
	}
}
