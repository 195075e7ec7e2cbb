-- +goose Up
CREATE TABLE profiles (
    id           uuid PRIMARY KEY,
    provider     text NOT NULL CHECK (provider IN ('apple', 'google', 'email')),
    subject      text NOT NULL,
    email        text NOT NULL,
    display_name text NOT NULL,
    deleted_at   timestamptz,

    CONSTRAINT active_profile_has_subject
        CHECK (deleted_at IS NOT NULL OR subject <> ''),
    CONSTRAINT deleted_profile_is_erased
        CHECK (deleted_at IS NULL OR (subject = '' AND email = '' AND display_name = ''))
);

CREATE UNIQUE INDEX profiles_identity_key ON profiles (provider, subject) WHERE deleted_at IS NULL;
CREATE INDEX profiles_deleted_at_idx ON profiles (deleted_at) WHERE deleted_at IS NOT NULL;

-- +goose Down
DROP TABLE profiles;
