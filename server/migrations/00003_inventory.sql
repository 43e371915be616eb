-- +goose Up
CREATE TABLE vehicles (
    id uuid PRIMARY KEY,
    location_id uuid NOT NULL REFERENCES locations,
    -- Byte order lets vehicles_vin_index serve a range of VINs with one prefix.
    vin text COLLATE "C" NOT NULL,
    status text NOT NULL CHECK (status IN ('draft', 'published', 'sold', 'archived')),
    version integer NOT NULL,
    change_sequence bigint NOT NULL,
    stock_number text NOT NULL,
    stock_date date NOT NULL,
    condition text NOT NULL CHECK (condition IN ('new', 'used', 'certified')),
    search_text text NOT NULL GENERATED ALWAYS AS (lower(replace(
        stock_number || ' ' || vin COLLATE "default" || ' ' || coalesce(year::text, '') || ' ' ||
        coalesce(make, '') || ' ' || coalesce(model, '') || ' ' || coalesce("trim", ''),
        '-', ''
    ))) STORED,
    year integer,
    make text,
    model text,
    "trim" text,
    body text,
    engine text,
    drivetrain text,
    transmission text,
    fuel text,
    ext_color text,
    int_color text,
    mileage integer,
    -- Prices are in cents.
    list_price bigint,
    msrp bigint,
    dealer_cost bigint,
    special_price bigint,
    special_start date,
    special_end date,
    disclaimer_ids jsonb NOT NULL DEFAULT '[]',
    disclaimer_text text,
    description text,
    internal_note text,
    -- These two are copied from photos in each photo transaction, so that a page needs no join.
    photo_count integer NOT NULL DEFAULT 0,
    thumbnail_url text,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    updated_by text NOT NULL,
    published_at timestamptz
);

CREATE UNIQUE INDEX vehicles_vin_index ON vehicles (location_id, vin);
CREATE UNIQUE INDEX vehicles_stock_number_index ON vehicles (location_id, lower(stock_number));
CREATE INDEX vehicles_stock_date_index ON vehicles (location_id, stock_date, created_at, id);
CREATE INDEX vehicles_change_sequence_index ON vehicles (location_id, change_sequence);

CREATE TABLE photos (
    id uuid PRIMARY KEY,
    vehicle_id uuid NOT NULL REFERENCES vehicles,
    position integer NOT NULL,
    storage_key text NOT NULL UNIQUE,
    width integer NOT NULL,
    height integer NOT NULL,
    source_url text,
    created_at timestamptz NOT NULL DEFAULT now(),
    -- Deferrable, so that one statement can exchange positions.
    UNIQUE (vehicle_id, position) DEFERRABLE
);

CREATE TABLE history_entries (
    location_id uuid NOT NULL,
    change_sequence bigint NOT NULL,
    vehicle_id uuid NOT NULL REFERENCES vehicles,
    -- The vehicle's version after the change.
    version integer NOT NULL,
    action text NOT NULL,
    changes jsonb NOT NULL,
    -- True if the edit is empty for a role that may not see dealer cost.
    is_restricted boolean NOT NULL,
    -- The nil UUID for a command-line change.
    actor_id uuid NOT NULL,
    actor_name text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (location_id, change_sequence)
);

CREATE INDEX history_entries_vehicle_index ON history_entries (vehicle_id, change_sequence);

CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL,
    key text NOT NULL,
    fingerprint text NOT NULL,
    vehicle_id uuid NOT NULL,
    -- The answer to an upload, which a retry gets even after the photo was deleted.
    photo jsonb,
    applied_version integer NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);

CREATE INDEX idempotency_keys_created_at_index ON idempotency_keys (created_at);

-- +goose Down
DROP TABLE idempotency_keys, history_entries, photos, vehicles;
