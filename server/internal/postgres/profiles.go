package postgres

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jumpwake/server/internal/account"
)

type profileRow struct {
	ID          uuid.UUID
	Provider    string
	Subject     string
	Email       string
	DisplayName string
	DeletedAt   gorm.DeletedAt
}

func (*profileRow) TableName() string {
	return "profiles"
}

func (r *profileRow) toProfile() account.Profile {
	return account.Profile{
		UserID:      r.ID,
		Provider:    account.Provider(r.Provider),
		Email:       r.Email,
		DisplayName: r.DisplayName,
	}
}

// Upsert creates or updates the profile of identity in one statement, so that
// parallel first sign-ins get the same profile.
func (s *Store) Upsert(ctx context.Context, identity account.Identity) (account.Profile, error) {
	row := profileRow{
		ID:          uuid.New(),
		Provider:    string(identity.Provider),
		Subject:     identity.Subject,
		Email:       identity.Email,
		DisplayName: identity.DisplayName,
	}
	onConflict := clause.OnConflict{
		Columns:     []clause.Column{{Name: "provider"}, {Name: "subject"}},
		TargetWhere: clause.Where{Exprs: []clause.Expression{gorm.Expr("deleted_at IS NULL")}},
		DoUpdates: clause.Assignments(map[string]any{
			"email":        gorm.Expr("COALESCE(NULLIF(excluded.email, ''), profiles.email)"),
			"display_name": gorm.Expr("COALESCE(NULLIF(excluded.display_name, ''), profiles.display_name)"),
		}),
	}
	if err := s.orm.WithContext(ctx).Clauses(onConflict, clause.Returning{}).Create(&row).Error; err != nil {
		return account.Profile{}, wrapError("upsert profile", err)
	}
	return row.toProfile(), nil
}

// Erase clears the personal fields of userID and marks its row as deleted.
func (s *Store) Erase(ctx context.Context, userID uuid.UUID) error {
	columns := map[string]any{"subject": "", "email": "", "display_name": "", "deleted_at": gorm.Expr("now()")}
	err := s.orm.WithContext(ctx).Model(&profileRow{}).Where("id = ?", userID).Updates(columns).Error
	return wrapError("erase profile", err)
}

// PurgeErased removes the rows of all erased profiles.
func (s *Store) PurgeErased(ctx context.Context) error {
	err := s.orm.WithContext(ctx).Unscoped().Where("deleted_at IS NOT NULL").Delete(&profileRow{}).Error
	return wrapError("purge profiles", err)
}
