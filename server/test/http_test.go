package test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

func TestHealthRoutesNeedNoToken(t *testing.T) {
	t.Parallel()
	for _, path := range []string{"/healthz", "/readyz"} {
		for _, method := range []string{http.MethodGet, http.MethodHead} {
			shared.NewClient(t).Send(method, path, nil).Expect(http.StatusNoContent)
		}
	}
}

func TestUnknownPathAndMethodGetTheErrorBody(t *testing.T) {
	t.Parallel()
	client := shared.NewClient(t)

	client.Get("/metrics").ExpectError(http.StatusNotFound, api.ErrorCodeNotFound)
	client.Post("/healthz", nil).ExpectError(http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed)
	client.Get("/events").ExpectError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestUnparsableBodyIsABadRequest(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)

	for _, body := range []string{"", "{", "[]", "null"} {
		user.Put("/me", []byte(body)).ExpectError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
	user.WithHeader("Content-Type", "text/plain").Put("/me", object{}).ExpectError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestMissingOrInvalidInputIsNamed(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)

	user.Get("/stats").ExpectFieldError(api.ErrorCodeInvalidField, "period")
	user.Get("/leaderboard?period=year").ExpectFieldError(api.ErrorCodeInvalidField, "period")
	user.Delete("/sessions/1").ExpectFieldError(api.ErrorCodeInvalidField, "id")
	user.Post("/friends/requests", object{}).ExpectFieldError(api.ErrorCodeInvalidField, "username")
}

func TestKeyInAnotherLetterCaseDoesNotBypassValidation(t *testing.T) {
	t.Parallel()
	response := shared.CreateUser(t).Put("/me", []byte(`{"dailyGoalMin": 60, "DAILYGOALMIN": 5}`))

	assert.Equal(t, 60, harness.Decode[api.User](response, http.StatusOK).DailyGoalMin)
}

func TestJSONBodyIsLimitedTo256KiB(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	atLimit := []byte("{}" + strings.Repeat(" ", 256<<10-2))

	user.Put("/me", atLimit).Expect(http.StatusOK)
	user.Put("/me", append(atLimit, ' ')).ExpectError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

func TestAuthenticatedResponsesAreNotCacheable(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "no-store", shared.CreateUser(t).Get("/stats?period=day").Header.Get("Cache-Control"))
}

func TestCORSAllowsConditionalRequests(t *testing.T) {
	t.Parallel()
	browser := shared.CreateUser(t).WithHeader("Origin", "http://localhost:8081")

	preflight := browser.WithHeader("Access-Control-Request-Method", http.MethodGet).Send(http.MethodOptions, "/stats", nil)

	assert.Contains(t, preflight.Header.Get("Access-Control-Allow-Headers"), "If-None-Match")
	assert.Equal(t, "Etag,Retry-After", browser.Get("/stats?period=day").Header.Get("Access-Control-Expose-Headers"))
}

func TestSocketOriginFollowsTheCORSSetting(t *testing.T) {
	t.Parallel()
	dependencies := harness.StartDependencies(t)
	for origins, expectedStatus := range map[string]int{
		"":                          http.StatusBadRequest,
		"https://other.example.com": http.StatusForbidden,
		"https://app.example.com":   http.StatusSwitchingProtocols,
	} {
		replica := dependencies.StartReplica(t, map[string]string{"CORS_ORIGINS": origins})

		socket, response, err := websocket.DefaultDialer.Dial(
			strings.Replace(replica.URL, "http", "ws", 1)+"/events", http.Header{"Origin": {"https://app.example.com"}})
		if err == nil {
			require.NoError(t, socket.Close())
		}

		require.NoError(t, response.Body.Close())
		assert.Equal(t, expectedStatus, response.StatusCode, origins)
	}
}

func TestMetricsAreLabeledByRoutePattern(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	deleteSession(user, buildSession(today+" 10:00", 60))

	harness.WaitUntil(t, "the request is counted", func() bool {
		recorder := httptest.NewRecorder()
		shared.MetricsHandler.ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))
		return strings.Contains(recorder.Body.String(), `salkim_http_request_duration_seconds_count{route="DELETE /sessions/:id",status="200"}`)
	})
}
