//! The two checks that would have to read every line and event. They report the latest stored verification instead.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use ledgerspan_administration::audit_trail::verification::{
    AuditProblemKind, Problem, find_recent_problem, list_verifications,
};
use ledgerspan_books::ledger::is_date_closed;
use ledgerspan_domain::{calendar::Month, close::CloseCheckStatus};
use ledgerspan_platform::{access::Entity, transaction::ReadTransaction};
use uuid::Uuid;

use super::{
    Span,
    model::{CloseCheck, CloseCheckKey, CloseCheckRecord, CloseRecordKind, format_subject},
};
use crate::periods::verification::list_mismatched_months;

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
        let chains = list_verifications(tx.db(), &span.entity_ids).await?.into_iter().map(|row| {
            // The summaries check reports altered totals.
            let findings = row.problem.map(|json| json.0).filter(|found| found.kind != AuditProblemKind::TotalsAltered);
            (row.chain_id, Verification { verified_at: row.verified_at, findings })
        });
        Ok(Self { summaries: summaries.collect(), chains: chains.collect() })
    }

    /// Verifies the open months up to `month` and the chain's new events. Older findings stand.
    pub async fn verify_recent_changes(
        &mut self,
        tx: &mut ReadTransaction,
        entity: &Entity,
        month: Month,
    ) -> sqlx::Result<()> {
        let verified_at = tx.now();
        let mut months = self.summaries.remove(&entity.id).map(|stored| stored.findings).unwrap_or_default();
        months.retain(|month| is_date_closed(entity, month.last_day()));
        let last_day = Some(month.last_day());
        months.extend(list_mismatched_months(tx.db(), entity.id, entity.closed_through, last_day).await?);
        self.summaries.insert(entity.id, Verification { verified_at, findings: months });

        let problem = match self.chains.remove(&entity.id).and_then(|stored| stored.findings) {
            Some(problem) => Some(problem),
            None => find_recent_problem(tx.db(), entity.id).await?,
        };
        self.chains.insert(entity.id, Verification { verified_at, findings: problem });
        Ok(())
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
