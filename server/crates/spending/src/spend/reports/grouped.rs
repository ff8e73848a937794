//! Spend by account, vendor, member or job, and the requests behind one of its rows.

use std::{cmp::Reverse, collections::BTreeMap};

use ledgerspan_domain::spend::SpendGrouping;
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Column, ColumnType, DrillDown, Report, Row, RowKind, check_row_count};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::selection::{Selection, build_request_row};

const NOTES: [&str; 2] = [
    "Approved is expenses and reimbursements. Pending is what waits for approval. Bills are not included.",
    "Committed is what is left of approved purchase requests after the expenses linked to them, so nothing counts twice.",
];

#[derive(Clone, Copy, Default)]
struct StageAmounts {
    approved: Decimal,
    committed: Decimal,
    pending: Decimal,
}

impl StageAmounts {
    fn add_amount(&mut self, stage: &str, amount: Decimal) {
        match stage {
            "approved" => self.approved += amount,
            "committed" => self.committed += amount,
            _ => self.pending += amount,
        }
    }

    fn get_total(self) -> Decimal {
        self.approved + self.committed + self.pending
    }

    /// The column key, label and amount of each figure.
    fn list_figures(self) -> [(&'static str, &'static str, Decimal); 4] {
        [
            ("approved", "Approved", self.approved),
            ("committed", "Committed", self.committed),
            ("pending", "Pending", self.pending),
            ("amount", "Total", self.get_total()),
        ]
    }

    fn fill_row(self, row: Row) -> Row {
        let figures = self.list_figures().into_iter().filter(|(_, _, amount)| !amount.is_zero());
        figures.fold(row, |row, (key, _, amount)| row.with_value(key, amount))
    }
}

#[derive(Default)]
struct Share {
    label: Option<String>,
    amounts: StageAmounts,
}

impl Share {
    /// Of labels that differ, as a vendor's do in case, the lowest names the group.
    fn add_sum(&mut self, sum: &StageSum) {
        self.label = [self.label.take(), sum.label.clone()].into_iter().flatten().min();
        self.amounts.add_amount(&sum.stage, sum.amount);
    }
}

struct StageSum {
    key: String,
    label: Option<String>,
    /// Set only when one group is read.
    request_id: Option<Uuid>,
    stage: String,
    amount: Decimal,
}

/// The sums of every group, or with `group_key` those of each request in that group.
async fn list_stage_sums(
    tx: &mut ReadTransaction,
    selection: &Selection,
    grouping: SpendGrouping,
    group_key: Option<&str>,
) -> ApiResult<Vec<StageSum>> {
    let entity_ids = selection.scope.list_entity_ids();
    let ranges = selection.split_range();
    let parts = tx.read_each(&ranges, async |tx, range| {
        let query = sqlx::query_as!(
            StageSum,
            r#"SELECT group_key COLLATE "C" AS "key!", min(group_label COLLATE "C") AS label,
                      CASE WHEN $6::text IS NOT NULL THEN request_id END AS request_id, stage AS "stage!",
                      sum(amount) AS "amount!"
               FROM list_spend_report_lines($1, $2, $3, $4, $5) WHERE $6 IS NULL OR group_key = $6 GROUP BY 1, 3, 4"#,
            &entity_ids,
            range.from,
            range.to,
            grouping.get_noun(),
            selection.get_group_decimal_count(),
            group_key,
        );
        Ok(query.fetch_all(tx.db()).await?)
    });
    Ok(parts.await?.into_iter().flatten().collect())
}

/// The largest group is first.
pub async fn get_grouped_spend(
    tx: &mut ReadTransaction,
    selection: &Selection,
    grouping: SpendGrouping,
) -> ApiResult<Report> {
    let mut groups: BTreeMap<String, Share> = BTreeMap::new();
    let mut total = Share::default();
    for sum in list_stage_sums(tx, selection, grouping, None).await? {
        total.add_sum(&sum);
        groups.entry(sum.key.clone()).or_default().add_sum(&sum);
    }
    check_row_count(groups.len())?;
    let mut groups = Vec::from_iter(groups);
    groups.sort_by_key(|(_, group)| Reverse(group.amounts.get_total()));

    let title = format!("Spend by {}", grouping.get_noun());
    let mut report = selection.create_report(title, grouping.get_heading(), &NOTES);
    for (key, group) in groups {
        let row = Row::new(RowKind::Detail, &key, format_group_label(group.label, grouping));
        let drill_down = DrillDown::SpendGroup { group_by: grouping, group: key };
        report.rows.push(group.amounts.fill_row(row.with_drill_down(drill_down)));
    }
    finish_report(&mut report, selection, total.amounts);
    Ok(report)
}

/// Each request's share of the group `group_key`, the newest first.
pub async fn get_group_requests(
    tx: &mut ReadTransaction,
    selection: &Selection,
    grouping: SpendGrouping,
    group_key: &str,
) -> ApiResult<Report> {
    let sums = list_stage_sums(tx, selection, grouping, Some(group_key)).await?;
    let mut total = Share::default();
    sums.iter().for_each(|sum| total.add_sum(sum));
    // A request is at one stage, so it has one sum.
    let sums: BTreeMap<Uuid, StageSum> = sums.into_iter().filter_map(|sum| Some((sum.request_id?, sum))).collect();
    let listed_ids: Vec<Uuid> = sums.keys().rev().take(selection.get_row_limit() as usize).copied().collect();
    let requests = sqlx::query!(
        "SELECT id, number, description, date FROM spend_requests WHERE id = ANY($1) ORDER BY date DESC, id DESC",
        &listed_ids,
    )
    .fetch_all(tx.db())
    .await?;

    let mut report = selection.create_report("Requests", "Request", &NOTES);
    report.columns.push(Column::new("date", "Date", ColumnType::Date));
    for request in requests {
        let StageSum { stage, amount, .. } = &sums[&request.id];
        let row = build_request_row(request.id, request.id, &request.number, &request.description);
        let row = row.with_value("date", request.date).with_value(stage.clone(), *amount);
        report.rows.push(row.with_value("amount", *amount));
    }
    if !sums.is_empty() {
        report.title = format_group_label(total.label, grouping);
        report.rows.extend(selection.build_overflow_row("requests", sums.len() as i64)?);
    }
    finish_report(&mut report, selection, total.amounts);
    Ok(report)
}

fn format_group_label(label: Option<String>, grouping: SpendGrouping) -> String {
    label.unwrap_or_else(|| format!("No {}", grouping.get_noun()))
}

fn finish_report(report: &mut Report, selection: &Selection, totals: StageAmounts) {
    for (key, label, amount) in totals.list_figures() {
        report.columns.push(Column::new(key, label, ColumnType::Amount).with_range(selection.range));
        report.add_total(key, label, amount);
    }
    if !report.rows.is_empty() {
        report.rows.push(totals.fill_row(Row::new(RowKind::Total, "total", "Total")));
    }
    selection.add_conversion_note(report);
}
