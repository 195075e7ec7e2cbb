package main

import (
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jumpwake/server/internal/api"
	"jumpwake/server/test/testenv"
)

const previewOrigin = "http://localhost:9999"

func buildEnvironment(storage *testenv.Storage) map[string]string {
	return map[string]string{"LISTEN_HOST": "127.0.0.1", "PORT": "0", "PREVIEW_ORIGIN": previewOrigin, "DATABASE_NAME": storage.Name}
}

func startServer(t *testing.T) (serverURL string, output *testenv.Output) {
	t.Helper()
	output = testenv.StartCommand(t, run, buildEnvironment(testenv.NewStorage(t)))
	return output.WaitForMatch(t, `listening on (\S+)`), output
}

func TestLatestCodeRouteReturnsPrintedCode(t *testing.T) {
	serverURL, output := startServer(t)
	testenv.PostJSON(t, serverURL+"/auth/email/request", `{"email":"sleeper@example.com"}`)
	code := output.WaitForMatch(t, `Sign-in code for sleeper@example.com: (\d{6})`)

	response := testenv.Get(t, serverURL+"/dev/email-code?email=Sleeper@example.com")

	assert.JSONEq(t, `{"code":"`+code+`"}`, response.Body)
}

func TestOnlyPreviewOriginPassesPreflight(t *testing.T) {
	serverURL, _ := startServer(t)

	for origin, expected := range map[string]string{previewOrigin: previewOrigin, "http://other.example": ""} {
		header := http.Header{"Origin": {origin}, "Access-Control-Request-Method": {http.MethodDelete}}
		response := testenv.SendRequest(t, testenv.NewRequest(t, http.MethodOptions, serverURL+"/me", header, ""))

		assert.Equal(t, expected, response.Header.Get("Access-Control-Allow-Origin"))
	}
}

func TestPreviewRedirectLeadsToTestLogins(t *testing.T) {
	serverURL, _ := startServer(t)
	var nonce api.NonceResponse
	require.NoError(t, json.Unmarshal([]byte(testenv.PostJSON(t, serverURL+"/auth/apple/nonce", "").Body), &nonce))
	query := url.Values{
		"response_type":         {"code"},
		"client_id":             {nonce.ClientID},
		"redirect_uri":          {previewOrigin + "/oauth/callback"},
		"state":                 {"state"},
		"nonce":                 {nonce.Nonce},
		"code_challenge":        {strings.Repeat("a", 43)},
		"code_challenge_method": {"S256"},
	}

	loginURL := testenv.Get(t, serverURL+"/auth/apple/authorize?"+query.Encode()).Header.Get("Location")

	require.True(t, strings.HasPrefix(loginURL, serverURL), loginURL)
	assert.Contains(t, testenv.Get(t, loginURL).Body, "sleeper@example.com")
}

func TestErrorNamesUnreachablePostgreSQL(t *testing.T) {
	environment := buildEnvironment(testenv.NewStorage(t))
	t.Setenv("DATABASE_URL", "postgres:///postgres?host="+t.TempDir())

	err := run(t.Context(), environment, io.Discard)

	assert.ErrorContains(t, err, "cannot reach PostgreSQL")
}

func TestErrorNamesUnreachableRedis(t *testing.T) {
	environment := buildEnvironment(testenv.NewStorage(t))
	t.Setenv("REDIS_URL", "unix://"+t.TempDir()+"/absent.sock")

	err := run(t.Context(), environment, io.Discard)

	assert.ErrorContains(t, err, "cannot reach Redis")
}
