package importer

import (
	"bytes"
	"context"
	"fmt"

	"github.com/google/uuid"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/dealership"
	"lotside/internal/inventoryfile"
)

const exportPageSize = 500

// ExportVehicles returns every vehicle of the location as CSV, in VIN order. It returns the whole
// file or an error, so that a failure cannot look like a shorter inventory.
func (service *Service) ExportVehicles(ctx context.Context, actor access.Actor, locationID uuid.UUID) ([]byte, error) {
	role, err := actor.RequireMember(locationID)
	if err != nil {
		return nil, err
	}
	location, err := dealership.LoadLocation(ctx, service.db, locationID)
	if err != nil {
		return nil, err
	}
	var content bytes.Buffer
	if err := service.writeVehicles(ctx, locationID, inventoryfile.NewWriter(&content, location.Disclaimers, role)); err != nil {
		return nil, fmt.Errorf("export vehicles of location %s: %w", locationID, err)
	}
	return content.Bytes(), nil
}

// writeVehicles pages by VIN, which no concurrent edit can change.
func (service *Service) writeVehicles(ctx context.Context, locationID uuid.UUID, writer *inventoryfile.Writer) error {
	db := service.db.WithContext(ctx)
	if err := writer.WriteHeader(); err != nil {
		return err
	}
	lastVIN := ""
	for {
		var vehicles []api.Vehicle
		err := db.Where("location_id = ? AND vin > ?", locationID, lastVIN).Order("vin").Limit(exportPageSize).Find(&vehicles).Error
		if err != nil {
			return err
		}
		if len(vehicles) == 0 {
			return writer.Flush()
		}
		urlsByVehicle, err := loadPhotoURLs(db, vehicles, service.publicURL)
		if err != nil {
			return err
		}
		for _, vehicle := range vehicles {
			if err := writer.WriteVehicle(vehicle, urlsByVehicle[vehicle.ID]); err != nil {
				return err
			}
			lastVIN = vehicle.VIN
		}
	}
}
