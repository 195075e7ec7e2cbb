package integration

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jumpwake/server/internal/api"
	"jumpwake/server/test/testenv"
)

func TestResendWithinOneMinuteReportsRemainingDelay(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	startedAt := time.Now()
	server.requestCode(userAddress)

	response := server.requestCode(userAddress)

	assertError(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	retryAfterSeconds := decodeJSON[api.Error](t, response.Body).RetryAfterSeconds
	assert.InDelta(t, 60, retryAfterSeconds, time.Since(startedAt).Seconds())
	assert.Equal(t, strconv.Itoa(retryAfterSeconds), response.Header.Get("Retry-After"))
}

func TestRefusedResendKeepsCurrentCode(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	code := server.obtainCode(userAddress)
	requireStatus(t, server.requestCode(userAddress), http.StatusTooManyRequests)

	response := server.verifyCode(userAddress, code)

	requireStatus(t, response, http.StatusOK)
}

func TestOnlyOneOfParallelCodeRequestsIsAccepted(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	counts := countParallelResults(t, 10, func(int) testenv.Response { return server.requestCode(userAddress) })

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeRateLimited: 9}, counts)
}

func TestSixthCodeForOneAddressIsRefused(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	for range 5 {
		server.obtainCode(userAddress)
	}
	server.expireResendInterval()

	response := server.requestCode(userAddress)

	assertError(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestSignInRoutesShareOneLimitPerIP(t *testing.T) {
	t.Parallel()
	cases := map[string]func(*oauthClient) testenv.Response{
		"verify":   func(c *oauthClient) testenv.Response { return c.server.verifyCode(userAddress, "123456") },
		"nonce":    (*oauthClient).requestNonce,
		"ID token": func(c *oauthClient) testenv.Response { return c.submitIDToken("token") },
		"revoke":   func(c *oauthClient) testenv.Response { return c.revokeToken("token") },
	}
	runCases(t, cases, func(t *testing.T, sendRequest func(*oauthClient) testenv.Response) {
		client := startServerWith(t, serverOptions{settings: map[string]string{"HOURLY_SIGN_INS_PER_IP": "1"}}).newOAuthClient(apple)
		requireStatus(t, client.requestNonce(), http.StatusOK)

		response := sendRequest(client)

		assertError(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	})
}

func TestRateLimitedAuthorizationReturnsToApp(t *testing.T) {
	t.Parallel()
	client := startServerWith(t, serverOptions{settings: map[string]string{"HOURLY_SIGN_INS_PER_IP": "1"}}).newOAuthClient(apple)

	response := client.sendAuthorization(client.buildAuthorizationQuery())

	assertRedirectError(t, response, api.ErrorCodeRateLimited)
}

func TestMailLimitIdentifiesClientByIP(t *testing.T) {
	t.Parallel()
	type testCase struct {
		trustedProxies, firstForwardedFor, secondForwardedFor string
		expectedStatus                                        int
	}
	cases := map[string]testCase{
		"no trusted proxy":         {"", "192.0.2.1", "192.0.2.2", http.StatusTooManyRequests},
		"peer is not the proxy":    {"10.0.0.0/8", "192.0.2.1", "192.0.2.2", http.StatusTooManyRequests},
		"two clients behind proxy": {"127.0.0.0/8", "192.0.2.1", "192.0.2.2", http.StatusAccepted},
		"client prepends an entry": {"127.0.0.0/8", "192.0.2.1", "192.0.2.2, 192.0.2.1", http.StatusTooManyRequests},
		"one IPv6 /64 network":     {"127.0.0.0/8", "2001:db8::1", "2001:db8::2", http.StatusTooManyRequests},
		"two IPv6 /64 networks":    {"127.0.0.0/8", "2001:db8::1", "2001:db8:0:1::1", http.StatusAccepted},
	}
	runCases(t, cases, func(t *testing.T, c testCase) {
		settings := map[string]string{"HOURLY_MAILS_PER_IP": "1", "TRUSTED_PROXIES": c.trustedProxies}
		server := startServerWith(t, serverOptions{settings: settings})
		requestCode := func(address, forwardedFor string) testenv.Response {
			header := jsonHeader.Clone()
			header.Set("X-Forwarded-For", forwardedFor)
			return server.callRoute(http.MethodPost, "/auth/email/request", header, `{"email":"`+address+`"}`)
		}
		requireStatus(t, requestCode(userAddress, c.firstForwardedFor), http.StatusAccepted)

		response := requestCode(otherAddress, c.secondForwardedFor)

		requireStatus(t, response, c.expectedStatus)
	})
}
