package vin

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lotside/internal/vin/vpic"
)

type descriptionCase struct {
	record   vpic.Record
	expected string
}

func assertDescriptions(t *testing.T, describe func(vpic.Record) string, cases []descriptionCase) {
	t.Helper()
	for _, testCase := range cases {
		assert.Equal(t, testCase.expected, describe(testCase.record), "%+v", testCase.record)
	}
}

func TestDescribeModelTidiesNames(t *testing.T) {
	assertDescriptions(t, describeModel, []descriptionCase{
		{vpic.Record{Model: "GR COROLLA"}, "GR Corolla"},
		{vpic.Record{Model: "RAV4 Prime (PHEV)"}, "RAV4 Prime"},
		{vpic.Record{Model: "FLHX", Body: "Motorcycle - Cruiser"}, "FLHX"},
	})
}

func TestDescribeBodyUsesDealerTerms(t *testing.T) {
	assertDescriptions(t, describeBody, []descriptionCase{
		{vpic.Record{Body: "Sport Utility Vehicle (SUV)/Multi-Purpose Vehicle (MPV)"}, "SUV"},
		{vpic.Record{Body: "Sedan/Saloon"}, "Sedan"},
		{vpic.Record{Body: "Pickup", Cab: "Crew/Super Crew/Crew Max"}, "Crew cab pickup"},
		{vpic.Record{Body: "Incomplete - Chassis Cab (Single Cab)", Cab: "Regular"}, "Chassis cab"},
		{vpic.Record{Body: "Incomplete"}, ""},
	})
}

func TestDescribeEngineStatesOnlyKnownParts(t *testing.T) {
	assertDescriptions(t, describeEngine, []descriptionCase{
		{vpic.Record{DisplacementLiters: 1.998, CylinderCount: 4, EngineConfiguration: "In-Line", HasTurbo: true}, "2.0L I4 Turbo"},
		{vpic.Record{DisplacementLiters: 2.5, CylinderCount: 4, EngineConfiguration: "Horizontally opposed (boxer)"}, "2.5L H4"},
		{vpic.Record{DisplacementLiters: 3, CylinderCount: 6}, "3.0L 6-cylinder"},
		{vpic.Record{PrimaryFuel: "Electric"}, "Electric"},
		{vpic.Record{HasTurbo: true}, ""},
	})
}

func TestDescribeFuelCombinesFuelsWithElectrification(t *testing.T) {
	assertDescriptions(t, describeFuel, []descriptionCase{
		{vpic.Record{PrimaryFuel: "Electric", Electrification: "PHEV (Plug-in Hybrid Electric Vehicle)"}, "Plug-in hybrid"},
		{vpic.Record{PrimaryFuel: "Gasoline", Electrification: "HEV (Hybrid Electric Vehicle) - Level Unknown"}, "Hybrid"},
		{vpic.Record{PrimaryFuel: "Electric", SecondaryFuel: "Gasoline"}, "Hybrid"},
		{vpic.Record{PrimaryFuel: "Gasoline", SecondaryFuel: "Electric", Electrification: "Mild HEV (Hybrid Electric Vehicle)"}, "Gasoline"},
		{vpic.Record{PrimaryFuel: "Gasoline", SecondaryFuel: "Ethanol (E85)"}, "Flex fuel"},
	})
}

func TestGetPowertrainGuessesNoDrivetrain(t *testing.T) {
	assertDescriptions(t, func(record vpic.Record) string { return getPowertrain(record).Drivetrain }, []descriptionCase{
		{vpic.Record{Drive: "4WD/4-Wheel Drive/4x4"}, "4WD"},
		{vpic.Record{Drive: "4x2"}, "2WD"},
		{vpic.Record{Drive: "2WD/4WD"}, ""},
	})
}

func TestDescribeTrimReturnsSingleTrim(t *testing.T) {
	getTrim := func(record vpic.Record) string {
		trim, _ := describeTrim(record)
		return trim
	}
	assertDescriptions(t, getTrim, []descriptionCase{
		{vpic.Record{Trim: "LT (1LT)"}, "LT"},
		{vpic.Record{Trim: "R/T Scat Pack"}, "R/T Scat Pack"},
		{vpic.Record{Trim: "EX w/Navigation"}, "EX w/Navigation"},
		{vpic.Record{Trim: "Middle-low level"}, ""},
		{vpic.Record{Trim: "LT", Series: "1500 (1/2 Ton)", Body: "Pickup"}, "1500 LT"},
		{vpic.Record{Trim: "Laramie", Series: "2500", Model: "2500"}, "Laramie"},
		{vpic.Record{Series: "MCV30L"}, ""},
	})
}

func TestDescribeTrimSplitsAlternatives(t *testing.T) {
	for text, expected := range map[string][]string{
		"Base, SXT": {"Base", "SXT"},
		"L/LE":      {"L", "LE"},
		"SXT / R/T": {"SXT", "R/T"},
	} {
		_, actual := describeTrim(vpic.Record{Trim: text})
		assert.Equal(t, expected, actual)
	}
}
