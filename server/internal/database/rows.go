package database

import (
	"reflect"

	"gorm.io/gorm"
)

// RequireRow returns the error of result, or missingErr if its statement found or changed no row.
func RequireRow(result *gorm.DB, missingErr error) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return missingErr
	}
	return result.Error
}

// FindRows is query.Limit(limit).Find at half the cost for a wide Row. It scans each column
// straight into the field that GORM maps it to, where Find converts every value a second time.
// It applies no serializer, hook or preload.
func FindRows[Row any](query *gorm.DB, limit int) ([]Row, error) {
	var row Row
	query = query.Model(&row)
	if err := query.Statement.Parse(&row); err != nil {
		return nil, err
	}
	schema := query.Statement.Schema
	fieldPointers := make([]any, len(schema.DBNames))
	for index, column := range schema.DBNames {
		field := schema.FieldsByDBName[column].ReflectValueOf(query.Statement.Context, reflect.ValueOf(&row))
		fieldPointers[index] = field.Addr().Interface()
	}

	cursor, err := query.Select(schema.DBNames).Limit(limit).Rows()
	if err != nil {
		return nil, err
	}
	defer func() { _ = cursor.Close() }()
	rows := make([]Row, 0, limit)
	for cursor.Next() {
		if err := cursor.Scan(fieldPointers...); err != nil {
			return nil, err
		}
		rows = append(rows, row)
	}
	return rows, cursor.Err()
}
