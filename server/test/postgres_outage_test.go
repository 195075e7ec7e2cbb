package integration

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"jumpwake/server/internal/api"
	"jumpwake/server/test/testenv"
)

func startServerWithDatabaseProxy(t *testing.T, settings map[string]string) (*testServer, *testenv.Proxy) {
	t.Helper()
	storage := testenv.NewStorage(t)
	proxy := storage.StartDatabaseProxy(t)
	storage.DatabaseURL = proxy.URL
	return startServerWith(t, serverOptions{storage: storage, settings: settings}), proxy
}

func (s *testServer) endOutage(proxy *testenv.Proxy) {
	s.t.Helper()
	proxy.SetMode(testenv.ProxyForward)
	testenv.WaitUntil(s.t, "health check passes", func() bool { return s.getHealth().Status == http.StatusOK })
}

func assertUnavailable(t *testing.T, response testenv.Response) {
	t.Helper()
	assertError(t, response, http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestHealthCheckFailsWithoutPostgreSQL(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithDatabaseProxy(t, nil)
	requireStatus(t, server.getHealth(), http.StatusOK)

	proxy.SetMode(testenv.ProxyRefuse)

	assertUnavailable(t, server.getHealth())
}

func TestPostgreSQLOutageDoesNotRejectSessionToken(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithDatabaseProxy(t, nil)
	session := server.signInByEmail(userAddress)
	proxy.SetMode(testenv.ProxyRefuse)

	response := server.getProfile(session.Token)

	assert.JSONEq(t, `{"error":"service_unavailable","message":"storage is unavailable"}`, response.Body)
}

func TestFailedDeletionCanBeRetried(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithDatabaseProxy(t, nil)
	session := server.signInByEmail(userAddress)
	proxy.SetMode(testenv.ProxyRefuse)
	assertUnavailable(t, server.deleteProfile(session.Token))
	server.endOutage(proxy)

	response := server.deleteProfile(session.Token)

	requireStatus(t, response, http.StatusNoContent)
}

func TestCodeSurvivesPostgreSQLOutage(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithDatabaseProxy(t, nil)
	code := server.obtainCode(userAddress)
	proxy.SetMode(testenv.ProxyRefuse)
	assertUnavailable(t, server.verifyCode(userAddress, code))
	server.endOutage(proxy)

	response := server.verifyCode(userAddress, code)

	requireStatus(t, response, http.StatusOK)
}

func TestAppleNameSurvivesPostgreSQLOutage(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithDatabaseProxy(t, nil)
	client := server.newOAuthClient(apple)
	idToken := client.obtainTokens(userLogin).IDToken
	proxy.SetMode(testenv.ProxyRefuse)
	assertUnavailable(t, client.submitIDToken(idToken))
	server.endOutage(proxy)

	session := decodeSuccess[api.SignInResponse](t, client.submitIDToken(idToken))

	assert.Equal(t, userName, session.Profile.DisplayName)
}

func TestRequestTimesOutWhenPostgreSQLStalls(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithDatabaseProxy(t, map[string]string{"REQUEST_TIMEOUT": "100ms"})

	proxy.SetMode(testenv.ProxyStall)

	assertUnavailable(t, server.getHealth())
}

func TestNewSocketIsNotSignedOutDuringPostgreSQLOutage(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithDatabaseProxy(t, nil)
	session := server.signInByEmail(userAddress)
	proxy.SetMode(testenv.ProxyRefuse)
	device := server.dialEvents()

	device.sendToken(session.Token)

	assert.Equal(t, websocket.CloseInternalServerErr, device.readCloseCode())
}

func TestOpenSocketIsStillPingedDuringPostgreSQLOutage(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithDatabaseProxy(t, map[string]string{"WEBSOCKET_PING_INTERVAL": "20ms"})
	device := server.subscribeToEvents(server.signInByEmail(userAddress).Token)
	pingCount := 0
	device.conn.SetPingHandler(func(string) error {
		if pingCount++; pingCount == 10 {
			server.stop()
		}
		return nil
	})

	proxy.SetMode(testenv.ProxyRefuse)

	assert.Equal(t, websocket.CloseGoingAway, device.readCloseCode())
}
