//! Turns a row into a valid request, by running its prerequisites and filling in its placeholders.

use std::collections::HashMap;

use anyhow::{Context, Result, ensure};
use serde_json::{Map, Value, json};
use sqlx::PgPool;

use super::{
    fixture::Scope,
    row::{Actor, Row},
    rows::get_row,
    schema::{Operation, get_operation},
};
use crate::support::{TestClient, TestResponse};

pub struct Request {
    operation: Operation,
    /// `{path, query, body}`.
    pub fields: Value,
    /// Each placeholder with the JSON pointer of its position in `fields`.
    pub placeholders: Vec<(String, String)>,
    file: Option<&'static [u8]>,
}

/// The prerequisites that have run in one scope.
pub struct Scenario<'a> {
    pool: &'a PgPool,
    scope: &'a Scope,
    /// Runs the prerequisites that their role allows.
    record_owner: Option<Actor>,
    responses: HashMap<&'static str, Value>,
}

impl Request {
    pub async fn send(&self, client: &TestClient) -> TestResponse {
        let list_fields = |location: &str| self.fields[location].as_object().unwrap().iter();
        let path = list_fields("path").fold(self.operation.path.to_owned(), |path, (name, value)| {
            path.replace(&format!("{{{name}}}"), &format_parameter(value))
        });
        let pairs = list_fields("query").map(|(name, value)| (name, format_parameter(value)));
        let query = url::form_urlencoded::Serializer::new(String::new()).extend_pairs(pairs).finish();
        let body = match self.file {
            Some(file) => file.to_vec(),
            None if self.fields["body"] == json!({}) => Vec::new(),
            None => self.fields["body"].to_string().into_bytes(),
        };
        client.send(self.operation.method.clone(), &format!("{path}?{query}"), body).await
    }

    /// The same request with another value, or a new field, at the JSON `pointer`.
    pub fn with_field(&self, pointer: &str, value: Value) -> Self {
        let mut fields = self.fields.clone();
        let (parent_pointer, key) = pointer.rsplit_once('/').unwrap();
        match fields.pointer_mut(pointer) {
            Some(field) => *field = value,
            None => fields.pointer_mut(parent_pointer).unwrap()[key] = value,
        }
        Self { operation: get_operation(self.operation.id), fields, placeholders: Vec::new(), file: self.file }
    }
}

impl<'a> Scenario<'a> {
    pub fn new(pool: &'a PgPool, scope: &'a Scope, record_owner: Option<Actor>) -> Self {
        Self { pool, scope, record_owner, responses: HashMap::new() }
    }

    pub async fn build_request(&mut self, row: &Row, body_changes: &Value) -> Result<Request> {
        let mut subject = Value::Null;
        for (operation_id, body) in &row.prerequisites {
            subject = Box::pin(self.run_prerequisite(operation_id, body)).await?;
        }
        let operation = get_operation(row.operation_id);
        let mut path = operation.build_parameters("path");
        path.iter_mut()
            .filter(|(name, _)| !subject[name].is_null())
            .for_each(|(name, value)| *value = subject[name].clone());
        path.insert("orgId".to_owned(), json!(self.scope.organization_id));
        let mut body = operation.build_body();
        if body.contains_key("version") && !subject["version"].is_null() {
            body.insert("version".to_owned(), subject["version"].clone());
        }
        let mut fields = json!({
            "path": merge_fields(path, &row.path),
            "query": merge_fields(operation.build_parameters("query"), &row.query),
            "body": merge_fields(merge_fields(body, &row.body), body_changes),
        });

        let placeholders = find_placeholders(&fields, "");
        for (placeholder, pointer) in &placeholders {
            *fields.pointer_mut(pointer).unwrap() = Box::pin(self.resolve_placeholder(placeholder)).await?;
        }
        Ok(Request { operation, fields, placeholders, file: row.file })
    }

    pub async fn resolve_placeholder(&mut self, placeholder: &str) -> Result<Value> {
        let value = match placeholder.split_once('.').unwrap_or((placeholder, "")) {
            ("entity", "") => Some(json!(self.scope.entity_id)),
            ("otherEntity", "") => Some(json!(self.scope.other_entity_id)),
            ("user", role) => {
                self.scope.users.iter().find(|(actor, _)| actor.to_string() == role).map(|(_, user)| json!(user.id))
            }
            ("account", code) => {
                let query =
                    sqlx::query_scalar("SELECT to_json(id) FROM accounts WHERE entity_id = $1::uuid AND code = $2");
                query.bind(&self.scope.entity_id).bind(code).fetch_optional(self.pool).await?
            }
            (operation_id, field_path) => {
                let response = self.run_prerequisite(operation_id, &Value::Null).await?;
                response.pointer(&format!("/{}", field_path.replace('.', "/"))).cloned()
            }
        };
        value.with_context(|| format!("placeholder={placeholder} has no value"))
    }

    /// Runs each operation once, unless `body_changes` asks for another record.
    async fn run_prerequisite(&mut self, operation_id: &str, body_changes: &Value) -> Result<Value> {
        if let Some(response) = self.responses.get(operation_id).filter(|_| body_changes.is_null()) {
            return Ok(response.clone());
        }
        let row = get_row(operation_id);
        let actor = self.record_owner.filter(|actor| row.allows(*actor) && *actor != Actor::OtherEntityMember);
        let request = self.build_request(row, body_changes).await?;
        let response = request.send(&self.scope.users[&actor.unwrap_or(row.seeding_actor)].client).await;
        ensure!(response.status < 300, "prerequisite={operation_id} status={} body={}", response.status, response.body);
        self.responses.insert(row.name, response.body.clone());
        Ok(response.body)
    }
}

fn merge_fields(mut fields: Map<String, Value>, changes: &Value) -> Map<String, Value> {
    fields.extend(changes.as_object().cloned().unwrap_or_default());
    fields
}

fn find_placeholders(value: &Value, pointer: &str) -> Vec<(String, String)> {
    let find_in_child = |key: String, child| find_placeholders(child, &format!("{pointer}/{key}"));
    match value {
        Value::String(text) => {
            let placeholder = text.strip_prefix('{').and_then(|text| text.strip_suffix('}'));
            placeholder.map(|placeholder| (placeholder.to_owned(), pointer.to_owned())).into_iter().collect()
        }
        Value::Array(items) => {
            items.iter().enumerate().flat_map(|(index, item)| find_in_child(index.to_string(), item)).collect()
        }
        Value::Object(fields) => fields.iter().flat_map(|(key, field)| find_in_child(key.clone(), field)).collect(),
        _ => Vec::new(),
    }
}

fn format_parameter(value: &Value) -> String {
    value.as_str().map_or_else(|| value.to_string(), str::to_owned)
}
