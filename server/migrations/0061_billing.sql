ALTER TABLE documents
    ADD COLUMN purchase_request_id uuid,
    -- The request that asks for, or holds, the approval of a bill's present content.
    ADD COLUMN approval_request_id uuid UNIQUE,
    ADD FOREIGN KEY (entity_id, purchase_request_id) REFERENCES spend_requests (entity_id, id),
    ADD FOREIGN KEY (entity_id, approval_request_id) REFERENCES spend_requests (entity_id, id);

ALTER TABLE spend_lines ADD COLUMN id uuid NOT NULL DEFAULT gen_random_uuid() UNIQUE;

-- Time and expenses that can be charged on to a customer. Time has hours, and an expense has a base amount.
CREATE VIEW billable_items AS
    SELECT time.id, time.entity_id, time.date, job.customer_id, time.job_id, time.user_id, coalesce(time.note, '') AS description,
        time.hours, NULL::numeric AS base_amount
    FROM time_entries time JOIN jobs job ON job.id = time.job_id
    WHERE time.billable AND NOT time.deleted
    UNION ALL
    SELECT line.id, line.entity_id, request.date, coalesce(line.customer_id, job.customer_id), line.job_id, request.payee_id,
        coalesce(line.description, request.description), NULL, line.base_amount
    FROM spend_lines line JOIN spend_requests request ON request.id = line.request_id LEFT JOIN jobs job ON job.id = line.job_id
    WHERE request.type IN ('expense', 'reimbursement') AND request.status IN ('approved', 'paid')
        AND (line.customer_id IS NOT NULL OR line.job_id IS NOT NULL);

-- The primary key is what keeps an item from being billed twice. A draft holds its items too.
CREATE TABLE billed_items (
    item_id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    document_id uuid NOT NULL,
    line_number integer NOT NULL,
    FOREIGN KEY (document_id, line_number) REFERENCES document_lines ON DELETE CASCADE
);
CREATE INDEX ON billed_items (document_id, line_number);

CREATE TABLE recurring_schedules (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    -- Each draft copies this document as it stands on that day.
    template_id uuid NOT NULL CONSTRAINT recurring_schedules_template_key UNIQUE,
    frequency text NOT NULL,
    start_date date NOT NULL,
    end_date date,
    next_date date NOT NULL,
    active boolean NOT NULL,
    version integer NOT NULL,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    CONSTRAINT recurring_schedules_template_fkey FOREIGN KEY (entity_id, template_id) REFERENCES documents (entity_id, id)
);
CREATE INDEX ON recurring_schedules (next_date) WHERE active;
