package httpapi

import (
	"net/netip"
	"time"

	"github.com/labstack/echo/v4"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/config"
)

// One IPv6 subscriber controls at least a /64 network.
const ipv6PrefixBits = 64

// buildIPExtractor honours X-Forwarded-For from trustedProxies only. By default,
// Echo would trust every private address.
func buildIPExtractor(trustedProxies []config.Network) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, network := range trustedProxies {
		options = append(options, echo.TrustIPRange(network.IPNet))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

// ipLimiter applies the rate limits that are keyed by client IP.
type ipLimiter struct {
	limiter     account.RateLimiter
	mailLimit   account.RateLimit
	signInLimit account.RateLimit
}

func newIPLimiter(limiter account.RateLimiter, cfg config.App) ipLimiter {
	return ipLimiter{
		limiter:     limiter,
		mailLimit:   account.RateLimit{Name: "ip-mail", Count: cfg.HourlyMailsPerIP, Period: time.Hour},
		signInLimit: account.RateLimit{Name: "ip-sign-in", Count: cfg.HourlySignInsPerIP, Period: time.Hour},
	}
}

func (l ipLimiter) allowMail(c echo.Context) error {
	return l.limiter.Allow(c.Request().Context(), l.mailLimit, getClientKey(c))
}

func (l ipLimiter) allowSignIn(c echo.Context) error {
	return l.limiter.Allow(c.Request().Context(), l.signInLimit, getClientKey(c))
}

func getClientKey(c echo.Context) string {
	clientIP := c.RealIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6PrefixBits).Masked().String()
	}
	return clientIP
}
