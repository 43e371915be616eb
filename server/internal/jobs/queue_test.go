package jobs_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lotside/internal/jobs"
	"lotside/internal/testutil"
)

var (
	sampleJob  = jobs.Type[string]{Name: "sample", MaxRetryCount: 1}
	errHandler = errors.New("handler failed")
)

func countPendingJobs(t *testing.T, db *gorm.DB) int64 {
	t.Helper()
	var rowCount int64
	require.NoError(t, db.Table("pending_jobs").Count(&rowCount).Error)
	return rowCount
}

// runSampleJob runs one job to its end, and returns the number of attempts.
func runSampleJob(t *testing.T, payload string, handler func(payload string, attempt int32) error) int32 {
	t.Helper()
	resources := testutil.NewResources(t)
	var attemptCount atomic.Int32
	sampleJob.Handle(resources.Jobs, func(_ context.Context, payload string) error {
		return handler(payload, attemptCount.Add(1))
	})
	require.NoError(t, sampleJob.Enqueue(resources.DB, payload))
	testutil.RunJobs(t, resources)
	require.Eventually(t, func() bool { return countPendingJobs(t, resources.DB) == 0 }, testutil.Timeout, testutil.PollInterval)
	return attemptCount.Load()
}

func TestHandlerReceivesPayload(t *testing.T) {
	received := make(chan string, 1)

	runSampleJob(t, "vehicle-id", func(payload string, _ int32) error {
		received <- payload
		return nil
	})

	require.Equal(t, "vehicle-id", <-received)
}

func TestFailingJobStopsAfterMaxRetryCount(t *testing.T) {
	attemptCount := runSampleJob(t, "", func(string, int32) error { return errHandler })

	require.EqualValues(t, 2, attemptCount)
}

func TestJobWhoseLastAttemptNeverReturnsIsDeleted(t *testing.T) {
	attemptCount := runSampleJob(t, "", func(string, int32) error { panic(errHandler) })

	require.EqualValues(t, 2, attemptCount)
}

func TestPermanentFailureIsNotRetried(t *testing.T) {
	attemptCount := runSampleJob(t, "", func(string, int32) error { return jobs.ErrPermanent })

	require.EqualValues(t, 1, attemptCount)
}

func TestRolledBackTransactionLeavesNoJob(t *testing.T) {
	db := testutil.NewResources(t).DB

	err := db.Transaction(func(tx *gorm.DB) error { return errors.Join(sampleJob.Enqueue(tx, ""), errHandler) })

	require.ErrorIs(t, err, errHandler)
	require.Zero(t, countPendingJobs(t, db))
}

func TestReplicasEnqueueOneScheduledRunPerPeriod(t *testing.T) {
	first := testutil.NewResources(t)
	second := testutil.OpenResources(t, first.Config)
	firedAt := time.Date(2027, 1, 8, 3, 0, 0, 0, time.UTC)

	require.NoError(t, jobs.EnqueueScheduledRun(first.Jobs, t.Context(), "cleanup", firedAt))
	require.NoError(t, jobs.EnqueueScheduledRun(second.Jobs, t.Context(), "cleanup", firedAt.Add(2*time.Second)))

	tasks, err := asynq.NewInspectorFromRedisClient(first.Redis).ListPendingTasks(first.Jobs.ListQueueNames()[0])
	require.NoError(t, err)
	require.Len(t, tasks, 1)
}
