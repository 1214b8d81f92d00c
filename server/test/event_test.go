package test

import (
	"net/http"
	"testing"
	"time"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

func TestFriendEventsReachBothUsers(t *testing.T) {
	t.Parallel()
	sender, recipient := shared.CreateUser(t), shared.CreateUser(t)
	sockets := []*harness.Socket{sender.OpenSocket(), recipient.OpenSocket()}

	applyAction(sender, createFriendship(sender, recipient), "remove")

	for _, socket := range sockets {
		socket.ExpectEvents(api.PushEventTypeFriendRequested, api.PushEventTypeFriendAccepted, api.PushEventTypeFriendRemoved)
	}
}

func TestDeclineReachesOnlyTheDeclinersDevices(t *testing.T) {
	t.Parallel()
	sender, recipient := shared.CreateUser(t), shared.CreateUser(t)
	friendshipID := openRequest(sender, recipient)
	senderSocket, recipientSocket := sender.OpenSocket(), recipient.OpenSocket()

	applyAction(recipient, friendshipID, "decline")

	recipientSocket.ExpectEvents(api.PushEventTypeFriendRemoved)
	expectNoEvent(sender, senderSocket)
}

func TestSessionChangesReachTheUserAndFriendsButReplaysDoNot(t *testing.T) {
	t.Parallel()
	user, session := shared.CreateUser(t), buildSession(today+" 10:00", 1500)
	friend := createFriend(user)
	sockets := map[*harness.Client]*harness.Socket{user: user.OpenSocket(), friend: friend.OpenSocket()}

	uploadSession(user, session)
	user.Post("/sessions", session).Expect(http.StatusOK)
	deleteSession(user, session)
	deleteSession(user, session)

	for listener, socket := range sockets {
		socket.ExpectEvents(api.PushEventTypeSessionsChanged, api.PushEventTypeSessionsChanged)
		expectNoEvent(listener, socket)
	}
}

func TestPresenceEventIsSentOnlyForARealChange(t *testing.T) {
	t.Parallel()
	worker := shared.CreateUser(t)
	viewer := createFriend(worker)
	socket := viewer.OpenSocket()
	now := shared.Clock.Now()
	working := object{"state": "working", "since": now, "phaseEndsAt": now.Add(time.Hour)}

	for _, step := range []struct {
		update   object
		isChange bool
	}{
		{object{"state": "idle", "since": now}, false},
		{working, true},
		{working, false},
		{mergeFields(working, object{"isBackground": true}), false},
		{mergeFields(working, object{"phaseEndsAt": now.Add(2 * time.Hour)}), true},
		{object{"state": "idle", "since": now}, true},
	} {
		sendPresence(worker, step.update)
		if step.isChange {
			socket.ExpectEvents(api.PushEventTypePresenceChanged)
		}
		expectNoEvent(viewer, socket)
	}
}

func TestEventsAndRevocationsReachAnotherReplica(t *testing.T) {
	t.Parallel()
	first := harness.Start(t, nil)
	second := first.StartReplica(t, nil)
	sender, recipient := first.CreateUser(t), first.CreateUser(t)
	socket := recipient.WithServer(second).OpenSocket()

	openRequest(sender, recipient)
	socket.ExpectEvents(api.PushEventTypeFriendRequested)

	recipient.Post("/auth/signout", nil).Expect(http.StatusNoContent)
	socket.ExpectClose(closeCodeUnauthorized)
}
