CREATE TABLE member_preferences (
    organization_id uuid NOT NULL,
    user_id uuid NOT NULL,
    favorite_reports text[] NOT NULL DEFAULT '{}',
    is_setup_hidden boolean NOT NULL DEFAULT false,
    -- The member's KPIs in order, with their targets. NULL until the member changes the default ones.
    kpis jsonb,
    PRIMARY KEY (organization_id, user_id),
    FOREIGN KEY (organization_id, user_id) REFERENCES members ON DELETE CASCADE
);
