// Package photo stores and orders a vehicle's photos.
package photo

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/infra"
	"lotside/internal/inventory"
	"lotside/internal/media"
)

// Service reads and changes photos on behalf of an actor.
type Service struct {
	db        *gorm.DB
	media     *media.Store
	inventory *inventory.Service
	// pixelSemaphore bounds the pixels, and so the memory, of the images that are being processed.
	pixelSemaphore *semaphore.Weighted
}

// NewService returns a Service and registers its jobs.
func NewService(resources *infra.Resources, inventoryService *inventory.Service) (*Service, error) {
	service := &Service{
		db:             resources.DB,
		media:          resources.Media,
		inventory:      inventoryService,
		pixelSemaphore: semaphore.NewWeighted(maxPixelCount),
	}
	err := resources.Jobs.Schedule("photo:delete-orphaned-files", "40 8 * * *", service.DeleteOrphanedFiles)
	return service, err
}

// ListPhotos returns a vehicle's photos by position. They are at least as new as ChangeSequence.
func (service *Service) ListPhotos(ctx context.Context, actor access.Actor, vehicleID uuid.UUID) (api.PhotoList, error) {
	vehicle, err := service.inventory.GetVehicle(ctx, actor, vehicleID)
	if err != nil {
		return api.PhotoList{}, err
	}
	photos, err := loadPhotos(service.db.WithContext(ctx), vehicleID)
	return api.PhotoList{Items: photos, ChangeSequence: vehicle.ChangeSequence}, err
}

func loadPhotos(db *gorm.DB, vehicleID uuid.UUID) ([]api.Photo, error) {
	var rows []Photo
	if err := db.Where("vehicle_id = ?", vehicleID).Order("position").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load photos of vehicle %s: %w", vehicleID, err)
	}
	photos := make([]api.Photo, len(rows))
	for index, row := range rows {
		photos[index] = row.ToAPI()
	}
	return photos, nil
}

// findPhoto returns a copy of the photo with photoID, or nil.
func findPhoto(photos []api.Photo, photoID uuid.UUID) *api.Photo {
	for _, photo := range photos {
		if photo.ID == photoID {
			return &photo
		}
	}
	return nil
}
