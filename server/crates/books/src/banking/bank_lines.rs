//! The journal lines for money that enters or leaves a bank or card account.

use chrono::NaiveDate;
use ledgerspan_domain::{account::SystemRole, currency::Currency, settlement::CarriedAmount};
use ledgerspan_platform::{access::Entity, error::ApiResult, transaction::ReadTransaction};
use uuid::Uuid;

use crate::ledger::NewLine;

/// `movement` is in `currency`, positive for money in, with its market value as the base amount. The lines sum to that
/// value. A foreign account carries its average cost, and the difference is a realized exchange gain or loss.
pub async fn build_bank_lines(
    tx: &mut ReadTransaction,
    entity: &Entity,
    ledger_account_id: Uuid,
    currency: Currency,
    date: NaiveDate,
    movement: CarriedAmount,
) -> ApiResult<Vec<NewLine>> {
    if currency == entity.base_currency {
        return Ok(vec![NewLine::debit(ledger_account_id, movement.base_amount)]);
    }
    // A line with no foreign amount is a revaluation, which is not cost.
    let balance = sqlx::query_as!(
        CarriedAmount,
        r#"SELECT coalesce(sum(amount), 0) AS "amount!", coalesce(sum(base_amount), 0) AS "base_amount!"
           FROM journal_lines WHERE account_id = $1 AND date <= $2 AND amount <> 0"#,
        ledger_account_id,
        date,
    )
    .fetch_one(tx.db())
    .await?;
    let cost = balance.value_movement(movement, entity.base_currency);
    Ok(vec![
        NewLine {
            base_amount: Some(cost),
            ..NewLine::debit(ledger_account_id, movement.amount).with_currency(currency, None)
        },
        NewLine::debit(SystemRole::RealizedFx, movement.base_amount - cost),
    ])
}
