package httpapi

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	validator "github.com/oapi-codegen/echo-middleware"

	"jumpwake/server"
)

const maxBodySize = "16KiB"

func buildMiddleware(requestTimeout time.Duration, logger *slog.Logger) ([]echo.MiddlewareFunc, error) {
	contract, err := openapi3.NewLoader().LoadFromData(server.OpenAPI)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	return []echo.MiddlewareFunc{
		logRequests(logger),
		middleware.RecoverWithConfig(middleware.RecoverConfig{
			DisableStackAll:     true,
			DisableErrorHandler: true,
			LogErrorFunc: func(_ echo.Context, err error, stack []byte) error {
				return fmt.Errorf("panic: %w\n%s", err, stack)
			},
		}),
		setResponseHeaders,
		middleware.BodyLimit(maxBodySize),
		middleware.ContextTimeoutWithConfig(middleware.ContextTimeoutConfig{
			Timeout: requestTimeout,
			// The adapter that timed out has already classified the error.
			ErrorHandler: func(err error, _ echo.Context) error { return err },
		}),
		validator.OapiRequestValidatorWithOptions(contract, &validator.Options{
			// The only input of /me is the session token, which account.Service verifies.
			Skipper: func(c echo.Context) bool { return c.Path() == "/me" },
		}),
	}, nil
}

func setResponseHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		header := c.Response().Header()
		// Echo's RequestID middleware would copy the client's header into the log.
		header.Set(echo.HeaderXRequestID, rand.Text())
		header.Set(echo.HeaderCacheControl, "no-store")
		header.Set(echo.HeaderXContentTypeOptions, "nosniff")
		return next(c)
	}
}

// logRequests logs the route pattern instead of the URL, and the text of server
// errors only: URLs and validation errors can contain codes and addresses.
func logRequests(logger *slog.Logger) echo.MiddlewareFunc {
	return middleware.RequestLoggerWithConfig(middleware.RequestLoggerConfig{
		HandleError:  true,
		LogError:     true,
		LogLatency:   true,
		LogMethod:    true,
		LogRoutePath: true,
		LogStatus:    true,
		LogValuesFunc: func(c echo.Context, values middleware.RequestLoggerValues) error {
			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("request_id", c.Response().Header().Get(echo.HeaderXRequestID)),
				slog.String("method", values.Method),
				slog.String("route", values.RoutePath),
				slog.Int("status", values.Status),
				slog.Int64("duration_ms", values.Latency.Milliseconds()),
			}
			if values.Error != nil {
				status, body := describeError(values.Error)
				attributes = append(attributes, slog.String("error_code", string(body.Error)))
				if status >= http.StatusInternalServerError && !errors.Is(values.Error, context.Canceled) {
					level = slog.LevelError
					attributes = append(attributes, slog.Any("error", values.Error))
				}
			}
			logger.LogAttrs(c.Request().Context(), level, "request", attributes...)
			return nil
		},
	})
}
