//! A bill is approved through a request of the type `bill`, which the bill owns and which posts nothing itself.

use std::collections::HashMap;

use chrono::NaiveDate;
use ledgerspan_books::parties::Party;
use ledgerspan_domain::{
    approval::{SpendType, find_policy},
    calendar::Month,
    currency::Currency,
};
use ledgerspan_platform::{
    audit::AuditAction,
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    activity::{NewActivity, SpendActivityKind},
    commitments::compute_released_amounts,
    model::{Content, Line, Progress, Request, SpendStatus},
    requests::store_draft,
    storage::load_requests,
    workflow::{Transition, freeze_request, start_approval},
};
use crate::approvals::{Directory, policies};

pub struct BillContent {
    /// `Bill` or `Order`.
    pub spend_type: SpendType,
    pub bill_id: Uuid,
    pub entity_id: Uuid,
    /// Who entered the bill. Like the member who submits it, they cannot approve it.
    pub author_id: Uuid,
    pub vendor: Party,
    pub reference: Option<String>,
    pub purchase_request_id: Option<Uuid>,
    pub date: NaiveDate,
    pub currency: Currency,
    pub amount: Decimal,
    pub lines: Vec<Line>,
}

impl From<BillContent> for Content {
    fn from(bill: BillContent) -> Self {
        let reference = bill.reference.map(|reference| format!(" {reference}")).unwrap_or_default();
        Self {
            spend_type: bill.spend_type,
            payee_id: bill.author_id,
            date: bill.date,
            description: format!("{}{reference} from {}", bill.spend_type.get_name(), bill.vendor.name),
            currency: bill.currency,
            amount: bill.amount,
            vendor_id: Some(bill.vendor.id),
            vendor_name: Some(bill.vendor.name),
            payment_account_id: None,
            purchase_request_id: bill.purchase_request_id,
            ocr_data: None,
            lines: bill.lines,
        }
    }
}

/// The name of the policy that covers the bill, if one does.
pub async fn find_bill_policy(tx: &mut ReadTransaction, bill: BillContent) -> ApiResult<Option<String>> {
    let mut policies = policies::list_policies(tx).await?;
    policies.retain(|policy| policy.active && policy.rule.conditions.types.contains(&bill.spend_type));
    if policies.is_empty() {
        return Ok(None);
    }
    let request = Request {
        id: bill.bill_id,
        entity_id: bill.entity_id,
        number: String::new(),
        requester_id: bill.author_id,
        created_at: tx.now(),
        version: 1,
        status: SpendStatus::Draft,
        content: bill.into(),
        submission: None,
        progress: Progress::default(),
    };
    let directory = Directory::load(tx).await?;
    let (mut submission, budget_effects) = freeze_request(tx, &request, &directory).await?;
    // The bill has consumed nothing yet, so its share of the purchase would count as both committed and requested.
    if let Some(purchase_request_id) = request.content.purchase_request_id {
        let purchase = load_any_request(tx, purchase_request_id).await?;
        let month = Month::containing(request.content.date);
        let released_amounts = compute_released_amounts(tx, &purchase, submission.get_base_amount(), month).await?;
        submission.facts.is_over_budget = budget_effects.iter().any(|effect| {
            effect.remaining + released_amounts.get(&effect.account.id).copied().unwrap_or_default() < Decimal::ZERO
        });
    }
    Ok(find_policy(&policies, &submission.facts).map(|policy| policy.name.clone()))
}

