package test

import (
	"bytes"
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

// Values that only the owner and accepted friends may see.
const (
	secretFocusSec   = 4321
	secretPresetName = "Secret plan"
)

// routeCall is one request for an operation of the OpenAPI document.
type routeCall struct {
	method, path string
	body         any
}

// owner is a user with private data of every kind.
type owner struct {
	*harness.Client
	session, preset object
	deviceToken     string
}

func createOwner(t *testing.T) owner {
	user := owner{Client: shared.CreateUser(t), session: buildSession(today+" 08:00", secretFocusSec), preset: buildPreset(secretPresetName)}
	uploadSession(user.Client, user.session)
	createPreset(user.Client, user.preset)
	sendPresence(user.Client, buildWorkingPresence(shared.Clock.Now()))
	user.deviceToken = user.OpenSocket().DeviceToken
	return user
}

// listRouteCalls aims every operation that needs a token at the target's data.
// The two that end the caller's access are last.
func listRouteCalls(target owner, friendshipID uuid.UUID) []routeCall {
	return []routeCall{
		{http.MethodPost, fmt.Sprintf("/friends/%s/accept", friendshipID), nil},
		{http.MethodPost, "/friends/requests", object{"username": target.Username}},
		{http.MethodGet, "/me", nil},
		{http.MethodPut, "/me", object{"username": target.Username}},
		{http.MethodPost, "/me/avatar", nil},
		{http.MethodDelete, "/me/avatar", nil},
		{http.MethodGet, "/me/export", nil},
		{http.MethodGet, "/presets", nil},
		{http.MethodPut, getPresetPath(target.preset), buildPreset("Changed")},
		{http.MethodPost, "/presets", mergeFields(target.preset, object{"name": "Copy"})},
		{http.MethodPut, "/presets", object{"ids": []any{target.preset["id"]}}},
		{http.MethodDelete, getPresetPath(target.preset), nil},
		{http.MethodGet, "/sessions?from=" + today + "&to=" + today, nil},
		{http.MethodPost, "/sessions", mergeFields(target.session, object{"focusSec": 60})},
		{http.MethodDelete, fmt.Sprint("/sessions/", target.session["id"]), nil},
		{http.MethodGet, "/stats?period=day", nil},
		{http.MethodPut, "/presence", object{"state": "idle", "since": shared.Clock.Now()}},
		{http.MethodGet, "/users?username=" + target.Username, nil},
		{http.MethodGet, "/friends", nil},
		{http.MethodGet, "/leaderboard?period=day", nil},
		{http.MethodGet, "/notices", nil},
		{http.MethodPost, "/notices/read", nil},
		{http.MethodPost, "/devices", object{"token": target.deviceToken}},
		{http.MethodDelete, "/devices/" + target.deviceToken, nil},
		{http.MethodPost, "/auth/signout", nil},
		{http.MethodDelete, "/me", nil},
	}
}

// findLeaks returns the target's private values that a response body holds.
func findLeaks(target owner, body []byte) []string {
	secrets := []string{target.Email, secretPresetName, `"working"`, fmt.Sprintf(`"focusSec":%d`, secretFocusSec), fmt.Sprintf(",%d,", secretFocusSec)}
	return slices.DeleteFunc(secrets, func(secret string) bool { return !bytes.Contains(body, []byte(secret)) })
}

func countOperations(t *testing.T) (protectedCount, publicCount int) {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	for _, pathItem := range document.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			if operation.Security == nil {
				protectedCount++
			} else {
				publicCount++
			}
		}
	}
	return protectedCount, publicCount
}

func TestRouteTableCoversEveryProtectedOperation(t *testing.T) {
	t.Parallel()
	protectedCount, _ := countOperations(t)

	assert.Len(t, listRouteCalls(createOwner(t), uuid.New()), protectedCount)
}

func TestEveryProtectedRouteRefusesAMissingToken(t *testing.T) {
	t.Parallel()
	for _, call := range listRouteCalls(createOwner(t), uuid.New()) {
		shared.NewClient(t).Send(call.method, call.path, call.body).ExpectError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	}
}

func TestNonFriendsSeeAndChangeNothingOnAnyRoute(t *testing.T) {
	t.Parallel()
	endFriendship := func(action string) func(outsider, target *harness.Client) uuid.UUID {
		return func(outsider, target *harness.Client) uuid.UUID {
			friendshipID := createFriendship(target, outsider)
			applyAction(target, friendshipID, action)
			return friendshipID
		}
	}
	for role, relate := range map[string]func(outsider, target *harness.Client) uuid.UUID{
		"stranger":          func(_, target *harness.Client) uuid.UUID { return openRequest(shared.CreateUser(target.T), target) },
		"pending requester": openRequest,
		"ex-friend":         endFriendship("remove"),
		"blocked user":      endFriendship("block"),
	} {
		t.Run(role, func(t *testing.T) {
			target, outsider := createOwner(t), shared.CreateUser(t)

			for _, call := range listRouteCalls(target, relate(outsider, target.Client)) {
				response := outsider.AddDevice().Send(call.method, call.path, call.body)
				assert.Less(t, response.Status, http.StatusInternalServerError, call.path)
				assert.Empty(t, findLeaks(target, response.Body), call.path)
				assert.Empty(t, listFriends(target.Client).Friends, call.path)
			}

			assert.Equal(t, map[string]int{today: secretFocusSec}, getTotals(target.Client))
			assert.Equal(t, secretPresetName, listPresets(target.Client)[0].Name)
			assert.Equal(t, 1, shared.Hub.CountSockets(target.ID))
		})
	}
}

func TestFriendSeesOnlyPresenceAndTotals(t *testing.T) {
	t.Parallel()
	target := createOwner(t)
	friend := createFriend(target.Client)

	assert.Equal(t, []string{`"working"`}, findLeaks(target, friend.Get("/friends").Body))
	assert.Equal(t, []string{`"focusSec":4321`}, findLeaks(target, friend.Get("/leaderboard?period=day").Body))
}

func TestActionsOfAThirdUserAreNotFound(t *testing.T) {
	t.Parallel()
	friendshipID := openRequest(shared.CreateUser(t), shared.CreateUser(t))
	stranger := shared.CreateUser(t)

	for _, action := range []string{"accept", "decline", "cancel", "remove", "block", "unblock"} {
		postAction(stranger, friendshipID, action).ExpectError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestRequesterCannotAcceptTheirOwnRequest(t *testing.T) {
	t.Parallel()
	requester := shared.CreateUser(t)

	postAction(requester, openRequest(requester, shared.CreateUser(t)), "accept").ExpectError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPendingRequesterReceivesNoActivityEvent(t *testing.T) {
	t.Parallel()
	requester, target := shared.CreateUser(t), shared.CreateUser(t)
	openRequest(requester, target)
	socket := requester.OpenSocket()

	sendPresence(target, buildWorkingPresence(shared.Clock.Now()))
	uploadSession(target, buildSession(today+" 10:00", 1500))

	expectNoEvent(requester, socket)
}
