package inventory

import (
	"cmp"
	"context"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
)

const (
	// initialStockNumber precedes the first number of a location that has no numbering yet.
	initialStockNumber = "1000"
	// counterPattern matches the last number of a stock number, and a suffix such as the A that
	// marks a trade-in. Go and PostgreSQL both read it.
	counterPattern = `([0-9]{1,18})[^0-9]*$`
	// stockNumberPattern captures a prefix and a counter.
	stockNumberPattern = `^(|.*[^0-9])` + counterPattern
)

var stockNumberRegexp = regexp.MustCompile("(?s)" + stockNumberPattern)

// stockSeries is the stock numbers that share a prefix, such as P0041 and P0042.
type stockSeries struct {
	prefix      string
	digitCount  int
	lastCounter int64
}

// stockNumbering continues a location's numbering. It remembers each series that it has loaded,
// so that a batch does not scan the location for every row.
type stockNumbering struct {
	db                *gorm.DB
	locationID        uuid.UUID
	seriesByCondition map[api.Condition]*stockSeries
}

// SuggestStockNumber returns the number that a new vehicle of condition would be assigned.
func (service *Service) SuggestStockNumber(ctx context.Context, actor access.Actor, locationID uuid.UUID, condition api.Condition) (api.StockNumberSuggestion, error) {
	if _, err := actor.RequireMember(locationID); err != nil {
		return api.StockNumberSuggestion{}, err
	}
	numbering := stockNumbering{db: service.db.WithContext(ctx), locationID: locationID}
	stockNumber, err := numbering.suggestNumber(cmp.Or(condition, api.ConditionUsed))
	return api.StockNumberSuggestion{StockNumber: stockNumber}, err
}

func (numbering *stockNumbering) suggestNumber(condition api.Condition) (string, error) {
	if numbering.seriesByCondition == nil {
		numbering.seriesByCondition = map[api.Condition]*stockSeries{}
	}
	if numbering.seriesByCondition[condition] == nil {
		series, err := numbering.loadSeries(condition)
		if err != nil {
			return "", fmt.Errorf("load stock numbers of location %s: %w", numbering.locationID, err)
		}
		numbering.seriesByCondition[condition] = &series
	}
	series := numbering.seriesByCondition[condition]
	return fmt.Sprintf("%s%0*d", series.prefix, series.digitCount, series.lastCounter+1), nil
}

// recordNumber keeps the loaded series ahead of a stock number that is being saved.
func (numbering *stockNumbering) recordNumber(stockNumber string) {
	saved := parseStockNumber(stockNumber)
	for _, series := range numbering.seriesByCondition {
		if strings.EqualFold(series.prefix, saved.prefix) {
			series.lastCounter = max(series.lastCounter, saved.lastCounter)
		}
	}
}

// loadSeries returns the series of the vehicle that came into stock last, where one that was
// entered with a future date ranks below the others. Many stores number new and used vehicles
// apart, so a vehicle of the same kind as condition is preferred.
func (numbering *stockNumbering) loadSeries(condition api.Condition) (stockSeries, error) {
	vehicles := numbering.db.Model(&api.Vehicle{}).Where("location_id = ?", numbering.locationID).Session(&gorm.Session{})
	newest := vehicles.Select("stock_number").Where("stock_number ~ ?", stockNumberPattern).
		Order("stock_date > created_at + interval '1 day', stock_date DESC, created_at DESC").Limit(1).Session(&gorm.Session{})
	newestOfSameKind := newest.Where("(condition = 'new') = ?", condition == api.ConditionNew)

	var newestNumber string
	err := numbering.db.Raw("SELECT coalesce((?), (?), ?)", newestOfSameKind, newest, initialStockNumber).Scan(&newestNumber).Error
	if err != nil {
		return stockSeries{}, err
	}
	series := parseStockNumber(newestNumber)
	seriesPattern := "(?i)^" + regexp.QuoteMeta(series.prefix) + counterPattern
	err = vehicles.Select("greatest(max(substring(stock_number, ?::text)::bigint), ?)", seriesPattern, series.lastCounter).
		Scan(&series.lastCounter).Error
	return series, err
}

// parseStockNumber returns the zero value for a stock number that has no counter.
func parseStockNumber(stockNumber string) stockSeries {
	match := stockNumberRegexp.FindStringSubmatch(stockNumber)
	if match == nil {
		return stockSeries{}
	}
	// counterPattern admits only numbers that fit an int64.
	counter, _ := strconv.ParseInt(match[2], 10, 64)
	return stockSeries{prefix: match[1], digitCount: len(match[2]), lastCounter: counter}
}
