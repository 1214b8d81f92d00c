package httpapi

import (
	"fmt"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"salkim/server/api"
	"salkim/server/internal/avatar"
)

const (
	// DefaultTimeout bounds the work for one request. It is below the app's timeout of 15 s, so the app sees a 503.
	DefaultTimeout = 10 * time.Second

	transferTimeout   = 2 * time.Minute
	maxJSONBytes      = 256 << 10
	multipartOverhead = 64 << 10
)

// operation is what the guard enforces for one method and path.
type operation struct {
	route        *routers.Route
	validation   *openapi3filter.Options
	isPublic     bool
	timeout      time.Duration
	maxBodyBytes int64
	errTooLarge  error
}

var toGinPath = strings.NewReplacer("{", ":", "}", "")

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
}

// loadOperations returns the operations of the OpenAPI document by method and Gin path, such as "PUT /presets/:id".
func loadOperations() (map[string]operation, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	// The guard checks the token itself, before any of the body is read.
	document.Security = nil

	operations := map[string]operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			route := &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition}
			operations[method+" "+toGinPath.Replace(path)] = buildOperation(route)
		}
	}
	return operations, nil
}

func buildOperation(route *routers.Route) operation {
	result := operation{
		route: route,
		validation: &openapi3filter.Options{
			// Binding the validated value keeps a key in another letter case from bypassing the schema.
			KeepValidatedValue:  true,
			SkipSettingDefaults: true,
			// The details print the rejected value as indented JSON, whose size is quadratic in its depth.
			SchemaValidationOptions: []openapi3.SchemaValidationOption{openapi3.DisableSchemaErrorDetails()},
		},
		isPublic:     route.Operation.Security != nil && len(*route.Operation.Security) == 0,
		timeout:      DefaultTimeout,
		maxBodyBytes: maxJSONBytes,
		errTooLarge:  errBodyTooLarge,
	}
	switch route.Operation.OperationID {
	case "uploadAvatar":
		result.validation.ExcludeRequestBody = true
		result.timeout = transferTimeout
		result.maxBodyBytes = avatar.MaxUploadBytes + multipartOverhead
		result.errTooLarge = avatar.ErrTooLarge
	case "exportSessions":
		result.timeout = transferTimeout
	}
	return result
}

func (o operation) validateRequest(c *gin.Context) error {
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	return openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: pathParameters, Route: o.route, Options: o.validation,
	})
}
