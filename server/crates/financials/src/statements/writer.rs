//! Lays out sections, the account hierarchy and totals as report rows.

use std::{collections::BTreeMap, ops};

use ledgerspan_domain::{calendar::DateRange, percentage::calculate_change_percent};
use ledgerspan_rendering::report::{Column, ColumnType, DrillDown, Report, Row, RowKind};
use rust_decimal::Decimal;

use super::{
    books::Books,
    chart::{Line, Section, to_row_key},
    columns::{MAIN_KEY, PRIOR_KEY, Period},
};

/// One figure for each amount column.
#[derive(Clone, Debug)]
pub struct Amounts(pub Vec<Decimal>);

impl Amounts {
    pub fn is_zero(&self) -> bool {
        self.0.iter().all(Decimal::is_zero)
    }
}

impl FromIterator<Decimal> for Amounts {
    fn from_iter<I: IntoIterator<Item = Decimal>>(amounts: I) -> Self {
        Self(Vec::from_iter(amounts))
    }
}

impl ops::Add for &Amounts {
    type Output = Amounts;

    fn add(self, other: Self) -> Amounts {
        self.0.iter().zip(&other.0).map(|(left, right)| left + right).collect()
    }
}

impl ops::Sub for &Amounts {
    type Output = Amounts;

    fn sub(self, other: Self) -> Amounts {
        self.0.iter().zip(&other.0).map(|(left, right)| left - right).collect()
    }
}

pub struct StatementWriter<'a> {
    books: &'a Books<'a>,
    /// In the order of `books.lines`.
    line_amounts: Vec<Amounts>,
    column_keys: Vec<String>,
    /// The indexes of the main and the prior amount, when the report shows their difference.
    compared_indexes: Option<(usize, usize)>,
    /// Leaves a zero out of every row but a total, as a trial balance does on an account's other side.
    pub omits_zeros: bool,
    report: Report,
}

impl<'a> StatementWriter<'a> {
    /// `columns` are the amount columns, and `get_amounts` gives a line's figure for each by the line's index.
    pub fn new(
        title: &str,
        books: &'a Books,
        columns: &[Period],
        get_amounts: impl Fn(usize, &Line) -> Amounts,
    ) -> Self {
        let mut report = books.scope.create_report(title);
        report.label_heading = "Account".to_owned();
        report.columns = (columns.iter())
            .map(|period| Column::new(&period.key, &period.label, ColumnType::Amount).with_range(period.range))
            .collect();

        let find_index = |key| columns.iter().position(|period| period.key == key);
        let compared_indexes = find_index(MAIN_KEY).zip(find_index(PRIOR_KEY));
        if compared_indexes.is_some() {
            report.columns.push(Column::new("change", "Change", ColumnType::Amount));
            report.columns.push(Column::new("changePercent", "Change %", ColumnType::Percent));
        }
        Self {
            books,
            line_amounts: books.lines.iter().enumerate().map(|(index, line)| get_amounts(index, line)).collect(),
            column_keys: columns.iter().map(|period| period.key.clone()).collect(),
            compared_indexes,
            omits_zeros: false,
            report,
        }
    }

    /// A report that has only headings and zero totals has no rows.
    pub fn finish(mut self) -> Report {
        if !self.report.rows.iter().any(|row| row.kind == RowKind::Detail) {
            self.report.rows.clear();
        }
        self.report
    }

    pub fn create_zeros(&self) -> Amounts {
        Amounts(vec![Decimal::ZERO; self.column_keys.len()])
    }

    /// Writes a heading, the rows of `write_rows` and their subtotal, or nothing if it writes no row.
    pub fn write_group(&mut self, label: &str, level: u8, write_rows: impl FnOnce(&mut Self) -> Amounts) -> Amounts {
        self.write_keyed_group(&to_row_key(label), label, &format!("Total {}", label.to_lowercase()), level, write_rows)
    }

    pub fn write_section(&mut self, section: Section, level: u8) -> Amounts {
        self.write_group(section.get_label(), level, |writer| {
            writer.write_lines(level + 1, |line| line.section == section)
        })
    }

