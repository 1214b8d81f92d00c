-- +goose Up
CREATE TABLE devices (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_token text NOT NULL,
    token_id uuid NOT NULL REFERENCES tokens ON DELETE CASCADE,
    registered_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, device_token)
);
CREATE INDEX devices_token_id ON devices (token_id);

-- A WebSocket stays open only while its row exists, on whichever replica it is.
CREATE TABLE connections (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id uuid NOT NULL,
    device_token text NOT NULL,
    token_id uuid NOT NULL REFERENCES tokens ON DELETE CASCADE,
    FOREIGN KEY (user_id, device_token) REFERENCES devices ON DELETE CASCADE
);
CREATE INDEX connections_user_id ON connections (user_id);
CREATE INDEX connections_token_id ON connections (token_id);

-- +goose Down
DROP TABLE connections, devices;
