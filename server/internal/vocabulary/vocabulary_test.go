package vocabulary

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFormatMakeUsesManufacturersCapitalization(t *testing.T) {
	for name, expected := range map[string]string{
		"TOYOTA":        "Toyota",
		"land rover":    "Land Rover",
		"MERCEDES-BENZ": "Mercedes-Benz",
		"Bmw":           "BMW",
		"KIA":           "Kia",
		"MCLAREN":       "McLaren",
		"LondonCoach":   "LondonCoach",
	} {
		assert.Equal(t, expected, FormatMake(name))
	}
}

func TestFindTermIgnoresCaseAndPunctuation(t *testing.T) {
	assert.Equal(t, "4WD", Drivetrains.FindTerm("FOUR WHEEL DRIVE"))
}

func TestFindTermMatchesOnlyWholeText(t *testing.T) {
	assert.Empty(t, Drivetrains.FindTerm("4-Wheel or All-Wheel Drive"))
}

func TestRestoreCaseRewritesOnlyNamesInOneCase(t *testing.T) {
	for name, expected := range map[string]string{
		"BIG HORN 4X4 CREW CAB": "Big Horn 4x4 Crew Cab",
		"SANTA FE PHEV":         "Santa Fe PHEV",
		"HURACÁN":               "Huracán",
		"sel sport":             "SEL Sport",
		"E-TRON":                "e-tron",
		"330i":                  "330i",
		"IONIQ 5 Limited":       "IONIQ 5 Limited",
	} {
		assert.Equal(t, expected, RestoreCase(name))
	}
}

func TestTranslateTransmissionUsesDecodersWording(t *testing.T) {
	for name, expected := range map[string]string{
		"8 SPD AUTO":                         "8-speed automatic",
		"MANUAL":                             "Manual",
		"Continuously Variable Transmission": "CVT",
		"9-SPEED 948TE AUTOMATIC":            "9-Speed 948TE Automatic",
	} {
		assert.Equal(t, expected, TranslateTransmission(name))
	}
}
