package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"os"
	"strconv"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"salkim/server/api"
	"salkim/server/internal/apperror"
	"salkim/server/internal/database"
)

// statusClientClosed, nginx's convention, keeps abandoned requests apart from outages in logs and metrics.
const statusClientClosed = 499

var (
	errBodyTooLarge = apperror.New(api.ErrorCodeBodyTooLarge, "the request body must be at most %d KiB", maxJSONBytes>>10)
	errUnparsable   = apperror.New(api.ErrorCodeInvalidRequest, "the request cannot be parsed; check its Content-Type, body and parameters")
	errInternal     = apperror.New(api.ErrorCodeInternal, "the server failed to process the request")
)

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:     http.StatusBadRequest,
	api.ErrorCodeInvalidCode:        http.StatusBadRequest,
	api.ErrorCodeUnauthorized:       http.StatusUnauthorized,
	api.ErrorCodeAccountDeleted:     http.StatusUnauthorized,
	api.ErrorCodeNotFound:           http.StatusNotFound,
	api.ErrorCodeUserNotFound:       http.StatusNotFound,
	api.ErrorCodeProfileRequired:    http.StatusNotFound,
	api.ErrorCodeMethodNotAllowed:   http.StatusMethodNotAllowed,
	api.ErrorCodeUsernameTaken:      http.StatusConflict,
	api.ErrorCodePresetLimit:        http.StatusConflict,
	api.ErrorCodeRequestAlreadySent: http.StatusConflict,
	api.ErrorCodeAlreadyFriends:     http.StatusConflict,
	api.ErrorCodeFriendLimit:        http.StatusConflict,
	api.ErrorCodeRequestNotOpen:     http.StatusConflict,
	api.ErrorCodeUserBlocked:        http.StatusConflict,
	api.ErrorCodeBodyTooLarge:       http.StatusRequestEntityTooLarge,
	api.ErrorCodeImageTooLarge:      http.StatusRequestEntityTooLarge,
	api.ErrorCodeUnsupportedImage:   http.StatusUnsupportedMediaType,
	api.ErrorCodeInvalidField:       http.StatusUnprocessableEntity,
	api.ErrorCodeInvalidEmail:       http.StatusUnprocessableEntity,
	api.ErrorCodeInvalidUsername:    http.StatusUnprocessableEntity,
	api.ErrorCodeInvalidSession:     http.StatusUnprocessableEntity,
	api.ErrorCodeClockAhead:         http.StatusUnprocessableEntity,
	api.ErrorCodeCannotAddSelf:      http.StatusUnprocessableEntity,
	api.ErrorCodeDamagedImage:       http.StatusUnprocessableEntity,
	api.ErrorCodeRateLimited:        http.StatusTooManyRequests,
	api.ErrorCodeFriendRequestLimit: http.StatusTooManyRequests,
	api.ErrorCodeInternal:           http.StatusInternalServerError,
	api.ErrorCodeUnavailable:        http.StatusServiceUnavailable,
}

// writeError answers with the Error body. Only the text of an *apperror.Error reaches the client.
func writeError(c *gin.Context, err error) {
	isAbandoned := errors.Is(err, context.Canceled) && errors.Is(c.Request.Context().Err(), context.Canceled)
	if isAbandoned && !c.Writer.Written() {
		c.AbortWithStatus(statusClientClosed)
		return
	}
	if !apperror.IsRefusal(err) {
		_ = c.Error(err) // The observer logs it.
	}
	if c.Writer.Written() {
		// Dropping the connection keeps the client from taking a partial body for a whole one.
		panic(http.ErrAbortHandler)
	}
	appError := toAppError(err)
	detail := api.ErrorDetail{Code: appError.Code, Message: appError.Message}
	if appError.Field != "" {
		detail.Field = &appError.Field
	}
	if appError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	c.Header("Content-Type", "application/json")
	c.AbortWithStatusJSON(statusByCode[appError.Code], api.Error{Error: detail})
}

func toAppError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if database.IsTransient(err) {
		return apperror.NewUnavailable("the database", err)
	}
	return errInternal
}

// writeRequestError answers a request that could not be read, parsed or validated.
func writeRequestError(c *gin.Context, err error) {
	writeError(c, describeRequestError(err))
}

func describeRequestError(err error) *apperror.Error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return errBodyTooLarge
	}
	if isInterruptedRead(err) {
		return apperror.NewUnavailable("the connection", err)
	}
	var field string
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field = requestError.Parameter.Name
		if errors.Is(err, openapi3filter.ErrInvalidRequired) || errors.Is(err, openapi3filter.ErrInvalidEmptyValue) {
			return apperror.NewForField(api.ErrorCodeInvalidField, field, "is required")
		}
	}
	schemaError := findInnermostSchemaError(err)
	if schemaError == nil {
		return errUnparsable
	}
	if pointer := schemaError.JSONPointer(); len(pointer) > 0 {
		field = pointer[0]
	}
	if field == "" {
		return errUnparsable
	}
	return apperror.NewForField(api.ErrorCodeInvalidField, field, "is invalid: %s", schemaError.Reason)
}

// findInnermostSchemaError descends through allOf, whose own error names no field.
func findInnermostSchemaError(err error) *openapi3.SchemaError {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return nil
	}
	if inner := findInnermostSchemaError(schemaError.Origin); inner != nil {
		return inner
	}
	return schemaError
}

// isInterruptedRead reports whether the body timed out on a slow network. The app does not retry a 400.
func isInterruptedRead(err error) bool {
	return errors.Is(err, os.ErrDeadlineExceeded)
}
