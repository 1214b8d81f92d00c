package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"salkim/server/api"
	"salkim/server/dev/harness"
	"salkim/server/internal/database"
)

// Each race is repeated, so that both orders are likely to occur.
const raceRepetitionCount = 10

func TestCrossingRequestsBecomeOneFriendship(t *testing.T) {
	t.Parallel()
	for range raceRepetitionCount {
		users := []*harness.Client{shared.CreateUser(t), shared.CreateUser(t)}

		statuses := runConcurrently(2, func(index int) harness.Response { return postFriendRequest(users[index], users[1-index]) })

		assert.Equal(t, map[int]int{http.StatusCreated: 2}, statuses)
		assert.Equal(t, map[string][]string{"friends": {users[1].Username}}, summarizeFriends(users[0]))
	}
}

func TestConcurrentDuplicateRequestsOpenOne(t *testing.T) {
	t.Parallel()
	sender, recipient := shared.CreateUser(t), shared.CreateUser(t)

	statuses := runConcurrently(8, func(int) harness.Response { return postFriendRequest(sender, recipient) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 7}, statuses)
	assert.Equal(t, []api.NoticeType{api.NoticeTypeRequest}, listNoticeTypes(recipient))
}

func TestBlockWinsAgainstAConcurrentAccept(t *testing.T) {
	t.Parallel()
	for range raceRepetitionCount {
		users := []*harness.Client{shared.CreateUser(t), shared.CreateUser(t)}
		friendshipID := openRequest(users[0], users[1])

		runConcurrently(2, func(index int) harness.Response {
			return postAction(users[index], friendshipID, []string{"block", "accept"}[index])
		})

		assert.Equal(t, map[string][]string{"blocked": {users[1].Username}}, summarizeFriends(users[0]))
		assert.Empty(t, summarizeFriends(users[1]))
	}
}

func TestOneOfManyAcceptsAt199FriendsSucceeds(t *testing.T) {
	t.Parallel()
	popular := shared.CreateUser(t)
	insertFriends(popular, 199)
	var acceptors []*harness.Client
	var friendshipIDs []uuid.UUID
	for range 5 {
		sender, recipient := shared.CreateUser(t), shared.CreateUser(t)
		acceptors = append(acceptors, popular, recipient)
		friendshipIDs = append(friendshipIDs, openRequest(sender, popular), openRequest(popular, recipient))
	}

	statuses := runConcurrently(10, func(index int) harness.Response { return postAction(acceptors[index], friendshipIDs[index], "accept") })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 9}, statuses)
	assert.Len(t, listFriends(popular).Friends, 200)
}

func TestDatabaseRefusesASecondActiveRecordForAPair(t *testing.T) {
	t.Parallel()
	sender, recipient := shared.CreateUser(t), shared.CreateUser(t)
	openRequest(sender, recipient)

	err := shared.DB.Exec(`INSERT INTO friendships VALUES (gen_random_uuid(), $1, $2, 'accepted', now(), now())`, recipient.ID, sender.ID).Error

	assert.True(t, database.ViolatesConstraint(err, "friendships_active_pair"), "error: %v", err)
}
