//! Spend by account, vendor, member or job, and the requests behind one of its rows.

use ledgerspan_domain::spend::SpendGrouping;
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Column, ColumnType, DrillDown, Report, Row, RowKind, check_row_count};
use rust_decimal::Decimal;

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
    fn new(approved: Option<Decimal>, committed: Option<Decimal>, pending: Option<Decimal>) -> Self {
        let [approved, committed, pending] = [approved, committed, pending].map(Option::unwrap_or_default);
        Self { approved, committed, pending }
    }

    fn add_amounts(&mut self, other: Self) {
        self.approved += other.approved;
        self.committed += other.committed;
        self.pending += other.pending;
    }

    /// The column key, label and amount of each figure.
    fn list_figures(self) -> [(&'static str, &'static str, Decimal); 4] {
        [
            ("approved", "Approved", self.approved),
            ("committed", "Committed", self.committed),
            ("pending", "Pending", self.pending),
            ("amount", "Total", self.approved + self.committed + self.pending),
        ]
    }

    fn fill_row(self, row: Row) -> Row {
        let figures = self.list_figures().into_iter().filter(|(_, _, amount)| !amount.is_zero());
        figures.fold(row, |row, (key, _, amount)| row.with_value(key, amount))
    }
}

/// The largest group is first.
pub async fn get_grouped_spend(
    tx: &mut ReadTransaction,
    selection: &Selection,
    grouping: SpendGrouping,
) -> ApiResult<Report> {
    let groups = sqlx::query!(
        r#"SELECT group_key COLLATE "C" AS "key!", min(group_label COLLATE "C") AS label,
                  sum(amount) FILTER (WHERE stage = 'approved') AS approved,
                  sum(amount) FILTER (WHERE stage = 'committed') AS committed,
                  sum(amount) FILTER (WHERE stage = 'pending') AS pending
           FROM list_spend_report_lines($1, $2, $3, $4, $5)
           GROUP BY 1 ORDER BY sum(amount) DESC, 1"#,
        &selection.scope.list_entity_ids(),
        selection.range.from,
        selection.range.to,
        grouping.get_noun(),
        selection.get_group_decimal_count(),
    )
    .fetch_all(tx.db())
    .await?;
    check_row_count(groups.len())?;

    let title = format!("Spend by {}", grouping.get_noun());
    let mut report = selection.create_report(title, grouping.get_heading(), &NOTES);
    let mut totals = StageAmounts::default();
    for group in groups {
        let amounts = StageAmounts::new(group.approved, group.committed, group.pending);
        totals.add_amounts(amounts);
        let row = Row::new(RowKind::Detail, &group.key, format_group_label(group.label, grouping));
        let drill_down = DrillDown::SpendGroup { group_by: grouping, group: group.key };
        report.rows.push(amounts.fill_row(row.with_drill_down(drill_down)));
    }
    finish_report(&mut report, selection, totals);
    Ok(report)
}

/// Each request's share of the group `group_key`, the newest first.
pub async fn get_group_requests(
    tx: &mut ReadTransaction,
    selection: &Selection,
    grouping: SpendGrouping,
    group_key: &str,
) -> ApiResult<Report> {
    let shares = sqlx::query!(
        r#"WITH share AS (
               SELECT request_id, stage, min(group_label COLLATE "C") AS label, sum(amount) AS amount
               FROM list_spend_report_lines($1, $2, $3, $4, $5) WHERE group_key = $6 GROUP BY request_id, stage
           ), total AS (
               SELECT count(*) AS row_count, min(label) AS label,
                   sum(amount) FILTER (WHERE stage = 'approved') AS approved,
                   sum(amount) FILTER (WHERE stage = 'committed') AS committed,
                   sum(amount) FILTER (WHERE stage = 'pending') AS pending
               FROM share
           )
           SELECT request.id, request.number, request.description, request.date, share.stage AS "stage!",
               share.amount AS "amount!", total.row_count AS "row_count!", total.label, total.approved,
               total.committed, total.pending
           FROM (SELECT * FROM share ORDER BY request_id DESC LIMIT $7) share
           JOIN spend_requests request ON request.id = share.request_id CROSS JOIN total
           ORDER BY request.date DESC, request.id DESC"#,
        &selection.scope.list_entity_ids(),
        selection.range.from,
        selection.range.to,
        grouping.get_noun(),
        selection.get_group_decimal_count(),
        group_key,
        selection.get_row_limit(),
    )
    .fetch_all(tx.db())
    .await?;

    let mut report = selection.create_report("Requests", "Request", &NOTES);
    report.columns.push(Column::new("date", "Date", ColumnType::Date));
    for share in &shares {
        let row = build_request_row(share.id, share.id, &share.number, &share.description);
        let row = row.with_value("date", share.date).with_value(share.stage.clone(), share.amount);
        report.rows.push(row.with_value("amount", share.amount));
    }
    let mut totals = StageAmounts::default();
    if let Some(share) = shares.into_iter().next() {
        report.title = format_group_label(share.label, grouping);
        report.rows.extend(selection.build_overflow_row("requests", share.row_count)?);
        totals = StageAmounts::new(share.approved, share.committed, share.pending);
    }
    finish_report(&mut report, selection, totals);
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
