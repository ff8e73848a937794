use actix_web::{Responder, delete, get, patch, post, web};
use ledgerspan_platform::{
    access::Permission::{ReconciliationsEdit, ReconciliationsView},
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, RecordPath, RouteRegistry, define_page},
    transaction::{Caller, Lock, Reply},
};

use super::rules::{self, BankRule, BankRuleInput};

define_page!(BankRulePage, BankRule);

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(list_bank_rules).service(create_bank_rule).service(update_bank_rule).service(delete_bank_rule);
}

/// List all bank rules by phrase, in one page.
#[utoipa::path(tag = "bank-rules", params(OrganizationPath, EntityQuery), responses((status = 200, body = BankRulePage)))]
#[get("/bank-rules")]
async fn list_bank_rules(caller: Caller, scope: web::Query<EntityQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(ReconciliationsView).await?;
    let entity_ids = tx.access().resolve_entity_ids(scope.entity)?;
    Ok(web::Json(BankRulePage { items: rules::select_rules(&mut tx, &entity_ids, None).await?, next_cursor: None }))
}

/// Add a bank rule.
#[utoipa::path(tag = "bank-rules", params(OrganizationPath), responses((status = 201, body = BankRule)))]
#[post("/bank-rules")]
async fn create_bank_rule(caller: Caller, body: Json<BankRuleInput>) -> ApiResult<Reply> {
    let lock = Lock::Entity(body.entity_id);
    caller
        .write(ReconciliationsEdit, lock, async |tx| rules::create_rule(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Change a bank rule.
#[utoipa::path(tag = "bank-rules", params(RecordPath), responses((status = 200, body = BankRule)))]
#[patch("/bank-rules/{id}")]
async fn update_bank_rule(caller: Caller, path: web::Path<RecordPath>, body: Json<BankRuleInput>) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "bank_rules", id: path.id };
    caller.write(ReconciliationsEdit, lock, async |tx| rules::update_rule(tx, path.id, &body).await).await
}

/// Delete a bank rule. What it categorized stays.
#[utoipa::path(tag = "bank-rules", params(RecordPath), responses((status = 204, description = "Deleted")))]
#[delete("/bank-rules/{id}")]
async fn delete_bank_rule(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "bank_rules", id: path.id };
    caller.write(ReconciliationsEdit, lock, async |tx| rules::delete_rule(tx, path.id).await).await
}
