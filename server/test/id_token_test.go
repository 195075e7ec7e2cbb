package integration

import (
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"

	"jumpwake/server/dev/localoidc"
	"jumpwake/server/internal/api"
	"jumpwake/server/test/testenv"
)

func TestIDTokenWithInvalidClaimIsRejected(t *testing.T) {
	t.Parallel()
	cases := map[string]jwt.MapClaims{
		"wrong issuer":   {"iss": "https://issuer.example"},
		"wrong audience": {"aud": "another-client"},
		"expired":        {"exp": time.Date(2020, time.January, 1, 0, 0, 0, 0, time.UTC).Unix()},
		"unknown nonce":  {"nonce": "not-issued"},
		"empty nonce":    {"nonce": ""},
		"empty subject":  {"sub": ""},
	}
	runCases(t, cases, func(t *testing.T, overrides jwt.MapClaims) {
		server := startServer(t)
		for _, provider := range allProviders {
			client := server.newOAuthClient(provider)
			claims := client.buildClaims()
			maps.Copy(claims, overrides)

			response := client.submitIDToken(signClaims(claims))

			assertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidIDToken)
		}
		assert.Empty(t, server.dumpProfileRows())
	})
}

func TestIDTokenWithInvalidSignatureIsRejected(t *testing.T) {
	t.Parallel()
	cases := map[string]func(jwt.MapClaims) string{
		"algorithm none": func(claims jwt.MapClaims) string {
			return must(jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType))
		},
		"algorithm HS256": func(claims jwt.MapClaims) string {
			return must(jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("shared key")))
		},
		"algorithm PS256 with the issuer's key": func(claims jwt.MapClaims) string {
			return localoidc.SignIDToken(jwt.SigningMethodPS256, claims)
		},
		"payload changed after signing": func(claims jwt.MapClaims) string {
			segments := strings.Split(signClaims(claims), ".")
			claims["sub"] = "another-subject"
			segments[1] = strings.Split(signClaims(claims), ".")[1]
			return strings.Join(segments, ".")
		},
		"not a JWT": func(jwt.MapClaims) string { return "text" },
	}
	runCases(t, cases, func(t *testing.T, buildToken func(jwt.MapClaims) string) {
		client := startServer(t).newOAuthClient(google)

		response := client.submitIDToken(buildToken(client.buildClaims()))

		assertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidIDToken)
	})
}

func TestNonceOfAnotherProviderIsRejected(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	client := server.newOAuthClient(apple)
	claims := client.buildClaims()
	claims["nonce"] = server.newOAuthClient(google).buildClaims()["nonce"]

	response := client.submitIDToken(signClaims(claims))

	assertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidIDToken)
}

func TestReplayedIDTokenIsRejected(t *testing.T) {
	t.Parallel()
	client := startServer(t).newOAuthClient(google)
	idToken := signClaims(client.buildClaims())
	requireStatus(t, client.submitIDToken(idToken), http.StatusOK)

	response := client.submitIDToken(idToken)

	assertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidIDToken)
}

func TestParallelUsesOfOneIDTokenGiveOneSession(t *testing.T) {
	t.Parallel()
	client := startServer(t).newOAuthClient(google)
	idToken := signClaims(client.buildClaims())

	counts := countParallelResults(t, 10, func(int) testenv.Response { return client.submitIDToken(idToken) })

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeInvalidIDToken: 9}, counts)
}

func TestOnlyVerifiedAddressIsStored(t *testing.T) {
	t.Parallel()
	type testCase struct {
		emailVerified any
		expectedEmail string
	}
	cases := map[string]testCase{
		"boolean true":  {true, userAddress},
		"string true":   {"true", userAddress},
		"boolean false": {false, ""},
		"string false":  {"false", ""},
		"null":          {nil, ""},
	}
	runCases(t, cases, func(t *testing.T, c testCase) {
		client := startServer(t).newOAuthClient(apple)
		claims := client.buildClaims()
		claims["email_verified"] = c.emailVerified

		session := decodeSuccess[api.SignInResponse](t, client.submitIDToken(signClaims(claims)))

		assert.Equal(t, c.expectedEmail, session.Profile.Email)
	})
}
