package config

import (
	"errors"
	"fmt"
	"net"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"

	"jumpwake/server/internal/secret"
)

// App holds the settings that do not depend on the mailer or the identity providers.
type App struct {
	ServerSecret           secret.Master `env:"SERVER_SECRET,notEmpty"`
	DatabaseURL            string        `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int           `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string        `env:"REDIS_URL,notEmpty"`
	RedisKeyPrefix         string        `env:"REDIS_KEY_PREFIX"         envDefault:"jumpwake"`
	RedirectURIs           []string      `env:"REDIRECT_URIS"            envDefault:"com.jumpwake.alarm:/oauth/callback"`
	TrustedProxies         []Network     `env:"TRUSTED_PROXIES"`
	SessionTTL             time.Duration `env:"SESSION_TTL"              envDefault:"2160h"`
	RequestTimeout         time.Duration `env:"REQUEST_TIMEOUT"          envDefault:"8s"`
	WebSocketPingInterval  time.Duration `env:"WEBSOCKET_PING_INTERVAL"  envDefault:"30s"`
	HourlyMailsPerIP       int           `env:"HOURLY_MAILS_PER_IP"      envDefault:"30"`
	HourlySignInsPerIP     int           `env:"HOURLY_SIGN_INS_PER_IP"   envDefault:"300"`
}

// Network is an IP range in CIDR notation.
type Network struct {
	*net.IPNet
}

// UnmarshalText parses a range such as 10.0.0.0/8.
func (n *Network) UnmarshalText(text []byte) error {
	_, network, err := net.ParseCIDR(strings.TrimSpace(string(text)))
	if err != nil {
		return fmt.Errorf("TRUSTED_PROXIES must list CIDR ranges: %w", err)
	}
	n.IPNet = network
	return nil
}

// LoadApp reads App from environment.
func LoadApp(environment map[string]string) (App, error) {
	cfg, err := env.ParseAsWithOptions[App](env.Options{Environment: environment})
	if err != nil {
		return App{}, err
	}
	return cfg, cfg.validate()
}

func (c *App) validate() error {
	errs := []error{
		requirePositive("DATABASE_MAX_CONNECTIONS", c.DatabaseMaxConnections),
		requirePositive("SESSION_TTL", c.SessionTTL),
		requirePositive("REQUEST_TIMEOUT", c.RequestTimeout),
		requirePositive("WEBSOCKET_PING_INTERVAL", c.WebSocketPingInterval),
		requirePositive("HOURLY_MAILS_PER_IP", c.HourlyMailsPerIP),
		requirePositive("HOURLY_SIGN_INS_PER_IP", c.HourlySignInsPerIP),
	}
	for _, uri := range c.RedirectURIs {
		if parsed, err := url.Parse(uri); err != nil || !parsed.IsAbs() || strings.ContainsAny(uri, "?#") {
			errs = append(errs, fmt.Errorf("REDIRECT_URIS must list absolute URLs without query or fragment, got %q", uri))
		}
	}
	return errors.Join(errs...)
}

func requirePositive[T int | time.Duration](name string, value T) error {
	if value <= 0 {
		return fmt.Errorf("%s must be positive, got %v", name, value)
	}
	return nil
}
