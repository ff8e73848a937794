-- With the default 100 sample values, a rare text that happens to match one of them looks common, and the planner then
-- reads a whole list by date instead of using its text index.
ALTER INDEX documents_by_text ALTER COLUMN 1 SET STATISTICS 1000;
ALTER INDEX payments_by_text ALTER COLUMN 1 SET STATISTICS 1000;
ALTER INDEX spend_requests_by_text ALTER COLUMN 1 SET STATISTICS 1000;
ALTER TABLE journal_entries ALTER COLUMN memo SET STATISTICS 1000, ALTER COLUMN reference SET STATISTICS 1000;
ANALYZE documents, payments, spend_requests, journal_entries (memo, reference);
