package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"salkim/server/internal/apperror"
	"salkim/server/internal/auth"
)

type callerKey struct{}

// newGuard returns the middleware that bounds a request in time and size, authenticates it and validates it.
// The OpenAPI document decides which routes are public, so a new route needs a token by default.
func newGuard(operations map[string]operation, authService *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		current := operations[c.Request.Method+" "+c.FullPath()]
		ctx, cancel := context.WithTimeout(c.Request.Context(), current.timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		c.Header("X-Content-Type-Options", "nosniff")
		c.Header("Cache-Control", "no-store")

		if current.timeout > DefaultTimeout {
			extendConnectionDeadlines(c.Writer, current.timeout)
		}
		if c.Request.ContentLength > current.maxBodyBytes {
			writeError(c, current.errTooLarge)
			return
		}
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, current.maxBodyBytes)

		if !current.isPublic {
			caller, err := authService.Authenticate(ctx, getBearerToken(c))
			if err != nil {
				writeError(c, err)
				return
			}
			c.Set(callerKey{}, caller)
		}
		if err := current.validateRequest(c); err != nil {
			writeRequestError(c, err)
			return
		}
		c.Next()
	}
}

// extendConnectionDeadlines ignores a failure, after which the HTTP server's shorter deadlines apply.
func extendConnectionDeadlines(writer http.ResponseWriter, timeout time.Duration) {
	controller := http.NewResponseController(writer)
	deadline := time.Now().Add(timeout + DefaultTimeout)
	_ = controller.SetReadDeadline(deadline)
	_ = controller.SetWriteDeadline(deadline)
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// getScope returns the request's own context and its caller, who is the zero value on a public route.
// Strict handlers receive the *gin.Context, which is pooled and never canceled, so it must not reach a service.
func getScope(ginContext context.Context) (context.Context, auth.Caller) {
	c := ginContext.(*gin.Context)
	value, _ := c.Get(callerKey{})
	caller, _ := value.(auth.Caller)
	return c.Request.Context(), caller
}

// getProfileScope is getScope for the routes that show or change the caller's public profile.
func getProfileScope(ginContext context.Context) (context.Context, auth.Caller, error) {
	ctx, caller := getScope(ginContext)
	if !caller.HasProfile {
		return ctx, caller, apperror.ErrProfileRequired
	}
	return ctx, caller, nil
}
