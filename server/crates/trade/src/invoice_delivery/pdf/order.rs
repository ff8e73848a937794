use actix_web::web;
use chrono::{DateTime, Utc};
use ledgerspan_books::parties::get_party;
use ledgerspan_domain::{calendar::format_date, currency::group_digits};
use ledgerspan_platform::{
    access::Entity,
    audit::{AuditAction, NewEvent, RecordType},
    database::collect_column,
    error::ApiResult,
    transaction::ReadTransaction,
};
use ledgerspan_rendering::pdf::{Image, write_document};
use uuid::Uuid;

use super::{
    heading::{Heading, draw_heading},
    line_table::draw_table,
    load_logo, start_page_flow,
    totals::{Row, draw_rows},
};
use crate::{
    inventory::orders::{OrderStatus, PurchaseOrder, get_order},
    invoice_delivery::details::{InvoiceDetails, get_details},
};

/// Everything that an order's PDF shows.
pub struct PrintedOrder {
    pub order: PurchaseOrder,
    pub entity: Entity,
    pub details: InvoiceDetails,
    logo: Option<Image>,
    vendor_address: Option<String>,
}

impl PrintedOrder {
    pub async fn load(tx: &mut ReadTransaction, order_id: Uuid) -> ApiResult<Self> {
        let order = get_order(tx, order_id).await?;
        Ok(Self {
            entity: tx.get_entity(order.entity_id)?,
            details: get_details(tx, order.entity_id).await?,
            logo: load_logo(tx, order.entity_id).await?,
            vendor_address: get_party(tx, order.vendor_id).await?.address,
            order,
        })
    }

    pub fn get_title(&self) -> String {
        format!("Purchase order {}", self.order.number)
    }

    pub fn get_file_name(&self) -> String {
        format!("Purchase-order-{}.pdf", self.order.number)
    }

    pub fn build_event(&self, action: AuditAction) -> NewEvent {
        NewEvent::new(action, RecordType::PurchaseOrder, self.order.id, &self.order.number).with_entity(self.entity.id)
    }

    pub async fn write_file(self, now: DateTime<Utc>) -> ApiResult<Vec<u8>> {
        Ok(web::block(move || self.draw_document(now)).await??)
    }

    fn draw_document(&self, now: DateTime<Utc>) -> anyhow::Result<Vec<u8>> {
        let (order, lines) = (&self.order, &self.order.lines);
        let mut flow = start_page_flow(&self.entity);
        draw_heading(&mut flow, &self.build_heading());
        let columns = vec![
            (
                "SKU",
                collect_column(lines, |line| {
                    line.product.as_ref().and_then(|product| product.code.clone()).unwrap_or_default()
                }),
            ),
            ("QUANTITY", collect_column(lines, |line| group_digits(line.qty))),
            ("UNIT", collect_column(lines, |line| line.unit.clone().unwrap_or_default())),
            ("PRICE", collect_column(lines, |line| group_digits(line.unit_cost))),
            ("AMOUNT", collect_column(lines, |line| group_digits(line.amount))),
        ];
        draw_table(&mut flow, &collect_column(lines, |line| line.description.as_str()), columns);
        draw_rows(&mut flow, vec![Row::Sum("Total before tax", order.total)], order.currency);
        if let Some(notes) = &order.notes {
            flow.draw_text_block("NOTES", notes);
        }
        let title = self.get_title();
        write_document(&title, now, flow.finish_pages(&format!("{title}  |  {}", self.entity.name)))
    }

    fn build_heading(&self) -> Heading<'_> {
        let order = &self.order;
        let label = match order.status {
            OrderStatus::Draft => "Draft, not yet ordered".to_owned(),
            OrderStatus::Closed => "Closed, nothing more is expected".to_owned(),
            _ => format!("Please quote {} on your invoice", order.number),
        };
        Heading {
            title: "Purchase order",
            number: &order.number,
            issuer_name: &self.entity.name,
            details: &self.details,
            logo: self.logo.as_ref(),
            recipient_name: &order.vendor.name,
            recipient_address: self.vendor_address.as_deref(),
            facts: vec![
                ("Date".to_owned(), Some(format_date(order.date))),
                ("Deliver by".to_owned(), order.expected_date.map(format_date)),
                ("Deliver to".to_owned(), order.warehouse.as_ref().map(|warehouse| warehouse.name.clone())),
            ],
            headline: (label, order.currency.format_amount(order.total)),
        }
    }
}
