package importer

import (
	"time"

	"github.com/google/uuid"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/inventoryfile"
)

type importRun struct {
	ID                 uuid.UUID
	LocationID         uuid.UUID
	ActorID            uuid.UUID
	ActorName          string
	FileName           string
	Columns            []api.ImportColumn `gorm:"serializer:json"`
	CheckDigitOverride bool
	RowCount           int
	CreatedCount       int
	UpdatedCount       int
	UnchangedCount     int
	ErrorCount         int
	HasFailed          bool
	CreatedAt          time.Time
}

// getActor returns whoever started the run, with the role that they held then.
func (run importRun) getActor() access.Actor {
	return access.Actor{UserID: run.ActorID, DisplayName: run.ActorName, Roles: map[uuid.UUID]api.Role{run.LocationID: api.RoleAdmin}}
}

type importBatch struct {
	ImportID uuid.UUID           `gorm:"primaryKey"`
	Number   int                 `gorm:"primaryKey"`
	Rows     []inventoryfile.Row `gorm:"serializer:json"`
}

type importError struct {
	ImportID uuid.UUID
	api.ImportError
}

type downloadStatus string

const (
	downloadPending downloadStatus = "pending"
	downloadDone    downloadStatus = "done"
	downloadFailed  downloadStatus = "failed"
)

func (status downloadStatus) needsDownload() bool {
	return status != downloadPending && status != downloadDone
}

type photoDownload struct {
	ID        uuid.UUID
	ImportID  uuid.UUID
	VehicleID uuid.UUID
	RowNumber int
	Position  int
	URL       string
	Status    downloadStatus
}
