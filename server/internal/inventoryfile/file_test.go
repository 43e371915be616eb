package inventoryfile

import (
	"bytes"
	"encoding/json"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/calendar"
	"lotside/internal/database"
	"lotside/internal/money"
)

const (
	firstVIN  = "1HGCM82633A004352"
	secondVIN = "1M8GDM9AXKP042788"
	today     = calendar.Date("2027-01-08")
)

var (
	disclaimerID = uuid.MustParse("00000000-0000-4000-8000-000000000001")
	location     = api.Location{
		FinanceDefaults: api.FinanceDefaults{FinanceSettings: api.FinanceSettings{DocFee: 150_00}},
		Disclaimers:     []api.Disclaimer{{ID: disclaimerID, Title: "Dealer financing"}},
	}
)

func newPrice(dollars money.Cents) *money.Cents {
	return new(dollars * 100)
}

func parseLines(t *testing.T, options Options, lines ...string) File {
	t.Helper()
	file, err := Parse([]byte(strings.Join(lines, "\n")), options, location, today)
	require.NoError(t, err)
	return file
}

// parseOneRow parses a file with a VIN column, then headers, and one row.
func parseOneRow(t *testing.T, options Options, headers, cells string) File {
	t.Helper()
	return parseLines(t, options, "VIN,"+headers, firstVIN+","+cells)
}

func TestParseMapsColumns(t *testing.T) {
	for _, testCase := range []struct {
		name, headers, cells string
		expected             api.VehicleFields
	}{
		{"by alias, whatever the case and punctuation", "STOCK #,\"Inventory\nDate\",Colour", "00710,6/5/25,Red", //nolint:misspell // vAuto uses this spelling.
			api.VehicleFields{StockNumber: "00710", StockDate: "2025-06-05", ExtColor: new("Red")}},
		{"upper-case names", "brand,Model,Series", "HYUNDAI,ELANTRA HYBRID,SEL",
			api.VehicleFields{Make: new("Hyundai"), Model: new("Elantra Hybrid"), Trim: new("SEL")}},
		{"upper-case colors and transmissions", "Color,Trans", "RACE RED,8-SPEED AUTOMATIC",
			api.VehicleFields{ExtColor: new("Race Red"), Transmission: new("8-speed automatic")}},
		{"names written as decimal numbers", "Stock,Model,Trim", "27348.0,1500.0,2.0",
			api.VehicleFields{StockNumber: "27348", Model: new("1500"), Trim: new("2.0")}},
		{"other systems' terms", "body_style,Drivetrain Desc,Fuel_Type", "4D Sport Utility,Four Wheel Drive,Gasoline Fuel",
			api.VehicleFields{Body: new("SUV"), Drivetrain: new("4WD"), Fuel: new("Gasoline")}},
		{"Type as the condition", "Type", "U", api.VehicleFields{Condition: "used"}},
		{"Type as the body", "Type", "Sedan", api.VehicleFields{Body: new("Sedan")}},
		{"a Condition that is a grade", "condition,state_of_vehicle", "good,CPO", api.VehicleFields{Condition: "certified"}},
		{"a Type whose C means a car", "Type", "C", api.VehicleFields{}},
		{"past a code to its name", "Model #,Model", "CM8263,Accord", api.VehicleFields{Model: new("Accord")}},
		{"an invoice number as no cost", "Invoice #", "48211", api.VehicleFields{}},
		{"a percentage as no price", "% Price", "98", api.VehicleFields{}},
		{"one-letter codes", "Trans,Fuel", "A,G", api.VehicleFields{Transmission: new("Automatic"), Fuel: new("Gasoline")}},
		{"a database's zero date as no date", "Date In", "1/1/1900 12:00:00 AM", api.VehicleFields{}},
		{"a certified used vehicle", "NewUsed,Certified", "USED,TRUE", api.VehicleFields{Condition: "certified"}},
		{"a new vehicle marked certified", "NewUsed,Certified", "N,Yes", api.VehicleFields{Condition: "new"}},
		{"Photos as a count", "Photos", "23", api.VehicleFields{}},
		{"the preferred price", "Price,Internet_Price", "25000,24000", api.VehicleFields{ListPrice: newPrice(24000)}},
		{"past a preferred price with no values", "Internet_Price,Price", "$0.00,25000", api.VehicleFields{ListPrice: newPrice(25000)}},
		{"kilometers in the header", "Odometer (km)", "7560", api.VehicleFields{Mileage: new(4698)}},
		{"kilometers as the header", "Kilometers", "7560", api.VehicleFields{Mileage: new(4698)}},
		{"kilometers in a unit column", "mileage.value,mileage.unit", "7560,KM", api.VehicleFields{Mileage: new(4698)}},
		{"kilometers in a UOM column", "Odometer,Odometer UOM", "7560,KM", api.VehicleFields{Mileage: new(4698)}},
		{"dollars in the header and the cell", "Price ($)", "$25000", api.VehicleFields{ListPrice: newPrice(25000)}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			actual := parseOneRow(t, Options{}, testCase.headers, testCase.cells).Rows[0]

			require.Equal(t, Row{Number: 2, VIN: firstVIN, Fields: testCase.expected}, actual)
		})
	}
}

