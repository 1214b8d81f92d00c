package test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

func TestInvalidSessionsAreRefusedAndChangeNothing(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	valid := buildSession(today+" 10:00", 1500)
	withIntervals := func(clockTimes ...string) object {
		intervals := []api.Interval{}
		for bounds := range slices.Chunk(clockTimes, 2) {
			intervals = append(intervals, buildInterval(today+" "+bounds[0], today+" "+bounds[1]))
		}
		return object{"intervals": intervals, "focusSec": 1200}
	}
	for _, refusal := range []struct {
		overrides object
		code      api.ErrorCode
		field     string
	}{
		{object{"focusSec": 630000}, api.ErrorCodeInvalidField, "focusSec"},
		{object{"focusSec": 0}, api.ErrorCodeInvalidField, "focusSec"},
		{buildSession(today+" 06:00", 10801), api.ErrorCodeInvalidField, "focusSec"},
		{object{"focusSec": 7200}, api.ErrorCodeInvalidSession, "focusSec"},
		{object{"endedAt": parseLocalTime(today + " 09:00")}, api.ErrorCodeInvalidSession, "focusSec"},
		{object{"endedAt": parseLocalTime("2027-01-14 10:25")}, api.ErrorCodeClockAhead, "endedAt"},
		{buildSession("2019-12-31 10:00", 1500), api.ErrorCodeInvalidSession, "startedAt"},
		{object{"localDate": "2027-01-11"}, api.ErrorCodeInvalidSession, "localDate"},
		{object{"localDate": "2027-01-14"}, api.ErrorCodeInvalidSession, "localDate"},
		{object{"localDate": "2027-02-30"}, api.ErrorCodeInvalidField, "localDate"},
		{object{"id": "1"}, api.ErrorCodeInvalidField, "id"},
		{object{"timeZone": "Mars/Olympus"}, api.ErrorCodeInvalidSession, "timeZone"},
		{object{"presetName": "a\x00b"}, api.ErrorCodeInvalidSession, "presetName"},
		{withIntervals(), api.ErrorCodeInvalidSession, "intervals"},
		{withIntervals("10:00", "10:19"), api.ErrorCodeInvalidSession, "intervals"},
		{withIntervals("10:00", "10:10", "10:05", "10:15"), api.ErrorCodeInvalidSession, "intervals"},
		{withIntervals("10:15", "10:25", "10:00", "10:10"), api.ErrorCodeInvalidSession, "intervals"},
		{withIntervals("09:55", "10:15"), api.ErrorCodeInvalidSession, "intervals"},
		{withIntervals("10:10", "10:30"), api.ErrorCodeInvalidSession, "intervals"},
		{object{"intervals": make([]api.Interval, 1001)}, api.ErrorCodeInvalidField, "intervals"},
	} {
		user.Post("/sessions", mergeFields(valid, refusal.overrides)).ExpectFieldError(refusal.code, refusal.field)
	}

	assert.Empty(t, getTotals(user))
}

func TestSessionsAtTheLimitsAreAccepted(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)

	uploadSession(user, buildSession("2020-01-01 03:00", 1))
	uploadSession(user, buildSession("2027-01-05 06:00", 10800))
	// 10:00 UTC is midnight at +14, and 11:59 UTC is 23:59 of the previous date at -12.
	uploadSession(user, mergeFields(buildSession("2027-01-10 13:00", 60), object{"localDate": "2027-01-11"}))
	uploadSession(user, mergeFields(buildSession("2027-01-10 14:59", 30), object{"localDate": "2027-01-09"}))

	assert.Equal(t, map[string]int{"2020-01-01": 1, "2027-01-05": 10800, "2027-01-11": 60, "2027-01-09": 30}, getTotals(user))
}

func TestOneThousandIntervalsAreAccepted(t *testing.T) {
	t.Parallel()
	intervals := make([]api.Interval, 1000)
	for index := range intervals {
		startedAt := parseLocalTime(today + " 08:00").Add(time.Duration(2*index) * time.Second)
		intervals[index] = api.Interval{StartedAt: startedAt, EndedAt: startedAt.Add(time.Second)}
	}
	session := mergeFields(buildSession(today+" 08:00", 2000), object{"focusSec": 1000, "intervals": intervals})

	assert.Equal(t, 1000, uploadSession(shared.CreateUser(t), session).DailyTotal.FocusSec)
}

func TestSessionFromAFastClockIsAcceptedMinutesLater(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, nil)
	user, endingInTenMinutes := server.CreateUser(t), buildSession(today+" 11:45", 1500)

	user.Post("/sessions", endingInTenMinutes).ExpectFieldError(api.ErrorCodeClockAhead, "endedAt")
	server.Clock.Advance(5 * time.Minute)
	user.Post("/sessions", endingInTenMinutes).Expect(http.StatusCreated)
}

func TestReplayIsNotSubjectToTheClockCheck(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, nil)
	user, session := server.CreateUser(t), buildSession(today+" 11:30", 1500)
	uploadSession(user, session)

	server.Clock.Advance(-time.Hour)

	user.Post("/sessions", session).Expect(http.StatusOK)
}
