// Package jobs runs background work at least once. A job is a pending_jobs row, written in the
// transaction that causes it and deleted when it has run, so an outage of Redis loses none.
package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm"
)

// cleanupRetryCount adds a retry that only deletes the row. After a last attempt that panicked,
// timed out or was killed, asynq would otherwise archive the task, and the row would stay.
const cleanupRetryCount = 1

// ErrPermanent marks a handler's error that a retry cannot fix. Wrap it with %w.
var ErrPermanent = errors.New("permanent job failure")

// Type declares a kind of job. Payload holds ids, never secrets.
type Type[Payload any] struct {
	Name string
	// MaxRetryCount bounds the retries, whose delay doubles from one second to ten minutes.
	MaxRetryCount int
	// IsBulk selects separate workers, so that long work does not delay mail and webhooks.
	IsBulk bool
}

type pendingJob struct {
	ID      uuid.UUID
	Type    string
	Payload string
	// DispatchAt is when the job is next handed to asynq.
	DispatchAt time.Time
}

// Enqueue stores a job, which runs after tx commits.
func (jobType Type[Payload]) Enqueue(tx *gorm.DB, payload Payload) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload of job %s: %w", jobType.Name, err)
	}
	err = tx.Omit("DispatchAt").Create(&pendingJob{ID: uuid.New(), Type: jobType.Name, Payload: string(encoded)}).Error
	if err != nil {
		return fmt.Errorf("store job %s: %w", jobType.Name, err)
	}
	return nil
}

// Handle registers the function that runs this type's jobs. It must be idempotent, and must be
// registered before queue runs.
func (jobType Type[Payload]) Handle(queue *Queue, handler func(context.Context, Payload) error) {
	queue.optionsByType[jobType.Name] = []asynq.Option{
		asynq.Queue(queue.getQueueName(jobType.IsBulk)),
		asynq.MaxRetry(jobType.MaxRetryCount + cleanupRetryCount),
	}
	queue.mux.HandleFunc(jobType.Name, func(ctx context.Context, _ *asynq.Task) error {
		return queue.runPendingJob(ctx, func(encoded string) error {
			var payload Payload
			if err := json.Unmarshal([]byte(encoded), &payload); err != nil {
				return fmt.Errorf("%w: decode payload: %w", ErrPermanent, err)
			}
			return handler(ctx, payload)
		})
	})
}

// IsLastAttempt reports whether the job that owns ctx is abandoned if it fails now.
func IsLastAttempt(ctx context.Context) bool {
	return countRemainingRetries(ctx) <= 0
}

// countRemainingRetries is negative during the cleanup retry.
func countRemainingRetries(ctx context.Context) int {
	retryCount, _ := asynq.GetRetryCount(ctx)
	maxRetryCount, _ := asynq.GetMaxRetry(ctx)
	return maxRetryCount - cleanupRetryCount - retryCount
}

// runPendingJob runs the row whose id is the task's id, and deletes it unless a retry follows.
func (queue *Queue) runPendingJob(ctx context.Context, handler func(payload string) error) error {
	jobID, _ := asynq.GetTaskID(ctx)
	var job pendingJob
	err := queue.db.WithContext(ctx).Take(&job, "id = ?", jobID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	// RevokeTask frees the task id, so that the row can be dispatched again.
	if err != nil {
		return fmt.Errorf("load job %s: %w: %w", jobID, err, asynq.RevokeTask)
	}

	var handlerErr error
	if countRemainingRetries(ctx) >= 0 {
		handlerErr = handler(job.Payload)
	}
	if handlerErr != nil && !IsLastAttempt(ctx) && !errors.Is(handlerErr, ErrPermanent) {
		return handlerErr
	}
	if err := errors.Join(handlerErr, queue.db.WithContext(ctx).Delete(&job).Error); err != nil {
		return fmt.Errorf("finish job %s: %w: %w", jobID, err, asynq.RevokeTask)
	}
	return nil
}
