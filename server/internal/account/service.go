package account

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
)

const postDeletionTimeout = 2 * time.Second

// ProfileStore persists profiles.
type ProfileStore interface {
	// Upsert creates or updates the profile of identity. An empty Email or
	// DisplayName leaves the stored value unchanged.
	Upsert(ctx context.Context, identity Identity) (Profile, error)
	// Find ignores erased profiles.
	Find(ctx context.Context, userID uuid.UUID) (profile Profile, found bool, err error)
	// Erase clears the personal fields and marks the profile for purging.
	Erase(ctx context.Context, userID uuid.UUID) error
}

// TokenSigner issues and verifies session tokens.
type TokenSigner interface {
	Sign(userID uuid.UUID) (string, error)
	// Verify returns the user ID of token, or ErrUnauthorized.
	Verify(token string) (uuid.UUID, error)
}

// DeletionBus announces deleted profiles to every server instance, at most once.
type DeletionBus interface {
	Publish(ctx context.Context, userID uuid.UUID) error
	// Subscribe returns a channel that is closed when userID is published.
	Subscribe(userID uuid.UUID) (deleted <-chan struct{}, unsubscribe func())
}

// PurgeQueue schedules the removal of all erased profiles.
type PurgeQueue interface {
	EnqueuePurge(ctx context.Context) error
}

// Service manages profiles and their session tokens.
type Service struct {
	Profiles  ProfileStore
	Tokens    TokenSigner
	Deletions DeletionBus
	Queue     PurgeQueue
	Logger    *slog.Logger
}

func (s *Service) createSession(ctx context.Context, identity Identity) (Session, error) {
	identity.DisplayName = normalizeDisplayName(identity.DisplayName)
	profile, err := s.Profiles.Upsert(ctx, identity)
	if err != nil {
		return Session{}, err
	}
	token, err := s.Tokens.Sign(profile.UserID)
	if err != nil {
		return Session{}, err
	}
	return Session{Token: token, Profile: profile}, nil
}

// Authenticate returns the profile of a session token. It reads the store on
// every call, so a deletion invalidates all tokens at once.
func (s *Service) Authenticate(ctx context.Context, token string) (Profile, error) {
	userID, err := s.Tokens.Verify(token)
	if err != nil {
		return Profile{}, err
	}
	return s.findProfile(ctx, userID)
}

// WatchDeletion authenticates token and subscribes to the deletion of its profile.
func (s *Service) WatchDeletion(ctx context.Context, token string) (deleted <-chan struct{}, unsubscribe func(), err error) {
	userID, err := s.Tokens.Verify(token)
	if err != nil {
		return nil, nil, err
	}
	// Subscribing before the read leaves no interval in which a deletion is missed.
	deleted, unsubscribe = s.Deletions.Subscribe(userID)
	if _, err := s.findProfile(ctx, userID); err != nil {
		unsubscribe()
		return nil, nil, err
	}
	return deleted, unsubscribe, nil
}

// DeleteProfile erases the profile of a session token and notifies its devices.
func (s *Service) DeleteProfile(ctx context.Context, token string) error {
	profile, err := s.Authenticate(ctx, token)
	if err != nil {
		return err
	}
	if err := s.Profiles.Erase(ctx, profile.UserID); err != nil {
		return err
	}

	// A client that disconnects now must not cancel the remaining steps.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), postDeletionTimeout)
	defer cancel()

	// The deletion is complete for the user even if these steps fail: the next
	// purge removes the empty row, and devices authenticate again periodically.
	if err := s.Queue.EnqueuePurge(ctx); err != nil {
		s.Logger.WarnContext(ctx, "profile purge not enqueued", "error", err)
	}
	if err := s.Deletions.Publish(ctx, profile.UserID); err != nil {
		s.Logger.WarnContext(ctx, "profile deletion not published", "error", err)
	}
	return nil
}

func (s *Service) findProfile(ctx context.Context, userID uuid.UUID) (Profile, error) {
	profile, found, err := s.Profiles.Find(ctx, userID)
	if err != nil {
		return Profile{}, err
	}
	if !found {
		return Profile{}, ErrUnauthorized
	}
	return profile, nil
}
