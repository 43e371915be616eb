package inventory

import (
	"cmp"
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/database"
	"lotside/internal/vin"
)

const decodeTimeout = 5 * time.Second

// CreateVehicle stores a draft. It decodes the omitted fields from the VIN, and assigns an omitted
// stock number and stock date.
func (service *Service) CreateVehicle(ctx context.Context, actor access.Actor, input api.NewVehicle, idempotencyKey string) (api.SavedVehicle, error) {
	role, err := actor.RequireMember(input.LocationID)
	if err != nil {
		return api.SavedVehicle{}, err
	}
	if input, err = normalizeNewVehicle(input, role); err != nil {
		return api.SavedVehicle{}, err
	}
	input.VehicleFields = FillDecodedFields(input.VehicleFields, service.decodeVIN(ctx, input))

	request := ChangeRequest{Actor: actor, VehicleID: getValueOr(input.ID, uuid.Nil), IdempotencyKey: idempotencyKey}
	result, err := service.commitChange(ctx, request, func(tx *gorm.DB, pending *change) (*transaction, error) {
		locked, err := service.lockLocation(tx, actor, input.LocationID)
		if err != nil {
			return nil, err
		}
		return locked, locked.prepareDraft(pending, input)
	})
	if database.IsUniqueViolation(err, "vehicles_pkey") {
		return api.SavedVehicle{}, errDuplicateID
	}
	if err == nil && (result.vehicle.VIN != input.VIN || result.vehicle.LocationID != input.LocationID) {
		return api.SavedVehicle{}, ErrIdempotencyKeyReused
	}
	return result.vehicle, err
}

// decodeVIN returns no values when the decoder fails, because a draft needs only its VIN.
func (service *Service) decodeVIN(ctx context.Context, input api.NewVehicle) api.DecodedVIN {
	ctx, cancel := context.WithTimeout(ctx, decodeTimeout)
	defer cancel()
	decoded, err := service.decoder.Decode(ctx, input.VIN, &input.LocationID)
	if err != nil {
		slog.WarnContext(ctx, "decode VIN of new vehicle", "error", err)
		return api.DecodedVIN{}
	}
	return decoded
}

// normalizeNewVehicle also checks the rules that need no query.
func normalizeNewVehicle(input api.NewVehicle, role api.Role) (api.NewVehicle, error) {
	if input.DealerCost != nil && !access.CanSeeDealerCost(role) {
		return input, errDealerCostForbidden
	}
	input.VIN = vin.Normalize(input.VIN)
	if err := ValidateVIN(input.VIN, input.CheckDigitOverride); err != nil {
		return input, err
	}
	input.VehicleFields = NormalizeFields(input.VehicleFields)
	return input, ValidateFields(input.VehicleFields, api.VehicleStatusDraft)
}

// prepareDraft makes pending the creation of a vehicle from normalized input.
func (locked *transaction) prepareDraft(pending *change, input api.NewVehicle) error {
	if err := locked.checkUnique(ErrDuplicateVIN, "vin = ?", input.VIN); err != nil {
		return err
	}
	fields, err := locked.fillStockFields(input.VehicleFields)
	if err != nil {
		return err
	}
	pending.action = api.ActivityActionCreated
	pending.after.VehicleState = api.VehicleState{
		ID:         cmp.Or(getValueOr(input.ID, uuid.Nil), uuid.New()),
		LocationID: locked.locationID,
		VIN:        input.VIN,
		Status:     api.VehicleStatusDraft,
		CreatedAt:  locked.tx.NowFunc(),
	}
	return locked.setFields(pending, fields)
}

func (locked *transaction) fillStockFields(fields api.VehicleFields) (api.VehicleFields, error) {
	var err error
	fields.Condition = cmp.Or(fields.Condition, api.ConditionUsed)
	if fields.StockNumber == "" {
		if fields.StockNumber, err = locked.stockNumbering.suggestNumber(fields.Condition); err != nil {
			return fields, err
		}
	}
	if fields.StockDate == "" {
		fields.StockDate, err = locked.getToday()
	}
	return fields, err
}
