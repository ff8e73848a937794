//! The close checks. Each kind loads its facts for all entities at once, and then judges a month from memory, so the
//! number of queries does not grow with the entities.

mod backlog;
mod balances;
mod bank_accounts;
mod control_accounts;
mod fixed_assets;
mod group;
mod integrity;
mod model;
mod running_totals;

use std::collections::BTreeMap;

use ledgerspan_books::banking::{ReconciliationState, list_reconciliation_states};
use ledgerspan_domain::calendar::Month;
use ledgerspan_platform::{access::Entity, error::ApiResult, transaction::ReadTransaction};
use uuid::Uuid;

pub use self::model::{CloseCheck, CloseCheckKey};
use self::{
    backlog::Backlog, balances::Balances, control_accounts::Subledgers, fixed_assets::AssetRegister, group::GroupFacts,
    integrity::Integrity,
};

pub type EntityMonth<'a> = (&'a Entity, Month);

/// The entities and the months for which facts are loaded.
struct Span {
    entity_ids: Vec<Uuid>,
    first_month: Month,
    last_month: Month,
    entities_by_month: BTreeMap<Month, Vec<Entity>>,
}

impl Span {
    fn cover(keys: &[EntityMonth]) -> Option<Self> {
        let mut entities_by_month: BTreeMap<Month, Vec<Entity>> = BTreeMap::new();
        for (entity, month) in keys {
            entities_by_month.entry(*month).or_default().push((*entity).clone());
        }
        let (first_month, last_month) = (*entities_by_month.keys().min()?, *entities_by_month.keys().max()?);
        let mut entity_ids: Vec<Uuid> = keys.iter().map(|(entity, _)| entity.id).collect();
        entity_ids.sort();
        entity_ids.dedup();
        Some(Self { entity_ids, first_month, last_month, entities_by_month })
    }
}

struct Facts {
    drafts: Backlog,
    approvals: Backlog,
    bank_accounts: Vec<ReconciliationState>,
    balances: Balances,
    subledgers: Subledgers,
    group: GroupFacts,
    asset_register: AssetRegister,
    integrity: Integrity,
}

impl Facts {
    async fn load(tx: &mut ReadTransaction, span: &Span) -> ApiResult<Self> {
        Ok(Self {
            drafts: Backlog::load_drafts(tx, span).await?,
            approvals: Backlog::load_approvals(tx, span).await?,
            bank_accounts: list_reconciliation_states(tx, &span.entity_ids).await?,
            balances: Balances::load(tx, span).await?,
            subledgers: Subledgers::load(tx, span).await?,
            group: GroupFacts::load(tx, span).await?,
            asset_register: AssetRegister::load(tx, span).await?,
            integrity: Integrity::load(tx, span).await?,
        })
    }

    /// In the order in which a team works through them.
    fn list_checks(&self, (entity, month): EntityMonth) -> Vec<CloseCheck> {
        vec![
            self.drafts.check_drafts(entity, month),
            self.approvals.check_approvals(entity, month),
            bank_accounts::check_bank_accounts(&self.bank_accounts, entity, month),
            self.subledgers.check_control_accounts(&self.balances, entity, month),
            self.group.check_intercompany(&self.balances, entity, month),
            self.group.check_revaluation(entity, month),
            self.asset_register.check_depreciation(&self.balances, entity, month),
            self.balances.check_suspense(entity, month),
            self.balances.check_signs(entity, month),
            self.integrity.check_summaries(entity, month),
            self.integrity.check_audit_chain(entity),
        ]
    }
}

/// The checks of each of `keys`, in order. The two integrity checks give the latest stored verification.
pub async fn run_checks(tx: &mut ReadTransaction, keys: &[EntityMonth<'_>]) -> ApiResult<Vec<Vec<CloseCheck>>> {
    let Some(span) = Span::cover(keys) else { return Ok(Vec::new()) };
    let facts = Facts::load(tx, &span).await?;
    Ok(keys.iter().map(|key| facts.list_checks(*key)).collect())
}

/// Like `run_checks`, but first verifies the months being closed and the audit events since the last verification.
pub async fn run_closing_checks(tx: &mut ReadTransaction, entity: &Entity, month: Month) -> ApiResult<Vec<CloseCheck>> {
    let Some(span) = Span::cover(&[(entity, month)]) else { return Ok(Vec::new()) };
    let verify = async |tx: &mut ReadTransaction| integrity::verify_recent_changes(tx, entity, month).await;
    let (findings, mut facts) = tx.join_reads(verify, async |tx| Facts::load(tx, &span).await).await?;
    facts.integrity.add_recent_findings(entity, findings);
    Ok(facts.list_checks((entity, month)))
}
