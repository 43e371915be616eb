package vpic

import (
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"
)

const (
	vehicleTypeCar   = 2
	vehicleTypeTruck = 3
	vehicleTypeMPV   = 7
	truckTypeLight   = 1

	// yearCodes are the values of position 10, from firstCodedYear. They repeat every 30 years.
	yearCodes      = "ABCDEFGHJKLMNPRSTVWXY123456789"
	firstCodedYear = 2010
	maxYearsAhead  = 2
)

// manufacturer is the row of a world manufacturer identifier (WMI).
type manufacturer struct {
	ID            int
	VehicleTypeID int
	TruckTypeID   int
}

// findManufacturer returns a manufacturer with ID 0 when vPIC does not know the WMI of vin.
func findManufacturer(db *gorm.DB, vin string) (manufacturer, error) {
	var found manufacturer
	err := db.Raw(`SELECT id, vehicletypeid AS vehicle_type_id, trucktypeid AS truck_type_id
		FROM vpic.wmi WHERE wmi = ?`, getWMI(vin)).Scan(&found).Error
	if err != nil {
		return found, fmt.Errorf("load WMI %s: %w", getWMI(vin), err)
	}
	return found, nil
}

// getWMI returns positions 1-3, with positions 12-14 for a small manufacturer.
func getWMI(vin string) string {
	if vin[2] == '9' {
		return vin[:3] + vin[11:14]
	}
	return vin[:3]
}

func (maker manufacturer) makesLightVehicles() bool {
	return maker.VehicleTypeID == vehicleTypeCar || maker.VehicleTypeID == vehicleTypeMPV ||
		maker.VehicleTypeID == vehicleTypeTruck && maker.TruckTypeID == truckTypeLight
}

// listCandidateYears returns the model years that vin can have, the likelier first. A light
// vehicle marks the earlier 30-year cycle with a digit at position 7.
func listCandidateYears(vin string, isLightVehicle bool, currentYear int) []int {
	codeIndex := strings.IndexByte(yearCodes, vin[9])
	if codeIndex < 0 {
		return nil
	}
	laterYear := firstCodedYear + codeIndex
	years := []int{laterYear, laterYear - len(yearCodes)}
	if isLightVehicle && vin[6] <= '9' {
		slices.Reverse(years)
	}
	return slices.DeleteFunc(years, func(year int) bool { return year > currentYear+maxYearsAhead })
}
