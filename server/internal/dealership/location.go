package dealership

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/api"
	"lotside/internal/apperror"
)

type location struct {
	ID uuid.UUID
	api.LocationDetails
	TaxRatePct      float64
	FinanceSettings api.FinanceSettings `gorm:"serializer:json"`
	Disclaimers     []api.Disclaimer    `gorm:"foreignKey:LocationID"`
}

type locationSequence struct {
	LocationID uuid.UUID `gorm:"primaryKey"`
}

// CreateLocation adds a location with the default finance settings, and returns its id.
func (service *Service) CreateLocation(ctx context.Context, details api.LocationDetails) (uuid.UUID, error) {
	details = normalizeDetails(details)
	if err := validateDetails(details); err != nil {
		return uuid.Nil, err
	}
	record := location{ID: uuid.New(), LocationDetails: details}
	err := service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The column's default holds the initial finance settings.
		if err := tx.Omit("FinanceSettings").Create(&record).Error; err != nil {
			return err
		}
		return tx.Create(&locationSequence{LocationID: record.ID}).Error
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("create location %q: %w", details.Name, err)
	}
	return record.ID, nil
}

// ListLocations returns every location, ordered by name. It is for operators.
func (service *Service) ListLocations(ctx context.Context) ([]api.Location, error) {
	return findLocations(service.db.WithContext(ctx))
}

// LoadLocation returns a location with its disclaimers, or a 404. It checks no permission.
func LoadLocation(ctx context.Context, db *gorm.DB, locationID uuid.UUID) (api.Location, error) {
	locations, err := LoadLocations(ctx, db, []uuid.UUID{locationID})
	if err != nil {
		return api.Location{}, err
	}
	if len(locations) == 0 {
		return api.Location{}, apperror.NotFound("This location doesn't exist.")
	}
	return locations[0], nil
}

// LoadLocations returns the locations with locationIDs, ordered by name. It checks no permission.
func LoadLocations(ctx context.Context, db *gorm.DB, locationIDs []uuid.UUID) ([]api.Location, error) {
	return findLocations(db.WithContext(ctx).Where("id IN ?", locationIDs))
}

func findLocations(query *gorm.DB) ([]api.Location, error) {
	var records []location
	err := query.Order("lower(name), id").
		Preload("Disclaimers", func(db *gorm.DB) *gorm.DB { return db.Order("lower(title), id") }).
		Find(&records).Error
	if err != nil {
		return nil, fmt.Errorf("load locations: %w", err)
	}
	locations := make([]api.Location, len(records))
	for index, record := range records {
		locations[index] = api.Location{
			ID:              record.ID,
			LocationDetails: record.LocationDetails,
			FinanceDefaults: api.FinanceDefaults{TaxRatePct: record.TaxRatePct, FinanceSettings: record.FinanceSettings},
			Disclaimers:     record.Disclaimers,
		}
	}
	return locations, nil
}
