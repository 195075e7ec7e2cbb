package integration

import (
	"html"
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/api"
	"jumpwake/server/test/testenv"
)

func startServerWithRedisProxy(t *testing.T, overrides map[string]string) (*testServer, *testenv.Proxy) {
	t.Helper()
	storage := testenv.NewStorage(t)
	proxy := storage.StartRedisProxy(t)
	settings := map[string]string{"REDIS_URL": proxy.URL}
	maps.Copy(settings, overrides)
	return startServerWith(t, serverOptions{storage: storage, settings: settings}), proxy
}

func TestRoutesThatNeedRedisReportItsOutage(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithRedisProxy(t, nil)
	client := server.newOAuthClient(google)
	tokenForm := client.buildTokenForm(client.submitLogin(userLogin))
	idToken := signClaims(client.buildClaims())

	proxy.SetMode(testenv.ProxyRefuse)

	assertUnavailable(t, server.getHealth())
	assertUnavailable(t, server.requestCode(userAddress))
	assertUnavailable(t, server.verifyCode(userAddress, "123456"))
	assertUnavailable(t, client.requestNonce())
	assertUnavailable(t, client.requestTokens(tokenForm))
	assertUnavailable(t, client.submitIDToken(idToken))
}

func TestCallbackShowsErrorPageWithoutRedis(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, provider account.Provider) {
		server, proxy := startServerWithRedisProxy(t, nil)
		client := server.newOAuthClient(provider)
		callback := client.submitLogin(userLogin)
		proxy.SetMode(testenv.ProxyRefuse)

		response := client.sendCallback(callback)

		requireStatus(t, response, http.StatusServiceUnavailable)
		assert.Contains(t, html.UnescapeString(response.Body), "<h1>Sign-in isn't available right now</h1>")
	})
}

func TestProfileIsReadableWithoutRedis(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithRedisProxy(t, nil)
	session := server.signInByEmail(userAddress)

	proxy.SetMode(testenv.ProxyRefuse)

	requireStatus(t, server.getProfile(session.Token), http.StatusOK)
}

func TestDeletionErasesPersonalFieldsWithoutRedis(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithRedisProxy(t, nil)
	session := server.newOAuthClient(google).signIn(userLogin)
	proxy.SetMode(testenv.ProxyRefuse)

	requireStatus(t, server.deleteProfile(session.Token), http.StatusNoContent)

	rows := server.dumpProfileRows()
	require.Len(t, rows, 1)
	assert.Contains(t, rows[0], `"subject":"","email":"","display_name":""`)
	requireStatus(t, server.getProfile(session.Token), http.StatusUnauthorized)
}

func TestNextPurgeRemovesRowLeftByRedisOutage(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithRedisProxy(t, nil)
	first, second := server.signInByEmail(userAddress), server.signInByEmail(otherAddress)
	server.waitForEmptyQueue()
	proxy.SetMode(testenv.ProxyRefuse)
	server.deleteProfile(first.Token)
	server.endOutage(proxy)

	server.deleteProfile(second.Token)

	server.waitForEmptyQueue()
	assert.Empty(t, server.dumpProfileRows())
}

func TestSocketDetectsDeletionWithoutRedis(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithRedisProxy(t, map[string]string{"WEBSOCKET_PING_INTERVAL": "20ms"})
	session := server.signInByEmail(userAddress)
	device := server.subscribeToEvents(session.Token)
	proxy.SetMode(testenv.ProxyRefuse)

	server.deleteProfile(session.Token)

	assert.Equal(t, api.AccountEventTypeUnauthorized, device.readEvent())
}

func TestAppleTokenIsRevokedWithoutRedis(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithRedisProxy(t, nil)
	client := server.newOAuthClient(apple)
	tokens := client.obtainTokens(userLogin)

	proxy.SetMode(testenv.ProxyRefuse)

	requireStatus(t, client.revokeToken(tokens.RefreshToken), http.StatusNoContent)
}

func TestStartupRemovesRowLeftByRedisOutage(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithRedisProxy(t, nil)
	session := server.newOAuthClient(google).signIn(userLogin)
	proxy.SetMode(testenv.ProxyRefuse)
	server.deleteProfile(session.Token)

	startServerWith(t, serverOptions{storage: server.storage})

	assert.Empty(t, server.dumpProfileRows())
}
