//! Stock coming in and going out.

use rust_decimal::Decimal;
use serde_json::json;

use crate::{
    faults::{
        member::{Input, Member},
        model::STOCK,
    },
    support::{books::SALES, get_id},
};

impl Member<'_> {
    pub(super) async fn purchase_stock(&self, input @ &Input { entity, date, amount }: &Input<'_>) -> Option<()> {
        let quantity = Decimal::from(self.generate_integer(12));
        let lines = json!([{"productId": entity.product_id, "qty": quantity, "unitCost": amount}]);
        let body = json!({"vendorId": entity.vendor_id, "lines": lines});
        let path = self.create_record("/purchase-orders", input, body).await?;
        let order = self.post(&format!("{path}/send"), json!({})).await?;
        let lines = json!([{"orderLineId": order["lines"][0]["id"], "qty": quantity}]);
        self.post(&format!("{path}/receipts"), json!({"date": date, "lines": lines})).await?;
        self.model.borrow_mut().apply_effects(&[entity.build_effect(STOCK, quantity)]);

        let bill = self.post(&format!("{path}/bills"), json!({"date": date})).await?;
        let path = format!("/bills/{}", get_id(&bill));
        self.post(&format!("{path}/post"), json!({})).await?;
        self.model.borrow_mut().add_record(path, Vec::new());
        Some(())
    }

    pub(super) async fn sell_stock(&self, input @ &Input { entity, amount, .. }: &Input<'_>) -> Option<()> {
        let quantity = Decimal::from(self.generate_integer(9));
        let line = json!({
            "description": "Bracket", "qty": quantity, "unitPrice": amount, "accountId": entity.account_ids[SALES],
            "productId": entity.product_id,
        });
        let path =
            self.create_record("/invoices", input, json!({"partyId": entity.customer_id, "lines": [line]})).await?;
        self.post(&format!("{path}/post"), json!({})).await?;
        let effects = vec![entity.build_effect(SALES, -quantity * amount), entity.build_effect(STOCK, -quantity)];
        self.model.borrow_mut().add_record(path, effects);
        Some(())
    }

    pub(super) async fn issue_stock_to_job(&self, input @ &Input { entity, .. }: &Input<'_>) -> Option<()> {
        let quantity = Decimal::from(self.generate_integer(3));
        let lines = json!([{"productId": entity.product_id, "qty": quantity}]);
        let body = json!({"kind": "job_issue", "jobId": entity.job_id, "lines": lines});
        let path = self.create_record("/stock-operations", input, body).await?;
        self.model.borrow_mut().add_record(path, vec![entity.build_effect(STOCK, -quantity)]);
        Some(())
    }
}
