//! Deleting one's own account. The row of `users` stays, without a name or an address, because the books and the audit
//! chains refer to its ID.

use chrono::{DateTime, Utc};
use ledgerspan_administration::{invitations::decline_all_invitations, members::remove_deleted_user};
use ledgerspan_platform::{
    audit::RecordType,
    auth::AuthenticatedUser,
    database::build_search_pattern,
    error::{ApiError, ApiResult},
    http::EmailAddress,
    transaction::{Lock, write_as_system},
};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

const DELETED_USER_NAME: &str = "Deleted user";

#[derive(Deserialize, ToSchema)]
pub struct AccountDeletionRequest {
    /// The account's e-mail address, typed as a confirmation.
    pub email: EmailAddress,
}

struct Account {
    id: Uuid,
    email: String,
    display_name: String,
    /// Every organization that the user ever belonged or was invited to.
    organization_ids: Vec<Uuid>,
}

/// Each membership ends under its organization's lock, and the account goes last. After a failure it can be repeated.
pub async fn delete_account(user: &AuthenticatedUser, request: &AccountDeletionRequest) -> ApiResult<()> {
    for organization_id in check_request(user, request).await? {
        let remove_user = async |tx: &mut _| remove_deleted_user(tx, user.id).await;
        write_as_system(&user.state, organization_id, Lock::Organization, remove_user).await?;
    }
    decline_all_invitations(user).await?;

    let mut db = user.state.pool.begin().await?;
    sqlx::query!("SELECT FROM users WHERE id = $1 FOR UPDATE", user.id).execute(&mut *db).await?;
    user.check_session(&mut db).await?;
    if !list_membership_ids(&mut db, user.id).await?.is_empty() {
        return Err(ApiError::conflict("version_conflict", "You joined an organization just now. Try again."));
    }
    let account = load_account(&mut db, user.id).await?;
    erase_from_messages(&mut db, &account).await?;
    erase_from_stored_responses(&mut db, &account).await?;
    erase_identity(&mut db, &account, user.state.clock.now()).await?;
    db.commit().await?;
    tracing::info!(user_id = %user.id, "account deleted");
    Ok(())
}

/// Returns the organizations that the user has to leave.
async fn check_request(user: &AuthenticatedUser, request: &AccountDeletionRequest) -> ApiResult<Vec<Uuid>> {
    let mut db = user.state.pool.acquire().await?;
    user.check_session(&mut db).await?;
    if *request.email != load_account(&mut db, user.id).await?.email {
        return Err(ApiError::invalid_field("email", "Type the e-mail address that you sign in with."));
    }
    // The owner is always an Admin, so this also keeps an organization from losing its only one.
    let owned_names = sqlx::query_scalar!(
        "SELECT name FROM organizations WHERE owner_id = $1 AND purge_started_at IS NULL ORDER BY name",
        user.id,
    )
    .fetch_all(&mut *db)
    .await?;
    if !owned_names.is_empty() {
        let message = format!(
            "You own {}. First transfer ownership to another member, or delete the organization and wait until it is \
             removed.",
            owned_names.join(" and ")
        );
        return Err(ApiError::conflict("last_admin", message));
    }
    Ok(list_membership_ids(&mut db, user.id).await?)
}

/// Includes memberships whose end date has passed.
async fn list_membership_ids(db: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!("SELECT organization_id FROM members WHERE user_id = $1 ORDER BY 1", user_id)
        .fetch_all(db)
        .await
}

