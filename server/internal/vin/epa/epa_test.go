package epa_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lotside/internal/testutil"
	"lotside/internal/vin/epa"
)

const header = "id,year,make,model,baseModel,displ,drive,trany\n"

var ridge = epa.Model{Year: 2021, Make: "EXEMPLAR", Name: "Ridge", DisplacementLiters: 2.487}

func importRows(t *testing.T, db *gorm.DB, rows ...string) {
	t.Helper()
	_, err := epa.ImportVehicles(t.Context(), db, strings.NewReader(header+strings.Join(rows, "\n")))
	require.NoError(t, err)
}

func completeRidge(t *testing.T, db *gorm.DB, known epa.Powertrain) epa.Powertrain {
	t.Helper()
	powertrain, err := epa.CompletePowertrain(t.Context(), db, ridge, known)
	require.NoError(t, err)
	return powertrain
}

const (
	frontAutomatic = "1,2021,Exemplar,Ridge,Ridge,2.5,Front-Wheel Drive,Automatic (S8)"
	allWheelManual = "2,2021,Exemplar,Ridge AWD,Other,2.5,All-Wheel Drive,Manual 6-spd"
	frontCVT       = "3,2021,Exemplar,Ridge Hybrid,Ridge,2.5,Front-Wheel Drive,Automatic (AV-S6)"
	largerEngine   = "4,2021,Exemplar,Ridge,Ridge,3.5,Rear-Wheel Drive,Manual 6-spd"
)

func TestCompletePowertrain(t *testing.T) {
	db := testutil.NewResources(t).DB
	for _, testCase := range []struct {
		name            string
		rows            []string
		known, expected epa.Powertrain
	}{
		{
			name: "ignores another displacement", rows: []string{frontAutomatic, largerEngine},
			expected: epa.Powertrain{Drivetrain: "FWD", TransmissionStyle: "Automatic", GearCount: 8},
		},
		{name: "fills nothing when variants disagree", rows: []string{frontAutomatic, allWheelManual}},
		{
			name: "counts no simulated gears of a CVT", rows: []string{frontCVT},
			expected: epa.Powertrain{Drivetrain: "FWD", TransmissionStyle: "CVT"},
		},
		{
			name: "calls a mix of automatics and CVTs automatic", rows: []string{frontCVT, frontAutomatic},
			expected: epa.Powertrain{Drivetrain: "FWD", TransmissionStyle: "Automatic"},
		},
		{
			name: "resolves 2WD from the two-wheel-drive variants", rows: []string{frontAutomatic, allWheelManual},
			known:    epa.Powertrain{Drivetrain: "2WD"},
			expected: epa.Powertrain{Drivetrain: "FWD", TransmissionStyle: "Automatic", GearCount: 8},
		},
		{
			name: "keeps a known drivetrain", rows: []string{allWheelManual},
			known:    epa.Powertrain{Drivetrain: "4WD"},
			expected: epa.Powertrain{Drivetrain: "4WD", TransmissionStyle: "Manual", GearCount: 6},
		},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			importRows(t, db, testCase.rows...)

			require.Equal(t, testCase.expected, completeRidge(t, db, testCase.known))
		})
	}
}

func TestImportVehiclesKeepsStoredRowsAfterBadFile(t *testing.T) {
	db := testutil.NewResources(t).DB
	importRows(t, db, frontAutomatic)
	for expectedMessage, content := range map[string]string{
		`no column "baseModel"`: "year,make,model\n2021,Exemplar,Ridge",
		"line 2: parse year":    header + "1,soon,Exemplar,Ridge,Ridge,2.5,,",
		"CSV has no rows":       header,
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			_, err := epa.ImportVehicles(t.Context(), db, strings.NewReader(content))

			require.ErrorContains(t, err, expectedMessage)
			require.Equal(t, "FWD", completeRidge(t, db, epa.Powertrain{}).Drivetrain)
		})
	}
}
