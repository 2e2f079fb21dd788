CREATE TABLE assets (
    symbol TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    name_ko TEXT,
    market TEXT NOT NULL,
    provider_code TEXT,
    size_usd DOUBLE PRECISION NOT NULL,
    listing TEXT NOT NULL CHECK (listing IN ('listed', 'registered', 'removed')),
    -- Increases with every write, so that a replica loads only the rows that changed.
    revision BIGINT NOT NULL
);
CREATE INDEX assets_revision_index ON assets (revision);

-- A whole series is one row, so a refresh replaces it atomically.
CREATE TABLE cache_entries (
    key TEXT PRIMARY KEY,
    value JSONB NOT NULL,
    expires_at TIMESTAMPTZ NOT NULL,
    -- Until this time, an expired value serves as stale data during an outage.
    retained_until TIMESTAMPTZ NOT NULL
);

CREATE TABLE job_runs (
    name TEXT PRIMARY KEY,
    succeeded_at TIMESTAMPTZ NOT NULL
);
