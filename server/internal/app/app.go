// Package app wires the server's packages together. Entry points differ only in the settings and clock they pass.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"salkim/server/internal/account"
	"salkim/server/internal/auth"
	"salkim/server/internal/avatar"
	"salkim/server/internal/config"
	"salkim/server/internal/database"
	"salkim/server/internal/friend"
	"salkim/server/internal/httpapi"
	"salkim/server/internal/job"
	"salkim/server/internal/leaderboard"
	"salkim/server/internal/mail"
	"salkim/server/internal/notice"
	"salkim/server/internal/presence"
	"salkim/server/internal/preset"
	"salkim/server/internal/realtime"
	"salkim/server/internal/session"
)

// App is one replica of the server.
type App struct {
	httpapi.Services
	// Handler serves the API.
	Handler http.Handler
	// MetricsHandler serves the Prometheus metrics.
	MetricsHandler http.Handler

	redis  *redis.Client
	worker job.Worker
}

// New migrates the database and builds a replica. Redis, SMTP and S3 need not be reachable yet. Close releases it.
func New(ctx context.Context, settings config.Config, now func() time.Time, logger *slog.Logger) (*App, error) {
	redisOptions, err := parseRedisURL(settings.Redis.URL)
	if err != nil {
		return nil, err
	}
	sender, err := mail.NewSender(settings.SMTP)
	if err != nil {
		return nil, err
	}
	db, err := database.Open(settings.Database)
	if err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx, db); err != nil {
		return nil, errors.Join(err, database.Close(db))
	}

	registry := prometheus.NewRegistry()
	app := &App{redis: redis.NewClient(new(redisOptions))}
	app.Services = buildServices(settings, db, app.redis, sender, now, logger)
	app.worker = job.Worker{
		RedisOptions: redisOptions,
		QueueName:    settings.Redis.Namespace,
		Logger:       logger,
		Metrics:      registry,
		Handlers: job.Handlers{
			SendCode:        app.Auth.SendCode,
			DeleteFiles:     app.Avatars.DeleteDueFiles,
			PurgeExpired:    app.Auth.PurgeExpired,
			ReconcileTotals: app.Sessions.ReconcileTotals,
		},
	}
	var routerErr, metricsErr error
	app.Handler, routerErr = httpapi.NewRouter(app.Services, httpapi.Options{
		TrustedProxies: settings.TrustedProxies, CORSOrigins: settings.CORSOrigins, Logger: logger, Metrics: registry,
	})
	app.MetricsHandler, metricsErr = newMetricsHandler(registry, db, app.Hub)
	if err := errors.Join(routerErr, metricsErr); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// RunWorker processes background jobs until ctx is done.
func (a *App) RunWorker(ctx context.Context) error {
	return a.worker.Run(ctx)
}

// Close closes the WebSockets and the connection pools. Stop the HTTP server and the worker first.
func (a *App) Close() error {
	a.Hub.Close()
	return errors.Join(a.redis.Close(), database.Close(a.DB))
}

func buildServices(
	settings config.Config, db *gorm.DB, redisClient *redis.Client, sender *mail.Sender, now func() time.Time, logger *slog.Logger,
) httpapi.Services {
	queue := job.NewQueue(redisClient, settings.Redis.Namespace)
	authService := &auth.Service{DB: db, Queue: queue, Mail: sender, Now: now, Secret: []byte(settings.Secret), Limits: settings.CodeLimits}
	avatars := &avatar.Service{DB: db, Bucket: avatar.NewBucket(settings.S3), Queue: queue, Now: now, Logger: logger}
	hub := realtime.StartHub(realtime.Options{
		DB: db, Redis: redisClient, Channel: settings.Redis.Namespace + ":events", Auth: authService, Logger: logger,
	})
	return httpapi.Services{
		DB:          db,
		Hub:         hub,
		Auth:        authService,
		Avatars:     avatars,
		Accounts:    &account.Service{DB: db, Avatars: avatars, Hub: hub},
		Sessions:    &session.Service{DB: db, Hub: hub, Now: now, Logger: logger},
		Presets:     &preset.Service{DB: db},
		Presence:    &presence.Service{DB: db, Hub: hub, Now: now},
		Friends:     &friend.Service{DB: db, Hub: hub, Now: now},
		Leaderboard: &leaderboard.Service{DB: db, Now: now},
		Notices:     &notice.Service{DB: db},
	}
}
