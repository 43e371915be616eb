// Package appupdate publishes app updates by the Expo Updates protocol v1. An update is signed
// when it is published, so a running server never holds the private key.
package appupdate

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/api"
	"lotside/internal/infra"
	"lotside/internal/media"
)

const (
	manifestPartName  = "manifest"
	directivePartName = "directive"
)

var platforms = []api.Platform{api.PlatformIos, api.PlatformAndroid}

// AppUpdate is a signed manifest, or a signed directive to return to the build's embedded code.
// The newest one of a platform and runtime version is served.
type AppUpdate struct {
	ID             uuid.UUID
	Platform       api.Platform
	RuntimeVersion string
	PartName       string
	Body           []byte
	Signature      string
	// RollbackTargetID is the update that a rollback restores, or nil for the embedded code.
	RollbackTargetID *uuid.UUID
	CreatedAt        time.Time
}

// Service stores and finds app updates.
type Service struct {
	db        *gorm.DB
	media     *media.Store
	publicURL string
}

// NewService returns a Service.
func NewService(resources *infra.Resources) *Service {
	return &Service{db: resources.DB, media: resources.Media, publicURL: resources.Config.PublicURL}
}

// FindUpdate returns the update for a client, or nil if there is none or the client runs it already.
func (service *Service) FindUpdate(ctx context.Context, client api.GetUpdateManifestParams) (*AppUpdate, error) {
	latest, err := findLatestUpdate(service.db.WithContext(ctx), client.ExpoPlatform, client.ExpoRuntimeVersion)
	if latest != nil && client.ExpoCurrentUpdateID != nil && latest.ID == *client.ExpoCurrentUpdateID {
		return nil, nil
	}
	return latest, err
}

func findLatestUpdate(db *gorm.DB, platform api.Platform, runtimeVersion string) (*AppUpdate, error) {
	var updates []AppUpdate
	err := db.Where("platform = ? AND runtime_version = ?", platform, runtimeVersion).
		Order("created_at DESC").Limit(1).Find(&updates).Error
	if err != nil {
		return nil, fmt.Errorf("find latest %s update of runtime version %q: %w", platform, runtimeVersion, err)
	}
	if len(updates) == 0 {
		return nil, nil
	}
	return &updates[0], nil
}

// newSuccessor returns an unsigned update that is newer than latest, which may be nil. A client
// loads only a newer createdAt, so a clock that is behind must not decide it.
func newSuccessor(latest *AppUpdate, platform api.Platform, runtimeVersion string) AppUpdate {
	createdAt := time.Now().UTC().Truncate(time.Millisecond)
	if latest != nil && !createdAt.After(latest.CreatedAt) {
		createdAt = latest.CreatedAt.UTC().Add(time.Millisecond)
	}
	return AppUpdate{ID: uuid.New(), Platform: platform, RuntimeVersion: runtimeVersion, CreatedAt: createdAt}
}
