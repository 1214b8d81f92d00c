package seed

import (
	"encoding/binary"
	"math"
	"math/rand/v2"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"salkim/server/internal/calendar"
)

// workBlock is a session, with its start as an offset from local midnight.
type workBlock struct {
	start, length time.Duration
	// presetName is empty for a Pomodoro block.
	presetName string
}

// sessionColumns holds one slice per column, for a single INSERT over unnest.
type sessionColumns struct {
	userIDs, ids, presetIDs [][16]byte
	presetNames             []string
	dates, starts, ends     []time.Time
}

const insertSessionsSQL = `
	INSERT INTO sessions (user_id, id, mode, preset_id, preset_name, started_at, ended_at, focus_sec, local_date,
	                      source, time_zone, intervals)
	SELECT user_id, block.id, CASE WHEN preset_name = '' THEN 'pomodoro' ELSE 'custom' END,
	       CASE WHEN preset_name <> '' THEN preset_id END, nullif(preset_name, ''), started_at, ended_at,
	       extract(epoch FROM ended_at - started_at), local_date, 'live', $8, tstzmultirange(tstzrange(started_at, ended_at))
	FROM unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::text[], $5::date[], $6::timestamptz[], $7::timestamptz[])
	    AS block (user_id, id, preset_id, preset_name, local_date, started_at, ended_at)
	JOIN users ON users.id = user_id`

const updateTotalsSQL = `
	WITH updated AS (
	    INSERT INTO daily_totals (user_id, local_date, focus_sec, last_ended_at)
	    SELECT user_id, local_date, total.focus_sec, total.last_ended_at
	    FROM (SELECT DISTINCT user_id, local_date FROM sessions WHERE local_date > $1) AS day,
	         compute_daily_total(user_id, local_date) AS total
	    ON CONFLICT (user_id, local_date) DO UPDATE SET focus_sec = excluded.focus_sec, last_ended_at = excluded.last_ended_at
	    RETURNING user_id)
	UPDATE users SET history_version = history_version + 1 WHERE id IN (SELECT user_id FROM updated)`

// createHistory adds the sessions of the dates after lastRunDate. now is in the accounts' zone.
func createHistory(tx *gorm.DB, lastRunDate, now time.Time) error {
	var columns sessionColumns
	today := calendar.GetDate(now)
	for _, sample := range listAccounts() {
		for daysAgo := range sample.historyDays {
			if date := today.AddDate(0, 0, -daysAgo); date.After(lastRunDate) {
				columns.addDay(sample, date, planDay(sample, date, daysAgo), now)
			}
		}
	}
	err := tx.Exec(insertSessionsSQL, columns.userIDs, columns.ids, columns.presetIDs, columns.presetNames,
		columns.dates, columns.starts, columns.ends, zoneName).Error
	if err != nil {
		return err
	}
	if err := tx.Exec(`ANALYZE sessions`).Error; err != nil {
		return err
	}
	return tx.Exec(updateTotalsSQL, lastRunDate).Error
}

// addDay adds the blocks that have ended by now. Today's are moved earlier, so that it has focus at any hour.
func (c *sessionColumns) addDay(sample account, date time.Time, blocks []workBlock, now time.Time) {
	if len(blocks) == 0 {
		return
	}
	midnight := time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, now.Location())
	last := blocks[len(blocks)-1]
	overrun := midnight.Add(last.start + last.length + 10*time.Minute).Sub(now).Round(time.Minute)
	shift := min(max(overrun, 0), blocks[0].start)
	for index, block := range blocks {
		startedAt := midnight.Add(block.start - shift)
		endedAt := startedAt.Add(block.length)
		if endedAt.After(now) || endedAt.After(midnight.Add(calendar.Day)) {
			return
		}
		c.userIDs = append(c.userIDs, sample.getID())
		c.ids = append(c.ids, deriveID("session", date.Format(time.DateOnly), strconv.Itoa(index)))
		c.presetIDs = append(c.presetIDs, deriveID("preset", block.presetName))
		c.presetNames = append(c.presetNames, block.presetName)
		c.dates, c.starts, c.ends = append(c.dates, date), append(c.starts, startedAt), append(c.ends, endedAt)
	}
}

// planDay returns the work blocks of one date in order, with varied modes, gaps and early stops.
func planDay(sample account, date time.Time, daysAgo int) []workBlock {
	random := newRandom(deriveID("day", sample.username, date.Format(time.DateOnly)))
	blocks := make([]workBlock, countBlocks(sample, date, daysAgo, random))
	start := 8*time.Hour + time.Duration(random.IntN(150))*time.Minute
	for index := range blocks {
		block := workBlock{start: start, length: 25 * time.Minute}
		if len(sample.presets) > 0 && random.IntN(3) == 0 {
			plan := sample.presets[random.IntN(len(sample.presets))]
			block.presetName, block.length = plan.name, time.Duration(plan.workMin)*time.Minute
		}
		if !sample.isUniform && random.IntN(8) == 0 {
			block.length -= time.Duration(60+random.IntN(900)) * time.Second
		}
		blocks[index] = block
		start += block.length + 5*time.Minute
		if index%3 == 2 {
			start += time.Duration(20+random.IntN(100)) * time.Minute
		}
	}
	return blocks
}

// countBlocks models lighter weekends, a summer low, days off and a habit that grows over the years.
func countBlocks(sample account, date time.Time, daysAgo int, random *rand.Rand) int {
	if sample.isUniform {
		return sample.blocksPerDay
	}
	isInStreak := daysAgo < sample.streakDays
	endsStreak := sample.streakDays > 0 && daysAgo == sample.streakDays
	if endsStreak || (!isInStreak && random.IntN(7) == 0) {
		return 0
	}
	intensity := (0.5 + random.Float64()) * (1 - 0.5*float64(daysAgo)/fiveYearsInDays)
	intensity *= 0.85 + 0.25*math.Cos(2*math.Pi*float64(date.YearDay()-30)/365)
	if date.Weekday() == time.Saturday || date.Weekday() == time.Sunday {
		intensity *= 0.6
	}
	return max(1, int(math.Round(intensity*float64(sample.blocksPerDay))))
}

func newRandom(seed uuid.UUID) *rand.Rand {
	return rand.New(rand.NewPCG(binary.BigEndian.Uint64(seed[:8]), binary.BigEndian.Uint64(seed[8:])))
}
