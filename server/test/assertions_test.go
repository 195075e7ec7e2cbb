package integration

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jumpwake/server/internal/api"
	"jumpwake/server/test/testenv"
)

func decodeJSON[T any](t *testing.T, text string) T {
	t.Helper()
	var value T
	require.NoError(t, json.Unmarshal([]byte(text), &value), text)
	return value
}

func decodeSuccess[T any](t *testing.T, response testenv.Response) T {
	t.Helper()
	requireStatus(t, response, http.StatusOK)
	return decodeJSON[T](t, response.Body)
}

func requireStatus(t *testing.T, response testenv.Response, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, response.Body)
}

func requireMatchesSchema(t *testing.T, schemaName, text string) {
	t.Helper()
	require.NoError(t, contract.Components.Schemas[schemaName].Value.VisitJSON(decodeJSON[any](t, text)))
}

func assertError(t *testing.T, response testenv.Response, expectedStatus int, expectedCode api.ErrorCode) {
	t.Helper()
	requireStatus(t, response, expectedStatus)
	assert.Equal(t, expectedCode, decodeJSON[api.Error](t, response.Body).Error)
}

// dumpProfileRows returns each row of the profiles table as JSON.
func (s *testServer) dumpProfileRows() []string {
	s.t.Helper()
	ctx := s.t.Context()
	conn, err := pgx.Connect(ctx, s.storage.DatabaseURL)
	require.NoError(s.t, err)
	defer conn.Close(ctx)

	var rows []string
	require.NoError(s.t, conn.QueryRow(ctx, "SELECT array_agg(to_json(profiles)::text) FROM profiles").Scan(&rows))
	return rows
}

// dumpRedis returns every key of the test with its string or hash value.
func (s *testServer) dumpRedis() string {
	s.t.Helper()
	ctx, client := s.t.Context(), s.storage.Redis
	var dump strings.Builder
	for _, key := range s.storage.FindKeys(s.t, "") {
		fmt.Fprintln(&dump, key, client.Get(ctx, key).Val(), client.HGetAll(ctx, key).Val())
	}
	return dump.String()
}

// waitForEmptyQueue waits until Redis holds no asynq task in any state, archived included.
func (s *testServer) waitForEmptyQueue() {
	s.t.Helper()
	testenv.WaitUntil(s.t, "no task remains", func() bool { return len(s.findTaskKeys()) == 0 })
}

func (s *testServer) findTaskKeys() []string {
	s.t.Helper()
	return s.storage.FindKeys(s.t, "}:t:")
}
