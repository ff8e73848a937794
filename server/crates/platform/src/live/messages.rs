//! Decides which changes one member is told about.

use std::{sync::Arc, time::Duration};

use futures_util::{Stream, stream};
use serde::Serialize;
use tokio::{
    sync::broadcast::Receiver,
    time::{Instant, timeout_at},
};

use super::feed::{Change, FeedItem};
use crate::{
    access::{Access, Requirement},
    audit::RecordType,
    transaction::Caller,
};

/// A session that ends, or access that expires, sends no notification, so access is also reread this often.
const ACCESS_CHECK_INTERVAL: Duration = Duration::from_secs(30);

/// A message carries no data: the app refetches through the routes that authorize each read.
#[derive(Serialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LiveMessage {
    Changed,
    Heartbeat,
}

struct Subscription {
    caller: Caller,
    access: Arc<Access>,
    receiver: Receiver<FeedItem>,
    access_check_deadline: Instant,
}

/// The stream ends when the caller is no longer a signed-in member, or the server stops.
pub fn stream_messages(
    caller: Caller,
    access: Arc<Access>,
    receiver: Receiver<FeedItem>,
) -> impl Stream<Item = LiveMessage> {
    let access_check_deadline = Instant::now() + ACCESS_CHECK_INTERVAL;
    let subscription = Subscription { caller, access, receiver, access_check_deadline };
    stream::unfold(subscription, async |mut subscription| Some((subscription.receive_message().await?, subscription)))
}

impl Subscription {
    async fn receive_message(&mut self) -> Option<LiveMessage> {
        loop {
            let Ok(received) = timeout_at(self.access_check_deadline, self.receiver.recv()).await else {
                self.reload_access().await?;
                return Some(LiveMessage::Heartbeat);
            };
            match received {
                Ok(FeedItem::Shutdown) => return None,
                Ok(FeedItem::Change(change)) if !self.is_visible(&change) => continue,
                Ok(FeedItem::Change(Change { entity_id: Some(_), .. })) => {}
                // An organization-wide change, or a missed one, may have changed this member's access.
                _ => self.reload_access().await?,
            }
            return Some(LiveMessage::Changed);
        }
    }

    fn is_visible(&self, change: &Change) -> bool {
        let changes_data = |record_type: &RecordType| !matches!(record_type, RecordType::Report | RecordType::Request);
        let is_in_scope = |entity_id| self.access.has_all_entities || self.access.get_entity(entity_id).is_ok();
        change.organization_id == self.access.organization_id
            && change.entity_id.is_none_or(is_in_scope)
            && change.record_types.iter().any(changes_data)
    }

    async fn reload_access(&mut self) -> Option<()> {
        self.access = self.caller.read(Requirement::Membership).await.ok()?.access();
        self.access_check_deadline = Instant::now() + ACCESS_CHECK_INTERVAL;
        Some(())
    }
}
