package realtime

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"salkim/server/api"
	"salkim/server/internal/apperror"
	"salkim/server/internal/auth"
)

const (
	credentialsTimeout = 5 * time.Second
	writeTimeout       = 5 * time.Second
	pingInterval       = 30 * time.Second
	pongTimeout        = 75 * time.Second
	maxMessageBytes    = 4096
	// A client that falls this many events behind is disconnected.
	eventCapacity = 64
)

// client is an authenticated socket, with one goroutine that reads it and one that writes it.
type client struct {
	socket       *websocket.Conn
	userID       uuid.UUID
	connectionID int64
	events       chan []byte
	closeCodes   chan int
}

// Accept takes over an upgraded socket and returns at once, which frees the HTTP server's buffers.
func (h *Hub) Accept(socket *websocket.Conn) {
	h.goroutines.Go(func() {
		defer socket.Close()
		connected, err := h.authenticate(socket)
		switch {
		case err == nil:
			h.serve(connected)
		case apperror.IsRefusal(err):
			writeClose(socket, closeCodeUnauthorized)
		default:
			h.options.Logger.Warn("authenticating a socket failed", "error", err)
			writeClose(socket, websocket.CloseTryAgainLater)
		}
	})
}

func (h *Hub) authenticate(socket *websocket.Conn) (*client, error) {
	socket.SetReadLimit(maxMessageBytes)
	var credentials api.EventStreamCredentials
	if socket.SetReadDeadline(time.Now().Add(credentialsTimeout)) != nil || socket.ReadJSON(&credentials) != nil {
		return nil, auth.ErrUnauthorized
	}
	ctx, cancel := context.WithTimeout(h.lifetime, queryTimeout)
	defer cancel()
	caller, err := h.options.Auth.Authenticate(ctx, credentials.Token)
	if err != nil {
		return nil, err
	}
	connectionID, err := h.createConnection(ctx, caller, credentials.DeviceToken)
	if err != nil {
		return nil, err
	}
	return &client{
		socket:       socket,
		userID:       caller.UserID,
		connectionID: connectionID,
		events:       make(chan []byte, eventCapacity),
		closeCodes:   make(chan int, 1),
	}, nil
}

func (h *Hub) serve(connected *client) {
	defer h.deleteConnection(connected.connectionID)
	h.addClient(connected)
	defer h.removeClient(connected)
	// Closes the socket that this one evicted, and this one if it was revoked before addClient.
	h.CloseRevoked(h.lifetime, connected.userID)

	h.goroutines.Go(connected.runReader)
	connected.runWriter(h.lifetime)
}

// close asks the writer to close the socket. The first code wins.
func (c *client) close(code int) {
	select {
	case c.closeCodes <- code:
	default:
	}
}

// runReader discards messages. Reading is what processes pongs and detects a closed connection.
func (c *client) runReader() {
	extendDeadline := func(string) error { return c.socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	c.socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = c.socket.NextReader()
	}
	c.close(websocket.CloseNormalClosure)
}

func (c *client) runWriter(lifetime context.Context) {
	ticker := time.NewTicker(pingInterval)
	defer ticker.Stop()
	var err error
	for err == nil {
		select {
		case payload := <-c.events:
			err = c.write(websocket.TextMessage, payload)
		case <-ticker.C:
			err = c.write(websocket.PingMessage, nil)
		case code := <-c.closeCodes:
			writeClose(c.socket, code)
			return
		case <-lifetime.Done():
			writeClose(c.socket, websocket.CloseGoingAway)
			return
		}
	}
}

func (c *client) write(messageType int, payload []byte) error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.socket.WriteMessage(messageType, payload)
}

// writeClose ignores a failure, because the connection is closed next either way.
func writeClose(socket *websocket.Conn, code int) {
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
}
