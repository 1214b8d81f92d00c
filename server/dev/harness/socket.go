package harness

import (
	"crypto/rand"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"salkim/server/api"
)

// Socket is the client side of GET /events.
type Socket struct {
	*websocket.Conn
	DeviceToken string
	t           testing.TB
}

// DialSocket opens a WebSocket, until the test ends, and sends no credentials.
func (c *Client) DialSocket() *Socket {
	c.T.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(c.Server.URL, "http", "ws", 1)+"/events", c.header)
	require.NoError(c.T, err)
	require.NoError(c.T, response.Body.Close())
	c.T.Cleanup(func() { _ = connection.Close() })
	return &Socket{Conn: connection, t: c.T}
}

// SendCredentials registers a new device, opens a WebSocket and sends its first message.
func (c *Client) SendCredentials() *Socket {
	c.T.Helper()
	deviceToken := rand.Text()
	c.Post("/devices", api.DeviceRegistration{Token: deviceToken}).Expect(http.StatusNoContent)
	socket := c.DialSocket()
	socket.DeviceToken = deviceToken
	require.NoError(c.T, socket.WriteJSON(api.EventStreamCredentials{Token: c.Token, DeviceToken: deviceToken}))
	return socket
}

// OpenSocket is SendCredentials, and returns once the socket receives events.
func (c *Client) OpenSocket() *Socket {
	c.T.Helper()
	previousCount := c.Server.Hub.CountSockets(c.ID)
	socket := c.SendCredentials()
	WaitUntil(c.T, "the socket is authenticated", func() bool { return c.Server.Hub.CountSockets(c.ID) > previousCount })
	return socket
}

// ExpectEvents stops the test unless the next messages are exactly these events.
func (s *Socket) ExpectEvents(expected ...api.PushEventType) {
	s.t.Helper()
	for _, eventType := range expected {
		var event api.PushEvent
		require.NoError(s.t, s.SetReadDeadline(time.Now().Add(waitTimeout)))
		require.NoError(s.t, s.ReadJSON(&event))
		require.Equal(s.t, eventType, event.Type)
	}
}

// ExpectClose stops the test unless the next frame closes the socket with the code.
func (s *Socket) ExpectClose(code int) {
	s.t.Helper()
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(waitTimeout)))
	_, message, err := s.ReadMessage()
	require.True(s.t, websocket.IsCloseError(err, code), "expected close code %d, got message %q and error %v", code, message, err)
}
