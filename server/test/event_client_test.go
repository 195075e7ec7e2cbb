package integration

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"jumpwake/server/internal/api"
	"jumpwake/server/test/testenv"
)

type eventClient struct {
	t    *testing.T
	conn *websocket.Conn
}

// dialEvents connects from another origin, as a browser does.
func (s *testServer) dialEvents() *eventClient {
	s.t.Helper()
	socketURL := "ws" + strings.TrimPrefix(s.url, "http") + "/me/events"
	conn, response, err := websocket.DefaultDialer.DialContext(s.t.Context(), socketURL, http.Header{"Origin": {"http://app.example"}})
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { _ = conn.Close() })
	require.NoError(s.t, conn.SetReadDeadline(time.Now().Add(testenv.Timeout)))
	return &eventClient{t: s.t, conn: conn}
}

// subscribeToEvents returns an authenticated connection that has received "ready".
func (s *testServer) subscribeToEvents(token string) *eventClient {
	s.t.Helper()
	client := s.dialEvents()
	client.sendToken(token)
	require.Equal(s.t, api.AccountEventTypeReady, client.readEvent())
	return client
}

func (c *eventClient) sendToken(token string) {
	c.t.Helper()
	require.NoError(c.t, c.conn.WriteJSON(api.AuthenticateMessage{Type: api.AuthenticateMessageTypeAuthenticate, Token: token}))
}

func (c *eventClient) readEvent() api.AccountEventType {
	c.t.Helper()
	_, message, err := c.conn.ReadMessage()
	require.NoError(c.t, err)
	requireMatchesSchema(c.t, "AccountEvent", string(message))
	return decodeJSON[api.AccountEvent](c.t, string(message)).Type
}

func (c *eventClient) readCloseCode() int {
	c.t.Helper()
	_, message, err := c.conn.ReadMessage()
	var closeErr *websocket.CloseError
	require.ErrorAs(c.t, err, &closeErr, "received message %q", message)
	return closeErr.Code
}
