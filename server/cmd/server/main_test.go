package main

import (
	"io"
	"net/http"
	"os/exec"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jumpwake/server/test/testenv"
)

func buildEnvironment(storage *testenv.Storage, smtpServer *testenv.SMTPServer) map[string]string {
	environment := storage.BuildSettings()
	environment["LISTEN_HOST"] = "127.0.0.1"
	environment["PORT"] = "0"
	environment["SMTP_HOST"] = smtpServer.Config.Host
	environment["SMTP_PORT"] = strconv.Itoa(smtpServer.Config.Port)
	environment["SMTP_TLS"] = string(smtpServer.Config.TLS)
	environment["SMTP_FROM"] = smtpServer.Config.From
	return environment
}

func TestServerSignsInByEmail(t *testing.T) {
	smtpServer := testenv.StartSMTPServer(t)
	log := testenv.StartCommand(t, run, buildEnvironment(testenv.NewStorage(t), smtpServer))
	serverURL := "http://" + log.WaitForMatch(t, `"listener":"([^"]+)"`)
	testenv.PostJSON(t, serverURL+"/auth/email/request", `{"email":"sleeper@example.com"}`)

	response := testenv.PostJSON(t, serverURL+"/auth/email/verify", `{"email":"sleeper@example.com","code":"`+smtpServer.ReceiveCode(t)+`"}`)

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestServerRefusesToStartWithoutSecret(t *testing.T) {
	err := run(t.Context(), map[string]string{"SERVER_SECRET": ""}, io.Discard)

	assert.ErrorContains(t, err, "SERVER_SECRET")
}

func TestStartupErrorNamesUnreachableService(t *testing.T) {
	cases := map[string]struct {
		variable   string
		startProxy func(*testenv.Storage, *testing.T) *testenv.Proxy
	}{
		"PostgreSQL": {"DATABASE_URL", (*testenv.Storage).StartDatabaseProxy},
		"Redis":      {"REDIS_URL", (*testenv.Storage).StartRedisProxy},
	}
	for serviceName, c := range cases {
		t.Run(serviceName, func(t *testing.T) {
			storage := testenv.NewStorage(t)
			proxy := c.startProxy(storage, t)
			proxy.SetMode(testenv.ProxyRefuse)
			environment := buildEnvironment(storage, testenv.StartSMTPServer(t))
			environment[c.variable] = proxy.URL

			err := run(t.Context(), environment, io.Discard)

			assert.ErrorContains(t, err, serviceName)
		})
	}
}

func TestBinaryLinksNoDevelopmentPackage(t *testing.T) {
	packages, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	require.Contains(t, string(packages), "jumpwake/server/internal/app")
	assert.NotRegexp(t, `jumpwake/server/(dev|test)`, string(packages))
}
