package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// Prefixes of the SQLSTATE codes after which a retry may succeed.
var transientStates = []string{
	"08",    // connection exception
	"23503", // foreign key violation: the account or token was deleted during the request
	"25006", // read-only transaction, during a failover
	"25P03", // the transaction was idle for too long
	"40",    // deadlock or serialization failure
	"53",    // insufficient resources
	"57",    // shutdown or canceled query
	"58",    // I/O error
}

var connectionErrors = []error{
	context.Canceled, context.DeadlineExceeded, driver.ErrBadConn, io.EOF, io.ErrUnexpectedEOF,
	pgconn.ErrConnClosed, sql.ErrConnDone, sql.ErrTxDone,
}

// IsTransient reports whether err is an outage or a lost race, as opposed to a defect in a query.
func IsTransient(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.ContainsFunc(transientStates, func(prefix string) bool {
			return strings.HasPrefix(serverError.Code, prefix)
		})
	}
	if _, ok := errors.AsType[net.Error](err); ok {
		return true
	}
	return slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}

// ViolatesConstraint reports whether err is a violation of the named constraint.
func ViolatesConstraint(err error, constraintName string) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverError.ConstraintName == constraintName
}
