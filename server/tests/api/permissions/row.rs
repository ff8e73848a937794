//! One operation's row in the table: who may call it, and what a valid request needs beyond its OpenAPI schema.
//!
//! A string such as `"{entity}"` in a path, query or body is a placeholder:
//!
//! | Placeholder | Value |
//! | --- | --- |
//! | `{entity}`, `{otherEntity}` | The ID of the entity under test, or of the organization's other one. Both use USD |
//! | `{account.1000}` | The ID of the entity's account with that code |
//! | `{user.employee}` | The ID of the member with that role |
//! | `{create_party.id}`, `{list_accounts.items.0.id}` | A field of that operation's response; its row runs first |

use serde_json::Value;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, strum::Display)]
#[strum(serialize_all = "snake_case")]
pub enum Actor {
    /// Creates the records that the others act on.
    Owner,
    Admin,
    Accountant,
    Staff,
    Employee,
    Approver,
    Viewer,
    /// Holds every permission, but only in the organization's other entity.
    OtherEntityMember,
    /// Signed in, and a member of nothing.
    Outsider,
}

use Actor::*;

pub const ALL_ROLES: &[Actor] = &[Accountant, Staff, Employee, Approver, Viewer];
pub const ADMIN_ONLY: &[Actor] = &[];

pub struct Row {
    pub operation_id: &'static str,
    /// What prerequisites and placeholders call the row. It defaults to `operation_id`.
    pub name: &'static str,
    pub allowed_actors: Vec<Actor>,
    pub prerequisites: Vec<(&'static str, Value)>,
    pub seeding_actor: Actor,
    pub is_on_own_record: bool,
    pub path: Value,
    pub query: Value,
    pub body: Value,
    pub file: Option<&'static [u8]>,
    pub is_audited: bool,
    pub spans_entities: bool,
    pub is_tested_elsewhere: bool,
}

impl Row {
    /// An operation on one entity's data, which an Admin and `roles` may call.
    pub fn new(operation_id: &'static str, roles: &[Actor]) -> Self {
        Self {
            operation_id,
            name: operation_id,
            allowed_actors: [&[Admin], roles].concat(),
            prerequisites: Vec::new(),
            seeding_actor: Owner,
            is_on_own_record: false,
            path: Value::Null,
            query: Value::Null,
            body: Value::Null,
            file: None,
            is_audited: true,
            spans_entities: false,
            is_tested_elsewhere: false,
        }
    }

    /// An operation that only `actor` may call, and not an Admin.
    pub fn only_for(operation_id: &'static str, actor: Actor) -> Self {
        Self { allowed_actors: vec![actor], seeding_actor: actor, ..Self::new(operation_id, &[]) }
    }

    /// An operation outside any organization, which every signed-in user may call.
    pub fn for_any_user(operation_id: &'static str) -> Self {
        Self::new(operation_id, &[ALL_ROLES, &[OtherEntityMember, Outsider]].concat())
    }

    /// An operation that no role governs and one plain request cannot exercise, such as sign-in or a WebSocket.
    /// `test_module` is the file in `tests/api` that covers it.
    pub fn tested_in(operation_id: &'static str, test_module: &str) -> Self {
        let path = format!("{}/tests/api/{test_module}", env!("CARGO_MANIFEST_DIR"));
        assert!(std::path::Path::new(&path).exists(), "operation={operation_id} names a missing file: {path}");
        Self { is_tested_elsewhere: true, ..Self::new(operation_id, &[]) }
    }

    /// Makes this a further row of its operation, such as another import kind.
    pub fn with_name(self, name: &'static str) -> Self {
        Self { name, ..self }
    }

    /// The member of the other entity may call it too, though its response must still hide this entity.
    pub fn organization_wide(mut self) -> Self {
        self.allowed_actors.push(OtherEntityMember);
        self
    }

    /// Runs that operation's row first. The last one's response supplies the path's IDs and the body's `version`.
    pub fn after(self, operation_id: &'static str) -> Self {
        self.after_with(operation_id, Value::Null)
    }

    /// Like `after`, with the fields of `body` replacing those of that row.
    pub fn after_with(mut self, operation_id: &'static str, body: Value) -> Self {
        self.prerequisites.push((operation_id, body));
        self
    }

    /// Who runs this row when it is another's prerequisite, instead of the owner.
    pub fn seeded_by(self, seeding_actor: Actor) -> Self {
        Self { seeding_actor, ..self }
    }

    /// Each actor runs the prerequisites that their role allows, and so acts on a record of their own.
    pub fn on_own_record(self) -> Self {
        Self { is_on_own_record: true, ..self }
    }

    pub fn with_path(self, path: Value) -> Self {
        Self { path, ..self }
    }

    pub fn with_query(self, query: Value) -> Self {
        Self { query, ..self }
    }

    /// Replaces or adds to the required fields, which get sample values from the schema.
    pub fn with_body(self, body: Value) -> Self {
        Self { body, ..self }
    }

    pub fn with_file(self, file: &'static [u8]) -> Self {
        Self { file: Some(file), ..self }
    }

    /// For a request other than GET that changes none of the organization's records, such as a preview.
    pub fn without_event(self) -> Self {
        Self { is_audited: false, ..self }
    }

    /// The body may name records of any of the caller's entities.
    pub fn spanning_entities(self) -> Self {
        Self { spans_entities: true, ..self }
    }

    pub fn allows(&self, actor: Actor) -> bool {
        self.allowed_actors.contains(&actor)
    }
}
