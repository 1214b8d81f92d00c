package test

import (
	"fmt"
	"maps"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

type object = harness.Object

const (
	today                 = "2027-01-13"
	closeCodeUnauthorized = 4401
)

var istanbul = time.FixedZone("Europe/Istanbul", 3*60*60)

// parseLocalTime parses "2027-01-13 10:00" in Europe/Istanbul.
func parseLocalTime(text string) time.Time {
	instant, err := time.ParseInLocation("2006-01-02 15:04", text, istanbul)
	if err != nil {
		panic(err)
	}
	return instant
}

// buildSession returns a valid upload without pauses, which starts at a time in Europe/Istanbul.
func buildSession(localStart string, focusSec int) object {
	startedAt := parseLocalTime(localStart)
	return object{
		"id": uuid.NewString(), "mode": "pomodoro", "presetId": nil, "source": "live", "focusSec": focusSec,
		"startedAt": startedAt, "endedAt": startedAt.Add(time.Duration(focusSec) * time.Second), "localDate": startedAt.Format(time.DateOnly),
	}
}

func buildInterval(localStart, localEnd string) api.Interval {
	return api.Interval{StartedAt: parseLocalTime(localStart).UTC(), EndedAt: parseLocalTime(localEnd).UTC()}
}

func buildPreset(name string) object {
	return object{"id": uuid.NewString(), "name": name, "workMin": 50, "breakMin": 10, "longBreakMin": 20, "longEvery": 2, "rounds": 4}
}

func mergeFields(base, overrides object) object {
	merged := maps.Clone(base)
	maps.Copy(merged, overrides)
	return merged
}

func uploadSession(user *harness.Client, session object) api.HistoryReceipt {
	user.T.Helper()
	return harness.Decode[api.HistoryReceipt](user.Post("/sessions", session), http.StatusCreated)
}

func deleteSession(user *harness.Client, session object) api.HistoryReceipt {
	user.T.Helper()
	return harness.Decode[api.HistoryReceipt](user.Delete(fmt.Sprint("/sessions/", session["id"])), http.StatusOK)
}

func listTodaysSessions(user *harness.Client) []api.Session {
	user.T.Helper()
	return harness.Fetch[api.SessionList](user, "/sessions?from="+today+"&to="+today).Sessions
}

// getTotals returns the user's daily totals by date.
func getTotals(user *harness.Client) map[string]int {
	user.T.Helper()
	totals := map[string]int{}
	for _, total := range harness.Fetch[api.Stats](user, "/stats?period=fiveYears").DailyTotals {
		totals[total.LocalDate.String()] = total.FocusSec
	}
	return totals
}

func updateProfile(user *harness.Client, fields object) api.User {
	user.T.Helper()
	return harness.Decode[api.User](user.Put("/me", fields), http.StatusOK)
}

// runConcurrently calls send once for each index, all at the same moment, and counts the responses by status.
func runConcurrently(requestCount int, send func(index int) harness.Response) map[int]int {
	statuses := make([]int, requestCount)
	start := make(chan struct{})
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() {
			<-start
			statuses[index] = send(index).Status
		})
	}
	close(start)
	group.Wait()

	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	return countsByStatus
}
