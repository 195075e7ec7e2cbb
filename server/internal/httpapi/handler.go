// Package httpapi implements the operations of openapi.yaml on Echo.
package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"sync"

	"github.com/labstack/echo/v4"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/api"
	"jumpwake/server/internal/config"
)

// Pinger is a dependency that the health check covers.
type Pinger interface {
	Ping(ctx context.Context) error
}

// Services holds what the operations call.
type Services struct {
	Accounts       *account.Service
	EmailSignIn    *account.EmailSignIn
	ProviderSignIn *account.ProviderSignIn
	Relay          *account.Relay
	Limiter        account.RateLimiter
	HealthChecks   []Pinger
}

// Handler serves the API. It implements api.ServerInterface.
type Handler struct {
	services Services
	cfg      config.App
	router   *echo.Echo
	limiter  ipLimiter

	shutdown     chan struct{}
	eventStreams sync.WaitGroup
}

// NewHandler builds the router and its middleware.
func NewHandler(services Services, cfg config.App, logger *slog.Logger) (*Handler, error) {
	middleware, err := buildMiddleware(cfg.RequestTimeout, logger)
	if err != nil {
		return nil, err
	}
	router := echo.New()
	router.HTTPErrorHandler = writeError
	router.IPExtractor = buildIPExtractor(cfg.TrustedProxies)
	router.Use(middleware...)

	handler := &Handler{
		services: services,
		cfg:      cfg,
		router:   router,
		limiter:  newIPLimiter(services.Limiter, cfg),
		shutdown: make(chan struct{}),
	}
	api.RegisterHandlers(router, handler)
	return handler, nil
}

func (h *Handler) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	h.router.ServeHTTP(w, r)
}

// Close ends the WebSocket connections, which http.Server.Shutdown does not track.
func (h *Handler) Close() error {
	close(h.shutdown)
	h.eventStreams.Wait()
	return nil
}