/// Returns the request's ID. The bill's files are copied, because approvers need not have access to bills.
pub async fn submit_bill(tx: &mut WriteTransaction, bill: BillContent) -> ApiResult<Uuid> {
    let (bill_id, entity_id) = (bill.bill_id, bill.entity_id);
    let directory = Directory::load(tx).await?;
    let request = store_draft(tx, entity_id, bill.into(), &directory).await?;
    sqlx::query!(
        "INSERT INTO attachments (id, organization_id, entity_id, record_type, record_id, file_name, content_type, byte_count,
                                  sha256, content, uploaded_by, uploaded_at)
         SELECT gen_random_uuid(), organization_id, entity_id, 'spend_request', $2, file_name, content_type, byte_count, sha256,
                content, uploaded_by, uploaded_at
         FROM attachments WHERE record_id = $1",
        bill_id,
        request.id,
    )
    .execute(tx.db())
    .await?;
    let mut transition = Transition::begin_unchecked(tx, request).await?;
    start_approval(tx, &mut transition).await?;
    let editor_ids = sqlx::query_scalar!(
        r#"SELECT DISTINCT user_id AS "user_id!" FROM audit_events WHERE record_id = $1 AND action = 'update' AND user_id IS NOT NULL"#,
        bill_id,
    )
    .fetch_all(tx.db())
    .await?;
    if let Some(submission) = &mut transition.request.submission {
        submission.excluded_user_ids.extend(editor_ids);
    }
    transition.store(tx, AuditAction::Submit).await?;
    Ok(transition.request.id)
}

pub async fn get_bill_status(tx: &mut ReadTransaction, request_id: Uuid) -> ApiResult<SpendStatus> {
    Ok(load_any_request(tx, request_id).await?.status)
}

pub async fn list_bill_statuses(
    tx: &mut ReadTransaction,
    request_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, SpendStatus>> {
    let query = sqlx::query!(
        r#"SELECT id, status AS "status: SpendStatus" FROM spend_requests WHERE id = ANY($1)"#,
        request_ids
    );
    Ok(query.fetch_all(tx.db()).await?.into_iter().map(|row| (row.id, row.status)).collect())
}

/// Ends the request because its bill was changed or deleted. A rejection stays on record as it is.
pub async fn cancel_bill(tx: &mut WriteTransaction, request_id: Uuid) -> ApiResult<()> {
    let request = load_any_request(tx, request_id).await?;
    if request.status == SpendStatus::Rejected {
        return Ok(());
    }
    let comment = format!("The {} was changed or deleted.", request.content.spend_type.get_name().to_lowercase());
    let mut transition = Transition::begin_unchecked(tx, request).await?;
    transition.request.status = SpendStatus::Cancelled;
    transition.activity = Some(NewActivity::new(SpendActivityKind::Cancelled, Some(&comment)));
    transition.store(tx, AuditAction::Cancel).await?;
    Ok(())
}

/// How a bill from `vendor_id` of `base_amount` goes beyond an approved purchase request, if it does.
pub async fn describe_purchase_excess(
    tx: &mut ReadTransaction,
    request_id: Uuid,
    vendor_id: Uuid,
    base_amount: Decimal,
) -> ApiResult<Option<String>> {
    let purchase = load_any_request(tx, request_id).await?;
    if purchase.content.vendor_id.is_some_and(|id| id != vendor_id) {
        return Ok(Some(format!("{} was approved for another vendor.", purchase.number)));
    }
    let committed =
        sqlx::query_scalar!("SELECT sum(committed_amount) FROM spend_lines WHERE request_id = $1", request_id)
            .fetch_one(tx.db())
            .await?;
    let excess = base_amount - committed.unwrap_or_default();
    let excess_text = tx.get_entity(purchase.entity_id)?.base_currency.format_amount(excess);
    Ok((excess > Decimal::ZERO).then(|| format!("It is {excess_text} above what is left of {}.", purchase.number)))
}

/// Whether `request_id` is a purchase request of the entity that was approved and that the member may see.
pub async fn is_approved_purchase(tx: &mut ReadTransaction, entity_id: Uuid, request_id: Uuid) -> ApiResult<bool> {
    Ok(load_requests(tx, &[request_id]).await?.iter().any(|request| {
        request.is_visible_to(&tx.access())
            && request.entity_id == entity_id
            && request.content.spend_type == SpendType::Purchase
            && matches!(request.status, SpendStatus::Approved | SpendStatus::Closed)
    }))
}

async fn load_any_request(tx: &mut ReadTransaction, request_id: Uuid) -> ApiResult<Request> {
    load_requests(tx, &[request_id]).await?.pop().ok_or_else(ApiError::not_found)
}
