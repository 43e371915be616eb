package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/robfig/cron/v3"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	pollInterval      = 100 * time.Millisecond
	outageInterval    = time.Second
	dispatchBatchSize = 200
	maxRetryDelay     = 10 * time.Minute
	workerCount       = 16
	bulkWorkerCount   = 4
)

// Queue hands pending jobs to asynq, and runs asynq's workers and the schedule.
type Queue struct {
	db            *gorm.DB
	redis         *redis.Client
	client        *asynq.Client
	namespace     string
	mux           *asynq.ServeMux
	optionsByType map[string][]asynq.Option
	scheduler     *cron.Cron
}

// NewQueue returns a queue whose Redis keys contain namespace.
func NewQueue(db *gorm.DB, client *redis.Client, namespace string) *Queue {
	return &Queue{
		db:            db,
		redis:         client,
		client:        asynq.NewClientFromRedisClient(client),
		namespace:     namespace,
		mux:           asynq.NewServeMux(),
		optionsByType: map[string][]asynq.Option{},
		scheduler:     cron.New(cron.WithLocation(time.UTC)),
	}
}

// Run processes jobs until ctx ends, then waits for the running ones.
func (queue *Queue) Run(ctx context.Context) error {
	for queueName, concurrency := range map[string]int{
		queue.getQueueName(false): workerCount,
		queue.getQueueName(true):  bulkWorkerCount,
	} {
		server := queue.newWorkerServer(queueName, concurrency)
		if err := server.Start(queue.mux); err != nil {
			return fmt.Errorf("start workers of queue %s: %w", queueName, err)
		}
		defer server.Shutdown()
	}
	queue.scheduler.Start()
	defer queue.scheduler.Stop()

	for {
		delay := pollInterval
		if err := queue.dispatchDueJobs(ctx); err != nil && ctx.Err() == nil {
			slog.WarnContext(ctx, "dispatch pending jobs", "error", err)
			delay = outageInterval
		}
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(delay):
		}
	}
}

func (queue *Queue) getQueueName(isBulk bool) string {
	if isBulk {
		return queue.namespace + ":bulk"
	}
	return queue.namespace + ":default"
}

func (queue *Queue) newWorkerServer(queueName string, concurrency int) *asynq.Server {
	return asynq.NewServerFromRedisClient(queue.redis, asynq.Config{
		Queues:                   map[string]int{queueName: 1},
		Concurrency:              concurrency,
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: time.Second,
		RetryDelayFunc:           getRetryDelay,
		// asynq's own log is unstructured. The dispatcher reports an outage of Redis.
		LogLevel: asynq.FatalLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			slog.WarnContext(ctx, "run job", "type", task.Type(), "isLastAttempt", IsLastAttempt(ctx), "error", err)
		}),
	})
}

func getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return min(time.Second<<min(retryCount, 20), maxRetryDelay)
}

// dispatchDueJobs hands each due row to asynq and makes it due again in a minute, in case Redis
// loses the task. While the task exists, its id makes the repetition a no-op.
func (queue *Queue) dispatchDueJobs(ctx context.Context) error {
	return queue.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		dueIDs := tx.Model(&pendingJob{}).Select("id").Where("dispatch_at <= now()").
			Order("dispatch_at").Limit(dispatchBatchSize).
			Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked})
		var dueJobs []pendingJob
		err := tx.Model(&dueJobs).Clauses(clause.Returning{}).Where("id IN (?)", dueIDs).
			Update("dispatch_at", gorm.Expr("now() + interval '1 minute'")).Error
		if err != nil {
			return fmt.Errorf("claim due jobs: %w", err)
		}
		for _, job := range dueJobs {
			// During an upgrade, a newer replica can store a type that this one does not know.
			options, isKnown := queue.optionsByType[job.Type]
			if !isKnown {
				continue
			}
			if err := queue.enqueueOnce(ctx, job.ID.String(), asynq.NewTask(job.Type, nil, options...)); err != nil {
				return err
			}
		}
		return nil
	})
}

func (queue *Queue) enqueueOnce(ctx context.Context, taskID string, task *asynq.Task) error {
	_, err := queue.client.EnqueueContext(ctx, task, asynq.TaskID(taskID))
	if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
		return fmt.Errorf("enqueue task %s at REDIS_URL: %w", taskID, err)
	}
	return nil
}

// ListQueueNames returns the names of the asynq queues in Redis.
func (queue *Queue) ListQueueNames() []string {
	return []string{queue.getQueueName(false), queue.getQueueName(true)}
}
