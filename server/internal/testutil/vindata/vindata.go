// Package vindata gives a test database the schema vpic, with a few invented rows. The dev tooling
// fills the same schema.sql with real ones.
package vindata

import (
	_ "embed" // For the SQL files.
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// TouringVIN has a valid check digit, and decodes to a 2021 Exemplar Ridge Touring with every field.
const TouringVIN = "1EXRA4A52MA000001"

var (
	//go:embed schema.sql
	schemaSQL string
	//go:embed rows.sql
	rowsSQL string
)

// LoadSchema creates and fills the schema.
func LoadSchema(t testing.TB, db *gorm.DB) {
	t.Helper()
	require.NoError(t, db.Exec(schemaSQL+rowsSQL).Error)
}
