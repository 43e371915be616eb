package inventory

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/calendar"
	"lotside/internal/database"
)

const (
	defaultPageSize = 50
	// missingAmount is above every valid price and mileage, so a vehicle without one sorts last.
	missingAmount = math.MaxInt32
)

var errInvalidCursor = apperror.Malformed("The cursor is not one that this list returned.")

// sortOrder orders vehicles by one SQL expression. created_at and id break ties.
type sortOrder struct {
	expression string
	direction  string
	// afterOperator selects the rows that follow a cursor.
	afterOperator string
}

var sortOrders = map[api.VehicleSort]sortOrder{
	api.VehicleSortNewest:  {"stock_date", "DESC", "<"},
	api.VehicleSortOldest:  {"stock_date", "ASC", ">"},
	api.VehicleSortPrice:   {fmt.Sprintf("coalesce(list_price, %d)", missingAmount), "ASC", ">"},
	api.VehicleSortMileage: {fmt.Sprintf("coalesce(mileage, %d)", missingAmount), "ASC", ">"},
}

// vehicleCursor holds the sort keys of a page's last vehicle.
type vehicleCursor struct {
	StockDate calendar.Date `json:"stockDate"`
	ListPrice int32         `json:"listPrice"`
	Mileage   int32         `json:"mileage"`
	CreatedAt time.Time     `json:"createdAt"`
	ID        uuid.UUID     `json:"id"`
}

// PageRequest selects one page. Its zero value is the newest 50 vehicles.
type PageRequest struct {
	Sort   *api.VehicleSort
	Limit  *int
	Cursor string
}

// FindPage returns one page of the vehicles that query selects, with dealer cost.
func FindPage(query *gorm.DB, request PageRequest) (vehicles []api.Vehicle, nextCursor *string, err error) {
	sort := getValueOr(request.Sort, api.VehicleSortNewest)
	order := sortOrders[sort]
	if request.Cursor != "" {
		cursor, err := decodeVehicleCursor(request.Cursor)
		if err != nil {
			return nil, nil, err
		}
		condition := fmt.Sprintf("(%s, created_at, id) %s (?, ?, ?)", order.expression, order.afterOperator)
		query = query.Where(condition, cursor.getSortKey(sort), cursor.CreatedAt, cursor.ID)
	}
	query = query.Order(fmt.Sprintf("%s %[2]s, created_at %[2]s, id %[2]s", order.expression, order.direction))
	return findVehiclePage(query, request.Limit, encodeVehicleCursor)
}

// findVehiclePage reads one row more than limit, to learn whether another page follows.
func findVehiclePage(query *gorm.DB, limit *int, encodeCursor func(api.Vehicle) string) ([]api.Vehicle, *string, error) {
	pageSize := getValueOr(limit, defaultPageSize)
	vehicles, err := database.FindRows[api.Vehicle](query, pageSize+1)
	if err != nil {
		return nil, nil, fmt.Errorf("load page of vehicles: %w", err)
	}
	vehicles, nextCursor := truncatePage(vehicles, pageSize, encodeCursor)
	return vehicles, nextCursor, nil
}

// truncatePage returns the first pageSize rows, and a cursor if more follow.
func truncatePage[Row any](rows []Row, pageSize int, encodeCursor func(Row) string) ([]Row, *string) {
	if len(rows) <= pageSize {
		return rows, nil
	}
	return rows[:pageSize], new(encodeCursor(rows[pageSize-1]))
}

func (cursor vehicleCursor) getSortKey(sort api.VehicleSort) any {
	switch sort {
	case api.VehicleSortPrice:
		return cursor.ListPrice
	case api.VehicleSortMileage:
		return cursor.Mileage
	default:
		return cursor.StockDate
	}
}

func encodeVehicleCursor(vehicle api.Vehicle) string {
	// Marshal cannot fail for values that were read from the database.
	encoded, _ := json.Marshal(vehicleCursor{
		StockDate: vehicle.StockDate,
		ListPrice: int32(getValueOr(vehicle.ListPrice, missingAmount)),
		Mileage:   int32(getValueOr(vehicle.Mileage, missingAmount)),
		CreatedAt: vehicle.CreatedAt,
		ID:        vehicle.ID,
	})
	return base64.RawURLEncoding.EncodeToString(encoded)
}

func decodeVehicleCursor(text string) (vehicleCursor, error) {
	var cursor vehicleCursor
	encoded, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil || json.Unmarshal(encoded, &cursor) != nil || !cursor.StockDate.IsValid() {
		return vehicleCursor{}, errInvalidCursor
	}
	return cursor, nil
}

func getValueOr[Value any](pointer *Value, fallback Value) Value {
	if pointer == nil {
		return fallback
	}
	return *pointer
}
