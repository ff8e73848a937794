use actix_web::{Responder, get, patch, web};

use super::posting_rules::{self, PostingRule, PostingRuleChanges};
use crate::{
    access::{Permission, Requirement},
    error::ApiResult,
    http::{Json, OrganizationPath, RecordPath, RouteRegistry, define_page},
    transaction::{Caller, Lock, Reply},
};

define_page!(PostingRulePage, PostingRule);

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(list_posting_rules).service(update_posting_rule);
}

/// List the second-person rule of each entity that the member can open, in one page.
#[utoipa::path(tag = "access-reviews", params(OrganizationPath), responses((status = 200, body = PostingRulePage)))]
#[get("/posting-rules")]
async fn list_posting_rules(caller: Caller) -> ApiResult<impl Responder> {
    let requirement = Requirement::AnyOf(&[Permission::AccessReviewsView, Permission::OrganizationManage]);
    let mut tx = caller.read(requirement).await?;
    Ok(web::Json(PostingRulePage { items: posting_rules::list_posting_rules(&mut tx).await?, next_cursor: None }))
}

/// Set the amount above which a second person must post a manual journal. `id` is the entity's.
#[utoipa::path(tag = "access-reviews", params(RecordPath), responses((status = 200, body = PostingRule)))]
#[patch("/posting-rules/{id}")]
async fn update_posting_rule(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<PostingRuleChanges>,
) -> ApiResult<Reply> {
    caller
        .write(Permission::OrganizationManage, Lock::Entity(path.id), async |tx| {
            posting_rules::update_posting_rule(tx, path.id, &body).await
        })
        .await
}
