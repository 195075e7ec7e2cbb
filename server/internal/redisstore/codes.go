package redisstore

import (
	"context"
	"errors"

	"github.com/redis/go-redis/v9"

	"jumpwake/server/internal/account"
)

// Lua's == is not constant-time. That reveals nothing here, because a client
// cannot compute the keyed hash of its own guess.
var checkScript = redis.NewScript(`
	local guess, max_failures = ARGV[1], tonumber(ARGV[2])
	local hash, failures = unpack(redis.call('HMGET', KEYS[1], 'hash', 'failures'))
	if not hash then return 'mismatch' end
	if tonumber(failures) >= max_failures then return 'locked' end
	if hash == guess then return 'match' end
	if redis.call('HINCRBY', KEYS[1], 'failures', 1) >= max_failures then return 'locked' end
	return 'mismatch'
`)

var consumeScript = redis.NewScript(`
	if redis.call('HGET', KEYS[1], 'hash') ~= ARGV[1] then return 0 end
	return redis.call('DEL', KEYS[1])
`)

// Codes implements account.CodeStore.
type Codes struct {
	keyspace *Keyspace
}

// NewCodes returns the code store of keyspace.
func NewCodes(keyspace *Keyspace) *Codes {
	return &Codes{keyspace: keyspace}
}

// Save replaces the code of address and resets its failure count.
func (c *Codes) Save(ctx context.Context, address, code string) error {
	key, hash := c.buildEntry(address, code)
	_, err := c.keyspace.client.TxPipelined(ctx, func(pipe redis.Pipeliner) error {
		pipe.HSet(ctx, key, "hash", hash, "failures", 0)
		pipe.Expire(ctx, key, account.CodeTTL)
		return nil
	})
	return wrapError("save code", err)
}

// IsCurrent reports whether code is the stored code of address.
func (c *Codes) IsCurrent(ctx context.Context, address, code string) (bool, error) {
	key, hash := c.buildEntry(address, code)
	storedHash, err := c.keyspace.client.HGet(ctx, key, "hash").Result()
	if err != nil && !errors.Is(err, redis.Nil) {
		return false, wrapError("read code", err)
	}
	return storedHash == hash, nil
}

// Check compares code and counts a mismatch.
func (c *Codes) Check(ctx context.Context, address, code string) error {
	key, hash := c.buildEntry(address, code)
	result, err := checkScript.Run(ctx, c.keyspace.client, []string{key}, hash, account.MaxCodeAttempts).Text()
	if err != nil {
		return wrapError("check code", err)
	}
	switch result {
	case "match":
		return nil
	case "locked":
		return account.ErrTooManyAttempts
	default:
		return account.ErrInvalidCode
	}
}

// Consume deletes code if it is still the stored code of address.
func (c *Codes) Consume(ctx context.Context, address, code string) error {
	key, hash := c.buildEntry(address, code)
	isDeleted, err := consumeScript.Run(ctx, c.keyspace.client, []string{key}, hash).Bool()
	if err != nil {
		return wrapError("consume code", err)
	}
	if !isDeleted {
		return account.ErrInvalidCode
	}
	return nil
}

// The hash covers the address, so equal codes of two users have different hashes.
func (c *Codes) buildEntry(address, code string) (key, hash string) {
	return c.keyspace.buildKey("code", address), c.keyspace.computeHash(address + " " + code)
}