func TestParseReportsRowErrors(t *testing.T) {
	for _, testCase := range []struct {
		name, headers, cells string
		expectedColumn       *string
		expectedCode         string
	}{
		{"a currency in the header", "Price (CAD)", "$25000", new("Price (CAD)"), "foreign_currency"},
		{"a currency sign that starts the header", "€ Price", "25000", new("€ Price"), "foreign_currency"},
		{"a currency in its own column", "Price,Currency", "25000,EUR", new("Price"), "foreign_currency"},
		{"a currency column beside a dollar sign", "Price,Currency", "25000 $,CAD", new("Price"), "foreign_currency"},
		{"a stock number in scientific notation", "Stock", "1.20E+35", new("Stock"), "invalid"},
		{"a model that became a date", "Model", "3-Sep", new("Model"), "invalid"},
		{"a model that became a workbook's date", "Model", "2026-09-03", new("Model"), "invalid"},
		{"text that is not UTF-8", "Color", "Caf\xE9", new("Color"), "invalid"},
		{"a spreadsheet error", "Trim", "#REF!", new("Trim"), "invalid"},
		{"an unknown disclaimer", "Disclaimer Titles", "Lease", new("Disclaimer Titles"), "unknown_disclaimer"},
		{"an unquoted comma", "Price", "24,920", nil, "invalid"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			actual := parseOneRow(t, Options{}, testCase.headers, testCase.cells).Rows[0].Errors

			require.Len(t, actual, 1)
			require.Equal(t, testCase.expectedColumn, actual[0].Column)
			require.Equal(t, testCase.expectedCode, actual[0].Code)
		})
	}
}

func TestParseStatesInterpretations(t *testing.T) {
	for _, testCase := range []struct{ headers, cells, expected string }{
		{"Price,DateInStock", "1,6/5/25", "Dates in “DateInStock” are read month first, so 6/5 is June 5."},
		{"Price,Miles", "1,7560 km", "Kilometers were converted to miles."},
		{"Price,Price alt.", "1,2", "Several columns could be the list price. “Price” is used."},
		{"Make", "Ford", "No column is used as the list price."},
	} {
		t.Run(testCase.headers, func(t *testing.T) {
			require.Equal(t, []string{testCase.expected}, parseOneRow(t, Options{}, testCase.headers, testCase.cells).Notices)
		})
	}
}

