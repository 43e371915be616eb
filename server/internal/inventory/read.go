package inventory

import (
	"context"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/validation"
)

// GetVehicle returns a vehicle of any status.
func (service *Service) GetVehicle(ctx context.Context, actor access.Actor, vehicleID uuid.UUID) (api.Vehicle, error) {
	var vehicle api.Vehicle
	if err := service.db.WithContext(ctx).Take(&vehicle, "id = ?", vehicleID).Error; err != nil {
		return api.Vehicle{}, convertLoadError(err, vehicleID)
	}
	role, err := actor.RequireMember(vehicle.LocationID)
	if err != nil {
		return api.Vehicle{}, err
	}
	return redactVehicle(vehicle, role), nil
}

// ListVehicles returns one page of a location's vehicles.
func (service *Service) ListVehicles(ctx context.Context, actor access.Actor, locationID uuid.UUID, params api.ListVehiclesParams) (api.VehiclePage, error) {
	return service.loadVehiclePage(ctx, actor, locationID, func(query *gorm.DB) ([]api.Vehicle, *string, error) {
		statuses, err := parseStatuses(params.Status)
		if err != nil {
			return nil, nil, err
		}
		if len(statuses) > 0 {
			query = query.Where("status IN ?", statuses)
		}
		return FindPage(query.Scopes(MatchSearch(params.Q)), PageRequest{Sort: params.Sort, Limit: params.Limit, Cursor: params.Cursor})
	})
}

// ListChanges returns one page of the vehicles that changed after a sequence, in sequence order.
func (service *Service) ListChanges(ctx context.Context, actor access.Actor, locationID uuid.UUID, params api.ListVehicleChangesParams) (api.VehiclePage, error) {
	return service.loadVehiclePage(ctx, actor, locationID, func(query *gorm.DB) ([]api.Vehicle, *string, error) {
		afterSequence, err := decodeSequenceCursor(params.Cursor, params.AfterSequence)
		if err != nil {
			return nil, nil, err
		}
		query = query.Where("change_sequence > ?", afterSequence).Order("change_sequence")
		return findVehiclePage(query, params.Limit, func(vehicle api.Vehicle) string { return formatSequence(vehicle.ChangeSequence) })
	})
}

// loadVehiclePage reads the sequence before the rows, so that a client that catches up from that
// sequence misses no change.
func (service *Service) loadVehiclePage(ctx context.Context, actor access.Actor, locationID uuid.UUID, findItems func(query *gorm.DB) ([]api.Vehicle, *string, error)) (api.VehiclePage, error) {
	var page api.VehiclePage
	role, err := actor.RequireMember(locationID)
	if err != nil {
		return page, err
	}
	db := service.db.WithContext(ctx)
	err = db.Raw("SELECT change_sequence FROM location_sequences WHERE location_id = ?", locationID).Scan(&page.ChangeSequence).Error
	if err != nil {
		return page, fmt.Errorf("load change sequence of location %s: %w", locationID, err)
	}
	if page.Items, page.NextCursor, err = findItems(db.Where("location_id = ?", locationID)); err != nil {
		return page, err
	}
	for index, vehicle := range page.Items {
		page.Items[index] = redactVehicle(vehicle, role)
	}
	return page, nil
}

func parseStatuses(commaSeparated string) ([]api.VehicleStatus, error) {
	var statuses []api.VehicleStatus
	for name := range strings.FieldsSeq(strings.ReplaceAll(commaSeparated, ",", " ")) {
		status := api.VehicleStatus(strings.ToLower(name))
		if !status.Valid() {
			return nil, validation.NewFieldsError(apperror.Fields{"status": "invalid"})
		}
		if !slices.Contains(statuses, status) {
			statuses = append(statuses, status)
		}
	}
	return statuses, nil
}

func formatSequence(changeSequence int64) string {
	return strconv.FormatInt(changeSequence, 10)
}

// decodeSequenceCursor returns firstPageSequence for an empty cursor.
func decodeSequenceCursor(cursor string, firstPageSequence int64) (int64, error) {
	if cursor == "" {
		return firstPageSequence, nil
	}
	changeSequence, err := strconv.ParseInt(cursor, 10, 64)
	if err != nil || changeSequence < 0 {
		return 0, errInvalidCursor
	}
	return changeSequence, nil
}
