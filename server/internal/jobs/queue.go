// Package jobs runs background work through asynq.
package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/secret"
)

const (
	typeCodeMail = "mail:code"
	typePurge    = "profiles:purge"

	taskTimeout = time.Minute
	// The retries last about 20 minutes, longer than account.CodeTTL. A failing
	// mail task therefore ends when its code expires, and is never archived.
	maxRetries    = 25
	maxRetryDelay = time.Minute
)

type codeMailPayload struct {
	Address string
	Code    string
}

// Queue implements account.MailQueue and account.PurgeQueue.
type Queue struct {
	redis  *redis.Client
	client *asynq.Client
	name   string
	cipher *secret.Cipher
}

// NewQueue returns the asynq queue called name. Payloads are encrypted with cipher.
func NewQueue(redisClient *redis.Client, name string, cipher *secret.Cipher) *Queue {
	return &Queue{redis: redisClient, client: asynq.NewClientFromRedisClient(redisClient), name: name, cipher: cipher}
}

// EnqueueCodeMail schedules the mail of a sign-in code.
func (q *Queue) EnqueueCodeMail(ctx context.Context, address, code string) error {
	payload, err := q.cipher.EncryptJSON(codeMailPayload{Address: address, Code: code})
	if err != nil {
		return err
	}
	return q.enqueueTask(ctx, asynq.NewTask(typeCodeMail, payload))
}

// EnqueuePurge schedules the removal of all erased profiles.
func (q *Queue) EnqueuePurge(ctx context.Context) error {
	return q.enqueueTask(ctx, asynq.NewTask(typePurge, nil))
}

func (q *Queue) enqueueTask(ctx context.Context, task *asynq.Task) error {
	_, err := q.client.EnqueueContext(ctx, task, asynq.Queue(q.name), asynq.MaxRetry(maxRetries), asynq.Timeout(taskTimeout))
	if err != nil {
		return fmt.Errorf("%w: enqueue %s: %w", account.ErrStorageUnavailable, task.Type(), err)
	}
	return nil
}

func getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return min(time.Second<<retryCount, maxRetryDelay)
}
