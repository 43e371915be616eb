package database

import "gorm.io/gorm"

// RequireRow returns the error of result, or missingErr if its statement found or changed no row.
func RequireRow(result *gorm.DB, missingErr error) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return missingErr
	}
	return result.Error
}
