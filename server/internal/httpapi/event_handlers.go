package httpapi

import (
	"context"
	"net/http"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"salkim/server/api"
	"salkim/server/internal/apperror"
)

// Every message is under 1 KiB, and small buffers keep an idle socket cheap.
const socketBufferBytes = 512

func (h *handlers) RegisterDevice(c context.Context, request api.RegisterDeviceRequestObject) (api.RegisterDeviceResponseObject, error) {
	ctx, caller := getScope(c)
	return api.RegisterDevice204Response{}, h.Hub.RegisterDevice(ctx, caller, request.Body.Token)
}

func (h *handlers) UnregisterDevice(c context.Context, request api.UnregisterDeviceRequestObject) (api.UnregisterDeviceResponseObject, error) {
	ctx, caller := getScope(c)
	return api.UnregisterDevice204Response{}, h.Hub.UnregisterDevice(ctx, caller.UserID, request.Token)
}

func (h *handlers) StreamEvents(c context.Context, _ api.StreamEventsRequestObject) (api.StreamEventsResponseObject, error) {
	ginContext := c.(*gin.Context)
	socket, err := h.upgrader.Upgrade(ginContext.Writer, ginContext.Request, nil)
	if err != nil {
		return nil, apperror.New(api.ErrorCodeInvalidRequest, "the request is not a WebSocket handshake from an allowed origin")
	}
	h.Hub.Accept(socket)
	// The handshake is already written, so the strict handler must write no response.
	return nil, nil
}

func newUpgrader(corsOrigins []string) *websocket.Upgrader {
	upgrader := &websocket.Upgrader{
		ReadBufferSize:  socketBufferBytes,
		WriteBufferSize: socketBufferBytes,
		WriteBufferPool: &sync.Pool{},
		// StreamEvents writes the refusal, in the API's error format.
		Error: func(http.ResponseWriter, *http.Request, int, error) {},
	}
	if len(corsOrigins) > 0 {
		// The CORS middleware has already refused every origin that is neither listed nor the server's own.
		upgrader.CheckOrigin = func(*http.Request) bool { return true }
	}
	return upgrader
}
