package test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

func TestUploadIsListedWithItsDefaults(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)

	receipt := uploadSession(user, buildSession(today+" 10:00", 1500))

	assert.Equal(t, []any{today, 1500, int64(1)}, []any{receipt.DailyTotal.LocalDate.String(), receipt.DailyTotal.FocusSec, receipt.HistoryVersion})
	listed := listTodaysSessions(user)
	require.Len(t, listed, 1)
	assert.Equal(t, "Europe/Istanbul", listed[0].TimeZone)
	assert.Equal(t, []api.Interval{buildInterval(today+" 10:00", today+" 10:25")}, listed[0].Intervals)
}

func TestPausedCustomSessionRoundTrips(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	upload := mergeFields(buildSession(today+" 10:00", 2400), object{
		"mode": "custom", "presetId": uuid.New(), "presetName": "Tez", "timeZone": "Europe/Berlin", "source": "recovered", "focusSec": 1500,
		"startedAt": "2027-01-13T07:00:00Z", "endedAt": "2027-01-13T07:40:00Z",
		"intervals": []api.Interval{buildInterval(today+" 10:00", today+" 10:05"), buildInterval(today+" 10:20", today+" 10:40")},
	})

	uploadSession(user, upload)

	expected, err := json.Marshal(object{"historyVersion": 1, "sessions": []object{upload}})
	require.NoError(t, err)
	assert.JSONEq(t, string(expected), string(user.Get("/sessions?from="+today+"&to="+today).Body))
}

func TestRacingRetriesCountOnce(t *testing.T) {
	t.Parallel()
	user, session := shared.CreateUser(t), buildSession(today+" 10:00", 1500)

	statuses := runConcurrently(6, func(int) harness.Response { return user.Post("/sessions", session) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 5}, statuses)
	assert.Equal(t, map[string]int{today: 1500}, getTotals(user))
}

func TestConcurrentUploadsAllCount(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)

	statuses := runConcurrently(10, func(hour int) harness.Response {
		return user.Post("/sessions", buildSession(fmt.Sprintf("%s %02d:00", today, hour), 1500))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 10}, statuses)
	assert.Equal(t, map[string]int{today: 15000}, getTotals(user))
}

func TestRetryAfterADeletionDoesNotRestoreTheSession(t *testing.T) {
	t.Parallel()
	user, session := shared.CreateUser(t), buildSession(today+" 10:00", 1500)
	uploadSession(user, session)
	deletion := deleteSession(user.AddDevice(), session)

	retry := harness.Decode[api.HistoryReceipt](user.Post("/sessions", session), http.StatusOK)

	assert.Equal(t, []any{0, int64(2)}, []any{deletion.DailyTotal.FocusSec, deletion.HistoryVersion})
	assert.Equal(t, deletion, retry)
	assert.Empty(t, getTotals(user))
	assert.Empty(t, listTodaysSessions(user))
}

func TestDeletionThatOvertakesItsUploadWins(t *testing.T) {
	t.Parallel()
	user, session := shared.CreateUser(t), buildSession(today+" 10:00", 1500)

	assert.Nil(t, deleteSession(user, session).DailyTotal)

	assert.Zero(t, harness.Decode[api.HistoryReceipt](user.Post("/sessions", session), http.StatusOK).DailyTotal.FocusSec)
	assert.Empty(t, getTotals(user))
}

func TestReplaysReturnTheCurrentTotal(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	kept, deleted := buildSession(today+" 08:00", 1500), buildSession(today+" 09:00", 1500)
	uploadSession(user, kept)
	uploadSession(user, deleted)
	deleteSession(user, deleted)
	current := uploadSession(user, buildSession(today+" 10:00", 600))

	assert.Equal(t, current, harness.Decode[api.HistoryReceipt](user.Post("/sessions", kept), http.StatusOK))
	assert.Equal(t, current, deleteSession(user, deleted))
}

func TestOverlapCountsOnce(t *testing.T) {
	t.Parallel()
	for _, starts := range [][]string{{" 10:00", " 10:10"}, {" 10:10", " 10:00"}} {
		for deletedIndex := range 2 {
			user := shared.CreateUser(t)
			sessions := []object{buildSession(today+starts[0], 1500), buildSession(today+starts[1], 1500)}
			uploadSession(user, sessions[0])

			assert.Equal(t, 2100, uploadSession(user, sessions[1]).DailyTotal.FocusSec)
			assert.Equal(t, 1500, deleteSession(user, sessions[deletedIndex]).DailyTotal.FocusSec)
		}
	}
}

func TestSessionIDsAreScopedToTheirUser(t *testing.T) {
	t.Parallel()
	owner, other := shared.CreateUser(t), shared.CreateUser(t)
	session := buildSession(today+" 10:00", 1500)
	uploadSession(owner, session)

	assert.Empty(t, listTodaysSessions(other))
	uploadSession(other, mergeFields(session, object{"focusSec": 60}))
	deleteSession(other, session)

	assert.Equal(t, map[string]int{today: 1500}, getTotals(owner))
	assert.Len(t, listTodaysSessions(owner), 1)
}

func TestListIsOrderedAndIncludesBothDates(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	for _, date := range []string{"2027-01-12", "2027-01-09", today, "2027-01-10"} {
		uploadSession(user, buildSession(date+" 10:00", 60))
	}

	list := harness.Fetch[api.SessionList](user, "/sessions?from=2027-01-10&to=2027-01-12")

	require.Len(t, list.Sessions, 2)
	assert.Equal(t, []string{"2027-01-10", "2027-01-12"}, []string{list.Sessions[0].LocalDate.String(), list.Sessions[1].LocalDate.String()})
}

func TestListSpansAtMost366Dates(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)

	user.Get("/sessions?from=2026-01-01&to=2027-01-01").Expect(http.StatusOK)
	user.Get("/sessions?from=2026-01-01&to=2027-01-02").ExpectFieldError(api.ErrorCodeInvalidField, "to")
	user.Get("/sessions?from=2027-01-02&to=2027-01-01").ExpectFieldError(api.ErrorCodeInvalidField, "to")
}