async fn load_account(db: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Account> {
    sqlx::query_as!(
        Account,
        r#"SELECT id, email, coalesce(name, email) AS "display_name!",
                  array(SELECT organization_id FROM audit_events WHERE record_id = users.id
                        UNION SELECT organization_id FROM invitations WHERE email = users.email) AS "organization_ids!"
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_one(db)
    .await
}

/// Removes unsent mail to the user, and colleagues' notifications that name them: those about a request in which they
/// took part, and about their delegations.
async fn erase_from_messages(db: &mut PgConnection, account: &Account) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH mail AS (DELETE FROM mail_outbox WHERE organization_id = ANY($2) AND recipient = $3)
         DELETE FROM notifications WHERE organization_id = ANY($2) AND (
             path IN (SELECT '/spend/' || id FROM spend_requests WHERE organization_id = ANY($2) AND requester_id = $1
                      UNION SELECT '/spend/' || request_id FROM spend_activities
                      WHERE organization_id = ANY($2) AND user_id = $1)
             OR (path = '/approvals' AND title IN ('You approve for ' || $3, 'You approve for ' || $4)))",
        account.id,
        &account.organization_ids,
        account.email,
        account.display_name,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Colleagues' idempotency keys are edited rather than removed, since a retry without its key would post twice.
async fn erase_from_stored_responses(db: &mut PgConnection, account: &Account) -> ApiResult<()> {
    let quoted_email = serde_json::to_string(&account.email)?;
    let name_pattern = build_name_pattern(account)?;
    // The regular expression is slow, so it only runs on a response that mentions the user.
    let mention_patterns = [&account.id.to_string(), &quoted_email, &escape_json(&account.display_name)?]
        .map(|text| build_search_pattern(text));
    sqlx::query!(
        r#"WITH own_keys AS (DELETE FROM idempotency_keys WHERE user_id = $1)
           UPDATE idempotency_keys SET response_body = regexp_replace(replace(response_body, $3, '""'), $4, $5, 'g')
           WHERE organization_id = ANY($2) AND user_id <> $1
             AND CASE WHEN response_body LIKE ANY($6) THEN response_body ~ $4 OR strpos(response_body, $3) > 0 END"#,
        account.id,
        &account.organization_ids,
        quoted_email,
        name_pattern,
        format!(r#"\1"{DELETED_USER_NAME}""#),
        &mention_patterns,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// A regular expression for a JSON string that names the user, with what precedes the string as its group: the name of a
/// `MemberReference` or a `Member`, or the title of an approval step.
fn build_name_pattern(account: &Account) -> serde_json::Result<String> {
    const CHARACTERS: &str = r#"(?:[^"\\]|\\.)*"#;
    let escape = |character: char| match character.is_ascii_punctuation() {
        true => format!(r"\{character}"),
        false => character.to_string(),
    };
    let name: String = escape_json(&account.display_name)?.chars().map(escape).collect();
    Ok(format!(
        r#"("userId":"{}",(?:"email":"",)?"name":|"title":(?="{CHARACTERS}(?<!\w){name}(?!\w)))"{CHARACTERS}""#,
        account.id
    ))
}

/// `text` as a JSON string, without the quotes around it.
fn escape_json(text: &str) -> serde_json::Result<String> {
    let quoted_text = serde_json::to_string(text)?;
    Ok(quoted_text[1..quoted_text.len() - 1].to_owned())
}

/// Removes the name, the e-mail address, the sessions and every network address. Events are indexed by user within each
/// chain and record type.
async fn erase_identity(db: &mut PgConnection, account: &Account, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH addresses AS (
             DELETE FROM audit_event_addresses
             WHERE event_id IN (
                 SELECT event.id FROM audit_chains chain, unnest($6::text[]) type (name), LATERAL (
                     SELECT id FROM audit_events WHERE chain_id = chain.id AND record_type = type.name AND user_id = $1
                     OFFSET 0
                 ) event
                 WHERE chain.organization_id = ANY($2)
             )
         ),
         sessions AS (DELETE FROM sessions WHERE user_id = $1),
         invitations AS (UPDATE invitations SET email = '' WHERE email = $3 AND status <> 'pending'),
         codes AS (DELETE FROM sign_in_codes WHERE email = $3),
         code_requests AS (DELETE FROM sign_in_code_requests WHERE email = $3)
         UPDATE users SET email = '', name = $4, deleted_at = $5 WHERE id = $1",
        account.id,
        &account.organization_ids,
        account.email,
        DELETED_USER_NAME,
        now,
        RecordType::ALL as _,
    )
    .execute(db)
    .await?;
    Ok(())
}
