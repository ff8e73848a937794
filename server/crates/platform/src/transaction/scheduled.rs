use std::sync::Arc;

use uuid::Uuid;

use super::{Lock, ReadTransaction, WriteTransaction, concurrency::Snapshot};
use crate::{access::Access, audit::Actor, error::ApiResult, http::ClientKind, state::AppState};

/// The write path for a scheduled task. It runs with the owner's access and its events name no user.
///
/// Every instance runs every task, so `operation` must check under the lock that its work is still due. If it records
/// no event, the transaction rolls back.
pub async fn write_as_system(
    state: &Arc<AppState>,
    organization_id: Uuid,
    lock: Lock,
    operation: impl AsyncFnOnce(&mut WriteTransaction) -> ApiResult<()>,
) -> ApiResult<()> {
    let now = state.clock.now();
    let mut db = state.pool.begin().await?;
    let owner_id = sqlx::query_scalar!("SELECT owner_id FROM organizations WHERE id = $1", organization_id)
        .fetch_one(&mut *db)
        .await?;
    let access = Access::load(&mut db, organization_id, owner_id, now).await?;
    let locked_entity_ids = lock.acquire(&mut db, &access).await?;

    let mut tx = WriteTransaction {
        read: ReadTransaction {
            db,
            access: Arc::new(access),
            state: Arc::clone(state),
            now,
            snapshot: Snapshot::Private,
        },
        actor: Actor { organization_id, user_id: None, client: ClientKind::System, client_address: None, at: now },
        locked_entity_ids,
        events: Vec::new(),
    };
    tx.reload_access().await?;
    operation(&mut tx).await?;
    if tx.events.is_empty() { Ok(()) } else { tx.commit().await }
}
