ALTER TABLE jobs ADD COLUMN manager_id uuid REFERENCES users;

CREATE TABLE approval_policies (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    -- The lowest position whose conditions hold applies.
    position integer NOT NULL,
    name text NOT NULL,
    active boolean NOT NULL,
    -- The conditions and steps.
    rule jsonb NOT NULL,
    remind_after_days integer NOT NULL,
    escalate_after_days integer NOT NULL,
    version integer NOT NULL
);
CREATE INDEX ON approval_policies (organization_id, position);

CREATE TABLE approval_delegations (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    delegator_id uuid NOT NULL,
    delegate_id uuid NOT NULL CHECK (delegate_id <> delegator_id),
    start_date date NOT NULL,
    end_date date NOT NULL CHECK (end_date >= start_date),
    FOREIGN KEY (organization_id, delegator_id) REFERENCES members ON DELETE CASCADE,
    FOREIGN KEY (organization_id, delegate_id) REFERENCES members ON DELETE CASCADE
);
CREATE INDEX ON approval_delegations (organization_id, end_date);

-- Finds everyone who has ever been a member, for naming them on old requests.
CREATE INDEX audit_events_of_members ON audit_events (organization_id, record_id) WHERE record_type = 'member';
