package redisstore

import (
	"context"
	"errors"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// DeletionBus implements account.DeletionBus. Each instance holds one Redis
// subscription and dispatches its messages to local subscribers.
type DeletionBus struct {
	client       *redis.Client
	channel      string
	subscription *redis.PubSub

	mu          sync.Mutex
	subscribers map[string][]chan struct{} // by user ID
}

// OpenDeletionBus returns once Redis has confirmed the subscription.
func OpenDeletionBus(ctx context.Context, keyspace *Keyspace) (*DeletionBus, error) {
	channel := keyspace.prefix + ":deletions"
	subscription := keyspace.client.Subscribe(ctx, channel)
	if _, err := subscription.Receive(ctx); err != nil {
		return nil, errors.Join(wrapError("subscribe to "+channel, err), subscription.Close())
	}
	bus := &DeletionBus{
		client:       keyspace.client,
		channel:      channel,
		subscription: subscription,
		subscribers:  map[string][]chan struct{}{},
	}
	messages := subscription.Channel()
	go func() {
		for message := range messages {
			bus.notifySubscribers(message.Payload)
		}
	}()
	return bus, nil
}

// Publish announces the deletion of userID.
func (b *DeletionBus) Publish(ctx context.Context, userID uuid.UUID) error {
	return wrapError("publish deletion", b.client.Publish(ctx, b.channel, userID.String()).Err())
}

// Subscribe returns a channel that is closed when any instance publishes userID.
func (b *DeletionBus) Subscribe(userID uuid.UUID) (deleted <-chan struct{}, unsubscribe func()) {
	key := userID.String()
	subscriber := make(chan struct{})

	b.mu.Lock()
	defer b.mu.Unlock()
	b.subscribers[key] = append(b.subscribers[key], subscriber)
	return subscriber, func() { b.removeSubscriber(key, subscriber) }
}

// Close ends the Redis subscription.
func (b *DeletionBus) Close() error {
	return b.subscription.Close()
}

func (b *DeletionBus) notifySubscribers(userID string) {
	b.mu.Lock()
	defer b.mu.Unlock()
	for _, subscriber := range b.subscribers[userID] {
		close(subscriber)
	}
	delete(b.subscribers, userID)
}

func (b *DeletionBus) removeSubscriber(userID string, subscriber chan struct{}) {
	b.mu.Lock()
	defer b.mu.Unlock()
	b.subscribers[userID] = slices.DeleteFunc(b.subscribers[userID], func(candidate chan struct{}) bool {
		return candidate == subscriber
	})
	if len(b.subscribers[userID]) == 0 {
		delete(b.subscribers, userID)
	}
}
