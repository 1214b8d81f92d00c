package stack

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// DefaultDatabaseURL applies when DATABASE_URL is not set.
const DefaultDatabaseURL = "postgres://localhost:5432/salkim_dev"

const sqlStateUnknownDatabase = "3D000"

// CreateDatabase creates the database that url names, unless it exists.
func CreateDatabase(ctx context.Context, url string) error {
	connection, err := pgx.Connect(ctx, url)
	if err == nil {
		return connection.Close(ctx)
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok && serverError.Code == sqlStateUnknownDatabase {
		return runOnInstance(ctx, url, "CREATE DATABASE %s")
	}
	return describeConnectError(err)
}

// DropDatabase drops the database that url names and ends its connections.
func DropDatabase(ctx context.Context, url string) error {
	return runOnInstance(ctx, url, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// runOnInstance runs a statement about the database that url names, from the maintenance database.
func runOnInstance(ctx context.Context, url, statementFormat string) error {
	settings, err := pgx.ParseConfig(url)
	if err != nil {
		return describeConnectError(err)
	}
	name := pgx.Identifier{settings.Database}.Sanitize()
	settings.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err != nil {
		return describeConnectError(err)
	}
	_, err = connection.Exec(ctx, fmt.Sprintf(statementFormat, name))
	return errors.Join(err, connection.Close(ctx))
}

// describeConnectError returns one line; pgx reports a line for each address that it tried.
func describeConnectError(err error) error {
	reason := "no server answered"
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		reason = serverError.Message
	} else if _, ok := errors.AsType[*pgconn.ParseConfigError](err); ok {
		reason = "the URL is malformed"
	}
	return fmt.Errorf("cannot connect to PostgreSQL (%s): start it, or set DATABASE_URL, "+
		"for example to postgres://user:password@localhost:5432/salkim_dev", reason)
}
