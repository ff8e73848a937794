CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    name text,
    created_at timestamptz NOT NULL
);

-- One row per address, so that the attempt counts survive a resend.
CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash text,
    expires_at timestamptz NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    daily_failure_count integer NOT NULL DEFAULT 0,
    day_started_at timestamptz NOT NULL,
    locked_until timestamptz
);

CREATE TABLE sign_in_code_requests (
    id uuid PRIMARY KEY,
    email text NOT NULL,
    client_address text NOT NULL,
    requested_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_code_requests (email, requested_at);
CREATE INDEX ON sign_in_code_requests (client_address, requested_at);

-- A signed-in device, and the family of its refresh tokens.
CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client text NOT NULL,
    user_agent text NOT NULL,
    client_address text NOT NULL,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE refresh_tokens (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    rotated_at timestamptz
);
CREATE INDEX ON refresh_tokens (session_id);
