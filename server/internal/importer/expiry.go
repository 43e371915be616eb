package importer

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// expireStalledImports ends the work whose job ran out of attempts during an outage, so that it
// stops showing as in progress and a new import can repeat it.
func (service *Service) expireStalledImports(ctx context.Context) error {
	db := service.db.WithContext(ctx)
	var importIDs []uuid.UUID
	err := db.Model(&importRun{}).Where("created_at < now() - interval '2 days'").
		Where(`EXISTS (SELECT FROM import_batches WHERE import_id = import_runs.id)
			OR EXISTS (SELECT FROM photo_downloads WHERE import_id = import_runs.id AND status = ?)`, downloadPending).
		Pluck("id", &importIDs).Error
	if err != nil {
		return fmt.Errorf("find stalled imports: %w", err)
	}
	err = db.Model(&photoDownload{}).Where("import_id IN ? AND status = ?", importIDs, downloadPending).
		Update("status", downloadFailed).Error
	if err != nil {
		return fmt.Errorf("fail photo downloads of imports %v: %w", importIDs, err)
	}
	return abandonBatches(db, importIDs)
}

// abandonBatches deletes the remaining batches of importIDs, and marks their imports as failed.
func abandonBatches(db *gorm.DB, importIDs []uuid.UUID) error {
	err := db.Exec(`
		WITH abandoned AS (DELETE FROM import_batches WHERE import_id IN ? RETURNING import_id)
		UPDATE import_runs SET has_failed = true WHERE id IN (SELECT import_id FROM abandoned)`, importIDs).Error
	if err != nil {
		return fmt.Errorf("abandon batches of imports %v: %w", importIDs, err)
	}
	return nil
}
