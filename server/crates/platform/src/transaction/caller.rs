use std::{
    future::{Ready, ready},
    sync::Arc,
};

use actix_web::{
    FromRequest, HttpRequest,
    dev::Payload,
    http::{Method, StatusCode},
};
use serde::Serialize;
use serde_json::json;
use sqlx::{PgConnection, Postgres, Transaction};
use uuid::Uuid;

use super::{
    Lock, ReadTransaction, Reply, WriteTransaction, concurrency::Snapshot, idempotency::IdempotencyKey,
    lock::lock_organization,
};
use crate::{
    access::{self, Access, Requirement, SessionAccess},
    audit::{self, Actor, AuditAction, NewEvent, RecordType},
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult},
};

pub(super) const BEGIN_READ: &str = "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY";
const BEGIN_WRITE: &str = "BEGIN; SET LOCAL lock_timeout = '5s'";

/// Conflicts that only ask the client to retry, and say nothing about what the member attempted.
const UNAUDITED_CONFLICTS: [&str; 3] = ["entity_locked", "version_conflict", "idempotency_key_reused"];

/// A signed-in user's request to a route under `/orgs/{orgId}`.
pub struct Caller {
    pub user: AuthenticatedUser,
    organization_id: Uuid,
}

enum WriteStart {
    Open(Box<WriteTransaction>),
    Replay(String),
}

impl Caller {
    /// Opens a read-only transaction in which every query sees the same snapshot.
    pub async fn read(&self, requirement: impl Into<Requirement>) -> ApiResult<ReadTransaction> {
        let result = self.begin_read(requirement.into()).await;
        // An action that only reads, such as revealing a tax ID, is audited when refused, as a write is.
        if let Err(error) = &result
            && self.user.request.method() != Method::GET
        {
            self.record_refusal(&Lock::Organization, error).await?;
        }
        result
    }

    /// The write path: authorize, claim the idempotency key, lock, authorize again, run `operation`, append its audit
    /// events and commit. An error rolls everything back.
    pub async fn write<T: Serialize>(
        &self,
        requirement: impl Into<Requirement>,
        lock: Lock,
        operation: impl AsyncFnOnce(&mut WriteTransaction) -> ApiResult<T>,
    ) -> ApiResult<Reply> {
        if let Err(error) = self.check_not_previewing() {
            self.record_refusal(&lock, &error).await?;
            return Err(error);
        }
        let key = IdempotencyKey::read_header(&self.user, self.organization_id)?;
        let result = async {
            match self.begin_write(requirement.into(), &lock, key.as_ref()).await? {
                WriteStart::Replay(body) => Ok(Reply::new(body)),
                WriteStart::Open(mut tx) => {
                    let body = serde_json::to_string(&operation(&mut tx).await?)?;
                    finish_write(*tx, key.as_ref(), body).await
                }
            }
        }
        .await;
        if let Err(error) = &result {
            self.record_refusal(&lock, error).await?;
        }
        result
    }

    /// Takes the write path and rolls back, to show what a write would do.
    pub async fn preview<T>(
        &self,
        requirement: impl Into<Requirement>,
        lock: Lock,
        operation: impl AsyncFnOnce(&mut WriteTransaction) -> ApiResult<T>,
    ) -> ApiResult<T> {
        let WriteStart::Open(mut tx) = self.begin_write(requirement.into(), &lock, None).await? else {
            return Err(ApiError::internal("preview replayed a response without an idempotency key"));
        };
        let result = operation(&mut tx).await;
        tx.read.db.rollback().await?;
        result
    }

    /// Ends `tx` and appends `event` in a transaction of its own, for a read that is audited, such as an export.
    pub async fn record_read(&self, tx: ReadTransaction, event: NewEvent) -> ApiResult<()> {
        // Holding one connection while waiting for another would starve the pool under load.
        tx.db.rollback().await?;
        let db = self.user.state.pool.begin().await?;
        Ok(audit::commit_with_events(db, &build_actor(&self.user, self.organization_id), &[event]).await?)
    }

