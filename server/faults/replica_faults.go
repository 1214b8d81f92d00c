//go:build unix

package main

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"syscall"
	"time"

	"github.com/google/uuid"
)

const openWritesClause = `pg_stat_activity
	WHERE state = 'idle in transaction' AND backend_xid IS NOT NULL AND state_change < now() - interval '150 milliseconds'`

// killReplica kills a replica in the middle of a write.
func (r faultRun) killReplica(ctx context.Context) error {
	if err := r.suspendDuringWrite(ctx); err != nil {
		return err
	}
	_ = r.replicas[0].stop(syscall.SIGKILL) // The error only repeats the signal.
	return errors.Join(r.load.waitForProgress(ctx), r.replicas[0].start())
}

func (r faultRun) terminateReplica(ctx context.Context) error {
	if err := r.replicas[1].stop(syscall.SIGTERM); err != nil {
		return fmt.Errorf("expected exit status 0 after SIGTERM: %w", err)
	}
	return errors.Join(r.load.waitForProgress(ctx), r.replicas[1].start())
}

// freezeReplica simulates a host that loses power: its connections stay open, and so does its transaction.
// The user whose row it locked must still get a write through on the other replica.
func (r faultRun) freezeReplica(ctx context.Context) error {
	if err := r.suspendDuringWrite(ctx); err != nil {
		return err
	}
	return errors.Join(r.load.waitForProgress(ctx), r.replicas[0].command.Process.Signal(syscall.SIGCONT))
}

// suspendDuringWrite leaves the first replica stopped at a moment when it holds a user's row lock.
func (r faultRun) suspendDuringWrite(ctx context.Context) error {
	// The paced load leaves the replica idle most of the time, so one user also writes without a pause.
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	go func() {
		for ctx.Err() == nil {
			// Deleting an unknown id changes no total, so its outcome does not matter.
			_, _ = r.load.users[0][0].send(ctx, http.MethodDelete, "/sessions/"+uuid.NewString(), nil)
		}
	}()
	replica := r.replicas[0].command.Process
	return waitUntil(ctx, "the replica is stopped inside a transaction", func() error {
		if err := errors.Join(replica.Signal(syscall.SIGSTOP), sleep(ctx, 200*time.Millisecond)); err != nil {
			return err
		}
		openCount, err := r.countRows(ctx, openWritesClause)
		if openCount > 0 {
			return nil
		}
		return errors.Join(errors.New("no transaction is open"), err, replica.Signal(syscall.SIGCONT))
	})
}
