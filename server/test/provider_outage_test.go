package integration

import (
	"net/http"
	"testing"

	"jumpwake/server/internal/api"
	"jumpwake/server/test/testenv"
)

func TestUnconfiguredProviderIsReported(t *testing.T) {
	t.Parallel()
	client := startServerWith(t, serverOptions{withoutProviders: true}).newOAuthClient(apple)

	responses := []testenv.Response{client.requestNonce(), client.submitIDToken("token"), client.revokeToken("token")}

	for _, response := range responses {
		assertError(t, response, http.StatusNotImplemented, api.ErrorCodeProviderNotConfigured)
	}
}

func TestAuthorizationWithUnconfiguredProviderReturnsToApp(t *testing.T) {
	t.Parallel()
	client := startServerWith(t, serverOptions{withoutProviders: true}).newOAuthClient(google)

	response := client.sendAuthorization(buildAppAuthQuery(api.NonceResponse{Nonce: "nonce", ClientID: "client"}))

	assertRedirectError(t, response, api.ErrorCodeProviderNotConfigured)
}

func TestDiscoveryIsRetriedAfterProviderOutage(t *testing.T) {
	t.Parallel()
	client := startServer(t).newOAuthClient(google)
	client.issuer.isDown.Store(true)
	assertError(t, client.requestNonce(), http.StatusBadGateway, api.ErrorCodeProviderUnavailable)

	client.issuer.isDown.Store(false)

	requireStatus(t, client.requestNonce(), http.StatusOK)
}

func TestKeySetOutageIsNotReportedAsInvalidToken(t *testing.T) {
	t.Parallel()
	client := startServer(t).newOAuthClient(google)
	idToken := signClaims(client.buildClaims())
	client.issuer.isDown.Store(true)

	response := client.submitIDToken(idToken)

	assertError(t, response, http.StatusBadGateway, api.ErrorCodeProviderUnavailable)
}

func TestOutageDuringCodeExchangeReturnsToApp(t *testing.T) {
	t.Parallel()
	client := startServer(t).newOAuthClient(apple)
	callback := client.submitLogin(userLogin)
	client.issuer.isDown.Store(true)

	response := client.sendCallback(callback)

	assertRedirectError(t, response, api.ErrorCodeProviderUnavailable)
}

func TestOutageDuringRevocationIsReported(t *testing.T) {
	t.Parallel()
	client := startServer(t).newOAuthClient(apple)
	tokens := client.obtainTokens(userLogin)
	client.issuer.isDown.Store(true)

	response := client.revokeToken(tokens.RefreshToken)

	assertError(t, response, http.StatusBadGateway, api.ErrorCodeProviderUnavailable)
}

func TestRejectedClientCredentialsAreReportedAsUnconfigured(t *testing.T) {
	t.Parallel()
	client := startServer(t).newOAuthClient(apple)
	tokens := client.obtainTokens(userLogin)
	client.issuer.isClientRejected.Store(true)

	response := client.revokeToken(tokens.RefreshToken)

	assertError(t, response, http.StatusNotImplemented, api.ErrorCodeProviderNotConfigured)
}
