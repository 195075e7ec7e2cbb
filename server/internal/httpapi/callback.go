package httpapi

import (
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"html/template"
	"net/http"
	"net/url"
	"strings"

	"github.com/labstack/echo/v4"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/api"
)

//go:embed callback_error.gohtml
var errorPageSource string

var errorPage = template.Must(template.New("callback_error").Parse(errorPageSource))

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
		return renderErrorPage(c, http.StatusGone, "This sign-in has expired")
	}
	if err != nil {
		status, _ := describeError(err)
		// err is returned for the request log.
		return errors.Join(err, renderErrorPage(c, status, "Sign-in isn't available right now"))
	}
	code, err := h.services.Relay.IssueCode(ctx, provider, request, callback)
	if err != nil {
		return redirectWithError(c, request, err)
	}
	return redirectToApp(c, request, url.Values{"code": {code}})
}

// renderErrorPage responds to a browser for which the app's redirect URI is unknown.
func renderErrorPage(c echo.Context, status int, heading string) error {
	var page strings.Builder
	if err := errorPage.Execute(&page, heading); err != nil {
		return fmt.Errorf("render callback_error.gohtml: %w", err)
	}
	return c.HTML(status, page.String())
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
