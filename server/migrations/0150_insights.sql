-- An organization without a row uses the default minimum.
CREATE TABLE insight_settings (
    organization_id uuid PRIMARY KEY REFERENCES organizations ON DELETE CASCADE,
    -- In the group currency.
    minimum_amount numeric NOT NULL CHECK (minimum_amount >= 0),
    version integer NOT NULL
);

-- A member's commentary on an account's result in a month.
CREATE TABLE insight_explanations (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    account_id uuid NOT NULL,
    month date NOT NULL CHECK (extract(day FROM month) = 1),
    note text NOT NULL,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    version integer NOT NULL DEFAULT 1,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, account_id) REFERENCES accounts (entity_id, id) ON DELETE CASCADE
);
CREATE INDEX ON insight_explanations (entity_id, month);
