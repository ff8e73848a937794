//! Journals, their corrections and the close.

use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::{
    faults::{
        company::FIRST_DATE,
        member::{Input, Member},
    },
    support::{
        books::{BANK, RENT},
        get_id,
    },
};

pub(super) fn build_rent_lines(&Input { entity, amount, .. }: &Input<'_>) -> Value {
    json!([
        {"accountId": entity.account_ids[RENT], "debit": amount, "jobId": entity.job_id},
        {"accountId": entity.account_ids[BANK], "credit": amount},
    ])
}

impl Member<'_> {
    pub(super) async fn post_journal(&self, input @ &Input { entity, amount, .. }: &Input<'_>) -> Option<()> {
        let path =
            self.create_record("/journals", input, json!({"post": true, "lines": build_rent_lines(input)})).await?;
        let effects = vec![entity.build_effect(RENT, amount), entity.build_effect(BANK, -amount)];
        self.model.borrow_mut().add_record(path, effects);
        Some(())
    }

    /// The reversal in the next month cancels its effects.
    pub(super) async fn post_accrual(&self, input: &Input<'_>) -> Option<()> {
        let body = json!({"post": true, "autoReverse": true, "lines": build_rent_lines(input)});
        let path = self.create_record("/journals", input, body).await?;
        self.model.borrow_mut().add_record(path, Vec::new());
        Some(())
    }

    pub(super) async fn import_journal(&self, &Input { entity, date, amount }: &Input<'_>) -> Option<()> {
        let number = Uuid::now_v7().simple();
        let file =
            format!("entry,date,account,amount\n{number},{date},{RENT},{amount}\n{number},{date},{BANK},-{amount}\n");
        self.import_file("journals", entity, &file).await?;
        self.model.borrow_mut().apply_effects(&[entity.build_effect(RENT, amount), entity.build_effect(BANK, -amount)]);
        Some(())
    }

    pub(super) async fn reclassify_line(&self) -> Option<()> {
        let (entity, entry) = self.fetch_recent_record(&["/journals"]).await?;
        let body = json!({
            "entityId": entity.books.entity_id, "dimension": "customer", "valueId": entity.customer_id,
            "lineIds": [entry["lines"][0]["id"]],
        });
        let reclassification = self.post("/reclassifications", body).await?;
        self.model
            .borrow_mut()
            .add_record(format!("/journals/{}", get_id(&reclassification["entries"][0])), Vec::new());
        Some(())
    }

    pub(super) async fn attach_file(&self) -> Option<()> {
        let (_, entry) = self.fetch_recent_record(&["/journals"]).await?;
        let content = format!("%PDF-1.7 {}", Uuid::now_v7());
        let path = format!("/attachments?recordType=journal_entry&recordId={}&fileName=receipt.pdf", get_id(&entry));
        self.send(&self.client, Method::POST, &path, content).await?;
        self.model.borrow_mut().attachment_count += 1;
        Some(())
    }

    /// A record stays a candidate, so a second void that succeeded would show in the model.
    pub(super) async fn void_record(&self) -> Option<()> {
        let record = self.choose_record(|_| true)?;
        self.post(&format!("{}/void", record.path), json!({"reason": "Entered in error"})).await?;
        self.model.borrow_mut().reverse_effects(&record.effects);
        Some(())
    }

    pub(super) async fn sign_off_close_task(&self, &Input { entity, date, .. }: &Input<'_>) -> Option<()> {
        let body = json!({
            "entityId": entity.books.entity_id, "month": date.format("%Y-%m").to_string(), "dueDate": date,
            "title": "Review accruals", "ownerId": self.company.admin_id, "repeats": false,
        });
        let task = self.post("/close-tasks", body).await?;
        let sign_off = json!({"version": task["version"], "month": task["month"]});
        self.post_as_admin(&format!("/close-tasks/{}/sign-off", get_id(&task)), sign_off).await.map(drop)
    }

    pub(super) async fn close_and_reopen_first_month(&self, input: &Input<'_>) -> Option<()> {
        let (path, entity_id) = (format!("/periods/{}", FIRST_DATE.format("%Y-%m")), &input.entity.books.entity_id);
        self.post_as_admin(&format!("{path}/close"), json!({"entityId": entity_id, "confirmNotReady": true})).await?;
        let body = json!({"entityId": entity_id, "reason": "A late bill"});
        self.post_as_admin(&format!("{path}/reopen"), body).await.map(drop)
    }
}
