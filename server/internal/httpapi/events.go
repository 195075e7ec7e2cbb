package httpapi

import (
	"context"
	"errors"
	"time"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v4"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/api"
)

const authenticationTimeout = 10 * time.Second

// StreamAccountEvents handles GET /me/events.
func (h *Handler) StreamAccountEvents(c echo.Context) error {
	h.eventStreams.Add(1)
	defer h.eventStreams.Done()

	socket, err := acceptSocket(c, h.cfg.WebSocketPingInterval)
	if err != nil {
		return err
	}
	defer socket.conn.Close()

	select {
	case token := <-socket.token:
		// The connection outlives the request timeout.
		return h.streamEvents(context.WithoutCancel(c.Request().Context()), socket, token)
	case <-time.After(authenticationTimeout):
		socket.sendClose(websocket.ClosePolicyViolation)
	case <-h.shutdown:
		socket.sendClose(websocket.CloseGoingAway)
	case <-socket.disconnected:
	}
	return nil
}

func (h *Handler) streamEvents(ctx context.Context, socket *eventSocket, token string) error {
	watchCtx, cancel := context.WithTimeout(ctx, h.cfg.RequestTimeout)
	deleted, unsubscribe, err := h.services.Accounts.WatchDeletion(watchCtx, token)
	cancel()
	if errors.Is(err, account.ErrUnauthorized) {
		socket.sendFinalEvent(api.AccountEventTypeUnauthorized)
		return err
	}
	if err != nil {
		socket.sendClose(websocket.CloseInternalServerErr)
		return err
	}
	defer unsubscribe()
	socket.sendEvent(api.AccountEventTypeReady)

	ticker := time.NewTicker(h.cfg.WebSocketPingInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ticker.C:
			if h.isTokenRejected(ctx, token) {
				socket.sendFinalEvent(api.AccountEventTypeUnauthorized)
				return nil
			}
			socket.sendPing()
		case <-deleted:
			socket.sendFinalEvent(api.AccountEventTypeAccountDeleted)
			return nil
		case <-h.shutdown:
			socket.sendClose(websocket.CloseGoingAway)
			return nil
		case <-socket.disconnected:
			return nil
		}
	}
}

// isTokenRejected detects an expired token, and a deletion whose announcement was
// lost. A storage failure is not a rejection: it must not sign the user out.
func (h *Handler) isTokenRejected(ctx context.Context, token string) bool {
	ctx, cancel := context.WithTimeout(ctx, h.cfg.RequestTimeout)
	defer cancel()
	_, err := h.services.Accounts.Authenticate(ctx, token)
	return errors.Is(err, account.ErrUnauthorized)
}
