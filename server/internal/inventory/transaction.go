package inventory

import (
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/calendar"
)

// lockVehicleQuery locks the location's sequence and then the vehicle. The second lock never
// waits; it makes PostgreSQL reread a vehicle that changed during the wait for the first.
const lockVehicleQuery = `
	WITH sequence AS (
		SELECT change_sequence FROM location_sequences
		WHERE location_id = (SELECT location_id FROM vehicles WHERE id = ?)
		FOR UPDATE
	)
	SELECT vehicles.*, sequence.change_sequence AS location_sequence
	FROM sequence, vehicles WHERE id = ?
	FOR NO KEY UPDATE OF vehicles`

// transaction holds the lock on one location's sequence row. Every writer of vehicles and photos
// takes that lock first, so whatever a transaction reads of its location stays true until it ends.
type transaction struct {
	tx              *gorm.DB
	listingObserver ListingObserver
	actor           access.Actor
	role            api.Role
	locationID      uuid.UUID
	// changeSequence is the location's, including the changes saved in this transaction.
	changeSequence int64
	hasChanges     bool
	affectsListing bool
	stockNumbering stockNumbering
}

// change is a vehicle before and after one action. For a new vehicle, before is the zero value.
type change struct {
	action api.ActivityAction
	before api.Vehicle
	after  api.Vehicle
	// isEmpty marks an action that found the vehicle as it would have left it.
	isEmpty bool
	request ChangeRequest
	// photos is set by an action on photos.
	photos *PhotoChange
}

// RaiseChangeSequence locks the location and returns a new sequence, for a change to its listings
// that edits no vehicle, such as the end of a special.
func RaiseChangeSequence(tx *gorm.DB, locationID uuid.UUID) (int64, error) {
	var changeSequence int64
	err := tx.Raw("UPDATE location_sequences SET change_sequence = change_sequence + 1 WHERE location_id = ? RETURNING change_sequence", locationID).
		Scan(&changeSequence).Error
	if err != nil {
		return 0, fmt.Errorf("raise change sequence of location %s: %w", locationID, err)
	}
	return changeSequence, nil
}

func (service *Service) lockLocation(tx *gorm.DB, actor access.Actor, locationID uuid.UUID) (*transaction, error) {
	var changeSequence int64
	err := tx.Raw("SELECT change_sequence FROM location_sequences WHERE location_id = ? FOR UPDATE", locationID).
		Scan(&changeSequence).Error
	if err != nil {
		return nil, fmt.Errorf("lock location %s: %w", locationID, err)
	}
	return service.newTransaction(tx, actor, locationID, changeSequence)
}

func (service *Service) lockVehicle(tx *gorm.DB, actor access.Actor, vehicleID uuid.UUID) (*transaction, api.Vehicle, error) {
	var row struct {
		api.Vehicle
		LocationSequence int64
	}
	if err := tx.Raw(lockVehicleQuery, vehicleID, vehicleID).Take(&row).Error; err != nil {
		return nil, api.Vehicle{}, convertLoadError(err, vehicleID)
	}
	locked, err := service.newTransaction(tx, actor, row.LocationID, row.LocationSequence)
	return locked, row.Vehicle, err
}

func (service *Service) newTransaction(tx *gorm.DB, actor access.Actor, locationID uuid.UUID, changeSequence int64) (*transaction, error) {
	role, err := actor.RequireMember(locationID)
	if err != nil {
		return nil, err
	}
	return &transaction{
		tx:              tx,
		listingObserver: service.listingObserver,
		actor:           actor,
		role:            role,
		locationID:      locationID,
		changeSequence:  changeSequence,
		stockNumbering:  stockNumbering{db: tx, locationID: locationID},
	}, nil
}

// saveChange stamps pending.after, and writes it with its history entry and idempotency key.
func (locked *transaction) saveChange(pending *change) error {
	builder := locked.tx.Session(&gorm.Session{DryRun: true})
	var statements []*gorm.DB
	if !pending.isEmpty {
		locked.changeSequence++
		locked.hasChanges = true
		pending.after.ChangeSequence = locked.changeSequence
		entry := newHistoryEntry(*pending, locked.actor, locked.tx.NowFunc())
		// Every role sees these two, so they must not reveal an edit of dealer cost.
		if !entry.IsRestricted {
			pending.after.UpdatedAt, pending.after.UpdatedBy = entry.CreatedAt, entry.ActorName
		}
		statements = append(statements,
			builder.Exec("UPDATE location_sequences SET change_sequence = ? WHERE location_id = ?", locked.changeSequence, locked.locationID),
			buildVehicleWrite(builder, pending.after, entry),
			builder.Create(&entry))
	}
	if pending.request.IdempotencyKey != "" {
		statements = append(statements, builder.Create(newIdempotencyKey(*pending)))
	}
	if err := execTogether(locked.tx, statements); err != nil {
		return fmt.Errorf("save vehicle %s: %w", pending.after.ID, err)
	}

	isPublic := pending.before.Status == api.VehicleStatusPublished || pending.after.Status == api.VehicleStatusPublished
	if pending.isEmpty || !isPublic {
		return nil
	}
	locked.affectsListing = true
	return locked.listingObserver.RecordListingChange(locked.tx, locked.locationID, pending.after.ID, locked.changeSequence)
}

func buildVehicleWrite(builder *gorm.DB, vehicle api.Vehicle, entry historyEntry) *gorm.DB {
	if entry.Action == api.ActivityActionCreated {
		return builder.Create(&vehicle)
	}
	columns := []string{"Status", "Version", "ChangeSequence", "PhotoCount", "ThumbnailURL", "PublishedAt", "UpdatedAt", "UpdatedBy"}
	for _, fieldChange := range entry.Changes {
		columns = append(columns, fieldsType.Field(slices.Index(fieldNames, fieldChange.FieldName)).Name)
	}
	return builder.Select(columns).UpdateColumns(&vehicle)
}

// execTogether sends statements that a DryRun session built as the parts of one WITH query. The
// location's other writers then wait for one round trip instead of one for each statement.
func execTogether(tx *gorm.DB, statements []*gorm.DB) error {
	if len(statements) == 0 {
		return nil
	}
	var parts []string
	var arguments []any
	for index, statement := range statements {
		if statement.Error != nil {
			return statement.Error
		}
		parts = append(parts, fmt.Sprintf("write_%d AS (?)", index))
		arguments = append(arguments, statement)
	}
	return tx.Exec("WITH "+strings.Join(parts, ", ")+" SELECT", arguments...).Error
}

// getToday returns the current date in the location's time zone.
func (locked *transaction) getToday() (calendar.Date, error) {
	var timezone string
	if err := locked.tx.Raw("SELECT timezone FROM locations WHERE id = ?", locked.locationID).Scan(&timezone).Error; err != nil {
		return "", fmt.Errorf("load time zone of location %s: %w", locked.locationID, err)
	}
	return calendar.GetToday(timezone)
}

func convertLoadError(err error, vehicleID uuid.UUID) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.ErrNotFound
	}
	return fmt.Errorf("load vehicle %s: %w", vehicleID, err)
}
