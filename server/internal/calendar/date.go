// Package calendar represents dates that have no time of day.
package calendar

import (
	"database/sql/driver"
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's zone files.
)

// Date is a yyyy-MM-dd date. The comparison operators order dates chronologically.
type Date string

const minDate, maxDate Date = "1900-01-01", "2199-12-31"

// zonesByName avoids parsing a zone file on every request.
var zonesByName sync.Map

// FromTime returns the date of instant in instant's own time zone.
func FromTime(instant time.Time) Date {
	return Date(instant.Format(time.DateOnly))
}

// GetLocalDate returns the date of instant in the IANA zone timezone.
func GetLocalDate(instant time.Time, timezone string) (Date, error) {
	cached, _ := zonesByName.Load(timezone)
	zone, isCached := cached.(*time.Location)
	if !isCached {
		var err error
		if zone, err = time.LoadLocation(timezone); err != nil {
			return "", fmt.Errorf("load time zone %q: %w", timezone, err)
		}
		zonesByName.Store(timezone, zone)
	}
	return FromTime(instant.In(zone)), nil
}

// GetToday returns the current date in the IANA zone timezone.
func GetToday(timezone string) (Date, error) {
	return GetLocalDate(time.Now(), timezone)
}

// IsValid reports whether date exists and lies in the years 1900 to 2199.
func (date Date) IsValid() bool {
	_, err := time.Parse(time.DateOnly, string(date))
	return err == nil && date >= minDate && date <= maxDate
}

// Value implements driver.Valuer.
func (date Date) Value() (driver.Value, error) {
	return string(date), nil
}

// Scan implements sql.Scanner for a date column.
func (date *Date) Scan(source any) error {
	midnight, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("scan Date from %T", source)
	}
	*date = FromTime(midnight)
	return nil
}
