package inventory

import (
	"cmp"
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
)

// statisticsQuery counts a vehicle's first publication since its stock date, so that unpublishing
// it for a correction does not raise the median.
const statisticsQuery = `
	WITH first_publications AS (
		SELECT min((entries.created_at AT TIME ZONE timezone)::date) - stock_date AS day_count
		FROM history_entries AS entries
		JOIN vehicles ON vehicles.id = entries.vehicle_id
		JOIN locations ON locations.id = entries.location_id
		WHERE entries.location_id = ? AND action = 'published'
			AND (entries.created_at AT TIME ZONE timezone)::date >= stock_date
		GROUP BY vehicles.id
		HAVING min(entries.created_at) > now() - interval '90 days'
	)
	SELECT percentile_cont(0.5) WITHIN GROUP (ORDER BY day_count) AS median_days_to_publish FROM first_publications`

// ListLocationActivity returns one page of a location's history, newest first.
func (service *Service) ListLocationActivity(ctx context.Context, actor access.Actor, locationID uuid.UUID, limit *int, cursor string) (api.ActivityPage, error) {
	role, err := actor.RequireMember(locationID)
	if err != nil {
		return api.ActivityPage{}, err
	}
	return findActivityPage(service.db.WithContext(ctx).Where("location_id = ?", locationID), role, limit, cursor)
}

// ListVehicleActivity returns one page of a vehicle's history, newest first.
func (service *Service) ListVehicleActivity(ctx context.Context, actor access.Actor, vehicleID uuid.UUID, limit *int, cursor string) (api.ActivityPage, error) {
	vehicle, err := service.GetVehicle(ctx, actor, vehicleID)
	if err != nil {
		return api.ActivityPage{}, err
	}
	return findActivityPage(service.db.WithContext(ctx).Where("vehicle_id = ?", vehicleID), actor.Roles[vehicle.LocationID], limit, cursor)
}

// GetStatistics returns the dashboard figures that a phone cannot compute from its active stock.
func (service *Service) GetStatistics(ctx context.Context, actor access.Actor, locationID uuid.UUID) (api.LocationStatistics, error) {
	var statistics api.LocationStatistics
	if _, err := actor.RequireMember(locationID); err != nil {
		return statistics, err
	}
	if err := service.db.WithContext(ctx).Raw(statisticsQuery, locationID).Scan(&statistics).Error; err != nil {
		return statistics, fmt.Errorf("compute statistics of location %s: %w", locationID, err)
	}
	return statistics, nil
}

func findActivityPage(query *gorm.DB, role api.Role, limit *int, cursor string) (api.ActivityPage, error) {
	beforeSequence, err := decodeSequenceCursor(cursor, math.MaxInt64)
	if err != nil {
		return api.ActivityPage{}, err
	}
	query = query.Where("change_sequence < ?", beforeSequence).Order("change_sequence DESC").Preload("Vehicle")
	if !access.CanSeeDealerCost(role) {
		query = query.Where("NOT is_restricted")
	}
	pageSize := getValueOr(limit, defaultPageSize)
	var entries []historyEntry
	if err := query.Limit(pageSize + 1).Find(&entries).Error; err != nil {
		return api.ActivityPage{}, fmt.Errorf("load page of history entries: %w", err)
	}
	entries, nextCursor := truncatePage(entries, pageSize, func(entry historyEntry) string { return formatSequence(entry.ChangeSequence) })

	page := api.ActivityPage{Items: make([]api.ActivityEntry, len(entries)), NextCursor: nextCursor}
	for index, entry := range entries {
		page.Items[index] = api.ActivityEntry{
			ID:           formatSequence(entry.ChangeSequence),
			VehicleID:    entry.VehicleID,
			VehicleTitle: cmp.Or(FormatTitle(entry.Vehicle.VehicleFields), entry.Vehicle.VIN),
			StockNumber:  entry.Vehicle.StockNumber,
			Action:       entry.Action,
			Changes:      redactFieldChanges(entry.Changes, role),
			ActorName:    entry.ActorName,
			CreatedAt:    entry.CreatedAt,
		}
	}
	return page, nil
}
