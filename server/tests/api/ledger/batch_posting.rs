//! The ledger's functions as documents and imports call them.

use chrono::{Days, NaiveDate};
use ledgerspan_books::{
    fx::{UpsertOutcome, upsert_rates},
    ledger::{self, Dimensions, EntrySource, NewEntry, NewLine, PostingError},
};
use ledgerspan_domain::{
    account::SystemRole::{AccountsReceivable, GeneralExpense, JobLabor, Sales, Suspense},
    currency::Currency,
    fx::{RateSource, StoredRate},
};
use ledgerspan_platform::{
    error::ApiResult,
    transaction::{Lock, WriteTransaction, write_as_system},
};
use rand::{RngExt, SeedableRng, rngs::StdRng};
use rust_decimal::{Decimal, dec};
use serde_json::json;
use uuid::Uuid;

use super::start_books;
use crate::support::{TestApp, TestOrganization, books::*};

const MARCH_5: NaiveDate = NaiveDate::from_ymd_opt(2026, 3, 5).unwrap();

/// Runs `operation` with the first entity's ID, under its lock and the organization's.
async fn write<T>(
    app: &TestApp,
    organization: &TestOrganization,
    operation: impl AsyncFnOnce(&mut WriteTransaction, Uuid) -> ApiResult<T>,
) -> ApiResult<T> {
    let (mut output, entity_id) = (None, organization.entity_id.parse().unwrap());
    let lock = Lock::OrganizationAndEntities(vec![entity_id]);
    write_as_system(&app.state, organization.id.parse().unwrap(), lock, async |tx| {
        output = Some(operation(tx, entity_id).await?);
        Ok(())
    })
    .await?;
    Ok(output.unwrap())
}

fn build_entry(source: EntrySource, debit: Decimal, credit: Decimal) -> NewEntry {
    NewEntry::new(source, None, MARCH_5, vec![NewLine::debit(GeneralExpense, debit), NewLine::credit(Suspense, credit)])
}

async fn post_one(app: &TestApp, organization: &TestOrganization, entry: NewEntry) -> ApiResult<Uuid> {
    write(app, organization, async |tx, entity_id| Ok(ledger::post_entry(tx, entity_id, &entry).await?.id)).await
}

#[tokio::test]
async fn generated_entry_puts_the_conversion_residue_on_the_largest_revenue_line() {
    let (app, organization, books) = start_books().await;
    let revenue_lines = [dec!(33.35), dec!(33.35), dec!(33.30)].map(|amount| NewLine::credit(Sales, amount));
    let lines = [NewLine::debit(AccountsReceivable, dec!(100))].into_iter().chain(revenue_lines);
    let lines = lines.map(|line| line.with_currency(Currency::EUR, Some(dec!(1.10)))).collect();
    let id = post_one(&app, &organization, NewEntry::new(EntrySource::Invoice, None, MARCH_5, lines)).await.unwrap();
    let entry = books.client.get(&format!("/journals/{id}")).await.expect_status(200);
    assert_eq!(collect_field(&entry["lines"], "baseAmount"), json!(["110.00", "36.68", "36.69", "36.63"]));
}

#[tokio::test]
async fn generated_entry_takes_no_rounding_line() {
    let (app, organization, _) = start_books().await;
    let result = post_one(&app, &organization, build_entry(EntrySource::Bill, dec!(100), dec!(99.99))).await;
    assert_eq!(result.unwrap_err().body.code, "entry_unbalanced");
}

#[tokio::test]
async fn revaluation_line_moves_only_the_base_amount() {
    let (app, organization, books) = start_books().await;
    let mut entry = build_entry(EntrySource::Fx, dec!(50), dec!(0));
    entry.lines[1] =
        NewLine { base_amount: Some(dec!(-50)), ..entry.lines[1].clone().with_currency(Currency::EUR, None) };
    post_one(&app, &organization, entry).await.unwrap();
    let line = &books.get_ledger("1490", "").await["items"][0];
    assert_eq!(json!([line["credit"], line["currency"], line["amount"]]), json!(["50.00", "EUR", "0.00"]));
}

#[tokio::test]
async fn entry_of_a_document_is_not_voided_as_a_journal() {
    let (app, organization, books) = start_books().await;
    let id = post_one(&app, &organization, build_entry(EntrySource::Bill, dec!(5), dec!(5))).await.unwrap();
    books.client.post(&format!("/journals/{id}/void"), json!({})).await.expect_error(409, "entry_has_document");
}

#[tokio::test]
async fn time_entry_is_hidden_without_the_cost_rate_permission() {
    let (app, organization, _) = start_books().await;
    let id = post_one(&app, &organization, build_entry(EntrySource::Time, dec!(5), dec!(5))).await.unwrap();
    let viewer = app.add_member(&organization, "viewer").await;
    viewer.get(&format!("/journals/{id}")).await.expect_status(403);
    assert_eq!(viewer.get("/journals").await.expect_status(200)["items"], json!([]));
}

#[tokio::test]
async fn void_restriction_blocks_the_reversal() {
    let (app, organization, _) = start_books().await;
    let id = post_one(&app, &organization, build_entry(EntrySource::Manual, dec!(5), dec!(5))).await.unwrap();
    let result = write(&app, &organization, async |tx, entity_id| {
        ledger::add_void_restriction(tx, entity_id, &[id], Uuid::now_v7(), "This entry is reconciled.").await?;
        ledger::reverse_entry(tx, id, None, None).await
    });
    assert_eq!(result.await.unwrap_err().body.message, "This entry is reconciled.");
}

