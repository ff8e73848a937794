CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    user_id uuid NOT NULL,
    entity_id uuid,
    category text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    path text NOT NULL,
    created_at timestamptz NOT NULL,
    read_at timestamptz,
    FOREIGN KEY (organization_id, user_id) REFERENCES members ON DELETE CASCADE,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id)
);
CREATE INDEX ON notifications (organization_id, user_id, id);
CREATE INDEX ON notifications (organization_id, user_id) WHERE read_at IS NULL;

-- The categories that the user gets in the app only.
ALTER TABLE users ADD COLUMN muted_mail_categories text[] NOT NULL DEFAULT '{}';
