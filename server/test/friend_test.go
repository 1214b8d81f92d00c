package test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

func TestSearchAcceptsAUsernameAsTyped(t *testing.T) {
	t.Parallel()
	searcher, target := shared.CreateUser(t), shared.CreateUser(t)
	updateProfile(target, object{"username": "ilker"})
	defer target.Delete("/me") // Frees the username for a repeated run.

	for _, input := range []string{"ILKER", " @ilker "} {
		assert.Equal(t, target.ID, harness.Fetch[api.UserSearchResult](searcher, "/users?username="+url.QueryEscape(input)).User.ID)
	}
	for _, input := range []string{"ilke", "ilk_r", "İLKER", "ilker\x00"} {
		searcher.Get("/users?username="+url.QueryEscape(input)).ExpectError(http.StatusNotFound, api.ErrorCodeUserNotFound)
	}
}

func TestRequestAppearsOnBothSides(t *testing.T) {
	t.Parallel()
	sender, recipient := shared.CreateUser(t), shared.CreateUser(t)

	openRequest(sender, recipient)

	assert.Equal(t, map[string][]string{"outgoing": {recipient.Username}}, summarizeFriends(sender))
	assert.Equal(t, map[string][]string{"incoming": {sender.Username}}, summarizeFriends(recipient))
}

func TestAcceptMakesBothUsersFriends(t *testing.T) {
	t.Parallel()
	sender, recipient := shared.CreateUser(t), shared.CreateUser(t)

	createFriendship(sender, recipient)

	assert.Equal(t, map[string][]string{"friends": {recipient.Username}}, summarizeFriends(sender))
	assert.Equal(t, map[string][]string{"friends": {sender.Username}}, summarizeFriends(recipient))
}

func TestRequestRefusalsNameTheirCause(t *testing.T) {
	t.Parallel()
	user, requested := shared.CreateUser(t), shared.CreateUser(t)
	openRequest(user, requested)

	postFriendRequest(user, requested).ExpectError(http.StatusConflict, api.ErrorCodeRequestAlreadySent)
	postFriendRequest(user, createFriend(user)).ExpectError(http.StatusConflict, api.ErrorCodeAlreadyFriends)
	postFriendRequest(user, user).ExpectFieldError(api.ErrorCodeCannotAddSelf, "username")
	user.Post("/friends/requests", object{"username": harness.NewUsername()}).ExpectError(http.StatusNotFound, api.ErrorCodeUserNotFound)
}

func TestEachActionSucceedsOnAReplayAndNotifiesOnce(t *testing.T) {
	t.Parallel()
	for action, expectedNotices := range map[string][]api.NoticeType{
		"accept":  {api.NoticeTypeAccepted},
		"decline": nil,
		"block":   nil,
		"remove":  {api.NoticeTypeRemoved, api.NoticeTypeAccepted},
	} {
		sender, recipient := shared.CreateUser(t), shared.CreateUser(t)
		friendshipID := openRequest(sender, recipient)
		if action == "remove" {
			applyAction(recipient, friendshipID, "accept")
		}

		applyAction(recipient, friendshipID, action)
		applyAction(recipient, friendshipID, action)

		assert.Equal(t, expectedNotices, listNoticeTypes(sender), action)
		assert.Equal(t, action == "accept", len(summarizeFriends(sender)) > 0, action)
	}
}

func TestCanceledRequestCannotBeAccepted(t *testing.T) {
	t.Parallel()
	sender, recipient := shared.CreateUser(t), shared.CreateUser(t)
	friendshipID := openRequest(sender, recipient)
	applyAction(sender, friendshipID, "cancel")
	applyAction(sender, friendshipID, "cancel")

	postAction(recipient, friendshipID, "accept").ExpectError(http.StatusConflict, api.ErrorCodeRequestNotOpen)

	assert.Empty(t, summarizeFriends(recipient))
}

func TestLateCancelOrDeclineDoesNotEndAFriendship(t *testing.T) {
	t.Parallel()
	sender, recipient := shared.CreateUser(t), shared.CreateUser(t)
	friendshipID := createFriendship(sender, recipient)

	postAction(sender, friendshipID, "cancel").ExpectError(http.StatusConflict, api.ErrorCodeRequestNotOpen)
	postAction(recipient, friendshipID, "decline").ExpectError(http.StatusConflict, api.ErrorCodeRequestNotOpen)

	assert.Len(t, listFriends(sender).Friends, 1)
}

func TestReplayedRemovalDoesNotEndALaterFriendship(t *testing.T) {
	t.Parallel()
	first, second := shared.CreateUser(t), shared.CreateUser(t)
	previousID := createFriendship(first, second)
	applyAction(first, previousID, "remove")
	createFriendship(second, first)

	applyAction(first, previousID, "remove")

	assert.Len(t, listFriends(first).Friends, 1)
}

func TestFiftyRequestsADayAreAllowed(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, nil)
	sender, recipient := server.CreateUser(t), server.CreateUser(t)
	for range 50 {
		applyAction(sender, openRequest(sender, recipient), "cancel")
	}

	refusal := postFriendRequest(sender, recipient)

	refusal.ExpectError(http.StatusTooManyRequests, api.ErrorCodeFriendRequestLimit)
	assert.NotEmpty(t, refusal.Header.Get("Retry-After"))
	server.Clock.Advance(24 * time.Hour)
	openRequest(sender, recipient)
}

func TestFriendLimitAppliesToBothUsers(t *testing.T) {
	t.Parallel()
	full, other := shared.CreateUser(t), shared.CreateUser(t)
	earlierID := openRequest(full, other)
	insertFriends(full, 200)

	postAction(other, earlierID, "accept").ExpectError(http.StatusConflict, api.ErrorCodeFriendLimit)
	postFriendRequest(full, shared.CreateUser(t)).ExpectError(http.StatusConflict, api.ErrorCodeFriendLimit)
	postFriendRequest(shared.CreateUser(t), full).ExpectError(http.StatusConflict, api.ErrorCodeFriendLimit)
}
