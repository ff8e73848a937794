use chrono::{DateTime, Utc};
use ledgerspan_platform::{
    audit::RecordType,
    database::{collect_column, force_custom_plans},
    duties::DutyConflict,
    http::MemberReference,
    transaction::{ReadTransaction, WriteTransaction},
};
use serde_json::Value;
use sqlx::Result;
use uuid::Uuid;

use super::review::{AccessReview, AccessReviewSignOff};

pub struct AccessEvent {
    pub record_type: RecordType,
    pub record_id: Uuid,
    pub after: Option<Value>,
}

pub struct PersonRow {
    pub id: Uuid,
    pub name: String,
    pub email: String,
    pub last_active_at: Option<DateTime<Utc>>,
}

pub struct ConflictUse {
    pub user_id: Uuid,
    pub record_count: i64,
    pub last_used_at: DateTime<Utc>,
    pub record_labels: Vec<String>,
}

/// Changes to members and custom roles before `end`. They are all on the organization's chain.
pub async fn list_access_events(tx: &mut ReadTransaction, end: DateTime<Utc>) -> Result<Vec<AccessEvent>> {
    sqlx::query_as!(
        AccessEvent,
        r#"SELECT record_type AS "record_type: RecordType", record_id, after FROM audit_events
           WHERE chain_id = $1 AND record_type IN ('member', 'role') AND at < $2 ORDER BY sequence"#,
        tx.organization_id(),
        end,
    )
    .fetch_all(tx.db())
    .await
}

/// Lists them by name, each with the hour of their last request before `end`.
pub async fn list_people(tx: &mut ReadTransaction, user_ids: &[Uuid], end: DateTime<Utc>) -> Result<Vec<PersonRow>> {
    sqlx::query_as!(
        PersonRow,
        r#"SELECT id, coalesce(name, email) AS "name!", email,
                  (SELECT max(hour) FROM member_activity
                   WHERE organization_id = $1 AND user_id = users.id AND hour < $3) AS last_active_at
           FROM users WHERE id = ANY($2) ORDER BY lower(coalesce(name, email)), id"#,
        tx.organization_id(),
        user_ids,
        end,
    )
    .fetch_all(tx.db())
    .await
}

pub async fn list_sign_offs(tx: &mut ReadTransaction) -> Result<Vec<AccessReviewSignOff>> {
    sqlx::query!(
        r#"SELECT s.id, s.date, s.review_version, s.member_count, s.note, s.signed_by, s.signed_at,
                  coalesce(u.name, u.email) AS "signer_name!"
           FROM access_review_sign_offs s JOIN users u ON u.id = s.signed_by
           WHERE s.organization_id = $1 ORDER BY s.date DESC, s.id DESC"#,
        tx.organization_id(),
    )
    .map(|row| AccessReviewSignOff {
        id: row.id,
        date: row.date,
        review_version: row.review_version,
        member_count: row.member_count,
        note: row.note,
        signed_by: MemberReference { user_id: row.signed_by, name: row.signer_name },
        signed_at: row.signed_at,
    })
    .fetch_all(tx.db())
    .await
}

pub async fn insert_sign_off(tx: &mut WriteTransaction, review: &AccessReview, note: &str) -> Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO access_review_sign_offs (id, organization_id, date, review_version, member_count, note, signed_by, signed_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id",
        Uuid::now_v7(),
        tx.organization_id(),
        review.date,
        review.version,
        review.members.len() as i32,
        note,
        tx.user_id(),
        tx.now(),
    )
    .fetch_one(tx.db())
    .await
}

/// Who performed the second duty from `start` until `end` on a record on which they had performed the first.
pub async fn list_conflict_uses(
    tx: &mut ReadTransaction,
    conflict: &DutyConflict,
    entity_ids: &[Uuid],
    start: DateTime<Utc>,
    end: DateTime<Utc>,
) -> Result<Vec<ConflictUse>> {
    let (first, second) = (&conflict.first, &conflict.second);
    // Each conflict uses other indexes.
    force_custom_plans(tx.db()).await?;
    sqlx::query_as!(
        ConflictUse,
        r#"SELECT user_id AS "user_id!", count(*) AS "record_count!", max(at) AS "last_used_at!",
                  (array_agg(record_label ORDER BY at DESC, id DESC))[:3] AS "record_labels!"
           FROM audit_events second_use
           WHERE chain_id = ANY($1) AND record_type = $6 AND action = ANY($7) AND at >= $2 AND at < $3
               AND ($9::text IS NULL OR after ->> 'source' = $9)
               AND EXISTS (
                   SELECT FROM audit_events
                   WHERE chain_id = ANY($1) AND record_type = $4 AND action = ANY($5)
                       AND user_id = second_use.user_id AND at <= second_use.at
                       AND record_id = CASE WHEN $8::text IS NULL THEN second_use.record_id
                                            ELSE (second_use.after ->> $8)::uuid END
               )
           GROUP BY user_id"#,
        entity_ids,
        start,
        end,
        first.record_type as _,
        &collect_column(first.actions, <&str>::from) as _,
        second.record_type as _,
        &collect_column(second.actions, <&str>::from) as _,
        conflict.link_field,
        conflict.source,
    )
    .fetch_all(tx.db())
    .await
}
