use ledgerspan_domain::currency::Currency;
use rust_decimal::Decimal;
use sqlx::{PgConnection, Result};
use uuid::Uuid;

use super::{BuiltInRole, Entity};

pub struct MemberRow {
    pub organization_name: String,
    pub owner_id: Uuid,
    pub group_currency: Option<Currency>,
    pub fiscal_start_month: i32,
    pub role: BuiltInRole,
    pub approval_limit: Option<Decimal>,
    pub has_all_entities: bool,
    pub entity_ids: Vec<Uuid>,
}

pub async fn find_member(db: &mut PgConnection, organization_id: Uuid, user_id: Uuid) -> Result<Option<MemberRow>> {
    sqlx::query_as!(
        MemberRow,
        r#"SELECT o.name AS organization_name, o.owner_id, o.group_currency AS "group_currency: Currency",
                  o.fiscal_start_month, m.role AS "role: BuiltInRole", m.approval_limit, m.has_all_entities,
                  array(SELECT entity_id FROM member_entities WHERE organization_id = $1 AND user_id = $2) AS "entity_ids!"
           FROM members m JOIN organizations o ON o.id = m.organization_id
           WHERE m.organization_id = $1 AND m.user_id = $2"#,
        organization_id,
        user_id,
    )
    .fetch_optional(db)
    .await
}

pub async fn list_entities(db: &mut PgConnection, organization_id: Uuid) -> Result<Vec<Entity>> {
    sqlx::query_as!(
        Entity,
        r#"SELECT id, name, base_currency AS "base_currency: Currency", fiscal_start_month, country, time_zone,
                  closed_through, version
           FROM entities WHERE organization_id = $1 ORDER BY id"#,
        organization_id,
    )
    .fetch_all(db)
    .await
}
