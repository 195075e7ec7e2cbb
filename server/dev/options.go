package main

import (
	"context"
	"log/slog"

	"jumpwake/server/dev/localenv"
	"jumpwake/server/internal/config"
)

// Every local client, parallel browser tests included, shares one IP address.
const hourlyLimitPerIP = 10_000

type options struct {
	ListenHost     string     `env:"LISTEN_HOST"    envDefault:"localhost"`
	Port           string     `env:"PORT"           envDefault:"8080"`
	PreviewOrigins []string   `env:"PREVIEW_ORIGIN" envDefault:"http://localhost:8082"`
	DatabaseName   string     `env:"DATABASE_NAME"  envDefault:"jumpwake_dev"`
	LogLevel       slog.Level `env:"LOG_LEVEL"      envDefault:"warn"`
}

// prepareEnvironment checks PostgreSQL and Redis, creates the database and returns the configuration.
func prepareEnvironment(ctx context.Context, opts options, port string) (config.App, error) {
	databaseURL, err := localenv.CreateDatabase(ctx, opts.DatabaseName)
	if err != nil {
		return config.App{}, err
	}
	if err := localenv.CheckRedis(ctx); err != nil {
		return config.App{}, err
	}

	// With a shared prefix, one process could deliver another's code to its own mailbox.
	cfg, err := config.LoadApp(localenv.BuildSettings(databaseURL, opts.DatabaseName+"_"+port))
	if err != nil {
		return config.App{}, err
	}
	cfg.HourlyMailsPerIP = hourlyLimitPerIP
	cfg.HourlySignInsPerIP = hourlyLimitPerIP
	for _, origin := range opts.PreviewOrigins {
		cfg.RedirectURIs = append(cfg.RedirectURIs, origin+"/oauth/callback")
	}
	return cfg, nil
}
