package httpapi_test

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"jumpwake/server/internal/httpapi"
	"jumpwake/server/test/testenv"
)

// observedListener reports when the server stops accepting connections.
type observedListener struct {
	net.Listener

	closed chan struct{}
}

func (l observedListener) Close() error {
	defer close(l.closed)
	return l.Listener.Close()
}

func TestShutdownCompletesRequestInProgress(t *testing.T) {
	ctx, startShutdown := context.WithCancel(t.Context())
	listener := observedListener{Listener: testenv.ListenOnLoopback(t), closed: make(chan struct{})}
	handler := http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		startShutdown()
		<-listener.closed
		w.WriteHeader(http.StatusNoContent)
	})
	serveErr := make(chan error, 1)
	go func() { serveErr <- httpapi.Serve(ctx, listener, handler, testenv.Timeout) }()

	response := testenv.Get(t, "http://"+listener.Addr().String())

	assert.Equal(t, http.StatusNoContent, response.Status)
	assert.NoError(t, <-serveErr)
}
