package redisstore

import (
	"context"

	"github.com/go-redis/redis_rate/v10"

	"jumpwake/server/internal/account"
)

// Limiter implements account.RateLimiter.
type Limiter struct {
	keyspace *Keyspace
	buckets  *redis_rate.Limiter
}

// NewLimiter returns the rate limiter of keyspace.
func NewLimiter(keyspace *Keyspace) *Limiter {
	return &Limiter{keyspace: keyspace, buckets: redis_rate.NewLimiter(keyspace.client)}
}

// Allow counts one request for key. A refused request is not counted.
func (l *Limiter) Allow(ctx context.Context, limit account.RateLimit, key string) error {
	bucket := redis_rate.Limit{Rate: limit.Count, Burst: limit.Count, Period: limit.Period}
	result, err := l.buckets.Allow(ctx, l.keyspace.buildKey(limit.Name, key), bucket)
	if err != nil {
		return wrapError("apply rate limit "+limit.Name, err)
	}
	if result.Allowed == 0 {
		return &account.RateLimitError{RetryAfter: result.RetryAfter}
	}
	return nil
}
