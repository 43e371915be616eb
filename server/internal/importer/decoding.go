package importer

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"lotside/internal/api"
	"lotside/internal/inventoryfile"
)

// concurrentDecodeCount leaves most database connections to other users.
const concurrentDecodeCount = 3

// decodeNewVINs decodes the VINs of rows that the location does not have. It does not consult the
// location's similar vehicles, which an import adds to, so that the result equals the preview.
func (service *Service) decodeNewVINs(ctx context.Context, locationID uuid.UUID, rows []inventoryfile.Row) (map[string]api.DecodedVIN, error) {
	var existingVINs []string
	err := service.db.WithContext(ctx).Model(&api.Vehicle{}).
		Where("location_id = ? AND vin IN ?", locationID, listVINs(rows)).Pluck("vin", &existingVINs).Error
	if err != nil {
		return nil, fmt.Errorf("load VINs of location %s: %w", locationID, err)
	}

	decodedByVIN := map[string]api.DecodedVIN{}
	var mutex sync.Mutex
	group, groupCtx := errgroup.WithContext(ctx)
	group.SetLimit(concurrentDecodeCount)
	for _, row := range rows {
		if len(row.Errors) > 0 || slices.Contains(existingVINs, row.VIN) {
			continue
		}
		group.Go(func() error {
			decoded, err := service.decoder.Decode(groupCtx, row.VIN, nil)
			mutex.Lock()
			defer mutex.Unlock()
			decodedByVIN[row.VIN] = decoded
			return err
		})
	}
	return decodedByVIN, group.Wait()
}

func listVINs(rows []inventoryfile.Row) []string {
	vins := make([]string, len(rows))
	for index, row := range rows {
		vins[index] = row.VIN
	}
	return vins
}

// removeModelWords keeps a file's "Silverado 1500" and the decoded trim "1500 LT" from repeating a
// word. It returns nil if no word is left.
func removeModelWords(trim, model *string) *string {
	if trim == nil || model == nil {
		return trim
	}
	modelWords := strings.Fields(*model)
	words := slices.DeleteFunc(strings.Fields(*trim), func(word string) bool {
		return slices.Contains(modelWords, word) || slices.Contains(modelWords, word+"HD")
	})
	if len(words) == 0 {
		return nil
	}
	return new(strings.Join(words, " "))
}
