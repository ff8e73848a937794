//! The steps of the setup checklist that are done.

use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::ReportScope;
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SetupProgress {
    has_bank_account: bool,
    /// A journal entry, whether typed or imported.
    has_journal: bool,
    has_invoice: bool,
    has_bill: bool,
    /// Another member, or an invitation.
    has_team: bool,
}

pub async fn get_setup_progress(tx: &mut ReadTransaction, scope: &ReportScope) -> ApiResult<SetupProgress> {
    let query = sqlx::query_as!(
        SetupProgress,
        r#"SELECT EXISTS (SELECT FROM bank_accounts WHERE entity_id = ANY($1)) AS "has_bank_account!",
                  EXISTS (
                      SELECT FROM unnest($1::uuid[]) scope (entity_id), LATERAL (
                          SELECT FROM journal_entries
                          WHERE entity_id = scope.entity_id AND source IN ('manual', 'import', 'opening')
                          ORDER BY date LIMIT 1
                      ) entry
                  ) AS "has_journal!",
                  EXISTS (SELECT FROM documents WHERE entity_id = ANY($1) AND side = 'sales') AS "has_invoice!",
                  EXISTS (SELECT FROM documents WHERE entity_id = ANY($1) AND side = 'purchases') AS "has_bill!",
                  (SELECT count(*) > 1 FROM members WHERE organization_id = $2)
                      OR EXISTS (SELECT FROM invitations WHERE organization_id = $2) AS "has_team!""#,
        &scope.list_entity_ids(),
        tx.organization_id(),
    );
    Ok(query.fetch_one(tx.db()).await?)
}
