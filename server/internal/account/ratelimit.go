package account

import (
	"context"
	"time"
)

// RateLimit is a token bucket that holds Count requests and refills over Period.
type RateLimit struct {
	Name   string
	Count  int
	Period time.Duration
}

// RateLimiter counts requests across all server instances.
type RateLimiter interface {
	// Allow counts one request for key. It returns a *RateLimitError if the
	// request exceeds limit.
	Allow(ctx context.Context, limit RateLimit, key string) error
}
