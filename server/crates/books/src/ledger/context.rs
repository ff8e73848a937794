//! Everything that the posting rules read, loaded once for a batch of entries.

use std::collections::{BTreeSet, HashMap, HashSet};

use ledgerspan_domain::{
    account::{Dimension, SystemRole},
    calendar::DateRange,
    currency::Currency,
    fx::RateTable,
};
use ledgerspan_platform::{access::Entity, error::ApiResult, transaction::ReadTransaction};
use uuid::Uuid;

use super::{AccountSelector, NewEntry, NewLine};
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

pub struct PostingContext {
    pub entity: Entity,
    pub accounts: HashMap<AccountSelector, PostingAccount>,
    /// The entity's values among those that the lines name, each with its customer if it is a job that has one.
    pub dimension_values: HashMap<(Dimension, Uuid), Option<Uuid>>,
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
    let rows = sqlx::query_as!(
        PostingAccount,
        r#"SELECT id, code, name, system_role AS "system_role: SystemRole", currency AS "currency: Currency",
                  required_dimension AS "required_dimension: Dimension", is_control, active
           FROM accounts
           WHERE entity_id = $1
               AND (id = ANY(array(SELECT unnest($2::uuid[]))) OR system_role = ANY(array(SELECT unnest($3::text[]))))"#,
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
) -> sqlx::Result<HashMap<(Dimension, Uuid), Option<Uuid>>> {
    let ids: HashSet<Uuid> = lines.iter().flat_map(|line| line.dimensions.list_values()).map(|(_, id)| id).collect();
    if ids.is_empty() {
        return Ok(HashMap::new());
    }
    let rows = sqlx::query!(
        r#"SELECT dimension AS "dimension!: Dimension", id AS "id!",
                  (SELECT customer_id FROM jobs WHERE jobs.id = value.id) AS customer_id
           FROM dimension_values value WHERE id = ANY(array(SELECT unnest($2::uuid[]))) AND entity_id = $1"#,
        entity_id,
        &Vec::from_iter(ids),
    )
    .fetch_all(tx.db())
    .await?;
    Ok(rows.into_iter().map(|row| ((row.dimension, row.id), row.customer_id)).collect())
}
