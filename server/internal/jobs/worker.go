package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"

	"jumpwake/server/internal/account"
)

const (
	workerConcurrency = 10
	// A user is waiting for the mail, so both are shorter than asynq's defaults.
	pendingPollInterval = 200 * time.Millisecond
	retryPollInterval   = time.Second
)

// Worker executes the tasks of a Queue.
type Worker struct {
	Queue         *Queue
	DeliverCode   func(ctx context.Context, address, code string) error
	PurgeProfiles func(ctx context.Context) error
	Logger        *slog.Logger

	server *asynq.Server
}

// Start processes tasks in the background until Close.
func (w *Worker) Start() error {
	mux := asynq.NewServeMux()
	mux.HandleFunc(typeCodeMail, w.handleCodeMail)
	mux.HandleFunc(typePurge, func(ctx context.Context, _ *asynq.Task) error { return w.PurgeProfiles(ctx) })

	w.server = asynq.NewServerFromRedisClient(w.Queue.redis, asynq.Config{
		Queues:                   map[string]int{w.Queue.name: 1},
		Concurrency:              workerConcurrency,
		TaskCheckInterval:        pendingPollInterval,
		DelayedTaskCheckInterval: retryPollInterval,
		RetryDelayFunc:           getRetryDelay,
		ErrorHandler:             asynq.ErrorHandlerFunc(w.logFailure),
		Logger:                   asynqLogger{w.Logger},
		LogLevel:                 asynq.WarnLevel,
	})
	if err := w.server.Start(mux); err != nil {
		return fmt.Errorf("start job worker: %w", err)
	}
	return nil
}

// Close waits for running tasks, and returns those that take too long to the queue.
func (w *Worker) Close() error {
	w.server.Shutdown()
	return nil
}

// RevokeTask deletes a task, whereas SkipRetry would archive it with its payload.
func (w *Worker) handleCodeMail(ctx context.Context, task *asynq.Task) error {
	var payload codeMailPayload
	if err := w.Queue.cipher.DecryptJSON(task.Payload(), &payload); err != nil {
		return fmt.Errorf("%w: %w", asynq.RevokeTask, err)
	}
	err := w.DeliverCode(ctx, payload.Address, payload.Code)
	if errors.Is(err, account.ErrRecipientRejected) {
		return fmt.Errorf("%w: %w", asynq.RevokeTask, err)
	}
	return err
}

func (w *Worker) logFailure(ctx context.Context, task *asynq.Task, err error) {
	retryCount, _ := asynq.GetRetryCount(ctx)
	w.Logger.WarnContext(ctx, "job failed", "type", task.Type(), "retry_count", retryCount, "error", err)
}
