package integration

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"jumpwake/server/internal/api"
	"jumpwake/server/test/testenv"
)

const maxBodyBytes = 16 * 1024

func buildPaddedBody(byteCount int) string {
	return fmt.Sprintf("%*s", byteCount, `{"email":"sleeper@example.com"}`)
}

func TestOpenAPIDocumentIsValid(t *testing.T) {
	t.Parallel()

	assert.NoError(t, loadContract().Validate(t.Context()))
}

func TestMalformedBodyIsRejected(t *testing.T) {
	t.Parallel()
	cases := map[string]string{
		"empty":         ``,
		"truncated":     `{"email":`,
		"null":          `null`,
		"array":         `[]`,
		"missing field": `{}`,
		"wrong type":    `{"email":1}`,
		"unknown field": `{"email":"sleeper@example.com","alarms":[]}`,
	}
	runCases(t, cases, func(t *testing.T, body string) {
		server := startServer(t)

		for _, path := range []string{"/auth/email/request", "/auth/email/verify", "/auth/apple", "/auth/google"} {
			assertError(t, server.callRoute(http.MethodPost, path, jsonHeader, body), http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		}
	})
}

func TestWrongContentTypeIsRejected(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	response := server.callRoute(http.MethodPost, "/auth/email/request", formHeader, "email="+userAddress)

	assertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestBodyAtLimitIsAccepted(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	response := server.callRoute(http.MethodPost, "/auth/email/request", jsonHeader, buildPaddedBody(maxBodyBytes))

	requireStatus(t, response, http.StatusAccepted)
}

func TestOversizedBodyIsRejected(t *testing.T) {
	t.Parallel()
	runCases(t, map[string]int64{"declared length": maxBodyBytes + 1, "chunked": -1}, func(t *testing.T, contentLength int64) {
		server := startServer(t)
		request := testenv.NewRequest(t, http.MethodPost, server.url+"/auth/email/request", jsonHeader, buildPaddedBody(maxBodyBytes+1))
		request.ContentLength = contentLength

		response := server.sendRequest(request)

		assertError(t, response, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	})
}

func TestUnknownOperationGetsErrorBody(t *testing.T) {
	t.Parallel()
	type testCase struct {
		method, path   string
		expectedStatus int
		expectedCode   api.ErrorCode
	}
	cases := map[string]testCase{
		"unknown path":     {http.MethodGet, "/dev/email-code", http.StatusNotFound, api.ErrorCodeNotFound},
		"unknown method":   {http.MethodPut, "/me", http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed},
		"unknown provider": {http.MethodPost, "/auth/email/nonce", http.StatusBadRequest, api.ErrorCodeInvalidRequest},
	}
	runCases(t, cases, func(t *testing.T, c testCase) {
		response := startServer(t).callRoute(c.method, c.path, nil, "")

		assertError(t, response, c.expectedStatus, c.expectedCode)
	})
}

func TestProductionHandlerAllowsNoCrossOriginRequest(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	response := server.callRoute(http.MethodGet, "/health", http.Header{"Origin": {"http://localhost:8082"}}, "")

	assert.Empty(t, response.Header.Get("Access-Control-Allow-Origin"))
}
