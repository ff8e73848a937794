-- The last number given to each kind of record, such as SR-0042.
CREATE TABLE record_numbers (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    prefix text NOT NULL,
    last_number bigint NOT NULL,
    PRIMARY KEY (entity_id, prefix),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id)
);

CREATE TABLE budget_cells (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    account_id uuid NOT NULL,
    month date NOT NULL CHECK (extract(day FROM month) = 1),
    -- In the base currency, positive on the account's normal side.
    amount numeric NOT NULL,
    PRIMARY KEY (entity_id, month, account_id),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, account_id) REFERENCES accounts (entity_id, id)
);

-- Mileage and per diem, in the base currency.
CREATE TABLE allowance_rates (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    kind text NOT NULL,
    unit text NOT NULL,
    effective_date date NOT NULL,
    rate numeric NOT NULL CHECK (rate > 0),
    CONSTRAINT allowance_rates_date_key UNIQUE (entity_id, kind, effective_date),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id)
);

-- The most that one request should charge to an account, in the base currency.
CREATE TABLE category_caps (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    account_id uuid NOT NULL CONSTRAINT category_caps_account_key UNIQUE,
    amount numeric NOT NULL CHECK (amount > 0),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, account_id) REFERENCES accounts (entity_id, id)
);

CREATE TABLE reimbursement_batches (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    number text NOT NULL,
    date date NOT NULL,
    bank_account_id uuid NOT NULL,
    -- In the base currency.
    total numeric NOT NULL,
    -- Kept after a void, which returns the requests to approved.
    request_ids uuid[] NOT NULL,
    status text NOT NULL CHECK (status IN ('paid', 'void')),
    entry_id uuid NOT NULL,
    paid_by uuid NOT NULL REFERENCES users,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (id, entity_id),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, bank_account_id) REFERENCES bank_accounts (entity_id, id),
    FOREIGN KEY (entity_id, entry_id) REFERENCES journal_entries (entity_id, id)
);
CREATE INDEX ON reimbursement_batches (entity_id, id);

CREATE TABLE spend_requests (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    number text NOT NULL,
    requester_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    version integer NOT NULL,

    -- What the requester entered.
    type text NOT NULL,
    payee_id uuid NOT NULL REFERENCES users,
    date date NOT NULL,
    description text NOT NULL,
    currency text NOT NULL,
    amount numeric NOT NULL CHECK (amount > 0),
    vendor_id uuid,
    vendor_name text,
    payment_account_id uuid,
    purchase_request_id uuid,
    ocr_data jsonb,

    -- Frozen at submission; zero or NULL in a draft.
    submitted_at timestamptz,
    base_amount numeric NOT NULL DEFAULT 0,
    group_amount numeric NOT NULL DEFAULT 0,
    submission jsonb,

    -- Progress.
    status text NOT NULL,
    route jsonb,
    remind_at timestamptz,
    escalate_at timestamptz,
    approver_id uuid REFERENCES users,
    comment text,
    decided_at timestamptz,
    entry_id uuid,
    batch_id uuid,

    UNIQUE (id, entity_id),
    UNIQUE (entity_id, number),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, vendor_id) REFERENCES parties (entity_id, id),
    FOREIGN KEY (entity_id, payment_account_id) REFERENCES accounts (entity_id, id),
    FOREIGN KEY (entity_id, purchase_request_id) REFERENCES spend_requests (entity_id, id),
    FOREIGN KEY (entity_id, entry_id) REFERENCES journal_entries (entity_id, id),
    FOREIGN KEY (entity_id, batch_id) REFERENCES reimbursement_batches (entity_id, id)
);
CREATE INDEX ON spend_requests (organization_id, date, id);
CREATE INDEX ON spend_requests (organization_id, group_amount, id);
CREATE INDEX ON spend_requests (entity_id, status, date) INCLUDE (type);
CREATE INDEX ON spend_requests (requester_id, date);
CREATE INDEX ON spend_requests (payee_id, status);
CREATE INDEX ON spend_requests (entity_id, lower(vendor_name), date);
CREATE INDEX ON spend_requests (purchase_request_id) WHERE purchase_request_id IS NOT NULL;
CREATE INDEX ON spend_requests (least(remind_at, escalate_at)) WHERE status = 'submitted';

CREATE TABLE spend_lines (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    request_id uuid NOT NULL,
    line_number integer NOT NULL,
    description text,
    account_id uuid NOT NULL,
    customer_id uuid,
    job_id uuid,
    class_id uuid,
    -- Set for mileage and per diem.
    allowance jsonb,
    amount numeric NOT NULL CHECK (amount > 0),
    base_amount numeric NOT NULL,
    -- The part of an approved purchase request's base amount that nothing has consumed yet.
    committed_amount numeric NOT NULL DEFAULT 0,
    PRIMARY KEY (request_id, line_number),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, request_id) REFERENCES spend_requests (entity_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, account_id) REFERENCES accounts (entity_id, id),
    FOREIGN KEY (entity_id, customer_id) REFERENCES parties (entity_id, id),
    FOREIGN KEY (entity_id, job_id) REFERENCES jobs (entity_id, id),
    FOREIGN KEY (entity_id, class_id) REFERENCES classes (entity_id, id)
);
CREATE INDEX ON spend_lines (entity_id, account_id) WHERE committed_amount > 0;
CREATE INDEX ON spend_lines (job_id) WHERE job_id IS NOT NULL;

-- The expenses and other records that use up a purchase request, in the base currency.
CREATE TABLE commitment_consumptions (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    request_id uuid NOT NULL,
    record_id uuid NOT NULL,
    amount numeric NOT NULL,
    PRIMARY KEY (request_id, record_id),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, request_id) REFERENCES spend_requests (entity_id, id)
);

-- Spend that is approved and not yet posted, in the base currency, for budgets and jobs.
CREATE VIEW commitments AS
    SELECT line.entity_id, line.request_id AS record_id, request.date, line.account_id, line.job_id,
        line.committed_amount AS amount
    FROM spend_lines line JOIN spend_requests request ON request.id = line.request_id
    WHERE line.committed_amount > 0;

-- The conversation on a request: each change of status, and comments.
CREATE TABLE spend_activities (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    request_id uuid NOT NULL,
    kind text NOT NULL,
    -- NULL for a reminder or an escalation.
    user_id uuid REFERENCES users,
    on_behalf_of uuid REFERENCES users,
    comment text,
    at timestamptz NOT NULL,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, request_id) REFERENCES spend_requests (entity_id, id) ON DELETE CASCADE
);
CREATE INDEX ON spend_activities (request_id, id);

-- The accounts that a request can be charged to.
CREATE VIEW spend_accounts AS
    SELECT id, entity_id, code, name, required_dimension, system_role FROM accounts
    WHERE active AND NOT is_control AND NOT is_intercompany AND currency IS NULL
        AND required_dimension IS DISTINCT FROM 'product'
        AND (system_role IS NULL OR system_role IN ('general_expense', 'job_materials', 'bank_fees', 'fixed_assets'))
        AND (type = 'expense' OR subtype IN ('other_current_asset', 'fixed_asset'));
