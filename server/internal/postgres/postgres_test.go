package postgres_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jumpwake/server/internal/account"
	"jumpwake/server/internal/postgres"
	"jumpwake/server/test/testenv"
)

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
	store, err := postgres.Open(t.Context(), testenv.NewStorage(t).DatabaseURL, 1)
	require.NoError(t, err)
	defer store.Close()
	identity := account.Identity{Provider: account.ProviderApple, Subject: "subject"}
	erased, err := store.Upsert(t.Context(), identity)
	require.NoError(t, err)
	require.NoError(t, store.Erase(t.Context(), erased.UserID))

	profile, err := store.Upsert(t.Context(), identity)

	require.NoError(t, err)
	assert.NotEqual(t, erased.UserID, profile.UserID)
}
