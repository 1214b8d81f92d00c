// Command salkim is the production server. Its settings come from the environment; see docs/deployment.md.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"salkim/server/internal/app"
	"salkim/server/internal/config"
	"salkim/server/internal/database"
)

const usage = `Usage: salkim COMMAND

  serve     serve the API
  worker    send mail and run the periodic jobs
  migrate   apply the pending migrations and exit`

var logLevel slog.LevelVar

func main() {
	commands := map[string]func(context.Context) error{"serve": runServer, "worker": runWorker, "migrate": runMigrations}
	if len(os.Args) != 2 || commands[os.Args[1]] == nil {
		fmt.Fprintln(os.Stderr, usage)
		os.Exit(2)
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: &logLevel})))

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := commands[os.Args[1]](ctx)
	stop()
	if err != nil {
		slog.Error("command failed", "command", os.Args[1], "error", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	return runReplica(ctx, func(ctx context.Context, replica *app.App, settings config.Config) error {
		return listenAndServe(ctx, "api", settings.Host, settings.Port, replica.Handler)
	})
}

func runWorker(ctx context.Context) error {
	return runReplica(ctx, func(ctx context.Context, replica *app.App, _ config.Config) error {
		return replica.RunWorker(ctx)
	})
}

func runMigrations(ctx context.Context) error {
	settings, err := config.LoadDatabase(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	db, err := database.Open(settings)
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, db), database.Close(db))
}

// runReplica runs role beside the metrics listener, until ctx is done or either fails.
func runReplica(ctx context.Context, role func(context.Context, *app.App, config.Config) error) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logLevel.Set(settings.LogLevel)
	replica, err := app.New(ctx, settings, func() time.Time { return time.Now().UTC() }, slog.Default())
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return role(ctx, replica, settings) })
	group.Go(func() error {
		return listenAndServe(ctx, "metrics", settings.MetricsHost, settings.MetricsPort, replica.MetricsHandler)
	})
	return errors.Join(group.Wait(), replica.Close())
}

func listenAndServe(ctx context.Context, name, host string, port uint16, handler http.Handler) error {
	listener, err := app.Listen(host, port)
	if err != nil {
		return err
	}
	slog.Info("listening", "listener", name, "address", listener.Addr().String())
	return app.Serve(ctx, listener, handler)
}
