package integration

import (
	"maps"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jumpwake/server/internal/api"
)

func TestInvalidTokenRequestIsRejected(t *testing.T) {
	t.Parallel()
	type testCase struct {
		overrides    url.Values
		expectedCode api.ErrorCode
	}
	cases := map[string]testCase{
		"wrong PKCE verifier": {url.Values{"code_verifier": {strings.Repeat("a", 43)}}, api.ErrorCodeInvalidGrant},
		"wrong redirect":      {url.Values{"redirect_uri": {"com.example:/callback"}}, api.ErrorCodeInvalidGrant},
		"unknown code":        {url.Values{"code": {"unknown"}}, api.ErrorCodeInvalidGrant},
		"no PKCE verifier":    {url.Values{"code_verifier": nil}, api.ErrorCodeInvalidRequest},
		"refresh grant":       {url.Values{"grant_type": {"refresh_token"}}, api.ErrorCodeInvalidRequest},
	}
	runCases(t, cases, func(t *testing.T, c testCase) {
		client := startServer(t).newOAuthClient(apple)
		form := client.buildTokenForm(client.submitLogin(userLogin))
		maps.Copy(form, c.overrides)

		response := client.requestTokens(form)

		assertError(t, response, http.StatusBadRequest, c.expectedCode)
	})
}

func TestReplayedAuthorizationCodeIsRejected(t *testing.T) {
	t.Parallel()
	client := startServer(t).newOAuthClient(apple)
	form := client.buildTokenForm(client.submitLogin(userLogin))
	requireStatus(t, client.requestTokens(form), http.StatusOK)

	response := client.requestTokens(form)

	assertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidGrant)
}

func TestAuthorizationCodeOfAnotherProviderIsRejected(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	client := server.newOAuthClient(apple)
	form := client.buildTokenForm(client.submitLogin(userLogin))

	response := server.newOAuthClient(google).requestTokens(form)

	assertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidGrant)
}

func TestTokenResponseForbidsCaching(t *testing.T) {
	t.Parallel()
	client := startServer(t).newOAuthClient(apple)

	response := client.requestTokens(client.buildTokenForm(client.submitLogin(userLogin)))

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestStateOfAbandonedLoginsExpires(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	client := server.newOAuthClient(apple)

	client.submitLogin(userLogin)
	client.sendCallback(client.submitLogin(userLogin))

	keys := server.storage.FindKeys(t, ":")
	require.NotEmpty(t, keys)
	for _, key := range keys {
		assert.NotEqualValues(t, -1, server.storage.Redis.TTL(t.Context(), key).Val(), "%s has no expiry", key)
	}
}
