package photo

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"lotside/internal/api"
	"lotside/internal/media"
)

const (
	mediaCategory   = "photos"
	imageSuffix     = ".jpg"
	thumbnailSuffix = ".thumbnail.jpg"
)

// Photo is a row of the photos table.
type Photo struct {
	ID         uuid.UUID
	VehicleID  uuid.UUID
	Position   int
	StorageKey string
	Width      int
	Height     int
	// SourceURL is the address that an imported photo was downloaded from.
	SourceURL *string
	CreatedAt time.Time
}

// ToAPI returns the photo with URLs relative to PUBLIC_URL.
func (photo Photo) ToAPI() api.Photo {
	return api.Photo{
		ID:           photo.ID,
		VehicleID:    photo.VehicleID,
		Position:     photo.Position,
		StorageKey:   photo.StorageKey,
		URL:          media.GetURLPath(photo.StorageKey),
		ThumbnailURL: media.GetURLPath(getThumbnailKey(photo.StorageKey)),
		Width:        photo.Width,
		Height:       photo.Height,
		UploadState:  api.UploadStateDone,
		CreatedAt:    photo.CreatedAt,
	}
}

// generateStorageKey does not use the photo's id, which a client chooses and could make guessable.
func generateStorageKey() string {
	return mediaCategory + "/" + uuid.NewString() + imageSuffix
}

func getThumbnailKey(storageKey string) string {
	return strings.TrimSuffix(storageKey, imageSuffix) + thumbnailSuffix
}
