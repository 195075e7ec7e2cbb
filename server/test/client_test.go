package integration

import (
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"jumpwake/server"
	"jumpwake/server/internal/api"
	"jumpwake/server/test/testenv"
)

var (
	contract       = loadContract()
	contractRouter = must(gorillamux.NewRouter(contract))

	jsonHeader = http.Header{"Content-Type": {"application/json"}}
	// AppAuth for iOS adds the charset parameter.
	formHeader = http.Header{"Content-Type": {"application/x-www-form-urlencoded; charset=UTF-8"}}
)

func loadContract() *openapi3.T {
	return must(openapi3.NewLoader().LoadFromData(server.OpenAPI))
}

func must[T any](value T, err error) T {
	if err != nil {
		panic(err)
	}
	return value
}

// sendRequest fails the test unless the response conforms to openapi.yaml.
func (s *testServer) sendRequest(request *http.Request) testenv.Response {
	s.t.Helper()
	response := testenv.SendRequest(s.t, request)
	route, _, err := contractRouter.FindRoute(request)
	if err != nil {
		requireMatchesSchema(s.t, "Error", response.Body)
		return response
	}
	require.NoError(s.t, openapi3filter.ValidateResponse(s.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(strings.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}))
	return response
}

func (s *testServer) callRoute(method, path string, header http.Header, body string) testenv.Response {
	s.t.Helper()
	return s.sendRequest(testenv.NewRequest(s.t, method, s.url+path, header, body))
}

func (s *testServer) postJSON(path string, body any) testenv.Response {
	s.t.Helper()
	return s.callRoute(http.MethodPost, path, jsonHeader, string(must(json.Marshal(body))))
}

func (s *testServer) postForm(path string, form url.Values) testenv.Response {
	s.t.Helper()
	return s.callRoute(http.MethodPost, path, formHeader, form.Encode())
}

func (s *testServer) getHealth() testenv.Response {
	s.t.Helper()
	return s.callRoute(http.MethodGet, "/health", nil, "")
}

func (s *testServer) getProfile(token string) testenv.Response {
	s.t.Helper()
	return s.callRoute(http.MethodGet, "/me", http.Header{"Authorization": {"Bearer " + token}}, "")
}

func (s *testServer) deleteProfile(token string) testenv.Response {
	s.t.Helper()
	return s.callRoute(http.MethodDelete, "/me", http.Header{"Authorization": {"Bearer " + token}}, "")
}

func (s *testServer) requestCode(address string) testenv.Response {
	s.t.Helper()
	return s.postJSON("/auth/email/request", api.EmailCodeRequest{Email: address})
}

func (s *testServer) verifyCode(address, code string) testenv.Response {
	s.t.Helper()
	return s.postJSON("/auth/email/verify", api.EmailVerifyRequest{Email: address, Code: code})
}

func (s *testServer) expireResendInterval() {
	s.t.Helper()
	s.storage.DeleteKeys(s.t, ":resend:")
}

// obtainCode requests a code, even within the resend interval, and reads it from the mail.
func (s *testServer) obtainCode(address string) string {
	s.t.Helper()
	s.expireResendInterval()
	requireStatus(s.t, s.requestCode(address), http.StatusAccepted)
	return s.smtp.ReceiveCode(s.t)
}

func (s *testServer) signInByEmail(address string) api.SignInResponse {
	s.t.Helper()
	return decodeSuccess[api.SignInResponse](s.t, s.verifyCode(address, s.obtainCode(address)))
}

// countParallelResults counts the responses by error code; "" counts the successes.
func countParallelResults(t *testing.T, requestCount int, sendRequest func(index int) testenv.Response) map[api.ErrorCode]int {
	t.Helper()
	responses := make([]testenv.Response, requestCount)
	var requests sync.WaitGroup
	for index := range responses {
		requests.Go(func() { responses[index] = sendRequest(index) })
	}
	requests.Wait()

	counts := map[api.ErrorCode]int{}
	for _, response := range responses {
		counts[decodeJSON[api.Error](t, response.Body).Error]++
	}
	return counts
}
