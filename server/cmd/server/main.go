// Server is the Jump Wake account server. docs/server.md lists its settings.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strconv"
	"syscall"

	"github.com/caarlos0/env/v11"
	redislogging "github.com/redis/go-redis/v9/logging"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/app"
	"jumpwake/server/internal/config"
	"jumpwake/server/internal/httpapi"
	"jumpwake/server/internal/oidc"
	"jumpwake/server/internal/smtp"
)

func main() {
	// go-redis would print, as plain text, errors that it also returns.
	redislogging.Disable()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process without waiting for the shutdown.
	context.AfterFunc(ctx, stop)
	err := run(ctx, env.ToMap(os.Environ()), os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "server:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, environment map[string]string, logOutput io.Writer) error {
	cfg, err := config.LoadServer(environment)
	if err != nil {
		return fmt.Errorf("invalid configuration: %w", err)
	}
	logger := slog.New(slog.NewJSONHandler(logOutput, &slog.HandlerOptions{Level: cfg.LogLevel}))

	mailer, err := smtp.NewMailer(cfg.SMTP)
	if err != nil {
		return err
	}

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(cfg.ListenHost, strconv.Itoa(cfg.Port)))
	if err != nil {
		return err
	}
	defer listener.Close()

	instance, err := app.Start(ctx, cfg.App, app.Dependencies{Mailer: mailer, Providers: buildProviders(cfg), Logger: logger})
	if err != nil {
		return err
	}
	logger.InfoContext(ctx, "server started",
		"listener", listener.Addr().String(), "apple", cfg.Apple.IsConfigured(), "google", cfg.Google.IsConfigured())

	serveErr := httpapi.Serve(ctx, listener, instance, cfg.App.RequestTimeout)
	return errors.Join(serveErr, instance.Close())
}

func buildProviders(cfg config.Server) account.IdentityProviders {
	providers := account.IdentityProviders{}
	if cfg.Apple.IsConfigured() {
		providers[account.ProviderApple] = oidc.NewApple(oidc.AppleIssuer, cfg.PublicURL, cfg.Apple)
	}
	if cfg.Google.IsConfigured() {
		providers[account.ProviderGoogle] = oidc.NewGoogle(oidc.GoogleIssuer, cfg.PublicURL, cfg.Google)
	}
	return providers
}
