-- The log first reads the newest events in time order. When its filters leave too few of those, it uses one of the
-- indexes after this one.
CREATE INDEX audit_events_by_time ON audit_events (organization_id, at, id);
CREATE INDEX audit_events_by_type ON audit_events (chain_id, record_type, at, id) INCLUDE (restriction);
CREATE INDEX audit_events_by_action ON audit_events (chain_id, record_type, action, at, id) INCLUDE (user_id, restriction);
CREATE INDEX audit_events_by_user ON audit_events (chain_id, record_type, user_id, at, id) INCLUDE (action, restriction);
-- A short pending list bounds the pause of the write that merges it, and the part of a search that has no index.
CREATE INDEX audit_events_by_term ON audit_events USING gin (search_terms) WITH (gin_pending_list_limit = 512);

-- The latest verification of each chain. It has no foreign key to the chain, whose removal it has to outlive.
CREATE TABLE audit_verifications (
    chain_id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    verified_at timestamptz NOT NULL,
    event_count bigint NOT NULL,
    -- NULL when the chain was intact.
    problem jsonb,
    -- The head when the chain was last found intact. Later verifications require that the chain still contains it.
    checkpoint_sequence bigint,
    checkpoint_hash bytea
);
CREATE INDEX audit_verifications_by_organization ON audit_verifications (organization_id);
