package photo

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/api"
	"lotside/internal/database"
	"lotside/internal/inventory"
)

const savePositionsQuery = `
	UPDATE photos SET position = listed.ordinality - 1
	FROM jsonb_array_elements_text(?::jsonb) WITH ORDINALITY AS listed
	WHERE photos.id = listed.value::uuid AND position <> listed.ordinality - 1`

// ReorderPhotos puts the listed photos first, in the order of photoIDs. The list may be stale:
// unknown ids are ignored, and unlisted photos follow in their current order.
func (service *Service) ReorderPhotos(ctx context.Context, request inventory.ChangeRequest, photoIDs []uuid.UUID) (api.PhotoList, error) {
	_, err := service.inventory.ChangePhotos(ctx, request, func(tx *gorm.DB) (inventory.PhotoChange, error) {
		photos, err := loadPhotos(tx, request.VehicleID)
		if err != nil {
			return inventory.PhotoChange{}, err
		}
		sorted := sortPhotos(photos, photoIDs)
		if slices.Equal(sorted, photos) {
			return inventory.PhotoChange{IsEmpty: true}, nil
		}
		return savePositions(tx, api.ActivityActionPhotosReordered, sorted)
	})
	if err != nil {
		return api.PhotoList{}, err
	}
	return service.ListPhotos(ctx, request.Actor, request.VehicleID)
}

// DeletePhoto removes a photo and closes the gap. A photo that the vehicle does not have is no
// error, because a colleague may have deleted it first.
func (service *Service) DeletePhoto(ctx context.Context, request inventory.ChangeRequest, photoID uuid.UUID) error {
	var deleted *api.Photo
	_, err := service.inventory.ChangePhotos(ctx, request, func(tx *gorm.DB) (inventory.PhotoChange, error) {
		photos, err := loadPhotos(tx, request.VehicleID)
		if err != nil {
			return inventory.PhotoChange{}, err
		}
		if deleted = findPhoto(photos, photoID); deleted == nil {
			return inventory.PhotoChange{IsEmpty: true}, nil
		}
		if err := tx.Delete(&Photo{}, "id = ?", photoID).Error; err != nil {
			return inventory.PhotoChange{}, fmt.Errorf("delete photo %s: %w", photoID, err)
		}
		remaining := slices.DeleteFunc(photos, func(photo api.Photo) bool { return photo.ID == photoID })
		return savePositions(tx, api.ActivityActionPhotoDeleted, remaining)
	})
	if err == nil && deleted != nil {
		service.deleteImageFiles(ctx, deleted.StorageKey)
	}
	return err
}

func sortPhotos(photos []api.Photo, photoIDs []uuid.UUID) []api.Photo {
	getRank := func(photo api.Photo) int {
		if index := slices.Index(photoIDs, photo.ID); index >= 0 {
			return index
		}
		return len(photoIDs)
	}
	return slices.SortedStableFunc(slices.Values(photos), func(left, right api.Photo) int { return getRank(left) - getRank(right) })
}

// savePositions gives each of photos its index as position, in the slice and in the database.
func savePositions(tx *gorm.DB, action api.ActivityAction, photos []api.Photo) (inventory.PhotoChange, error) {
	photoIDs := make(database.UUIDList, len(photos))
	for index := range photos {
		photos[index].Position = index
		photoIDs[index] = photos[index].ID
	}
	if err := tx.Exec(savePositionsQuery, photoIDs).Error; err != nil {
		return inventory.PhotoChange{}, fmt.Errorf("save positions of %d photos: %w", len(photos), err)
	}
	return inventory.PhotoChange{Action: action, Photos: photos}, nil
}