    /// `write` checks this itself. Call it before a change that bypasses the write path.
    pub fn check_not_previewing(&self) -> ApiResult<()> {
        if self.user.preview_id.is_none() {
            return Ok(());
        }
        let message = "A preview is read-only. Exit the preview to make changes.";
        Err(ApiError::new(StatusCode::FORBIDDEN, "preview_read_only", message))
    }

    /// Opens a transaction with `statement`, and loads the member's access in it.
    async fn begin_authorized(
        &self,
        statement: &'static str,
        requirement: Requirement,
    ) -> ApiResult<(Transaction<'static, Postgres>, Access)> {
        let state = &self.user.state;
        let mut db = state.pool.begin_with(statement).await?;
        let mut own = self.load_own_access(&mut db).await?;
        if !own.has_recent_activity {
            // Once an hour, and outside the request's transaction, which may be read-only or roll back.
            db.rollback().await?;
            access::record_activity(&state.pool, self.organization_id, self.user.id, state.clock.now()).await?;
            db = state.pool.begin_with(statement).await?;
            own = self.load_own_access(&mut db).await?;
        }
        let access = self.authorize(&mut db, own.access, requirement).await?;
        Ok((db, access))
    }

    /// Answers 401 if the session has ended, and otherwise 404 if the user is not a member.
    async fn load_own_access(&self, db: &mut PgConnection) -> ApiResult<SessionAccess> {
        let (user, now) = (&self.user, self.user.state.clock.now());
        if let Some(own) = Access::find_for_session(db, self.organization_id, user.id, user.session_id, now).await? {
            return Ok(own);
        }
        user.check_session(db).await?;
        Err(ApiError::not_found())
    }

    /// Returns the member's own access, or the access that they are previewing, if it meets `requirement`.
    async fn authorize(
        &self,
        db: &mut PgConnection,
        own_access: Access,
        requirement: Requirement,
    ) -> ApiResult<Access> {
        let access = match self.user.preview_id {
            None => own_access,
            Some(preview_id) => access::find_previewed_access(db, &own_access, preview_id, self.user.state.clock.now())
                .await?
                .ok_or_else(|| ApiError::new(StatusCode::FORBIDDEN, "preview_ended", "This preview has ended."))?,
        };
        access::attach_fingerprint(&self.user.request, &access);
        access.require(requirement)?;
        Ok(access)
    }

    async fn begin_read(&self, requirement: Requirement) -> ApiResult<ReadTransaction> {
        let (db, access) = self.begin_authorized(BEGIN_READ, requirement).await?;
        Ok(build_read_transaction(&self.user, db, access, Snapshot::Exportable))
    }

    async fn begin_write(
        &self,
        requirement: Requirement,
        lock: &Lock,
        key: Option<&IdempotencyKey>,
    ) -> ApiResult<WriteStart> {
        let (mut db, access) = self.begin_authorized(BEGIN_WRITE, requirement).await?;
        // Before the lock, so that a repeated delete is answered although its record is gone.
        if let Some(key) = key
            && let Some(body) = key.claim(&mut db).await?
        {
            return Ok(WriteStart::Replay(body));
        }
        let locked_entity_ids = lock.acquire(&mut db, &access).await?;

        // The member's access or a period may have changed while this request waited for the lock.
        let own = self.load_own_access(&mut db).await?;
        let access = self.authorize(&mut db, own.access, requirement).await?;
        for entity_id in &locked_entity_ids {
            access.get_entity(*entity_id)?;
        }
        Ok(WriteStart::Open(Box::new(build_write_transaction(&self.user, db, access, locked_entity_ids))))
    }

    async fn record_refusal(&self, lock: &Lock, error: &ApiError) -> ApiResult<()> {
        let is_refusal = matches!(error.status, StatusCode::FORBIDDEN | StatusCode::CONFLICT);
        if !is_refusal || UNAUDITED_CONFLICTS.contains(&error.body.code) {
            return Ok(());
        }
        let mut tx = self.begin_read(Requirement::Membership).await?;
        let access = tx.access();
        let entity_ids = lock.resolve_entity_ids(tx.db(), &access).await.unwrap_or_default();
        let record_id = self.user.request.match_info().get("id").and_then(|id| id.parse().ok()).unwrap_or_default();

        // The handler's name, such as post_journal_entry, says what was attempted.
        let operation = self.user.request.match_name().unwrap_or_default().replace('_', " ");
        let mut event = NewEvent::new(AuditAction::Refuse, RecordType::Request, record_id, operation)
            .with_after(&json!({"code": error.body.code}))
            .with_reason(Some(&error.body.message));
        if let [entity_id] = entity_ids[..] {
            event = event.with_entity(entity_id);
        }
        self.record_read(tx, event).await
    }
}

