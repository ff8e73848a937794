//! Everything that the posting rules read, loaded once for a batch of entries.

use std::collections::{BTreeSet, HashMap, HashSet};

use ledgerspan_domain::{
    account::{Dimension, SystemRole},
    calendar::DateRange,
    currency::Currency,
    fx::RateTable,
};
use ledgerspan_platform::{access::Entity, error::ApiResult, http::RecordReference, transaction::ReadTransaction};
use uuid::Uuid;

use super::{AccountSelector, NewEntry, NewLine, References};
use crate::fx::load_rate_table;

#[derive(Clone)]
pub struct PostingAccount {
    pub id: Uuid,
    pub code: String,
    pub name: String,
    pub system_role: Option<SystemRole>,
    pub currency: Option<Currency>,
    pub required_dimension: Option<Dimension>,
    pub is_control: bool,
    pub active: bool,
}

pub struct PostingDimensionValue {
    pub reference: RecordReference,
    /// The customer of a job that has one.
    pub customer_id: Option<Uuid>,
}

pub struct PostingContext {
    pub entity: Entity,
    pub accounts: HashMap<AccountSelector, PostingAccount>,
    /// The entity's values among those that the lines name.
    pub dimension_values: HashMap<(Dimension, Uuid), PostingDimensionValue>,
    pub rates: RateTable,
    pub accessible_entity_ids: Vec<Uuid>,
}

impl PostingContext {
    pub async fn load(tx: &mut ReadTransaction, entity: Entity, entries: &[NewEntry]) -> ApiResult<Self> {
        let lines: Vec<&NewLine> = entries.iter().flat_map(|entry| &entry.lines).collect();
        let mut context = Self {
            accounts: load_accounts(tx, entity.id, &lines).await?,
            dimension_values: load_dimension_values(tx, entity.id, &lines).await?,
            rates: RateTable::default(),
            accessible_entity_ids: tx.access().list_entity_ids(),
            entity,
        };

        let lines_without_rate = lines.iter().filter(|line| line.fx_rate.is_none() && line.base_amount.is_none());
        let mut currencies: BTreeSet<Currency> = lines_without_rate.map(|line| context.get_currency(line)).collect();
        currencies.insert(context.entity.base_currency);
        let dates = entries.iter().map(|entry| entry.date);
        if let Some((from, to)) = dates.clone().min().zip(dates.max()) {
            context.rates = load_rate_table(tx, &Vec::from_iter(currencies), DateRange { from, to }).await?;
        }
        Ok(context)
    }

    /// The names of the loaded accounts and dimension values.
    pub fn collect_references(&self) -> References {
        let accounts = self.accounts.values().map(|account| RecordReference {
            id: account.id,
            code: Some(account.code.clone()),
            name: account.name.clone(),
        });
        accounts.chain(self.dimension_values.values().map(|value| value.reference.clone())).collect()
    }

    pub fn get_currency(&self, line: &NewLine) -> Currency {
        let account_currency = || self.accounts.get(&line.account)?.currency;
        line.currency.or_else(account_currency).unwrap_or(self.entity.base_currency)
    }
}

async fn load_accounts(
    tx: &mut ReadTransaction,
    entity_id: Uuid,
    lines: &[&NewLine],
) -> sqlx::Result<HashMap<AccountSelector, PostingAccount>> {
    let (mut ids, mut roles) = (HashSet::new(), HashSet::from([SystemRole::Rounding]));
    for line in lines {
        match line.account {
            AccountSelector::Id(id) => ids.insert(id),
            AccountSelector::Role(role) => roles.insert(role),
        };
    }
    // `IS TRUE` keeps the plan from reading the whole chart of accounts.
    let rows = sqlx::query_as!(
        PostingAccount,
        r#"SELECT id, code, name, system_role AS "system_role: SystemRole", currency AS "currency: Currency",
                  required_dimension AS "required_dimension: Dimension", is_control, active
           FROM accounts
           WHERE (entity_id = $1) IS TRUE AND id = ANY($2::uuid[] || array(
               SELECT (SELECT id FROM accounts WHERE entity_id = $1 AND system_role = role) FROM unnest((SELECT $3::text[])) role
           ))"#,
        entity_id,
        &Vec::from_iter(ids),
        Vec::from_iter(roles) as _,
    )
    .fetch_all(tx.db())
    .await?;

    let mut accounts = HashMap::new();
    for account in rows {
        if let Some(role) = account.system_role {
            accounts.insert(role.into(), account.clone());
        }
        accounts.insert(account.id.into(), account);
    }
    Ok(accounts)
}

async fn load_dimension_values(
    tx: &mut ReadTransaction,
    entity_id: Uuid,
    lines: &[&NewLine],
) -> sqlx::Result<HashMap<(Dimension, Uuid), PostingDimensionValue>> {
    let ids: HashSet<Uuid> = lines.iter().flat_map(|line| line.dimensions.list_values()).map(|(_, id)| id).collect();
    if ids.is_empty() {
        return Ok(HashMap::new());
    }
    let rows = sqlx::query!(
        r#"SELECT dimension AS "dimension!: Dimension", requested.id AS "id!", code, name AS "name!",
                  CASE dimension WHEN 'job' THEN (SELECT customer_id FROM jobs WHERE id = requested.id) END AS customer_id
           FROM unnest((SELECT $2::uuid[])) requested (id),
               LATERAL (SELECT dimension, entity_id, code, name FROM dimension_values WHERE id = requested.id LIMIT 1) value
           WHERE entity_id = $1"#,
        entity_id,
        &Vec::from_iter(ids),
    )
    .fetch_all(tx.db())
    .await?;
    let values = rows.into_iter().map(|row| {
        let reference = RecordReference { id: row.id, code: row.code, name: row.name };
        ((row.dimension, row.id), PostingDimensionValue { reference, customer_id: row.customer_id })
    });
    Ok(values.collect())
}
