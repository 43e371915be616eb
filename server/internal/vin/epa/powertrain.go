// Package epa completes drivetrains and transmissions from the EPA's fuel economy data.
package epa

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"lotside/internal/vocabulary"
)

// displacementToleranceLiters covers EPA's rounding to one decimal.
const displacementToleranceLiters = 0.06

// Model names the vehicles to look up. DisplacementLiters is 0 when unknown.
type Model struct {
	Year               int
	Make               string
	Name               string
	DisplacementLiters float64
}

// Powertrain holds terms of package vocabulary. An unknown value is the zero value.
type Powertrain struct {
	Drivetrain        string
	TransmissionStyle string
	GearCount         int
}

type epaVehicle struct {
	Year               int
	MakeKey            string
	ModelKey           string
	BaseModelKey       string
	DisplacementLiters float64
	Powertrain
}

// CompletePowertrain fills each gap in known on which all of EPA's variants of model agree.
// Variants that contradict known do not count.
func CompletePowertrain(ctx context.Context, db *gorm.DB, model Model, known Powertrain) (Powertrain, error) {
	if model.Name == "" || known.isComplete() {
		return known, nil
	}
	variants, err := listVariants(db.WithContext(ctx), model)
	if err != nil {
		return known, err
	}
	variants = slices.DeleteFunc(variants, known.contradicts)
	if len(variants) == 0 {
		return known, nil
	}
	common := variants[0]
	for _, variant := range variants[1:] {
		common.Drivetrain = keepIfEqual(common.Drivetrain, variant.Drivetrain)
		common.TransmissionStyle = findCommonStyle(common.TransmissionStyle, variant.TransmissionStyle)
		common.GearCount = keepIfEqual(common.GearCount, variant.GearCount)
	}
	if !known.hasExactDrivetrain() {
		known.Drivetrain = cmp.Or(common.Drivetrain, known.Drivetrain)
	}
	known.TransmissionStyle = cmp.Or(known.TransmissionStyle, common.TransmissionStyle)
	known.GearCount = cmp.Or(known.GearCount, common.GearCount)
	return known, nil
}

// listVariants matches a model by prefix too, because EPA appends to names: "Camry AWD LE/SE". It
// also leaves the make out of them: the Mazda3 is "3".
func listVariants(db *gorm.DB, model Model) ([]Powertrain, error) {
	makeKey, modelKey := vocabulary.FoldName(model.Make), vocabulary.FoldName(model.Name)
	modelKey = cmp.Or(strings.TrimPrefix(modelKey, makeKey), modelKey)
	query := db.Model(&epaVehicle{}).
		Where("make_key = ? AND year = ?", makeKey, model.Year).
		Where("base_model_key = ? OR starts_with(model_key, ?)", modelKey, modelKey)
	if model.DisplacementLiters > 0 {
		query = query.Where("abs(displacement_liters - ?) < ?", model.DisplacementLiters, displacementToleranceLiters)
	}
	var variants []Powertrain
	if err := query.Find(&variants).Error; err != nil {
		return nil, fmt.Errorf("load EPA rows of %d %s %s: %w", model.Year, model.Make, model.Name, err)
	}
	return variants, nil
}

func (powertrain Powertrain) hasExactDrivetrain() bool {
	return powertrain.Drivetrain != "" && powertrain.Drivetrain != vocabulary.TwoWheelDrive
}

func (powertrain Powertrain) isComplete() bool {
	hasGears := powertrain.GearCount > 0 || powertrain.TransmissionStyle == vocabulary.CVT
	return powertrain.hasExactDrivetrain() && powertrain.TransmissionStyle != "" && hasGears
}

// drivenWheelCounts lets AWD and 4WD agree, since NHTSA and EPA draw that line differently.
var drivenWheelCounts = map[string]int{
	vocabulary.TwoWheelDrive: 2, vocabulary.FrontWheelDrive: 2, vocabulary.RearWheelDrive: 2,
	vocabulary.AllWheelDrive: 4, vocabulary.FourWheelDrive: 4,
}

// transmissionFamilies counts a CVT as a kind of automatic.
var transmissionFamilies = map[string]string{
	vocabulary.Automatic: vocabulary.Automatic, vocabulary.CVT: vocabulary.Automatic,
	vocabulary.Manual: vocabulary.Manual,
}

func findCommonStyle(first, second string) string {
	return cmp.Or(keepIfEqual(first, second), keepIfEqual(transmissionFamilies[first], transmissionFamilies[second]))
}

func (powertrain Powertrain) contradicts(other Powertrain) bool {
	return areKnownAndDifferent(drivenWheelCounts[powertrain.Drivetrain], drivenWheelCounts[other.Drivetrain]) ||
		areKnownAndDifferent(transmissionFamilies[powertrain.TransmissionStyle], transmissionFamilies[other.TransmissionStyle])
}

func areKnownAndDifferent[Value comparable](first, second Value) bool {
	var unknown Value
	return first != unknown && second != unknown && first != second
}

func keepIfEqual[Value comparable](first, second Value) Value {
	if first == second {
		return first
	}
	var unknown Value
	return unknown
}
