package harness

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"salkim/server/api"
)

// Response is a response whose body has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// Expect stops the test unless the response has the status.
func (r Response) Expect(status int) Response {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %.500s", r.Body)
	return r
}

// ExpectError stops the test unless the response has the status and the error code.
func (r Response) ExpectError(status int, code api.ErrorCode) api.ErrorDetail {
	r.t.Helper()
	detail := Decode[api.Error](r, status).Error
	require.Equal(r.t, code, detail.Code, detail.Message)
	return detail
}

// ExpectFieldError stops the test unless the response is a 422 with the error code and the field.
func (r Response) ExpectFieldError(code api.ErrorCode, field string) {
	r.t.Helper()
	detail := r.ExpectError(http.StatusUnprocessableEntity, code)
	require.Equal(r.t, &field, detail.Field, detail.Message)
}

// Decode returns the JSON body of a response, which must have the status.
func Decode[T any](response Response, status int) T {
	response.t.Helper()
	var body T
	require.NoError(response.t, json.Unmarshal(response.Expect(status).Body, &body))
	return body
}

// Fetch returns the JSON body of a successful GET request.
func Fetch[T any](client *Client, path string) T {
	client.T.Helper()
	return Decode[T](client.Get(path), http.StatusOK)
}

// ValidateResponse checks a response against the OpenAPI document. A request for no operation always passes.
func ValidateResponse(request *http.Request, response Response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, pathParameters, _ := router.FindRoute(request)
	if route == nil {
		return nil
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json"),
		},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
