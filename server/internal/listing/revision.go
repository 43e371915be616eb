package listing

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"reflect"

	"github.com/google/uuid"

	"lotside/internal/api"
)

// LoadRevision returns an opaque text that changes whenever a location's public output does.
func (service *Service) LoadRevision(ctx context.Context, locationID uuid.UUID) (string, error) {
	snapshot, err := service.LoadSnapshot(ctx, locationID)
	if err != nil {
		return "", err
	}
	// A removal lowers the count, and any other change of a listing raises the maximum.
	var published struct{ VehicleCount, MaxSequence int64 }
	err = service.queryPublished(ctx, snapshot).
		Select("count(*) AS vehicle_count, coalesce(max(change_sequence), 0) AS max_sequence").Scan(&published).Error
	if err != nil {
		return "", fmt.Errorf("load revision of location %s: %w", locationID, err)
	}
	encoded, err := json.Marshal([]any{snapshot, published})
	if err != nil {
		return "", fmt.Errorf("encode revision of location %s: %w", locationID, err)
	}
	digest := sha256.Sum256(encoded)
	return hex.EncodeToString(digest[:16]), nil
}

// ListChangedVehicleIDs returns the published vehicles whose listing differs between two snapshots
// of one location.
func (service *Service) ListChangedVehicleIDs(ctx context.Context, previous, current Snapshot) ([]uuid.UUID, error) {
	var changedIDs []uuid.UUID
	err := service.visitPublishedVehicles(ctx, current, func(vehicles []api.Vehicle) error {
		for _, vehicle := range vehicles {
			if !reflect.DeepEqual(previous.BuildListing(vehicle, nil), current.BuildListing(vehicle, nil)) {
				changedIDs = append(changedIDs, vehicle.ID)
			}
		}
		return nil
	})
	return changedIDs, err
}
