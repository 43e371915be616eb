package api

import (
	"encoding/json"

	"github.com/google/uuid"
)

// oapi-codegen flattens an allOf schema into one struct. These types embed the generated parts
// instead, so that a part can be assigned and validated as one value.

// Vehicle is a stored vehicle.
type Vehicle struct {
	VehicleState
	VehicleFields
}

// SavedVehicle is the answer to a change of a vehicle.
type SavedVehicle struct {
	Vehicle
	AppliedVersion int `json:"appliedVersion"`
}

// NewVehicle is a request to create a draft.
type NewVehicle struct {
	VehicleFields
	ID                 *uuid.UUID `json:"id,omitempty"`
	LocationID         uuid.UUID  `json:"locationId" binding:"required"`
	VIN                string     `json:"vin" binding:"required,max=200"`
	CheckDigitOverride bool       `json:"checkDigitOverride,omitempty"`
}

// VehiclePatch maps the JSON name of each edited field of VehicleFields to its new value.
type VehiclePatch map[string]json.RawMessage

// ImportedVehicle is a vehicle as it will be after its row of an import file is applied.
type ImportedVehicle struct {
	VehicleFields
	VIN string `json:"vin"`
}

// Location is one store of a dealership, with everything that a phone needs offline.
type Location struct {
	ID uuid.UUID `json:"id"`
	LocationDetails
	FinanceDefaults
	Disclaimers []Disclaimer `json:"disclaimers"`
}
