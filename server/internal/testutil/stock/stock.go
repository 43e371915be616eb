// Package stock creates vehicles and photos for tests, through the real services.
package stock

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"image/color"
	"image/jpeg"
	"sync/atomic"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/infra"
	"lotside/internal/inventory"
	"lotside/internal/money"
	"lotside/internal/photo"
	"lotside/internal/vin"
)

var lastSerialNumber atomic.Int64

// Fixture calls the services and fails the test on any error.
type Fixture struct {
	Inventory *inventory.Service
	Photos    *photo.Service
}

// NewFixture returns services whose decoder knows no VIN and whose listings nobody observes.
func NewFixture(t testing.TB, resources *infra.Resources) Fixture {
	t.Helper()
	inventoryService, err := inventory.NewService(resources, emptyDecoder{}, noopListingObserver{})
	require.NoError(t, err)
	photoService, err := photo.NewService(resources, inventoryService)
	require.NoError(t, err)
	return Fixture{Inventory: inventoryService, Photos: photoService}
}

// CreateDraft creates a draft with a new VIN.
func (fixture Fixture) CreateDraft(t testing.TB, actor access.Actor, locationID uuid.UUID, fields api.VehicleFields) api.Vehicle {
	t.Helper()
	input := api.NewVehicle{LocationID: locationID, VIN: GenerateVIN(), VehicleFields: fields}
	saved, err := fixture.Inventory.CreateVehicle(t.Context(), actor, input, "")
	require.NoError(t, err)
	return saved.Vehicle
}

// CreatePublished publishes a vehicle with one photo. Where fields omits a required value, it is a
// 2021 Honda Civic with 12,000 miles, listed at $25,000.
func (fixture Fixture) CreatePublished(t testing.TB, actor access.Actor, locationID uuid.UUID, fields api.VehicleFields) api.Vehicle {
	t.Helper()
	fields.Year = cmp.Or(fields.Year, new(2021))
	fields.Make = cmp.Or(fields.Make, new("Honda"))
	fields.Model = cmp.Or(fields.Model, new("Civic"))
	fields.Mileage = cmp.Or(fields.Mileage, new(12_000))
	fields.ListPrice = cmp.Or(fields.ListPrice, new(money.Cents(25_000_00)))
	draft := fixture.CreateDraft(t, actor, locationID, fields)
	fixture.AddPhoto(t, actor, draft.ID)
	return fixture.ChangeStatus(t, actor, draft.ID, inventory.Publish)
}

// UpdateVehicle applies patchJSON, such as `{"mileage": 1200}`, to vehicle's version.
func (fixture Fixture) UpdateVehicle(t testing.TB, actor access.Actor, vehicle api.Vehicle, patchJSON string) api.Vehicle {
	t.Helper()
	request := inventory.ChangeRequest{Actor: actor, VehicleID: vehicle.ID}
	saved, err := fixture.Inventory.UpdateVehicle(t.Context(), request, BuildUpdate(t, vehicle, patchJSON))
	require.NoError(t, err)
	return saved.Vehicle
}

// ChangeStatus applies transition.
func (fixture Fixture) ChangeStatus(t testing.TB, actor access.Actor, vehicleID uuid.UUID, transition inventory.Transition) api.Vehicle {
	t.Helper()
	saved, err := fixture.Inventory.ChangeStatus(t.Context(), inventory.ChangeRequest{Actor: actor, VehicleID: vehicleID}, transition)
	require.NoError(t, err)
	return saved.Vehicle
}

// AddPhoto appends a photo of 64 by 48 pixels.
func (fixture Fixture) AddPhoto(t testing.TB, actor access.Actor, vehicleID uuid.UUID) api.Photo {
	t.Helper()
	added, err := fixture.Photos.AddPhoto(t.Context(), actor, vehicleID, photo.Upload{Content: bytes.NewReader(EncodeJPEG(t, 64, 48))})
	require.NoError(t, err)
	return added
}

// BuildUpdate returns the update that applies patchJSON to vehicle's version.
func BuildUpdate(t testing.TB, vehicle api.Vehicle, patchJSON string) api.VehicleUpdate {
	t.Helper()
	update := api.VehicleUpdate{BaseVersion: vehicle.Version}
	require.NoError(t, json.Unmarshal([]byte(patchJSON), &update.Patch))
	return update
}

// EncodeJPEG returns a JPEG file of one color.
func EncodeJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, imaging.New(width, height, color.NRGBA{R: 40, G: 90, B: 160, A: 255}), nil))
	return encoded.Bytes()
}

// GenerateVIN returns a VIN with a valid check digit that no earlier call returned.
func GenerateVIN() string {
	for {
		candidate := fmt.Sprintf("1HGCM82633A%06d", 100_000+lastSerialNumber.Add(1))
		if vin.HasValidCheckDigit(candidate) {
			return candidate
		}
	}
}

type emptyDecoder struct{}

func (emptyDecoder) Decode(context.Context, string, *uuid.UUID) (api.DecodedVIN, error) {
	return api.DecodedVIN{}, nil
}

type noopListingObserver struct{}

func (noopListingObserver) RecordListingChange(*gorm.DB, uuid.UUID, uuid.UUID, int64) error {
	return nil
}
