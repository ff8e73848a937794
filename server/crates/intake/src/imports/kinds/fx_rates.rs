//! Imports exchange rates, one a row or in the European Central Bank's layout of one column a currency.

use std::collections::{BTreeMap, HashMap};

use chrono::NaiveDate;
use ledgerspan_books::fx::upsert_rates;
use ledgerspan_domain::{
    calendar::format_date,
    currency::{Currency, group_digits},
    fx::{RateSource, StoredRate},
};
use ledgerspan_platform::{access::Permission, database::collect_column, http::Rate, transaction::WriteTransaction};

use crate::imports::{
    importer::{Definition, ImportContext, Importer, Outcome, find_date_range},
    preview::{ImportSection, ImportTotal},
    refusal::{Refusal, RowError},
    table::{ColumnRole, Field, MatrixLayout, Row, Schema, Table, ValueType::*},
};

const DATE: Field = Field::new("date", "Date", Date, "The day that the rate is for.")
    .with_synonyms("rate date, effective date, time period, day, datum, fecha");
const BASE: Field = Field::new("base", "Base currency", Text, "A code such as EUR.")
    .with_synonyms("base currency, from currency, source currency, from");
const QUOTE: Field = Field::new("quote", "Quote currency", Text, "A code such as USD.")
    .with_synonyms("quote currency, to currency, target currency, counter currency, to");
const RATE: Field = Field::new("rate", "Rate", Number, "How much of the quote currency one unit of the base buys.")
    .with_synonyms("exchange rate, fx rate, kurs, taux, koers");

/// What the European Central Bank writes for a day on which a currency was not quoted.
const NO_RATE_MARKS: [&str; 2] = ["N/A", "-"];

const MAX_RATE_COUNT: usize = 500_000;

pub struct RateImporter;

impl Importer for RateImporter {
    const DEFINITION: &'static Definition = &Definition {
        title: "Exchange rates",
        description: "Daily rates, one a row, or the European Central Bank's file as it is.",
        record_names: ("rate", "rates"),
        permission: Permission::CurrenciesEdit,
        is_organization_wide: true,
        schema: Schema {
            fields: &[DATE, BASE, QUOTE, RATE],
            required_sets: &[&[DATE, BASE, QUOTE, RATE]],
            matrix_layout: Some(MatrixLayout {
                required_fields: &[DATE],
                is_value_column: |name| name.parse::<Currency>().is_ok(),
            }),
        },
        template: "date,base,quote,rate\r\n2026-03-30,EUR,USD,1.0842\r\n2026-03-31,EUR,USD,1.0857\r\n",
    };
    type Record = StoredRate;

    fn parse_records(table: &Table, _: Currency) -> Result<Vec<StoredRate>, Refusal> {
        let value_columns = table.columns().iter().filter(|column| matches!(column.role, ColumnRole::MatrixValue));
        let quote_columns: Vec<_> =
            value_columns.filter_map(|column| Some((column.name.parse().ok()?, column))).collect();
        let mut rates = RateCollector::default();
        table.parse_rows(|row| {
            let date = row.require(&DATE, row.get_date(&DATE)?)?;
            let base = row.get_currency(&BASE)?;
            if quote_columns.is_empty() {
                let pair = (row.require(&BASE, base)?, row.require(&QUOTE, row.get_currency(&QUOTE)?)?);
                return rates.add_rate(row, date, pair, row.require(&RATE, row.get_number(&RATE)?)?);
            }
            let base = if row.has_column(&BASE) { row.require(&BASE, base)? } else { Currency::EUR };
            for (quote, column) in &quote_columns {
                let is_quoted = |text: &str| !NO_RATE_MARKS.iter().any(|mark| mark.eq_ignore_ascii_case(text));
                if row.read_text(column).is_some_and(is_quoted)
                    && let Some(rate) = row.read_number_as(column)?
                {
                    rates.add_rate(row, date, (base, *quote), rate)?;
                }
            }
            Ok(())
        })?;
        Ok(rates.rates)
    }

    async fn store_records(
        tx: &mut WriteTransaction,
        context: &ImportContext<'_>,
        rates: Vec<StoredRate>,
    ) -> Result<Outcome, Refusal> {
        context.progress.report("Saving rates", 0, 0);
        let corrections = list_corrections(tx, &rates).await?;
        let outcome = upsert_rates(tx, &rates).await?;

        let mut frozen =
            ImportSection::warning("Rates in closed months", "A closed month keeps the rates it was closed with.");
        if outcome.frozen_count > 0 {
            frozen.push("Left out", format!("{} of the file's rates", group_digits(outcome.frozen_count.into())));
        }
        let pairs = list_pairs(&rates);
        Ok(Outcome {
            imported_count: outcome.written_count,
            skipped_count: outcome.unchanged_count + outcome.frozen_count,
            date_range: find_date_range(rates.iter().map(|rate| rate.date)),
            totals: vec![ImportTotal::count("Currency pairs", pairs.item_count)],
            sections: vec![corrections, frozen, pairs],
        })
    }
}

