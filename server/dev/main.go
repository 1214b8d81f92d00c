// Command dev runs the API and the worker in one process, with fakes, sample data and the /dev routes.
// Besides the server's settings it reads SEED=false, which skips the sample data, and CLOCK_START, an RFC 3339 time.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"salkim/server/dev/fake"
	"salkim/server/dev/seed"
	"salkim/server/dev/stack"
	"salkim/server/internal/app"
	"salkim/server/internal/config"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil && !errors.Is(err, context.Canceled) {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) (err error) {
	dependencies, err := startStack(ctx)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, dependencies.Close()) }()

	settings, err := config.Load(dependencies.Environment)
	if err != nil {
		return err
	}
	clock, err := newClock(os.Getenv("CLOCK_START"))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	replica, err := app.New(ctx, settings, clock.Now, logger)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, replica.Close()) }()

	isSeeded := os.Getenv("SEED") != "false"
	if isSeeded {
		if err := seed.Apply(ctx, replica.DB, clock.Now()); err != nil {
			return fmt.Errorf("seed the database: %w", err)
		}
		fmt.Println("Test logins: defne@example.com, kerem@example.com. Sign-in codes are printed here.")
	}
	listener, err := app.Listen(settings.Host, settings.Port)
	if err != nil {
		return fmt.Errorf("%w; set PORT to use another port", err)
	}
	fmt.Printf("Salkım API is listening on %s\n", listener.Addr())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return app.Serve(ctx, listener, newHandler(replica, dependencies.Inbox, clock)) })
	group.Go(func() error { return replica.RunWorker(ctx) })
	if isSeeded {
		group.Go(func() error {
			seed.MaintainPresence(ctx, replica.Presence, logger)
			return nil
		})
	}
	return group.Wait()
}

// newClock returns a clock that runs on from startTime, or shows the real time when startTime is empty.
func newClock(startTime string) (*fake.Clock, error) {
	clock := &fake.Clock{}
	if startTime == "" {
		return clock, nil
	}
	instant, err := time.Parse(time.RFC3339, startTime)
	if err != nil {
		return nil, fmt.Errorf("parse CLOCK_START: %w", err)
	}
	clock.Set(instant)
	return clock, nil
}

func startStack(ctx context.Context) (*stack.Stack, error) {
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return nil, err
	}
	environment := env.ToMap(os.Environ())
	maps.DeleteFunc(environment, func(_, value string) bool { return value == "" })
	return stack.Start(ctx, stack.Options{
		Environment: environment,
		// Keys are random, so several instances can share the directory.
		StorageDirectory: filepath.Join(cacheDirectory, "salkim-dev", "avatars"),
		OnMail: func(recipient string, message fake.Message) {
			fmt.Printf("Mail to %s: %s\n", recipient, message.Subject)
		},
	})
}
