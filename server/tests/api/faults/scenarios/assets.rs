//! The life of a fixed asset.

use chrono::Months;
use serde_json::json;

use crate::{
    faults::{
        company::EQUIPMENT,
        consistency::parse_amount,
        member::{Input, Member},
    },
    support::{books::BANK, get_id},
};

impl Member<'_> {
    pub(super) async fn buy_asset(&self, &Input { entity, date, amount }: &Input<'_>) -> Option<()> {
        let body = json!({
            "entityId": entity.books.entity_id, "name": "Laser cutter", "cost": amount, "inServiceDate": date,
            "lifeMonths": self.generate_integer(24), "method": "declining", "paymentAccountId": entity.account_ids[BANK],
        });
        let path = format!("/fixed-assets/{}", get_id(&self.post("/fixed-assets", body).await?));
        let effects = vec![entity.build_effect(EQUIPMENT, amount), entity.build_effect(BANK, -amount)];
        self.model.borrow_mut().add_record(path, effects);
        Some(())
    }

    pub(super) async fn run_depreciation(&self, &Input { entity, date, .. }: &Input<'_>) -> Option<()> {
        let body = json!({"entityId": entity.books.entity_id, "month": date.format("%Y-%m").to_string()});
        let path = format!("/depreciation-runs/{}", get_id(&self.post("/depreciation-runs", body).await?));
        self.model.borrow_mut().add_record(path, Vec::new());
        Some(())
    }

    /// A month later, since a run may already have charged this one.
    pub(super) async fn sell_asset(&self, &Input { date, amount, .. }: &Input<'_>) -> Option<()> {
        let (entity, asset) = self.fetch_recent_record(&["/fixed-assets"]).await?;
        let body =
            json!({"date": date + Months::new(1), "proceeds": amount, "proceedsAccountId": entity.account_ids[BANK]});
        self.post(&format!("/fixed-assets/{}/dispose", get_id(&asset)), body).await?;
        let effects =
            [entity.build_effect(EQUIPMENT, -parse_amount(&asset["cost"])), entity.build_effect(BANK, amount)];
        self.model.borrow_mut().apply_effects(&effects);
        Some(())
    }
}
