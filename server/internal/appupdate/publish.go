package appupdate

import (
	"context"
	"crypto/rsa"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"strings"

	"gorm.io/gorm"

	"lotside/internal/api"
)

var (
	// ErrEmptyExport means that an export has neither an iOS nor an Android bundle.
	ErrEmptyExport = errors.New("metadata.json lists no ios or android bundle")
	// ErrNothingToRollBack means that the runtime version's builds run their embedded code.
	ErrNothingToRollBack = errors.New("no published update to roll back")
)

// PublishUpdate makes the export in files the current update of each platform that it contains.
func (service *Service) PublishUpdate(ctx context.Context, files fs.FS, key *rsa.PrivateKey) ([]AppUpdate, error) {
	source, err := readExport(files)
	if err != nil {
		return nil, err
	}
	// An update sets the phones' server address. No release build uses a server without HTTPS.
	if strings.HasPrefix(service.publicURL, "https://") && !strings.EqualFold(source.apiURL, service.publicURL) {
		return nil, fmt.Errorf("the export has APP_SERVER_URL %q, but PUBLIC_URL is %q", source.apiURL, service.publicURL)
	}
	db := service.db.WithContext(ctx)
	var updates []AppUpdate
	for _, platform := range platforms {
		if _, isExported := source.filesByPlatform[platform]; !isExported {
			continue
		}
		update, err := service.buildUpdate(db, source, platform, key)
		if err != nil {
			return nil, err
		}
		updates = append(updates, update)
	}
	if len(updates) == 0 {
		return nil, ErrEmptyExport
	}
	return updates, db.Create(&updates).Error
}

// RollBackUpdate undoes the latest publication of runtimeVersion that is not undone yet.
func (service *Service) RollBackUpdate(ctx context.Context, runtimeVersion string, key *rsa.PrivateKey) ([]AppUpdate, error) {
	db := service.db.WithContext(ctx)
	var updates []AppUpdate
	for _, platform := range platforms {
		latest, err := findLatestUpdate(db, platform, runtimeVersion)
		if err != nil {
			return nil, err
		}
		if latest == nil || latest.PartName == directivePartName {
			continue
		}
		update, err := buildRollback(db, latest, key)
		if err != nil {
			return nil, err
		}
		updates = append(updates, update)
	}
	if len(updates) == 0 {
		return nil, fmt.Errorf("runtime version %q: %w", runtimeVersion, ErrNothingToRollBack)
	}
	return updates, db.Create(&updates).Error
}

func (service *Service) buildUpdate(db *gorm.DB, source export, platform api.Platform, key *rsa.PrivateKey) (AppUpdate, error) {
	content, err := service.storePlatformFiles(source, source.filesByPlatform[platform])
	if err != nil {
		return AppUpdate{}, err
	}
	latest, err := findLatestUpdate(db, platform, source.runtimeVersion)
	if err != nil {
		return AppUpdate{}, err
	}
	update := newSuccessor(latest, platform, source.runtimeVersion)
	if latest != nil && latest.PartName == manifestPartName {
		update.RollbackTargetID = &latest.ID
	}
	err = update.signManifest(content, key)
	return update, err
}

// buildRollback republishes the earlier manifest under a new id and time, because a client never
// loads an older update.
func buildRollback(db *gorm.DB, latest *AppUpdate, key *rsa.PrivateKey) (AppUpdate, error) {
	update := newSuccessor(latest, latest.Platform, latest.RuntimeVersion)
	if latest.RollbackTargetID == nil {
		err := update.signRollbackDirective(key)
		return update, err
	}
	var target AppUpdate
	if err := db.Take(&target, "id = ?", latest.RollbackTargetID).Error; err != nil {
		return AppUpdate{}, fmt.Errorf("load update %s: %w", latest.RollbackTargetID, err)
	}
	var content manifest
	if err := json.Unmarshal(target.Body, &content); err != nil {
		return AppUpdate{}, fmt.Errorf("decode manifest of update %s: %w", target.ID, err)
	}
	update.RollbackTargetID = target.RollbackTargetID
	err := update.signManifest(content, key)
	return update, err
}
