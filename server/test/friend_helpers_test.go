package test

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

func postFriendRequest(sender, recipient *harness.Client) harness.Response {
	return sender.Post("/friends/requests", object{"username": recipient.Username})
}

func openRequest(sender, recipient *harness.Client) uuid.UUID {
	sender.T.Helper()
	return harness.Decode[api.FriendRequestResult](postFriendRequest(sender, recipient), http.StatusCreated).ID
}

func postAction(user *harness.Client, friendshipID uuid.UUID, action string) harness.Response {
	return user.Post(fmt.Sprintf("/friends/%s/%s", friendshipID, action), nil)
}

func applyAction(user *harness.Client, friendshipID uuid.UUID, action string) {
	user.T.Helper()
	postAction(user, friendshipID, action).Expect(http.StatusNoContent)
}

func createFriendship(requester, addressee *harness.Client) uuid.UUID {
	requester.T.Helper()
	friendshipID := openRequest(requester, addressee)
	applyAction(addressee, friendshipID, "accept")
	return friendshipID
}

// createFriend returns a new user who is a friend of user.
func createFriend(user *harness.Client) *harness.Client {
	user.T.Helper()
	friend := user.Server.CreateUser(user.T)
	createFriendship(user, friend)
	return friend
}

// insertFriends gives user friends who have no token, in one statement.
func insertFriends(user *harness.Client, friendCount int) {
	user.T.Helper()
	user.Server.Exec(user.T, `
		WITH friend AS (
		    INSERT INTO users (id, email, username, display_name, created_at)
		    SELECT gen_random_uuid(), name || '@example.com', name, name, now()
		    FROM (SELECT left(md5(gen_random_uuid()::text), 20) AS name FROM generate_series(1, $2)) AS names
		    RETURNING id)
		INSERT INTO friendships (id, requester_id, addressee_id, status, created_at, updated_at)
		SELECT gen_random_uuid(), id, $1, 'accepted', now(), now() FROM friend`,
		user.ID, friendCount)
}

func listFriends(user *harness.Client) api.FriendLists {
	user.T.Helper()
	return harness.Fetch[api.FriendLists](user, "/friends")
}

// summarizeFriends returns the usernames in each list of GET /friends that is not empty.
func summarizeFriends(user *harness.Client) map[string][]string {
	user.T.Helper()
	lists := listFriends(user)
	summary := map[string][]string{}
	for name, entries := range map[string][]api.FriendEntry{
		"friends": lists.Friends, "incoming": lists.Incoming, "outgoing": lists.Outgoing, "blocked": lists.Blocked,
	} {
		for _, entry := range entries {
			summary[name] = append(summary[name], entry.User.Username)
		}
	}
	return summary
}

func listNotices(user *harness.Client) api.NoticeList {
	user.T.Helper()
	return harness.Fetch[api.NoticeList](user, "/notices")
}

func listNoticeTypes(user *harness.Client) []api.NoticeType {
	user.T.Helper()
	var types []api.NoticeType
	for _, notice := range listNotices(user).Notices {
		types = append(types, notice.Type)
	}
	return types
}

// buildWorkingPresence returns the update of a phone whose clock shows deviceTime as a 50-minute block starts.
func buildWorkingPresence(deviceTime time.Time) object {
	deviceTime = deviceTime.Truncate(time.Millisecond)
	return object{"state": "working", "since": deviceTime, "phaseEndsAt": deviceTime.Add(50 * time.Minute), "sentAt": deviceTime}
}

func sendPresence(user *harness.Client, update object) {
	user.T.Helper()
	user.Put("/presence", update).Expect(http.StatusNoContent)
}

// expectNoEvent publishes a marker, which must be the socket's next event. It needs no waiting.
func expectNoEvent(user *harness.Client, socket *harness.Socket) {
	user.T.Helper()
	const marker api.PushEventType = "marker"
	user.Server.Hub.Publish(marker, user.ID)
	socket.ExpectEvents(marker)
}
