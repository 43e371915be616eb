package inventory

import (
	"context"

	"gorm.io/gorm"

	"lotside/internal/api"
)

// PhotoChange describes what an action did to a vehicle's photo rows.
type PhotoChange struct {
	Action api.ActivityAction
	// IsEmpty marks an action that had nothing to write.
	IsEmpty bool
	// Photos is the whole list after the action, by position.
	Photos []api.Photo
	// AddedPhoto is set by an upload.
	AddedPhoto *api.Photo
}

// ChangePhotos runs writePhotos under the location's lock, and commits its rows together with the
// vehicle's photo count, thumbnail and history. It returns AddedPhoto, which for a repeated
// request is that of the first.
func (service *Service) ChangePhotos(ctx context.Context, request ChangeRequest, writePhotos func(tx *gorm.DB) (PhotoChange, error)) (*api.Photo, error) {
	result, err := service.changeVehicle(ctx, request, func(locked *transaction, pending *change) error {
		photoChange, err := writePhotos(locked.tx)
		if err != nil {
			return err
		}
		pending.action, pending.isEmpty, pending.photos = photoChange.Action, photoChange.IsEmpty, &photoChange
		if photoChange.IsEmpty {
			return nil
		}
		return copyPhotoSummary(&pending.after, photoChange.Photos)
	})
	return result.addedPhoto, err
}

// FindAddedPhoto returns the AddedPhoto of a request that was committed before, or nil.
func (service *Service) FindAddedPhoto(ctx context.Context, request ChangeRequest) (*api.Photo, error) {
	record, err := service.findIdempotencyKey(ctx, request)
	if record == nil {
		return nil, err
	}
	return record.Photo, nil
}

func copyPhotoSummary(vehicle *api.Vehicle, photos []api.Photo) error {
	vehicle.PhotoCount, vehicle.ThumbnailURL = len(photos), nil
	if len(photos) > 0 {
		vehicle.ThumbnailURL = &photos[0].ThumbnailURL
	}
	if vehicle.Status == api.VehicleStatusPublished {
		return checkStaysPublishable(vehicle.VehicleFields, len(photos) > 0)
	}
	return nil
}

func (pending change) getAddedPhoto() *api.Photo {
	if pending.photos == nil {
		return nil
	}
	return pending.photos.AddedPhoto
}
