package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
)

// taskIDRetention keeps a finished run's task id for longer than replicas' clocks can differ.
const taskIDRetention = 5 * time.Minute

// Schedule runs handler on one replica at each UTC time of the five-field cron expression. A run
// that fails or falls in an outage is not repeated, so handler must catch up by itself.
func (queue *Queue) Schedule(name, expression string, handler func(context.Context) error) error {
	queue.mux.HandleFunc(name, func(ctx context.Context, _ *asynq.Task) error { return handler(ctx) })
	_, err := queue.scheduler.AddFunc(expression, func() {
		if err := queue.enqueueScheduledRun(context.Background(), name, time.Now()); err != nil {
			slog.Warn("enqueue scheduled job", "name", name, "error", err)
		}
	})
	if err != nil {
		return fmt.Errorf("schedule job %s at %q: %w", name, expression, err)
	}
	return nil
}

// enqueueScheduledRun is called in every replica. They all derive the same task id from the
// minute, so one task results.
func (queue *Queue) enqueueScheduledRun(ctx context.Context, name string, firedAt time.Time) error {
	taskID := fmt.Sprintf("%s:%d", name, firedAt.Truncate(time.Minute).Unix())
	task := asynq.NewTask(name, nil,
		asynq.Queue(queue.getQueueName(false)), asynq.MaxRetry(0), asynq.Retention(taskIDRetention))
	return queue.enqueueOnce(ctx, taskID, task)
}
