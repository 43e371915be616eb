// Package vin checks VINs, and decodes them from NHTSA's vPIC tables.
package vin

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/vin/epa"
	"lotside/internal/vin/vpic"
)

// Decoder describes a vehicle by its VIN.
type Decoder struct {
	db         *gorm.DB
	vpicReader *vpic.Reader
}

// NewDecoder returns a Decoder that reads the schema vpic of db.
func NewDecoder(db *gorm.DB) *Decoder {
	return &Decoder{db: db, vpicReader: vpic.NewReader(db)}
}

// HasData reports whether the vPIC tables are loaded.
func (decoder *Decoder) HasData(ctx context.Context) (bool, error) {
	return decoder.vpicReader.HasData(ctx)
}

// DecodeForActor decodes a VIN as a user typed it. The actor must be a member of locationID.
func (decoder *Decoder) DecodeForActor(ctx context.Context, actor access.Actor, text string, locationID *uuid.UUID) (api.DecodedVIN, error) {
	if locationID != nil {
		if _, err := actor.RequireMember(*locationID); err != nil {
			return api.DecodedVIN{}, err
		}
	}
	return decoder.Decode(ctx, Normalize(text), locationID)
}

// Decode returns what is known of vin, which must pass Validate. With a locationID, that
// location's own vehicles add to the answer, so the caller must have checked membership.
func (decoder *Decoder) Decode(ctx context.Context, vin string, locationID *uuid.UUID) (api.DecodedVIN, error) {
	if err := Validate(vin); err != nil {
		return api.DecodedVIN{}, err
	}
	record, err := decoder.vpicReader.FindRecord(ctx, vin)
	if err != nil {
		return api.DecodedVIN{}, err
	}
	model := epa.Model{Year: record.Year, Make: record.Make, Name: describeModel(record), DisplacementLiters: record.DisplacementLiters}
	powertrain, err := epa.CompletePowertrain(ctx, decoder.db, model, getPowertrain(record))
	if err != nil {
		return api.DecodedVIN{}, err
	}
	decoded := describeVehicle(vin, record, powertrain)
	if locationID == nil {
		return decoded, nil
	}
	return decoder.mergeSimilarVehicle(ctx, decoded, *locationID)
}

// mergeSimilarVehicle takes the trim, and fills gaps, from the location's latest vehicle with the
// same VIN positions 1-8 and 10. Staff have checked that vehicle, and vPIC's trims are vague.
func (decoder *Decoder) mergeSimilarVehicle(ctx context.Context, decoded api.DecodedVIN, locationID uuid.UUID) (api.DecodedVIN, error) {
	prefix, yearCode := decoded.VIN[:8], decoded.VIN[9:10]
	var similar api.VehicleFields
	err := decoder.db.WithContext(ctx).Table("vehicles").
		Select("year", "make", "model", "trim", "body", "engine", "drivetrain", "transmission", "fuel").
		Where("location_id = ? AND vin BETWEEN ? AND ?", locationID, prefix, prefix+"ZZZZZZZZZ").
		Where("substr(vin, 10, 1) = ?", yearCode).
		Order("created_at DESC").Limit(1).Find(&similar).Error
	if err != nil {
		return decoded, fmt.Errorf("load vehicle similar to %s at location %s: %w", decoded.VIN, locationID, err)
	}
	decoded.Trim = cmp.Or(similar.Trim, decoded.Trim)
	decoded.Year = cmp.Or(decoded.Year, similar.Year)
	decoded.Make = cmp.Or(decoded.Make, similar.Make)
	decoded.Model = cmp.Or(decoded.Model, similar.Model)
	decoded.Body = cmp.Or(decoded.Body, similar.Body)
	decoded.Engine = cmp.Or(decoded.Engine, similar.Engine)
	decoded.Drivetrain = cmp.Or(decoded.Drivetrain, similar.Drivetrain)
	decoded.Transmission = cmp.Or(decoded.Transmission, similar.Transmission)
	decoded.Fuel = cmp.Or(decoded.Fuel, similar.Fuel)
	return decoded, nil
}
