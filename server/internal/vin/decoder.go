// Package vin checks VINs, and decodes them from NHTSA's vPIC tables.
package vin

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/api"
)

// Decoder describes a vehicle by its VIN.
type Decoder struct {
	db *gorm.DB
}

// NewDecoder returns a Decoder that reads the schema vpic of db.
func NewDecoder(db *gorm.DB) *Decoder {
	return &Decoder{db: db}
}

// HasData reports whether the vPIC tables are loaded.
func (decoder *Decoder) HasData(ctx context.Context) (bool, error) {
	var exists bool
	err := decoder.db.WithContext(ctx).Raw("SELECT to_regclass('vpic.pattern') IS NOT NULL").Scan(&exists).Error
	return exists, err
}

// Decode returns what is known of vin.
func (decoder *Decoder) Decode(_ context.Context, vin string, _ *uuid.UUID) (api.DecodedVIN, error) {
	return api.DecodedVIN{VIN: vin, TrimOptions: []string{}}, nil
}
