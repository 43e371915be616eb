package inventory

import (
	"net/http"

	"lotside/internal/api"
	"lotside/internal/apperror"
)

// Targets for errors.Is. Each 409 that a method returns also carries the stored vehicle.
var (
	ErrVersionConflict      = apperror.New(http.StatusConflict, "version_conflict", "Someone else changed this vehicle.")
	ErrDuplicateVIN         = newDuplicateError("duplicate_vin", "vin", "This VIN is already in this store's inventory.")
	ErrDuplicateStockNumber = newDuplicateError("duplicate_stock_number", "stockNumber", "Another vehicle at this store has this stock number.")
)

var (
	errDuplicateID         = apperror.Invalid("Another vehicle has this id.", apperror.Fields{"id": "duplicate"})
	errUnknownDisclaimer   = apperror.Invalid("A selected disclaimer no longer exists.", apperror.Fields{"disclaimerIds": "unknown_disclaimer"})
	errDealerCostForbidden = apperror.Forbidden("Only a sales manager or dealer admin can set dealer cost.").
				WithFields(apperror.Fields{dealerCostFieldName: "forbidden"})
)

func newDuplicateError(code, fieldName, message string) *apperror.Error {
	return apperror.New(http.StatusConflict, code, message).WithFields(apperror.Fields{fieldName: "duplicate"})
}

// attachVehicle returns a copy of conflict that carries what role may see of vehicle.
func attachVehicle(conflict *apperror.Error, vehicle api.Vehicle, role api.Role) *apperror.Error {
	clone := *conflict
	clone.Body.Vehicle = new(redactVehicle(vehicle, role))
	return &clone
}
