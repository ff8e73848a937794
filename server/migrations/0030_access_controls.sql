-- The hours in which a member made a request. It outlives the membership, for reviews of past dates.
CREATE TABLE member_activity (
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    hour timestamptz NOT NULL,
    PRIMARY KEY (organization_id, user_id, hour)
);

-- An Admin's read-only look at the app with the access of a role or of a member.
CREATE TABLE access_previews (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    admin_id uuid NOT NULL,
    role text,
    member_id uuid,
    expires_at timestamptz NOT NULL,
    CHECK ((role IS NULL) <> (member_id IS NULL)),
    FOREIGN KEY (organization_id, admin_id) REFERENCES members ON DELETE CASCADE,
    FOREIGN KEY (organization_id, member_id) REFERENCES members ON DELETE CASCADE
);

CREATE TABLE access_review_sign_offs (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    date date NOT NULL,
    -- The number of access changes up to the end of that date when it was signed.
    review_version integer NOT NULL,
    member_count integer NOT NULL,
    note text NOT NULL,
    signed_by uuid NOT NULL REFERENCES users,
    signed_at timestamptz NOT NULL
);
CREATE INDEX ON access_review_sign_offs (organization_id);

-- The access review replays these events.
CREATE INDEX audit_events_access_changes ON audit_events (chain_id, sequence) WHERE record_type IN ('member', 'role');

CREATE TABLE posting_rules (
    entity_id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    -- In the base currency. A manual journal with a higher total needs a second person; NULL turns the rule off.
    second_person_threshold numeric CHECK (second_person_threshold >= 0),
    version integer NOT NULL,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
);
