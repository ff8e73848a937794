-- Each time a customer was chased. It concerns the invoices that were overdue on its date.
CREATE TABLE reminders (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    party_id uuid NOT NULL,
    date date NOT NULL,
    note text NOT NULL,
    promised_date date CHECK (promised_date >= date),
    is_emailed boolean NOT NULL,
    -- In the base currency.
    overdue_amount numeric NOT NULL,
    created_by uuid NOT NULL REFERENCES users,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, party_id) REFERENCES parties (entity_id, id)
);
CREATE INDEX ON reminders (entity_id, id);
CREATE INDEX ON reminders (party_id, id);
