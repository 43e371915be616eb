package importer

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/api"
	"lotside/internal/inventoryfile"
)

// stockNumberOwners predicts the duplicates that a write would refuse, so that a preview can show
// them. It maps a lower-case stock number to its VIN, or to "" once a planned row has released it.
type stockNumberOwners map[string]string

// loadOwners adds the stored owners of the stock numbers in rows, except where a plan changed them.
func (owners stockNumberOwners) loadOwners(db *gorm.DB, locationID uuid.UUID, rows []inventoryfile.Row) error {
	stockNumbers := make([]string, len(rows))
	for index, row := range rows {
		stockNumbers[index] = strings.ToLower(row.Fields.StockNumber)
	}
	var vehicles []api.Vehicle
	err := db.Select("vin", "stock_number").
		Where("location_id = ? AND lower(stock_number) IN ?", locationID, stockNumbers).Find(&vehicles).Error
	if err != nil {
		return fmt.Errorf("load stock numbers of location %s: %w", locationID, err)
	}
	for _, vehicle := range vehicles {
		stockNumber := strings.ToLower(vehicle.StockNumber)
		if _, isKnown := owners[stockNumber]; !isKnown {
			owners[stockNumber] = vehicle.VIN
		}
	}
	return nil
}

// claimStockNumber returns false if another vehicle has the stock number that plan results in.
func (owners stockNumberOwners) claimStockNumber(plan rowPlan) bool {
	stockNumber := strings.ToLower(plan.Vehicle.StockNumber)
	if stockNumber == "" {
		return true
	}
	if owner := owners[stockNumber]; owner != "" && owner != plan.Vehicle.VIN {
		return false
	}
	if plan.existing != nil {
		owners[strings.ToLower(plan.existing.StockNumber)] = ""
	}
	owners[stockNumber] = plan.Vehicle.VIN
	return true
}
