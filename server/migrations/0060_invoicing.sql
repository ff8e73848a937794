-- A code's rate and rules never change, so that issued documents keep their meaning.
CREATE TABLE tax_codes (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    name text NOT NULL,
    percent numeric NOT NULL CHECK (percent BETWEEN 0 AND 100),
    is_inclusive boolean NOT NULL,
    is_recoverable boolean NOT NULL,
    active boolean NOT NULL,
    version integer NOT NULL,
    UNIQUE (id, entity_id),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id)
);
CREATE UNIQUE INDEX tax_codes_name_key ON tax_codes (entity_id, lower(name));

-- Invoices and bills, their credits, and the unallocated part of payments. Amounts are never negative.
CREATE TABLE documents (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    side text NOT NULL CHECK (side IN ('sales', 'purchases')),
    kind text NOT NULL CHECK (kind IN ('standard', 'credit', 'overpayment')),
    -- Given at posting.
    number text,
    status text NOT NULL CHECK (status IN ('draft', 'open', 'partial', 'paid', 'void')),
    party_id uuid NOT NULL,
    -- The other party's own number for it.
    reference text,
    -- The invoice or bill that a credit corrects.
    original_id uuid,
    date date NOT NULL,
    due_date date NOT NULL,
    currency text NOT NULL,
    fx_rate numeric NOT NULL CHECK (fx_rate > 0),
    -- The date of the table rate; NULL when the rate was entered.
    fx_rate_date date,
    notes text,
    total numeric NOT NULL CHECK (total >= 0),
    base_total numeric NOT NULL,
    -- The sums of the document's movements.
    balance numeric NOT NULL DEFAULT 0 CHECK (balance >= 0),
    base_balance numeric NOT NULL DEFAULT 0 CHECK (base_balance >= 0),
    entry_id uuid,
    created_by uuid NOT NULL REFERENCES users,
    version integer NOT NULL,
    UNIQUE (id, entity_id),
    UNIQUE (entity_id, side, number),
    CHECK (balance > 0 OR base_balance = 0),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, party_id) REFERENCES parties (entity_id, id),
    FOREIGN KEY (entity_id, original_id) REFERENCES documents (entity_id, id),
    FOREIGN KEY (entity_id, entry_id) REFERENCES journal_entries (entity_id, id)
);
CREATE INDEX ON documents (organization_id, side, date, id);
CREATE INDEX ON documents (organization_id, side, due_date, id);
CREATE INDEX ON documents (organization_id, side, base_total, id);
CREATE INDEX ON documents (entity_id, side, status);
CREATE INDEX ON documents (party_id, date);
CREATE INDEX ON documents (original_id) WHERE original_id IS NOT NULL;
CREATE INDEX documents_open ON documents (entity_id, side, due_date) WHERE balance > 0;

CREATE TABLE document_lines (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    document_id uuid NOT NULL,
    line_number integer NOT NULL,
    description text NOT NULL,
    quantity numeric NOT NULL,
    unit_price numeric NOT NULL,
    discount_percent numeric NOT NULL,
    account_id uuid NOT NULL,
    tax_code_id uuid,
    customer_id uuid,
    job_id uuid,
    product_id uuid,
    class_id uuid,
    net_amount numeric NOT NULL,
    tax_amount numeric NOT NULL,
    PRIMARY KEY (document_id, line_number),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, document_id) REFERENCES documents (entity_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, account_id) REFERENCES accounts (entity_id, id),
    FOREIGN KEY (entity_id, tax_code_id) REFERENCES tax_codes (entity_id, id),
    FOREIGN KEY (entity_id, customer_id) REFERENCES parties (entity_id, id),
    FOREIGN KEY (entity_id, job_id) REFERENCES jobs (entity_id, id),
    FOREIGN KEY (entity_id, product_id) REFERENCES products (entity_id, id),
    FOREIGN KEY (entity_id, class_id) REFERENCES classes (entity_id, id)
);

-- Whatever settles documents: money, a credit that is applied, or a write-off.
CREATE TABLE payments (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    side text NOT NULL CHECK (side IN ('sales', 'purchases')),
    kind text NOT NULL CHECK (kind IN ('payment', 'refund', 'credit', 'write_off')),
    number text NOT NULL,
    status text NOT NULL CHECK (status IN ('posted', 'void')),
    party_id uuid NOT NULL,
    date date NOT NULL,
    currency text NOT NULL,
    amount numeric NOT NULL CHECK (amount > 0),
    base_amount numeric NOT NULL,
    -- In the base currency, negative for a loss.
    realized_gain numeric NOT NULL,
    reference text,
    -- These four are set when money moved. The amounts are in the bank account's currency.
    bank_account_id uuid,
    method text,
    bank_amount numeric,
    fee numeric,
    entry_id uuid NOT NULL,
    created_by uuid NOT NULL REFERENCES users,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (id, entity_id),
    UNIQUE (entity_id, number),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, party_id) REFERENCES parties (entity_id, id),
    FOREIGN KEY (entity_id, bank_account_id) REFERENCES bank_accounts (entity_id, id),
    FOREIGN KEY (entity_id, entry_id) REFERENCES journal_entries (entity_id, id)
);
CREATE INDEX ON payments (organization_id, side, date, id);
CREATE INDEX ON payments (party_id, date);

-- Each change to a document's open amount. Every line on a receivable or payable control account has one row here with
-- the same date and base amount, which is why aging equals the control account on any date.
CREATE TABLE document_movements (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    document_id uuid NOT NULL,
    entry_id uuid NOT NULL,
    payment_id uuid,
    date date NOT NULL,
    -- Positive when the open amount grows.
    amount numeric NOT NULL,
    base_amount numeric NOT NULL,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, document_id) REFERENCES documents (entity_id, id),
    FOREIGN KEY (entity_id, entry_id) REFERENCES journal_entries (entity_id, id),
    FOREIGN KEY (entity_id, payment_id) REFERENCES payments (entity_id, id)
);
CREATE INDEX ON document_movements (document_id);
CREATE INDEX ON document_movements (entry_id);
CREATE INDEX ON document_movements (entity_id, date) INCLUDE (document_id, amount, base_amount);

-- What each posting or reversal adds to the tax summary, in the base currency. Credits are negative.
CREATE TABLE tax_movements (
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    entry_id uuid NOT NULL,
    tax_code_id uuid NOT NULL,
    side text NOT NULL,
    date date NOT NULL,
    net_amount numeric NOT NULL,
    tax_amount numeric NOT NULL,
    PRIMARY KEY (entry_id, tax_code_id),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, entry_id) REFERENCES journal_entries (entity_id, id),
    FOREIGN KEY (entity_id, tax_code_id) REFERENCES tax_codes (entity_id, id)
);
CREATE INDEX ON tax_movements (entity_id, date);
