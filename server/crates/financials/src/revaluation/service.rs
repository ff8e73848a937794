//! Previews and posts a month's revaluation.

use std::collections::{BTreeMap, HashMap};

use chrono::NaiveDate;
use ledgerspan_books::{
    fx::RateQuote,
    ledger::{EntrySource, NewEntry, NewLine, check_period_open, is_date_closed, post_entry, post_scheduled_reversal},
};
use ledgerspan_domain::{
    account::SystemRole, calendar::Month, currency::Currency, fx::convert_amount, translation::MissingRate,
};
use ledgerspan_platform::{
    access::{Entity, Permission},
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    RevaluationStatus,
    exposures::{ExposureKey, ExposureKind, load_exposures},
    runs::{RevaluationRun, insert_run, list_runs},
};
use crate::intercompany;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Revaluation {
    pub entity_id: Uuid,
    pub month: Month,
    /// The month's last day, on which a run posts.
    pub date: NaiveDate,
    pub reversal_date: NaiveDate,
    /// The entity's base currency.
    pub currency: Currency,
    pub status: RevaluationStatus,
    pub rates: Vec<RateQuote>,
    pub items: Vec<RevaluationItem>,
    /// The month's whole unrealized gain, negative for a loss.
    pub gain: Decimal,
    /// The part of `gain` that a run would post now.
    pub adjustment: Decimal,
    pub runs: Vec<RevaluationRun>,
    pub can_post: bool,
    /// Why the month cannot be revalued, whoever asks.
    pub blocker: Option<String>,
}

/// Amounts are positive for an asset and negative for a liability.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RevaluationItem {
    #[serde(skip)]
    pub key: ExposureKey,
    #[serde(skip)]
    rate: Decimal,
    pub kind: ExposureKind,
    /// Set for an invoice or a bill.
    pub document_id: Option<Uuid>,
    pub account_id: Uuid,
    /// The document's number, the account or the counterparty.
    pub name: String,
    /// The document's customer or vendor, or the intercompany account.
    pub detail: Option<String>,
    pub currency: Currency,
    /// In `currency`. The following amounts are in the base currency.
    pub amount: Decimal,
    pub booked_amount: Decimal,
    pub revalued_amount: Decimal,
    /// `revaluedAmount` less `bookedAmount`.
    pub gain: Decimal,
    /// The part of `gain` that no run has posted.
    pub adjustment: Decimal,
}

pub async fn get_revaluation(tx: &mut ReadTransaction, entity_id: Uuid, month: Month) -> ApiResult<Revaluation> {
    let entity = tx.get_entity(entity_id)?;
    let (currency, date) = (entity.base_currency, month.last_day());
    let intercompany_balances = intercompany::list_balances(tx, date).await?;
    let exposures = load_exposures(tx, std::slice::from_ref(&entity), month, &intercompany_balances).await?;
    let names = load_names(tx, exposures.items.keys()).await?;

    let (mut items, mut rates) = (Vec::new(), BTreeMap::new());
    for (key, exposure) in &exposures.items {
        let found = exposures.rate_table.find_rate(key.currency, currency, date);
        let found = found.ok_or(MissingRate { base: key.currency, quote: currency, date })?;
        rates.insert(key.currency, RateQuote::new(key.currency, currency, found));
        let revalued_amount = convert_amount(exposure.amount, found.rate, currency);
        let (name, party_name) = names.get(&key.record_id).cloned().unwrap_or(("Another entity".to_owned(), None));
        let account_name = || names.get(&key.account_id).map(|(name, _)| name.clone());
        items.push(RevaluationItem {
            key: *key,
            rate: found.rate,
            kind: key.kind,
            document_id: matches!(key.kind, ExposureKind::Invoice | ExposureKind::Bill).then_some(key.record_id),
            account_id: key.account_id,
            name,
            detail: if key.kind == ExposureKind::Intercompany { account_name() } else { party_name },
            currency: key.currency,
            amount: key.currency.round(exposure.amount),
            booked_amount: currency.round(exposure.booked),
            revalued_amount,
            gain: currency.round(revalued_amount - exposure.booked),
            adjustment: currency.round(exposure.get_adjustment(found.rate, currency)),
        });
    }
    Ok(Revaluation {
        entity_id,
        month,
        date,
        reversal_date: month.add_months(1).first_day(),
        currency,
        status: exposures.get_status(&entity, month),
        rates: rates.into_values().collect(),
        gain: currency.round(items.iter().map(|item| item.gain).sum()),
        adjustment: currency.round(items.iter().map(|item| item.adjustment).sum()),
        items,
        runs: list_runs(tx, &entity, month).await?,
        can_post: tx.access().has_permission(Permission::RevaluationsPost),
        blocker: find_blocker(&entity, month, entity.get_today(tx.now())),
    })
}

