package vin

import (
	"fmt"
	"strings"

	"lotside/internal/api"
	"lotside/internal/vin/epa"
	"lotside/internal/vin/vpic"
	"lotside/internal/vocabulary"
)

const motorcycle = "Motorcycle"

var (
	pickupBodiesByCab = vocabulary.NewSynonyms(map[string][]string{
		"Regular cab pickup":  {"Regular"},
		"Extended cab pickup": {"Extra"},
		"Crew cab pickup":     {"Crew", "Mega"},
	})
	cylinderLayouts = vocabulary.NewSynonyms(map[string][]string{
		"I": {"In-Line"},
		"V": {"V-Shaped"},
		"W": {"W Shaped"},
		"H": {"Horizontally opposed"},
	})
)

// describeVehicle puts record and powertrain in a dealer's words.
func describeVehicle(vin string, record vpic.Record, powertrain epa.Powertrain) api.DecodedVIN {
	trim, trimOptions := describeTrim(record)
	return api.DecodedVIN{
		VIN:          vin,
		Year:         omitZero(record.Year),
		Make:         omitZero(vocabulary.FormatMake(record.Make)),
		Model:        omitZero(describeModel(record)),
		Trim:         omitZero(trim),
		TrimOptions:  trimOptions,
		Body:         omitZero(describeBody(record)),
		Engine:       omitZero(describeEngine(record)),
		Drivetrain:   omitZero(powertrain.Drivetrain),
		Transmission: omitZero(vocabulary.FormatTransmission(powertrain.TransmissionStyle, powertrain.GearCount)),
		Fuel:         omitZero(describeFuel(record)),
	}
}

func getPowertrain(record vpic.Record) epa.Powertrain {
	powertrain := epa.Powertrain{
		TransmissionStyle: translateName(vocabulary.TransmissionStyles, record.Transmission),
		GearCount:         record.GearCount,
	}
	// This one name lists alternatives, where the others list synonyms.
	if record.Drive != "2WD/4WD" {
		powertrain.Drivetrain = translateName(vocabulary.Drivetrains, record.Drive)
	}
	return powertrain
}

// describeModel tidies names such as "PRIUS" and "Prius Prime (PHEV)". A motorcycle's capitals
// are a code, not a word.
func describeModel(record vpic.Record) string {
	if describeBody(record) == motorcycle {
		return record.Model
	}
	return vocabulary.FormatModelName(strings.TrimSuffix(record.Model, " (PHEV)"))
}

func describeBody(record vpic.Record) string {
	if strings.HasPrefix(record.Body, motorcycle) {
		return motorcycle
	}
	body := translateName(vocabulary.Bodies, record.Body)
	if bodyWithCab := translateName(pickupBodiesByCab, record.Cab); body == vocabulary.Pickup && bodyWithCab != "" {
		return bodyWithCab
	}
	return body
}

// describeEngine returns a text such as "2.0L I4 Turbo".
func describeEngine(record vpic.Record) string {
	if describeFuel(record) == vocabulary.Electric {
		return vocabulary.Electric
	}
	var parts []string
	if record.DisplacementLiters > 0 {
		parts = append(parts, fmt.Sprintf("%.1fL", record.DisplacementLiters))
	}
	if record.CylinderCount > 0 {
		parts = append(parts, describeCylinders(record))
	}
	if record.HasTurbo && len(parts) > 0 {
		parts = append(parts, "Turbo")
	}
	return strings.Join(parts, " ")
}

func describeCylinders(record vpic.Record) string {
	if layout := translateName(cylinderLayouts, record.EngineConfiguration); layout != "" {
		return fmt.Sprintf("%s%d", layout, record.CylinderCount)
	}
	return fmt.Sprintf("%d-cylinder", record.CylinderCount)
}

// describeFuel reads the electrification level first, because vPIC gives many plug-in hybrids the
// primary fuel "Electric". A mild hybrid is sold by the fuel that it burns.
func describeFuel(record vpic.Record) string {
	if fuel := translateName(vocabulary.Fuels, record.Electrification); fuel != "" {
		return fuel
	}
	primary := translateName(vocabulary.Fuels, record.PrimaryFuel)
	secondary := translateName(vocabulary.Fuels, record.SecondaryFuel)
	if primary == vocabulary.Electric && secondary != "" {
		primary, secondary = secondary, primary
	}
	switch {
	case primary == vocabulary.Gasoline && secondary == vocabulary.Electric && record.Electrification == "":
		return vocabulary.Hybrid
	case secondary == vocabulary.FlexFuel:
		return vocabulary.FlexFuel
	default:
		return primary
	}
}

// translateName looks up the start of a vPIC name such as "Sport Utility Vehicle [SUV]/Multipurpose
// Vehicle [MPV]". NHTSA rewords what follows the start from one release to the next.
func translateName(synonyms vocabulary.Synonyms, name string) string {
	if endIndex := strings.IndexAny(name, "/(["); endIndex >= 0 {
		name = name[:endIndex]
	}
	return synonyms.FindTerm(name)
}

func omitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}
