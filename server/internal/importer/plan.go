package importer

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/calendar"
	"lotside/internal/inventory"
	"lotside/internal/inventoryfile"
	"lotside/internal/validation"
)

// rowPlan is what one row does to the inventory.
type rowPlan struct {
	api.ImportRow
	source inventoryfile.Row
	// existing is nil if the location does not have the row's VIN.
	existing  *api.Vehicle
	photoURLs []string
}

// planner decides what rows do. A preview shows its plans, and an import applies them.
type planner struct {
	location           api.Location
	today              calendar.Date
	columns            []api.ImportColumn
	checkDigitOverride bool
	publicURL          string
	stockNumbers       stockNumberOwners
}

func (service *Service) newPlanner(ctx context.Context, locationID uuid.UUID, columns []api.ImportColumn, checkDigitOverride bool) (*planner, error) {
	location, today, err := service.loadLocationAndDate(ctx, locationID)
	if err != nil {
		return nil, err
	}
	return &planner{
		location:           location,
		today:              today,
		columns:            columns,
		checkDigitOverride: checkDigitOverride,
		publicURL:          service.publicURL,
		stockNumbers:       stockNumberOwners{},
	}, nil
}

// planRows plans rows in order, after the rows of earlier calls.
func (planner *planner) planRows(db *gorm.DB, rows []inventoryfile.Row, decodedByVIN map[string]api.DecodedVIN) ([]rowPlan, error) {
	var vehicles []api.Vehicle
	if err := db.Where("location_id = ? AND vin IN ?", planner.location.ID, listVINs(rows)).Find(&vehicles).Error; err != nil {
		return nil, fmt.Errorf("load vehicles of location %s: %w", planner.location.ID, err)
	}
	vehiclesByVIN := map[string]*api.Vehicle{}
	for index, vehicle := range vehicles {
		vehiclesByVIN[vehicle.VIN] = &vehicles[index]
	}
	history, err := loadPhotoHistory(db, vehicles, planner.publicURL)
	if err != nil {
		return nil, err
	}
	if err := planner.stockNumbers.loadOwners(db, planner.location.ID, rows); err != nil {
		return nil, err
	}

	plans := make([]rowPlan, len(rows))
	for index, row := range rows {
		plan := newRowPlan(row, vehiclesByVIN[row.VIN])
		if len(row.Errors) == 0 {
			if err := plan.recordRefusal(planner.planVehicle(&plan, decodedByVIN[row.VIN]), planner.columns); err != nil {
				return nil, err
			}
		}
		if plan.Action != api.ImportActionError {
			history.planPhotos(&plan)
		}
		plans[index] = plan
	}
	return plans, nil
}

func newRowPlan(row inventoryfile.Row, existing *api.Vehicle) rowPlan {
	return rowPlan{source: row, existing: existing, ImportRow: api.ImportRow{
		RowNumber:         row.Number,
		Action:            api.ImportActionError,
		Vehicle:           api.ImportedVehicle{VIN: row.VIN, VehicleFields: inventory.NormalizeFields(row.Fields)},
		ChangedFieldNames: []string{},
		Errors:            append([]api.ImportError{}, row.Errors...),
	}}
}

// planVehicle sets the action and resulting fields of plan, or returns the rule that they break.
func (planner *planner) planVehicle(plan *rowPlan, decoded api.DecodedVIN) error {
	var err error
	if plan.existing == nil {
		err = planner.planCreation(plan, decoded)
	} else {
		err = planner.planUpdate(plan)
	}
	if err == nil && !planner.stockNumbers.claimStockNumber(*plan) {
		return validation.NewFieldsError(apperror.Fields{"stockNumber": "duplicate"})
	}
	return err
}

func (planner *planner) planCreation(plan *rowPlan, decoded api.DecodedVIN) error {
	row := plan.source
	decoded.Trim = removeModelWords(decoded.Trim, row.Fields.Model)
	fields := inventory.FillDecodedFields(row.Fields, decoded)
	fields.StockDate = cmp.Or(fields.StockDate, row.EstimatedStockDate, planner.today)
	fields.Condition = cmp.Or(fields.Condition, api.ConditionUsed)
	plan.Action, plan.Vehicle.VehicleFields = api.ImportActionCreate, inventory.NormalizeFields(fields)
	if err := inventory.ValidateVIN(row.VIN, planner.checkDigitOverride); err != nil {
		return err
	}
	return inventory.ValidateFields(plan.Vehicle.VehicleFields, api.VehicleStatusDraft)
}

func (planner *planner) planUpdate(plan *rowPlan) error {
	fields := inventoryfile.MergeFields(plan.existing.VehicleFields, plan.source.Fields, planner.location.Disclaimers)
	plan.Action, plan.Vehicle.VehicleFields = api.ImportActionUnchanged, inventory.NormalizeFields(fields)
	for _, change := range inventory.DiffFields(plan.existing.VehicleFields, plan.Vehicle.VehicleFields) {
		plan.Action = api.ImportActionUpdate
		plan.ChangedFieldNames = append(plan.ChangedFieldNames, change.FieldName)
	}
	return inventory.ValidateFields(plan.Vehicle.VehicleFields, plan.existing.Status)
}
