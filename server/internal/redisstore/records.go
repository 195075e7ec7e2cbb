package redisstore

import (
	"context"
	"errors"
	"time"

	"github.com/redis/go-redis/v9"

	"jumpwake/server/internal/account"
)

// Records implements account.RecordStore with encrypted values.
type Records[T any] struct {
	keyspace *Keyspace
	kind     string
}

// NewRecords returns the store of one kind of record.
func NewRecords[T any](keyspace *Keyspace, kind string) *Records[T] {
	return &Records[T]{keyspace: keyspace, kind: kind}
}

// Put stores record for ttl.
func (r *Records[T]) Put(ctx context.Context, provider account.Provider, id string, record T, ttl time.Duration) error {
	return r.writeRecord(ctx, r.buildKey(provider, id), record, redis.SetArgs{TTL: ttl})
}

// Update overwrites a record if it exists, and keeps its expiry.
func (r *Records[T]) Update(ctx context.Context, provider account.Provider, id string, record T) error {
	return r.writeRecord(ctx, r.buildKey(provider, id), record, redis.SetArgs{Mode: "XX", KeepTTL: true})
}

// Get reads a record.
func (r *Records[T]) Get(ctx context.Context, provider account.Provider, id string) (T, bool, error) {
	return r.decodeReply(r.keyspace.client.Get(ctx, r.buildKey(provider, id)))
}

// Take reads and deletes a record.
func (r *Records[T]) Take(ctx context.Context, provider account.Provider, id string) (T, bool, error) {
	return r.decodeReply(r.keyspace.client.GetDel(ctx, r.buildKey(provider, id)))
}

func (r *Records[T]) buildKey(provider account.Provider, id string) string {
	return r.keyspace.buildKey(r.kind+":"+string(provider), id)
}

func (r *Records[T]) writeRecord(ctx context.Context, key string, record T, args redis.SetArgs) error {
	ciphertext, err := r.keyspace.keys.Cipher.EncryptJSON(record)
	if err != nil {
		return err
	}
	// SET XX replies with nil when the key is absent.
	err = r.keyspace.client.SetArgs(ctx, key, ciphertext, args).Err()
	if err != nil && !errors.Is(err, redis.Nil) {
		return wrapError("write "+r.kind, err)
	}
	return nil
}

func (r *Records[T]) decodeReply(reply *redis.StringCmd) (record T, found bool, err error) {
	ciphertext, err := reply.Bytes()
	if errors.Is(err, redis.Nil) {
		return record, false, nil
	}
	if err != nil {
		return record, false, wrapError("read "+r.kind, err)
	}
	if err := r.keyspace.keys.Cipher.DecryptJSON(ciphertext, &record); err != nil {
		return record, false, err
	}
	return record, true, nil
}
