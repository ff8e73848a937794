-- The figures, in USD, that an accountant has set. Other years take the built-in ones.
CREATE TABLE form_1099_thresholds (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    year integer NOT NULL,
    amount numeric NOT NULL CHECK (amount > 0),
    UNIQUE (organization_id, year)
);
