package session

import (
	"context"
	"encoding/csv"
	"io"
	"regexp"
	"strconv"
	"time"

	"github.com/google/uuid"

	"salkim/server/api"
	"salkim/server/internal/calendar"
	"salkim/server/internal/database"
)

const (
	exportPageSize = 2000
	// Without it, Excel reads the file in the system's code page.
	byteOrderMark = "\uFEFF"
)

var (
	exportHeader = []string{"date", "start", "end", "time_zone", "focus_seconds", "mode", "preset_name", "source", "id"}
	// A spreadsheet whose list separator is the semicolon, as in Turkish, starts a new cell after one.
	formulaStartPattern = regexp.MustCompile(`(^|;)([\s"]*[=+\-@])`)
)

const selectExportPageSQL = `
	SELECT local_date, started_at, id, ended_at, time_zone, focus_sec, mode, coalesce(preset_name, ''), source
	FROM sessions
	WHERE user_id = $1 AND local_date >= $2 AND (local_date, started_at, id) > ($2, $3, $4)
	ORDER BY local_date, started_at, id
	LIMIT $5`

// ExportSessions writes all of the user's sessions as CSV, oldest first. It reads a page at a time, so a slow
// client holds no database connection. Nothing is written before the first page has been read.
func (s *Service) ExportSessions(ctx context.Context, userID uuid.UUID, output io.Writer) error {
	var cursor api.Session
	records, err := s.readExportPage(ctx, userID, &cursor)
	if err != nil {
		return err
	}
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	if err := writer.Write(exportHeader); err != nil {
		return err
	}
	for {
		if err := writer.WriteAll(records); err != nil || len(records) < exportPageSize {
			return err
		}
		if records, err = s.readExportPage(ctx, userID, &cursor); err != nil {
			return err
		}
	}
}

// readExportPage returns the records that follow cursor, and leaves cursor on the last of them.
func (s *Service) readExportPage(ctx context.Context, userID uuid.UUID, cursor *api.Session) ([][]string, error) {
	var records [][]string
	var presetName string
	query := s.DB.WithContext(ctx).Raw(selectExportPageSQL, userID, cursor.LocalDate.Time, cursor.StartedAt, cursor.ID, exportPageSize)
	destinations := []any{
		&cursor.LocalDate.Time, &cursor.StartedAt, &cursor.ID, &cursor.EndedAt, &cursor.TimeZone,
		&cursor.FocusSec, &cursor.Mode, &presetName, &cursor.Source,
	}
	err := database.ForEachRow(query, destinations, func() error {
		zone, err := calendar.LoadZone(cursor.TimeZone)
		if err != nil {
			return err
		}
		records = append(records, []string{
			cursor.LocalDate.String(),
			cursor.StartedAt.In(zone).Format(time.DateTime),
			cursor.EndedAt.In(zone).Format(time.DateTime),
			cursor.TimeZone,
			strconv.Itoa(cursor.FocusSec),
			string(cursor.Mode),
			formulaStartPattern.ReplaceAllString(presetName, "$1'$2"),
			string(cursor.Source),
			cursor.ID.String(),
		})
		return nil
	})
	return records, err
}
