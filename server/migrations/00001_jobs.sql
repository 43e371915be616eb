-- +goose Up
CREATE TABLE pending_jobs (
    id uuid PRIMARY KEY,
    type text NOT NULL,
    payload jsonb NOT NULL,
    dispatch_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX pending_jobs_dispatch_at_index ON pending_jobs (dispatch_at);

-- +goose Down
DROP TABLE pending_jobs;
