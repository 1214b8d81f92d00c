package main

import (
	"net/http"
	"net/netip"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"salkim/server/dev/fake"
	"salkim/server/internal/app"
)

// newHandler serves the /dev routes to loopback, and the API to everyone. inbox is nil when SMTP_HOST is set.
func newHandler(replica *app.App, inbox *fake.Inbox, clock *fake.Clock) http.Handler {
	router := gin.New()
	router.Use(requireLoopback, cors.Default())
	router.GET("/dev/metrics", gin.WrapH(http.StripPrefix("/dev", replica.MetricsHandler)))
	router.POST("/dev/clock", func(c *gin.Context) {
		var body struct {
			Now time.Time `json:"now" binding:"required"`
		}
		if c.ShouldBindJSON(&body) != nil {
			c.String(http.StatusBadRequest, `expected {"now": "<RFC 3339 time>"}`)
			return
		}
		clock.Set(body.Now)
		c.Status(http.StatusNoContent)
	})
	if inbox != nil {
		router.GET("/dev/mail", func(c *gin.Context) {
			c.Header("Cache-Control", "no-store")
			c.JSON(http.StatusOK, gin.H{"messages": inbox.ListMessages(c.Query("to"))})
		})
	}

	mux := http.NewServeMux()
	mux.Handle("/dev/", router)
	mux.Handle("/", replica.Handler)
	return mux
}

func requireLoopback(c *gin.Context) {
	peer, err := netip.ParseAddrPort(c.Request.RemoteAddr)
	if err != nil || !peer.Addr().IsLoopback() {
		c.AbortWithStatus(http.StatusNotFound)
	}
}
