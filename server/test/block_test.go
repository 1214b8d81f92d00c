package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

func TestBlockerLooksLikeAnUnknownUsername(t *testing.T) {
	t.Parallel()
	blocker, blocked := shared.CreateUser(t), shared.CreateUser(t)
	applyAction(blocker, createFriendship(blocker, blocked), "block")
	unknown := &harness.Client{Username: harness.NewUsername()}

	assert.Equal(t, blocked.Get("/users?username="+unknown.Username).Body, blocked.Get("/users?username="+blocker.Username).Body)
	assert.Equal(t, postFriendRequest(blocked, unknown).Body, postFriendRequest(blocked, blocker).Body)
}

func TestBlockedUserGetsTheAnswersOfARemovedOne(t *testing.T) {
	t.Parallel()
	collectAnswers := func(ending string) []any {
		user, other := shared.CreateUser(t), shared.CreateUser(t)
		friendshipID := createFriendship(user, other)
		applyAction(other, friendshipID, ending)

		answers := []any{summarizeFriends(user), listNoticeTypes(user)}
		for _, action := range []string{"accept", "decline", "cancel", "remove", "unblock", "block"} {
			response := postAction(user, friendshipID, action)
			answers = append(answers, response.Status, string(response.Body))
		}
		return answers
	}

	assert.Equal(t, collectAnswers("remove"), collectAnswers("block"))
}

func TestBlockDeletesTheRequestNotice(t *testing.T) {
	t.Parallel()
	sender, recipient := shared.CreateUser(t), shared.CreateUser(t)

	applyAction(sender, openRequest(sender, recipient), "block")

	assert.Empty(t, listNoticeTypes(recipient))
	assert.Empty(t, summarizeFriends(recipient))
}

func TestOnlyTheBlockerCanUnblock(t *testing.T) {
	t.Parallel()
	blocker, blocked := shared.CreateUser(t), shared.CreateUser(t)
	applyAction(blocker, createFriendship(blocker, blocked), "block")
	entryID := listFriends(blocker).Blocked[0].ID

	applyAction(blocked, entryID, "unblock")
	assert.Equal(t, map[string][]string{"blocked": {blocked.Username}}, summarizeFriends(blocker))

	applyAction(blocker, entryID, "unblock")
	assert.Empty(t, summarizeFriends(blocker))
	openRequest(blocked, blocker)
}

func TestBlockerMustUnblockBeforeSendingARequest(t *testing.T) {
	t.Parallel()
	blocker, blocked := shared.CreateUser(t), shared.CreateUser(t)
	applyAction(blocker, openRequest(blocked, blocker), "block")

	postFriendRequest(blocker, blocked).ExpectError(http.StatusConflict, api.ErrorCodeUserBlocked)
}

func TestBlockThroughAnEndedRequestEndsTheCurrentFriendship(t *testing.T) {
	t.Parallel()
	blocker, blocked := shared.CreateUser(t), shared.CreateUser(t)
	declinedID := openRequest(blocked, blocker)
	applyAction(blocker, declinedID, "decline")
	createFriendship(blocked, blocker)

	applyAction(blocker, declinedID, "block")

	assert.Empty(t, summarizeFriends(blocked))
}
