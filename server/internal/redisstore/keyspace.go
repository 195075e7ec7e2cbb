// Package redisstore keeps the short-lived state that server instances share.
package redisstore

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"

	"github.com/redis/go-redis/v9"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/secret"
)

// Connect returns a client of redisURL that has answered a ping.
func Connect(ctx context.Context, redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// err can quote the URL, including its password.
		return nil, errors.New("configure Redis: URL must have the form redis[s]://[user:password@]host:port[/database]")
	}
	options.ContextTimeoutEnabled = true
	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to Redis at %s: %w", options.Addr, err), client.Close())
	}
	return client, nil
}

// Keyspace is the set of Redis keys under one prefix. Identifiers appear in its
// keys only as keyed hashes.
type Keyspace struct {
	client *redis.Client
	prefix string
	keys   secret.Keys
}

// NewKeyspace returns the Keyspace of prefix.
func NewKeyspace(client *redis.Client, prefix string, keys secret.Keys) *Keyspace {
	return &Keyspace{client: client, prefix: prefix, keys: keys}
}

// Ping checks that Redis responds.
func (k *Keyspace) Ping(ctx context.Context) error {
	return wrapError("ping", k.client.Ping(ctx).Err())
}

func (k *Keyspace) buildKey(kind, id string) string {
	return k.prefix + ":" + kind + ":" + k.computeHash(id)
}

func (k *Keyspace) computeHash(value string) string {
	mac := hmac.New(sha256.New, k.keys.Hash)
	mac.Write([]byte(value))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}

// wrapError marks a client error as account.ErrStorageUnavailable. It preserves nil.
func wrapError(operation string, err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%w: Redis: %s: %w", account.ErrStorageUnavailable, operation, err)
}
