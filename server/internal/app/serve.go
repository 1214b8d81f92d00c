package app

import (
	"context"
	"net"
	"net/http"
	"strconv"
	"time"

	"salkim/server/internal/httpapi"
)

const (
	readHeaderTimeout = 5 * time.Second
	// Leaves time to write the 503 after a request's own timeout.
	connectionTimeout = httpapi.DefaultTimeout + 5*time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 16 << 10
)

// Listen opens a TCP listener. An empty host means every interface.
func Listen(host string, port uint16) (net.Listener, error) {
	return net.Listen("tcp", net.JoinHostPort(host, strconv.Itoa(int(port))))
}

// Serve serves handler until ctx is done, and then waits for the requests in progress.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       connectionTimeout,
		WriteTimeout:      connectionTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	failure := make(chan error, 1)
	go func() { failure <- server.Serve(listener) }()
	select {
	case err := <-failure:
		return err
	case <-ctx.Done():
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), connectionTimeout)
	defer cancel()
	return server.Shutdown(ctx)
}
