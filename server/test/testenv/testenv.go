// Package testenv gives a test its own database, Redis keyspace and local listeners.
package testenv

import (
	"context"
	"net"
	"strings"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jumpwake/server/dev/localenv"
	"jumpwake/server/internal/redisstore"
)

// Timeout bounds every wait. Only a failing test reaches it.
const Timeout = time.Minute

const pollInterval = 20 * time.Millisecond

// Storage is a database and a Redis keyspace that are removed after the test.
type Storage struct {
	// Name is both the database name and the Redis key prefix.
	Name        string
	DatabaseURL string
	Redis       *redis.Client
}

// NewStorage creates an empty database and keyspace.
func NewStorage(t *testing.T) *Storage {
	t.Helper()
	name := localenv.GenerateName("jumpwake_test")
	databaseURL, err := localenv.CreateDatabase(t.Context(), name)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, localenv.DropDatabase(context.Background(), name)) })

	client, err := redisstore.Connect(t.Context(), localenv.GetRedisURL())
	require.NoError(t, err)
	storage := &Storage{Name: name, DatabaseURL: databaseURL, Redis: client}
	t.Cleanup(func() {
		storage.DeleteKeys(t, "")
		storage.unregisterQueues(t)
		assert.NoError(t, client.Close())
	})
	return storage
}

// BuildSettings returns the environment of a server instance on this storage.
func (s *Storage) BuildSettings() map[string]string {
	settings := localenv.BuildSettings(s.DatabaseURL, s.Name)
	settings["DATABASE_MAX_CONNECTIONS"] = "4"
	settings["REQUEST_TIMEOUT"] = Timeout.String()
	return settings
}

// FindKeys returns the Redis keys in which infix follows the prefix.
func (s *Storage) FindKeys(t *testing.T, infix string) []string {
	t.Helper()
	keys, err := s.Redis.Keys(context.Background(), "*"+s.Name+infix+"*").Result()
	require.NoError(t, err)
	return keys
}

// DeleteKeys removes the keys that FindKeys returns, as their expiry would.
func (s *Storage) DeleteKeys(t *testing.T, infix string) {
	t.Helper()
	for _, key := range s.FindKeys(t, infix) {
		require.NoError(t, s.Redis.Del(context.Background(), key).Err())
	}
}

func (s *Storage) unregisterQueues(t *testing.T) {
	t.Helper()
	const registryKey = "asynq:queues"
	ctx := context.Background()
	queues, err := s.Redis.SMembers(ctx, registryKey).Result()
	require.NoError(t, err)
	for _, queue := range queues {
		if strings.HasPrefix(queue, s.Name) {
			require.NoError(t, s.Redis.SRem(ctx, registryKey, queue).Err())
		}
	}
}

// WaitUntil polls condition and fails the test after Timeout.
func WaitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, Timeout, pollInterval, description)
}

// ListenOnLoopback listens on a free port until the test ends.
func ListenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}
