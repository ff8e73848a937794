use std::{
    ops::{Deref, DerefMut},
    sync::Arc,
};

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, Postgres, Transaction};
use uuid::Uuid;

use super::concurrency::Snapshot;
use crate::{
    access::{Access, Entity},
    audit::{self, Actor, NewEvent},
    error::{ApiError, ApiResult},
    mail::{Mail, outbox},
    state::AppState,
};

/// An open transaction on behalf of an authorized member. Dropping it rolls back.
pub struct ReadTransaction {
    pub(super) db: Transaction<'static, Postgres>,
    pub(super) access: Arc<Access>,
    pub(super) state: Arc<AppState>,
    pub(super) now: DateTime<Utc>,
    pub(super) snapshot: Snapshot,
}

impl ReadTransaction {
    pub fn db(&mut self) -> &mut PgConnection {
        &mut self.db
    }

    /// A shared handle, so that it can be held across queries.
    pub fn access(&self) -> Arc<Access> {
        Arc::clone(&self.access)
    }

    pub fn state(&self) -> Arc<AppState> {
        Arc::clone(&self.state)
    }

    pub fn organization_id(&self) -> Uuid {
        self.access.organization_id
    }

    pub fn user_id(&self) -> Uuid {
        self.access.user_id
    }

    pub fn now(&self) -> DateTime<Utc> {
        self.now
    }

    /// Answers 404 for an entity outside the member's scope.
    pub fn get_entity(&self, entity_id: Uuid) -> ApiResult<Entity> {
        self.access.get_entity(entity_id).cloned()
    }
}

/// A `ReadTransaction` that holds its locks and collects audit events.
pub struct WriteTransaction {
    pub(super) read: ReadTransaction,
    pub(super) actor: Actor,
    pub(super) locked_entity_ids: Vec<Uuid>,
    pub(super) events: Vec<NewEvent>,
}

impl WriteTransaction {
    pub fn record_event(&mut self, event: NewEvent) {
        self.events.push(event);
    }

    pub async fn queue_mail(&mut self, mail: &Mail) -> ApiResult<()> {
        self.queue_mails(std::slice::from_ref(mail)).await
    }

    pub async fn queue_mails(&mut self, mails: &[Mail]) -> ApiResult<()> {
        Ok(outbox::queue_mails(&mut self.read.db, self.actor.organization_id, mails, self.actor.at).await?)
    }

    /// The entity as it stands under this transaction's lock. Posting to any other is a programming error.
    pub fn get_locked_entity(&self, entity_id: Uuid) -> ApiResult<Entity> {
        let entity = self.get_entity(entity_id)?;
        if !self.locked_entity_ids.contains(&entity_id) {
            return Err(ApiError::internal(format!("entity is not locked: entity_id={entity_id}")));
        }
        Ok(entity)
    }

    /// Rereads the access value after this transaction changed an entity, the organization or the member.
    pub async fn reload_access(&mut self) -> ApiResult<()> {
        let (organization_id, user_id, now) = (self.organization_id(), self.user_id(), self.now());
        self.read.access = Arc::new(Access::load(self.db(), organization_id, user_id, now).await?);
        Ok(())
    }

    /// Brings an entity that this transaction inserted into scope. No other transaction can see its row yet.
    pub async fn adopt_entity(&mut self, entity_id: Uuid) -> ApiResult<Entity> {
        self.reload_access().await?;
        self.locked_entity_ids.push(entity_id);
        self.get_entity(entity_id)
    }

    /// Runs one item of a bulk write. A refusal undoes that item alone and is returned as the inner error.
    pub async fn run_in_savepoint<T>(
        &mut self,
        operation: impl AsyncFnOnce(&mut Self) -> ApiResult<T>,
    ) -> ApiResult<ApiResult<T>> {
        let event_count = self.events.len();
        sqlx::raw_sql("SAVEPOINT item").execute(self.db()).await?;
        let result = operation(self).await;
        if result.is_err() {
            self.events.truncate(event_count);
            sqlx::raw_sql("ROLLBACK TO item").execute(self.db()).await?;
        }
        sqlx::raw_sql("RELEASE item").execute(self.db()).await?;
        Ok(result)
    }

    pub(super) async fn commit(self) -> ApiResult<()> {
        if self.events.is_empty() {
            return Err(ApiError::internal("write recorded no audit event"));
        }
        Ok(audit::commit_with_events(self.read.db, &self.actor, &self.events).await?)
    }
}

impl Deref for WriteTransaction {
    type Target = ReadTransaction;

    fn deref(&self) -> &ReadTransaction {
        &self.read
    }
}

impl DerefMut for WriteTransaction {
    fn deref_mut(&mut self) -> &mut ReadTransaction {
        &mut self.read
    }
}
