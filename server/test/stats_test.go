package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

func TestStatsStartAtThePreviousPeriod(t *testing.T) {
	t.Parallel()
	for period, expectedFrom := range map[string]string{
		"day": "2027-01-12", "week": "2027-01-04", "month": "2026-12-01", "year": "2026-01-01", "fiveYears": "2018-01-01",
	} {
		assert.Equal(t, expectedFrom, harness.Fetch[api.Stats](shared.CreateUser(t), "/stats?period="+period).From.String(), period)
	}
}

func TestStatsListTheTotalsFromTheirStart(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	for _, date := range []string{today, "2027-01-03", "2027-01-04"} {
		uploadSession(user, buildSession(date+" 10:00", 600))
	}

	assert.JSONEq(t, `{"from": "2027-01-04", "historyVersion": 3, "dailyTotals": [
		{"localDate": "2027-01-04", "focusSec": 600}, {"localDate": "2027-01-13", "focusSec": 600}]}`,
		string(user.Get("/stats?period=week").Body))
}

func TestStatsUseTheProfilesZone(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	updateProfile(user, object{"timeZone": "Pacific/Pago_Pago"})

	assert.Equal(t, "2027-01-11", harness.Fetch[api.Stats](user, "/stats?period=day").From.String())
}

func withCurrentETag(user *harness.Client) *harness.Client {
	return user.WithHeader("If-None-Match", user.Get("/stats?period=day").Header.Get("ETag"))
}

func TestETagMatchesUntilTheHistoryChanges(t *testing.T) {
	t.Parallel()
	user := withCurrentETag(shared.CreateUser(t))

	user.Get("/stats?period=day").Expect(http.StatusNotModified)
	uploadSession(user, buildSession(today+" 10:00", 1500))
	user.Get("/stats?period=day").Expect(http.StatusOK)
}

func TestETagChangesWithTheStartDate(t *testing.T) {
	t.Parallel()
	user := withCurrentETag(shared.CreateUser(t))

	user.Get("/stats?period=week").Expect(http.StatusOK)
	updateProfile(user, object{"timeZone": "Pacific/Pago_Pago"})
	user.Get("/stats?period=day").Expect(http.StatusOK)
}

func TestETagOfAnotherUserDoesNotMatch(t *testing.T) {
	t.Parallel()
	user := withCurrentETag(shared.CreateUser(t))
	user.Token = shared.CreateUser(t).Token

	user.Get("/stats?period=day").Expect(http.StatusOK)
}
