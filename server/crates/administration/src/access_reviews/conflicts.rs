use chrono::{DateTime, Utc};
use ledgerspan_domain::calendar::DateRange;
use ledgerspan_platform::{
    access::Access,
    duties::{DUTY_CONFLICTS, DutyConflict},
    error::ApiResult,
    transaction::ReadTransaction,
};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{get_day_end, get_day_start, queries};

#[derive(Serialize, ToSchema)]
pub struct DutyConflictReport {
    /// The dates on which uses are counted.
    pub range: DateRange,
    pub conflicts: Vec<DutyConflictFinding>,
}

#[derive(Serialize, ToSchema)]
pub struct DutyConflictFinding {
    #[serde(flatten)]
    pub conflict: DutyConflict,
    /// Those who hold both duties now or used both, the most frequent user first.
    pub people: Vec<ConflictedPerson>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConflictedPerson {
    pub user_id: Uuid,
    pub name: String,
    /// Absent for someone who no longer has access.
    pub role_name: Option<String>,
    pub holds_both: bool,
    /// How often they performed the second duty on a record on which they had performed the first.
    pub use_count: i64,
    pub last_used_at: Option<DateTime<Utc>>,
    /// The three most recent of those records.
    pub record_labels: Vec<String>,
}

pub async fn build_conflict_report(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    range: DateRange,
) -> ApiResult<DutyConflictReport> {
    let (organization_id, now) = (tx.organization_id(), tx.now());
    let members = Access::load_all(tx.db(), organization_id, now).await?;
    let mut conflicts = Vec::new();
    for conflict in DUTY_CONFLICTS {
        let people = list_conflicted_people(tx, conflict, &members, entity_ids, range).await?;
        conflicts.push(DutyConflictFinding { conflict: *conflict, people });
    }
    Ok(DutyConflictReport { range, conflicts })
}

async fn list_conflicted_people(
    tx: &mut ReadTransaction,
    conflict: &DutyConflict,
    members: &[Access],
    entity_ids: &[Uuid],
    range: DateRange,
) -> ApiResult<Vec<ConflictedPerson>> {
    let reader = tx.access();
    let end = get_day_end(&reader, range.to);
    let uses = queries::list_conflict_uses(tx, conflict, entity_ids, get_day_start(&reader, range.from), end).await?;
    let holds_both = |member: &Access| {
        conflict.is_held_with(member.list_permissions()) && entity_ids.iter().any(|id| member.get_entity(*id).is_ok())
    };
    let holder_ids = members.iter().filter(|member| holds_both(member)).map(|member| member.user_id);
    let user_ids: Vec<Uuid> = holder_ids.chain(uses.iter().map(|usage| usage.user_id)).collect();

    let mut people = Vec::new();
    for person in queries::list_people(tx, &user_ids, end).await? {
        let member = members.iter().find(|member| member.user_id == person.id);
        let usage = uses.iter().find(|usage| usage.user_id == person.id);
        people.push(ConflictedPerson {
            user_id: person.id,
            name: person.name,
            role_name: member.map(|member| member.role_name.clone()),
            holds_both: member.is_some_and(holds_both),
            use_count: usage.map_or(0, |usage| usage.record_count),
            last_used_at: usage.map(|usage| usage.last_used_at),
            record_labels: usage.map(|usage| usage.record_labels.clone()).unwrap_or_default(),
        });
    }
    people.sort_by_key(|person| -person.use_count);
    Ok(people)
}
