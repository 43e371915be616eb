package inventory

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
)

// UpdateVehicle applies a patch to the version that it was made from. A patch that changes no
// value succeeds and keeps the version.
func (service *Service) UpdateVehicle(ctx context.Context, request ChangeRequest, update api.VehicleUpdate) (api.SavedVehicle, error) {
	request.fingerprint = hashRequest(update.Patch)
	result, err := service.changeVehicle(ctx, request, func(locked *transaction, pending *change) error {
		if _, setsCost := update.Patch[dealerCostFieldName]; setsCost && !access.CanSeeDealerCost(locked.role) {
			return errDealerCostForbidden
		}
		fields, err := applyPatch(pending.before.VehicleFields, update.Patch)
		if err != nil {
			return err
		}
		if update.BaseVersion != pending.before.Version {
			return locked.buildVersionConflict(pending.before, update.BaseVersion)
		}
		return locked.prepareEdit(pending, fields)
	})
	return result.vehicle, err
}

func (locked *transaction) buildVersionConflict(vehicle api.Vehicle, baseVersion int) error {
	// A baseVersion above the stored version can exceed the range of the version column.
	changedFields, err := listChangedFields(locked.tx, vehicle.ID, min(baseVersion, vehicle.Version), locked.role)
	if err != nil {
		return err
	}
	conflict := attachVehicle(ErrVersionConflict, vehicle, locked.role)
	conflict.Body.ChangedFields = &changedFields
	return conflict
}

// prepareEdit makes pending the replacement of a stored vehicle's fields.
func (locked *transaction) prepareEdit(pending *change, fields api.VehicleFields) error {
	fields = NormalizeFields(fields)
	if err := checkStockFields(fields); err != nil {
		return err
	}
	if err := ValidateFields(fields, pending.before.Status); err != nil {
		return err
	}
	pending.action = api.ActivityActionUpdated
	pending.isEmpty = len(DiffFields(pending.before.VehicleFields, fields)) == 0
	if pending.isEmpty {
		return nil
	}
	return locked.setFields(pending, fields)
}

// setFields checks fields against the location's other rows, and makes them the next version.
func (locked *transaction) setFields(pending *change, fields api.VehicleFields) error {
	if !slices.Equal(fields.DisclaimerIDs, pending.before.DisclaimerIDs) {
		if err := locked.checkDisclaimers(fields.DisclaimerIDs); err != nil {
			return err
		}
	}
	if fields.StockNumber != pending.before.StockNumber {
		err := locked.checkUnique(ErrDuplicateStockNumber,
			"lower(stock_number) = lower(?) AND id <> ?", fields.StockNumber, pending.before.ID)
		if err != nil {
			return err
		}
		locked.stockNumbering.recordNumber(fields.StockNumber)
	}
	pending.after.VehicleFields = fields
	pending.after.Version++
	return nil
}

// checkUnique returns conflict, with the vehicle, if one at the location matches condition.
func (locked *transaction) checkUnique(conflict *apperror.Error, condition string, values ...any) error {
	var duplicate api.Vehicle
	err := locked.tx.Where("location_id = ?", locked.locationID).Where(condition, values...).Take(&duplicate).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("check %s at location %s: %w", conflict.Body.Code, locked.locationID, err)
	}
	return attachVehicle(conflict, duplicate, locked.role)
}

func (locked *transaction) checkDisclaimers(disclaimerIDs []uuid.UUID) error {
	var foundCount int64
	err := locked.tx.Table("disclaimers").Where("location_id = ? AND id IN ?", locked.locationID, disclaimerIDs).Count(&foundCount).Error
	if err != nil {
		return fmt.Errorf("count disclaimers of location %s: %w", locked.locationID, err)
	}
	if int(foundCount) != len(disclaimerIDs) {
		return errUnknownDisclaimer
	}
	return nil
}
