//! Expenses and time.

use rust_decimal::Decimal;
use serde_json::json;

use crate::{
    faults::{
        company::JOB_LABOR,
        member::{Input, Member},
    },
    spend::fixture::TRAVEL,
    support::books::BANK,
};

impl Member<'_> {
    pub(super) async fn claim_expense(&self, input @ &Input { entity, amount, .. }: &Input<'_>) -> Option<()> {
        let body = json!({
            "type": "reimbursement", "amount": amount, "currency": entity.currency, "description": "Train tickets",
            "accountId": entity.account_ids[TRAVEL],
        });
        let path = self.create_record("/spend", input, body).await?;
        let request = self.post(&format!("{path}/submit"), json!({})).await?;
        self.post_as_admin(&format!("{path}/approve"), json!({"version": request["version"]})).await?;
        self.model.borrow_mut().apply_effects(&[entity.build_effect(TRAVEL, amount)]);

        let batch = json!({"bankAccountId": entity.bank_account_id, "requestIds": [request["id"]]});
        let path = self.create_record("/reimbursement-batches", input, batch).await?;
        self.model.borrow_mut().add_record(path, vec![entity.build_effect(BANK, -amount)]);
        Some(())
    }

    pub(super) async fn enter_time(&self, input @ &Input { entity, amount, .. }: &Input<'_>) -> Option<()> {
        let hours = Decimal::new(25 * self.generate_integer(16), 2);
        self.create_record("/time", input, json!({"jobId": entity.job_id, "hours": hours, "costRate": amount})).await?;
        self.model.borrow_mut().apply_effects(&[entity.build_effect(JOB_LABOR, hours * amount)]);
        Some(())
    }
}
