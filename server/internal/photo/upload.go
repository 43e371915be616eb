package photo

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/database"
	"lotside/internal/inventory"
)

// The limits of one file and of one vehicle.
const (
	MaxFileBytes  = 15 << 20
	MaxPhotoCount = 60
)

// ErrLimitReached refuses a photo for a vehicle that has MaxPhotoCount.
var ErrLimitReached = apperror.New(http.StatusUnprocessableEntity, "photo_limit",
	"A vehicle can have up to 60 photos. Delete one to add another.")

var errDuplicateID = apperror.Invalid("Another vehicle's photo has this id.", apperror.Fields{"id": "duplicate"})

// Upload is a photo to add. One that repeats an ID or an IdempotencyKey adds nothing, and returns
// the earlier photo.
type Upload struct {
	// Content is an image file, which the caller has limited to MaxFileBytes.
	Content        io.ReadSeeker
	ID             *uuid.UUID
	IdempotencyKey string
	SourceURL      *string
}

// AddPhoto appends a photo. Its files are durable before its row commits.
func (service *Service) AddPhoto(ctx context.Context, actor access.Actor, vehicleID uuid.UUID, upload Upload) (api.Photo, error) {
	request := inventory.ChangeRequest{Actor: actor, VehicleID: vehicleID, IdempotencyKey: upload.IdempotencyKey}
	row := Photo{ID: uuid.New(), VehicleID: vehicleID, StorageKey: generateStorageKey(), SourceURL: upload.SourceURL}
	if upload.ID != nil {
		row.ID = *upload.ID
	}
	photo, err := service.precheckUpload(ctx, request, row.ID)
	if photo == nil && err == nil {
		photo, err = service.storePhoto(ctx, request, row, upload.Content)
	}
	if err != nil {
		return api.Photo{}, err
	}
	if photo == nil {
		return api.Photo{}, inventory.ErrIdempotencyKeyReused
	}
	return *photo, nil
}

// precheckUpload spares the image work for an upload that the transaction would not store. It
// returns the earlier photo for a repeated upload, and nil for a new one.
func (service *Service) precheckUpload(ctx context.Context, request inventory.ChangeRequest, photoID uuid.UUID) (*api.Photo, error) {
	list, err := service.ListPhotos(ctx, request.Actor, request.VehicleID)
	if err != nil {
		return nil, err
	}
	if earlier := findPhoto(list.Items, photoID); earlier != nil {
		return earlier, nil
	}
	if earlier, err := service.inventory.FindAddedPhoto(ctx, request); earlier != nil || err != nil {
		return earlier, err
	}
	if len(list.Items) >= MaxPhotoCount {
		return nil, ErrLimitReached
	}
	return nil, nil
}

func (service *Service) storePhoto(ctx context.Context, request inventory.ChangeRequest, row Photo, content io.ReadSeeker) (*api.Photo, error) {
	size, err := service.saveImageFiles(ctx, content, row.StorageKey)
	if err != nil {
		service.deleteImageFiles(ctx, row.StorageKey)
		return nil, err
	}
	row.Width, row.Height = size.X, size.Y

	photo, err := service.inventory.ChangePhotos(ctx, request, func(tx *gorm.DB) (inventory.PhotoChange, error) {
		return appendRow(tx, row)
	})
	// After any other error the row may have committed, so DeleteOrphanedFiles decides.
	_, isRefusal := errors.AsType[*apperror.Error](err)
	isRepeat := photo != nil && photo.StorageKey != row.StorageKey
	if isRefusal || isRepeat {
		service.deleteImageFiles(ctx, row.StorageKey)
	}
	return photo, err
}

func appendRow(tx *gorm.DB, row Photo) (inventory.PhotoChange, error) {
	photos, err := loadPhotos(tx, row.VehicleID)
	if err != nil {
		return inventory.PhotoChange{}, err
	}
	if earlier := findPhoto(photos, row.ID); earlier != nil {
		return inventory.PhotoChange{IsEmpty: true, AddedPhoto: earlier}, nil
	}
	if len(photos) >= MaxPhotoCount {
		return inventory.PhotoChange{}, ErrLimitReached
	}
	row.Position = len(photos)
	err = tx.Create(&row).Error
	if database.IsUniqueViolation(err, "photos_pkey") {
		return inventory.PhotoChange{}, errDuplicateID
	}
	if err != nil {
		return inventory.PhotoChange{}, fmt.Errorf("insert photo %s: %w", row.ID, err)
	}
	added := row.ToAPI()
	return inventory.PhotoChange{Action: api.ActivityActionPhotoAdded, Photos: append(photos, added), AddedPhoto: &added}, nil
}
