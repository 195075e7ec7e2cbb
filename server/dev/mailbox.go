package main

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"sync"

	"github.com/labstack/echo/v4"

	"jumpwake/server/internal/account"
)

// mailbox is an account.Mailer that prints codes instead of sending them.
type mailbox struct {
	output      io.Writer
	latestCodes sync.Map // by address
}

func (m *mailbox) SendCode(_ context.Context, address, code string) error {
	m.latestCodes.Store(address, code)
	_, err := fmt.Fprintf(m.output, "Sign-in code for %s: %s\n", address, code)
	return err
}

func (m *mailbox) serveLatestCode(c echo.Context) error {
	address, err := account.NormalizeAddress(c.QueryParam("email"))
	if err != nil {
		return echo.NewHTTPError(http.StatusBadRequest, err.Error())
	}
	code, found := m.latestCodes.Load(address)
	if !found {
		return echo.NewHTTPError(http.StatusNotFound, "no code has been sent to "+address)
	}
	return c.JSON(http.StatusOK, map[string]any{"code": code})
}
