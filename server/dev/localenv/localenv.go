// Package localenv locates the developer's PostgreSQL and Redis, for the
// development server, the tests and the benchmark.
package localenv

import (
	"cmp"
	"context"
	"crypto/sha256"
	"fmt"
	"os"

	"jumpwake/server/internal/redisstore"
)

// BuildSettings returns the required settings of config.App for a local instance.
func BuildSettings(databaseURL, redisKeyPrefix string) map[string]string {
	return map[string]string{
		// Constant, so that session tokens survive a restart.
		"SERVER_SECRET":    fmt.Sprintf("%x", sha256.Sum256([]byte("local development only"))),
		"DATABASE_URL":     databaseURL,
		"REDIS_URL":        GetRedisURL(),
		"REDIS_KEY_PREFIX": redisKeyPrefix,
	}
}

// GetRedisURL returns REDIS_URL or the usual local address.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

// CheckRedis returns an error with advice if Redis does not respond.
func CheckRedis(ctx context.Context) error {
	client, err := redisstore.Connect(ctx, GetRedisURL())
	if err != nil {
		return fmt.Errorf("cannot reach Redis; start it or set REDIS_URL (%w)", err)
	}
	return client.Close()
}
