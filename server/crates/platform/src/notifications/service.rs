use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries;
use crate::{
    access::Access,
    error::ApiResult,
    http::{PageQuery, split_page},
    mail::Mail,
    transaction::{ReadTransaction, WriteTransaction},
};

/// A user chooses, per category, whether to get e-mail too.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum NotificationCategory {
    /// A request waits for the recipient's decision.
    Approvals,
    /// The recipient's own request was decided or paid.
    Requests,
    Comments,
    Reminders,
}

pub struct NewNotification {
    pub category: NotificationCategory,
    /// A member who loses access to this entity stops seeing the notification.
    pub entity_id: Option<Uuid>,
    pub title: String,
    pub body: String,
    /// The URL path of the screen that it opens, starting with a slash and without a query.
    pub path: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberNotification {
    pub id: Uuid,
    pub category: NotificationCategory,
    pub entity_id: Option<Uuid>,
    pub title: String,
    pub body: String,
    /// The URL path of the screen that it opens.
    pub path: String,
    pub created_at: DateTime<Utc>,
    pub is_read: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationPage {
    pub items: Vec<MemberNotification>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    pub unread_count: i64,
}

/// Notifies those of `recipient_ids` who are active members with access to the notification's entity.
pub async fn send_notification(
    tx: &mut WriteTransaction,
    recipient_ids: &[Uuid],
    notification: &NewNotification,
) -> ApiResult<()> {
    if recipient_ids.is_empty() {
        return Ok(());
    }
    let organization_name = tx.access().organization_name.clone();
    let (organization_id, now) = (tx.organization_id(), tx.now());
    // The recipient may have another organization selected when the link opens.
    let link = tx.state().config.build_link(&format!("{}?org={organization_id}", notification.path));
    let members = Access::load_all(tx.db(), organization_id, now).await?;
    let member_ids: Vec<Uuid> = members
        .iter()
        .filter(|member| recipient_ids.contains(&member.user_id))
        .filter(|member| notification.entity_id.is_none_or(|entity_id| member.get_entity(entity_id).is_ok()))
        .map(|member| member.user_id)
        .collect();
    queries::insert_notifications(tx, &member_ids, notification).await?;

    let body = format!("{}\n\nOpen it in Ledgerspan ({organization_name}):\n{link}\n", notification.body);
    let build_mail =
        |recipient| Mail { recipient, subject: notification.title.clone(), body: body.clone(), ..Mail::default() };
    let addresses = queries::list_mail_addresses(tx, &member_ids, notification.category).await?;
    tx.queue_mails(&addresses.into_iter().map(build_mail).collect::<Vec<_>>()).await
}

pub async fn list_notifications(tx: &mut ReadTransaction, page: &PageQuery) -> ApiResult<NotificationPage> {
    let rows = queries::list_notifications(tx, page.decode_cursor()?, page.get_fetch_limit()).await?;
    let (items, next_cursor) = split_page(rows, page, |notification| notification.id)?;
    Ok(NotificationPage { items, next_cursor, unread_count: queries::count_unread(tx).await? })
}
