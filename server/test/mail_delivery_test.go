package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	smtpTemporaryFailure = 451
	smtpNoSuchMailbox    = 550
)

// queueFailingMail leaves one mail task that has failed and awaits a retry.
func (s *testServer) queueFailingMail() {
	s.t.Helper()
	s.smtp.RejectionCode.Store(smtpTemporaryFailure)
	requireStatus(s.t, s.requestCode(userAddress), http.StatusAccepted)
	s.log.WaitForMatch(s.t, "job failed")
	require.Len(s.t, s.findTaskKeys(), 1)
}

func TestMailShowsCodeAsTextAndHTML(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	server.requestCode(userAddress)

	mail := server.smtp.ReceiveMail(t)
	assert.Equal(t, userAddress, mail.Recipient)
	assert.Contains(t, mail.Content, `From: "Jump Wake" <sign-in@example.com>`)
	assert.Regexp(t, `(?s)text/plain.*code is \d{6}.*within 10 minutes.*text/html`, mail.Content)
}

func TestMailIsRetriedAfterSMTPFailure(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.queueFailingMail()

	server.smtp.RejectionCode.Store(0)

	requireStatus(t, server.verifyCode(userAddress, server.smtp.ReceiveCode(t)), http.StatusOK)
}

func TestQueuedMailSurvivesRestart(t *testing.T) {
	t.Parallel()
	first := startServer(t)
	first.queueFailingMail()
	first.stop()

	second := startServerWith(t, serverOptions{storage: first.storage})

	assert.Equal(t, userAddress, second.smtp.ReceiveMail(t).Recipient)
}

func TestDeliveredMailLeavesNoTask(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	server.requestCode(userAddress)

	server.waitForEmptyQueue()
	assert.Equal(t, 1, server.smtp.CountUnread())
}

func TestMailOfExpiredCodeIsDiscarded(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.queueFailingMail()

	server.storage.DeleteKeys(t, ":code:")

	server.waitForEmptyQueue()
	assert.Zero(t, server.smtp.CountUnread())
}

func TestMailToRejectedRecipientIsNotRetried(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.smtp.RejectionCode.Store(smtpNoSuchMailbox)

	server.requestCode(userAddress)

	server.waitForEmptyQueue()
	assert.Contains(t, server.log.String(), "reply code 550")
	assert.NotContains(t, server.log.String(), `"retry_count":1`)
}
