package calendar

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDateInAZoneWithoutMidnight(t *testing.T) {
	transition := time.Date(2026, time.September, 6, 4, 0, 0, 0, time.UTC)
	for instant, expected := range map[time.Time]string{transition.Add(-time.Second): "2026-09-05", transition: "2026-09-06"} {
		date, err := GetDateInZone(instant, "America/Santiago")

		require.NoError(t, err)
		assert.Equal(t, expected, date.Format(time.DateOnly))
	}
}

func TestWeekRunsFromMondayToSunday(t *testing.T) {
	monday := time.Date(2026, time.December, 28, 0, 0, 0, 0, time.UTC)
	for offset := range 7 {
		assert.Equal(t, monday, GetWeekStart(monday.AddDate(0, 0, offset)))
	}
}

func TestZoneAliasesAreAccepted(t *testing.T) {
	for _, name := range []string{"UTC", "Asia/Calcutta", "Etc/GMT+3", "America/Port-au-Prince", "America/Argentina/Buenos_Aires"} {
		_, err := LoadZone(name)
		assert.NoError(t, err)
	}
}
