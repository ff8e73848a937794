//! One change to a request: load it, check the action, let the caller change it, then store, audit and notify.

use chrono::{DateTime, TimeDelta, Utc};
use ledgerspan_domain::approval::{Candidate, Roster};
use ledgerspan_platform::{
    access::Entity, audit::AuditAction, error::ApiResult, http::MemberReference, transaction::WriteTransaction,
};
use serde::Serialize;
use uuid::Uuid;

use super::notices::send_notices;
use crate::{
    approvals::{
        Directory,
        policies::{DEFAULT_ESCALATION_DAYS, DEFAULT_REMINDER_DAYS},
    },
    spend::{
        activity::{NewActivity, insert_activity},
        commitments::synchronize_commitments,
        model::{Request, SpendStatus},
        requests::{SpendAction, SpendRecord, SpendRequestDetail, check_action, describe_change, load_detail},
        storage,
    },
};

pub struct Transition<'a> {
    pub request: Request,
    pub entity: Entity,
    pub directory: Directory,
    pub roster: Roster,
    /// What the request's conversation shows, which also decides who is notified.
    pub activity: Option<NewActivity<'a>>,
    before: Request,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct Snapshot<'a> {
    #[serde(flatten)]
    record: &'a SpendRecord,
    on_behalf_of: Option<MemberReference>,
}

impl Transition<'_> {
    pub async fn begin(tx: &mut WriteTransaction, request_id: Uuid, action: SpendAction) -> ApiResult<Self> {
        let request = storage::load_request(tx, request_id).await?;
        check_action(&request, &tx.access(), action)?;
        Self::begin_unchecked(tx, request).await
    }

    /// For a change that no member asks for directly, such as an escalation.
    pub async fn begin_unchecked(tx: &mut WriteTransaction, request: Request) -> ApiResult<Self> {
        let entity = tx.get_locked_entity(request.entity_id)?;
        let directory = Directory::load(tx).await?;
        let roster = directory.build_roster(&entity);
        Ok(Self { before: request.clone(), request, entity, directory, roster, activity: None })
    }

    /// Who may decide the current step. Nobody, unless the request is submitted.
    pub fn list_candidates(&self) -> Vec<Candidate> {
        match (self.request.status, &self.request.submission, &self.request.progress.route) {
            (SpendStatus::Submitted, Some(submission), Some(route)) => {
                self.roster.list_candidates(route, &submission.to_subject())
            }
            _ => Vec::new(),
        }
    }

    /// Starts the reminder and escalation times of a step that opens at `now`.
    pub fn open_step(&mut self, now: DateTime<Utc>) {
        let policy = self.request.submission.as_ref().and_then(|submission| submission.policy.as_ref());
        let (reminder_days, escalation_days) = policy
            .map_or((DEFAULT_REMINDER_DAYS, DEFAULT_ESCALATION_DAYS), |policy| {
                (policy.remind_after_days, policy.escalate_after_days)
            });
        self.request.progress.remind_at = Some(now + TimeDelta::days(reminder_days.into()));
        self.request.progress.escalate_at = Some(now + TimeDelta::days(escalation_days.into()));
    }

    /// Stores the change and returns the request as the caller now sees it.
    pub async fn finish(mut self, tx: &mut WriteTransaction, action: AuditAction) -> ApiResult<SpendRequestDetail> {
        let record = self.store(tx, action).await?;
        load_detail(tx, &self.request, record, &self.directory).await
    }

    /// Returns the record as it was audited.
    pub async fn store(&mut self, tx: &mut WriteTransaction, action: AuditAction) -> ApiResult<SpendRecord> {
        // A comment or a reminder must not make a decision that is being typed stale.
        if !matches!(action, AuditAction::Comment | AuditAction::Remind | AuditAction::Escalate) {
            self.request.version += 1;
        }
        storage::store_request(tx, &self.request).await?;
        if matches!(action, AuditAction::Update | AuditAction::Submit) {
            storage::store_lines(tx, &self.request).await?;
        }
        synchronize_commitments(tx, &self.before, &self.request).await?;

        let (before_record, record) = describe_change(tx, &self.before, &self.request, &self.directory).await?;
        let activity = self.activity.as_ref();
        let snapshot = Snapshot {
            record: &record,
            on_behalf_of: activity
                .and_then(|activity| activity.on_behalf_of)
                .map(|id| self.directory.get_reference(id)),
        };
        let event = self.request.build_event(action).with_before(&before_record).with_after(&snapshot);
        tx.record_event(event.with_reason(activity.and_then(|activity| activity.comment)));
        if let Some(activity) = activity {
            insert_activity(tx, &self.request, activity).await?;
            send_notices(tx, self, activity).await?;
        }
        Ok(record)
    }
}
