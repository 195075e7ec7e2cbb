package integration

import (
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

func TestRelayedSignInCreatesProfile(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, provider account.Provider) {
		client := startServer(t).newOAuthClient(provider)

		profile := client.signIn(userLogin).Profile

		expected := api.Profile{UserID: profile.UserID, Provider: api.ProfileProvider(provider), Email: userAddress, DisplayName: userName}
		assert.Equal(t, expected, profile)
	})
}

func TestLaterSignInWithoutNameOrAddressKeepsBoth(t *testing.T) {
	t.Parallel()
	client := startServer(t).newOAuthClient(apple)
	first := client.signIn(userLogin)
	claims := client.buildClaims()
	delete(claims, "email")

	second := decodeSuccess[api.SignInResponse](t, client.submitIDToken(signClaims(claims)))

	assert.Equal(t, first.Profile, second.Profile)
}

func TestLaterSignInUpdatesName(t *testing.T) {
	t.Parallel()
	client := startServer(t).newOAuthClient(google)
	client.signIn(userLogin)

	session := client.signIn(url.Values{"email": {userAddress}, "name": {"New Name"}})

	assert.Equal(t, "New Name", session.Profile.DisplayName)
}

func TestDisplayNameIsNormalized(t *testing.T) {
	t.Parallel()
	type testCase struct{ name, expected string }
	cases := map[string]testCase{
		"any script":         {"試験 Ünï 🌞", "試験 Ünï 🌞"},
		"markup and quotes":  {`<b>O'Test</b> "x"`, `<b>O'Test</b> "x"`},
		"control characters": {" Test\x00\r\n  Sleeper\t", "Test Sleeper"},
		"over 100 runes":     {strings.Repeat("é", 101), strings.Repeat("é", 100)},
		"empty":              {"", ""},
	}
	runCases(t, cases, func(t *testing.T, c testCase) {
		client := startServer(t).newOAuthClient(apple)

		session := client.signIn(url.Values{"email": {userAddress}, "name": {c.name}})

		assert.Equal(t, c.expected, session.Profile.DisplayName)
	})
}

func TestOneAddressGetsOneProfilePerProvider(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	server.signInByEmail(userAddress)
	server.newOAuthClient(apple).signIn(userLogin)
	server.newOAuthClient(google).signIn(userLogin)

	assert.Len(t, server.dumpProfileRows(), 3)
}

func TestParallelFirstSignInsShareOneProfile(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	client := server.newOAuthClient(google)
	idTokens := make([]string, 10)
	for index := range idTokens {
		idTokens[index] = signClaims(client.buildClaims())
	}

	counts := countParallelResults(t, len(idTokens), func(index int) testenv.Response {
		session := decodeSuccess[api.SignInResponse](t, client.submitIDToken(idTokens[index]))
		return server.getProfile(session.Token)
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 10}, counts)
	assert.Len(t, server.dumpProfileRows(), 1)
}

func TestRevocationReachesApple(t *testing.T) {
	t.Parallel()
	client := startServer(t).newOAuthClient(apple)
	tokens := client.obtainTokens(userLogin)
	require.True(t, client.issuer.IsAuthorized(userAddress))

	response := client.revokeToken(tokens.RefreshToken)

	requireStatus(t, response, http.StatusNoContent)
	assert.False(t, client.issuer.IsAuthorized(userAddress))
}
