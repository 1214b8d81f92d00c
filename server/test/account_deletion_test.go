package test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

// listTablesContaining returns the tables that have text in any column of any row.
func listTablesContaining(t *testing.T, text string) []string {
	var tables []string
	require.NoError(t, shared.DB.Raw(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`).Scan(&tables).Error)
	return slices.DeleteFunc(tables, func(table string) bool {
		return shared.CountRows(t, table+" AS item WHERE strpos(item::text, $1) > 0", text) == 0
	})
}

// fillEveryTable gives the user a row in each table that can refer to an account.
func fillEveryTable(user *harness.Client) {
	user.SignIn(user.Email)
	uploadSession(user, buildSession(today+" 10:00", 1500))
	deleteSession(user, buildSession(today+" 11:00", 1500))
	user.Post("/presets", buildPreset("Thesis")).Expect(http.StatusCreated)
	user.Delete("/presets/" + uuid.NewString()).Expect(http.StatusNoContent)
	sendPresence(user, buildWorkingPresence(shared.Clock.Now()))
	createFriend(user)
	applyAction(user, openRequest(shared.CreateUser(user.T), user), "block")
	user.OpenSocket()
}

func TestDeletionLeavesNoRow(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	fillEveryTable(user)
	require.ElementsMatch(t, []string{
		"users", "tokens", "sessions", "session_tombstones", "daily_totals", "presets", "preset_tombstones",
		"friendships", "blocks", "notices", "presences", "devices", "connections",
	}, listTablesContaining(t, user.ID.String()))

	user.Delete("/me").Expect(http.StatusNoContent)

	for _, text := range []string{user.ID.String(), user.Email, user.Username} {
		assert.Empty(t, listTablesContaining(t, text), text)
	}
}

func TestDeletionRemovesTheAvatarFromTheBucket(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	avatarURL := uploadAvatar(user, encodeImage(t, imaging.PNG))

	user.Delete("/me").Expect(http.StatusNoContent)

	waitUntilObjectIsDeleted(user, avatarURL)
}

func TestEveryTokenOfADeletedAccountIsRefused(t *testing.T) {
	t.Parallel()
	phone := shared.CreateUser(t)
	tablet := phone.AddDevice()

	phone.Delete("/me").Expect(http.StatusNoContent)

	phone.Get("/me").ExpectError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
	tablet.Post("/sessions", buildSession(today+" 10:00", 1500)).ExpectError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
}

func TestDeletionFreesTheUsernameAndTheEmail(t *testing.T) {
	t.Parallel()
	deleted := shared.CreateUser(t)
	deleted.Delete("/me").Expect(http.StatusNoContent)

	successor := shared.NewClient(t)
	result := successor.SignIn(deleted.Email)
	updateProfile(successor, object{"username": deleted.Username, "displayName": "Ada", "timeZone": "UTC"})

	assert.True(t, result.IsNew)
	assert.NotEqual(t, deleted.ID, result.UserID)
}

func TestDeletionKeepsAndNotifiesTheFriends(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	friend := createFriend(user)
	uploadSession(friend, buildSession(today+" 10:00", 1500))
	socket := friend.OpenSocket()

	user.Delete("/me").Expect(http.StatusNoContent)

	socket.ExpectEvents(api.PushEventTypeFriendRemoved)
	assert.Empty(t, summarizeFriends(friend))
	assert.Equal(t, map[string]int{today: 1500}, getTotals(friend))
}
