package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jumpwake/server/internal/api"
)

func TestDeletionReachesDevicesOnEveryInstance(t *testing.T) {
	t.Parallel()
	first := startServer(t)
	token := first.signInByEmail(userAddress).Token
	second := startServerWith(t, serverOptions{storage: first.storage})
	devices := []*eventClient{first.subscribeToEvents(token), second.subscribeToEvents(token), second.subscribeToEvents(token)}

	first.deleteProfile(token)

	for _, device := range devices {
		assert.Equal(t, api.AccountEventTypeAccountDeleted, device.readEvent())
		assert.Equal(t, websocket.CloseNormalClosure, device.readCloseCode())
	}
}

func TestDeletionIsNotSentToOtherUsers(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	token := server.signInByEmail(userAddress).Token
	device := server.subscribeToEvents(token)
	otherDevice := server.subscribeToEvents(server.signInByEmail(otherAddress).Token)

	server.deleteProfile(token)
	device.readEvent()
	server.stop()

	assert.Equal(t, websocket.CloseGoingAway, otherDevice.readCloseCode())
}

func TestDeviceThatMissedDeletionIsUnauthorized(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	token := server.signInByEmail(userAddress).Token
	server.deleteProfile(token)
	device := server.dialEvents()

	device.sendToken(token)

	assert.Equal(t, api.AccountEventTypeUnauthorized, device.readEvent())
}

func TestSocketRejectsInvalidToken(t *testing.T) {
	t.Parallel()
	device := startServer(t).dialEvents()

	device.sendToken("a.b.c")

	assert.Equal(t, api.AccountEventTypeUnauthorized, device.readEvent())
	assert.Equal(t, websocket.CloseNormalClosure, device.readCloseCode())
}

func TestSocketClosesOnInvalidFirstMessage(t *testing.T) {
	t.Parallel()
	type testCase struct {
		message           string
		expectedCloseCode int
	}
	cases := map[string]testCase{
		"not JSON":     {"hello", websocket.ClosePolicyViolation},
		"unknown type": {`{"type":"subscribe"}`, websocket.ClosePolicyViolation},
		"oversized":    {strings.Repeat("a", 4097), websocket.CloseMessageTooBig},
	}
	runCases(t, cases, func(t *testing.T, c testCase) {
		device := startServer(t).dialEvents()

		require.NoError(t, device.conn.WriteMessage(websocket.TextMessage, []byte(c.message)))

		assert.Equal(t, c.expectedCloseCode, device.readCloseCode())
	})
}

func TestSocketClosesWithoutFirstMessage(t *testing.T) {
	t.Parallel()

	device := startServer(t).dialEvents()

	assert.Equal(t, websocket.ClosePolicyViolation, device.readCloseCode())
}

func TestEventsRequireWebSocketHandshake(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	response := server.callRoute(http.MethodGet, "/me/events", nil, "")

	assertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
