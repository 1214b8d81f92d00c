package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

// startBehindProxy returns a user of a server that reaches the dependency through the returned proxy.
func startBehindProxy(t *testing.T, dependency harness.Dependency) (*harness.Client, *harness.Proxy) {
	dependencies := harness.StartDependencies(t)
	proxy := dependencies.StartProxy(t, dependency)
	return dependencies.StartReplica(t, proxy.Settings).CreateUser(t), proxy
}

func expectUnavailable(response harness.Response) {
	response.ExpectError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestDatabaseOutageIsA503AndNeverSignsOut(t *testing.T) {
	t.Parallel()
	user, proxy := startBehindProxy(t, harness.PostgreSQL)
	session := buildSession(today+" 10:00", 1500)

	proxy.Interrupt()
	expectUnavailable(user.Post("/sessions", session))
	expectUnavailable(postCodeRequest(user, user.Email))
	expectUnavailable(user.Get("/readyz"))
	user.Get("/healthz").Expect(http.StatusNoContent)
	socket := user.DialSocket()
	require.NoError(t, socket.WriteJSON(api.EventStreamCredentials{Token: user.Token, DeviceToken: "phone"}))
	socket.ExpectClose(websocket.CloseTryAgainLater)

	proxy.Resume()
	uploadSession(user, session)
	user.Get("/readyz").Expect(http.StatusNoContent)
}

func TestSessionsAndLocalEventsWorkWithoutRedis(t *testing.T) {
	t.Parallel()
	user, proxy := startBehindProxy(t, harness.Redis)
	socket := user.OpenSocket()

	proxy.Interrupt()
	uploadSession(user, buildSession(today+" 10:00", 1500))

	socket.ExpectEvents(api.PushEventTypeSessionsChanged)
	assert.Equal(t, map[string]int{today: 1500}, getTotals(user))
}

func TestCodeRequestWithoutRedisIsA503AndIsNotCounted(t *testing.T) {
	t.Parallel()
	user, proxy := startBehindProxy(t, harness.Redis)

	proxy.Interrupt()
	expectUnavailable(postCodeRequest(user, user.Email))
	assert.Zero(t, user.Server.CountRows(t, "code_requests"))

	proxy.Resume()
	assert.False(t, user.SignIn(user.Email).IsNew)
}

func TestFileDeletionSurvivesARedisOutage(t *testing.T) {
	t.Parallel()
	user, proxy := startBehindProxy(t, harness.Redis)
	avatarURL := uploadAvatar(user, buildWebP())

	proxy.Interrupt()
	user.Delete("/me").Expect(http.StatusNoContent)
	require.True(t, isObjectStored(user, avatarURL))
	require.NoError(t, user.Server.Avatars.DeleteDueFiles(t.Context()))

	assert.False(t, isObjectStored(user, avatarURL))
	assert.Zero(t, user.Server.CountRows(t, "file_deletions"))
}

func TestMailIsSentOnceTheRelayReturns(t *testing.T) {
	t.Parallel()
	user, proxy := startBehindProxy(t, harness.SMTP)

	proxy.Interrupt()
	postCodeRequest(user, user.Email).Expect(http.StatusAccepted)
	harness.WaitUntil(t, "the job has failed", func() bool { return strings.Contains(user.Server.Logs.String(), "job failed") })
	proxy.Resume()

	harness.WaitUntil(t, "the mail arrives", func() bool { return len(user.Server.Stack.Inbox.ListMessages(user.Email)) > 0 })
}

func TestStorageOutageIsA503AndKeepsTheAvatar(t *testing.T) {
	t.Parallel()
	user, proxy := startBehindProxy(t, harness.S3)
	avatarURL := uploadAvatar(user, buildWebP())

	proxy.Interrupt()
	expectUnavailable(postFormFile(user, "avatar", buildWebP()))
	expectUnavailable(user.Get(avatarURL))

	proxy.Resume()
	user.Get(avatarURL).Expect(http.StatusOK)
}

func TestStorageErrorIsLoggedWithoutTheAvatarKey(t *testing.T) {
	t.Parallel()
	user, proxy := startBehindProxy(t, harness.S3)
	avatarURL := uploadAvatar(user, buildWebP())

	proxy.Interrupt()
	expectUnavailable(user.Get(avatarURL))

	harness.WaitUntil(t, "the failure is logged", func() bool { return strings.Contains(user.Server.Logs.String(), "GetObject") })
	assert.NotContains(t, user.Server.Logs.String(), avatarURL)
}
