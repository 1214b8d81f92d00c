// Package harness starts the real application on a database of its own and drives it over HTTP,
// for tests, fault runs and benchmarks.
package harness

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"log/slog"
	"maps"
	"net/http"
	"net/url"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"salkim/server/dev/fake"
	"salkim/server/dev/stack"
	"salkim/server/internal/app"
	"salkim/server/internal/config"
)

// StartTime is where each server's clock starts: a Wednesday, 12:00 in Europe/Istanbul.
var StartTime = time.Date(2027, time.January, 13, 9, 0, 0, 0, time.UTC)

// Server is a replica that serves the API on loopback and runs a worker.
type Server struct {
	*app.App
	URL   string
	Stack *stack.Stack
	Clock *fake.Clock
	Logs  *LogBuffer
	// StorageDirectory has one file for each object of the S3 fake.
	StorageDirectory string

	httpClient *http.Client
	cleanups   []func() error
}

// New starts a server on a new database of the PostgreSQL instance in DATABASE_URL. It uses the Redis in REDIS_URL
// when that is set. settings overrides environment variables by name. Close drops the database.
func New(settings map[string]string) (*Server, error) {
	server, err := newDependencies()
	if err == nil {
		err = server.startApp(settings)
	}
	if err != nil {
		return nil, errors.Join(err, server.Close())
	}
	return server, nil
}

// Start is New for a server that is closed when the test ends.
func Start(t testing.TB, settings map[string]string) *Server {
	t.Helper()
	server := StartDependencies(t)
	require.NoError(t, server.startApp(settings))
	return server
}

// StartDependencies creates the database and the fakes, with no App and no migrations. Add replicas with StartReplica,
// or pass Stack.Environment to a `salkim` process.
func StartDependencies(t testing.TB) *Server {
	t.Helper()
	server, err := newDependencies()
	t.Cleanup(func() { require.NoError(t, server.Close()) })
	require.NoError(t, err)
	return server
}

// StartReplica starts another replica on the dependencies and the clock of s, until the test ends.
func (s *Server) StartReplica(t testing.TB, settings map[string]string) *Server {
	t.Helper()
	replica := &Server{Stack: s.Stack, Clock: s.Clock, StorageDirectory: s.StorageDirectory}
	t.Cleanup(func() { require.NoError(t, replica.Close()) })
	require.NoError(t, replica.startApp(settings))
	return replica
}

// Close stops everything that the server started, in reverse order. A second call does nothing.
func (s *Server) Close() error {
	var err error
	for _, cleanup := range slices.Backward(s.cleanups) {
		err = errors.Join(err, cleanup())
	}
	s.cleanups = nil
	return err
}

// newDependencies returns a server that needs Close even when there is an error.
func newDependencies() (*Server, error) {
	server := &Server{Clock: &fake.Clock{}}
	server.Clock.Set(StartTime)
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), stack.DefaultDatabaseURL))
	if err != nil {
		return server, err
	}
	databaseURL.Path = "/salkim_test_" + strings.ToLower(rand.Text())
	if server.StorageDirectory, err = os.MkdirTemp("", "salkim-storage-"); err != nil {
		return server, err
	}
	server.cleanups = append(server.cleanups, func() error { return os.RemoveAll(server.StorageDirectory) })

	server.Stack, err = stack.Start(context.Background(), stack.Options{
		Environment:      map[string]string{"DATABASE_URL": databaseURL.String(), "REDIS_URL": os.Getenv("REDIS_URL"), "LOG_LEVEL": "info"},
		StorageDirectory: server.StorageDirectory,
	})
	if err != nil {
		return server, err
	}
	dropDatabase := func() error { return stack.DropDatabase(context.Background(), databaseURL.String()) }
	server.cleanups = append(server.cleanups, dropDatabase, server.Stack.Close)
	return server, nil
}

func (s *Server) startApp(overrides map[string]string) error {
	environment := maps.Clone(s.Stack.Environment)
	maps.Copy(environment, overrides)
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	s.Logs = &LogBuffer{}
	logger := slog.New(slog.NewJSONHandler(s.Logs, &slog.HandlerOptions{Level: settings.LogLevel}))
	if s.App, err = app.New(context.Background(), settings, s.Clock.Now, logger); err != nil {
		return err
	}
	s.cleanups = append(s.cleanups, s.App.Close)

	listener, err := app.Listen("127.0.0.1", 0)
	if err != nil {
		return err
	}
	s.httpClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 32}}
	s.URL = "http://" + listener.Addr().String()
	ctx, cancel := context.WithCancel(context.Background())
	results := make(chan error, 2)
	go func() { results <- app.Serve(ctx, listener, s.Handler) }()
	go func() { results <- s.RunWorker(ctx) }()
	s.cleanups = append(s.cleanups, func() error {
		// Shutdown waits 5 s for a connection that was dialed and never used.
		s.httpClient.CloseIdleConnections()
		cancel()
		return errors.Join(<-results, <-results)
	})
	return nil
}
