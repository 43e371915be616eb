// Package vocabulary translates the vehicle terms of NHTSA, EPA and other dealer systems into the
// words that Lotside shows.
package vocabulary

import (
	"cmp"
	"strings"
	"unicode"
)

// The drivetrains. TwoWheelDrive does not say which axle is driven.
const (
	FrontWheelDrive = "FWD"
	RearWheelDrive  = "RWD"
	AllWheelDrive   = "AWD"
	FourWheelDrive  = "4WD"
	TwoWheelDrive   = "2WD"
)

// The fuels that other packages' rules refer to.
const (
	Gasoline     = "Gasoline"
	Electric     = "Electric"
	Hybrid       = "Hybrid"
	PlugInHybrid = "Plug-in hybrid"
	FlexFuel     = "Flex fuel"
	Hydrogen     = "Hydrogen"
)

// Pickup is the body whose name can take a cab type.
const Pickup = "Pickup"

// Synonyms maps the folded form of each spelling to the term that it means.
type Synonyms map[string]string

// NewSynonyms indexes spellingsByTerm. Each term is also a spelling of itself.
func NewSynonyms(spellingsByTerm map[string][]string) Synonyms {
	synonyms := Synonyms{}
	for term, spellings := range spellingsByTerm {
		synonyms[FoldName(term)] = term
		for _, spelling := range spellings {
			synonyms[FoldName(spelling)] = term
		}
	}
	return synonyms
}

// NewSpellings indexes terms that have no synonyms, to find their letter case.
func NewSpellings(terms ...string) Synonyms {
	synonyms := Synonyms{}
	for _, term := range terms {
		synonyms[FoldName(term)] = term
	}
	return synonyms
}

// TranslateName returns the term that name spells, or else name with its case restored.
func (synonyms Synonyms) TranslateName(name string) string {
	return cmp.Or(synonyms.FindTerm(name), RestoreCase(name))
}

// FindTerm returns the term that the whole of text spells, or "".
func (synonyms Synonyms) FindTerm(text string) string {
	return synonyms[FoldName(text)]
}

// FoldName returns the letters and digits of name in lower case, for comparisons.
func FoldName(name string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, name)
}

// Drivetrains translates drive types.
var Drivetrains = NewSynonyms(map[string][]string{
	FrontWheelDrive: {"Front-Wheel Drive"},
	RearWheelDrive:  {"Rear-Wheel Drive"},
	AllWheelDrive:   {"All-Wheel Drive"},
	FourWheelDrive:  {"Four-Wheel Drive", "4-Wheel Drive", "Part-time 4-Wheel Drive", "4x4"},
	TwoWheelDrive:   {"Two-Wheel Drive", "2-Wheel Drive", "4x2"},
})

// Fuels translates fuel types and electrification levels.
var Fuels = NewSynonyms(map[string][]string{
	Gasoline:      {"G", "Gas", "Gasoline Fuel", "Unleaded"},
	Electric:      {"BEV", "EV", "Electric Fuel System"},
	Hybrid:        {"HEV", "Strong HEV", "Hybrid Fuel", "Gas/Electric Hybrid"},
	PlugInHybrid:  {"PHEV", "Plug-In Electric/Gas"},
	FlexFuel:      {"Flex", "Ethanol", "Flexible Fuel Vehicle", "Flex Fuel Capability"},
	Hydrogen:      {"FCEV", "Fuel Cell", "Compressed Hydrogen"},
	"Diesel":      {"D", "Diesel Fuel"},
	"Natural gas": {"CNG", "Compressed Natural Gas", "Liquefied Natural Gas"},
	"Propane":     {"Liquefied Petroleum Gas"},
})

// Bodies translates body styles.
var Bodies = NewSynonyms(map[string][]string{
	"SUV":                 {"Sport Utility", "Sport Utility Vehicle", "Crossover Utility Vehicle", "2D Sport Utility", "4D Sport Utility"},
	"Sedan":               {"4D Sedan", "4dr Sedan"},
	"Coupe":               {"2D Coupe", "2dr Coupe"},
	"Convertible":         {"Roadster", "2D Convertible"},
	"Hatchback":           {"2D Hatchback", "3D Hatchback", "4D Hatchback", "5D Hatchback"},
	"Wagon":               {"Station Wagon", "4D Wagon"},
	"Minivan":             {"Mini-van, Passenger"},
	"Van":                 {"Step Van"},
	"Cargo van":           {"3D Cargo Van", "Full-size Cargo Van"},
	Pickup:                {"Pickup Truck", "Sport Utility Truck"},
	"Crew cab pickup":     {"4D Crew Cab", "4D SuperCrew", "4D CrewMax"},
	"Regular cab pickup":  {"2D Standard Cab"},
	"Extended cab pickup": {"4D Double Cab", "4D Quad Cab", "4D Extended Cab"},
	"Truck":               {"Truck-Tractor"},
	"Chassis cab":         {"Incomplete - Chassis Cab"},
	"Cutaway":             {"Incomplete - Cutaway"},
	"Bus":                 {"Bus - School Bus"},
	"Limousine":           {},
	"Motorhome":           {},
	"Trailer":             {},
})
