// Package integration tests the server through HTTP, on real PostgreSQL and
// Redis, a local SMTP listener and local OIDC issuers.
package integration

import (
	"log/slog"
	"maps"
	"net/http/httptest"
	"sync"
	"testing"

	redislogging "github.com/redis/go-redis/v9/logging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/app"
	"jumpwake/server/internal/config"
	"jumpwake/server/internal/smtp"
	"jumpwake/server/test/testenv"
)

const (
	userAddress  = "sleeper@example.com"
	otherAddress = "jumper@example.com"
	userName     = "Test Sleeper"

	apple  = account.ProviderApple
	google = account.ProviderGoogle
)

var allProviders = []account.Provider{apple, google}

func TestMain(m *testing.M) {
	redislogging.Disable()
	m.Run()
}

type serverOptions struct {
	// storage is shared with another instance or a proxy. By default it is new.
	storage          *testenv.Storage
	settings         map[string]string
	withoutProviders bool
}

type testServer struct {
	t       *testing.T
	url     string
	storage *testenv.Storage
	smtp    *testenv.SMTPServer
	issuers map[account.Provider]*testIssuer
	log     *testenv.Output
	stop    func()
}

func startServer(t *testing.T) *testServer {
	t.Helper()
	return startServerWith(t, serverOptions{})
}

func startServerWith(t *testing.T, options serverOptions) *testServer {
	t.Helper()
	if options.storage == nil {
		options.storage = testenv.NewStorage(t)
	}
	settings := options.storage.BuildSettings()
	maps.Copy(settings, options.settings)
	cfg, err := config.LoadApp(settings)
	require.NoError(t, err)

	httpServer := httptest.NewUnstartedServer(nil)
	server := &testServer{
		t:       t,
		url:     "http://" + httpServer.Listener.Addr().String(),
		storage: options.storage,
		smtp:    testenv.StartSMTPServer(t),
		issuers: map[account.Provider]*testIssuer{},
		log:     &testenv.Output{},
	}
	providers := account.IdentityProviders{}
	if !options.withoutProviders {
		for _, name := range allProviders {
			server.issuers[name] = startIssuer(t, name, server.url)
			providers[name] = server.issuers[name].NewClient()
		}
	}
	mailer, err := smtp.NewMailer(server.smtp.Config)
	require.NoError(t, err)
	logger := slog.New(slog.NewJSONHandler(server.log, &slog.HandlerOptions{Level: slog.LevelDebug}))

	instance, err := app.Start(t.Context(), cfg, app.Dependencies{Mailer: mailer, Providers: providers, Logger: logger})
	require.NoError(t, err)
	httpServer.Config.Handler = instance
	httpServer.Start()
	server.stop = sync.OnceFunc(func() {
		httpServer.Close()
		assert.NoError(t, instance.Close())
	})
	t.Cleanup(func() {
		server.stop()
		if t.Failed() {
			t.Log("server log:\n", server.log)
		}
	})
	return server
}

// runCases runs one parallel subtest per table entry.
func runCases[T any](t *testing.T, cases map[string]T, runCase func(t *testing.T, testCase T)) {
	t.Helper()
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			runCase(t, testCase)
		})
	}
}

func runForEachProvider(t *testing.T, runCase func(t *testing.T, provider account.Provider)) {
	t.Helper()
	runCases(t, map[string]account.Provider{"apple": apple, "google": google}, runCase)
}