/// Posts what the month still lacks, with its reversal on the 1st of the next.
pub async fn post_revaluation(tx: &mut WriteTransaction, entity_id: Uuid, month: Month) -> ApiResult<Revaluation> {
    check_period_open(&tx.get_locked_entity(entity_id)?, month.last_day())?;
    let before = get_revaluation(tx, entity_id, month).await?;
    if let Some(message) = &before.blocker {
        return Err(ApiError::conflict("month_not_ended", message));
    }
    let items: Vec<&RevaluationItem> = before.items.iter().filter(|item| !item.adjustment.is_zero()).collect();
    if items.is_empty() {
        let message = format!("{} has nothing left to revalue.", month.format_name());
        return Err(ApiError::conflict("nothing_to_revalue", message));
    }

    let id = Uuid::now_v7();
    let entry = NewEntry::new(EntrySource::Fx, Some(id), before.date, build_lines(&items))
        .with_memo(format!("Revaluation of {}", month.format_name()));
    let mut entry_ids = None;
    if !entry.is_zero() {
        let entry_id = post_entry(tx, entity_id, &entry).await?.id;
        entry_ids = Some((entry_id, post_scheduled_reversal(tx, entry_id, before.reversal_date).await?.id));
    }
    insert_run(tx, id, (entity_id, month), entry_ids, &items).await?;

    let revaluation = get_revaluation(tx, entity_id, month).await?;
    let event = NewEvent::new(AuditAction::Post, RecordType::Revaluation, id, month.format_name());
    tx.record_event(event.with_entity(entity_id).with_after(&revaluation.runs.iter().find(|run| run.id == id)));
    Ok(revaluation)
}

fn find_blocker(entity: &Entity, month: Month, today: NaiveDate) -> Option<String> {
    if is_date_closed(entity, month.last_day()) {
        return Some(format!("{} is closed. Reopen it to revalue.", month.format_name()));
    }
    (month.last_day() > today).then(|| format!("{} can be revalued from its last day.", month.format_name()))
}

/// One line for each account, currency and counterparty. It has a base amount only.
fn build_lines(items: &[&RevaluationItem]) -> Vec<NewLine> {
    let mut lines: BTreeMap<_, NewLine> = BTreeMap::new();
    for RevaluationItem { key, rate, adjustment, .. } in items {
        let counterparty_entity_id = (key.kind == ExposureKind::Intercompany).then_some(key.record_id);
        let line = lines.entry((key.account_id, key.currency, counterparty_entity_id)).or_insert_with(|| NewLine {
            counterparty_entity_id,
            ..NewLine::debit(key.account_id, Decimal::ZERO).with_currency(key.currency, Some(*rate))
        });
        *line.base_amount.get_or_insert_default() += adjustment;
    }
    let gain = items.iter().map(|item| item.adjustment).sum();
    lines.into_values().chain([NewLine::credit(SystemRole::UnrealizedFx, gain)]).collect()
}

/// The name and the party's name of each record and account, by ID. Entities outside the member's scope have none.
async fn load_names(
    tx: &mut ReadTransaction,
    keys: impl Iterator<Item = &ExposureKey>,
) -> sqlx::Result<HashMap<Uuid, (String, Option<String>)>> {
    let ids: Vec<Uuid> = keys.flat_map(|key| [key.record_id, key.account_id]).collect();
    let query = sqlx::query!(
        r#"SELECT document.id AS "id!", coalesce(number, '') AS "name!", party.name AS party_name
           FROM documents document JOIN parties party ON party.id = party_id WHERE document.id = ANY($1)
           UNION ALL SELECT id, code || ' ' || name, NULL FROM accounts WHERE id = ANY($1)"#,
        &ids,
    );
    let records = query.fetch_all(tx.db()).await?.into_iter().map(|row| (row.id, (row.name, row.party_name)));
    let access = tx.access();
    Ok(records.chain(access.list_entities().iter().map(|entity| (entity.id, (entity.name.clone(), None)))).collect())
}
