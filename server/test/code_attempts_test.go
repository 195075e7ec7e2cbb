package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"jumpwake/server/internal/api"
	"jumpwake/server/test/testenv"
)

func TestCodeIsAcceptedAfterFourWrongGuesses(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	code := server.obtainCode(userAddress)
	server.submitWrongCodes(code, 4)

	response := server.verifyCode(userAddress, code)

	requireStatus(t, response, http.StatusOK)
}

func TestCodeIsLockedAfterFiveWrongGuesses(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	code := server.obtainCode(userAddress)
	server.submitWrongCodes(code, 5)

	response := server.verifyCode(userAddress, code)

	assertError(t, response, http.StatusTooManyRequests, api.ErrorCodeTooManyAttempts)
}

func TestParallelGuessesAreCountedAtomically(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	wrongCode := buildWrongCode(server.obtainCode(userAddress))

	counts := countParallelResults(t, 15, func(int) testenv.Response { return server.verifyCode(userAddress, wrongCode) })

	assert.Equal(t, map[api.ErrorCode]int{api.ErrorCodeInvalidCode: 4, api.ErrorCodeTooManyAttempts: 11}, counts)
}

func TestMalformedCodesUseNoAttempt(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	code := server.obtainCode(userAddress)
	for _, malformedCode := range []string{"", "12345", "1234567", "abcdef", "12-456"} {
		assertError(t, server.verifyCode(userAddress, malformedCode), http.StatusBadRequest, api.ErrorCodeInvalidCode)
	}

	response := server.verifyCode(userAddress, code)

	requireStatus(t, response, http.StatusOK)
}

func TestNewCodeIsAcceptedAfterLock(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.submitWrongCodes(server.obtainCode(userAddress), 5)

	response := server.verifyCode(userAddress, server.obtainCode(userAddress))

	requireStatus(t, response, http.StatusOK)
}

func TestGuessLimitPerAddressSurvivesResends(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	for range 3 {
		server.submitWrongCodes(server.obtainCode(userAddress), 5)
	}

	response := server.verifyCode(userAddress, server.obtainCode(userAddress))

	assertError(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
