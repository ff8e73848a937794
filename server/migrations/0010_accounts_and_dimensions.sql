-- Records that journal lines refer to. Other tables reference them by (entity_id, id), so that a row
-- cannot point into another entity.

CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    code text NOT NULL,
    name text NOT NULL,
    description text,
    type text NOT NULL CHECK (type IN ('asset', 'liability', 'equity', 'income', 'expense')),
    subtype text NOT NULL,
    cash_flow_class text NOT NULL CHECK (cash_flow_class IN ('cash', 'operating', 'investing', 'financing')),
    parent_id uuid,
    system_role text,
    -- Set only on an account held in a foreign currency; all of its lines are then in that currency.
    currency text,
    required_dimension text CHECK (required_dimension IN ('customer', 'job', 'product', 'class')),
    is_control boolean NOT NULL DEFAULT false,
    is_intercompany boolean NOT NULL DEFAULT false,
    active boolean NOT NULL DEFAULT true,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (id, entity_id),
    UNIQUE (entity_id, code),
    UNIQUE (entity_id, system_role),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, parent_id) REFERENCES accounts (entity_id, id)
);

CREATE TABLE parties (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('customer', 'vendor', 'contractor', 'employee')),
    name text NOT NULL,
    code text,
    email text,
    phone text,
    address text,
    currency text NOT NULL,
    payment_term_days integer CHECK (payment_term_days >= 0),
    tax_id_ciphertext bytea,
    tax_id_mask text,
    is_1099 boolean NOT NULL DEFAULT false,
    active boolean NOT NULL DEFAULT true,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (id, entity_id),
    UNIQUE (entity_id, kind, code),
    CHECK ((tax_id_ciphertext IS NULL) = (tax_id_mask IS NULL)),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
);
CREATE INDEX parties_by_name ON parties (entity_id, lower(name), id);

CREATE TABLE jobs (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    name text NOT NULL,
    code text,
    customer_id uuid,
    status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'done')),
    version integer NOT NULL DEFAULT 1,
    UNIQUE (id, entity_id),
    UNIQUE (entity_id, code),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, customer_id) REFERENCES parties (entity_id, id)
);

CREATE TABLE products (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    name text NOT NULL,
    -- The SKU.
    code text,
    active boolean NOT NULL DEFAULT true,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (id, entity_id),
    UNIQUE (entity_id, code),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
);

CREATE TABLE classes (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    name text NOT NULL,
    code text,
    active boolean NOT NULL DEFAULT true,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (id, entity_id),
    UNIQUE (entity_id, code),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
);

-- The values of all four dimensions in one shape, for pickers, labels and validation.
CREATE VIEW dimension_values AS
    SELECT 'customer' AS dimension, id, organization_id, entity_id, code, name, active FROM parties WHERE kind = 'customer'
    UNION ALL SELECT 'job', id, organization_id, entity_id, code, name, status = 'active' FROM jobs
    UNION ALL SELECT 'product', id, organization_id, entity_id, code, name, active FROM products
    UNION ALL SELECT 'class', id, organization_id, entity_id, code, name, active FROM classes;

CREATE TABLE bank_accounts (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    ledger_account_id uuid NOT NULL UNIQUE,
    name text NOT NULL,
    kind text NOT NULL DEFAULT 'bank' CHECK (kind IN ('bank', 'credit_card')),
    currency text NOT NULL,
    feed_status text NOT NULL DEFAULT 'none' CHECK (feed_status IN ('none', 'connected', 'error')),
    version integer NOT NULL DEFAULT 1,
    UNIQUE (id, entity_id),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (entity_id, ledger_account_id) REFERENCES accounts (entity_id, id)
);
