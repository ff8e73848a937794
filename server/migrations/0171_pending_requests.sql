-- Pending requests are the newest few, so without this an inbox sorted by oldest reads every settled request first.
CREATE INDEX spend_requests_pending ON spend_requests (organization_id, date, id) WHERE status = 'submitted';
