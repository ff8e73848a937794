-- A project groups jobs. Journal lines carry the job, and reports roll it up to the job's current project.
CREATE TABLE projects (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL,
    entity_id uuid NOT NULL,
    name text NOT NULL,
    code text,
    active boolean NOT NULL DEFAULT true,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (id, entity_id),
    UNIQUE (entity_id, code),
    FOREIGN KEY (organization_id, entity_id) REFERENCES entities (organization_id, id) ON DELETE CASCADE
);

ALTER TABLE jobs
    ADD COLUMN project_id uuid,
    ADD FOREIGN KEY (entity_id, project_id) REFERENCES projects (entity_id, id);
CREATE INDEX jobs_by_project ON jobs (project_id) WHERE project_id IS NOT NULL;
