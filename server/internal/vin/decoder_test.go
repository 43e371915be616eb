package vin_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lotside/internal/api"
	"lotside/internal/testutil"
	"lotside/internal/testutil/vindata"
	"lotside/internal/vin"
	"lotside/internal/vin/epa"
)

func newLoadedDecoder(t *testing.T) (*vin.Decoder, *gorm.DB) {
	t.Helper()
	db := testutil.NewResources(t).DB
	vindata.LoadSchema(t, db)
	return vin.NewDecoder(db), db
}

func decodeVIN(t *testing.T, decoder *vin.Decoder, text string) api.DecodedVIN {
	t.Helper()
	decoded, err := decoder.Decode(t.Context(), text, nil)
	require.NoError(t, err)
	return decoded
}

func TestDecodeCombinesPatternsEngineModelAndSpecs(t *testing.T) {
	decoder, _ := newLoadedDecoder(t)

	require.Equal(t, api.DecodedVIN{
		VIN: vindata.TouringVIN, Year: new(2021), Make: new("Exemplar"), Model: new("Ridge"),
		Trim: new("Touring"), TrimOptions: []string{}, Body: new("SUV"), Engine: new("2.5L I4"),
		Drivetrain: new("AWD"), Transmission: new("8-speed automatic"), Fuel: new("Gasoline"),
	}, decodeVIN(t, decoder, vindata.TouringVIN))
}

func TestDecodeChoosesModelYear(t *testing.T) {
	decoder, _ := newLoadedDecoder(t)
	for _, testCase := range []struct {
		name, vin string
		expected  *int
	}{
		{"a letter at position 7 is the later cycle", "1EXRA4A50MA000001", new(2021)},
		{"a digit at position 7 is the earlier cycle", "1EXRA4150MA000001", new(1991)},
		{"the year that yields a model outweighs position 7", "1EXKA4A50MA000001", new(1991)},
		{"a year far ahead is the earlier cycle", "1EXRA4A509A000001", new(2009)},
		{"a heavy truck has the year with more values", "1ETHA4A50MA000001", new(1991)},
		{"an unassigned code has no year", "1EXRA4A50ZA000001", nil},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			require.Equal(t, testCase.expected, decodeVIN(t, decoder, testCase.vin).Year)
		})
	}
}

func TestDecodeChoosesAmongMatchingPatterns(t *testing.T) {
	decoder, _ := newLoadedDecoder(t)
	for _, testCase := range []struct {
		name, vin string
		expected  *string
	}{
		{"the latest first year wins", "1EXRA4A50NA000001", new("Newer schema")},
		{"then the latest change", "1EXRE4A50MA000001", new("Updated last")},
		{"then the fewest literal characters", "1EXRF4A50MA000001", new("Shorter key")},
		{"a schema that awaits checking is skipped", "1EXRG4A50MA000001", nil},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			require.Equal(t, testCase.expected, decodeVIN(t, decoder, testCase.vin).Trim)
		})
	}
}

func TestDecodeFindsMake(t *testing.T) {
	decoder, _ := newLoadedDecoder(t)
	for _, testCase := range []struct {
		name, vin string
		expected  *string
	}{
		{"a small manufacturer by positions 12 to 14", "1E9RA4A50MA123001", new("Exemplar")},
		{"the manufacturer's only make without a model", "1EXZZ4A50MA000001", new("Exemplar")},
		{"none among several makes without a model", "1E9ZZ4A50MA123001", nil},
		{"none for an unknown manufacturer", "9ZZRA4A50MA000001", nil},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			require.Equal(t, testCase.expected, decodeVIN(t, decoder, testCase.vin).Make)
		})
	}
}

func TestDecodeOffersSeveralTrimsAsOptions(t *testing.T) {
	decoder, _ := newLoadedDecoder(t)

	actual := decodeVIN(t, decoder, "1EXRD4A50MA000001")

	require.Nil(t, actual.Trim)
	require.Equal(t, []string{"Base", "Sport"}, actual.TrimOptions)
}

func TestDecodeConvertsCubicInches(t *testing.T) {
	decoder, _ := newLoadedDecoder(t)

	require.Equal(t, new("5.7L"), decodeVIN(t, decoder, "1ETHA4A50MA000001").Engine)
}

func TestDecodeSkipsSpecGroupWithUnmatchedKey(t *testing.T) {
	decoder, _ := newLoadedDecoder(t)

	require.Nil(t, decodeVIN(t, decoder, "1EXRA2A50MA000001").Transmission)
}

func TestDecodeFillsGapsFromEPA(t *testing.T) {
	decoder, db := newLoadedDecoder(t)
	_, err := epa.ImportVehicles(t.Context(), db, strings.NewReader(
		"year,make,model,baseModel,displ,drive,trany\n2021,Exemplar,Ridge FWD,Ridge,2.5,Front-Wheel Drive,Manual 6-spd"))
	require.NoError(t, err)

	actual := decodeVIN(t, decoder, "1EXRA2A50MA000001")

	require.Equal(t, new("FWD"), actual.Drivetrain)
	require.Equal(t, new("6-speed manual"), actual.Transmission)
}

func TestDecodeWithoutSchemaReturnsBlankFields(t *testing.T) {
	decoder := vin.NewDecoder(testutil.NewResources(t).DB)

	require.Equal(t, api.DecodedVIN{VIN: vindata.TouringVIN, TrimOptions: []string{}}, decodeVIN(t, decoder, vindata.TouringVIN))
}

func TestDecodeUsesReloadedSchemaWithoutRestart(t *testing.T) {
	decoder, db := newLoadedDecoder(t)
	decodeVIN(t, decoder, vindata.TouringVIN)

	require.NoError(t, db.Exec("ALTER SCHEMA vpic RENAME TO vpic_old").Error)
	vindata.LoadSchema(t, db)
	require.NoError(t, db.Exec("UPDATE vpic.vehiclespecpattern SET attributeid = '9' WHERE elementid = 63").Error)

	require.Equal(t, new("9-speed automatic"), decodeVIN(t, decoder, vindata.TouringVIN).Transmission)
}