    /// Writes the selected lines that have an amount, each parent above its children.
    pub fn write_lines(&mut self, level: u8, is_selected: impl Fn(&Line) -> bool) -> Amounts {
        let mut total = self.create_zeros();
        for (index, line) in self.books.lines.iter().enumerate() {
            if line.parent_index.is_none() && is_selected(line) {
                total = &total + &self.write_line_tree(index, level);
            }
        }
        total
    }

    /// Writes a figure that is calculated rather than posted, unless it is zero.
    pub fn write_derived_line(&mut self, label: &str, level: u8, amounts: &Amounts, drill_down: DrillDown) {
        if !amounts.is_zero() {
            let row = Row::new(RowKind::Detail, to_row_key(label), label).with_level(level).with_drill_down(drill_down);
            self.write_row(row, amounts);
        }
    }

    pub fn write_total(&mut self, label: &str, amounts: &Amounts) {
        self.write_row(Row::new(RowKind::Total, format!("result:{}", to_row_key(label)), label), amounts);
    }

    /// Shows the last subtotal as a result of the statement.
    pub fn promote_last_subtotal(&mut self) {
        if let Some(row) = self.report.rows.last_mut() {
            row.kind = RowKind::Total;
        }
    }

    /// Pairs each amount column with the range at its index.
    pub fn map_ranges(&self, ranges: impl IntoIterator<Item = DateRange>) -> BTreeMap<String, DateRange> {
        self.column_keys.iter().cloned().zip(ranges).collect()
    }

    fn write_keyed_group(
        &mut self,
        key: &str,
        label: &str,
        total_label: &str,
        level: u8,
        write_rows: impl FnOnce(&mut Self) -> Amounts,
    ) -> Amounts {
        self.report.rows.push(Row::new(RowKind::Section, format!("section:{key}"), label).with_level(level));
        let row_count = self.report.rows.len();
        let total = write_rows(self);
        if self.report.rows.len() == row_count {
            self.report.rows.pop();
        } else {
            self.write_row(Row::new(RowKind::Subtotal, format!("total:{key}"), total_label).with_level(level), &total);
        }
        total
    }

    fn write_line_tree(&mut self, index: usize, level: u8) -> Amounts {
        let line = &self.books.lines[index];
        if !self.has_descendant_amounts(index) {
            return self.write_line(index, level);
        }
        self.write_keyed_group(&line.get_key(), &line.get_label(), &format!("Total {}", line.name), level, |writer| {
            let child_level = level.saturating_add(1);
            let own_amounts = writer.write_line(index, child_level);
            (line.child_indexes.iter())
                .fold(own_amounts, |total, child| &total + &writer.write_line_tree(*child, child_level))
        })
    }

    fn has_descendant_amounts(&self, index: usize) -> bool {
        (self.books.lines[index].child_indexes.iter())
            .any(|child| !self.line_amounts[*child].is_zero() || self.has_descendant_amounts(*child))
    }

    fn write_line(&mut self, index: usize, level: u8) -> Amounts {
        let (line, amounts) = (&self.books.lines[index], self.line_amounts[index].clone());
        if !amounts.is_zero() {
            let row = Row::new(RowKind::Detail, line.get_key(), line.get_label()).with_level(level);
            self.write_row(row.with_drill_down(self.books.get_line_drill_down(line)), &amounts);
        }
        amounts
    }

    pub fn write_row(&mut self, mut row: Row, amounts: &Amounts) {
        let omits_zeros = self.omits_zeros && row.kind != RowKind::Total;
        for (key, amount) in self.column_keys.iter().zip(&amounts.0) {
            if !(omits_zeros && amount.is_zero()) {
                row = row.with_value(key.clone(), *amount);
            }
        }
        if let Some((main_index, prior_index)) = self.compared_indexes {
            let (amount, prior_amount) = (amounts.0[main_index], amounts.0[prior_index]);
            row = row
                .with_value("change", amount - prior_amount)
                .with_optional_value("changePercent", calculate_change_percent(amount, prior_amount));
        }
        self.report.rows.push(row);
    }
}
