// Package app connects the account rules to PostgreSQL, Redis and HTTP.
package app

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/config"
	"jumpwake/server/internal/httpapi"
	"jumpwake/server/internal/jobs"
	"jumpwake/server/internal/postgres"
	"jumpwake/server/internal/redisstore"
	"jumpwake/server/internal/sessiontoken"
)

const startupTimeout = time.Minute

// Dependencies holds what differs between the production and development entry points.
type Dependencies struct {
	Mailer    account.Mailer
	Providers account.IdentityProviders
	Logger    *slog.Logger
}

// App is one server instance: an HTTP handler and a running job worker.
type App struct {
	http.Handler

	closers []io.Closer
}

type adapters struct {
	profiles  *postgres.Store
	keyspace  *redisstore.Keyspace
	deletions *redisstore.DeletionBus
	queue     *jobs.Queue
	tokens    *sessiontoken.Signer
}

// Start connects to PostgreSQL and Redis, migrates the schema and starts the worker.
func Start(ctx context.Context, cfg config.App, deps Dependencies) (*App, error) {
	ctx, cancel := context.WithTimeout(ctx, startupTimeout)
	defer cancel()

	app := &App{}
	if err := app.startComponents(ctx, cfg, deps); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Close stops the components in reverse order. Call it after the HTTP server has shut down.
func (a *App) Close() error {
	var err error
	for _, closer := range slices.Backward(a.closers) {
		err = errors.Join(err, closer.Close())
	}
	return err
}

func (a *App) startComponents(ctx context.Context, cfg config.App, deps Dependencies) error {
	adapters, err := a.openAdapters(ctx, cfg)
	if err != nil {
		return err
	}
	// Removes the rows whose purge job was lost in a Redis outage.
	if err := adapters.profiles.PurgeErased(ctx); err != nil {
		return err
	}
	services := buildServices(adapters, cfg, deps)

	worker := &jobs.Worker{
		Queue:         adapters.queue,
		DeliverCode:   services.EmailSignIn.DeliverCode,
		PurgeProfiles: adapters.profiles.PurgeErased,
		Logger:        deps.Logger,
	}
	if err := worker.Start(); err != nil {
		return err
	}
	a.closers = append(a.closers, worker)

	handler, err := httpapi.NewHandler(services, cfg, deps.Logger)
	if err != nil {
		return err
	}
	a.closers = append(a.closers, handler)
	a.Handler = handler
	return nil
}

func (a *App) openAdapters(ctx context.Context, cfg config.App) (*adapters, error) {
	keys, err := cfg.ServerSecret.DeriveKeys()
	if err != nil {
		return nil, err
	}

	profiles, err := postgres.Open(ctx, cfg.DatabaseURL, cfg.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	a.closers = append(a.closers, profiles)

	redisClient, err := redisstore.Connect(ctx, cfg.RedisURL)
	if err != nil {
		return nil, err
	}
	a.closers = append(a.closers, redisClient)

	keyspace := redisstore.NewKeyspace(redisClient, cfg.RedisKeyPrefix, keys)
	deletions, err := redisstore.OpenDeletionBus(ctx, keyspace)
	if err != nil {
		return nil, err
	}
	a.closers = append(a.closers, deletions)

	return &adapters{
		profiles:  profiles,
		keyspace:  keyspace,
		deletions: deletions,
		queue:     jobs.NewQueue(redisClient, cfg.RedisKeyPrefix, keys.Cipher),
		tokens:    sessiontoken.NewSigner(keys.SessionToken, cfg.SessionTTL, time.Now),
	}, nil
}
