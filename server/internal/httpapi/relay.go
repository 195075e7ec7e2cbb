package httpapi

import (
	"errors"
	"net/http"
	"net/url"

	"github.com/labstack/echo/v4"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/api"
)

// StartAuthorization handles GET /auth/{provider}/authorize.
func (h *Handler) StartAuthorization(c echo.Context, provider api.IdentityProvider, params api.StartAuthorizationParams) error {
	// Checked first, because every later error is reported by a redirect.
	if err := h.services.Relay.CheckRedirectURI(params.RedirectURI); err != nil {
		return err
	}
	request := account.Authorization{
		ClientID:      params.ClientID,
		RedirectURI:   params.RedirectURI,
		State:         params.State,
		Nonce:         params.Nonce,
		CodeChallenge: params.CodeChallenge,
	}
	if err := h.limiter.allowSignIn(c); err != nil {
		return redirectWithError(c, request, err)
	}
	loginURL, err := h.services.Relay.StartAuthorization(c.Request().Context(), account.Provider(provider), request)
	if err != nil {
		return redirectWithError(c, request, err)
	}
	return c.Redirect(http.StatusSeeOther, loginURL)
}

// ExchangeAuthorizationCode handles POST /auth/{provider}/token.
func (h *Handler) ExchangeAuthorizationCode(c echo.Context, provider api.IdentityProvider) error {
	r := c.Request()
	tokens, err := h.services.Relay.RedeemCode(r.Context(), account.Provider(provider),
		r.PostFormValue("code"), r.PostFormValue("redirect_uri"), r.PostFormValue("code_verifier"))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, api.TokenResponse{
		// OAuth 2.0 requires an access token. The app has no use for the provider's.
		AccessToken:  "unused",
		TokenType:    api.TokenResponseTokenTypeBearer,
		IDToken:      tokens.IDToken,
		RefreshToken: tokens.RefreshToken,
	})
}

// RevokeAppleToken handles POST /auth/apple/revoke.
func (h *Handler) RevokeAppleToken(c echo.Context) error {
	// The app revokes before it deletes, so a Redis failure must not fail this request.
	if err := h.limiter.allowSignIn(c); errors.Is(err, account.ErrRateLimited) {
		return err
	}
	r := c.Request()
	if err := h.services.Relay.RevokeRefreshToken(r.Context(), account.ProviderApple, r.PostFormValue("token")); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func redirectToApp(c echo.Context, request account.Authorization, query url.Values) error {
	query.Set("state", request.State)
	return c.Redirect(http.StatusSeeOther, request.RedirectURI+"?"+query.Encode())
}

// redirectWithError sends the code of cause to the app, and returns cause for the request log.
func redirectWithError(c echo.Context, request account.Authorization, cause error) error {
	_, body := describeError(cause)
	return errors.Join(cause, redirectToApp(c, request, url.Values{"error": {string(body.Error)}}))
}
