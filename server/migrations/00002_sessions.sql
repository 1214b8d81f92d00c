-- +goose Up
CREATE TABLE sessions (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    mode text NOT NULL CHECK (mode IN ('pomodoro', 'custom')),
    -- No foreign key: a session may name a deleted preset.
    preset_id uuid,
    preset_name text,
    started_at timestamptz NOT NULL,
    ended_at timestamptz NOT NULL CHECK (ended_at > started_at),
    focus_sec integer NOT NULL CHECK (focus_sec BETWEEN 1 AND 10800),
    local_date date NOT NULL,
    source text NOT NULL CHECK (source IN ('live', 'recovered', 'offline')),
    time_zone text NOT NULL,
    intervals tstzmultirange NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX sessions_user_id_local_date ON sessions (user_id, local_date);

CREATE TABLE session_tombstones (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    -- Null when the deletion arrived before the upload.
    local_date date,
    PRIMARY KEY (user_id, id)
);

-- A date whose sessions were all deleted keeps its row, with focus_sec 0.
CREATE TABLE daily_totals (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    local_date date NOT NULL,
    focus_sec integer NOT NULL CHECK (focus_sec >= 0),
    last_ended_at timestamptz,
    PRIMARY KEY (user_id, local_date) INCLUDE (focus_sec, last_ended_at)
);

-- Returns one row: the length of the union of the date's focus intervals, and the end of its last session.
-- +goose StatementBegin
CREATE FUNCTION compute_daily_total(target_user_id uuid, target_date date)
RETURNS TABLE (focus_sec integer, last_ended_at timestamptz)
LANGUAGE sql STABLE AS $$
    SELECT
        (SELECT coalesce(round(extract(epoch FROM sum(upper(part) - lower(part)))), 0)::integer
         FROM unnest(merged.intervals) AS part),
        merged.last_ended_at
    FROM (
        SELECT range_agg(part) AS intervals, max(sessions.ended_at) AS last_ended_at
        FROM sessions, unnest(sessions.intervals) AS part
        WHERE sessions.user_id = target_user_id AND sessions.local_date = target_date
    ) AS merged
$$;
-- +goose StatementEnd

-- +goose Down
DROP FUNCTION compute_daily_total;
DROP TABLE daily_totals, session_tombstones, sessions;
