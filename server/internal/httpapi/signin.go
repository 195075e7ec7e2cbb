package httpapi

import (
	"net/http"

	"github.com/labstack/echo/v4"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/api"
)

// RequestEmailCode handles POST /auth/email/request.
func (h *Handler) RequestEmailCode(c echo.Context) error {
	var body api.EmailCodeRequest
	if err := c.Bind(&body); err != nil {
		return err
	}
	if err := h.limiter.allowMail(c); err != nil {
		return err
	}
	if err := h.services.EmailSignIn.RequestCode(c.Request().Context(), body.Email); err != nil {
		return err
	}
	return c.JSON(http.StatusAccepted, api.EmailCodeResponse{
		ExpiresInSeconds:   int(account.CodeTTL.Seconds()),
		ResendAfterSeconds: int(account.ResendInterval.Seconds()),
	})
}

// VerifyEmailCode handles POST /auth/email/verify.
func (h *Handler) VerifyEmailCode(c echo.Context) error {
	var body api.EmailVerifyRequest
	if err := c.Bind(&body); err != nil {
		return err
	}
	if err := h.limiter.allowSignIn(c); err != nil {
		return err
	}
	session, err := h.services.EmailSignIn.VerifyCode(c.Request().Context(), body.Email, body.Code)
	if err != nil {
		return err
	}
	return writeSession(c, session)
}

// CreateNonce handles POST /auth/{provider}/nonce.
func (h *Handler) CreateNonce(c echo.Context, provider api.IdentityProvider) error {
	if err := h.limiter.allowSignIn(c); err != nil {
		return err
	}
	nonce, clientID, err := h.services.ProviderSignIn.CreateNonce(c.Request().Context(), account.Provider(provider))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, api.NonceResponse{Nonce: nonce, ClientID: clientID})
}

// SignInWithApple handles POST /auth/apple.
func (h *Handler) SignInWithApple(c echo.Context) error {
	return h.signInWithIDToken(c, account.ProviderApple)
}

// SignInWithGoogle handles POST /auth/google.
func (h *Handler) SignInWithGoogle(c echo.Context) error {
	return h.signInWithIDToken(c, account.ProviderGoogle)
}

func (h *Handler) signInWithIDToken(c echo.Context, provider account.Provider) error {
	var body api.IDTokenRequest
	if err := c.Bind(&body); err != nil {
		return err
	}
	if err := h.limiter.allowSignIn(c); err != nil {
		return err
	}
	session, err := h.services.ProviderSignIn.VerifyIDToken(c.Request().Context(), provider, body.IDToken)
	if err != nil {
		return err
	}
	return writeSession(c, session)
}

func writeSession(c echo.Context, session account.Session) error {
	return c.JSON(http.StatusOK, api.SignInResponse{Token: session.Token, Profile: toAPIProfile(session.Profile)})
}
