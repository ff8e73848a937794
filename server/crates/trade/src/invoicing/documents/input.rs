//! Validation of a document as the editor sends it.

use chrono::{Days, NaiveDate};
use ledgerspan_books::{
    fx::require_rate,
    parties::{Party, get_party},
};
use ledgerspan_domain::{currency::Currency, fx::round_rate};
use ledgerspan_platform::{
    access::Entity,
    error::{ApiError, ApiResult},
    http::{AccountingDate, Memo, Name, Rate},
    transaction::ReadTransaction,
};
use ledgerspan_spending::spend::is_approved_purchase;
use rust_decimal::{Decimal, dec};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Content, DocumentKind, DocumentLineInput, DocumentStatus, StoredDocument, line_input::build_lines, load_documents,
};
use crate::{inventory::documents::check_stock_links, invoicing::DocumentSide};

const DEFAULT_TERM_DAYS: u64 = 30;
const MAX_TOTAL: Decimal = dec!(9_999_999_999_999);

#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentInput {
    pub entity_id: Uuid,
    pub party_id: Uuid,
    /// Makes a credit note or a vendor credit.
    #[serde(default)]
    pub is_credit: bool,
    /// The invoice or bill that a credit corrects. The credit keeps its currency and rate, and is applied to it when posted.
    pub original_id: Option<Uuid>,
    /// On a bill, the approved purchase request that it spends.
    pub purchase_request_id: Option<Uuid>,
    /// On an invoice, where its stocked products leave from; by default the entity's first warehouse. On a credit note,
    /// where they come back to; without it, no goods come back.
    pub warehouse_id: Option<Uuid>,
    /// The vendor's invoice number, or the customer's order number.
    pub reference: Option<Name>,
    pub date: AccountingDate,
    /// Defaults to the party's payment terms, or 30 days.
    pub due_date: Option<AccountingDate>,
    /// Defaults to the party's currency.
    pub currency: Option<Currency>,
    /// Defaults to the table rate for `date`.
    pub fx_rate: Option<Rate>,
    pub notes: Option<Memo>,
    pub lines: Vec<DocumentLineInput>,
    /// When editing, the version that was read.
    pub version: Option<i32>,
}

pub async fn build_content(tx: &mut ReadTransaction, side: DocumentSide, input: &DocumentInput) -> ApiResult<Content> {
    let entity = tx.get_entity(input.entity_id)?;
    let party = load_party(tx, side, input).await?;
    let original = load_original(tx, input).await?;
    check_purchase_request(tx, side, input).await?;
    let currency =
        input.currency.or(original.as_ref().map(|original| original.content.currency)).unwrap_or(party.currency);

    let mut lines = build_lines(tx, entity.id, currency, &input.lines).await?;
    if side == DocumentSide::Sales {
        lines.iter_mut().for_each(|line| line.dimensions.customer_id = None);
    }
    let total = currency.round(lines.iter().map(|line| line.net_amount + line.tax_amount).sum());
    if total > MAX_TOTAL {
        return Err(ApiError::invalid_field("lines", "The total is too large to record."));
    }
    let mut content = Content {
        kind: if input.is_credit { DocumentKind::Credit } else { DocumentKind::Standard },
        party_id: party.id,
        reference: input.reference.as_deref().cloned(),
        original_id: input.original_id,
        purchase_request_id: input.purchase_request_id,
        warehouse_id: input.warehouse_id,
        date: *input.date,
        due_date: resolve_due_date(input, &party)?,
        currency,
        fx_rate: Decimal::ONE,
        fx_rate_date: None,
        notes: input.notes.as_deref().filter(|notes| !notes.is_empty()).cloned(),
        total,
        base_total: total,
        lines,
    };
    check_stock_links(tx, side, entity.id, &mut content).await?;
    match (original, input.fx_rate) {
        (Some(original), _) => content.set_rate(original.content.fx_rate, None, entity.base_currency),
        (None, Some(rate)) if currency != entity.base_currency => content.set_rate(*rate, None, entity.base_currency),
        (None, _) => apply_table_rate(tx, &entity, &mut content).await?,
    }
    Ok(content)
}

pub async fn apply_table_rate(tx: &mut ReadTransaction, entity: &Entity, content: &mut Content) -> ApiResult<()> {
    if content.currency != entity.base_currency {
        let found = require_rate(tx, content.currency, entity.base_currency, content.date).await?;
        content.set_rate(round_rate(found.rate), Some(found.date), entity.base_currency);
    }
    Ok(())
}

async fn load_party(tx: &mut ReadTransaction, side: DocumentSide, input: &DocumentInput) -> ApiResult<Party> {
    match get_party(tx, input.party_id).await {
        Ok(party) if party.entity_id == input.entity_id && DocumentSide::of_party(party.kind) == side => Ok(party),
        Err(error) if error.status.is_server_error() => Err(error),
        _ => {
            Err(ApiError::invalid_field("partyId", format!("Choose a {} of this entity.", side.get_rules().party_name)))
        }
    }
}

async fn load_original(tx: &mut ReadTransaction, input: &DocumentInput) -> ApiResult<Option<StoredDocument>> {
    let Some(original_id) = input.original_id else { return Ok(None) };
    let original = load_documents(tx, &[original_id]).await?.pop().filter(|original| {
        input.is_credit
            && original.content.kind == DocumentKind::Standard
            && original.content.party_id == input.party_id
            && !matches!(original.status, DocumentStatus::Draft | DocumentStatus::Void)
    });
    let original = original.ok_or_else(|| {
        ApiError::invalid_field("originalId", "A credit can correct only a posted document of the same party.")
    })?;
    if input.currency.is_some_and(|currency| currency != original.content.currency) {
        return Err(ApiError::invalid_field(
            "currency",
            format!("{} is in {}.", original.get_label(), original.content.currency),
        ));
    }
    if *input.date < original.content.date {
        return Err(ApiError::invalid_field(
            "date",
            format!("Choose a date on or after that of {}.", original.get_label()),
        ));
    }
    Ok(Some(original))
}

async fn check_purchase_request(tx: &mut ReadTransaction, side: DocumentSide, input: &DocumentInput) -> ApiResult<()> {
    let Some(request_id) = input.purchase_request_id else { return Ok(()) };
    if side == DocumentSide::Purchases
        && !input.is_credit
        && is_approved_purchase(tx, input.entity_id, request_id).await?
    {
        return Ok(());
    }
    Err(ApiError::invalid_field("purchaseRequestId", "Choose an approved purchase request of this entity."))
}

fn resolve_due_date(input: &DocumentInput, party: &Party) -> ApiResult<NaiveDate> {
    let term_days = party.payment_term_days.map_or(DEFAULT_TERM_DAYS, |days| days.unsigned_abs().into());
    match input.due_date {
        _ if input.is_credit => Ok(*input.date),
        Some(due_date) if *due_date < *input.date => {
            Err(ApiError::invalid_field("dueDate", "The due date is before the date."))
        }
        Some(due_date) => Ok(*due_date),
        None => Ok(*input.date + Days::new(term_days)),
    }
}
