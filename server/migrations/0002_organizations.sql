CREATE TABLE organizations (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    owner_id uuid NOT NULL REFERENCES users,
    -- Both are taken from the first entity.
    group_currency text,
    fiscal_start_month integer NOT NULL DEFAULT 1 CHECK (fiscal_start_month BETWEEN 1 AND 12),
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL
);

CREATE TABLE entities (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    name text NOT NULL,
    base_currency text NOT NULL,
    fiscal_start_month integer NOT NULL CHECK (fiscal_start_month BETWEEN 1 AND 12),
    country text NOT NULL,
    time_zone text NOT NULL,
    -- The last day of the latest closed month.
    closed_through date,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    UNIQUE (organization_id, id)
);
CREATE UNIQUE INDEX entities_name_key ON entities (organization_id, lower(name));

CREATE TABLE custom_roles (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    name text NOT NULL,
    description text NOT NULL,
    -- Keys of the permission catalogue.
    permissions text[] NOT NULL,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (organization_id, id)
);
CREATE UNIQUE INDEX custom_roles_name_key ON custom_roles (organization_id, lower(name));

CREATE TABLE members (
    organization_id uuid NOT NULL REFERENCES organizations,
    user_id uuid NOT NULL REFERENCES users,
    -- A built-in role's key, or a custom role's ID.
    role text NOT NULL,
    custom_role_id uuid GENERATED ALWAYS AS (CASE WHEN length(role) = 36 THEN role::uuid END) STORED,
    -- Covers entities created later too. Otherwise member_entities lists the member's entities.
    has_all_entities boolean NOT NULL,
    -- In the group currency.
    approval_limit numeric,
    -- The last day of access, in the time zone of the organization's first entity.
    end_date date,
    manager_id uuid CHECK (manager_id <> user_id),
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (organization_id, user_id),
    FOREIGN KEY (organization_id, custom_role_id) REFERENCES custom_roles (organization_id, id),
    FOREIGN KEY (organization_id, manager_id) REFERENCES members
);
CREATE INDEX ON members (user_id);

CREATE TABLE member_entities (
    organization_id uuid NOT NULL,
    user_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    PRIMARY KEY (organization_id, user_id, entity_id),
    FOREIGN KEY (organization_id, user_id) REFERENCES members ON DELETE CASCADE,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id)
);

CREATE TABLE invitations (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations,
    email text NOT NULL,
    role text NOT NULL,
    has_all_entities boolean NOT NULL,
    entity_ids uuid[] NOT NULL,
    approval_limit numeric,
    end_date date,
    status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'cancelled', 'expired')),
    -- Whoever sent it last. It can be accepted only while they could still grant its access.
    invited_by uuid NOT NULL REFERENCES users,
    send_count integer NOT NULL DEFAULT 1,
    expires_at timestamptz NOT NULL,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON invitations (organization_id);
CREATE INDEX ON invitations (email) WHERE status = 'pending';
