//! Short sequences of requests. Each tells the model what its acknowledged steps did, and stops at a refusal.

use rand::seq::IndexedRandom;
use reqwest::Method;
use rust_decimal::{Decimal, dec};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    company::{EQUIPMENT, FIRST_DATE, JOB_LABOR},
    consistency::parse_amount,
    member::{Input, Member},
    model::{Record, STOCK},
};
use crate::{
    spend::fixture::TRAVEL,
    support::{
        books::{BANK, RENT, SALES},
        get_id,
    },
};

/// Members choose among the latest records, so that they often race for one.
const RECENT_RECORD_COUNT: usize = 12;

#[derive(Clone, Copy, Debug)]
pub enum Scenario {
    Journal,
    Document,
    Payment,
    Void,
    Reimbursement,
    Purchase,
    Sale,
    Time,
    Asset,
    Depreciation,
    Loan,
    Revaluation,
    BankLine,
    Close,
    TrialBalance,
}

#[rustfmt::skip]
pub const SCENARIO_WEIGHTS: [(Scenario, u32); 15] = [
    (Scenario::Journal, 16), (Scenario::Document, 16), (Scenario::Payment, 16), (Scenario::Void, 12),
    (Scenario::Reimbursement, 6), (Scenario::Purchase, 6), (Scenario::Sale, 8), (Scenario::Time, 6),
    (Scenario::Asset, 1), (Scenario::Depreciation, 1), (Scenario::Loan, 4), (Scenario::Revaluation, 1),
    (Scenario::BankLine, 2), (Scenario::Close, 1), (Scenario::TrialBalance, 4),
];

