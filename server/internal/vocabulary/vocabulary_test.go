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
