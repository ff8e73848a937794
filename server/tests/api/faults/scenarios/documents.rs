//! Invoices and bills, and what settles them.

use rust_decimal::{Decimal, dec};
use serde_json::json;
use uuid::Uuid;

use crate::{
    faults::{
        company::OPENING_EQUITY,
        consistency::parse_amount,
        member::{Input, Member},
    },
    support::{
        books::{BANK, RENT, SALES},
        get_id,
    },
};

const DOCUMENT_COLLECTIONS: [&str; 2] = ["/invoices", "/bills"];

impl Member<'_> {
    fn generate_rate(&self) -> Decimal {
        Decimal::new(11_000 + self.generate_integer(3_000), 4)
    }

    pub(super) async fn post_document(&self, input @ &Input { entity, amount, .. }: &Input<'_>) -> Option<()> {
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

    /// The file has a document and a credit, and is sent twice at once.
    pub(super) async fn import_documents(&self, &Input { entity, date, amount }: &Input<'_>) -> Option<()> {
        let (collection, party_column, party, sign) = if self.generate_bool() {
            ("invoices", "customer", "Alder Clinics", dec!(-1))
        } else {
            ("bills", "vendor", "Kestrel Supply", dec!(1))
        };
        let (prefix, rate) = (Uuid::now_v7().simple(), self.generate_rate());
        let credit_amount = -Decimal::new(self.generate_integer(5_000), 2);
        let rows = [(format!("{prefix}-1"), amount), (format!("{prefix}-2"), credit_amount)];
        let mut file = format!("number,{party_column},date,amount,currency,rate\n");
        file.extend(rows.iter().map(|(number, amount)| format!("{number},{party},{date},{amount},GBP,{rate}\n")));

        let kind = format!("open-{collection}");
        let (first, second) =
            tokio::join!(self.import_file(&kind, entity, &file), self.import_file(&kind, entity, &file));
        let imported_count = [first, second].into_iter().flatten().reduce(|first, second| first + second)?;
        assert_eq!(imported_count, 2, "file={file}");

        for (number, amount) in rows {
            let document =
                self.find_only_item(&format!("/{collection}?entity={}&search={number}", entity.books.entity_id)).await;
            let effects = vec![entity.build_effect(OPENING_EQUITY, sign * amount * rate)];
            self.model.borrow_mut().add_record(format!("/{collection}/{}", get_id(&document)), effects);
        }
        Some(())
    }

    /// Paying a credit is a refund.
    pub(super) async fn pay_document(&self, input: &Input<'_>) -> Option<()> {
        let (entity, document) = self.fetch_recent_record(&DOCUMENT_COLLECTIONS).await?;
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

    /// The credit is new, and the invoice is one that others may pay or void meanwhile.
    pub(super) async fn credit_invoice(&self, input @ &Input { date, amount, .. }: &Input<'_>) -> Option<()> {
        let (entity, invoice) = self.fetch_recent_record(&["/invoices"]).await?;
        let rate = if invoice["currency"] == entity.currency { dec!(1) } else { self.generate_rate() };
        let line =
            json!({"description": "Discount", "qty": "1", "unitPrice": amount, "accountId": entity.account_ids[SALES]});
        let body = json!({
            "partyId": entity.customer_id, "currency": invoice["currency"], "fxRate": rate, "isCredit": true,
            "lines": [line],
        });
        let path = self.create_record("/invoices", &Input { entity, ..*input }, body).await?;
        let credit = self.post(&format!("{path}/post"), json!({})).await?;
        self.model.borrow_mut().add_record(path, vec![entity.build_effect(SALES, amount * rate)]);

        let allocation = json!({"docId": invoice["id"], "amount": amount.min(parse_amount(&invoice["balance"]))});
        let body = json!({"creditId": credit["id"], "date": date, "allocations": [allocation]});
        let application = self.post("/credit-applications", body).await?;
        self.model.borrow_mut().add_record(format!("/payments/{}", get_id(&application)), Vec::new());
        Some(())
    }

    pub(super) async fn write_off_document(&self, input: &Input<'_>) -> Option<()> {
        let (_, document) = self.fetch_recent_record(&DOCUMENT_COLLECTIONS).await?;
        let write_off = self.post("/write-offs", json!({"docId": document["id"], "date": input.date})).await?;
        self.model.borrow_mut().add_record(format!("/payments/{}", get_id(&write_off)), Vec::new());
        Some(())
    }
}
