package httpapi

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v4"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/api"
)

var accountErrors = []struct {
	err    error
	status int
	code   api.ErrorCode
}{
	{account.ErrRedirectNotAllowed, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
	{account.ErrInvalidAuthorization, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
	{account.ErrInvalidEmail, http.StatusBadRequest, api.ErrorCodeInvalidEmail},
	{account.ErrInvalidCode, http.StatusBadRequest, api.ErrorCodeInvalidCode},
	{account.ErrInvalidIDToken, http.StatusBadRequest, api.ErrorCodeInvalidIDToken},
	{account.ErrInvalidGrant, http.StatusBadRequest, api.ErrorCodeInvalidGrant},
	{account.ErrUnauthorized, http.StatusUnauthorized, api.ErrorCodeUnauthorized},
	{account.ErrAccessDenied, http.StatusForbidden, api.ErrorCodeAccessDenied},
	{account.ErrTooManyAttempts, http.StatusTooManyRequests, api.ErrorCodeTooManyAttempts},
	{account.ErrRateLimited, http.StatusTooManyRequests, api.ErrorCodeRateLimited},
	{account.ErrProviderNotConfigured, http.StatusNotImplemented, api.ErrorCodeProviderNotConfigured},
	{account.ErrProviderUnavailable, http.StatusBadGateway, api.ErrorCodeProviderUnavailable},
	{account.ErrStorageUnavailable, http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable},
}

// echoErrorCodes covers the statuses that the router and the validator produce.
var echoErrorCodes = map[int]api.ErrorCode{
	http.StatusBadRequest:       api.ErrorCodeInvalidRequest,
	http.StatusNotFound:         api.ErrorCodeNotFound,
	http.StatusMethodNotAllowed: api.ErrorCodeMethodNotAllowed,
}

func writeError(err error, c echo.Context) {
	if c.Response().Committed {
		return
	}
	status, body := describeError(err)
	if limitErr, ok := errors.AsType[*account.RateLimitError](err); ok {
		body.RetryAfterSeconds = max(1, int(math.Ceil(limitErr.RetryAfter.Seconds())))
		c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(body.RetryAfterSeconds))
	}
	if status == http.StatusUnauthorized {
		c.Response().Header().Set(echo.HeaderWWWAuthenticate, "Bearer")
	}
	// The write fails only if the client has disconnected.
	_ = c.JSON(status, body)
}

func describeError(err error) (status int, body api.Error) {
	for _, mapping := range accountErrors {
		if errors.Is(err, mapping.err) {
			return mapping.status, api.Error{Error: mapping.code, Message: mapping.err.Error()}
		}
	}
	// For a chunked body, this error arrives wrapped in the validator's 400.
	if errors.Is(err, echo.ErrStatusRequestEntityTooLarge) {
		return http.StatusRequestEntityTooLarge, api.Error{Error: api.ErrorCodePayloadTooLarge, Message: "request body exceeds " + maxBodySize}
	}
	if httpErr, ok := errors.AsType[*echo.HTTPError](err); ok {
		if code, found := echoErrorCodes[httpErr.Code]; found {
			return httpErr.Code, api.Error{Error: code, Message: fmt.Sprint(httpErr.Message)}
		}
	}
	return http.StatusInternalServerError, api.Error{Error: api.ErrorCodeInternalError, Message: "internal server error"}
}
