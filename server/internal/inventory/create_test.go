package inventory_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/inventory"
	"lotside/internal/money"
	"lotside/internal/testutil/stock"
)

func TestCreateVehicleNeedsOnlyVIN(t *testing.T) {
	actual, err := newFixture(t).tryCreate(t, api.NewVehicle{VIN: validVIN})

	require.NoError(t, err)
	assert.Equal(t, api.VehicleStatusDraft, actual.Status)
	assert.Equal(t, api.ConditionUsed, actual.Condition)
	assert.Equal(t, "1001", actual.StockNumber)
}

func TestCreateVehicleReturnsWhatItStored(t *testing.T) {
	fixture := newFixture(t)

	created := fixture.createDraft(t, api.VehicleFields{Mileage: new(0), MSRP: new(money.Cents(19_99)), StockDate: "2026-02-28"})

	assertSameVehicle(t, created, fixture.reloadVehicle(t, created))
}

func TestCreateVehicleDatesStockInLocationTimeZone(t *testing.T) {
	east := newFixture(t)
	west := east.addLocation(t)
	// These zones are 25 hours apart, so their dates always differ.
	east.setTimezone(t, "Pacific/Kiritimati")
	west.setTimezone(t, "Pacific/Pago_Pago")

	westDate := west.createDraft(t, api.VehicleFields{}).StockDate
	eastDate := east.createDraft(t, api.VehicleFields{}).StockDate

	assert.Less(t, westDate, eastDate)
}

func TestCreateVehicleNormalizesVIN(t *testing.T) {
	actual, err := newFixture(t).tryCreate(t, api.NewVehicle{VIN: " 1hgcm826-33a004352 "})

	require.NoError(t, err)
	assert.Equal(t, "1HGCM82633A004352", actual.VIN)
}

func TestCreateVehicleRejectsWrongCheckDigit(t *testing.T) {
	_, err := newFixture(t).tryCreate(t, api.NewVehicle{VIN: "1HGCM82643A004352"})

	assert.Equal(t, map[string]string{"vin": "check_digit"}, getRefusal(t, err).Fields)
}

func TestCreateVehicleAcceptsWrongCheckDigitWithOverride(t *testing.T) {
	actual, err := newFixture(t).tryCreate(t, api.NewVehicle{VIN: "1HGCM82643A004352", CheckDigitOverride: true})

	require.NoError(t, err)
	assert.Equal(t, "1HGCM82643A004352", actual.VIN)
}

func TestCreateVehicleDecodesOnlyEmptyFields(t *testing.T) {
	fixture := newFixture(t)
	fixture.decoder.decoded = api.DecodedVIN{Year: new(2003), Make: new("Honda"), Model: new("Accord"), Trim: new("EX")}

	actual := fixture.createDraft(t, api.VehicleFields{Model: new(" "), Trim: new("LX")})

	assert.Equal(t, "2003 Honda Accord LX", inventory.FormatTitle(actual.VehicleFields))
}

func TestCreateVehicleSucceedsWhenDecoderFails(t *testing.T) {
	fixture := newFixture(t)
	fixture.decoder.err = context.DeadlineExceeded

	assert.Nil(t, fixture.createDraft(t, api.VehicleFields{}).Make)
}

func TestCreateVehicleRejectsVINOfArchivedVehicle(t *testing.T) {
	fixture := newFixture(t)
	archived := fixture.ChangeStatus(t, fixture.admin, fixture.createDraft(t, api.VehicleFields{}).ID, inventory.Archive)

	_, err := fixture.tryCreate(t, api.NewVehicle{VIN: archived.VIN})

	require.ErrorIs(t, err, inventory.ErrDuplicateVIN)
	assert.Equal(t, archived.ID, getRefusal(t, err).Vehicle.ID)
}

func TestCreateVehicleRejectsStockNumberInOtherLetterCase(t *testing.T) {
	fixture := newFixture(t)
	fixture.createDraft(t, api.VehicleFields{StockNumber: "P100"})

	_, err := fixture.tryCreate(t, api.NewVehicle{VIN: validVIN, VehicleFields: api.VehicleFields{StockNumber: " p100 "}})

	require.ErrorIs(t, err, inventory.ErrDuplicateStockNumber)
}

func TestCreateVehicleAcceptsVINAndStockNumberOfOtherLocation(t *testing.T) {
	fixture := newFixture(t)
	foreign := fixture.addLocation(t).createDraft(t, api.VehicleFields{StockNumber: "P100"})

	actual, err := fixture.tryCreate(t, api.NewVehicle{VIN: foreign.VIN, VehicleFields: foreign.VehicleFields})

	require.NoError(t, err)
	assert.Equal(t, "P100", actual.StockNumber)
}

func TestCreateVehicleRejectsIDOfOtherVehicle(t *testing.T) {
	fixture := newFixture(t)
	foreign := fixture.addLocation(t).createDraft(t, api.VehicleFields{})

	_, err := fixture.tryCreate(t, api.NewVehicle{ID: &foreign.ID, VIN: validVIN})

	assert.Equal(t, map[string]string{"id": "duplicate"}, getRefusal(t, err).Fields)
}

func TestCreateVehicleAppliesPricingRules(t *testing.T) {
	fields := api.VehicleFields{ListPrice: new(money.Cents(-1))}

	_, err := newFixture(t).tryCreate(t, api.NewVehicle{VIN: validVIN, VehicleFields: fields})

	assert.Equal(t, map[string]string{"listPrice": "out_of_range"}, getRefusal(t, err).Fields)
}

func TestConcurrentCreatesOfOneVINHaveOneWinner(t *testing.T) {
	fixture := newFixture(t)

	actual := stock.CountConcurrentOutcomes(32, func(int) error {
		_, err := fixture.tryCreate(t, api.NewVehicle{VIN: validVIN})
		return err
	})

	assert.Equal(t, map[string]int{"ok": 1, "duplicate_vin": 31}, actual)
}

func TestConcurrentCreatesOfOneStockNumberHaveOneWinner(t *testing.T) {
	fixture := newFixture(t)

	actual := stock.CountConcurrentOutcomes(32, func(int) error {
		_, err := fixture.tryCreate(t, api.NewVehicle{VIN: stock.GenerateVIN(), VehicleFields: api.VehicleFields{StockNumber: "P100"}})
		return err
	})

	assert.Equal(t, map[string]int{"ok": 1, "duplicate_stock_number": 31}, actual)
}
