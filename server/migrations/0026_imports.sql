CREATE TABLE imports (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
    -- NULL for organization-wide records such as exchange rates.
    entity_id uuid,
    kind text NOT NULL,
    file_name text,
    imported_count integer NOT NULL,
    skipped_count integer NOT NULL,
    -- The span of the imported records, for kinds that have dates.
    first_date date,
    last_date date,
    created_by uuid NOT NULL REFERENCES users (id),
    created_at timestamptz NOT NULL,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
);
CREATE INDEX imports_by_organization ON imports (organization_id, id);

-- Recognizes a journal entry that an earlier import posted.
CREATE TABLE imported_entries (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    reference text NOT NULL,
    -- SHA-256 of the entry's date and lines as the file gave them.
    content_hash bytea NOT NULL,
    PRIMARY KEY (entity_id, reference, content_hash),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
);
