//! The row locks that order writes. Taking them in one order (the organization, then entities by ID) rules out deadlock.

use sqlx::{AssertSqlSafe, PgConnection};
use uuid::Uuid;

use crate::{
    access::Access,
    error::{ApiError, ApiResult},
};

/// What a write changes.
#[derive(Clone, Debug)]
pub enum Lock {
    /// Organization-wide records such as members and exchange rates.
    Organization,
    Entity(Uuid),
    Entities(Vec<Uuid>),
    OrganizationAndEntities(Vec<Uuid>),
    /// The entity that owns row `id` of `table`, which has `organization_id` and `entity_id` columns.
    Record {
        table: &'static str,
        id: Uuid,
    },
    /// The entities that own the rows `ids` of `table`.
    Records {
        table: &'static str,
        ids: Vec<Uuid>,
    },
}

impl Lock {
    /// Returns the locked entities' IDs. Answers 404, before locking anything, if one is outside the member's scope.
    pub(super) async fn acquire(&self, db: &mut PgConnection, access: &Access) -> ApiResult<Vec<Uuid>> {
        let entity_ids = self.resolve_entity_ids(db, access).await?;
        if matches!(self, Self::Organization | Self::OrganizationAndEntities(_)) {
            lock_organization(db, access.organization_id).await?;
        }
        if !entity_ids.is_empty() {
            sqlx::query!("SELECT FROM entities WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE", &entity_ids)
                .execute(db)
                .await?;
        }
        Ok(entity_ids)
    }

    pub(super) async fn resolve_entity_ids(&self, db: &mut PgConnection, access: &Access) -> ApiResult<Vec<Uuid>> {
        let entity_ids = match self {
            Self::Organization => Vec::new(),
            Self::Entity(entity_id) => vec![*entity_id],
            Self::Entities(entity_ids) | Self::OrganizationAndEntities(entity_ids) => entity_ids.clone(),
            Self::Record { table, id } => {
                let sql = format!("SELECT entity_id FROM {table} WHERE organization_id = $1 AND id = $2");
                let query = sqlx::query_scalar(AssertSqlSafe(sql)).bind(access.organization_id).bind(id);
                vec![query.fetch_optional(db).await?.ok_or_else(ApiError::not_found)?]
            }
            Self::Records { table, ids } => {
                let sql = format!(
                    "SELECT DISTINCT entity_id FROM unnest($2) AS requested (id)
                     LEFT JOIN {table} record ON record.id = requested.id AND organization_id = $1"
                );
                let query = sqlx::query_scalar(AssertSqlSafe(sql)).bind(access.organization_id).bind(ids);
                let entity_ids: Vec<Option<Uuid>> = query.fetch_all(db).await?;
                entity_ids.into_iter().collect::<Option<_>>().ok_or_else(ApiError::not_found)?
            }
        };
        for entity_id in &entity_ids {
            access.get_entity(*entity_id)?;
        }
        Ok(entity_ids)
    }
}

pub(super) async fn lock_organization(db: &mut PgConnection, organization_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("SELECT FROM organizations WHERE id = $1 FOR NO KEY UPDATE", organization_id).execute(db).await?;
    Ok(())
}
