//! What must hold for every row. Each check adds a line to `failures` for each violation.

use anyhow::Result;
use serde_json::{Value, json};

use super::{
    fixture::{Attempt, ENTITY_NAME, Fixture},
    request::{Request, Scenario},
    row::{ALL_ROLES, Actor, Row},
    rows::get_row,
    schema::get_operation,
    undo_log::Checkpoint,
};
use crate::support::get_id;

pub async fn check_every_actor(fixture: &Fixture, row: &Row, failures: &mut Vec<String>) -> Result<()> {
    let mut actors = [&[Actor::Admin], ALL_ROLES, &[Actor::OtherEntityMember, Actor::Outsider]].concat();
    actors.extend(row.allows(Actor::Owner).then_some(Actor::Owner));
    let actor_groups = if row.is_on_own_record { actors.chunks(1) } else { actors.chunks(actors.len()) };

    let operation = get_operation(row.operation_id);
    let checkpoint = Checkpoint::create(&fixture.app.pool).await;
    for actors in actor_groups {
        let request = build_request(fixture, row, actors[0]).await?;
        for &actor in actors {
            let attempt = fixture.attempt_request(fixture.get_client(actor), &request).await;
            if let Some(violation) = find_violation(fixture, row, actor, &attempt) {
                failures.push(format!("actor={actor} {violation}: {}", attempt.describe()));
            }
            if actor == Actor::OtherEntityMember && request.fields["query"]["entity"].is_string() {
                check_consolidated_scope(fixture, &request, failures).await;
            }
        }
        if actors.contains(&Actor::Admin) && operation.is_write() && operation.path.starts_with("/orgs/") {
            check_preview_is_read_only(fixture, &request, failures).await;
        }
        checkpoint.revert(&fixture.app.pool).await;
    }
    Ok(())
}

pub async fn check_audit_event(fixture: &Fixture, row: &Row, failures: &mut Vec<String>) -> Result<()> {
    let actor = row.allowed_actors[0];
    let request = build_request(fixture, row, actor).await?;
    let attempt = fixture.attempt_request(fixture.get_client(actor), &request).await;
    if !attempt.is_success() || attempt.has_audit_event() != row.is_audited {
        failures.push(format!("expected a success with is_audited={}: {}", row.is_audited, attempt.describe()));
    }
    Ok(())
}

async fn check_preview_is_read_only(fixture: &Fixture, request: &Request, failures: &mut Vec<String>) {
    let admin = fixture.get_client(Actor::Admin);
    let previews_path = format!("/orgs/{}/access-previews", fixture.scope.organization_id);
    let preview = admin.post(&previews_path, json!({"role": "admin"})).await.expect_status(201);
    let attempt = fixture.attempt_request(&admin.with_header("x-preview-id", &get_id(&preview)), request).await;
    if attempt.has_changed_records() {
        failures.push(format!("changed records during a preview: {}", attempt.describe()));
    }
}

/// Replaces each ID in the body, one at a time, with that of the same kind of record in another scope.
pub async fn check_foreign_ids(fixture: &Fixture, row: &Row, failures: &mut Vec<String>) -> Result<()> {
    let operation = get_operation(row.operation_id);
    if row.body.is_null() && !operation.build_body().contains_key("entityId") {
        return Ok(());
    }
    let actor = row.allowed_actors[0];
    let request = build_request(fixture, row, actor).await?;
    let is_body_id = |pointer: &str| {
        let text = request.fields.pointer(pointer).and_then(Value::as_str);
        pointer.starts_with("/body/") && text.is_some_and(|text| text.parse::<uuid::Uuid>().is_ok())
    };
    for (scope_name, scope) in
        [("entity", &fixture.other_entity_scope), ("organization", &fixture.other_organization_scope)]
    {
        let mut scenario = Scenario::new(&fixture.app.pool, scope, None);
        for (placeholder, pointer) in request.placeholders.iter().filter(|(_, pointer)| is_body_id(pointer)) {
            if scope_name == "entity" && (row.spans_entities || !belongs_to_one_entity(placeholder)) {
                continue;
            }
            let foreign_request = request.with_field(pointer, scenario.resolve_placeholder(placeholder).await?);
            let attempt = fixture.attempt_request(fixture.get_client(actor), &foreign_request).await;
            if !(400..500).contains(&attempt.response.status) || attempt.has_changed_records() {
                failures
                    .push(format!("field={pointer} did not refuse another {scope_name}'s ID: {}", attempt.describe()));
            }
        }
    }
    Ok(())
}

pub async fn build_request(fixture: &Fixture, row: &Row, actor: Actor) -> Result<Request> {
    let record_owner = row.is_on_own_record.then_some(actor);
    Scenario::new(&fixture.app.pool, &fixture.scope, record_owner).build_request(row, &Value::Null).await
}

/// The same request succeeds for the allowed actors, so a refusal here is due to the actor alone.
fn find_violation(fixture: &Fixture, row: &Row, actor: Actor, attempt: &Attempt) -> Option<&'static str> {
    let is_write = get_operation(row.operation_id).is_write();
    let status = attempt.response.status;
    // An ID outside the member's entities is an invalid choice for its field, like one that does not exist.
    let is_unknown_id =
        actor == Actor::OtherEntityMember && status == 422 && attempt.response.body["fieldErrors"].is_object();
    if actor == Actor::OtherEntityMember && reveals_entity(fixture, attempt) {
        Some("saw an entity outside their access")
    } else if row.allows(actor) && !attempt.is_success() {
        Some("must succeed")
    } else if row.allows(actor) {
        (!is_write && attempt.has_changed_records()).then_some("changed records with a GET")
    } else if !matches!(status, 403 | 404) && !is_unknown_id {
        Some("must get 403 or 404")
    } else if attempt.has_changed_records() {
        Some("changed records although refused")
    } else {
        (is_write && row.is_audited && status == 403 && !attempt.has_audit_event())
            .then_some("was refused with no event")
    }
}

async fn check_consolidated_scope(fixture: &Fixture, request: &Request, failures: &mut Vec<String>) {
    let request = request.with_field("/query/entity", json!("consolidated"));
    let attempt = fixture.attempt_request(fixture.get_client(Actor::OtherEntityMember), &request).await;
    if attempt.response.status >= 500 || reveals_entity(fixture, &attempt) {
        failures.push(format!("entity=consolidated must cover only the member's entities: {}", attempt.describe()));
    }
}

fn reveals_entity(fixture: &Fixture, attempt: &Attempt) -> bool {
    let text = String::from_utf8_lossy(&attempt.response.bytes);
    text.contains(&fixture.scope.entity_id) || text.contains(ENTITY_NAME)
}

fn belongs_to_one_entity(placeholder: &str) -> bool {
    match placeholder.split('.').next().unwrap() {
        "entity" | "otherEntity" | "user" => false,
        "account" => true,
        operation_id => !get_row(operation_id).allows(Actor::OtherEntityMember),
    }
}
