package vpic

import (
	"strconv"
	"strings"
)

// The ids of vpic.element.
const (
	elementCab             = 4
	elementBody            = 5
	elementCylinders       = 9
	elementDisplacementCC  = 11
	elementDisplacementCI  = 12
	elementDisplacementL   = 13
	elementDrive           = 15
	elementEngineModel     = 18
	elementPrimaryFuel     = 24
	elementModel           = 28
	elementSeries          = 34
	elementTransmission    = 37
	elementTrim            = 38
	elementGearCount       = 63
	elementConfiguration   = 64
	elementSecondaryFuel   = 66
	elementElectrification = 126
	elementTurbo           = 135
)

// recordElementIDs are the elements that a Record is built from.
var recordElementIDs = []int{
	elementCab, elementBody, elementCylinders, elementDisplacementCC, elementDisplacementCI,
	elementDisplacementL, elementDrive, elementPrimaryFuel, elementSeries, elementTransmission, elementTrim,
	elementGearCount, elementConfiguration, elementSecondaryFuel, elementElectrification, elementTurbo,
}

const (
	cubicCentimetersPerLiter = 1000
	cubicInchesPerLiter      = 61.0237
)

// attribute is the value of one element: text, a number, or an id in the element's lookup table.
type attribute struct {
	ElementID int
	Value     string
}

// attributeSet maps an element's id to its value.
type attributeSet map[int]string

// fillGaps sets each element that has no value from its first entry in attributes.
func (set attributeSet) fillGaps(attributes []attribute) {
	for _, candidate := range attributes {
		if set[candidate.ElementID] == "" {
			set[candidate.ElementID] = candidate.Value
		}
	}
}

func (set attributeSet) containsAll(attributes []attribute) bool {
	for _, expected := range attributes {
		if !strings.EqualFold(set[expected.ElementID], expected.Value) {
			return false
		}
	}
	return true
}

// getNumber returns 0 for a value that is absent or not a number.
func (set attributeSet) getNumber(elementID int) float64 {
	number, _ := strconv.ParseFloat(set[elementID], 64)
	return number
}
