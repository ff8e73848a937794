//! Changes to one month of the budget.

use reqwest::Method;
use rust_decimal::Decimal;
use serde_json::json;

use crate::{
    faults::{
        company::{BUDGET_MONTH, BUDGET_YEAR},
        consistency::{find_budget_amount, format_budget_path},
        member::{Input, Member},
        model::{RENT_BUDGET, SALES_BUDGET},
    },
    support::books::{RENT, SALES},
};

impl Member<'_> {
    /// Members raise the same cell from the amount that they read, so a lost update shows in the sum.
    pub(super) async fn raise_budget(&self, &Input { entity, amount, .. }: &Input<'_>) -> Option<()> {
        let previous_amount = find_budget_amount(&self.get(&format_budget_path(entity)).await?, RENT);
        let cell = json!({
            "accountId": entity.account_ids[RENT], "month": BUDGET_MONTH, "previousAmount": previous_amount,
            "amount": previous_amount.unwrap_or(Decimal::ZERO) + amount,
        });
        let body = json!({"entityId": entity.books.entity_id, "year": BUDGET_YEAR, "cells": [cell]});
        self.send(&self.client, Method::PATCH, "/budgets", body.to_string()).await?;
        self.model.borrow_mut().apply_effects(&[entity.build_effect(RENT_BUDGET, amount)]);
        Some(())
    }

    pub(super) async fn import_budget(&self, &Input { entity, amount, .. }: &Input<'_>) -> Option<()> {
        let _guard = entity.budget_import_lock.lock().await;
        self.import_file("budgets", entity, &format!("account,month,amount\n{SALES},{BUDGET_MONTH},{amount}\n"))
            .await?;
        self.model.borrow_mut().set_balance(entity, SALES_BUDGET, amount);
        Some(())
    }
}
