use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgPool, Result};
use uuid::Uuid;

use super::{NewNotification, NotificationCategory, service::MemberNotification};
use crate::{
    access::Access,
    transaction::{ReadTransaction, WriteTransaction},
};

const NOTIFICATION_LIFETIME: TimeDelta = TimeDelta::days(180);

pub struct Recipient {
    pub user_id: Uuid,
    pub email: String,
    pub accepts_mail: bool,
}

pub async fn list_recipients(
    tx: &mut ReadTransaction,
    user_ids: &[Uuid],
    notification: &NewNotification,
) -> Result<Vec<Recipient>> {
    sqlx::query_as!(
        Recipient,
        r#"SELECT id AS user_id, email, $2 <> ALL(muted_mail_categories) AS "accepts_mail!" FROM users WHERE id = ANY($1)"#,
        user_ids,
        notification.category as _,
    )
    .fetch_all(tx.db())
    .await
}

pub async fn insert_notification(
    tx: &mut WriteTransaction,
    user_id: Uuid,
    notification: &NewNotification,
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO notifications (id, organization_id, user_id, entity_id, category, title, body, path, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)",
        Uuid::now_v7(),
        tx.organization_id(),
        user_id,
        notification.entity_id,
        notification.category as _,
        notification.title,
        notification.body,
        notification.path,
        tx.now(),
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn list_notifications(
    tx: &mut ReadTransaction,
    before_id: Option<Uuid>,
    limit: i64,
) -> Result<Vec<MemberNotification>> {
    sqlx::query_as!(
        MemberNotification,
        r#"SELECT id, category AS "category: NotificationCategory", entity_id, title, body, path, created_at,
                  read_at IS NOT NULL AS "is_read!"
           FROM notifications
           WHERE organization_id = $1 AND user_id = $2 AND (entity_id IS NULL OR entity_id = ANY($3)) AND id < $4
           ORDER BY id DESC LIMIT $5"#,
        tx.organization_id(),
        tx.user_id(),
        &tx.access().list_entity_ids(),
        before_id.unwrap_or(Uuid::max()),
        limit,
    )
    .fetch_all(tx.db())
    .await
}

pub async fn count_unread(tx: &mut ReadTransaction) -> Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM notifications
           WHERE organization_id = $1 AND user_id = $2 AND (entity_id IS NULL OR entity_id = ANY($3)) AND read_at IS NULL"#,
        tx.organization_id(),
        tx.user_id(),
        &tx.access().list_entity_ids(),
    )
    .fetch_one(tx.db())
    .await
}

/// Marks the member's notifications in `ids` as read, or all of them.
pub async fn mark_read(pool: &PgPool, access: &Access, ids: Option<&[Uuid]>, now: DateTime<Utc>) -> Result<()> {
    sqlx::query!(
        "UPDATE notifications SET read_at = $4
         WHERE organization_id = $1 AND user_id = $2 AND read_at IS NULL AND ($3::uuid[] IS NULL OR id = ANY($3))",
        access.organization_id,
        access.user_id,
        ids,
        now,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn get_muted_categories(db: &mut PgConnection, user_id: Uuid) -> Result<Vec<NotificationCategory>> {
    sqlx::query_scalar!(
        r#"SELECT unnest(muted_mail_categories) AS "category!: NotificationCategory" FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_all(db)
    .await
}

pub async fn set_muted_categories(
    db: &mut PgConnection,
    user_id: Uuid,
    categories: &[NotificationCategory],
) -> Result<()> {
    sqlx::query!(
        "UPDATE users SET muted_mail_categories = array(SELECT DISTINCT unnest($2::text[])) WHERE id = $1",
        user_id,
        categories as _,
    )
    .execute(db)
    .await?;
    Ok(())
}

pub async fn delete_expired_notifications(pool: &PgPool, now: DateTime<Utc>) -> Result<()> {
    sqlx::query!("DELETE FROM notifications WHERE created_at < $1", now - NOTIFICATION_LIFETIME).execute(pool).await?;
    Ok(())
}
