// Package importer imports and exports inventory files.
package importer

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/calendar"
	"lotside/internal/dealership"
	"lotside/internal/infra"
	"lotside/internal/inventory"
	"lotside/internal/inventoryfile"
	"lotside/internal/outbound"
	"lotside/internal/photo"
	"lotside/internal/spreadsheet"
	"lotside/internal/vin"
)

// maxConcurrentFileCount bounds memory, since a file is parsed whole.
const maxConcurrentFileCount = 2

var errFileTooLarge = apperror.TooLarge("This file is too large. The limit is 50 MB.")

// Service previews, runs and reports imports, and writes exports.
type Service struct {
	db             *gorm.DB
	inventory      *inventory.Service
	photos         *photo.Service
	decoder        *vin.Decoder
	outboundClient *outbound.Client
	publicURL      string
	fileSlots      *semaphore.Weighted
}

// NewService returns a Service and registers its jobs.
func NewService(resources *infra.Resources, vehicles *inventory.Service, photos *photo.Service, decoder *vin.Decoder) (*Service, error) {
	service := &Service{
		db:             resources.DB,
		inventory:      vehicles,
		photos:         photos,
		decoder:        decoder,
		outboundClient: outbound.NewClient(resources.Config.OutboundAllowedCIDRs, downloadTimeout),
		publicURL:      resources.Config.PublicURL,
		fileSlots:      semaphore.NewWeighted(maxConcurrentFileCount),
	}
	applyRowsJob.Handle(resources.Jobs, service.runApplyRowsJob)
	downloadPhotosJob.Handle(resources.Jobs, service.downloadPhotos)
	return service, resources.Jobs.Schedule("import.expire", "23 * * * *", service.expireStalledImports)
}

// Upload is a file to import, with the admin's choices.
type Upload struct {
	FileName string
	Content  io.Reader
	// ColumnMapping is empty, or JSON for inventoryfile.ParseColumnMapping.
	ColumnMapping       string
	PricesIncludeDocFee bool
	CheckDigitOverride  bool
}

// PreviewImport returns what StartImport would do, and changes nothing.
func (service *Service) PreviewImport(ctx context.Context, actor access.Actor, locationID uuid.UUID, upload Upload) (api.ImportPreview, error) {
	file, err := service.parseUpload(ctx, actor, locationID, upload)
	if err != nil {
		return api.ImportPreview{}, err
	}
	planner, err := service.newPlanner(ctx, locationID, file.Columns, upload.CheckDigitOverride)
	if err != nil {
		return api.ImportPreview{}, err
	}
	rows := make([]api.ImportRow, 0, len(file.Rows))
	var notices noticeCounts
	for _, batchRows := range splitIntoBatches(file.Rows) {
		decodedByVIN, err := service.decodeNewVINs(ctx, locationID, batchRows)
		if err != nil {
			return api.ImportPreview{}, err
		}
		plans, err := planner.planRows(service.db.WithContext(ctx), batchRows, decodedByVIN)
		if err != nil {
			return api.ImportPreview{}, err
		}
		for _, plan := range plans {
			rows = append(rows, plan.ImportRow)
			notices.addPlan(plan)
		}
	}
	slices.SortFunc(rows, func(first, second api.ImportRow) int { return cmp.Compare(first.RowNumber, second.RowNumber) })
	return api.ImportPreview{Columns: file.Columns, Notices: append(file.Notices, notices.listNotices()...), Rows: rows}, nil
}

func (service *Service) parseUpload(ctx context.Context, actor access.Actor, locationID uuid.UUID, upload Upload) (inventoryfile.File, error) {
	if err := actor.RequireAdmin(locationID); err != nil {
		return inventoryfile.File{}, err
	}
	mapping, err := inventoryfile.ParseColumnMapping(upload.ColumnMapping)
	if err != nil {
		return inventoryfile.File{}, err
	}
	location, today, err := service.loadLocationAndDate(ctx, locationID)
	if err != nil {
		return inventoryfile.File{}, err
	}
	if err := service.fileSlots.Acquire(ctx, 1); err != nil {
		return inventoryfile.File{}, err
	}
	defer service.fileSlots.Release(1)

	content, err := io.ReadAll(io.LimitReader(upload.Content, spreadsheet.MaxFileBytes+1))
	if err != nil {
		return inventoryfile.File{}, fmt.Errorf("read %s: %w", upload.FileName, err)
	}
	if len(content) > spreadsheet.MaxFileBytes {
		return inventoryfile.File{}, errFileTooLarge
	}
	options := inventoryfile.Options{ColumnMapping: mapping, PricesIncludeDocFee: upload.PricesIncludeDocFee}
	return inventoryfile.Parse(content, options, location, today)
}

func (service *Service) loadLocationAndDate(ctx context.Context, locationID uuid.UUID) (api.Location, calendar.Date, error) {
	location, err := dealership.LoadLocation(ctx, service.db, locationID)
	if err != nil {
		return location, "", err
	}
	today, err := calendar.GetToday(location.Timezone)
	return location, today, err
}