func TestParseRefusesFile(t *testing.T) {
	for _, testCase := range []struct {
		name, content   string
		mapping         ColumnMapping
		expectedMessage string
	}{
		{"that is empty", "", nil, "no vehicles"},
		{"that has only a header", "VIN,Price\n", nil, "no vehicles"},
		{"without a VIN column", "Stock,Price\nA1,100", nil, "No VIN column"},
		{"with a second table", "VIN,Price,Miles\n" + firstVIN + ",1,2\nVIN,Miles,Price", nil, "Row 3 starts a second table"},
		{"whose VIN column is ignored", "VIN\nA", ColumnMapping{"vin": nil}, "No VIN column"},
		{"with a mapping to a missing column", "VIN\nA", ColumnMapping{"listPrice": new("Ask")}, "no column named “Ask”"},
		{"with a mapping of an unknown field", "VIN\nA", ColumnMapping{"status": new("VIN")}, "no field named “status”"},
		{"with one column for two fields", "VIN,Ask\nA,1", ColumnMapping{"listPrice": new("Ask"), "msrp": new("Ask")}, "two fields"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := Parse([]byte(testCase.content), Options{ColumnMapping: testCase.mapping}, location, today)

			require.ErrorIs(t, err, apperror.ErrInvalid)
			require.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}

func TestParseFollowsColumnMapping(t *testing.T) {
	options := Options{ColumnMapping: ColumnMapping{"listPrice": new("Price alt."), "dealerCost": nil}}

	actual := parseOneRow(t, options, "Price,Price alt.,Invoice", "25000,26000,22000")

	require.Equal(t, api.VehicleFields{ListPrice: newPrice(26000)}, actual.Rows[0].Fields)
}

func TestParseFindsHeaderByMappedVINColumn(t *testing.T) {
	actual := parseLines(t, Options{ColumnMapping: ColumnMapping{"vin": new("Serial")}}, "Serial", firstVIN)

	require.Equal(t, firstVIN, actual.Rows[0].VIN)
}

func TestParseDescribesEachColumn(t *testing.T) {
	require.Equal(t, []api.ImportColumn{
		{Header: "VIN", SampleValue: firstVIN, FieldName: new("vin"), CandidateFieldName: new("vin")},
		{Header: "Price", SampleValue: "1", FieldName: new("listPrice"), CandidateFieldName: new("listPrice")},
		{Header: "Price (2)", SampleValue: "2", CandidateFieldName: new("listPrice")},
		{Header: "Doors", SampleValue: "4"},
	}, parseOneRow(t, Options{}, "Price,Price,Doors", "1,2,4").Columns)
}

func TestParseSubtractsDocFeeFromSellingPricesOnly(t *testing.T) {
	actual := parseOneRow(t, Options{PricesIncludeDocFee: true}, "Price,Special Price,MSRP", "25150,24150,26000")

	require.Equal(t, api.VehicleFields{ListPrice: newPrice(25000), SpecialPrice: newPrice(24000), MSRP: newPrice(26000)}, actual.Rows[0].Fields)
}

func TestParseRefusesEverySlashDateOfDayFirstColumn(t *testing.T) {
	actual := parseLines(t, Options{}, "VIN,Date In", firstVIN+",05/06/2025", secondVIN+",26/04/2025")

	require.Equal(t, []api.ImportError{{
		RowNumber: 2, Column: new("Date In"), Code: "day_first_date",
		Message: "“05/06/2025” is in a column whose dates aren't month first.",
	}}, actual.Rows[0].Errors)
}

func TestParseReadsCAsCertifiedAmongOtherConditions(t *testing.T) {
	actual := parseLines(t, Options{}, "VIN,Type", firstVIN+",C", secondVIN+",U")

	require.Equal(t, api.ConditionCertified, actual.Rows[0].Fields.Condition)
}

func TestParseCountsAgeBackFromToday(t *testing.T) {
	require.Equal(t, calendar.Date("2026-12-29"), parseOneRow(t, Options{}, "Age", "10").Rows[0].EstimatedStockDate)
}

func TestParseRefusesRepeatedVIN(t *testing.T) {
	actual := parseLines(t, Options{}, "VIN", firstVIN, strings.ToLower(firstVIN))

	require.Empty(t, actual.Rows[0].Errors)
	require.Equal(t, "“1HGCM82633A004352” is also in row 2.", actual.Rows[1].Errors[0].Message)
}

func TestParseOrdersNumberedPhotoColumns(t *testing.T) {
	actual := parseOneRow(t, Options{}, "image[10].url,image[2].url", "https://example.com/b,https://example.com/a")

	require.Equal(t, []string{"https://example.com/a", "https://example.com/b"}, actual.Rows[0].PhotoURLs)
}

func TestMergeFieldsKeepsStoredValue(t *testing.T) {
	stored := api.VehicleFields{StockNumber: "00710", Model: new("EcoSport"), Drivetrain: new("Four Wheel Drive"), Mileage: new(10)}
	for name, imported := range map[string]api.VehicleFields{
		"for an empty cell":            {},
		"for another letter case":      {Model: new("Ecosport")},
		"for a synonym":                {Drivetrain: new("4WD")},
		"for zeros that Excel dropped": {StockNumber: "710"},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, stored, MergeFields(stored, imported, nil))
		})
	}
}

