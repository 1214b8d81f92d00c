//go:build unix

package main

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"os"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"salkim/server/api"
)

// historyCounts compares what the server lists with what it acknowledged.
type historyCounts struct {
	kept, deleted, lost, unexpected, dates, wrongTotals int
}

func (r faultRun) verifyMigrations(ctx context.Context) error {
	appliedCount, appliedErr := r.countRows(ctx, "goose_db_version WHERE version_id > 0")
	repeatedCount, repeatedErr := r.countRows(ctx, "(SELECT FROM goose_db_version GROUP BY version_id HAVING count(*) > 1) AS repeated")
	fmt.Printf("Three processes started together: %d migrations applied, %d more than once\n", appliedCount, repeatedCount)
	if repeatedCount > 0 {
		return errors.New("a migration was applied more than once")
	}
	return errors.Join(appliedErr, repeatedErr)
}

// verifyEventRelay requires that an event published on each replica reaches a socket on the other.
func (r faultRun) verifyEventRelay(ctx context.Context) error {
	user, err := r.createAccount(ctx)
	if err != nil {
		return err
	}
	for _, publisher := range []client{user, user.withOtherReplica()} {
		socket, err := publisher.withOtherReplica().openSocket(ctx, publisher)
		if err != nil {
			return err
		}
		if err := socket.Close(); err != nil {
			return err
		}
	}
	return nil
}

func (r faultRun) verifyHistory(ctx context.Context) error {
	path := fmt.Sprintf("/sessions?from=%s&to=%s",
		r.load.historyEnd.Add(-historyLength).Format(time.DateOnly), r.load.historyEnd.Format(time.DateOnly))
	var counts historyCounts
	for _, devices := range r.load.users {
		var list api.SessionList
		var stats api.Stats
		err := errors.Join(
			devices[0].expectStatus(ctx, http.StatusOK, http.MethodGet, path, nil, &list),
			devices[1].expectStatus(ctx, http.StatusOK, http.MethodGet, "/stats?period=year", nil, &stats))
		if err != nil {
			return err
		}
		kept := slices.Concat(devices[0].kept, devices[1].kept)
		counts.deleted += len(devices[0].deleted) + len(devices[1].deleted)
		counts.compareSessions(kept, list.Sessions)
		counts.compareTotals(kept, stats.DailyTotals)
	}
	fmt.Printf("\nSessions: %d acknowledged, %d of them then deleted, %d lost, %d doubled or restored\n",
		counts.kept+counts.deleted, counts.deleted, counts.lost, counts.unexpected)
	fmt.Printf("Daily totals: %d compared, %d wrong\n", counts.dates, counts.wrongTotals)
	if counts.lost+counts.unexpected+counts.wrongTotals > 0 {
		return errors.New("the stored history differs from the acknowledged writes")
	}
	return nil
}

func (c *historyCounts) compareSessions(expected []api.SessionUpload, stored []api.Session) {
	missingIDs := map[uuid.UUID]bool{}
	for _, session := range expected {
		missingIDs[session.ID] = true
	}
	for _, session := range stored {
		if !missingIDs[session.ID] {
			c.unexpected++
		}
		delete(missingIDs, session.ID)
	}
	c.kept += len(expected)
	c.lost += len(missingIDs)
}

// compareTotals computes each total as a set of minutes, independently of the server's range arithmetic.
func (c *historyCounts) compareTotals(sessions []api.SessionUpload, stored []api.DailyTotal) {
	datesByMinute := map[int64]string{}
	for _, session := range sessions {
		for minute := session.StartedAt; minute.Before(session.EndedAt); minute = minute.Add(time.Minute) {
			datesByMinute[minute.Unix()] = session.LocalDate.String()
		}
	}
	differences := map[string]int{}
	for _, date := range datesByMinute {
		differences[date] += 60
	}
	for _, total := range stored {
		differences[total.LocalDate.String()] -= total.FocusSec
	}
	for _, difference := range differences {
		c.dates++
		if difference != 0 {
			c.wrongTotals++
		}
	}
}

// verifyLogs covers the requests that no client waited for, and the error messages of every outage.
func (r faultRun) verifyLogs() error {
	var logs string
	for _, server := range []*process{r.replicas[0], r.replicas[1], r.worker} {
		content, err := os.ReadFile(server.logPath)
		if err != nil {
			return err
		}
		logs += string(content)
	}
	// Every JWT starts with "eyJ", and every avatar key ends in ".jpg".
	for _, forbidden := range []string{`"status":500`, "panic", "@example.com", "eyJ", ".jpg", r.secret} {
		if strings.Contains(logs, forbidden) {
			return fmt.Errorf("a server log contains %q", forbidden)
		}
	}
	fmt.Printf("Logs: %d lines, with no 500, panic, email address, token, avatar key or secret\n", strings.Count(logs, "\n"))
	return nil
}
