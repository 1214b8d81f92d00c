package httpapi

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"salkim/server/internal/auth"
)

// newObserver returns the middleware that logs and times each request.
// It records the route's pattern and never the URL, which can hold a username, a device token or an avatar key.
func newObserver(logger *slog.Logger, metrics prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "salkim_http_request_duration_seconds",
		Help:    "HTTP request duration by route and status.",
		Buckets: []float64{.001, .0025, .005, .01, .025, .05, .1, .25, 1, 5},
	}, []string{"route", "status"})

	record := func(c *gin.Context, startedAt time.Time) {
		duration := time.Since(startedAt)
		route := "unmatched"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		durations.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(duration.Seconds())

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("route", route),
			slog.Int("status", c.Writer.Status()),
			slog.Float64("duration_ms", float64(duration.Microseconds())/1000),
		}
		if caller, ok := c.Get(callerKey{}); ok {
			attributes = append(attributes, slog.String("user_id", caller.(auth.Caller).UserID.String()))
		}
		if failure := c.Errors.Last(); failure != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", failure.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
	return func(c *gin.Context) {
		defer record(c, time.Now())
		c.Next()
	}
}

// recoverPanic answers a panic with a 500. gin.Recovery would swallow http.ErrAbortHandler and log the request's URL.
func recoverPanic(c *gin.Context) {
	defer func() {
		recovered := recover()
		if err, ok := recovered.(error); ok && errors.Is(err, http.ErrAbortHandler) {
			panic(err)
		}
		if recovered != nil {
			writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}
