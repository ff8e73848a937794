ALTER TABLE time_entries
    ADD COLUMN class_id uuid,
    ADD FOREIGN KEY (entity_id, class_id) REFERENCES classes (entity_id, id);
