//go:build unix

package main

import (
	"context"
	"errors"
	"fmt"
	"time"
)

type scenario struct {
	name string
	// run causes the fault, checks the behavior during it, ends it and checks the recovery.
	run func(context.Context) error
	// The outcomes that a session write may have, besides 200 and 201.
	allowedFailures []string
}

// runScenarios prints one line for each scenario, and stops at the first violation.
func (r faultRun) runScenarios(ctx context.Context) error {
	fmt.Printf("\n%-28s %8s %8s %8s %12s\n", "Fault", "seconds", "2xx", "503", "no response")
	for _, current := range []scenario{
		{"none", r.load.waitForProgress, nil},
		{"replica: SIGKILL", r.killReplica, []string{outcomeNoResponse}},
		{"replica: large avatars", r.uploadLargeAvatars, nil},
		{"replica: SIGTERM", r.terminateReplica, []string{outcomeNoResponse}},
		{"replica: frozen with a lock", r.freezeReplica, []string{outcomeNoResponse, outcomeUnavailable}},
		{"PostgreSQL: restart", r.restartPostgres, []string{outcomeUnavailable}},
		{"PostgreSQL: crash", r.crashPostgres, []string{outcomeUnavailable}},
		{"Redis: SIGKILL", r.killRedis, nil},
		{"SMTP: stopped", r.stopInbox, nil},
		{"S3: stopped", r.stopStorage, nil},
	} {
		startedAt := time.Now()
		err := runSteps(ctx, current.run, r.waitUntilReady, r.load.waitForProgress, r.verifyEventRelay)
		counts := r.load.outcomes.takeCounts()
		fmt.Printf("%-28s %8.0f %8d %8d %12d\n", current.name, time.Since(startedAt).Seconds(),
			counts["200"]+counts["201"], counts[outcomeUnavailable], counts[outcomeNoResponse])
		if err := errors.Join(err, checkOutcomes(counts, current.allowedFailures...)); err != nil {
			return fmt.Errorf("%s: %w", current.name, err)
		}
	}
	return nil
}
