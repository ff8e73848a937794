-- A stored response is a few kilobytes and is rarely read, so compressing it only slows its write.
ALTER TABLE idempotency_keys SET (toast_tuple_target = 8160);
