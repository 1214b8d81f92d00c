package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
)

const redisDialTimeout = time.Second

// go-redis has one logger per process, which by default prints unstructured lines.
func init() {
	redis.SetLogger(redisLogger{})
}

// redisLogger logs at debug level, because each failure is also returned to a caller that logs it.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	slog.DebugContext(ctx, fmt.Sprintf(format, arguments...))
}

// parseRedisURL returns options that fail fast, so that an outage delays no request for long.
func parseRedisURL(url string) (redis.Options, error) {
	options, err := redis.ParseURL(url)
	if err != nil {
		// The parser's error can quote the password.
		return redis.Options{}, errors.New("REDIS_URL is not a valid redis:// or rediss:// URL")
	}
	options.DialTimeout = redisDialTimeout
	options.DialerRetries = 1
	options.ContextTimeoutEnabled = true
	return *options, nil
}
