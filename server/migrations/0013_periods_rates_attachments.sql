-- The close history of a month. entities.closed_through decides whether the month is closed now.
CREATE TABLE periods (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    month date NOT NULL CHECK (extract(day FROM month) = 1),
    first_closed_at timestamptz NOT NULL,
    closed_at timestamptz NOT NULL,
    closed_by uuid REFERENCES users (id),
    close_reason text,
    -- The readiness checks that were failing when the close was confirmed.
    failed_checks jsonb NOT NULL,
    reopened_at timestamptz,
    reopened_by uuid REFERENCES users (id),
    reopen_reason text,
    PRIMARY KEY (entity_id, month),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
);

-- One unit of base buys `rate` units of quote. A manual rate is kept beside the fetched one that it overrides.
CREATE TABLE fx_rates (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
    base text NOT NULL,
    quote text NOT NULL CHECK (quote <> base),
    date date NOT NULL,
    source text NOT NULL CHECK (source IN ('fetched', 'manual')),
    rate numeric NOT NULL CHECK (rate > 0),
    version integer NOT NULL DEFAULT 1,
    UNIQUE (organization_id, base, quote, date, source)
);
CREATE INDEX fx_rates_by_date ON fx_rates (organization_id, date, id);

-- The pairs that have had a rate, so that a lookup finds its routes without scanning fx_rates.
CREATE TABLE fx_pairs (
    organization_id uuid NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
    base text NOT NULL,
    quote text NOT NULL,
    PRIMARY KEY (organization_id, base, quote)
);

CREATE TABLE attachments (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    record_type text NOT NULL,
    record_id uuid NOT NULL,
    file_name text NOT NULL,
    content_type text NOT NULL,
    byte_count integer NOT NULL,
    -- Lower-case hexadecimal.
    sha256 text NOT NULL,
    content bytea NOT NULL,
    uploaded_by uuid REFERENCES users (id),
    uploaded_at timestamptz NOT NULL,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
);
-- Pictures and PDFs are compressed already.
ALTER TABLE attachments ALTER COLUMN content SET STORAGE EXTERNAL;
CREATE INDEX attachments_by_record ON attachments (record_id);
CREATE INDEX attachments_by_digest ON attachments (organization_id, sha256);
