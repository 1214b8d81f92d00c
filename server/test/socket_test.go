package test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

func TestSocketWithBadCredentialsIsClosed(t *testing.T) {
	t.Parallel()
	user, other := shared.CreateUser(t), shared.CreateUser(t)
	deviceToken := user.OpenSocket().DeviceToken

	for _, firstMessage := range []any{
		"not an object",
		object{"token": "invalid", "deviceToken": deviceToken},
		object{"token": user.Token, "deviceToken": "unregistered\x00"},
		object{"token": other.Token, "deviceToken": deviceToken},
	} {
		socket := user.DialSocket()
		require.NoError(t, socket.WriteJSON(firstMessage))
		socket.ExpectClose(closeCodeUnauthorized)
	}
}

func TestSocketWithoutCredentialsIsClosed(t *testing.T) {
	t.Parallel()
	shared.NewClient(t).DialSocket().ExpectClose(closeCodeUnauthorized)
}

func TestSignOutClosesOnlyThatTokensSocket(t *testing.T) {
	t.Parallel()
	phone := shared.CreateUser(t)
	tablet := phone.AddDevice()
	phoneSocket, tabletSocket := phone.OpenSocket(), tablet.OpenSocket()

	phone.Post("/auth/signout", nil).Expect(http.StatusNoContent)

	phoneSocket.ExpectClose(closeCodeUnauthorized)
	expectNoEvent(tablet, tabletSocket)
}

func TestAccountDeletionClosesEverySocket(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	sockets := []*harness.Socket{user.OpenSocket(), user.AddDevice().OpenSocket()}

	user.Delete("/me").Expect(http.StatusNoContent)

	for _, socket := range sockets {
		socket.ExpectClose(closeCodeUnauthorized)
	}
}

func TestOnlyItsOwnerCanUnregisterADevice(t *testing.T) {
	t.Parallel()
	owner := shared.CreateUser(t)
	socket := owner.OpenSocket()

	shared.CreateUser(t).Delete("/devices/" + socket.DeviceToken).Expect(http.StatusNoContent)
	expectNoEvent(owner, socket)

	owner.Delete("/devices/" + socket.DeviceToken).Expect(http.StatusNoContent)
	socket.ExpectClose(closeCodeUnauthorized)
}

func TestEleventhSocketEvictsTheOldest(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	var sockets []*harness.Socket
	for range 10 {
		sockets = append(sockets, user.OpenSocket())
	}

	user.SendCredentials()

	sockets[0].ExpectClose(closeCodeUnauthorized)
	expectNoEvent(user, sockets[1])
}

func TestDisconnectReleasesTheSocket(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)

	require.NoError(t, user.OpenSocket().Close())

	harness.WaitUntil(t, "the socket and its row are released", func() bool {
		return shared.Hub.CountSockets(user.ID)+shared.CountRows(t, "connections WHERE user_id = $1", user.ID) == 0
	})
}

func TestClientThatStopsReadingIsDropped(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, nil)
	user := server.CreateUser(t)
	user.OpenSocket()

	harness.WaitUntil(t, "the socket is dropped", func() bool {
		for range 1000 {
			server.Hub.Publish(api.PushEventTypeSessionsChanged, user.ID)
		}
		return server.Hub.CountSockets(user.ID) == 0
	})
}

func TestShutdownClosesSocketsAsGoingAway(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, nil)
	socket := server.CreateUser(t).OpenSocket()

	require.NoError(t, server.Close())

	socket.ExpectClose(websocket.CloseGoingAway)
}

func TestFiftyFirstDeviceEvictsTheOldest(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	registerDevice := func(number int) {
		user.Post("/devices", object{"token": fmt.Sprint("device-", number)}).Expect(http.StatusNoContent)
	}
	oldest := user.OpenSocket()
	for number := 2; number <= 50; number++ {
		registerDevice(number)
	}
	expectNoEvent(user, oldest)

	registerDevice(51)

	require.Equal(t, 50, shared.CountRows(t, "devices WHERE user_id = $1", user.ID))
	require.Zero(t, shared.CountRows(t, "devices WHERE device_token = $1", oldest.DeviceToken))
}
