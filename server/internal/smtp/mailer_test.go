package smtp_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jumpwake/server/internal/config"
	"jumpwake/server/internal/smtp"
	"jumpwake/server/test/testenv"
)

func TestMailerNeverFallsBackToPlaintext(t *testing.T) {
	for _, mode := range []config.TLSMode{config.TLSModeStartTLS, config.TLSModeImplicit} {
		t.Run(string(mode), func(t *testing.T) {
			plaintextServer := testenv.StartSMTPServer(t)
			cfg := plaintextServer.Config
			cfg.TLS = mode
			mailer, err := smtp.NewMailer(cfg)
			require.NoError(t, err)

			err = mailer.SendCode(t.Context(), "sleeper@example.com", "123456")

			require.ErrorContains(t, err, "TLS")
			assert.Zero(t, plaintextServer.CountUnread())
		})
	}
}
