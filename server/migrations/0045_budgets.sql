-- The identity of a fiscal year's budget cells, for their audit history.
CREATE TABLE budgets (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    -- The calendar year in which the fiscal year starts.
    year integer NOT NULL,
    UNIQUE (entity_id, year),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id)
);
