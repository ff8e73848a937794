use chrono::NaiveDate;
use ledgerspan_books::parties::{Party, PartyKind, get_party};
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    http::{AccountingDate, EntityScope, MemberReference, Memo, RecordReference},
    transaction::{ReadTransaction, WriteTransaction},
};
use ledgerspan_rendering::report::ReportScope;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::reminder_mail::build_reminder_mail;
use crate::party_accounts::{load_account_items, sum_overdue};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewReminder {
    /// For colleagues. The customer never sees it.
    pub note: Memo,
    /// When the customer said that the overdue invoices will be paid. It replaces an earlier promise.
    pub promised_date: Option<AccountingDate>,
    /// E-mails the list of overdue invoices to the customer's address.
    #[serde(default)]
    pub sends_email: bool,
    /// Replaces the e-mail's opening paragraph.
    pub email_message: Option<Memo>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reminder {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub party: RecordReference,
    pub date: NaiveDate,
    pub note: String,
    pub promised_date: Option<NaiveDate>,
    pub is_emailed: bool,
    /// On `date`, in `currency`.
    pub overdue_amount: Decimal,
    pub currency: Currency,
    pub created_by: MemberReference,
}

pub async fn create_reminder(tx: &mut WriteTransaction, party_id: Uuid, input: &NewReminder) -> ApiResult<Reminder> {
    let party = get_party(tx, party_id).await?;
    let scope = ReportScope::resolve(tx, EntityScope::Entity(party.entity_id))?;
    let items = load_account_items(tx, &party, scope.today).await?;
    let overdue_amount = sum_overdue(&items, scope.today);
    if party.kind != PartyKind::Customer || overdue_amount.is_zero() {
        return Err(ApiError::conflict("nothing_overdue", format!("{} has no overdue invoices.", party.name)));
    }
    if input.note.is_empty() && !input.sends_email {
        return Err(ApiError::invalid_field("note", "Write down what was said, or send the e-mail."));
    }
    if input.promised_date.is_some_and(|date| *date < scope.today) {
        return Err(ApiError::invalid_field("promisedDate", "Choose today or a later date."));
    }
    if input.sends_email {
        let recipient = require_recipient(tx, &party, scope.today).await?;
        let message = input.email_message.as_deref().map(String::as_str).filter(|message| !message.is_empty());
        tx.queue_mail(&build_reminder_mail(recipient, &party.name, message, &items, &scope)).await?;
    }

    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO reminders (id, organization_id, entity_id, party_id, date, note, promised_date, is_emailed,
                                overdue_amount, created_by)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)",
        id,
        tx.organization_id(),
        party.entity_id,
        party.id,
        scope.today,
        input.note.as_str(),
        input.promised_date.map(NaiveDate::from),
        input.sends_email,
        overdue_amount,
        tx.user_id(),
    )
    .execute(tx.db())
    .await?;
    let reminder = load_reminders(tx, &[id]).await?.pop().ok_or_else(ApiError::not_found)?;
    let event = NewEvent::new(AuditAction::Create, RecordType::Reminder, id, &party.name);
    tx.record_event(event.with_entity(party.entity_id).with_after(&reminder));
    Ok(reminder)
}

/// Newest first; the cursor is an ID.
pub async fn list_reminders(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    party_id: Option<Uuid>,
    before_id: Option<Uuid>,
    limit: i64,
) -> ApiResult<Vec<Reminder>> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM reminders
         WHERE entity_id = ANY($1) AND ($2::uuid IS NULL OR party_id = $2) AND ($3::uuid IS NULL OR id < $3)
         ORDER BY id DESC LIMIT $4",
        entity_ids,
        party_id,
        before_id,
        limit,
    );
    let ids = query.fetch_all(tx.db()).await?;
    load_reminders(tx, &ids).await
}

/// A customer gets at most one e-mail a day, however many colleagues chase them.
async fn require_recipient<'a>(tx: &mut ReadTransaction, party: &'a Party, today: NaiveDate) -> ApiResult<&'a str> {
    let refuse = |cause: &str| ApiError::invalid_field("sendsEmail", format!("{} {cause}", party.name));
    let query =
        sqlx::query!("SELECT id FROM reminders WHERE party_id = $1 AND date = $2 AND is_emailed", party.id, today);
    if query.fetch_optional(tx.db()).await?.is_some() {
        return Err(refuse("was already e-mailed a reminder today."));
    }
    party.email.as_deref().ok_or_else(|| refuse("has no e-mail address. Add one first."))
}

async fn load_reminders(tx: &mut ReadTransaction, ids: &[Uuid]) -> ApiResult<Vec<Reminder>> {
    let rows = sqlx::query!(
        r#"SELECT reminder.id, reminder.entity_id, party_id, party.code, party.name, date, note, promised_date, is_emailed,
                  overdue_amount, created_by, coalesce(users.name, users.email) AS "author_name!"
           FROM reminders reminder JOIN parties party ON party.id = party_id JOIN users ON users.id = created_by
           WHERE reminder.id = ANY($1) ORDER BY reminder.id DESC"#,
        ids,
    )
    .fetch_all(tx.db())
    .await?;
    let reminders = rows.into_iter().map(|row| {
        let currency = tx.get_entity(row.entity_id)?.base_currency;
        Ok(Reminder {
            id: row.id,
            entity_id: row.entity_id,
            party: RecordReference { id: row.party_id, code: row.code, name: row.name },
            date: row.date,
            note: row.note,
            promised_date: row.promised_date,
            is_emailed: row.is_emailed,
            overdue_amount: currency.round(row.overdue_amount),
            currency,
            created_by: MemberReference { user_id: row.created_by, name: row.author_name },
        })
    });
    reminders.collect()
}
