package job

import (
	"fmt"
	"log/slog"
	"os"

	"github.com/redis/go-redis/v9"
)

// redisConnector implements asynq.RedisConnOpt, so that asynq owns and closes the clients of its worker.
type redisConnector redis.Options

func (c redisConnector) MakeRedisClient() any {
	return redis.NewClient((*redis.Options)(&c))
}

// asynqLogger implements asynq.Logger on slog.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(arguments ...any) { l.logger.Debug(fmt.Sprint(arguments...)) }
func (l asynqLogger) Info(arguments ...any)  { l.logger.Info(fmt.Sprint(arguments...)) }
func (l asynqLogger) Warn(arguments ...any)  { l.logger.Warn(fmt.Sprint(arguments...)) }
func (l asynqLogger) Error(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }

func (l asynqLogger) Fatal(arguments ...any) {
	l.Error(arguments...)
	os.Exit(1)
}
