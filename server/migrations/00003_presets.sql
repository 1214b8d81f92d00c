-- +goose Up
CREATE TABLE presets (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    name text NOT NULL,
    work_min integer NOT NULL CHECK (work_min BETWEEN 1 AND 180),
    break_min integer NOT NULL CHECK (break_min BETWEEN 0 AND 60),
    long_break_min integer NOT NULL CHECK (long_break_min BETWEEN 0 AND 90),
    long_every integer NOT NULL CHECK (long_every BETWEEN 1 AND 10),
    rounds integer NOT NULL CHECK (rounds BETWEEN 1 AND 20),
    position integer NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE TABLE preset_tombstones (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    PRIMARY KEY (user_id, id)
);

-- +goose Down
DROP TABLE preset_tombstones, presets;
