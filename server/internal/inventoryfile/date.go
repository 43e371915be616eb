package inventoryfile

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"lotside/internal/calendar"
)

const (
	monthCount     = 12
	maxDaysInStock = 36_500
)

var (
	timeOfDayPattern = regexp.MustCompile(`(?i),?[T ]\d\d?:\d\d.*$`)
	// slashDatePattern matches the dates whose order of month and day is a convention.
	slashDatePattern = regexp.MustCompile(`^(\d\d?)[/-](\d\d?)[/-]\d{2,4}\b`)
	// serialDatePattern matches a spreadsheet's day numbers for the years 1982 to 2064.
	serialDatePattern = regexp.MustCompile(`^([3-5]\d{4})(\.\d+)?$`)
	serialDateEpoch   = time.Date(1899, time.December, 30, 0, 0, 0, 0, time.UTC)
	dayUnitPattern    = regexp.MustCompile(`(?i) ?d(ays?)?$`)

	// dateLayouts apply after dateSeparatorReplacer. 05.06.2025 is left out: most of those who
	// write points put the day first.
	dateLayouts = []string{
		"2006 1 2", "1 2 2006", "1 2 06", "20060102", "2006.1.2", "Jan 2 2006", "January 2 2006",
		"2 Jan 2006", "2 Jan 06", "2 January 2006", "Monday January 2 2006", "Mon Jan 2 2006",
	}
	dateSeparatorReplacer = strings.NewReplacer("/", " ", "-", " ", ",", " ", ". ", " ")
)

// parseDate reads a slash date month first, and ignores a time of day.
func parseDate(text string) (calendar.Date, *cellError) {
	if match := serialDatePattern.FindStringSubmatch(text); match != nil {
		dayCount, _ := strconv.Atoi(match[1])
		return calendar.FromTime(serialDateEpoch.AddDate(0, 0, dayCount)), nil
	}
	dateText := collapseSpaces(dateSeparatorReplacer.Replace(timeOfDayPattern.ReplaceAllString(text, "")))
	for _, layout := range dateLayouts {
		if parsed, err := time.Parse(layout, dateText); err == nil && calendar.FromTime(parsed).IsValid() {
			return calendar.FromTime(parsed), nil
		}
	}
	return "", newCellError("invalid", text, "isn't a date. Write it like 03/31/2027 or 2027-03-31.")
}

func isDayFirstDate(text string) bool {
	match := slashDatePattern.FindStringSubmatch(text)
	if match == nil {
		return false
	}
	first, _ := strconv.Atoi(match[1])
	second, _ := strconv.Atoi(match[2])
	return first > monthCount && second <= monthCount
}

// parseAge returns the date that lies text's number of days before today.
func parseAge(text string, today calendar.Date) (calendar.Date, *cellError) {
	dayCount, err := parseWholeNumber(dayUnitPattern.ReplaceAllString(text, ""))
	if err != nil || dayCount > maxDaysInStock {
		return "", newCellError("invalid", text, "isn't a number of days in stock.")
	}
	midnight, _ := time.Parse(time.DateOnly, string(today))
	return calendar.FromTime(midnight.AddDate(0, 0, -dayCount)), nil
}