impl Member<'_> {
    /// Returns `None` when a step was refused.
    pub async fn run_scenario(&self, scenario: Scenario, input: &Input<'_>) -> Option<()> {
        match scenario {
            Scenario::Journal => self.post_journal(input).await,
            Scenario::Document => self.post_document(input).await,
            Scenario::Payment => self.pay_document(input).await,
            Scenario::Void => self.void_record().await,
            Scenario::Reimbursement => self.claim_expense(input).await,
            Scenario::Purchase => self.purchase_stock(input).await,
            Scenario::Sale => self.sell_stock(input).await,
            Scenario::Time => self.enter_time(input).await,
            Scenario::Asset => self.buy_asset(input).await,
            Scenario::Depreciation => self.run_depreciation(input).await,
            Scenario::Loan => self.lend_to_subsidiary(input).await,
            Scenario::Revaluation => self.revalue_month(input).await,
            Scenario::BankLine => self.categorize_bank_line(input).await,
            Scenario::Close => self.close_and_reopen_first_month(input).await,
            Scenario::TrialBalance => self.check_trial_balance().await,
        }
    }

    /// Returns the path of the new record.
    async fn create_record(&self, collection: &str, input: &Input<'_>, mut body: Value) -> Option<String> {
        body["entityId"] = json!(input.entity.books.entity_id);
        body["date"] = json!(input.date);
        Some(format!("{collection}/{}", get_id(&self.post(collection, body).await?)))
    }

    fn choose_record(&self, is_candidate: impl Fn(&Record) -> bool) -> Option<Record> {
        let model = self.model.borrow();
        let candidates = model.records.iter().rev().filter(|record| is_candidate(record)).take(RECENT_RECORD_COUNT);
        candidates.cloned().collect::<Vec<_>>().choose(&mut self.random.borrow_mut()).cloned()
    }

    fn generate_rate(&self) -> Decimal {
        Decimal::new(11_000 + self.generate_integer(3_000), 4)
    }

    async fn post_journal(&self, input @ &Input { entity, amount, .. }: &Input<'_>) -> Option<()> {
        let lines = json!([
            {"accountId": entity.account_ids[RENT], "debit": amount, "jobId": entity.job_id},
            {"accountId": entity.account_ids[BANK], "credit": amount},
        ]);
        let path = self.create_record("/journals", input, json!({"post": true, "lines": lines})).await?;
        let effects = vec![entity.build_effect(RENT, amount), entity.build_effect(BANK, -amount)];
        self.model.borrow_mut().add_record(path, effects);
        Some(())
    }

    async fn post_document(&self, input @ &Input { entity, amount, .. }: &Input<'_>) -> Option<()> {
        let (collection, party_id, code, sign) = if self.generate_bool() {
            ("/invoices", &entity.customer_id, SALES, dec!(-1))
        } else {
            ("/bills", &entity.vendor_id, RENT, dec!(1))
        };
        let (rate, is_credit) = (self.generate_rate(), self.generate_integer(8) == 1);
        let line =
            json!({"description": "Work", "qty": "1", "unitPrice": amount, "accountId": entity.account_ids[code]});
        let body =
            json!({"partyId": party_id, "currency": "GBP", "fxRate": rate, "isCredit": is_credit, "lines": [line]});
        let path = self.create_record(collection, input, body).await?;
        self.post(&format!("{path}/post"), json!({})).await?;
        let change = if is_credit { -sign } else { sign } * amount * rate;
        self.model.borrow_mut().add_record(path, vec![entity.build_effect(code, change)]);
        Some(())
    }

    /// Paying a credit is a refund.
    async fn pay_document(&self, input: &Input<'_>) -> Option<()> {
        let record =
            self.choose_record(|record| record.path.starts_with("/invoices") || record.path.starts_with("/bills"))?;
        let document = self.get(&record.path).await?;
        let entity = self.company.entities.iter().find(|entity| document["entityId"] == entity.books.entity_id)?;
        let amount = input.amount.min(parse_amount(&document["balance"]));
        let rate = if document["currency"] == entity.currency { dec!(1) } else { self.generate_rate() };
        let body = json!({
            "amount": amount, "currency": document["currency"], "fxRate": rate, "bankAccountId": entity.bank_account_id,
            "allocations": [{"docId": document["id"], "amount": amount}],
        });
        let path = self.create_record("/payments", &Input { entity, ..*input }, body).await?;
        let is_inflow = (document["side"] == "sales") != (document["kind"] == "credit");
        let change = if is_inflow { amount } else { -amount } * rate;
        self.model.borrow_mut().add_record(path, vec![entity.build_effect(BANK, change)]);
        Some(())
    }

    /// A record stays a candidate, so a second void that succeeded would show in the model.
    async fn void_record(&self) -> Option<()> {
        let record = self.choose_record(|_| true)?;
        self.post(&format!("{}/void", record.path), json!({"reason": "Entered in error"})).await?;
        self.model.borrow_mut().reverse_effects(&record.effects);
        Some(())
    }

    async fn claim_expense(&self, input @ &Input { entity, amount, .. }: &Input<'_>) -> Option<()> {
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

    async fn purchase_stock(&self, input @ &Input { entity, date, amount }: &Input<'_>) -> Option<()> {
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

    async fn sell_stock(&self, input @ &Input { entity, amount, .. }: &Input<'_>) -> Option<()> {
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

    async fn enter_time(&self, input @ &Input { entity, amount, .. }: &Input<'_>) -> Option<()> {
        let hours = Decimal::new(25 * self.generate_integer(16), 2);
        self.create_record("/time", input, json!({"jobId": entity.job_id, "hours": hours, "costRate": amount})).await?;
        self.model.borrow_mut().apply_effects(&[entity.build_effect(JOB_LABOR, hours * amount)]);
        Some(())
    }

    async fn buy_asset(&self, &Input { entity, date, amount }: &Input<'_>) -> Option<()> {
        let body = json!({
            "entityId": entity.books.entity_id, "name": "Laser cutter", "cost": amount, "inServiceDate": date,
            "lifeMonths": self.generate_integer(24), "method": "declining", "paymentAccountId": entity.account_ids[BANK],
        });
        let path = format!("/fixed-assets/{}", get_id(&self.post("/fixed-assets", body).await?));
        let effects = vec![entity.build_effect(EQUIPMENT, amount), entity.build_effect(BANK, -amount)];
        self.model.borrow_mut().add_record(path, effects);
        Some(())
    }

    async fn run_depreciation(&self, &Input { entity, date, .. }: &Input<'_>) -> Option<()> {
        let body = json!({"entityId": entity.books.entity_id, "month": date.format("%Y-%m").to_string()});
        let path = format!("/depreciation-runs/{}", get_id(&self.post("/depreciation-runs", body).await?));
        self.model.borrow_mut().add_record(path, Vec::new());
        Some(())
    }

    async fn lend_to_subsidiary(&self, &Input { date, amount, .. }: &Input<'_>) -> Option<()> {
        let [parent, subsidiary] = &self.company.entities;
        let [from, to] = [parent, subsidiary]
            .map(|entity| json!({"entityId": entity.books.entity_id, "accountId": entity.account_ids[BANK]}));
        let body = json!({"kind": "loan", "date": date, "currency": "USD", "amount": amount, "from": from, "to": [to]});
        let loan = self.post("/intercompany/transactions", body).await?;
        let effects = vec![parent.build_effect(BANK, -amount), subsidiary.build_effect(BANK, amount / dec!(1.25))];
        self.model.borrow_mut().add_record(format!("/intercompany/transactions/{}", get_id(&loan)), effects);
        Some(())
    }

    async fn revalue_month(&self, &Input { entity, date, .. }: &Input<'_>) -> Option<()> {
        let path = format!("/revaluations/{}", date.format("%Y-%m"));
        self.post(&path, json!({"entityId": entity.books.entity_id})).await.map(drop)
    }

    async fn categorize_bank_line(&self, &Input { entity, date, amount }: &Input<'_>) -> Option<()> {
        let (account_id, description) = (&entity.bank_account_id, Uuid::now_v7().simple());
        let path = format!("/imports/bank-statement?entity={}&bankAccount={account_id}", entity.books.entity_id);
        let file = format!("date,amount,description\n{date},-{amount},{description}\n");
        self.send(&self.client, Method::POST, &path, file).await?;

        let page = self.get(&format!("/bank-accounts/{account_id}/lines?search={description}")).await?;
        let [line] = &page["items"].as_array().unwrap()[..] else { panic!("expected one imported line: page={page}") };
        let parts = json!([{"accountId": entity.account_ids[RENT], "amount": amount}]);
        self.post(&format!("/bank-lines/{}/categorize", get_id(line)), json!({"lines": parts})).await?;
        self.model.borrow_mut().apply_effects(&[entity.build_effect(RENT, amount), entity.build_effect(BANK, -amount)]);
        Some(())
    }

    async fn close_and_reopen_first_month(&self, input: &Input<'_>) -> Option<()> {
        let (path, entity_id) = (format!("/periods/{}", FIRST_DATE.format("%Y-%m")), &input.entity.books.entity_id);
        self.post_as_admin(&format!("{path}/close"), json!({"entityId": entity_id, "confirmNotReady": true})).await?;
        let body = json!({"entityId": entity_id, "reason": "A late bill"});
        self.post_as_admin(&format!("{path}/reopen"), body).await.map(drop)
    }

    async fn check_trial_balance(&self) -> Option<()> {
        let totals = &self.get("/reports/trial-balance?entity=consolidated").await?["totals"];
        assert_eq!(parse_amount(&totals["debit"]), parse_amount(&totals["credit"]));
        Some(())
    }
}
