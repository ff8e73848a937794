//! The two checks that would have to read every line and event. They report the latest stored verification instead.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use ledgerspan_administration::audit_trail::verification::{
    AuditProblemKind, Problem, find_recent_problem, list_verifications,
};
use ledgerspan_books::ledger::is_date_closed;
use ledgerspan_domain::{account::Dimension, calendar::Month, close::CloseCheckStatus};
use ledgerspan_platform::{access::Entity, error::ApiResult, transaction::ReadTransaction};
use uuid::Uuid;

use super::{
    Span,
    model::{CloseCheck, CloseCheckKey, CloseCheckRecord, CloseRecordKind, format_subject},
};
use crate::periods::summary_comparison::{SummaryComparison, merge_months};

const UNVERIFIED_MESSAGE: &str = "Not verified yet. It runs once a day and at the close.";

pub struct Integrity {
    /// The months whose summaries differ, by entity.
    summaries: HashMap<Uuid, Verification<Vec<Month>>>,
    chains: HashMap<Uuid, Verification<Option<Problem>>>,
}

struct Verification<Findings> {
    verified_at: DateTime<Utc>,
    findings: Findings,
}

pub struct RecentFindings {
    verified_at: DateTime<Utc>,
    mismatched_months: Vec<Month>,
    chain_problem: Option<Problem>,
}

/// Verifies the open months up to `month`, and the chain's new events unless the chain is known to be broken.
pub async fn verify_recent_changes(
    tx: &mut ReadTransaction,
    entity: &Entity,
    month: Month,
) -> ApiResult<RecentFindings> {
    let comparison =
        SummaryComparison { entity_id: entity.id, after: entity.closed_through, through: Some(month.last_day()) };
    let verify_dimensions = async |tx: &mut ReadTransaction| {
        let pairs = Vec::from_iter(Dimension::ALL.chunks(2));
        tx.read_each(&pairs, async |tx, pair| Ok(comparison.compare_dimensions(tx.db(), pair).await?)).await
    };
    let verify_accounts_and_chain = async |tx: &mut ReadTransaction| {
        let problem = match load_chain_verifications(tx, &[entity.id]).await?.remove(&entity.id) {
            Some(Verification { findings: Some(problem), .. }) => Some(problem),
            _ => find_recent_problem(tx.db(), entity.id).await?,
        };
        Ok((comparison.compare_accounts(tx.db()).await?, problem))
    };
    let (dimension_months, (account_months, chain_problem)) =
        tx.join_reads(verify_dimensions, verify_accounts_and_chain).await?;
    let mismatched_months = merge_months(dimension_months.into_iter().chain([account_months]));
    Ok(RecentFindings { verified_at: tx.now(), mismatched_months, chain_problem })
}

async fn load_chain_verifications(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Verification<Option<Problem>>>> {
    let chains = list_verifications(tx.db(), entity_ids).await?.into_iter().map(|row| {
        // The summaries check reports altered totals.
        let findings = row.problem.map(|json| json.0).filter(|found| found.kind != AuditProblemKind::TotalsAltered);
        (row.chain_id, Verification { verified_at: row.verified_at, findings })
    });
    Ok(chains.collect())
}

impl Integrity {
    pub async fn load(tx: &mut ReadTransaction, span: &Span) -> sqlx::Result<Self> {
        let rows = sqlx::query!(
            "SELECT entity_id, verified_at, mismatched_months FROM summary_verifications WHERE entity_id = ANY($1)",
            &span.entity_ids,
        );
        let summaries = rows.fetch_all(tx.db()).await?.into_iter().map(|row| {
            let findings = row.mismatched_months.into_iter().map(Month::containing).collect();
            (row.entity_id, Verification { verified_at: row.verified_at, findings })
        });
        Ok(Self { summaries: summaries.collect(), chains: load_chain_verifications(tx, &span.entity_ids).await? })
    }

    /// Older findings stand.
    pub fn add_recent_findings(&mut self, entity: &Entity, recent: RecentFindings) {
        let RecentFindings { verified_at, mismatched_months, chain_problem } = recent;
        let mut months = self.summaries.remove(&entity.id).map(|stored| stored.findings).unwrap_or_default();
        months.retain(|month| is_date_closed(entity, month.last_day()));
        months.extend(mismatched_months);
        self.summaries.insert(entity.id, Verification { verified_at, findings: months });
        self.chains.insert(entity.id, Verification { verified_at, findings: chain_problem });
    }

    pub fn check_summaries(&self, entity: &Entity, month: Month) -> CloseCheck {
        let key = CloseCheckKey::Summaries;
        let Some(Verification { verified_at, findings }) = self.summaries.get(&entity.id) else {
            return CloseCheck::new(key, CloseCheckStatus::Unverified, UNVERIFIED_MESSAGE);
        };
        let records = findings.iter().filter(|mismatched| **mismatched <= month).map(|mismatched| {
            let detail = "Its totals differ from its posted lines";
            CloseCheckRecord::new(CloseRecordKind::Summary, entity.id, mismatched.format_name(), detail)
        });
        let check = CloseCheck::from_records(key, records.collect(), |count| match count {
            0 => "The monthly totals that reports read equal the posted lines.".to_owned(),
            _ => format!("The totals of {} differ from the posted lines.", format_subject(count, "month", "months")),
        });
        CloseCheck { verified_at: Some(*verified_at), ..check }
    }

    pub fn check_audit_chain(&self, entity: &Entity) -> CloseCheck {
        let key = CloseCheckKey::AuditChain;
        let Some(Verification { verified_at, findings }) = self.chains.get(&entity.id) else {
            return CloseCheck::new(key, CloseCheckStatus::Unverified, UNVERIFIED_MESSAGE);
        };
        let records = findings.iter().map(|problem| {
            let title = problem.format_message(&entity.name);
            CloseCheckRecord::new(CloseRecordKind::AuditChain, entity.id, title, "The first problem in the chain")
        });
        let check = CloseCheck::from_records(key, records.collect(), |count| match count {
            0 => "No event or posted entry was altered.".to_owned(),
            _ => "The audit trail or a posted entry was changed outside Ledgerspan.".to_owned(),
        });
        CloseCheck { verified_at: Some(*verified_at), ..check }
    }
}
