-- What an entity prints on its invoices. The row appears with the first change.
CREATE TABLE invoice_details (
    entity_id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    address text,
    tax_number text,
    email text,
    payment_instructions text,
    logo_file_name text,
    logo_jpeg bytea,
    version integer NOT NULL,
    CHECK ((logo_file_name IS NULL) = (logo_jpeg IS NULL)),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id)
);

CREATE TABLE invoice_mailings (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    document_id uuid NOT NULL,
    recipient text NOT NULL,
    sent_at timestamptz NOT NULL,
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id),
    FOREIGN KEY (entity_id, document_id) REFERENCES documents (entity_id, id)
);
CREATE INDEX ON invoice_mailings (document_id);
CREATE INDEX ON invoice_mailings (organization_id, sent_at);

ALTER TABLE mail_outbox
    ADD COLUMN reply_to text,
    ADD COLUMN attachment_name text,
    ADD COLUMN attachment_type text,
    ADD COLUMN attachment_content bytea,
    ADD CHECK (num_nulls(attachment_name, attachment_type, attachment_content) IN (0, 3));
