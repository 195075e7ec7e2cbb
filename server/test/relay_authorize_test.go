package integration

import (
	"maps"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/api"
	"jumpwake/server/test/testenv"
)

// parseAppRedirect makes AppAuth's checks of a redirect and returns its query.
func parseAppRedirect(t *testing.T, response testenv.Response) url.Values {
	t.Helper()
	requireStatus(t, response, http.StatusSeeOther)
	redirectURI, rawQuery, _ := strings.Cut(response.Header.Get("Location"), "?")
	query := must(url.ParseQuery(rawQuery))
	require.Equal(t, appRedirectURI, redirectURI)
	require.Equal(t, appState, query.Get("state"))
	return query
}

func assertRedirectError(t *testing.T, response testenv.Response, expectedCode api.ErrorCode) {
	t.Helper()
	assert.Equal(t, url.Values{"state": {appState}, "error": {string(expectedCode)}}, parseAppRedirect(t, response))
}

func TestInvalidAuthorizationRequestIsNotRedirected(t *testing.T) {
	t.Parallel()
	cases := map[string]url.Values{
		"unlisted redirect":       {"redirect_uri": {"https://app.example/oauth/callback"}},
		"redirect with a suffix":  {"redirect_uri": {appRedirectURI + "/extra"}},
		"redirect of the preview": {"redirect_uri": {"http://localhost:8082/oauth/callback"}},
		"repeated redirect":       {"redirect_uri": {appRedirectURI, "https://app.example/"}},
		"no PKCE challenge":       {"code_challenge": nil},
		"plain PKCE method":       {"code_challenge_method": {"plain"}},
		"implicit flow":           {"response_type": {"token"}},
		"no state":                {"state": nil},
	}
	runCases(t, cases, func(t *testing.T, overrides url.Values) {
		client := startServer(t).newOAuthClient(google)
		query := client.buildAuthorizationQuery()
		maps.Copy(query, overrides)

		response := client.sendAuthorization(query)

		assertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	})
}

func TestAuthorizationWithUnknownValueReturnsToApp(t *testing.T) {
	t.Parallel()
	runCases(t, map[string]string{"client": "client_id", "nonce": "nonce"}, func(t *testing.T, parameter string) {
		client := startServer(t).newOAuthClient(google)
		query := client.buildAuthorizationQuery()
		query.Set(parameter, "unknown")

		response := client.sendAuthorization(query)

		assertRedirectError(t, response, api.ErrorCodeInvalidRequest)
	})
}

func TestAppleLoginURLPercentEncodesScopes(t *testing.T) {
	t.Parallel()
	client := startServer(t).newOAuthClient(apple)

	response := client.sendAuthorization(client.buildAuthorizationQuery())

	assert.Contains(t, response.Header.Get("Location"), "scope=name%20email")
}

func TestCancelledLoginReturnsAccessDenied(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, provider account.Provider) {
		client := startServer(t).newOAuthClient(provider)

		response := client.sendCallback(client.submitLogin(cancelLogin))

		assertRedirectError(t, response, api.ErrorCodeAccessDenied)
	})
}

func TestProviderErrorInCallbackReturnsToApp(t *testing.T) {
	t.Parallel()
	client := startServer(t).newOAuthClient(google)
	callback := client.submitLogin(cancelLogin)
	callback.Set("error", "server_error")

	response := client.sendCallback(callback)

	assertRedirectError(t, response, api.ErrorCodeProviderUnavailable)
}

func TestReplayedCallbackShowsExpiryPage(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, provider account.Provider) {
		client := startServer(t).newOAuthClient(provider)
		callback := client.submitLogin(userLogin)
		client.sendCallback(callback)

		response := client.sendCallback(callback)

		requireStatus(t, response, http.StatusGone)
		assert.Contains(t, response.Body, "This sign-in has expired")
	})
}

func TestCallbackWithCodeOfAnotherLoginIsRejected(t *testing.T) {
	t.Parallel()
	client := startServer(t).newOAuthClient(google)
	callback := client.submitLogin(userLogin)
	callback.Set("code", client.submitLogin(url.Values{"email": {otherAddress}}).Get("code"))

	response := client.sendCallback(callback)

	assertRedirectError(t, response, api.ErrorCodeInvalidIDToken)
}

func TestMalformedAppleNameDoesNotFailCallback(t *testing.T) {
	t.Parallel()
	client := startServer(t).newOAuthClient(apple)
	callback := client.submitLogin(userLogin)
	callback.Set("user", `{"name":`)

	response := client.sendCallback(callback)

	assert.NotEmpty(t, parseAppRedirect(t, response).Get("code"))
}
