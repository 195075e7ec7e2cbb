package httpapi

import (
	"encoding/json"
	"net/http"
	"time"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v4"

	"jumpwake/server/internal/api"
)

const (
	maxMessageBytes    = 4 << 10
	socketWriteTimeout = 10 * time.Second
	pongTimeout        = 30 * time.Second
)

var upgrader = websocket.Upgrader{
	// No cookie authenticates the connection, so another origin gains nothing by opening one.
	CheckOrigin: func(*http.Request) bool { return true },
	// writeError reports a failed handshake.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// eventSocket is one /me/events connection. Its send methods return no error: a
// broken connection also fails the pending read, which closes disconnected.
type eventSocket struct {
	conn         *websocket.Conn
	token        chan string
	disconnected chan struct{}
}

func acceptSocket(c echo.Context, pingInterval time.Duration) (*eventSocket, error) {
	conn, err := upgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		return nil, echo.NewHTTPError(http.StatusBadRequest, err.Error())
	}
	// The upgrader writes to the hijacked connection, which Echo does not observe.
	c.Response().Status = http.StatusSwitchingProtocols
	c.Response().Committed = true

	socket := &eventSocket{conn: conn, token: make(chan string, 1), disconnected: make(chan struct{})}
	go socket.readMessages(pingInterval + pongTimeout)
	return socket, nil
}

func (s *eventSocket) readMessages(idleTimeout time.Duration) {
	defer close(s.disconnected)

	extendDeadline := func() error { return s.conn.SetReadDeadline(time.Now().Add(idleTimeout)) }
	s.conn.SetPongHandler(func(string) error { return extendDeadline() })
	s.conn.SetReadLimit(maxMessageBytes)

	_, data, err := s.conn.ReadMessage()
	if err != nil {
		return
	}
	var message api.AuthenticateMessage
	if err := json.Unmarshal(data, &message); err != nil || !message.Type.Valid() {
		s.sendClose(websocket.ClosePolicyViolation)
		return
	}
	s.token <- message.Token

	// Later messages are discarded. Reading is what processes pong and close frames.
	err = extendDeadline()
	for err == nil {
		_, _, err = s.conn.NextReader()
	}
}

func (s *eventSocket) sendEvent(eventType api.AccountEventType) {
	_ = s.conn.SetWriteDeadline(time.Now().Add(socketWriteTimeout))
	_ = s.conn.WriteJSON(api.AccountEvent{Type: eventType})
}

func (s *eventSocket) sendFinalEvent(eventType api.AccountEventType) {
	s.sendEvent(eventType)
	s.sendClose(websocket.CloseNormalClosure)
}

func (s *eventSocket) sendPing() {
	_ = s.conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
}

func (s *eventSocket) sendClose(code int) {
	_ = s.conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(socketWriteTimeout))
}
