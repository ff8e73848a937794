//! The user's sessions, as the devices that they are signed in on.

use chrono::{DateTime, Utc};
use ledgerspan_platform::{
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::ClientKind,
};
use serde::Serialize;
use sqlx::{Postgres, pool::PoolConnection};
use utoipa::ToSchema;
use uuid::Uuid;

/// User-Agent tokens and their names. The order matters, because a browser also lists those that it derives from.
const BROWSERS: &[(&str, &str)] = &[
    ("Edg", "Edge"),
    ("OPR/", "Opera"),
    ("Firefox/", "Firefox"),
    ("FxiOS/", "Firefox"),
    ("Chrome/", "Chrome"),
    ("CriOS/", "Chrome"),
    ("Safari/", "Safari"),
];
const SYSTEMS: &[(&str, &str)] = &[
    ("iPhone", "iPhone"),
    ("iPad", "iPad"),
    ("Android", "Android"),
    ("Windows", "Windows"),
    ("Macintosh", "Mac"),
    ("CrOS", "ChromeOS"),
    ("Linux", "Linux"),
];

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Device {
    pub id: Uuid,
    /// As in `Firefox on Windows`.
    pub name: String,
    pub client: ClientKind,
    /// The network address of its last token refresh.
    pub address: String,
    pub signed_in_at: DateTime<Utc>,
    /// The time of its last token refresh, which happens every 15 minutes of use.
    pub last_used_at: DateTime<Utc>,
    /// Whether this request came from it.
    pub is_current: bool,
}

pub async fn list_devices(user: &AuthenticatedUser) -> ApiResult<Vec<Device>> {
    let current_id = user.session_id;
    let devices = sqlx::query!(
        r#"SELECT id, client AS "client: ClientKind", user_agent, client_address, created_at, last_used_at
           FROM sessions WHERE user_id = $1 ORDER BY id = $2 DESC, last_used_at DESC, id DESC"#,
        user.id,
        current_id,
    )
    .map(|row| Device {
        id: row.id,
        name: format_device_name(row.client, &row.user_agent),
        client: row.client,
        address: row.client_address,
        signed_in_at: row.created_at,
        last_used_at: row.last_used_at,
        is_current: row.id == current_id,
    });
    Ok(devices.fetch_all(&mut *connect_with_session(user).await?).await?)
}

pub async fn sign_out_device(user: &AuthenticatedUser, device_id: Uuid) -> ApiResult<()> {
    let query = sqlx::query!("DELETE FROM sessions WHERE user_id = $1 AND id = $2", user.id, device_id);
    let result = query.execute(&mut *connect_with_session(user).await?).await?;
    if result.rows_affected() == 0 { Err(ApiError::not_found()) } else { Ok(()) }
}

pub async fn sign_out_other_devices(user: &AuthenticatedUser) -> ApiResult<()> {
    let query = sqlx::query!("DELETE FROM sessions WHERE user_id = $1 AND id <> $2", user.id, user.session_id);
    query.execute(&mut *connect_with_session(user).await?).await?;
    Ok(())
}

async fn connect_with_session(user: &AuthenticatedUser) -> ApiResult<PoolConnection<Postgres>> {
    let mut db = user.state.pool.acquire().await?;
    user.check_session(&mut db).await?;
    Ok(db)
}

fn format_device_name(client: ClientKind, user_agent: &str) -> String {
    let find_name = |names: &[(&str, &'static str)]| {
        names.iter().find(|(token, _)| user_agent.contains(token)).map(|(_, name)| *name)
    };
    match client {
        ClientKind::Ios => "Ledgerspan for iOS".to_owned(),
        ClientKind::Android => "Ledgerspan for Android".to_owned(),
        ClientKind::Api | ClientKind::System => "API client".to_owned(),
        ClientKind::Web => {
            let browser = find_name(BROWSERS).unwrap_or("Web browser");
            find_name(SYSTEMS).map_or_else(|| browser.to_owned(), |system| format!("{browser} on {system}"))
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn device_name_prefers_the_derived_browser() {
        let user_agent = "Mozilla/5.0 (Windows NT 10.0) AppleWebKit/537.36 Chrome/126.0 Safari/537.36 Edg/126.0";
        assert_eq!(format_device_name(ClientKind::Web, user_agent), "Edge on Windows");
    }

    #[test]
    fn device_name_falls_back_for_an_unknown_browser() {
        assert_eq!(format_device_name(ClientKind::Web, ""), "Web browser");
    }
}
