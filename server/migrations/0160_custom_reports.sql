-- A definition names accounts by code and holds no figures, so it applies to whichever entities its reader can open.
CREATE TABLE custom_reports (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations (id) ON DELETE CASCADE,
    owner_id uuid NOT NULL REFERENCES users (id),
    name text NOT NULL,
    definition jsonb NOT NULL,
    is_shared boolean NOT NULL,
    updated_at timestamptz NOT NULL,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (organization_id, id)
);

CREATE TABLE custom_report_pins (
    organization_id uuid NOT NULL,
    report_id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    PRIMARY KEY (report_id, user_id),
    FOREIGN KEY (organization_id, report_id) REFERENCES custom_reports (organization_id, id) ON DELETE CASCADE
);
