//go:build unix

// Command faults runs two production replicas and a worker under upload load, while it stops each of them and each
// of their dependencies in turn. It starts every instance itself, on loopback. See docs/reliability.md.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	"time"
)

const (
	runTimeout  = 6 * time.Minute
	waitTimeout = 45 * time.Second
	// How long the load runs during a fault, and again after the recovery.
	loadDuration = 3 * time.Second
)

// faultRun is the state that the scenarios share.
type faultRun struct {
	*cluster
	load *load
}

func main() {
	if err := runFaults(); err != nil {
		fmt.Fprintln(os.Stderr, "FAIL:", err)
		os.Exit(1)
	}
	fmt.Println("PASS")
}

func runFaults() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()

	directory, err := os.MkdirTemp("", "salkim-faults-")
	if err != nil {
		return err
	}
	run := faultRun{cluster: &cluster{directory: directory}}
	defer func() {
		run.stop()
		if err != nil {
			err = fmt.Errorf("%w\nthe logs are in %s", err, directory)
		} else {
			err = os.RemoveAll(directory)
		}
	}()
	if err := run.start(ctx); err != nil {
		return err
	}
	if err := run.verifyMigrations(ctx); err != nil {
		return err
	}
	if run.load, err = startLoad(ctx, run.cluster); err != nil {
		return err
	}
	err = run.runScenarios(ctx)
	run.load.stop()
	if err != nil {
		return err
	}
	return errors.Join(run.verifyHistory(ctx), run.verifyLogs())
}

// waitUntil repeats check until it succeeds, and returns its last error after waitTimeout.
func waitUntil(ctx context.Context, description string, check func() error) error {
	ctx, cancel := context.WithTimeout(ctx, waitTimeout)
	defer cancel()
	for {
		err := check()
		if err == nil {
			return nil
		}
		if sleep(ctx, 50*time.Millisecond) != nil {
			return fmt.Errorf("timed out waiting until %s: %w", description, err)
		}
	}
}

func sleep(ctx context.Context, duration time.Duration) error {
	select {
	case <-ctx.Done():
		return ctx.Err()
	case <-time.After(duration):
		return nil
	}
}

// runSteps stops at the first step that fails.
func runSteps(ctx context.Context, steps ...func(context.Context) error) error {
	for _, step := range steps {
		if err := step(ctx); err != nil {
			return err
		}
	}
	return nil
}
