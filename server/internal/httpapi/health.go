package httpapi

import (
	"net/http"

	"github.com/labstack/echo/v4"

	"jumpwake/server/internal/api"
)

// GetHealth handles GET /health.
func (h *Handler) GetHealth(c echo.Context) error {
	for _, dependency := range h.services.HealthChecks {
		if err := dependency.Ping(c.Request().Context()); err != nil {
			return err
		}
	}
	return c.JSON(http.StatusOK, api.Health{Status: api.HealthStatusOk})
}
