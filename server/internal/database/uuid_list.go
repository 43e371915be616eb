package database

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
)

// UUIDList is a list of ids in a jsonb column. A nil list is stored and encoded as [].
type UUIDList []uuid.UUID

// MarshalJSON implements json.Marshaler.
func (list UUIDList) MarshalJSON() ([]byte, error) {
	if len(list) == 0 {
		return []byte("[]"), nil
	}
	return json.Marshal([]uuid.UUID(list))
}

// Value implements driver.Valuer.
func (list UUIDList) Value() (driver.Value, error) {
	encoded, err := list.MarshalJSON()
	return string(encoded), err
}

// Scan implements sql.Scanner.
func (list *UUIDList) Scan(source any) error {
	encoded, ok := source.([]byte)
	if !ok {
		return fmt.Errorf("scan UUIDList from %T", source)
	}
	// GORM reuses the destination between rows, so its backing array must not be.
	*list = nil
	return json.Unmarshal(encoded, list)
}
