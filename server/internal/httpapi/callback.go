package httpapi

import (
	_ "embed"
	"encoding/json"
	"errors"
	"net/http"
	"net/url"
	"strings"

	"github.com/labstack/echo/v4"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/api"
)

//go:embed expired.html
var expiredPage string

// ReceiveQueryCallback handles GET /auth/{provider}/callback.
func (h *Handler) ReceiveQueryCallback(c echo.Context, provider api.IdentityProvider, params api.ReceiveQueryCallbackParams) error {
	return h.completeAuthorization(c, account.Provider(provider), params.State, account.Callback{
		Code:  params.Code,
		Error: params.Error,
	})
}

// ReceiveFormCallback handles POST /auth/{provider}/callback.
func (h *Handler) ReceiveFormCallback(c echo.Context, provider api.IdentityProvider) error {
	r := c.Request()
	return h.completeAuthorization(c, account.Provider(provider), r.PostFormValue("state"), account.Callback{
		Code:        r.PostFormValue("code"),
		Error:       r.PostFormValue("error"),
		DisplayName: parseAppleName(r.PostFormValue("user")),
	})
}

func (h *Handler) completeAuthorization(c echo.Context, provider account.Provider, relayState string, callback account.Callback) error {
	ctx := c.Request().Context()
	request, err := h.services.Relay.TakeAuthorization(ctx, provider, relayState)
	if errors.Is(err, account.ErrAuthorizationExpired) {
		return c.HTML(http.StatusGone, expiredPage)
	}
	if err != nil {
		return err
	}
	code, err := h.services.Relay.IssueCode(ctx, provider, request, callback)
	if err != nil {
		return redirectWithError(c, request, err)
	}
	return redirectToApp(c, request, url.Values{"code": {code}})
}

// parseAppleName returns "" for an absent or malformed value: the name is optional.
func parseAppleName(userJSON string) string {
	var user struct {
		Name struct {
			FirstName string `json:"firstName"`
			LastName  string `json:"lastName"`
		} `json:"name"`
	}
	if err := json.Unmarshal([]byte(userJSON), &user); err != nil {
		return ""
	}
	return strings.TrimSpace(user.Name.FirstName + " " + user.Name.LastName)
}
