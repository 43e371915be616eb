package importer

import (
	"bytes"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/inventoryfile"
	"lotside/internal/jobs"
	"lotside/internal/outbound"
	"lotside/internal/photo"
)

type downloadPhotosPayload struct {
	ImportID  uuid.UUID `json:"importId"`
	VehicleID uuid.UUID `json:"vehicleId"`
}

// downloadPhotosJob covers one vehicle, because its photos must arrive one after another.
var downloadPhotosJob = jobs.Type[downloadPhotosPayload]{Name: "import.download_photos", MaxRetryCount: 3, IsBulk: true}

func enqueueDownloads(tx *gorm.DB, importID, vehicleID uuid.UUID, plan rowPlan) error {
	if len(plan.photoURLs) == 0 {
		return nil
	}
	downloads := make([]photoDownload, len(plan.photoURLs))
	for position, url := range plan.photoURLs {
		downloads[position] = photoDownload{
			ID: uuid.New(), ImportID: importID, VehicleID: vehicleID,
			RowNumber: plan.RowNumber, Position: position, URL: url, Status: downloadPending,
		}
	}
	if err := tx.Create(downloads).Error; err != nil {
		return fmt.Errorf("store photo downloads of vehicle %s: %w", vehicleID, err)
	}
	return downloadPhotosJob.Enqueue(tx, downloadPhotosPayload{importID, vehicleID})
}

// downloadPhotos stops at a failure that a retry may fix, which keeps the order. On the last
// attempt it records each failure and continues.
func (service *Service) downloadPhotos(ctx context.Context, payload downloadPhotosPayload) error {
	run, err := service.loadRun(ctx, payload.ImportID)
	if err != nil {
		return err
	}
	var downloads []photoDownload
	err = service.db.WithContext(ctx).Order("position").
		Find(&downloads, "import_id = ? AND vehicle_id = ? AND status = ?", run.ID, payload.VehicleID, downloadPending).Error
	if err != nil {
		return fmt.Errorf("load photo downloads of vehicle %s: %w", payload.VehicleID, err)
	}
	for _, download := range downloads {
		err := service.downloadPhoto(ctx, run, download)
		problem, isTransient := describeDownloadError(err)
		if isTransient && !jobs.IsLastAttempt(ctx) {
			return fmt.Errorf("download photo %s: %w", download.ID, err)
		}
		if err := service.finishDownload(ctx, run, download, problem); err != nil {
			return fmt.Errorf("finish photo download %s: %w", download.ID, err)
		}
	}
	return nil
}

// downloadPhoto can be repeated, because AddPhoto is idempotent on the photo's id.
func (service *Service) downloadPhoto(ctx context.Context, run importRun, download photoDownload) error {
	content, err := fetchFile(ctx, service.outboundClient, download.URL)
	if err != nil {
		return err
	}
	upload := photo.Upload{ID: &download.ID, Content: bytes.NewReader(content), SourceURL: &download.URL}
	_, err = service.photos.AddPhoto(ctx, run.getActor(), download.VehicleID, upload)
	return err
}

// describeDownloadError returns err in the user's words, or "" for nil.
func describeDownloadError(err error) (problem string, isTransient bool) {
	if err == nil {
		return "", false
	}
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return refusal.Body.Message, false
	}
	if failure, isStatus := errors.AsType[statusError](err); isStatus {
		return fmt.Sprintf("The photo's server answered with error %d.", failure.statusCode), failure.isTransient()
	}
	if errors.Is(err, outbound.ErrInvalidURL) || errors.Is(err, outbound.ErrProhibited) {
		return "A photo link must be a public https:// address.", false
	}
	return "The photo couldn't be downloaded.", true
}

// finishDownload records a success if problem is empty, and otherwise a failure.
func (service *Service) finishDownload(ctx context.Context, run importRun, download photoDownload, problem string) error {
	db := service.db.WithContext(ctx)
	if problem == "" {
		return db.Model(&download).Update("status", downloadDone).Error
	}
	return db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&download).Update("status", downloadFailed).Error; err != nil {
			return err
		}
		return tx.Create(&importError{run.ID, api.ImportError{
			RowNumber: download.RowNumber,
			Column:    findHeader(run.Columns, inventoryfile.FieldPhotos),
			Code:      "photo_failed",
			Message:   fmt.Sprintf("%s Link: %.200s", problem, download.URL),
		}}).Error
	})
}
