package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"lotside/internal/auth/sessiontoken"
)

// DeleteExpiredRecords removes the sessions, challenges, reset links and failure counts that no
// query accepts any more.
func (service *Service) DeleteExpiredRecords(ctx context.Context) error {
	db := service.db.WithContext(ctx)
	now := time.Now()
	err := errors.Join(
		db.Delete(&session{}, "last_used_at < ? OR created_at < ?", now.Add(-sessionIdleTimeout), now.Add(-sessiontoken.Lifetime)).Error,
		db.Delete(&challenge{}, "expires_at < now()").Error,
		db.Delete(&passwordReset{}, "expires_at < now()").Error,
		db.Exec("DELETE FROM sign_in_attempts WHERE expires_at < now()").Error,
	)
	if err != nil {
		return fmt.Errorf("delete expired authentication records: %w", err)
	}
	return nil
}
