// Package apperror defines the errors that the API reports to its clients.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"salkim/server/api"
)

// Error is a refusal or failure whose Code, Message and Field are safe to send to the client.
type Error struct {
	Code       api.ErrorCode
	Message    string
	Field      string
	RetryAfter time.Duration
	// Cause is logged and never sent.
	Cause error
}

// Errors that several packages return.
var (
	ErrAccountDeleted  = New(api.ErrorCodeAccountDeleted, "the account has been deleted")
	ErrProfileRequired = New(api.ErrorCodeProfileRequired, "the profile has not been set up")
	ErrNotFound        = New(api.ErrorCodeNotFound, "the resource does not exist")
)

// New returns an error that concerns the whole request.
func New(code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewForField returns an error whose message is the field's name followed by the formatted rule.
func NewForField(code api.ErrorCode, field, format string, arguments ...any) *Error {
	return &Error{Code: code, Field: field, Message: field + " " + fmt.Sprintf(format, arguments...)}
}

// NewRateLimit returns an error that tells the client when to retry.
func NewRateLimit(code api.ErrorCode, retryAfter time.Duration, format string, arguments ...any) *Error {
	return &Error{Code: code, RetryAfter: max(retryAfter, time.Second), Message: fmt.Sprintf(format, arguments...)}
}

// NewUnavailable reports that the named dependency failed and that a retry may succeed.
func NewUnavailable(dependency string, cause error) *Error {
	return &Error{Code: api.ErrorCodeUnavailable, Message: dependency + " is temporarily unavailable", Cause: cause}
}

// IsRefusal reports whether err blames the request, as opposed to the server or a dependency.
func IsRefusal(err error) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code != api.ErrorCodeUnavailable
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return e.Message + ": " + e.Cause.Error()
	}
	return e.Message
}

func (e *Error) Unwrap() error { return e.Cause }
