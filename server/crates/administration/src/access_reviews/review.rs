use chrono::{DateTime, NaiveDate, Utc};
use ledgerspan_domain::calendar::format_date;
use ledgerspan_platform::{
    access::{Access, Permission},
    audit::{AuditAction, NewEvent, RecordType},
    duties::DUTY_CONFLICTS,
    error::{ApiError, ApiResult, check_version},
    http::{AccountingDate, MemberReference, Memo},
    transaction::{ReadTransaction, WriteTransaction},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    get_day_end,
    history::AccessHistory,
    queries::{self, PersonRow},
};
use crate::members::GrantDetails;

/// Everyone's access at the end of a day.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccessReview {
    pub date: NaiveDate,
    /// The number of access changes up to the end of `date`.
    pub version: i32,
    pub members: Vec<ReviewedMember>,
    /// Of every date, the latest first.
    pub sign_offs: Vec<AccessReviewSignOff>,
    pub allowed_actions: Vec<AccessReviewAction>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum AccessReviewAction {
    SignOff,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewedMember {
    pub user_id: Uuid,
    pub name: String,
    pub email: String,
    #[serde(flatten)]
    pub access: GrantDetails,
    pub is_owner: bool,
    pub manager: Option<MemberReference>,
    pub permissions: Vec<Permission>,
    /// The names of the conflicts whose two duties the role holds.
    pub conflict_names: Vec<&'static str>,
    /// The day of the member's last request, up to the review's date.
    pub last_active_date: Option<NaiveDate>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccessReviewSignOff {
    pub id: Uuid,
    pub date: NaiveDate,
    /// Lower than the review's `version` if access changed later on the day that was signed off.
    pub review_version: i32,
    pub member_count: i32,
    pub note: String,
    pub signed_by: MemberReference,
    pub signed_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
pub struct NewAccessReviewSignOff {
    pub date: AccountingDate,
    /// The version of the review that the signer read.
    pub version: i32,
    pub note: Option<Memo>,
}

/// `date` defaults to today.
pub async fn get_review(tx: &mut ReadTransaction, date: Option<NaiveDate>) -> ApiResult<AccessReview> {
    let reader = tx.access();
    let today = reader.get_group_today(tx.now());
    let date = date.unwrap_or(today);
    if date > today {
        return Err(ApiError::invalid_field("date", "Choose today or an earlier date."));
    }
    let end = get_day_end(&reader, date);
    let events = queries::list_access_events(tx, end).await?;
    let history = AccessHistory::replay(&events)?;
    let user_ids: Vec<Uuid> = history.members.keys().copied().collect();
    let people = queries::list_people(tx, &user_ids, end).await?;

    let mut members: Vec<_> = people.iter().map(|person| describe_member(person, &people, &history, &reader)).collect();
    members.retain(|member| !member.access.grant.has_ended(date) && member.access.grant.shares_entity_with(&reader));
    members.iter_mut().for_each(|member| member.access.restrict_to(&reader));
    let can_sign_off = reader.has_permission(Permission::AccessReviewsApprove) && !reader.has_partial_scope();
    Ok(AccessReview {
        date,
        version: events.len() as i32,
        allowed_actions: (can_sign_off && !members.is_empty())
            .then_some(AccessReviewAction::SignOff)
            .into_iter()
            .collect(),
        members,
        sign_offs: queries::list_sign_offs(tx).await?,
    })
}

pub async fn sign_off_review(
    tx: &mut WriteTransaction,
    input: &NewAccessReviewSignOff,
) -> ApiResult<AccessReviewSignOff> {
    if tx.access().has_partial_scope() {
        return Err(ApiError::forbidden("Only a member with access to all entities can sign off a review."));
    }
    let review = get_review(tx, Some(*input.date)).await?;
    check_version(review.version, input.version)?;
    if review.members.is_empty() {
        return Err(ApiError::invalid_field("date", "Nobody had access on this date. Choose a later one."));
    }
    let note = input.note.as_deref().map_or("", String::as_str);
    let sign_off_id = queries::insert_sign_off(tx, &review, note).await?;
    let sign_off = queries::list_sign_offs(tx).await?.into_iter().find(|sign_off| sign_off.id == sign_off_id);
    let sign_off = sign_off.ok_or_else(ApiError::not_found)?;
    let event = NewEvent::new(AuditAction::SignOff, RecordType::AccessReview, sign_off_id, format_date(review.date));
    tx.record_event(event.with_after(&sign_off));
    Ok(sign_off)
}

fn describe_member(
    person: &PersonRow,
    people: &[PersonRow],
    history: &AccessHistory,
    reader: &Access,
) -> ReviewedMember {
    let snapshot = &history.members[&person.id];
    let (role_name, permissions) = history.describe_role(snapshot.access.grant.role);
    let manager = people.iter().find(|other| Some(other.id) == snapshot.manager_id);
    let conflicts = DUTY_CONFLICTS.iter().filter(|conflict| conflict.is_held_with(&permissions));
    ReviewedMember {
        user_id: person.id,
        name: person.name.clone(),
        email: person.email.clone(),
        access: GrantDetails { role_name, ..snapshot.access.clone() },
        is_owner: snapshot.is_owner,
        manager: manager.map(|manager| MemberReference { user_id: manager.id, name: manager.name.clone() }),
        conflict_names: conflicts.map(|conflict| conflict.name).collect(),
        permissions,
        last_active_date: person.last_active_at.map(|time| reader.get_group_today(time)),
    }
}
