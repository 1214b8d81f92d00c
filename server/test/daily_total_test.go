package test

import (
	"errors"
	"flag"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

func init() {
	// A fixed seed keeps the property tests reproducible. The -rapid.seed flag overrides it.
	if err := errors.Join(flag.Set("rapid.seed", "1"), flag.Set("rapid.checks", "25")); err != nil {
		panic(err)
	}
}

// The model counts distinct minutes, independently of the server's range arithmetic.
func TestDailyTotalIsTheUnionOfTheRemainingSessions(t *testing.T) {
	t.Parallel()
	type span struct{ firstMinute, minuteCount int }
	rapid.Check(t, func(property *rapid.T) {
		user := shared.CreateUser(t)
		spans := rapid.SliceOfN(rapid.Custom(func(property *rapid.T) span {
			return span{rapid.IntRange(0, 59).Draw(property, "firstMinute"), rapid.IntRange(1, 40).Draw(property, "minuteCount")}
		}), 2, 6).Draw(property, "spans")
		sessions := make([]object, len(spans))
		for index, current := range spans {
			sessions[index] = buildSession(fmt.Sprintf("%s 08:%02d", today, current.firstMinute), 60*current.minuteCount)
		}

		isUploaded, isDeleted := map[int]bool{}, map[int]bool{}
		for range 10 {
			index := rapid.IntRange(0, len(spans)-1).Draw(property, "index")
			if rapid.IntRange(0, 3).Draw(property, "operation") == 3 {
				isDeleted[index] = true
				deleteSession(user, sessions[index])
			} else {
				isUploaded[index] = true
				require.Less(property, user.Post("/sessions", sessions[index]).Status, http.StatusMultipleChoices)
			}
		}

		focusedMinutes := map[int]bool{}
		for index, current := range spans {
			for offset := range current.minuteCount {
				if isUploaded[index] && !isDeleted[index] {
					focusedMinutes[current.firstMinute+offset] = true
				}
			}
		}
		require.Equal(property, 60*len(focusedMinutes), getTotals(user)[today])
	})
}

func TestReconciliationCorrectsOnlyWrongTotals(t *testing.T) {
	t.Parallel()
	damaged, intact := shared.CreateUser(t), shared.CreateUser(t)
	uploadSession(damaged, buildSession(today+" 10:00", 1500))
	uploadSession(intact, buildSession(today+" 10:00", 1500))
	shared.Exec(t, `UPDATE daily_totals SET local_date = local_date - 1 WHERE user_id = $1`, damaged.ID)

	require.NoError(t, shared.Sessions.ReconcileTotals(t.Context()))

	assert.Equal(t, map[string]int{today: 1500}, getTotals(damaged))
	assert.EqualValues(t, 1, harness.Fetch[api.Stats](intact, "/stats?period=day").HistoryVersion)
}
