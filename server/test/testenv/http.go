package testenv

import (
	"io"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// A connection is never reused, so closing one test's server cannot affect another test.
var httpTransport = &http.Transport{DisableKeepAlives: true, ResponseHeaderTimeout: 2 * Timeout}

// Response is an HTTP response with its body read.
type Response struct {
	Status int
	Header http.Header
	Body   string
}

// NewRequest returns a request that is cancelled when the test ends. header may be nil.
func NewRequest(t *testing.T, method, url string, header http.Header, body string) *http.Request {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, url, strings.NewReader(body))
	require.NoError(t, err)
	maps.Copy(request.Header, header)
	return request
}

// SendRequest sends request without following a redirect.
func SendRequest(t *testing.T, request *http.Request) Response {
	t.Helper()
	response, err := httpTransport.RoundTrip(request)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: string(body)}
}

// PostJSON sends body to url.
func PostJSON(t *testing.T, url, body string) Response {
	t.Helper()
	return SendRequest(t, NewRequest(t, http.MethodPost, url, http.Header{"Content-Type": {"application/json"}}, body))
}

// Get requests url.
func Get(t *testing.T, url string) Response {
	t.Helper()
	return SendRequest(t, NewRequest(t, http.MethodGet, url, nil, ""))
}
