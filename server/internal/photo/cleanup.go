package photo

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"strings"
	"time"
)

const (
	// orphanMinAge is far longer than an upload can take between writing its files and its row.
	orphanMinAge = 24 * time.Hour
	// keyLookupSize keeps a query below PostgreSQL's limit on parameters.
	keyLookupSize = 1000
)

// DeleteOrphanedFiles removes old files that no photo refers to. A crash or a failed commit
// leaves them. A database with no photo at all can be one that awaits a restore, so it deletes none.
func (service *Service) DeleteOrphanedFiles(ctx context.Context) error {
	if result := service.db.WithContext(ctx).Limit(1).Find(&Photo{}); result.RowsAffected == 0 {
		return result.Error
	}
	return service.media.WalkFiles(mediaCategory, time.Now().Add(-orphanMinAge), func(fileKeys []string) error {
		for chunk := range slices.Chunk(fileKeys, keyLookupSize) {
			if err := service.deleteUnreferencedFiles(ctx, chunk); err != nil {
				return err
			}
		}
		return nil
	})
}

// deleteImageFiles removes an image and its thumbnail unless a photo refers to them. It only logs
// a failure, because DeleteOrphanedFiles tries again.
func (service *Service) deleteImageFiles(ctx context.Context, storageKey string) {
	if err := service.deleteUnreferencedFiles(ctx, []string{storageKey, getThumbnailKey(storageKey)}); err != nil {
		slog.WarnContext(ctx, "delete files of photo", "error", err)
	}
}

func (service *Service) deleteUnreferencedFiles(ctx context.Context, fileKeys []string) error {
	storageKeys := make([]string, len(fileKeys))
	for index, fileKey := range fileKeys {
		storageKeys[index] = strings.Replace(fileKey, thumbnailSuffix, imageSuffix, 1)
	}
	var referencedKeys []string
	err := service.db.WithContext(ctx).Model(&Photo{}).Where("storage_key IN ?", storageKeys).Pluck("storage_key", &referencedKeys).Error
	if err != nil {
		return fmt.Errorf("look up %d storage keys: %w", len(storageKeys), err)
	}
	for index, fileKey := range fileKeys {
		if slices.Contains(referencedKeys, storageKeys[index]) {
			continue
		}
		if err := service.media.DeleteFile(fileKey); err != nil {
			return err
		}
	}
	return nil
}
