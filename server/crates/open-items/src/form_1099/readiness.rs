use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::ReportScope;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::thresholds::{Form1099Threshold, check_year, get_threshold};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Form1099Readiness {
    pub threshold: Form1099Threshold,
    /// Every party with `is1099` that is active or was paid in the year, by name. Each belongs to one paying entity.
    pub payees: Vec<Form1099Payee>,
    /// The names of the entities in scope that are left out because their books are not in USD.
    pub excluded_entity_names: Vec<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Form1099Payee {
    pub party_id: Uuid,
    pub entity_id: Uuid,
    pub name: String,
    /// Payments less refunds, in USD, that count towards the threshold.
    pub amount: Decimal,
    /// Paid by card or through a payment network, which reports it itself.
    pub excluded_amount: Decimal,
    pub is_reportable: bool,
    pub is_tax_id_missing: bool,
    pub is_address_missing: bool,
}

pub async fn get_readiness(tx: &mut ReadTransaction, scope: &ReportScope, year: i32) -> ApiResult<Form1099Readiness> {
    check_year(year)?;
    let threshold = get_threshold(tx, year).await?;
    let (payers, others): (Vec<_>, Vec<_>) =
        scope.entities.iter().partition(|entity| entity.base_currency == Currency::USD);
    let rows = sqlx::query!(
        r#"WITH payee AS (
               SELECT * FROM parties WHERE entity_id = ANY($1) AND is_1099 AND kind IN ('vendor', 'contractor')
           ), paid AS MATERIALIZED (
               SELECT party_id, sum(amount) FILTER (WHERE NOT is_excluded) AS amount,
                      sum(amount) FILTER (WHERE is_excluded) AS excluded_amount
               FROM (
                   SELECT party_id, date, CASE kind WHEN 'payment' THEN base_amount ELSE -base_amount END AS amount,
                          method IN ('card', 'payment_network') AS is_excluded
                   FROM payments
                   WHERE party_id = ANY(array(SELECT id FROM payee)) AND side = 'purchases' AND status = 'posted'
                       AND kind IN ('payment', 'refund')
                   UNION ALL
                   SELECT vendor_id, date, base_amount, (SELECT subtype <> 'cash' FROM accounts WHERE id = payment_account_id)
                   FROM spend_requests
                   WHERE vendor_id = ANY(array(SELECT id FROM payee)) AND type = 'expense' AND status = 'approved'
               ) payment
               WHERE date BETWEEN make_date($2, 1, 1) AND make_date($2, 12, 31) GROUP BY party_id
           )
           SELECT id AS "id!", entity_id AS "entity_id!", name AS "name!", tax_id_mask IS NULL AS "is_tax_id_missing!",
                  address IS NULL AS "is_address_missing!", coalesce(amount, 0) AS "amount!",
                  coalesce(excluded_amount, 0) AS "excluded_amount!"
           FROM payee LEFT JOIN paid ON party_id = id WHERE active OR party_id IS NOT NULL
           ORDER BY lower(name), id"#,
        &payers.iter().map(|entity| entity.id).collect::<Vec<_>>(),
        year,
    )
    .fetch_all(tx.db())
    .await?;

    let payees = rows.into_iter().map(|row| Form1099Payee {
        party_id: row.id,
        entity_id: row.entity_id,
        name: row.name,
        amount: Currency::USD.round(row.amount),
        excluded_amount: Currency::USD.round(row.excluded_amount),
        is_reportable: row.amount >= threshold.amount,
        is_tax_id_missing: row.is_tax_id_missing,
        is_address_missing: row.is_address_missing,
    });
    let payees = payees.collect();
    let excluded_entity_names = others.iter().map(|entity| entity.name.clone()).collect();
    Ok(Form1099Readiness { threshold, payees, excluded_entity_names })
}
