use ledgerspan_platform::{access::RoleDefinition, database::collect_column, transaction::WriteTransaction};
use sqlx::Result;
use uuid::Uuid;

pub async fn upsert_role(tx: &mut WriteTransaction, role_id: Uuid, role: &RoleDefinition) -> Result<()> {
    sqlx::query!(
        "INSERT INTO custom_roles (id, organization_id, name, description, permissions, version)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (id) DO UPDATE SET name = $3, description = $4, permissions = $5, version = $6",
        role_id,
        tx.organization_id(),
        role.name,
        role.description,
        &collect_column(&role.permissions, |permission| permission.get_key()) as _,
        role.version,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn delete_role(tx: &mut WriteTransaction, role_id: Uuid) -> Result<()> {
    sqlx::query!("DELETE FROM custom_roles WHERE organization_id = $1 AND id = $2", tx.organization_id(), role_id)
        .execute(tx.db())
        .await?;
    Ok(())
}
