package jobs

// EnqueueScheduledRun lets a test fire the schedule without waiting for a minute to begin.
var EnqueueScheduledRun = (*Queue).enqueueScheduledRun
