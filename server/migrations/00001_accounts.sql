-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    -- Null until the profile is saved.
    username text CONSTRAINT users_username_key UNIQUE CHECK (username ~ '^[a-z0-9_]{3,20}$'),
    display_name text NOT NULL DEFAULT '',
    avatar_key text UNIQUE,
    daily_goal_min integer NOT NULL DEFAULT 120 CHECK (daily_goal_min BETWEEN 15 AND 960),
    language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'tr')),
    time_zone text NOT NULL DEFAULT 'UTC',
    history_version bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
) WITH (fillfactor = 85);

CREATE TABLE tokens (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX tokens_user_id ON tokens (user_id);

-- One row per code request. The rows of the last day are also the rate limiter's state.
CREATE TABLE code_requests (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email text NOT NULL,
    network_hash bytea NOT NULL,
    language text NOT NULL,
    -- Both are null until the mail job has generated the code.
    code_hash bytea,
    expires_at timestamptz,
    failure_count integer NOT NULL DEFAULT 0,
    is_used boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX code_requests_email ON code_requests (email, created_at);
CREATE INDEX code_requests_network_hash ON code_requests (network_hash, created_at);

-- Objects to remove from storage, recorded in the transaction that drops the last reference.
CREATE TABLE file_deletions (
    key text PRIMARY KEY,
    due_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE file_deletions, code_requests, tokens, users;
