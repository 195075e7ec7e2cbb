package httpapi_test

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jumpwake/server/internal/config"
	"jumpwake/server/internal/httpapi"
)

type panickingPinger struct{}

func (panickingPinger) Ping(context.Context) error {
	panic("internal detail")
}

func TestPanicDetailReachesOnlyLog(t *testing.T) {
	var log strings.Builder
	services := httpapi.Services{HealthChecks: []httpapi.Pinger{panickingPinger{}}}
	handler, err := httpapi.NewHandler(services, config.App{RequestTimeout: time.Minute}, slog.New(slog.NewTextHandler(&log, nil)))
	require.NoError(t, err)
	response := httptest.NewRecorder()

	handler.ServeHTTP(response, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/health", nil))

	assert.Equal(t, http.StatusInternalServerError, response.Code)
	assert.JSONEq(t, `{"error":"internal_error","message":"internal server error"}`, response.Body.String())
	assert.Contains(t, log.String(), "panic: internal detail")
}
