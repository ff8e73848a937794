ALTER TABLE periods
    -- Whether the Admin confirmed the close although a required check was failing.
    ADD COLUMN confirmed_not_ready boolean NOT NULL DEFAULT false,
    -- Every check as it stood at the latest close. NULL for a month that closed together with a later one.
    ADD COLUMN checks jsonb;
-- Every check was a required one until now.
UPDATE periods SET confirmed_not_ready = true WHERE failed_checks <> '[]';

-- The latest comparison of an entity's monthly summaries with its lines.
CREATE TABLE summary_verifications (
    entity_id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    verified_at timestamptz NOT NULL,
    mismatched_months date[] NOT NULL,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
);

-- The control account check reads the postings of the reimbursement subledger by date.
CREATE INDEX journal_entries_of_spend ON journal_entries (entity_id, date) WHERE source IN ('expense', 'reimbursement');

CREATE TABLE close_tasks (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    title text NOT NULL,
    notes text,
    owner_id uuid NOT NULL REFERENCES users,
    first_month date NOT NULL,
    -- NULL while the task repeats.
    last_month date CHECK (last_month >= first_month),
    -- Days from the month's last day to the due date.
    due_day_offset integer NOT NULL,
    version integer NOT NULL,
    UNIQUE (entity_id, id),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
);

-- A sign-off keeps the task as it read then, so that editing a repeating task does not change what was signed.
CREATE TABLE close_task_sign_offs (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    task_id uuid NOT NULL,
    month date NOT NULL,
    title text NOT NULL,
    notes text,
    owner_id uuid NOT NULL REFERENCES users,
    due_day_offset integer NOT NULL,
    signed_off_by uuid NOT NULL REFERENCES users,
    signed_off_at timestamptz NOT NULL,
    comment text,
    PRIMARY KEY (task_id, month),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, task_id) REFERENCES close_tasks (entity_id, id) ON DELETE CASCADE
);
