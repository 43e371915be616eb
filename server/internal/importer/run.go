package importer

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/inventory"
	"lotside/internal/inventoryfile"
	"lotside/internal/jobs"
)

// batchRowCount bounds how long an import holds the location's lock, for which other edits wait.
const batchRowCount = 50

// applyRowsJob is no bulk job, so that it never waits behind another import's photos.
var applyRowsJob = jobs.Type[uuid.UUID]{Name: "import.apply_rows", MaxRetryCount: 10}

// StartImport stores the rows of upload, and a job that applies them.
func (service *Service) StartImport(ctx context.Context, actor access.Actor, locationID uuid.UUID, upload Upload) (api.StartedImport, error) {
	file, err := service.parseUpload(ctx, actor, locationID, upload)
	if err != nil {
		return api.StartedImport{}, err
	}
	run := importRun{
		ID:                 uuid.New(),
		LocationID:         locationID,
		ActorID:            actor.UserID,
		ActorName:          actor.DisplayName,
		FileName:           fmt.Sprintf("%.200s", upload.FileName),
		Columns:            file.Columns,
		CheckDigitOverride: upload.CheckDigitOverride,
		RowCount:           len(file.Rows),
	}
	err = service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&run).Error; err != nil {
			return err
		}
		for index, rows := range splitIntoBatches(file.Rows) {
			if err := tx.Create(&importBatch{ImportID: run.ID, Number: index + 1, Rows: rows}).Error; err != nil {
				return err
			}
		}
		return applyRowsJob.Enqueue(tx, run.ID)
	})
	if err != nil {
		return api.StartedImport{}, fmt.Errorf("store import of %s: %w", upload.FileName, err)
	}
	return api.StartedImport{ImportID: run.ID}, nil
}

// splitIntoBatches puts the rows that have a stock number first, so that a number assigned to
// another row cannot be one of theirs.
func splitIntoBatches(rows []inventoryfile.Row) [][]inventoryfile.Row {
	var numbered, unnumbered []inventoryfile.Row
	for _, row := range rows {
		if row.Fields.StockNumber == "" {
			unnumbered = append(unnumbered, row)
		} else {
			numbered = append(numbered, row)
		}
	}
	return slices.Collect(slices.Chunk(append(numbered, unnumbered...), batchRowCount))
}

func (service *Service) runApplyRowsJob(ctx context.Context, importID uuid.UUID) error {
	err := service.ApplyRows(ctx, importID)
	if err != nil && jobs.IsLastAttempt(ctx) {
		return errors.Join(err, abandonBatches(service.db.WithContext(ctx), []uuid.UUID{importID}))
	}
	return err
}

// ApplyRows applies the remaining rows of an import. Each batch is applied exactly once, even if
// calls are interrupted or run at the same time.
func (service *Service) ApplyRows(ctx context.Context, importID uuid.UUID) error {
	run, err := service.loadRun(ctx, importID)
	if err != nil {
		return err
	}
	for {
		var stored importBatch
		err := service.db.WithContext(ctx).Where("import_id = ?", importID).Order("number").Take(&stored).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("load next batch of import %s: %w", importID, err)
		}
		if err := service.applyBatch(ctx, run, stored); err != nil {
			return fmt.Errorf("apply batch %d of import %s: %w", stored.Number, importID, err)
		}
	}
}

func (service *Service) applyBatch(ctx context.Context, run importRun, stored importBatch) error {
	planner, err := service.newPlanner(ctx, run.LocationID, run.Columns, run.CheckDigitOverride)
	if err != nil {
		return err
	}
	decodedByVIN, err := service.decodeNewVINs(ctx, run.LocationID, stored.Rows)
	if err != nil {
		return err
	}
	return service.inventory.RunBatch(ctx, run.getActor(), run.LocationID, func(batch *inventory.Batch) error {
		// No row is deleted if another call applied this batch first.
		if deletion := batch.Tx.Delete(&stored); deletion.Error != nil || deletion.RowsAffected == 0 {
			return deletion.Error
		}
		plans, err := planner.planRows(batch.Tx, stored.Rows, decodedByVIN)
		if err != nil {
			return err
		}
		for index := range plans {
			if err := plans[index].recordRefusal(applyPlan(batch, run, plans[index]), run.Columns); err != nil {
				return err
			}
		}
		return recordOutcomes(batch.Tx, run.ID, plans)
	})
}

func applyPlan(batch *inventory.Batch, run importRun, plan rowPlan) error {
	var vehicle api.Vehicle
	var err error
	switch plan.Action {
	case api.ImportActionError:
		return nil
	case api.ImportActionCreate:
		vehicle, err = batch.CreateVehicle(api.NewVehicle{
			LocationID:         run.LocationID,
			VIN:                plan.Vehicle.VIN,
			VehicleFields:      plan.Vehicle.VehicleFields,
			CheckDigitOverride: run.CheckDigitOverride,
		})
	case api.ImportActionUpdate:
		vehicle, err = batch.UpdateVehicle(*plan.existing, plan.Vehicle.VehicleFields)
	case api.ImportActionUnchanged:
		vehicle = *plan.existing
	}
	if err != nil {
		return err
	}
	return enqueueDownloads(batch.Tx, run.ID, vehicle.ID, plan)
}

func recordOutcomes(tx *gorm.DB, importID uuid.UUID, plans []rowPlan) error {
	counts := map[api.ImportAction]int{}
	var rowErrors []importError
	for _, plan := range plans {
		counts[plan.Action]++
		for _, rowError := range plan.Errors {
			rowErrors = append(rowErrors, importError{importID, rowError})
		}
	}
	if len(rowErrors) > 0 {
		if err := tx.Create(rowErrors).Error; err != nil {
			return err
		}
	}
	return tx.Model(&importRun{ID: importID}).Updates(map[string]any{
		"created_count":   gorm.Expr("created_count + ?", counts[api.ImportActionCreate]),
		"updated_count":   gorm.Expr("updated_count + ?", counts[api.ImportActionUpdate]),
		"unchanged_count": gorm.Expr("unchanged_count + ?", counts[api.ImportActionUnchanged]),
		"error_count":     gorm.Expr("error_count + ?", counts[api.ImportActionError]),
	}).Error
}
