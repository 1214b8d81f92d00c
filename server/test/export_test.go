package test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"salkim/server/dev/harness"
)

func exportRecords(user *harness.Client) [][]string {
	content, hasByteOrderMark := bytes.CutPrefix(user.Get("/me/export").Expect(http.StatusOK).Body, []byte("\uFEFF"))
	require.True(user.T, hasByteOrderMark)
	records, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(user.T, err)
	return records
}

func TestExportShowsLocalTimesAndTurkishLetters(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	session := mergeFields(buildSession(today+" 10:00", 1500), object{"mode": "custom", "presetName": `Çalışma, "İkinci"`})
	uploadSession(user, session)

	assert.Equal(t, [][]string{
		{"date", "start", "end", "time_zone", "focus_seconds", "mode", "preset_name", "source", "id"},
		{today, today + " 10:00:00", today + " 10:25:00", "Europe/Istanbul", "1500", "custom", `Çalışma, "İkinci"`, "live", session["id"].(string)},
	}, exportRecords(user))
}

func TestPresetNameNeverBecomesAFormula(t *testing.T) {
	t.Parallel()
	for name, expectedCell := range map[string]string{
		"=1+1": "'=1+1", "+1": "'+1", "-1": "'-1", "@SUM(A1)": "'@SUM(A1)", "a;=1+1": "a;'=1+1", "a-b": "a-b",
	} {
		user := shared.CreateUser(t)
		uploadSession(user, mergeFields(buildSession(today+" 10:00", 60), object{"presetName": name}))

		assert.Equal(t, expectedCell, exportRecords(user)[1][6])
	}
}

func TestExportHasEachSessionOnceAcrossPages(t *testing.T) {
	t.Parallel()
	const sessionCount = 4001
	user := shared.CreateUser(t)
	// Equal start times put ties on the page boundaries.
	shared.Exec(t, `
		INSERT INTO sessions (user_id, id, mode, started_at, ended_at, focus_sec, local_date, source, time_zone, intervals)
		SELECT $1, gen_random_uuid(), 'pomodoro', day, day + interval '1 minute', 60, day, 'live', 'UTC', '{}'
		FROM (SELECT date '2021-01-01' + number / 7 AS day FROM generate_series(1, $2) AS number) AS days`,
		user.ID, sessionCount)

	records := exportRecords(user)[1:]

	ids := map[string]bool{}
	for _, record := range records {
		ids[record[8]] = true
	}
	assert.Equal(t, []int{sessionCount, sessionCount}, []int{len(records), len(ids)})
}
