-- The progress of long requests, which any server instance can report. A row lives as long as its request,
-- so it needs no crash safety.
CREATE UNLOGGED TABLE request_progress (
    user_id uuid NOT NULL,
    request_id uuid NOT NULL,
    stage text NOT NULL,
    completed_count bigint NOT NULL,
    total_count bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, request_id)
);