#[derive(Default)]
struct RateCollector {
    rates: Vec<StoredRate>,
    first_rows: HashMap<(NaiveDate, Currency, Currency), (u32, Rate)>,
}

impl RateCollector {
    fn add_rate(
        &mut self,
        row: Row,
        date: NaiveDate,
        (base, quote): (Currency, Currency),
        rate: Rate,
    ) -> Result<(), RowError> {
        let refuse = |cause: String| Err(RowError { row: row.number(), column: None, cause });
        if base == quote {
            return refuse(format!(
                "{base} is both the base and the quote currency. Without a base column, the base is EUR."
            ));
        }
        if self.rates.len() == MAX_RATE_COUNT {
            return refuse("A file can have at most 500,000 rates. Split it into smaller files.".into());
        }
        let (first_row, first_rate) = *self.first_rows.entry((date, base, quote)).or_insert((row.number(), rate));
        if first_rate != rate {
            return refuse(format!("Row {first_row} has another {base} to {quote} rate for {}.", format_date(date)));
        }
        self.rates.push(StoredRate { date, base, quote, rate: *rate, source: RateSource::Fetched });
        Ok(())
    }
}

/// Spells out each pair's latest rate, so that a file with the pairs the wrong way round is noticed.
fn list_pairs(rates: &[StoredRate]) -> ImportSection {
    let mut latest_rates: BTreeMap<(Currency, Currency), &StoredRate> = BTreeMap::new();
    for rate in rates {
        let latest = latest_rates.entry((rate.base, rate.quote)).or_insert(rate);
        if rate.date > latest.date {
            *latest = rate;
        }
    }
    let mut section = ImportSection::new("Latest rate of each pair", "Check that each rate is the right way round.");
    for StoredRate { date, base, quote, rate, .. } in latest_rates.values() {
        section.push(format!("1 {base} = {rate} {quote}"), format_date(*date));
    }
    section
}

async fn list_corrections(tx: &mut WriteTransaction, rates: &[StoredRate]) -> sqlx::Result<ImportSection> {
    let rows = sqlx::query!(
        r#"SELECT stored.date, stored.base, stored.quote, stored.rate AS stored_rate, file.rate AS "file_rate!"
           FROM unnest($2::date[], $3::text[], $4::text[], $5::numeric[]) file (date, base, quote, rate)
           JOIN fx_rates stored USING (date, base, quote)
           WHERE organization_id = $1 AND source = 'fetched' AND stored.rate <> file.rate
           ORDER BY 1 DESC, 2, 3"#,
        tx.organization_id(),
        &collect_column(rates, |rate| rate.date),
        collect_column(rates, |rate| rate.base.code()) as _,
        collect_column(rates, |rate| rate.quote.code()) as _,
        &collect_column(rates, |rate| rate.rate),
    )
    .fetch_all(tx.db())
    .await?;
    let mut section = ImportSection::warning(
        "Rates that differ from an earlier import",
        "In open months, the file's rate replaces the stored one. Posted entries keep their amounts.",
    );
    for row in rows {
        let label = format!("{} to {} on {}", row.base, row.quote, format_date(row.date));
        section.push(label, format!("Stored {}, file {}", row.stored_rate.normalize(), row.file_rate.normalize()));
    }
    Ok(section)
}
