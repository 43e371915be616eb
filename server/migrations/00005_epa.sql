-- +goose Up
CREATE TABLE epa_vehicles (
    year integer NOT NULL,
    -- The names hold only lower-case letters and digits.
    make_key text NOT NULL,
    model_key text NOT NULL,
    base_model_key text NOT NULL,
    -- Zero and the empty string stand for values that EPA does not give.
    displacement_liters double precision NOT NULL,
    drivetrain text NOT NULL,
    transmission_style text NOT NULL,
    gear_count integer NOT NULL
);

CREATE INDEX epa_vehicles_make_year_idx ON epa_vehicles (make_key, year);

-- +goose Down
DROP TABLE epa_vehicles;
