-- +goose Up
-- An ended row is never reopened, so a replayed action cannot change a later friendship of the same pair.
CREATE TABLE friendships (
    id uuid PRIMARY KEY,
    requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    addressee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (addressee_id <> requester_id),
    status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'canceled', 'removed')),
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX friendships_active_pair
    ON friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id))
    WHERE status IN ('pending', 'accepted');
CREATE INDEX friendships_requester_id ON friendships (requester_id, status) INCLUDE (addressee_id, id, updated_at);
CREATE INDEX friendships_addressee_id ON friendships (addressee_id, status) INCLUDE (requester_id, id, updated_at);

-- Each friendship once from either user's side.
CREATE VIEW friendship_sides AS
    SELECT id, requester_id AS user_id, addressee_id AS other_id, status, true AS is_requester, updated_at
    FROM friendships
    UNION ALL
    SELECT id, addressee_id, requester_id, status, false, updated_at
    FROM friendships;

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    friendship_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_blocked_id ON blocks (blocked_id);

CREATE TABLE notices (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    from_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    friendship_id uuid NOT NULL,
    type text NOT NULL CHECK (type IN ('request', 'accepted', 'removed')),
    is_read boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX notices_user_id ON notices (user_id, created_at DESC, id DESC);
CREATE INDEX notices_from_user_id ON notices (from_user_id);

CREATE TABLE presences (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    state text NOT NULL CHECK (state IN ('working', 'break', 'idle')),
    -- On the server's clock.
    since timestamptz NOT NULL,
    phase_ends_at timestamptz,
    expires_at timestamptz NOT NULL,
    -- On the device's clock.
    device_phase_ends_at timestamptz,
    sent_at timestamptz NOT NULL
) WITH (fillfactor = 70);

-- +goose Down
DROP VIEW friendship_sides;
DROP TABLE presences, notices, blocks, friendships;
