// Package stack supplies the server's dependencies outside production: a database of its own,
// and a fake for each of Redis, SMTP and S3 whose address is not set.
package stack

import (
	"context"
	"crypto/rand"
	"errors"
	"maps"
	"net/http/httptest"
	"strconv"

	"github.com/alicebob/miniredis/v2"
	"github.com/jackc/pgx/v5"

	"salkim/server/dev/fake"
)

const freeAddress = "127.0.0.1:0"

// Options configures Start.
type Options struct {
	// Environment holds settings, by variable name, that override the stack's own.
	Environment map[string]string
	// StorageDirectory is where the S3 fake keeps its objects.
	StorageDirectory string
	// OnMail, if not nil, is called for each message that the SMTP fake receives.
	OnMail func(recipient string, message fake.Message)
}

// Stack is a running set of dependencies. A fake is nil when Options.Environment names the real service.
type Stack struct {
	// Environment is a complete set of settings for config.Load, or for a `salkim` process.
	Environment map[string]string
	Redis       *miniredis.Miniredis
	Inbox       *fake.Inbox
	Storage     *httptest.Server
}

// Start creates the database if it is missing and starts the fakes. Close stops them.
func Start(ctx context.Context, options Options) (*Stack, error) {
	stack := &Stack{Environment: map[string]string{
		"DATABASE_URL":              DefaultDatabaseURL,
		"DATABASE_MAX_CONNECTIONS":  "8",
		"CORS_ORIGINS":              "*",
		"LOG_LEVEL":                 "warn",
		"SMTP_FROM":                 "Salkım <no-reply@example.com>",
		"CODE_MIN_INTERVAL":         "0s",
		"CODE_LIMIT_PER_EMAIL_HOUR": "10000",
		"CODE_LIMIT_PER_EMAIL_DAY":  "10000",
		"CODE_LIMIT_PER_IP_HOUR":    "100000",
	}}
	maps.Copy(stack.Environment, options.Environment)
	if err := CreateDatabase(ctx, stack.Environment["DATABASE_URL"]); err != nil {
		return nil, err
	}
	if err := errors.Join(stack.loadIdentity(ctx), stack.startRedis(), stack.startInbox(options), stack.startStorage(options)); err != nil {
		return nil, errors.Join(err, stack.Close())
	}
	return stack, nil
}

// Close stops the fakes and keeps the database.
func (s *Stack) Close() error {
	if s.Redis != nil {
		s.Redis.Close()
	}
	if s.Storage != nil {
		s.Storage.Close()
	}
	if s.Inbox != nil {
		return s.Inbox.Close()
	}
	return nil
}

// loadIdentity ties the secret and the Redis namespace to the database. Tokens then survive a restart,
// and stacks that share a real Redis do not take each other's jobs.
func (s *Stack) loadIdentity(ctx context.Context) error {
	connection, err := pgx.Connect(ctx, s.Environment["DATABASE_URL"])
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, `CREATE SCHEMA IF NOT EXISTS dev; CREATE TABLE IF NOT EXISTS dev.secret (value text NOT NULL)`)
	if err != nil {
		return err
	}
	var secret string
	err = connection.QueryRow(ctx, `
		WITH created AS (INSERT INTO dev.secret SELECT $1 WHERE NOT EXISTS (SELECT FROM dev.secret) RETURNING value)
		SELECT value FROM created UNION ALL SELECT value FROM dev.secret`,
		rand.Text()+rand.Text()).Scan(&secret)
	s.setDefault("SECRET_KEY", secret)
	s.setDefault("REDIS_NAMESPACE", connection.Config().Database)
	return err
}

func (s *Stack) startRedis() (err error) {
	if s.Environment["REDIS_URL"] != "" {
		return nil
	}
	if s.Redis, err = miniredis.Run(); err == nil {
		s.Environment["REDIS_URL"] = "redis://" + s.Redis.Addr()
	}
	return err
}

func (s *Stack) startInbox(options Options) (err error) {
	if s.Environment["SMTP_HOST"] != "" {
		return nil
	}
	if s.Inbox, err = fake.StartInbox(fake.InboxOptions{Address: freeAddress, OnMessage: options.OnMail}); err == nil {
		maps.Copy(s.Environment, map[string]string{
			"SMTP_HOST":     s.Inbox.Address.IP.String(),
			"SMTP_PORT":     strconv.Itoa(s.Inbox.Address.Port),
			"SMTP_SECURITY": "none",
			"SMTP_USERNAME": "",
		})
	}
	return err
}

func (s *Stack) startStorage(options Options) (err error) {
	if s.Environment["S3_ENDPOINT"] != "" {
		return nil
	}
	if s.Storage, err = fake.StartStorage(freeAddress, options.StorageDirectory); err == nil {
		maps.Copy(s.Environment, map[string]string{
			"S3_ENDPOINT":          s.Storage.URL,
			"S3_BUCKET":            fake.BucketName,
			"S3_ACCESS_KEY_ID":     "fake",
			"S3_SECRET_ACCESS_KEY": "fake",
		})
	}
	return err
}

func (s *Stack) setDefault(name, value string) {
	if s.Environment[name] == "" {
		s.Environment[name] = value
	}
}
