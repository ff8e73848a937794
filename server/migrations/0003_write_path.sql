-- One chain per entity, and one per organization for organization-wide records; id is that owner's ID.
CREATE TABLE audit_chains (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    event_count bigint NOT NULL,
    head_hash bytea NOT NULL,
    UNIQUE (organization_id, id)
);

CREATE TABLE audit_events (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    chain_id uuid NOT NULL,
    sequence bigint NOT NULL,
    entity_id uuid,
    -- NULL when a scheduled task made the change.
    user_id uuid,
    action text NOT NULL,
    record_type text NOT NULL,
    record_id uuid NOT NULL,
    record_label text NOT NULL,
    -- json, unlike jsonb, returns the exact text that was hashed.
    before json,
    after json,
    reason text,
    -- A permission that a member needs to see this event, besides the one for its record type.
    restriction text,
    client text NOT NULL,
    at timestamptz NOT NULL,
    hash_version smallint NOT NULL,
    hash bytea NOT NULL,
    -- Derived from the hashed columns, for text search only.
    search_terms tsvector NOT NULL DEFAULT '',
    UNIQUE (chain_id, sequence),
    FOREIGN KEY (organization_id, chain_id) REFERENCES audit_chains (organization_id, id)
);
CREATE INDEX audit_events_by_record ON audit_events (record_id);

-- Outside the hash and the immutability rule, so that deleting an account can clear it.
CREATE TABLE audit_event_addresses (
    event_id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    client_address text NOT NULL
);

-- The purge of a deleted organization sets ledgerspan.purging for its own transaction.
CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'DELETE' AND current_setting('ledgerspan.purging', true) = 'on' THEN
        RETURN OLD;
    END IF;
    RAISE EXCEPTION 'row is immutable: table=% operation=%', TG_TABLE_NAME, TG_OP;
END
$$;

CREATE TRIGGER audit_events_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
    FOR EACH STATEMENT EXECUTE FUNCTION reject_change();

CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL,
    -- The nil UUID for a request made outside any organization.
    organization_id uuid NOT NULL,
    key text NOT NULL,
    request_hash bytea NOT NULL,
    response_body text,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, organization_id, key)
);
CREATE INDEX ON idempotency_keys (created_at);

CREATE TABLE mail_outbox (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    recipient text NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    due_at timestamptz NOT NULL
);
CREATE INDEX ON mail_outbox (due_at);