func TestMergeFieldsTakesMileageZero(t *testing.T) {
	actual := MergeFields(api.VehicleFields{Mileage: new(10)}, api.VehicleFields{Mileage: new(0)}, nil)

	require.Equal(t, new(0), actual.Mileage)
}

func exportFields(t *testing.T, fields api.VehicleFields) string {
	t.Helper()
	var content bytes.Buffer
	writer := NewWriter(&content, location.Disclaimers, api.RoleAdmin)
	require.NoError(t, writer.WriteHeader())
	require.NoError(t, writer.WriteVehicle(api.Vehicle{VehicleState: api.VehicleState{VIN: firstVIN}, VehicleFields: fields}, nil))
	require.NoError(t, writer.Flush())
	return content.String()
}

func TestExportOfEveryFieldParsesBack(t *testing.T) {
	expected := api.VehicleFields{
		StockNumber: "00710", StockDate: "2026-12-13", Condition: "certified", Year: new(2003), Make: new("Honda"),
		Model: new("Accord"), Trim: new("EX-V6"), Body: new("Coupe"), Engine: new("3.0L V6"), Drivetrain: new("FWD"),
		Transmission: new("5-speed automatic"), Fuel: new("Gasoline"), ExtColor: new("Café"), IntColor: new("Tan"),
		Mileage: new(0), ListPrice: new(money.Cents(999950)), MSRP: newPrice(26000), DealerCost: newPrice(7000),
		SpecialPrice: newPrice(9000), SpecialStart: new(calendar.Date("2027-01-02")), SpecialEnd: new(calendar.Date("2027-02-01")),
		DisclaimerIDs: database.UUIDList{disclaimerID}, DisclaimerText: new("+ tax"),
		Description: new("- 18\" wheels, two keys\n- Inspected"), InternalNote: new("=1+1"),
	}

	actual := parseLines(t, Options{}, exportFields(t, expected)).Rows[0]

	require.Equal(t, Row{Number: 2, VIN: firstVIN, Fields: expected}, actual)
}

func TestExportEscapesFormula(t *testing.T) {
	require.Contains(t, exportFields(t, api.VehicleFields{Trim: new("=1+1")}), ",'=1+1,")
}

func FuzzParseReturnsStorableRowsOrRefusal(f *testing.F) {
	f.Add([]byte("VIN,Price,Miles,Age,Photos\n" + firstVIN + ",\"$1,000\",5 km,3,https://example.com/a|https://example.com/b"))
	f.Add([]byte("title\nVIN;Date In;Co\x00lor\n\x00\xFF;31/01/25;\"open"))
	f.Fuzz(func(t *testing.T, content []byte) {
		file, err := Parse(content, Options{PricesIncludeDocFee: true}, location, today)
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
			return
		}
		encoded, err := json.Marshal(file)
		require.NoError(t, err)
		require.NotContains(t, strings.ReplaceAll(string(encoded), `\\`, ""), `\u0000`)
	})
}
