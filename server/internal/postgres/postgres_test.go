package postgres_test

import (
	"context"
	"strconv"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/postgres"
	"jumpwake/server/test/testenv"
)

func openStore(t *testing.T) *postgres.Store {
	t.Helper()
	store, err := postgres.Open(t.Context(), testenv.NewStorage(t).DatabaseURL, 2)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, store.Close()) })
	return store
}

func upsertProfile(t *testing.T, store *postgres.Store, subject string) account.Profile {
	t.Helper()
	profile, err := store.Upsert(t.Context(), account.Identity{Provider: account.ProviderApple, Subject: subject})
	require.NoError(t, err)
	return profile
}

func TestParallelInstancesMigrateOneDatabase(t *testing.T) {
	databaseURL := testenv.NewStorage(t).DatabaseURL

	var instances sync.WaitGroup
	for range 2 {
		instances.Go(func() {
			store, err := postgres.Open(t.Context(), databaseURL, 1)
			if assert.NoError(t, err) {
				assert.NoError(t, store.Close())
			}
		})
	}
	instances.Wait()
}

func TestUpsertCreatesNewProfileBeforeErasedOneIsPurged(t *testing.T) {
	store := openStore(t)
	erased := upsertProfile(t, store, "subject")
	require.NoError(t, store.Erase(t.Context(), erased.UserID))

	profile := upsertProfile(t, store, "subject")

	assert.NotEqual(t, erased.UserID, profile.UserID)
}

func TestParallelLookupsEachGetTheirOwnResult(t *testing.T) {
	store := openStore(t)
	expectedProfiles := map[uuid.UUID]account.Profile{}
	for index := range 100 {
		profile := upsertProfile(t, store, strconv.Itoa(index))
		expectedProfiles[profile.UserID] = profile
		expectedProfiles[uuid.New()] = account.Profile{}
	}

	var lookups sync.WaitGroup
	for userID, expected := range expectedProfiles {
		lookups.Go(func() {
			profile, _, err := store.Find(t.Context(), userID)

			if assert.NoError(t, err) {
				assert.Equal(t, expected, profile)
			}
		})
	}
	lookups.Wait()
}

func TestCancellationOfFirstCallerDoesNotFailBatch(t *testing.T) {
	store := openStore(t)
	profile := upsertProfile(t, store, "subject")
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, found, err := store.Find(ctx, profile.UserID)

	require.NoError(t, err)
	assert.True(t, found)
}

func TestLookupHonoursDeadline(t *testing.T) {
	store := openStore(t)
	ctx, cancel := context.WithTimeout(t.Context(), 0)
	defer cancel()

	_, _, err := store.Find(ctx, uuid.New())

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}
