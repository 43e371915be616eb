package vpic

import (
	"fmt"

	"gorm.io/gorm"
)

// patternQuery orders rows by precedence. Its LIKE compares only the part of a key before the
// first class, which keeps most rows in the database; matchKey decides.
const patternQuery = `
	SELECT pattern.keys AS key, pattern.elementid AS element_id, trim(pattern.attributeid) AS value
	FROM vpic.wmi_vinschema AS link
	JOIN vpic.vinschema ON vinschema.id = link.vinschemaid AND vinschema.tobeqced IS NOT TRUE
	JOIN vpic.pattern ON pattern.vinschemaid = link.vinschemaid
	WHERE link.wmiid = @wmiID AND link.yearfrom <= @year AND (link.yearto IS NULL OR link.yearto >= @year)
		AND @descriptor LIKE replace(split_part(pattern.keys, '[', 1), '*', '_') || '%'
	ORDER BY link.yearfrom DESC, coalesce(pattern.updatedon, pattern.createdon) DESC NULLS LAST,
		length(replace(pattern.keys, '*', '')), pattern.id`

// matchPatterns returns the values that vin encodes if its model year is year.
func matchPatterns(db *gorm.DB, wmiID, year int, vin string) (attributeSet, error) {
	descriptor := buildDescriptor(vin)
	var patterns []struct {
		Key       string
		ElementID int
		Value     string
	}
	err := db.Raw(patternQuery, map[string]any{"wmiID": wmiID, "year": year, "descriptor": descriptor}).Scan(&patterns).Error
	if err != nil {
		return nil, fmt.Errorf("load patterns of WMI %d for %d: %w", wmiID, year, err)
	}
	values := attributeSet{}
	for _, pattern := range patterns {
		if values[pattern.ElementID] == "" && matchKey(pattern.Key, descriptor) {
			values[pattern.ElementID] = pattern.Value
		}
	}
	return values, nil
}

// yearMatch is the result of reading a VIN as one model year.
type yearMatch struct {
	year   int
	values attributeSet
}

func (match yearMatch) hasModel() bool {
	return match.values[elementModel] != ""
}

// findBestYearMatch prefers a year that yields a model. Between equals, a light vehicle has the
// year that position 7 indicates, and any other vehicle the year with more values.
func findBestYearMatch(db *gorm.DB, maker manufacturer, vin string, currentYear int) (yearMatch, error) {
	isLightVehicle := maker.makesLightVehicles()
	best := yearMatch{values: attributeSet{}}
	for index, year := range listCandidateYears(vin, isLightVehicle, currentYear) {
		values, err := matchPatterns(db, maker.ID, year, vin)
		if err != nil {
			return best, err
		}
		match := yearMatch{year: year, values: values}
		if isLightVehicle && match.hasModel() {
			return match, nil
		}
		addsModel := match.hasModel() && !best.hasModel()
		addsValues := !isLightVehicle && match.hasModel() == best.hasModel() && len(values) > len(best.values)
		if index == 0 || addsModel || addsValues {
			best = match
		}
	}
	return best, nil
}
