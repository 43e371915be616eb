package inventory

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
)

// historyEntry records one change of a vehicle or of its photos.
type historyEntry struct {
	LocationID     uuid.UUID
	ChangeSequence int64
	VehicleID      uuid.UUID
	Vehicle        *api.Vehicle `gorm:"->"`
	Version        int
	Action         api.ActivityAction
	Changes        []api.FieldChange `gorm:"serializer:json"`
	// IsRestricted marks an edit of dealer cost alone, which some roles must not see at all.
	IsRestricted bool
	ActorID      uuid.UUID
	ActorName    string
	CreatedAt    time.Time
}

func newHistoryEntry(pending change, actor access.Actor, createdAt time.Time) historyEntry {
	changes := DiffFields(pending.before.VehicleFields, pending.after.VehicleFields)
	return historyEntry{
		LocationID:     pending.after.LocationID,
		ChangeSequence: pending.after.ChangeSequence,
		VehicleID:      pending.after.ID,
		Version:        pending.after.Version,
		Action:         pending.action,
		Changes:        changes,
		IsRestricted:   pending.action == api.ActivityActionUpdated && len(redactFieldChanges(changes, api.RoleInventory)) == 0,
		ActorID:        actor.UserID,
		ActorName:      actor.DisplayName,
		CreatedAt:      createdAt,
	}
}

// listChangedFields returns each field that changed after baseVersion, with its last editor.
func listChangedFields(db *gorm.DB, vehicleID uuid.UUID, baseVersion int, role api.Role) ([]api.ChangedField, error) {
	var entries []historyEntry
	err := db.Where("vehicle_id = ? AND version > ?", vehicleID, baseVersion).Order("change_sequence").Find(&entries).Error
	if err != nil {
		return nil, fmt.Errorf("load history of vehicle %s after version %d: %w", vehicleID, baseVersion, err)
	}
	editorsByField := map[string]string{}
	for _, entry := range entries {
		for _, fieldChange := range redactFieldChanges(entry.Changes, role) {
			editorsByField[fieldChange.FieldName] = entry.ActorName
		}
	}
	changedFields := []api.ChangedField{}
	for _, name := range fieldNames {
		if editor, isChanged := editorsByField[name]; isChanged {
			changedFields = append(changedFields, api.ChangedField{FieldName: name, UpdatedBy: editor})
		}
	}
	return changedFields, nil
}
