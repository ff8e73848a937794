//! Relays PostgreSQL's change notifications, from any server instance, to this instance's sockets.

use std::time::Duration;

use serde::Deserialize;
use sqlx::{PgPool, postgres::PgListener};
use tokio::sync::{OnceCell, broadcast};
use uuid::Uuid;

use crate::audit::{CHANGE_CHANNEL, RecordType};

const BUFFERED_CHANGE_COUNT: usize = 4096;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

/// The payload that `audit::commit_with_events` sends.
#[derive(Clone, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Change {
    pub organization_id: Uuid,
    pub entity_id: Option<Uuid>,
    pub record_types: Vec<RecordType>,
}

#[derive(Clone)]
pub enum FeedItem {
    Change(Change),
    /// The listener reconnected, and notifications sent in between are lost.
    Gap,
    /// This instance is stopping.
    Shutdown,
}

#[derive(Default)]
pub struct ChangeFeed(OnceCell<broadcast::Sender<FeedItem>>);

impl ChangeFeed {
    /// Receives every change committed after it returns. The first subscriber starts the listener.
    pub async fn subscribe(&self, pool: &PgPool) -> sqlx::Result<broadcast::Receiver<FeedItem>> {
        Ok(self.0.get_or_try_init(|| start_listener(pool)).await?.subscribe())
    }

    /// Open sockets would otherwise hold a graceful shutdown until its timeout. Their apps reconnect to another instance.
    pub fn close_sockets(&self) {
        if let Some(sender) = self.0.get() {
            sender.send(FeedItem::Shutdown).ok();
        }
    }
}

async fn start_listener(pool: &PgPool) -> sqlx::Result<broadcast::Sender<FeedItem>> {
    let listener = connect_listener(pool).await?;
    let sender = broadcast::Sender::new(BUFFERED_CHANGE_COUNT);
    tokio::spawn(relay_changes(pool.clone(), listener, sender.clone()));
    Ok(sender)
}

async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.listen(CHANGE_CHANNEL).await?;
    Ok(listener)
}

async fn relay_changes(pool: PgPool, mut listener: PgListener, sender: broadcast::Sender<FeedItem>) {
    loop {
        let item = match listener.try_recv().await {
            Ok(Some(notification)) => {
                serde_json::from_str(notification.payload()).map_or(FeedItem::Gap, FeedItem::Change)
            }
            Ok(None) | Err(_) => {
                listener = reconnect_listener(&pool).await;
                FeedItem::Gap
            }
        };
        // Sending fails only when no socket is open.
        sender.send(item).ok();
    }
}

async fn reconnect_listener(pool: &PgPool) -> PgListener {
    loop {
        match connect_listener(pool).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!(%error, "change listener reconnect failed"),
        }
        tokio::time::sleep(RECONNECT_DELAY).await;
    }
}
