// Dev runs the account server with a printing mailer and local Apple and Google issuers.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	redislogging "github.com/redis/go-redis/v9/logging"

	"jumpwake/server/dev/localoidc"
	"jumpwake/server/internal/account"
	"jumpwake/server/internal/app"
	"jumpwake/server/internal/httpapi"
)

func main() {
	redislogging.Disable()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process without waiting for the shutdown.
	context.AfterFunc(ctx, stop)
	err := run(ctx, env.ToMap(os.Environ()), os.Stdout)
	stop()
	if err != nil {
		// pgx reports each failed address on its own line.
		fmt.Fprintln(os.Stderr, "Account server:", strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func run(ctx context.Context, environment map[string]string, output io.Writer) error {
	opts, err := env.ParseAsWithOptions[options](env.Options{Environment: environment})
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(opts.ListenHost, opts.Port))
	if err != nil {
		return fmt.Errorf("cannot listen; set PORT to a free port (%w)", err)
	}
	defer listener.Close()
	_, port, err := net.SplitHostPort(listener.Addr().String())
	if err != nil {
		return err
	}
	serverURL := "http://" + net.JoinHostPort(opts.ListenHost, port)

	cfg, err := prepareEnvironment(ctx, opts, port)
	if err != nil {
		return err
	}

	router := echo.New()
	router.Use(middleware.CORSWithConfig(middleware.CORSConfig{AllowOrigins: opts.PreviewOrigins}))
	mailer := &mailbox{output: output}
	router.GET("/dev/email-code", mailer.serveLatestCode)

	instance, err := app.Start(ctx, cfg, app.Dependencies{
		Mailer:    mailer,
		Providers: mountIssuers(router, serverURL),
		Logger:    slog.New(slog.NewTextHandler(output, &slog.HandlerOptions{Level: opts.LogLevel})),
	})
	if err != nil {
		return err
	}
	router.Any("/*", echo.WrapHandler(instance))

	fmt.Fprintln(output, "Account server listening on", serverURL)
	serveErr := httpapi.Serve(ctx, listener, router, cfg.RequestTimeout)
	return errors.Join(serveErr, instance.Close())
}

func mountIssuers(router *echo.Echo, serverURL string) account.IdentityProviders {
	providers := account.IdentityProviders{}
	for _, name := range []account.Provider{account.ProviderApple, account.ProviderGoogle} {
		path := "/dev/oidc/" + string(name)
		issuer := localoidc.NewIssuer(name, serverURL+path, serverURL)
		router.Any(path+"/*", echo.WrapHandler(http.StripPrefix(path, issuer)))
		providers[name] = issuer.NewClient()
	}
	return providers
}
