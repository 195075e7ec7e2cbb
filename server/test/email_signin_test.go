package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jumpwake/server/internal/api"
	"jumpwake/server/test/testenv"
)

func buildWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func (s *testServer) submitWrongCodes(code string, guessCount int) {
	s.t.Helper()
	for range guessCount {
		s.verifyCode(userAddress, buildWrongCode(code))
	}
}

func TestEmailedCodeCreatesProfile(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	profile := server.signInByEmail(userAddress).Profile

	assert.Equal(t, api.Profile{UserID: profile.UserID, Provider: api.ProfileProviderEmail, Email: userAddress}, profile)
}

func TestAddressIgnoresCaseAndSurroundingWhitespace(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	first := server.signInByEmail(userAddress)
	code := server.obtainCode("  Sleeper@Example.COM\n")

	second := decodeSuccess[api.SignInResponse](t, server.verifyCode("SLEEPER@example.com ", code))

	assert.Equal(t, first.Profile, second.Profile)
}

func TestCodeIgnoresWhitespace(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	code := server.obtainCode(userAddress)

	response := server.verifyCode(userAddress, " "+code[:3]+"\u00a0"+code[3:]+"\n")

	requireStatus(t, response, http.StatusOK)
}

func TestCodeRequestRejectsInvalidAddress(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	response := server.requestCode("sleeper@")

	assertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidEmail)
}

func TestKnownAndUnknownAddressesGetSameResponse(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.signInByEmail(userAddress)
	server.expireResendInterval()

	known, unknown := server.requestCode(userAddress), server.requestCode(otherAddress)

	assert.JSONEq(t, `{"expiresInSeconds":600,"resendAfterSeconds":60}`, known.Body)
	assert.Equal(t, known.Body, unknown.Body)
}

func TestCodeIsStoredForTenMinutes(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	startedAt := time.Now()

	server.obtainCode(userAddress)

	keys := server.storage.FindKeys(t, ":code:")
	require.Len(t, keys, 1)
	ttl := server.storage.Redis.TTL(t.Context(), keys[0]).Val()
	assert.InDelta(t, 600, ttl.Seconds(), time.Since(startedAt).Seconds()+1)
}

func TestExpiredCodeIsRejected(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	code := server.obtainCode(userAddress)
	server.storage.DeleteKeys(t, ":code:")

	response := server.verifyCode(userAddress, code)

	assertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestWrongCodeCreatesNoProfile(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	code := server.obtainCode(userAddress)

	response := server.verifyCode(userAddress, buildWrongCode(code))

	assertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidCode)
	assert.Empty(t, server.dumpProfileRows())
}

func TestCodeOfAnotherAddressIsRejected(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	code := server.obtainCode(otherAddress)

	response := server.verifyCode(userAddress, code)

	assertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestReplayedCodeIsRejected(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	code := server.obtainCode(userAddress)
	requireStatus(t, server.verifyCode(userAddress, code), http.StatusOK)

	response := server.verifyCode(userAddress, code)

	assertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestParallelUsesOfOneCodeGiveOneSession(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	code := server.obtainCode(userAddress)

	counts := countParallelResults(t, 10, func(int) testenv.Response { return server.verifyCode(userAddress, code) })

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeInvalidCode: 9}, counts)
}

func TestResendInvalidatesPreviousCode(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	previousCode := server.obtainCode(userAddress)
	server.obtainCode(userAddress)

	response := server.verifyCode(userAddress, previousCode)

	assertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestCodeIsAcceptedByAnotherInstance(t *testing.T) {
	t.Parallel()
	first := startServer(t)
	code := first.obtainCode(userAddress)
	second := startServerWith(t, serverOptions{storage: first.storage})

	response := second.verifyCode(userAddress, code)

	requireStatus(t, response, http.StatusOK)
}
