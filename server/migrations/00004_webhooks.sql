-- +goose Up
CREATE TABLE webhooks (
    location_id uuid PRIMARY KEY REFERENCES locations ON DELETE CASCADE,
    url text NOT NULL,
    encrypted_secret bytea NOT NULL,
    -- The location's settings and date that the receiver was last told about.
    snapshot jsonb NOT NULL,
    snapshot_version bigint NOT NULL,
    -- The WebhookDelivery schema of openapi.yaml.
    last_delivery jsonb,
    paused_until timestamptz
);

-- For the count of a location's pending deliveries.
CREATE INDEX pending_jobs_location_index ON pending_jobs (type, (payload ->> 'locationId'));

-- +goose Down
DROP INDEX pending_jobs_location_index;
DROP TABLE webhooks;
