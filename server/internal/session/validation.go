package session

import (
	"strings"
	"time"

	"salkim/server/api"
	"salkim/server/internal/apperror"
	"salkim/server/internal/calendar"
	"salkim/server/internal/preset"
)

const (
	maxClockLead         = 5 * time.Minute
	intervalSumTolerance = time.Second
	minUTCOffset         = -12 * time.Hour
	maxUTCOffset         = 14 * time.Hour
)

var earliestStart = time.Date(2020, time.January, 1, 0, 0, 0, 0, time.UTC)

// buildSession fills in the optional fields of upload and applies the rules that the schema cannot express.
func buildSession(upload api.SessionUpload, profileZone string, now time.Time) (api.Session, error) {
	session := api.Session{
		ID:        upload.ID,
		Mode:      upload.Mode,
		PresetID:  upload.PresetID,
		StartedAt: upload.StartedAt.UTC(),
		EndedAt:   upload.EndedAt.UTC(),
		FocusSec:  upload.FocusSec,
		LocalDate: upload.LocalDate,
		Source:    upload.Source,
		TimeZone:  profileZone,
		Intervals: []api.Interval{{StartedAt: upload.StartedAt, EndedAt: upload.StartedAt.Add(toDuration(upload.FocusSec))}},
	}
	if upload.TimeZone != nil {
		session.TimeZone = *upload.TimeZone
	}
	if upload.Intervals != nil {
		session.Intervals = *upload.Intervals
	}
	if upload.PresetName != nil && strings.TrimSpace(*upload.PresetName) != "" {
		name, ok := preset.NormalizeName(*upload.PresetName)
		if !ok {
			return session, newInvalidSession("presetName", preset.NameRule)
		}
		session.PresetName = &name
	}
	return session, validateSession(session, now)
}

func validateSession(session api.Session, now time.Time) error {
	if _, err := calendar.LoadZone(session.TimeZone); err != nil {
		return newInvalidSession("timeZone", "must be an IANA zone name")
	}
	if session.StartedAt.Before(earliestStart) {
		return newInvalidSession("startedAt", "must be in 2020 or later")
	}
	if toDuration(session.FocusSec) > session.EndedAt.Sub(session.StartedAt) {
		return newInvalidSession("focusSec", "must not exceed endedAt - startedAt")
	}
	if session.LocalDate.Before(calendar.GetDate(session.StartedAt.Add(minUTCOffset))) ||
		session.LocalDate.After(calendar.GetDate(session.StartedAt.Add(maxUTCOffset))) {
		return newInvalidSession("localDate", "must be the date of startedAt at a UTC offset from -12 to +14 hours")
	}
	if err := validateIntervals(session); err != nil {
		return err
	}
	// The app retries clock_ahead, so it is reported only for a session that waiting makes valid.
	if session.EndedAt.After(now.Add(maxClockLead)) {
		return apperror.NewForField(api.ErrorCodeClockAhead, "endedAt", "is more than 5 minutes ahead of the server's clock")
	}
	return nil
}

func validateIntervals(session api.Session) error {
	var sum time.Duration
	previousEnd := session.StartedAt
	for _, interval := range session.Intervals {
		if interval.StartedAt.Before(previousEnd) || interval.EndedAt.Before(interval.StartedAt) || interval.EndedAt.After(session.EndedAt) {
			return newInvalidSession("intervals", "must be ordered, disjoint and between startedAt and endedAt")
		}
		// The cap keeps the sum from overflowing; a capped interval fails the comparison below anyway.
		sum += min(interval.EndedAt.Sub(interval.StartedAt), calendar.Day)
		previousEnd = interval.EndedAt
	}
	if sum == 0 || (sum-toDuration(session.FocusSec)).Abs() > intervalSumTolerance {
		return newInvalidSession("intervals", "must sum to focusSec within 1 second")
	}
	return nil
}

func newInvalidSession(field, rule string) error {
	return apperror.NewForField(api.ErrorCodeInvalidSession, field, "%s", rule)
}

func toDuration(seconds int) time.Duration {
	return time.Duration(seconds) * time.Second
}
