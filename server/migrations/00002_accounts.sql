-- +goose Up
CREATE TABLE locations (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    city text NOT NULL,
    timezone text NOT NULL,
    phone text,
    street_address text,
    region text,
    postal_code text,
    latitude double precision,
    longitude double precision,
    store_code text,
    vehicle_url_template text,
    tax_rate_pct double precision NOT NULL DEFAULT 0,
    -- The FinanceSettings schema of openapi.yaml. A jsonb number is an exact decimal.
    finance_settings jsonb NOT NULL DEFAULT '{
        "allowedTermsMonths": [36, 48, 60, 72],
        "defaultTermMonths": 60,
        "defaultAprPct": 7,
        "docFee": 0,
        "taxOnFees": false,
        "roundTo": "cent",
        "tradeTaxCredit": "full"
    }',
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE location_sequences (
    location_id uuid PRIMARY KEY REFERENCES locations ON DELETE CASCADE,
    change_sequence bigint NOT NULL DEFAULT 0
);

CREATE TABLE disclaimers (
    id uuid PRIMARY KEY,
    location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
    title text NOT NULL,
    text text NOT NULL
);

CREATE INDEX disclaimers_location_id_index ON disclaimers (location_id);

CREATE TABLE users (
    id uuid PRIMARY KEY,
    -- Stored in lowercase.
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    -- Empty until the user chooses a password.
    password_hash text NOT NULL DEFAULT '',
    encrypted_mfa_secret bytea,
    -- The time step of the last accepted authenticator code.
    last_mfa_step bigint NOT NULL DEFAULT 0,
    passkey_prompt_dismissed boolean NOT NULL DEFAULT false,
    theme_pref text NOT NULL DEFAULT 'system' CHECK (theme_pref IN ('system', 'light', 'dark')),
    is_disabled boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE memberships (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('inventory', 'sales_manager', 'admin')),
    PRIMARY KEY (user_id, location_id)
);

CREATE INDEX memberships_location_id_index ON memberships (location_id);

CREATE TABLE invitations (
    id uuid PRIMARY KEY,
    location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
    email text NOT NULL,
    role text NOT NULL CHECK (role IN ('inventory', 'sales_manager', 'admin')),
    inviter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Set by the mail job.
    token_hash bytea UNIQUE,
    -- Renewed by a resend.
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (location_id, email)
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    last_used_at timestamptz NOT NULL DEFAULT now(),
    -- The last sign-in or password confirmation.
    authenticated_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX sessions_user_id_index ON sessions (user_id);

-- Keyed by the hash of the typed address, which need not have an account.
CREATE TABLE sign_in_attempts (
    email_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- The first half of a two-request exchange: an MFA step or enrollment, or a WebAuthn ceremony.
CREATE TABLE challenges (
    id uuid PRIMARY KEY,
    purpose text NOT NULL,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    data bytea,
    expires_at timestamptz NOT NULL
);

CREATE INDEX challenges_user_id_index ON challenges (user_id);

CREATE TABLE recovery_codes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    PRIMARY KEY (user_id, code_hash)
);

CREATE TABLE passkeys (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    credential_id bytea NOT NULL UNIQUE,
    credential jsonb NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    last_used_at timestamptz
);

CREATE INDEX passkeys_user_id_index ON passkeys (user_id);

CREATE TABLE password_resets (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL,
    sent_at timestamptz NOT NULL
);

CREATE TABLE feed_items (
    id uuid PRIMARY KEY,
    title text NOT NULL,
    body text NOT NULL,
    image_url text,
    published_at timestamptz NOT NULL
);

CREATE INDEX feed_items_published_at_index ON feed_items (published_at);

CREATE TABLE feed_read_states (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    last_read_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE feed_read_states, feed_items, password_resets, passkeys, recovery_codes, challenges,
    sign_in_attempts, sessions, invitations, memberships, users, disclaimers, location_sequences,
    locations;
