package importer

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/database"
)

const (
	listedImportCount = 10
	// maxListedErrorCount keeps a response that the app polls small. The counts stay complete.
	maxListedErrorCount = 1000
)

// GetImport returns an import's progress, with its first errors.
func (service *Service) GetImport(ctx context.Context, actor access.Actor, importID uuid.UUID) (api.ImportProgress, error) {
	run, err := service.loadRun(ctx, importID)
	if err != nil {
		return api.ImportProgress{}, err
	}
	if err := actor.RequireAdmin(run.LocationID); err != nil {
		return api.ImportProgress{}, err
	}
	progress, err := service.loadProgress(ctx, run)
	if err != nil {
		return progress, err
	}
	err = service.db.WithContext(ctx).Where("import_id = ?", importID).
		Order("row_number, id").Limit(maxListedErrorCount).Find(&progress.Errors).Error
	if err != nil {
		return progress, fmt.Errorf("load errors of import %s: %w", importID, err)
	}
	return progress, nil
}

// ListImports returns the progress of the location's latest imports, without their errors.
func (service *Service) ListImports(ctx context.Context, actor access.Actor, locationID uuid.UUID) (api.ImportList, error) {
	if err := actor.RequireAdmin(locationID); err != nil {
		return api.ImportList{}, err
	}
	var runs []importRun
	err := service.db.WithContext(ctx).Where("location_id = ?", locationID).
		Order("created_at DESC").Limit(listedImportCount).Find(&runs).Error
	if err != nil {
		return api.ImportList{}, fmt.Errorf("load imports of location %s: %w", locationID, err)
	}
	items := make([]api.ImportProgress, len(runs))
	for index, run := range runs {
		if items[index], err = service.loadProgress(ctx, run); err != nil {
			return api.ImportList{}, err
		}
	}
	return api.ImportList{Items: items}, nil
}

func (service *Service) loadRun(ctx context.Context, importID uuid.UUID) (importRun, error) {
	var run importRun
	if err := database.RequireRow(service.db.WithContext(ctx).Find(&run, "id = ?", importID), apperror.ErrNotFound); err != nil {
		return run, fmt.Errorf("load import %s: %w", importID, err)
	}
	return run, nil
}

func (service *Service) loadProgress(ctx context.Context, run importRun) (api.ImportProgress, error) {
	var photos struct{ TotalCount, DoneCount, FailedCount int }
	err := service.db.WithContext(ctx).Model(&photoDownload{}).Where("import_id = ?", run.ID).
		Select(`count(*) AS total_count, count(*) FILTER (WHERE status = ?) AS done_count,
			count(*) FILTER (WHERE status = ?) AS failed_count`, downloadDone, downloadFailed).Scan(&photos).Error
	if err != nil {
		return api.ImportProgress{}, fmt.Errorf("count photo downloads of import %s: %w", run.ID, err)
	}
	progress := api.ImportProgress{
		ID:                   run.ID,
		FileName:             run.FileName,
		Status:               api.ImportStatusDone,
		RowCount:             run.RowCount,
		ProcessedRowCount:    run.CreatedCount + run.UpdatedCount + run.UnchangedCount + run.ErrorCount,
		CreatedCount:         run.CreatedCount,
		UpdatedCount:         run.UpdatedCount,
		UnchangedCount:       run.UnchangedCount,
		ErrorCount:           run.ErrorCount,
		PhotoCount:           photos.TotalCount,
		DownloadedPhotoCount: photos.DoneCount,
		FailedPhotoCount:     photos.FailedCount,
		Errors:               []api.ImportError{},
		CreatedAt:            run.CreatedAt,
	}
	switch {
	case run.HasFailed:
		progress.Status = api.ImportStatusFailed
	case progress.ProcessedRowCount < run.RowCount:
		progress.Status = api.ImportStatusRunning
	case photos.DoneCount+photos.FailedCount < photos.TotalCount:
		progress.Status = api.ImportStatusDownloadingPhotos
	}
	return progress, nil
}
