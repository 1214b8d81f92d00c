// Package job runs background work through asynq. A payload is at most an identifier, and every job is idempotent.
package job

import (
	"context"
	"strconv"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	typeSendCode        = "send_code"
	typeDeleteFiles     = "delete_files"
	typePurgeExpired    = "purge_expired"
	typeReconcileTotals = "reconcile_totals"

	enqueueTimeout  = 2 * time.Second
	sendCodeTimeout = 30 * time.Second
	// With getRetryDelay, the retries span about 10 minutes.
	sendCodeRetryCount = 23
)

// Queue enqueues jobs. Call it after the commit: asynq cannot join a SQL transaction.
type Queue struct {
	client *asynq.Client
	name   string
}

// NewQueue returns the queue with the given name.
func NewQueue(client *redis.Client, name string) *Queue {
	return &Queue{client: asynq.NewClientFromRedisClient(client), name: name}
}

// EnqueueSendCode schedules the mail for a row of code_requests.
func (q *Queue) EnqueueSendCode(ctx context.Context, requestID int64) error {
	task := asynq.NewTask(typeSendCode, strconv.AppendInt(nil, requestID, 10))
	return q.enqueue(ctx, task, asynq.MaxRetry(sendCodeRetryCount), asynq.Timeout(sendCodeTimeout))
}

// EnqueueDeleteFiles runs the periodic file deletion ahead of its schedule.
func (q *Queue) EnqueueDeleteFiles(ctx context.Context) error {
	return q.enqueue(ctx, asynq.NewTask(typeDeleteFiles, nil), asynq.MaxRetry(3))
}

func (q *Queue) enqueue(ctx context.Context, task *asynq.Task, options ...asynq.Option) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	_, err := q.client.EnqueueContext(ctx, task, append(options, asynq.Queue(q.name))...)
	return err
}