impl FromRequest for Caller {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(AuthenticatedUser::authenticate(request).and_then(|user| {
            let organization_id = request.match_info().get("orgId").and_then(|id| id.parse().ok());
            Ok(Self { user, organization_id: organization_id.ok_or_else(ApiError::not_found)? })
        }))
    }
}

/// The write path for a user who is not a member yet. `add_member` runs under the lock of `organization_id` and
/// must insert the membership; `operation` then runs as that member.
pub async fn join_organization<T: Serialize>(
    user: &AuthenticatedUser,
    organization_id: Uuid,
    add_member: impl AsyncFnOnce(&mut PgConnection) -> ApiResult<()>,
    operation: impl AsyncFnOnce(&mut WriteTransaction) -> ApiResult<T>,
) -> ApiResult<Reply> {
    let key = IdempotencyKey::read_header(user, Uuid::nil())?;
    let mut db = user.state.pool.begin_with(BEGIN_WRITE).await?;
    user.check_session(&mut db).await?;
    if let Some(key) = &key
        && let Some(body) = key.claim(&mut db).await?
    {
        return Ok(Reply::new(body));
    }
    lock_organization(&mut db, organization_id).await?;
    add_member(&mut db).await?;

    let access = Access::load(&mut db, organization_id, user.id, user.state.clock.now()).await?;
    let mut tx = build_write_transaction(user, db, access, Vec::new());
    let body = serde_json::to_string(&operation(&mut tx).await?)?;
    finish_write(tx, key.as_ref(), body).await
}

/// The write path for a user who stays outside `organization_id`, such as one who declines an invitation.
pub async fn write_as_outsider(
    user: &AuthenticatedUser,
    organization_id: Uuid,
    operation: impl AsyncFnOnce(&mut PgConnection) -> ApiResult<NewEvent>,
) -> ApiResult<()> {
    let mut db = user.state.pool.begin_with(BEGIN_WRITE).await?;
    user.check_session(&mut db).await?;
    lock_organization(&mut db, organization_id).await?;
    let event = operation(&mut db).await?;
    Ok(audit::commit_with_events(db, &build_actor(user, organization_id), &[event]).await?)
}

async fn finish_write(mut tx: WriteTransaction, key: Option<&IdempotencyKey>, body: String) -> ApiResult<Reply> {
    if let Some(key) = key {
        key.store_response(tx.db(), &body).await?;
    }
    tx.commit().await?;
    Ok(Reply::new(body))
}

fn build_actor(user: &AuthenticatedUser, organization_id: Uuid) -> Actor {
    Actor {
        organization_id,
        user_id: Some(user.id),
        client: user.client.kind,
        client_address: Some(user.client.address.clone()),
        at: user.state.clock.now(),
    }
}

fn build_read_transaction(
    user: &AuthenticatedUser,
    db: Transaction<'static, Postgres>,
    access: Access,
    snapshot: Snapshot,
) -> ReadTransaction {
    ReadTransaction {
        db,
        access: Arc::new(access),
        state: Arc::clone(&user.state),
        now: user.state.clock.now(),
        snapshot,
    }
}

fn build_write_transaction(
    user: &AuthenticatedUser,
    db: Transaction<'static, Postgres>,
    access: Access,
    locked_entity_ids: Vec<Uuid>,
) -> WriteTransaction {
    let read = build_read_transaction(user, db, access, Snapshot::Private);
    let actor = Actor { at: read.now, ..build_actor(user, read.organization_id()) };
    WriteTransaction { read, actor, locked_entity_ids, events: Vec::new() }
}
