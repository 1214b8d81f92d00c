package test

import (
	"errors"
	"fmt"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

// listStandings returns "rank displayName focusSec" for each entry.
func listStandings(viewer *harness.Client, period string) []string {
	viewer.T.Helper()
	var standings []string
	for _, entry := range harness.Fetch[api.Leaderboard](viewer, "/leaderboard?period="+period).Entries {
		standings = append(standings, fmt.Sprintf("%d %s %d", entry.Rank, entry.User.DisplayName, entry.FocusSec))
	}
	return standings
}

// createGroup returns one user for each name. The first is a friend of all the others.
func createGroup(t *testing.T, names ...string) []*harness.Client {
	users := []*harness.Client{shared.CreateUser(t)}
	for range names[1:] {
		users = append(users, createFriend(users[0]))
	}
	for index, name := range names {
		updateProfile(users[index], object{"displayName": name})
	}
	return users
}

func TestLeaderboardRanksByExactSeconds(t *testing.T) {
	t.Parallel()
	users := createGroup(t, "Ada", "Bora", "Cem")
	uploadSession(users[0], buildSession(today+" 06:00", 7200))
	uploadSession(users[1], buildSession(today+" 08:00", 7201))

	assert.Equal(t, []string{"1 Bora 7201", "2 Ada 7200", "3 Cem 0"}, listStandings(users[0], "day"))
}

func TestPeriodsAreTodayTheWeekFromMondayAndTheMonth(t *testing.T) {
	t.Parallel()
	user := createGroup(t, "Ada")[0]
	for date, focusSec := range map[string]int{today: 1, "2027-01-11": 10, "2027-01-10": 100, "2027-01-01": 1000, "2026-12-31": 10000} {
		uploadSession(user, buildSession(date+" 06:00", focusSec))
	}

	for period, expected := range map[string]string{"day": "1 Ada 1", "week": "1 Ada 11", "month": "1 Ada 1111"} {
		assert.Equal(t, []string{expected}, listStandings(user, period))
	}
}

func TestEachUserIsCountedInTheirOwnDate(t *testing.T) {
	t.Parallel()
	users := createGroup(t, "Istanbul", "Samoa")
	updateProfile(users[1], object{"timeZone": "Pacific/Pago_Pago"})
	for _, user := range users {
		uploadSession(user, buildSession("2027-01-12 20:00", 600))
	}

	assert.Equal(t, []string{"1 Samoa 600", "2 Istanbul 0"}, listStandings(users[0], "day"))
}

func TestTieGoesToTheEarlierLastSession(t *testing.T) {
	t.Parallel()
	users := createGroup(t, "Ada", "Zeynep")
	uploadSession(users[0], buildSession(today+" 06:00", 600))
	uploadSession(users[0], buildSession(today+" 11:00", 600))
	uploadSession(users[1], buildSession(today+" 09:00", 1200))

	assert.Equal(t, []string{"1 Zeynep 1200", "2 Ada 1200"}, listStandings(users[0], "day"))
}

func TestRemainingTiesSortByNameInTheViewersLanguage(t *testing.T) {
	t.Parallel()
	viewer := createGroup(t, "zeynep", "Çağla", "Cem")[0]

	assert.Equal(t, []string{"1 Çağla 0", "2 Cem 0", "3 zeynep 0"}, listStandings(viewer, "day"))
	updateProfile(viewer, object{"language": "tr"})
	assert.Equal(t, []string{"1 Cem 0", "2 Çağla 0", "3 zeynep 0"}, listStandings(viewer, "day"))
}

func TestQueryCountDoesNotDependOnTheFriendCount(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, nil)
	var queryCount atomic.Int64
	countQuery := func(*gorm.DB) { queryCount.Add(1) }
	callbacks := server.DB.Callback()
	require.NoError(t, errors.Join(
		callbacks.Query().Register("count", countQuery), callbacks.Row().Register("count", countQuery), callbacks.Raw().Register("count", countQuery)))

	for _, friendCount := range []int{2, 200} {
		user := server.CreateUser(t)
		insertFriends(user, friendCount)

		// Each count includes the token check.
		queryCount.Store(0)
		assert.Len(t, listFriends(user).Friends, friendCount)
		assert.EqualValues(t, 2, queryCount.Swap(0))
		assert.Len(t, listStandings(user, "month"), friendCount+1)
		assert.EqualValues(t, 3, queryCount.Load())
	}
}
