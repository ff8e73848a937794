//! Work across entities and currencies.

use rust_decimal::dec;
use serde_json::json;

use crate::{
    faults::member::{Input, Member},
    support::{
        books::{BANK, RENT},
        get_id,
    },
};

impl Member<'_> {
    pub(super) async fn lend_to_subsidiary(&self, &Input { date, amount, .. }: &Input<'_>) -> Option<()> {
        let [parent, subsidiary] = &self.company.entities;
        let [from, to] = [parent, subsidiary]
            .map(|entity| json!({"entityId": entity.books.entity_id, "accountId": entity.account_ids[BANK]}));
        let body = json!({"kind": "loan", "date": date, "currency": "USD", "amount": amount, "from": from, "to": [to]});
        let loan = self.post("/intercompany/transactions", body).await?;
        let effects = vec![parent.build_effect(BANK, -amount), subsidiary.build_effect(BANK, amount / dec!(1.25))];
        self.model.borrow_mut().add_record(format!("/intercompany/transactions/{}", get_id(&loan)), effects);
        Some(())
    }

    pub(super) async fn revalue_month(&self, &Input { entity, date, .. }: &Input<'_>) -> Option<()> {
        let path = format!("/revaluations/{}", date.format("%Y-%m"));
        self.post(&path, json!({"entityId": entity.books.entity_id})).await.map(drop)
    }

    /// It changes the consolidated statements and no entity's balances.
    pub(super) async fn adjust_consolidation(&self, &Input { date, amount, .. }: &Input<'_>) -> Option<()> {
        let account_ids = &self.company.entities[0].account_ids;
        let lines = json!([
            {"accountId": account_ids[RENT], "debit": amount},
            {"accountId": account_ids[BANK], "credit": amount},
        ]);
        let body = json!({"date": date, "memo": "Group rent", "lines": lines});
        let adjustment = self.post_as_admin("/consolidation-adjustments", body).await?;
        self.model.borrow_mut().add_record(format!("/consolidation-adjustments/{}", get_id(&adjustment)), Vec::new());
        Some(())
    }
}
