use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgPool, Result};
use uuid::Uuid;

use super::{NewNotification, NotificationCategory, service::MemberNotification};
use crate::{
    access::Access,
    database::collect_column,
    transaction::{ReadTransaction, WriteTransaction},
};

const NOTIFICATION_LIFETIME: TimeDelta = TimeDelta::days(180);

/// The addresses of those of `user_ids` who have not muted `category`.
pub async fn list_mail_addresses(
    tx: &mut ReadTransaction,
    user_ids: &[Uuid],
    category: NotificationCategory,
) -> Result<Vec<String>> {
    sqlx::query_scalar!(
        "SELECT email FROM users WHERE id = ANY($1) AND $2 <> ALL(muted_mail_categories)",
        user_ids,
        category as _,
    )
    .fetch_all(tx.db())
    .await
}

pub async fn insert_notifications(
    tx: &mut WriteTransaction,
    user_ids: &[Uuid],
    notification: &NewNotification,
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO notifications (id, user_id, organization_id, entity_id, category, title, body, path, created_at)
         SELECT id, user_id, $3, $4, $5, $6, $7, $8, $9 FROM unnest($1::uuid[], $2::uuid[]) AS recipient (id, user_id)",
        &collect_column(user_ids, |_| Uuid::now_v7()),
        user_ids,
        tx.organization_id(),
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
