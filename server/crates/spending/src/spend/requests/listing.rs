use chrono::NaiveDate;
use ledgerspan_domain::approval::SpendType;
use ledgerspan_platform::{
    access::Access,
    database::{build_search_pattern, collect_column},
    error::ApiResult,
    http::{AccountingDate, EntityScope, PageQuery, define_page, split_page},
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::{Postgres, QueryBuilder};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{description::describe_requests, inbox::list_inbox, types::SpendRequest};
use crate::{
    approvals::Directory,
    spend::{
        model::{SpendStatus, can_view_all},
        storage::load_requests,
    },
};

define_page!(SpendRequestPage, SpendRequest);

#[derive(Clone, Copy, Default, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SpendView {
    /// Every request that the member may see.
    #[default]
    All,
    /// Made by the member, or paying them.
    Mine,
    /// The member can decide them now.
    Inbox,
    /// Approved, whether or not they were paid or closed since.
    Approved,
    /// Approved reimbursements that are not paid yet.
    Payable,
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SpendSort {
    #[default]
    Newest,
    Oldest,
    /// By the amount in the group currency.
    Largest,
    Smallest,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct SpendFilter {
    #[param(inline)]
    view: Option<SpendView>,
    #[param(inline)]
    status: Option<SpendStatus>,
    #[serde(rename = "type")]
    #[param(inline)]
    spend_type: Option<SpendType>,
    requester_id: Option<Uuid>,
    account_id: Option<Uuid>,
    job_id: Option<Uuid>,
    #[param(value_type = Option<String>)]
    from: Option<AccountingDate>,
    #[param(value_type = Option<String>)]
    to: Option<AccountingDate>,
    /// Only requests with a warning flag.
    is_flagged: Option<bool>,
    /// Matches the number, description, vendor or requester's name.
    search: Option<String>,
    #[param(inline)]
    sort: Option<SpendSort>,
}

#[derive(Serialize, Deserialize, sqlx::FromRow)]
struct SortKey {
    id: Uuid,
    date: NaiveDate,
    group_amount: Decimal,
}

pub async fn list_requests(
    tx: &mut ReadTransaction,
    scope: EntityScope,
    filter: &SpendFilter,
    page: &PageQuery,
) -> ApiResult<SpendRequestPage> {
    let access = tx.access();
    let directory = Directory::load(tx).await?;
    let mut query =
        QueryBuilder::new("SELECT id, date, group_amount FROM spend_requests request WHERE organization_id = ");
    query.push_bind(access.organization_id);
    query.push(" AND entity_id = ANY(").push_bind(access.resolve_entity_ids(scope)?).push(")");

    let view = filter.view.unwrap_or_default();
    if view == SpendView::Inbox {
        let inbox = list_inbox(tx, &access.resolve_entities(scope)?, &directory).await?;
        // `IS TRUE` makes it a hashed filter on the pending requests, rather than an index lookup for each ID.
        query.push(" AND (id IN (SELECT unnest(").push_bind(collect_column(&inbox, |item| item.request_id));
        query.push("))) IS TRUE");
    }
    push_view(&mut query, &access, view);
    push_filter(&mut query, filter);
    if let Some(search) = &filter.search {
        push_search(&mut query, search, &directory);
    }
    push_order(&mut query, filter.sort.unwrap_or_default(), page.decode_cursor()?);
    query.push(" LIMIT ").push_bind(page.get_fetch_limit());

    // The best plan depends on the values, so the statement is planned anew each time.
    let keys: Vec<SortKey> = query.build_query_as().persistent(false).fetch_all(tx.db()).await?;
    let (keys, next_cursor) = split_page(keys, page, |key| SortKey { ..*key })?;
    let requests = load_requests(tx, &keys.iter().map(|key| key.id).collect::<Vec<_>>()).await?;
    Ok(SpendRequestPage { items: describe_requests(tx, &requests, &directory).await?, next_cursor })
}

/// The SQL form of `Request::is_visible_to`, narrowed to the view.
fn push_view(query: &mut QueryBuilder<Postgres>, access: &Access, view: SpendView) {
    query.push(" AND (requester_id = ").push_bind(access.user_id).push(" OR status <> 'draft'");
    if view == SpendView::Mine || !can_view_all(access) {
        query.push(" AND payee_id = ").push_bind(access.user_id);
    }
    query.push(match view {
        SpendView::Approved => ") AND status IN ('approved', 'paid', 'closed')",
        SpendView::Payable => ") AND status = 'approved' AND type = 'reimbursement'",
        SpendView::Inbox => ") AND status = 'submitted'",
        SpendView::All | SpendView::Mine => ")",
    });
}

fn push_filter(query: &mut QueryBuilder<Postgres>, filter: &SpendFilter) {
    if let Some(status) = filter.status {
        query.push(" AND status = ").push_bind(status);
    }
    if let Some(spend_type) = filter.spend_type {
        query.push(" AND type = ").push_bind(spend_type);
    }
    if let Some(requester_id) = filter.requester_id {
        query.push(" AND requester_id = ").push_bind(requester_id);
    }
    for (column, id) in [("account_id", filter.account_id), ("job_id", filter.job_id)] {
        if let Some(id) = id {
            query
                .push(format!(" AND id IN (SELECT request_id FROM spend_lines WHERE {column} = "))
                .push_bind(id)
                .push(")");
        }
    }
    for (operator, date) in [(">=", filter.from), ("<=", filter.to)] {
        if let Some(date) = date {
            query.push(format!(" AND date {operator} ")).push_bind(*date);
        }
    }
    if filter.is_flagged == Some(true) {
        query.push(r#" AND submission @? '$.flags[*] ? (@.kind != "receipt_matches" && @.kind != "near_budget")'"#);
    }
}

/// The text is the expression of the index `spend_requests_by_text`.
fn push_search(query: &mut QueryBuilder<Postgres>, search: &str, directory: &Directory) {
    query.push(" AND ((number || ' ' || description || ' ' || coalesce(vendor_name, '')) ILIKE ");
    query.push_bind(build_search_pattern(search));
    query.push(" OR requester_id = ANY(").push_bind(directory.people.search_user_ids(search)).push("))");
}

fn push_order(query: &mut QueryBuilder<Postgres>, sort: SpendSort, cursor: Option<SortKey>) {
    let (column, operator, direction) = match sort {
        SpendSort::Newest => ("date", "<", "DESC"),
        SpendSort::Oldest => ("date", ">", "ASC"),
        SpendSort::Largest => ("group_amount", "<", "DESC"),
        SpendSort::Smallest => ("group_amount", ">", "ASC"),
    };
    if let Some(cursor) = cursor {
        query.push(format!(" AND ({column}, id) {operator} ("));
        match sort {
            SpendSort::Newest | SpendSort::Oldest => query.push_bind(cursor.date),
            SpendSort::Largest | SpendSort::Smallest => query.push_bind(cursor.group_amount),
        };
        query.push(", ").push_bind(cursor.id).push(")");
    }
    query.push(format!(" ORDER BY {column} {direction}, id {direction}"));
}
