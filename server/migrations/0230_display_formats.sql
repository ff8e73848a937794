ALTER TABLE users
    ADD COLUMN date_format text NOT NULL DEFAULT 'day_month_name',
    ADD COLUMN number_format text NOT NULL DEFAULT 'comma_point';
