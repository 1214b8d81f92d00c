package main

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"salkim/server/dev/harness"
)

func serveDevRequest(server *harness.Server, remoteAddress, method, path, body string) *httptest.ResponseRecorder {
	request := httptest.NewRequest(method, path, strings.NewReader(body))
	request.RemoteAddr = remoteAddress
	request.Header.Set("X-Forwarded-For", "127.0.0.1")
	recorder := httptest.NewRecorder()
	newHandler(server.App, server.Stack.Inbox, server.Clock).ServeHTTP(recorder, request)
	return recorder
}

func TestDevRoutes(t *testing.T) {
	const loopback, phone = "127.0.0.1:50000", "192.0.2.10:50000"
	server := harness.Start(t, nil)

	t.Run("mail is listed for its recipient", func(t *testing.T) {
		code := server.NewClient(t).RequestCode("ada@example.com")

		assert.Contains(t, serveDevRequest(server, loopback, http.MethodGet, "/dev/mail?to=ada@example.com", "").Body.String(), code)
		assert.JSONEq(t, `{"messages": []}`, serveDevRequest(server, loopback, http.MethodGet, "/dev/mail?to=bora@example.com", "").Body.String())
	})

	t.Run("the clock runs on from the given instant", func(t *testing.T) {
		serveDevRequest(server, loopback, http.MethodPost, "/dev/clock", `{"now": "2030-05-01T00:00:00Z"}`)

		assert.WithinDuration(t, time.Date(2030, time.May, 1, 0, 0, 0, 0, time.UTC), server.Clock.Now(), time.Minute)
	})

	t.Run("another host reaches only the API", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, serveDevRequest(server, phone, http.MethodGet, "/dev/mail?to=ada@example.com", "").Code)
		assert.Equal(t, http.StatusNoContent, serveDevRequest(server, phone, http.MethodGet, "/healthz", "").Code)
	})
}
