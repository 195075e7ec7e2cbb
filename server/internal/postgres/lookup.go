package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/graph-gophers/dataloader/v7"
	"github.com/jackc/pgx/v5/pgtype"

	"jumpwake/server/internal/account"
)

// Every authenticated request reads its profile. Concurrent reads share one
// query, because the round trip costs far more than the rows.
const (
	batchWindow  = time.Millisecond
	maxBatchSize = 64
)

type profileLoader = dataloader.Loader[uuid.UUID, *profileRow]

func (s *Store) newProfileLoader() *profileLoader {
	return dataloader.NewBatchedLoader(s.findBatch,
		// A cache would keep a deleted profile's tokens valid.
		dataloader.WithCache(&dataloader.NoCache[uuid.UUID, *profileRow]{}),
		dataloader.WithWait[uuid.UUID, *profileRow](batchWindow),
		dataloader.WithBatchCapacity[uuid.UUID, *profileRow](maxBatchSize),
	)
}

// Find returns the profile of userID, unless it is erased.
func (s *Store) Find(ctx context.Context, userID uuid.UUID) (account.Profile, bool, error) {
	waitForRow := s.loader.Load(ctx, userID)
	row, err := waitForRow()
	if err != nil {
		return account.Profile{}, false, err
	}
	if row == nil {
		return account.Profile{}, false, nil
	}
	return row.toProfile(), true, nil
}

// findBatch returns one result per user ID, in order, with a nil row for an absent profile.
func (s *Store) findBatch(firstCallerCtx context.Context, userIDs []uuid.UUID) []*dataloader.Result[*profileRow] {
	// The first caller's deadline applies, but its cancellation must not fail the others.
	ctx := context.WithoutCancel(firstCallerCtx)
	if deadline, ok := firstCallerCtx.Deadline(); ok {
		var cancel context.CancelFunc
		ctx, cancel = context.WithDeadline(ctx, deadline)
		defer cancel()
	}

	rowsByID, err := s.queryRows(ctx, userIDs)
	results := make([]*dataloader.Result[*profileRow], len(userIDs))
	for index, userID := range userIDs {
		results[index] = &dataloader.Result[*profileRow]{Data: rowsByID[userID], Error: err}
	}
	return results
}

func (s *Store) queryRows(ctx context.Context, userIDs []uuid.UUID) (map[uuid.UUID]*profileRow, error) {
	// GORM expands a slice into an IN list, which is a new statement for each length.
	idArray := pgtype.Array[uuid.UUID]{
		Elements: userIDs,
		Dims:     pgtype.FlatArray[uuid.UUID](userIDs).Dimensions(),
		Valid:    true,
	}
	var rows []*profileRow
	if err := s.orm.WithContext(ctx).Find(&rows, "id = ANY(?)", idArray).Error; err != nil {
		return nil, wrapError("find profiles", err)
	}
	rowsByID := make(map[uuid.UUID]*profileRow, len(rows))
	for _, row := range rows {
		rowsByID[row.ID] = row
	}
	return rowsByID, nil
}
