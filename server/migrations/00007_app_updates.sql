-- +goose Up
CREATE TABLE app_updates (
    id uuid PRIMARY KEY,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    runtime_version text NOT NULL,
    part_name text NOT NULL CHECK (part_name IN ('manifest', 'directive')),
    -- The signature covers these exact bytes, which jsonb would not preserve.
    body bytea NOT NULL,
    signature text NOT NULL,
    rollback_target_id uuid REFERENCES app_updates (id),
    created_at timestamptz NOT NULL,
    UNIQUE (platform, runtime_version, created_at)
);

-- +goose Down
DROP TABLE app_updates;
