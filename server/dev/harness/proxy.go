package harness

import (
	"context"
	"net"
	"net/url"
	"strconv"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// Dependency names a service that the server connects to.
type Dependency int

// The dependencies that StartProxy can stand in front of.
const (
	PostgreSQL Dependency = iota
	Redis
	SMTP
	S3
)

// Proxy forwards TCP connections to a dependency, and simulates an outage without stopping it.
type Proxy struct {
	// Settings makes a replica connect through the proxy.
	Settings map[string]string

	mutex sync.Mutex
	// Each connection lasts until the availability of its time is done.
	availability context.Context
	cancel       context.CancelFunc
}

// StartProxy listens on loopback in front of one of the server's dependencies, until the test ends.
func (s *Server) StartProxy(t testing.TB, dependency Dependency) *Proxy {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &Proxy{}
	proxy.Resume()
	t.Cleanup(func() {
		proxy.Interrupt()
		_ = listener.Close()
	})

	network, address := "tcp", ""
	environment := s.Stack.Environment
	redirectURL := func(name string) map[string]string {
		parsed, err := url.Parse(environment[name])
		require.NoError(t, err)
		parsed.Host = listener.Addr().String()
		return map[string]string{name: parsed.String()}
	}
	switch dependency {
	case PostgreSQL:
		options, err := pgconn.ParseConfig(environment["DATABASE_URL"])
		require.NoError(t, err)
		network, address = pgconn.NetworkAddress(options.Host, options.Port)
		proxy.Settings = redirectURL("DATABASE_URL")
	case Redis:
		options, err := redis.ParseURL(environment["REDIS_URL"])
		require.NoError(t, err)
		address, proxy.Settings = options.Addr, redirectURL("REDIS_URL")
	case SMTP:
		address = s.Stack.Inbox.Address.String()
		proxy.Settings = map[string]string{"SMTP_PORT": strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)}
	case S3:
		address, proxy.Settings = s.Stack.Storage.Listener.Addr().String(), redirectURL("S3_ENDPOINT")
	}
	go proxy.acceptConnections(listener, network, address)
	return proxy
}

// Interrupt drops every open connection, and each new one until Resume.
func (p *Proxy) Interrupt() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cancel()
}

// Resume ends the outage.
func (p *Proxy) Resume() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.availability, p.cancel = context.WithCancel(context.Background())
}

func (p *Proxy) acceptConnections(listener net.Listener, network, address string) {
	for {
		downstream, err := listener.Accept()
		if err != nil {
			return
		}
		p.mutex.Lock()
		go forwardConnection(p.availability, downstream, network, address)
		p.mutex.Unlock()
	}
}

func forwardConnection(availability context.Context, downstream net.Conn, network, address string) {
	defer downstream.Close()
	upstream, err := new(net.Dialer).DialContext(availability, network, address)
	if err != nil {
		return
	}
	defer upstream.Close()

	ctx, cancel := context.WithCancel(availability)
	defer cancel()
	copyStream := func(destination, source net.Conn) {
		defer cancel()
		buffer := make([]byte, 32<<10)
		for {
			byteCount, err := source.Read(buffer)
			// Checking here makes Interrupt take effect at once, before the connections are closed.
			if err != nil || ctx.Err() != nil {
				return
			}
			if _, err := destination.Write(buffer[:byteCount]); err != nil {
				return
			}
		}
	}
	go copyStream(upstream, downstream)
	go copyStream(downstream, upstream)
	<-ctx.Done()
}
