package testenv

import (
	"io"
	"net"
	"net/url"
	"strconv"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// ProxyMode is how a Proxy treats new connections.
type ProxyMode int

// The proxy modes.
const (
	ProxyForward ProxyMode = iota
	ProxyRefuse
	ProxyStall
)

// Proxy is a TCP proxy that simulates an outage of a shared service for one test.
type Proxy struct {
	// URL reaches the service through the proxy.
	URL string

	mu          sync.Mutex
	mode        ProxyMode
	connections []net.Conn
}

// StartDatabaseProxy returns a proxy to the test's database.
func (s *Storage) StartDatabaseProxy(t *testing.T) *Proxy {
	t.Helper()
	cfg, err := pgconn.ParseConfig(s.DatabaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(cfg.Host, cfg.Port)
	serviceURL := url.URL{Scheme: "postgres", User: url.UserPassword(cfg.User, cfg.Password), Path: cfg.Database}
	return startProxy(t, network, address, serviceURL)
}

// StartRedisProxy returns a proxy to Redis.
func (s *Storage) StartRedisProxy(t *testing.T) *Proxy {
	t.Helper()
	cfg := s.Redis.Options()
	serviceURL := url.URL{Scheme: "redis", User: url.UserPassword(cfg.Username, cfg.Password), Path: strconv.Itoa(cfg.DB)}
	return startProxy(t, cfg.Network, cfg.Addr, serviceURL)
}

func startProxy(t *testing.T, network, address string, serviceURL url.URL) *Proxy {
	t.Helper()
	listener := ListenOnLoopback(t)
	serviceURL.Host = listener.Addr().String()
	proxy := &Proxy{URL: serviceURL.String()}
	t.Cleanup(func() { proxy.SetMode(ProxyRefuse) })
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.handleConnection(client, network, address)
		}
	}()
	return proxy
}

// SetMode closes the open connections and applies mode to new ones.
func (p *Proxy) SetMode(mode ProxyMode) {
	p.mu.Lock()
	defer p.mu.Unlock()
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.mode, p.connections = mode, nil
}

func (p *Proxy) handleConnection(client net.Conn, network, address string) {
	p.mu.Lock()
	defer p.mu.Unlock()
	p.connections = append(p.connections, client)
	switch p.mode {
	case ProxyForward:
		go forwardConnection(client, network, address)
	case ProxyRefuse:
		_ = client.Close()
	case ProxyStall:
	}
}

func forwardConnection(client net.Conn, network, address string) {
	defer client.Close()
	service, err := new(net.Dialer).Dial(network, address)
	if err != nil {
		return
	}
	go func() {
		defer service.Close()
		_, _ = io.Copy(service, client)
	}()
	_, _ = io.Copy(client, service)
}
