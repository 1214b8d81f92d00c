package test

import (
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

// Matches each path segment after the first, and each query value.
var parameterPattern = regexp.MustCompile(`\b[/=]([^/=&?]+)`)

// listEveryCall returns a call for each operation, with every optional field. The last two end the user's access.
func listEveryCall(user owner) []routeCall {
	completeBodies := map[string]object{
		"PUT /me":            {"username": user.Username, "displayName": "Ada", "dailyGoalMin": 60, "language": "tr", "timeZone": "UTC"},
		"PUT /presence":      mergeFields(buildWorkingPresence(shared.Clock.Now()), object{"isBackground": true}),
		"POST /notices/read": {"ids": []uuid.UUID{uuid.New()}},
		"POST /sessions": mergeFields(buildSession(today+" 08:00", 60), object{
			"presetName": "Thesis", "timeZone": "UTC", "intervals": []api.Interval{buildInterval(today+" 08:00", today+" 08:01")},
		}),
	}
	calls := append([]routeCall{
		{http.MethodPost, "/auth/code", object{"email": harness.NewEmail(), "language": "tr"}},
		{http.MethodPost, "/auth/verify", object{"email": harness.NewEmail(), "code": "123456"}},
		{http.MethodGet, "/avatars/UNKNOWN.jpg", nil},
		{http.MethodGet, "/events", nil},
		{http.MethodGet, "/healthz", nil},
		{http.MethodHead, "/healthz", nil},
		{http.MethodGet, "/readyz", nil},
		{http.MethodHead, "/readyz", nil},
	}, listRouteCalls(user, uuid.New())...)
	for index, call := range calls {
		if body, ok := completeBodies[call.method+" "+call.path]; ok {
			calls[index].body = body
		}
	}
	return calls
}

func listJSONCalls(user owner) []routeCall {
	return slices.DeleteFunc(listEveryCall(user), func(call routeCall) bool { return call.body == nil })
}

// runForEachBody runs test for each operation that takes JSON, as a new user who has a friend.
func runForEachBody(t *testing.T, test func(t *testing.T, user *harness.Client, call routeCall)) {
	for index, listed := range listJSONCalls(createOwner(t)) {
		t.Run(fmt.Sprint(listed.method, "_", strings.Split(listed.path, "/")[1]), func(t *testing.T) {
			t.Parallel()
			user := createOwner(t)
			friend := createFriend(user.Client)

			test(t, user.Client, listJSONCalls(user)[index])

			expectReadableData(user.Client)
			expectReadableData(friend)
		})
	}
}

// expectReadableData fails when a value that was accepted breaks a later response.
func expectReadableData(user *harness.Client) {
	for _, path := range []string{
		"/me", "/me/export", "/presets", "/friends", "/leaderboard?period=month", "/stats?period=fiveYears",
		"/sessions?from=2027-01-01&to=2027-12-31",
	} {
		user.Get(path).Expect(http.StatusOK)
	}
}

// requireNoServerError also catches a hang, which the server's own timeout turns into a 503.
// The client has already validated the response against the OpenAPI document.
func requireNoServerError(t require.TestingT, response harness.Response, input any) {
	require.Less(t, response.Status, http.StatusInternalServerError, "input: %.300q, response: %.300s", input, response.Body)
}

// renewID keeps an upload from being taken for a replay of an earlier one, which is not stored.
func renewID(body object) object {
	if _, hasID := body["id"]; hasID {
		return mergeFields(body, object{"id": uuid.NewString()})
	}
	return body
}

func TestCallListCoversEveryOperation(t *testing.T) {
	t.Parallel()
	protectedCount, publicCount := countOperations(t)

	assert.Len(t, listEveryCall(createOwner(t)), protectedCount+publicCount)
}

func TestEachMalformedValueInEachFieldCausesNoServerError(t *testing.T) {
	t.Parallel()
	runForEachBody(t, func(t *testing.T, user *harness.Client, call routeCall) {
		for index := range len(call.body.(object)) {
			for _, source := range listMalformedJSON() {
				fields := listFields(renewID(call.body.(object)))
				fields[index].source = source
				requireNoServerError(t, user.Send(call.method, call.path, encodeFields(fields)), fields[index])
			}
		}
	})
}

func TestMalformedBodiesCauseNoServerError(t *testing.T) {
	t.Parallel()
	runForEachBody(t, func(t *testing.T, user *harness.Client, call routeCall) {
		rapid.Check(t, func(property *rapid.T) {
			valid := renewID(call.body.(object))
			for _, body := range [][]byte{drawMalformedBody(property, valid), drawCorruptedBytes(property, encodeFields(listFields(valid)))} {
				requireNoServerError(property, user.Send(call.method, call.path, body), body)
			}
		})
	})
}

func TestMalformedParametersCauseNoServerError(t *testing.T) {
	t.Parallel()
	user := createOwner(t)
	for _, call := range listEveryCall(user) {
		for _, bounds := range parameterPattern.FindAllStringSubmatchIndex(call.path, -1) {
			for _, text := range malformedTexts {
				path := call.path[:bounds[2]] + url.QueryEscape(text) + call.path[bounds[3]:]
				requireNoServerError(t, user.Send(call.method, path, call.body), path)
			}
		}
	}
}

func TestMalformedHeadersCauseNoServerError(t *testing.T) {
	t.Parallel()
	for _, header := range [][2]string{
		{"Content-Type", ""}, {"Content-Type", ";;="}, {"Content-Type", "text/plain"}, {"Content-Type", "application/x-yaml"},
		{"Content-Type", "application/x-www-form-urlencoded"}, {"Content-Type", "application/json; charset=utf-16"},
		{"Content-Type", "multipart/form-data"}, {"Content-Type", "multipart/form-data; boundary=b"}, {"Content-Encoding", "gzip"},
		{"Authorization", "Bearer \xff.\xff.\xff"}, {"If-None-Match", strings.Repeat("\xff", 201)}, {"X-Forwarded-For", "\xff,,"},
	} {
		user := createOwner(t)
		for _, call := range listEveryCall(user) {
			requireNoServerError(t, user.WithHeader(header[0], header[1]).Send(call.method, call.path, call.body), header)
		}
	}
}

func TestEveryJSONOperationRefusesABodyOverTheLimit(t *testing.T) {
	t.Parallel()
	user := createOwner(t)
	for _, call := range listJSONCalls(user) {
		user.Send(call.method, call.path, make([]byte, 256<<10+1)).ExpectError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
	}
}

func TestSubSecondAndEmptyIntervalsAreStoredOrRefused(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	durations := rapid.SampledFrom([]time.Duration{0, 1, 499, time.Microsecond, time.Millisecond, 500 * time.Millisecond, time.Second - 1})
	rapid.Check(t, func(property *rapid.T) {
		cursor := parseLocalTime(today + " 08:00")
		var intervals []api.Interval
		for range rapid.IntRange(1, 4).Draw(property, "intervalCount") {
			startedAt := cursor.Add(durations.Draw(property, "gap"))
			cursor = startedAt.Add(durations.Draw(property, "length"))
			intervals = append(intervals, api.Interval{StartedAt: startedAt, EndedAt: cursor})
		}
		session := mergeFields(buildSession(today+" 08:00", 10), object{"focusSec": 1, "intervals": intervals})

		require.Contains(property, []int{http.StatusCreated, http.StatusUnprocessableEntity}, user.Post("/sessions", session).Status)
	})
	expectReadableData(user)
}
