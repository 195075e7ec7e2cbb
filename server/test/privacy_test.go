package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jumpwake/server/internal/api"
)

// Word boundaries keep a code from matching part of a timestamp.
func assertOmitsCode(t *testing.T, text, code string) {
	t.Helper()
	assert.NotRegexp(t, `\b`+code+`\b`, text)
}

func TestRedisHoldsNoReadableAddressOrCode(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.queueFailingMail()

	dump := server.dumpRedis()

	server.smtp.RejectionCode.Store(0)
	assertOmitsCode(t, dump, server.smtp.ReceiveCode(t))
	assert.NotContains(t, dump, userAddress)
	assert.NotContains(t, dump, "127.0.0.1")
}

func TestRedisHoldsNoReadableNameOrProviderToken(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	client := server.newOAuthClient(apple)
	form := client.buildTokenForm(client.submitLogin(userLogin))

	dump := server.dumpRedis()

	tokens := decodeSuccess[api.TokenResponse](t, client.requestTokens(form))
	for _, value := range []string{userName, form.Get("code"), tokens.IDToken, tokens.RefreshToken} {
		assert.NotContains(t, dump, value)
	}
}

func TestLogOfEmailSignInOmitsAddressCodeAndToken(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.queueFailingMail()
	server.smtp.RejectionCode.Store(0)
	code := server.smtp.ReceiveCode(t)

	server.postJSON("/auth/email/verify", map[string]any{"email": userAddress, "code": []string{code}})
	session := decodeSuccess[api.SignInResponse](t, server.verifyCode(userAddress, code))
	server.callRoute(http.MethodGet, "/"+userAddress, nil, "")
	server.deleteProfile(session.Token)
	server.stop()

	log := server.log.String()
	require.Contains(t, log, `"route":"/auth/email/verify"`)
	assertOmitsCode(t, log, code)
	assert.NotContains(t, log, userAddress)
	assert.NotContains(t, log, session.Token)
	assert.NotContains(t, log, "127.0.0.1")
}

func TestLogOfFailedCallbackOmitsCodeAndState(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	client := server.newOAuthClient(google)
	callback := client.submitLogin(userLogin)
	callback.Set("code", "unknown-provider-code")

	client.sendCallback(callback)
	server.stop()

	log := server.log.String()
	require.Contains(t, log, "invalid_grant")
	assert.NotContains(t, log, callback.Get("code"))
	assert.NotContains(t, log, callback.Get("state"))
}

func TestLogOmitsRequestIDOfClient(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	response := server.callRoute(http.MethodGet, "/health", http.Header{"X-Request-Id": {userAddress}}, "")
	server.stop()

	require.Contains(t, server.log.String(), `"request_id":"`+response.Header.Get("X-Request-Id")+`"`)
	assert.NotContains(t, server.log.String(), userAddress)
}
