// Package listing presents published vehicles to the public. Every output is built from
// api.Listing and api.PublicLocation, whose fields are an allow list.
package listing

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/calendar"
	"lotside/internal/dealership"
	"lotside/internal/infra"
	"lotside/internal/inventory"
	"lotside/internal/photo"
)

// batchSize bounds the memory of a pass over all of a location's listings.
const batchSize = 250

// ErrNotListed means that a vehicle is unknown, unpublished or another location's.
var ErrNotListed = apperror.NotFound("This vehicle isn't listed.")

// Service reads listings.
type Service struct {
	db        *gorm.DB
	publicURL string
	watcher   *revisionWatcher
}

// NewService returns a Service that listens for changes.
func NewService(resources *infra.Resources) (*Service, error) {
	service := &Service{db: resources.DB, publicURL: resources.Config.PublicURL}
	service.watcher = newRevisionWatcher(service.LoadRevision)
	resources.Events.Subscribe(service.watcher.handleEvent)
	return service, nil
}

// LoadSnapshot returns a location's current settings and date.
func (service *Service) LoadSnapshot(ctx context.Context, locationID uuid.UUID) (Snapshot, error) {
	location, err := dealership.LoadLocation(ctx, service.db, locationID)
	if err != nil {
		return Snapshot{}, err
	}
	localDate, err := calendar.GetToday(location.Timezone)
	return Snapshot{PublicURL: service.publicURL, Location: location, LocalDate: localDate}, err
}

// GetPublicLocation returns a location's contact details and finance settings.
func (service *Service) GetPublicLocation(ctx context.Context, locationID uuid.UUID) (api.PublicLocation, error) {
	snapshot, err := service.LoadSnapshot(ctx, locationID)
	return snapshot.BuildPublicLocation(), err
}

// ListListings returns one page of a location's published vehicles, newest stock first.
func (service *Service) ListListings(ctx context.Context, locationID uuid.UUID, params api.ListListingsParams) (api.ListingPage, error) {
	snapshot, err := service.LoadSnapshot(ctx, locationID)
	if err != nil {
		return api.ListingPage{}, err
	}
	return service.loadPage(ctx, snapshot, params)
}

// GetListing returns a published vehicle, or ErrNotListed.
func (service *Service) GetListing(ctx context.Context, locationID, vehicleID uuid.UUID) (api.Listing, error) {
	snapshot, err := service.LoadSnapshot(ctx, locationID)
	if err != nil {
		return api.Listing{}, err
	}
	return service.loadListing(ctx, snapshot, vehicleID)
}

func (service *Service) queryPublished(ctx context.Context, snapshot Snapshot) *gorm.DB {
	return service.db.WithContext(ctx).Model(&api.Vehicle{}).
		Where("location_id = ? AND status = ?", snapshot.Location.ID, api.VehicleStatusPublished)
}

// visitPublishedVehicles reads in the order of id, which no concurrent edit changes, so no vehicle
// is repeated or skipped.
func (service *Service) visitPublishedVehicles(ctx context.Context, snapshot Snapshot, visitBatch func([]api.Vehicle) error) error {
	var batch []api.Vehicle
	err := service.queryPublished(ctx, snapshot).
		FindInBatches(&batch, batchSize, func(*gorm.DB, int) error { return visitBatch(batch) }).Error
	if err != nil {
		return fmt.Errorf("visit published vehicles of location %s: %w", snapshot.Location.ID, err)
	}
	return nil
}

func (service *Service) loadPage(ctx context.Context, snapshot Snapshot, params api.ListListingsParams) (api.ListingPage, error) {
	query := service.queryPublished(ctx, snapshot).Scopes(inventory.MatchSearch(params.Q))
	vehicles, nextCursor, err := inventory.FindPage(query, inventory.PageRequest{Limit: params.Limit, Cursor: params.Cursor})
	if err != nil {
		return api.ListingPage{}, err
	}
	listings, err := service.loadListingsWithPhotos(ctx, snapshot, vehicles)
	return api.ListingPage{Items: listings, NextCursor: nextCursor}, err
}

func (service *Service) loadListing(ctx context.Context, snapshot Snapshot, vehicleID uuid.UUID) (api.Listing, error) {
	var vehicle api.Vehicle
	err := service.queryPublished(ctx, snapshot).Take(&vehicle, "id = ?", vehicleID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.Listing{}, ErrNotListed
	}
	if err != nil {
		return api.Listing{}, fmt.Errorf("load published vehicle %s: %w", vehicleID, err)
	}
	listings, err := service.loadListingsWithPhotos(ctx, snapshot, []api.Vehicle{vehicle})
	if err != nil {
		return api.Listing{}, err
	}
	return listings[0], nil
}

func (service *Service) loadListingsWithPhotos(ctx context.Context, snapshot Snapshot, vehicles []api.Vehicle) ([]api.Listing, error) {
	vehicleIDs := make([]uuid.UUID, len(vehicles))
	for index, vehicle := range vehicles {
		vehicleIDs[index] = vehicle.ID
	}
	var photos []photo.Photo
	err := service.db.WithContext(ctx).Select("vehicle_id", "storage_key", "width", "height").
		Where("vehicle_id IN ?", vehicleIDs).Order("vehicle_id, position").Find(&photos).Error
	if err != nil {
		return nil, fmt.Errorf("load listing photos of location %s: %w", snapshot.Location.ID, err)
	}
	photosByVehicleID := map[uuid.UUID][]api.Photo{}
	for _, record := range photos {
		photosByVehicleID[record.VehicleID] = append(photosByVehicleID[record.VehicleID], record.ToAPI())
	}

	listings := make([]api.Listing, len(vehicles))
	for index, vehicle := range vehicles {
		listings[index] = snapshot.BuildListing(vehicle, photosByVehicleID[vehicle.ID])
	}
	return listings, nil
}
