package dealership

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/database"
)

// maxDisclaimerCount bounds the size of GET /me, which carries every disclaimer.
const maxDisclaimerCount = 100

var (
	errDisclaimerNotFound = apperror.NotFound("This disclaimer no longer exists.")
	errDisclaimerLimit    = apperror.New(http.StatusUnprocessableEntity, "disclaimer_limit",
		fmt.Sprintf("A store can have at most %d disclaimers. Delete one first.", maxDisclaimerCount))
)

// ListDisclaimers returns a location's disclaimers, ordered by title.
func (service *Service) ListDisclaimers(ctx context.Context, actor access.Actor, locationID uuid.UUID) (api.DisclaimerList, error) {
	if _, err := actor.RequireMember(locationID); err != nil {
		return api.DisclaimerList{}, err
	}
	loaded, err := LoadLocation(ctx, service.db, locationID)
	return api.DisclaimerList{Items: loaded.Disclaimers}, err
}

// CreateDisclaimer adds a disclaimer to a location.
func (service *Service) CreateDisclaimer(ctx context.Context, actor access.Actor, locationID uuid.UUID, request api.DisclaimerRequest) (api.Disclaimer, error) {
	disclaimer := buildDisclaimer(locationID, uuid.New(), request)
	err := service.applyChange(ctx, actor, locationID, func(tx *gorm.DB) error {
		if err := lockChangeSequence(tx, locationID); err != nil {
			return err
		}
		var disclaimerCount int64
		if err := tx.Model(&api.Disclaimer{}).Where("location_id = ?", locationID).Count(&disclaimerCount).Error; err != nil {
			return err
		}
		if disclaimerCount >= maxDisclaimerCount {
			return errDisclaimerLimit
		}
		return tx.Create(&disclaimer).Error
	})
	if err != nil {
		return api.Disclaimer{}, fmt.Errorf("create disclaimer at location %s: %w", locationID, err)
	}
	return disclaimer, nil
}

// UpdateDisclaimer replaces a disclaimer's title and text.
func (service *Service) UpdateDisclaimer(ctx context.Context, actor access.Actor, locationID, disclaimerID uuid.UUID, request api.DisclaimerRequest) (api.Disclaimer, error) {
	disclaimer := buildDisclaimer(locationID, disclaimerID, request)
	err := service.applyChange(ctx, actor, locationID, func(tx *gorm.DB) error {
		result := tx.Where("id = ? AND location_id = ?", disclaimerID, locationID).Select("Title", "Text").Updates(&disclaimer)
		return database.RequireRow(result, errDisclaimerNotFound)
	})
	if err != nil {
		return api.Disclaimer{}, fmt.Errorf("update disclaimer %s: %w", disclaimerID, err)
	}
	return disclaimer, nil
}

// DeleteDisclaimer deletes a disclaimer unless a vehicle of any status uses it.
func (service *Service) DeleteDisclaimer(ctx context.Context, actor access.Actor, locationID, disclaimerID uuid.UUID) error {
	err := service.applyChange(ctx, actor, locationID, func(tx *gorm.DB) error {
		if err := lockChangeSequence(tx, locationID); err != nil {
			return err
		}
		if err := requireUnusedDisclaimer(tx, locationID, disclaimerID); err != nil {
			return err
		}
		result := tx.Delete(&api.Disclaimer{}, "id = ? AND location_id = ?", disclaimerID, locationID)
		return database.RequireRow(result, errDisclaimerNotFound)
	})
	if err != nil {
		return fmt.Errorf("delete disclaimer %s: %w", disclaimerID, err)
	}
	return nil
}

func buildDisclaimer(locationID, disclaimerID uuid.UUID, request api.DisclaimerRequest) api.Disclaimer {
	return api.Disclaimer{
		ID:         disclaimerID,
		LocationID: locationID,
		Title:      strings.TrimSpace(request.Title),
		Text:       strings.TrimSpace(request.Text),
	}
}

// lockChangeSequence takes the lock that every vehicle change at the location takes first.
func lockChangeSequence(tx *gorm.DB, locationID uuid.UUID) error {
	return tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Take(&locationSequence{}, "location_id = ?", locationID).Error
}

func requireUnusedDisclaimer(tx *gorm.DB, locationID, disclaimerID uuid.UUID) error {
	var stockNumbers []string
	err := tx.Table("vehicles").Order("stock_number").
		Where("location_id = ? AND disclaimer_ids @> ?", locationID, database.UUIDList{disclaimerID}).
		Pluck("stock_number", &stockNumbers).Error
	if err != nil || len(stockNumbers) == 0 {
		return err
	}
	message := fmt.Sprintf("Stock %s uses this disclaimer. Remove it there first.", stockNumbers[0])
	if len(stockNumbers) > 1 {
		message = fmt.Sprintf("%d vehicles use this disclaimer, including stock %s. Remove it from them first.",
			len(stockNumbers), stockNumbers[0])
	}
	return apperror.New(http.StatusConflict, "disclaimer_in_use", message)
}
