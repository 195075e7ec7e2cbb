package httpapi

import (
	"net/http"
	"strings"

	"github.com/labstack/echo/v4"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/api"
)

// GetProfile handles GET /me.
func (h *Handler) GetProfile(c echo.Context) error {
	profile, err := h.services.Accounts.Authenticate(c.Request().Context(), getBearerToken(c))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, toAPIProfile(profile))
}

// DeleteProfile handles DELETE /me.
func (h *Handler) DeleteProfile(c echo.Context) error {
	if err := h.services.Accounts.DeleteProfile(c.Request().Context(), getBearerToken(c)); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

// getBearerToken returns "" if the request has no bearer token.
func getBearerToken(c echo.Context) string {
	scheme, token, _ := strings.Cut(c.Request().Header.Get(echo.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func toAPIProfile(profile account.Profile) api.Profile {
	return api.Profile{
		UserID:      profile.UserID,
		Provider:    api.ProfileProvider(profile.Provider),
		Email:       profile.Email,
		DisplayName: profile.DisplayName,
	}
}