#[tokio::test]
async fn scheduled_reversal_leaves_the_entry_posted() {
    let (app, organization, books) = start_books().await;
    let id = post_one(&app, &organization, build_entry(EntrySource::Fx, dec!(5), dec!(5))).await.unwrap();
    let date = MARCH_5 + Days::new(27);
    write(&app, &organization, async |tx, _| ledger::post_scheduled_reversal(tx, id, date).await).await.unwrap();
    assert_eq!(collect_field(&books.get_ledger("6590", "").await["items"], "entryStatus"), json!(["posted", "posted"]));
}

#[tokio::test]
async fn post_entries_names_every_refused_entry() {
    let (app, organization, _) = start_books().await;
    let entries = [dec!(4), dec!(5), dec!(5.001)].map(|credit| build_entry(EntrySource::Import, dec!(5), credit));
    let result =
        write(&app, &organization, async |tx, entity_id| Ok(ledger::post_entries(tx, entity_id, &entries).await));
    let Err(PostingError::Refused(refusals)) = result.await.unwrap() else { panic!("entries were not refused") };
    let positions: Vec<_> = refusals.iter().map(|refusal| (refusal.entry_index, refusal.line_index)).collect();
    assert_eq!(positions, [(0, None), (2, Some(1))]);
}

#[tokio::test]
async fn post_entries_records_a_digest_for_each_entry() {
    let (app, organization, _) = start_books().await;
    let entries = vec![build_entry(EntrySource::Import, dec!(5), dec!(5)); 250];
    write(&app, &organization, async |tx, id| Ok(ledger::post_entries(tx, id, &entries).await?)).await.unwrap();
    let sql = "SELECT count(DISTINCT after ->> 'digest') FROM audit_events WHERE action = 'post'";
    assert_eq!(sqlx::query_scalar::<_, i64>(sql).fetch_one(&app.pool).await.unwrap(), 250);
}

#[tokio::test]
async fn dimension_totals_equal_a_naive_sum_of_random_entries() {
    let (app, organization, books) = start_books().await;
    let job_id: Uuid = books.create("/jobs", json!({"name": "Lakeside"})).await.parse().unwrap();
    let mut random = StdRng::seed_from_u64(2026);
    let (mut entries, mut expected_margin) = (Vec::new(), Decimal::ZERO);
    for _ in 0..120 {
        let amount = Decimal::new(random.random_range(-50_000..50_000) | 1, 2);
        let dimensions = Dimensions { job_id: random.random_bool(0.5).then_some(job_id), ..Default::default() };
        let account = [Sales, JobLabor, GeneralExpense][random.random_range(0..3)];
        let lines =
            vec![NewLine::credit(account, amount).with_dimensions(dimensions), NewLine::debit(Suspense, amount)];
        entries.push(NewEntry::new(EntrySource::Import, None, MARCH_5 + Days::new(random.random_range(0..90)), lines));
        expected_margin += dimensions.job_id.map_or(Decimal::ZERO, |_| amount);
    }
    for batch in entries.chunks(40) {
        write(&app, &organization, async |tx, id| Ok(ledger::post_entries(tx, id, batch).await?)).await.unwrap();
    }
    let sql =
        "SELECT sum(revenue - cost_of_sales - labor - other_costs) FROM dimension_period_totals WHERE value_id = $1";
    let margin: Decimal = sqlx::query_scalar(sql).bind(job_id).fetch_one(&app.pool).await.unwrap();
    assert_eq!(margin, expected_margin);
}

fn build_fetched_rate(date: &str, quote: Currency, rate: Decimal) -> StoredRate {
    StoredRate { date: date.parse().unwrap(), base: Currency::EUR, quote, rate, source: RateSource::Fetched }
}

#[tokio::test]
async fn upsert_rates_counts_written_unchanged_and_frozen_rates() {
    let (app, organization, books) = start_books().await;
    books.save_rate("2026-03-02", "EUR", "USD", "1.1").await;
    books.close_month("2026-03").await;
    let rates =
        ["2026-03-31", "2026-04-01", "2026-04-01"].map(|date| build_fetched_rate(date, Currency::USD, dec!(1.2)));
    let outcome = write(&app, &organization, async |tx, _| upsert_rates(tx, &rates).await).await.unwrap();
    assert_eq!(outcome, UpsertOutcome { written_count: 1, unchanged_count: 1, frozen_count: 1 });
}

#[tokio::test]
async fn upsert_rates_opens_no_new_cross_rate_in_a_closed_month() {
    let (app, organization, books) = start_books().await;
    books.save_rate("2026-03-02", "GBP", "USD", "1.3").await;
    books.close_month("2026-03").await;
    let rates = [Currency::USD, Currency::GBP].map(|quote| build_fetched_rate("2026-03-31", quote, dec!(1.2)));
    let rate = write(&app, &organization, async |tx, _| {
        upsert_rates(tx, &rates).await?;
        ledgerspan_books::fx::require_rate(tx, Currency::GBP, Currency::USD, rates[0].date).await
    });
    assert_eq!(rate.await.unwrap().rate, dec!(1.3));
}
