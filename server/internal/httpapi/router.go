// Package httpapi serves the OpenAPI contract on Gin. Handlers only translate between HTTP and the services.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"
	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"

	"salkim/server/api"
	"salkim/server/internal/account"
	"salkim/server/internal/apperror"
	"salkim/server/internal/auth"
	"salkim/server/internal/avatar"
	"salkim/server/internal/friend"
	"salkim/server/internal/leaderboard"
	"salkim/server/internal/notice"
	"salkim/server/internal/presence"
	"salkim/server/internal/preset"
	"salkim/server/internal/realtime"
	"salkim/server/internal/session"
)

// Services holds what the handlers call.
type Services struct {
	DB          *gorm.DB
	Hub         *realtime.Hub
	Auth        *auth.Service
	Accounts    *account.Service
	Avatars     *avatar.Service
	Sessions    *session.Service
	Presets     *preset.Service
	Presence    *presence.Service
	Friends     *friend.Service
	Leaderboard *leaderboard.Service
	Notices     *notice.Service
}

// Options configures the router.
type Options struct {
	TrustedProxies []string
	CORSOrigins    []string
	Logger         *slog.Logger
	Metrics        prometheus.Registerer
}

// handlers implements api.StrictServerInterface.
type handlers struct {
	Services
	upgrader *websocket.Upgrader
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler of every route in the OpenAPI document.
func NewRouter(services Services, options Options) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	router := gin.New()
	router.HandleMethodNotAllowed = true
	router.RedirectTrailingSlash = false
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(newObserver(options.Logger, options.Metrics), recoverPanic)
	if len(options.CORSOrigins) > 0 {
		settings := buildCORSConfig(options.CORSOrigins)
		if err := settings.Validate(); err != nil {
			return nil, fmt.Errorf("parse CORS_ORIGINS: %w", err)
		}
		router.Use(cors.New(settings))
	}
	router.NoRoute(func(c *gin.Context) { writeError(c, apperror.ErrNotFound) })
	router.NoMethod(func(c *gin.Context) {
		writeError(c, apperror.New(api.ErrorCodeMethodNotAllowed, "the path does not support this method"))
	})

	server := api.NewStrictHandlerWithOptions(
		&handlers{Services: services, upgrader: newUpgrader(options.CORSOrigins)}, nil,
		api.StrictGinServerOptions{
			RequestErrorHandlerFunc:  writeRequestError,
			HandlerErrorFunc:         writeError,
			ResponseErrorHandlerFunc: writeError,
		})
	api.RegisterHandlersWithOptions(router.Group("", newGuard(operations, services.Auth)), server, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeRequestError(c, err) },
	})
	return router, nil
}

func buildCORSConfig(origins []string) cors.Config {
	return cors.Config{
		AllowOrigins:  origins,
		AllowMethods:  []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type", "If-None-Match"},
		ExposeHeaders: []string{"ETag", "Retry-After"},
		MaxAge:        2 * time.Hour,
	}
}
