package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strconv"
	"time"

	"github.com/hibiken/asynq"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/redis/go-redis/v9"
)

const (
	concurrency = 10
	// A user is waiting for the sign-in mail, so the queue is polled more often than asynq's default of 1 s.
	pollInterval  = 200 * time.Millisecond
	maxRetryDelay = 30 * time.Second
	// Every worker runs the scheduler; this window collapses their copies of a periodic job into one.
	uniquenessWindow = time.Minute
)

// Handlers holds the function that performs each job.
type Handlers struct {
	SendCode        func(ctx context.Context, requestID int64) error
	DeleteFiles     func(ctx context.Context) error
	PurgeExpired    func(ctx context.Context) error
	ReconcileTotals func(ctx context.Context) error
}

// Worker processes a queue and schedules the periodic jobs.
type Worker struct {
	RedisOptions redis.Options
	QueueName    string
	Handlers     Handlers
	Logger       *slog.Logger
	Metrics      prometheus.Registerer
}

// Run processes jobs until ctx is done, and then waits for the running ones.
func (w Worker) Run(ctx context.Context) error {
	connector := redisConnector(w.RedisOptions)
	logger := asynqLogger{w.Logger}
	scheduler := asynq.NewScheduler(connector, &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.WarnLevel})
	server := asynq.NewServer(connector, asynq.Config{
		Concurrency:              concurrency,
		Queues:                   map[string]int{w.QueueName: 1},
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: time.Second,
		RetryDelayFunc:           getRetryDelay,
		Logger:                   logger,
		LogLevel:                 asynq.WarnLevel,
	})

	mux := asynq.NewServeMux()
	mux.Use(w.newObserver())
	mux.HandleFunc(typeSendCode, w.handleSendCode)
	for _, periodic := range []struct {
		taskType, schedule string
		handle             func(context.Context) error
	}{
		{typeDeleteFiles, "*/5 * * * *", w.Handlers.DeleteFiles},
		{typePurgeExpired, "7 * * * *", w.Handlers.PurgeExpired},
		{typeReconcileTotals, "23 1 * * *", w.Handlers.ReconcileTotals},
	} {
		mux.HandleFunc(periodic.taskType, func(ctx context.Context, _ *asynq.Task) error { return periodic.handle(ctx) })
		task := asynq.NewTask(periodic.taskType, nil, asynq.Queue(w.QueueName), asynq.MaxRetry(3), asynq.Unique(uniquenessWindow))
		if _, err := scheduler.Register(periodic.schedule, task); err != nil {
			return err
		}
	}

	defer server.Shutdown()
	defer scheduler.Shutdown()
	if err := errors.Join(server.Start(mux), scheduler.Start()); err != nil {
		return err
	}
	<-ctx.Done()
	return nil
}

func (w Worker) handleSendCode(ctx context.Context, task *asynq.Task) error {
	requestID, err := strconv.ParseInt(string(task.Payload()), 10, 64)
	if err != nil {
		return fmt.Errorf("parse request id: %w: %w", err, asynq.SkipRetry)
	}
	return w.Handlers.SendCode(ctx, requestID)
}

// newObserver returns middleware that counts each run and logs each failure.
func (w Worker) newObserver() asynq.MiddlewareFunc {
	runs := promauto.With(w.Metrics).NewCounterVec(
		prometheus.CounterOpts{Name: "salkim_jobs_total", Help: "Job runs by type and result."},
		[]string{"type", "result"})
	return func(next asynq.Handler) asynq.Handler {
		return asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
			err := next.ProcessTask(ctx, task)
			result := "success"
			if err != nil {
				result = "failure"
				w.Logger.Error("job failed", "type", task.Type(), "error", err)
			}
			runs.WithLabelValues(task.Type(), result).Inc()
			return err
		})
	}
}

func getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return min(time.Second<<retryCount, maxRetryDelay)
}
