//! Statement lines. Accept all and reconciliations use the savings account, which no other scenario posts to.

use reqwest::Method;
use rust_decimal::Decimal;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::{
    faults::{
        company::SAVINGS,
        consistency::parse_amount,
        member::{Input, Member},
        model::RECONCILED_BALANCE,
    },
    support::{
        books::{BANK, RENT, SALES},
        get_id,
    },
};

impl Member<'_> {
    /// Returns the imported line.
    async fn import_bank_line(&self, account_id: &str, input: &Input<'_>, reference: &str) -> Option<Value> {
        let (&Input { entity, date, amount }, marker) = (input, Uuid::now_v7().simple());
        let path = format!("/imports/bank-statement?entity={}&bankAccount={account_id}", entity.books.entity_id);
        let file = format!("date,amount,description\n{date},{amount},{reference} {marker}\n");
        self.send(&self.client, Method::POST, &path, file).await?;
        Some(self.find_only_item(&format!("/bank-accounts/{account_id}/lines?search={marker}")).await)
    }

    pub(super) async fn categorize_bank_line(&self, input @ &Input { entity, amount, .. }: &Input<'_>) -> Option<()> {
        let line = self.import_bank_line(&entity.bank_account_id, &Input { amount: -amount, ..*input }, "Rent").await?;
        let parts = json!([{"accountId": entity.account_ids[RENT], "amount": amount}]);
        self.post(&format!("/bank-lines/{}/categorize", get_id(&line)), json!({"lines": parts})).await?;
        self.model.borrow_mut().apply_effects(&[entity.build_effect(RENT, amount), entity.build_effect(BANK, -amount)]);
        Some(())
    }

    /// Accept all matches the line with the entry, and posts nothing.
    pub(super) async fn match_withdrawal(&self, input @ &Input { entity, amount, .. }: &Input<'_>) -> Option<()> {
        let lines = json!([
            {"accountId": entity.account_ids[RENT], "debit": amount},
            {"accountId": entity.account_ids[SAVINGS], "credit": amount},
        ]);
        self.create_record("/journals", input, json!({"post": true, "lines": lines})).await?;
        self.model
            .borrow_mut()
            .apply_effects(&[entity.build_effect(RENT, amount), entity.build_effect(SAVINGS, -amount)]);
        self.import_line_and_accept_all(&Input { amount: -amount, ..*input }, "Rent").await
    }

    /// Accept all records the payment of an invoice that others may pay or void meanwhile.
    pub(super) async fn match_deposit(&self, input @ &Input { entity, amount, .. }: &Input<'_>) -> Option<()> {
        let line =
            json!({"description": "Work", "qty": "1", "unitPrice": amount, "accountId": entity.account_ids[SALES]});
        let path =
            self.create_record("/invoices", input, json!({"partyId": entity.customer_id, "lines": [line]})).await?;
        let invoice = self.post(&format!("{path}/post"), json!({})).await?;
        self.model.borrow_mut().add_record(path, vec![entity.build_effect(SALES, -amount)]);

        self.import_line_and_accept_all(input, invoice["number"].as_str().unwrap()).await?;
        self.model.borrow_mut().apply_effects(&[entity.build_effect(SAVINGS, amount)]);
        Some(())
    }

    /// Returns `None` when the line stayed unmatched. It is then excluded, so that no later request matches it.
    async fn import_line_and_accept_all(&self, input: &Input<'_>, reference: &str) -> Option<()> {
        let (entity, account_id) = (input.entity, &input.entity.savings_account_id);
        let _guard = entity.reconciliation_lock.read().await;
        let line = self.import_bank_line(account_id, input, reference).await?;
        let path = format!("/bank-accounts/{account_id}/accept-matches");
        tokio::join!(self.post(&path, json!({})), self.post(&path, json!({})));
        if self.post(&format!("/bank-lines/{}/exclude", get_id(&line)), json!({})).await.is_some() {
            return None;
        }
        self.model.borrow_mut().add_matched_line(entity, input.date, input.amount);
        Some(())
    }

    /// The statement balance comes from the model. One reconciliation in three is undone and discarded.
    pub(super) async fn reconcile_savings(&self, &Input { entity, date, .. }: &Input<'_>) -> Option<()> {
        let _guard = entity.reconciliation_lock.write().await;
        let balance = self.model.borrow().sum_matched_lines(entity, date);
        let body = json!({"bankAccountId": entity.savings_account_id, "periodEnd": date, "statementBalance": balance});
        let reconciliation = self.post("/reconciliations", body).await?;
        assert_eq!(parse_amount(&reconciliation["difference"]), Decimal::ZERO, "reconciliation={reconciliation}");

        let path = format!("/reconciliations/{}", get_id(&reconciliation));
        self.post(&format!("{path}/finish"), json!({})).await.expect("a balanced reconciliation finishes");
        if self.generate_integer(3) == 1 {
            let body = json!({"reason": "Wrong statement"});
            self.post_as_admin(&format!("{path}/undo"), body).await.expect("the latest reconciliation is undone");
            self.send(&self.client, Method::DELETE, &path, String::new()).await.expect("an open one is discarded");
        } else {
            self.model.borrow_mut().set_balance(entity, RECONCILED_BALANCE, balance);
        }
        Some(())
    }
}
