//! Mail that commits with the write that caused it, and is sent afterwards with retries.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Mail, MailAttachment};
use crate::{database::collect_column, state::AppState};

/// With the hourly retry, a message is tried for about four days.
const MAX_ATTEMPT_COUNT: i32 = 100;

pub async fn queue_mails(
    db: &mut PgConnection,
    organization_id: Uuid,
    mails: &[Mail],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let attachments = collect_column(mails, |mail| mail.attachment.as_ref());
    sqlx::query!(
        "INSERT INTO mail_outbox
             (organization_id, due_at, id, recipient, subject, body, reply_to, attachment_name, attachment_type, attachment_content)
         SELECT $1, $2, *
         FROM unnest($3::uuid[], $4::text[], $5::text[], $6::text[], $7::text[], $8::text[], $9::text[], $10::bytea[])",
        organization_id,
        now,
        &collect_column(mails, |_| Uuid::now_v7()),
        &collect_column(mails, |mail| mail.recipient.as_str()) as _,
        &collect_column(mails, |mail| mail.subject.as_str()) as _,
        &collect_column(mails, |mail| mail.body.as_str()) as _,
        &collect_column(mails, |mail| mail.reply_to.as_deref()) as _,
        &collect_column(&attachments, |file| file.map(|file| file.file_name.as_str())) as _,
        &collect_column(&attachments, |file| file.map(|file| file.content_type.as_str())) as _,
        &collect_column(&attachments, |file| file.map(|file| file.content.as_slice())) as _,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Sends every due message. Claiming one schedules its retry, so no transaction stays open during a send and a crash
/// loses nothing.
pub async fn send_due_mail(state: &AppState) -> anyhow::Result<()> {
    loop {
        let claimed = sqlx::query!(
            "UPDATE mail_outbox
             SET attempt_count = attempt_count + 1, due_at = $1::timestamptz + least(2 ^ attempt_count, 60) * $2::interval
             WHERE id = (SELECT id FROM mail_outbox WHERE due_at <= $1 ORDER BY due_at, id LIMIT 1 FOR UPDATE SKIP LOCKED)
             RETURNING id, recipient, subject, body, attempt_count, reply_to, attachment_name, attachment_type, attachment_content",
            state.clock.now(),
            TimeDelta::minutes(1) as _,
        )
        .fetch_optional(&state.pool)
        .await?;
        let Some(row) = claimed else { return Ok(()) };

        let attachment = match (row.attachment_name, row.attachment_type, row.attachment_content) {
            (Some(file_name), Some(content_type), Some(content)) => {
                Some(MailAttachment { file_name, content_type, content })
            }
            _ => None,
        };
        let mail =
            Mail { recipient: row.recipient, subject: row.subject, body: row.body, reply_to: row.reply_to, attachment };
        if let Err(error) = state.mailer.send(&mail).await {
            tracing::warn!(mail_id = %row.id, attempt_count = row.attempt_count, %error, "mail send failed");
            if row.attempt_count < MAX_ATTEMPT_COUNT {
                continue;
            }
        }
        sqlx::query!("DELETE FROM mail_outbox WHERE id = $1", row.id).execute(&state.pool).await?;
    }
}
