package inventory

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/database"
)

// idempotencyKeyRetention is twice the 90 days for which a phone may be offline.
const idempotencyKeyRetention = 180 * 24 * time.Hour

// ErrIdempotencyKeyReused refuses a key that the user has already sent with another request.
var ErrIdempotencyKeyReused = apperror.New(http.StatusUnprocessableEntity, "idempotency_key_reused",
	"This Idempotency-Key belongs to a different request.")

// idempotencyKey records the outcome of a committed request.
type idempotencyKey struct {
	UserID         uuid.UUID
	Key            string
	Fingerprint    string
	VehicleID      uuid.UUID
	Photo          *api.Photo `gorm:"serializer:json"`
	AppliedVersion int
	CreatedAt      time.Time
}

func hashRequest(content any) string {
	// Marshal cannot fail for a decoded request, and sorts the keys of a patch.
	encoded, _ := json.Marshal(content)
	return fmt.Sprintf("%.16x", sha256.Sum256(encoded))
}

func newIdempotencyKey(pending change) *idempotencyKey {
	return &idempotencyKey{
		UserID:         pending.request.Actor.UserID,
		Key:            pending.request.IdempotencyKey,
		Fingerprint:    pending.request.fingerprint,
		VehicleID:      pending.after.ID,
		Photo:          pending.getAddedPhoto(),
		AppliedVersion: pending.after.Version,
	}
}

// DeleteExpiredIdempotencyKeys removes the keys that are too old for any phone to resend.
func (service *Service) DeleteExpiredIdempotencyKeys(ctx context.Context) error {
	cutoff := time.Now().Add(-idempotencyKeyRetention)
	if err := service.db.WithContext(ctx).Delete(&idempotencyKey{}, "created_at < ?", cutoff).Error; err != nil {
		return fmt.Errorf("delete idempotency keys created before %s: %w", cutoff, err)
	}
	return nil
}

// replayIfRepeated returns the first outcome of a request that was committed before, and
// transactionErr for any other. A repeat always rolls back, on a rule or on the key's uniqueness,
// so a first attempt needs no lookup.
func (service *Service) replayIfRepeated(ctx context.Context, request ChangeRequest, transactionErr error) (changeResult, error) {
	_, isRefusal := errors.AsType[*apperror.Error](transactionErr)
	if !isRefusal && !database.IsUniqueViolation(transactionErr, "idempotency_keys_pkey") {
		return changeResult{}, transactionErr
	}
	record, err := service.findIdempotencyKey(ctx, request)
	if err != nil {
		return changeResult{}, err
	}
	if record == nil {
		return changeResult{}, transactionErr
	}
	vehicle, err := service.GetVehicle(ctx, request.Actor, record.VehicleID)
	if err != nil {
		return changeResult{}, err
	}
	return changeResult{
		vehicle:    api.SavedVehicle{Vehicle: vehicle, AppliedVersion: record.AppliedVersion},
		addedPhoto: record.Photo,
	}, nil
}

// findIdempotencyKey returns nil if the request's key is empty or new.
func (service *Service) findIdempotencyKey(ctx context.Context, request ChangeRequest) (*idempotencyKey, error) {
	if request.IdempotencyKey == "" {
		return nil, nil
	}
	var record idempotencyKey
	err := service.db.WithContext(ctx).Take(&record, "user_id = ? AND key = ?", request.Actor.UserID, request.IdempotencyKey).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("load idempotency key of user %s: %w", request.Actor.UserID, err)
	}
	// VehicleID is nil when a client leaves the id of a new vehicle to the server.
	isOtherVehicle := request.VehicleID != uuid.Nil && request.VehicleID != record.VehicleID
	if isOtherVehicle || request.fingerprint != record.Fingerprint {
		return nil, ErrIdempotencyKeyReused
	}
	return &record, nil
}
