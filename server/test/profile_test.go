package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"jumpwake/server/internal/api"
	"jumpwake/server/test/testenv"
)

func TestSessionTokenReadsItsOwnProfile(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.signInByEmail(otherAddress)
	session := server.signInByEmail(userAddress)

	profile := decodeSuccess[api.Profile](t, server.getProfile(session.Token))

	assert.Equal(t, session.Profile, profile)
}

func TestProfileRequiresBearerToken(t *testing.T) {
	t.Parallel()
	cases := map[string]http.Header{
		"no header":       nil,
		"empty token":     {"Authorization": {"Bearer"}},
		"malformed token": {"Authorization": {"Bearer a.b.c"}},
		"another scheme":  {"Authorization": {"Basic dXNlcg=="}},
	}
	runCases(t, cases, func(t *testing.T, header http.Header) {
		server := startServer(t)

		for _, method := range []string{http.MethodGet, http.MethodDelete} {
			assertError(t, server.callRoute(method, "/me", header, ""), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
		}
	})
}

func TestExpiredSessionTokenIsRejected(t *testing.T) {
	t.Parallel()
	server := startServerWith(t, serverOptions{settings: map[string]string{"SESSION_TTL": "1ns"}})
	session := server.signInByEmail(userAddress)

	response := server.getProfile(session.Token)

	assertError(t, response, http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestDeletionInvalidatesEveryToken(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	first, second := server.signInByEmail(userAddress), server.signInByEmail(userAddress)

	requireStatus(t, server.deleteProfile(first.Token), http.StatusNoContent)

	assertError(t, server.getProfile(first.Token), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	assertError(t, server.getProfile(second.Token), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestPurgeJobRemovesOnlyDeletedRow(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	deleted, other := server.signInByEmail(userAddress), server.signInByEmail(otherAddress)

	server.deleteProfile(deleted.Token)

	server.waitForEmptyQueue()
	assert.Len(t, server.dumpProfileRows(), 1)
	requireStatus(t, server.getProfile(other.Token), http.StatusOK)
}

func TestSignInAfterDeletionCreatesNewProfile(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	previous := server.signInByEmail(userAddress)
	server.deleteProfile(previous.Token)

	current := server.signInByEmail(userAddress)

	assert.NotEqual(t, previous.Profile.UserID, current.Profile.UserID)
	requireStatus(t, server.getProfile(previous.Token), http.StatusUnauthorized)
}

func TestSessionSurvivesRestart(t *testing.T) {
	t.Parallel()
	options := serverOptions{storage: testenv.NewStorage(t)}
	first := startServerWith(t, options)
	session := first.signInByEmail(userAddress)
	first.stop()

	response := startServerWith(t, options).getProfile(session.Token)

	requireStatus(t, response, http.StatusOK)
}
