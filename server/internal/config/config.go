// Package config reads and validates the settings in the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"

	"github.com/caarlos0/env/v11"
)

// Server holds every setting of the production binary.
type Server struct {
	ListenHost string     `env:"LISTEN_HOST"`
	Port       int        `env:"PORT"        envDefault:"8080"`
	PublicURL  string     `env:"PUBLIC_URL"`
	LogLevel   slog.Level `env:"LOG_LEVEL"   envDefault:"info"`

	App    App
	SMTP   SMTP
	Apple  Apple
	Google Google
}

// LoadServer reads Server from environment.
func LoadServer(environment map[string]string) (Server, error) {
	cfg, err := env.ParseAsWithOptions[Server](env.Options{Environment: environment})
	if err != nil {
		return Server{}, err
	}
	return cfg, errors.Join(
		cfg.validatePublicURL(),
		cfg.App.validate(),
		cfg.SMTP.validate(),
		cfg.Apple.validate(),
		cfg.Google.validate(),
	)
}

func (c *Server) validatePublicURL() error {
	if !c.Apple.IsConfigured() && !c.Google.IsConfigured() {
		return nil
	}
	parsed, err := url.Parse(c.PublicURL)
	if err != nil || parsed.Scheme != "https" || parsed.Host == "" {
		return fmt.Errorf("PUBLIC_URL must be an https URL when Apple or Google is configured, got %q", c.PublicURL)
	}
	return nil
}
