//! Decides the date order and decimal separator of each column, or asks the user.

use ledgerspan_domain::{
    calendar::format_date,
    currency::group_digits,
    parsing::{
        date::{DateOrder, parse_date},
        inference::{Inference, infer_format},
        number::{DecimalSeparator, parse_number},
    },
};

use super::{ImportQuestion, ImportQuestionOption, ReadOptions, Refusal, Table, ValueType, grid::CellType};

/// One of several ways to spell a kind of value.
trait Format: Copy + PartialEq + 'static {
    const CANDIDATES: &[Self];
    const PARAMETER: &str;
    const PROMPT: &str;
    type Value: PartialEq;

    fn applies_to(value_type: ValueType) -> bool;
    fn parse(text: &str, format: Self) -> Option<Self::Value>;
    /// The parameter's value and the option's label.
    fn describe(self) -> (&'static str, &'static str);
    fn format_value(value: Self::Value) -> String;
}

impl Format for DateOrder {
    const CANDIDATES: &[Self] = &Self::ALL;
    const PARAMETER: &str = "dateOrder";
    const PROMPT: &str = "Which comes first in these dates?";
    type Value = chrono::NaiveDate;

    fn applies_to(value_type: ValueType) -> bool {
        value_type == ValueType::Date
    }

    fn parse(text: &str, order: Self) -> Option<Self::Value> {
        parse_date(text, order)
    }

    fn describe(self) -> (&'static str, &'static str) {
        match self {
            Self::DayFirst => ("dmy", "Day first"),
            Self::MonthFirst => ("mdy", "Month first"),
            Self::YearFirst => ("ymd", "Year first"),
        }
    }

    fn format_value(date: Self::Value) -> String {
        format_date(date)
    }
}

impl Format for DecimalSeparator {
    const CANDIDATES: &[Self] = &Self::ALL;
    const PARAMETER: &str = "decimalSeparator";
    const PROMPT: &str = "Which mark starts the decimals?";
    type Value = rust_decimal::Decimal;

    fn applies_to(value_type: ValueType) -> bool {
        value_type.is_numeric()
    }

    fn parse(text: &str, separator: Self) -> Option<Self::Value> {
        parse_number(text, separator).map(|number| number.value)
    }

    fn describe(self) -> (&'static str, &'static str) {
        match self {
            Self::Point => ("point", "The point"),
            Self::Comma => ("comma", "The comma"),
        }
    }

    /// Shows at least two decimals, and never three, so that a reading is not itself ambiguous.
    fn format_value(mut value: Self::Value) -> String {
        value.rescale(if value.scale() <= 2 { 2 } else { value.scale().max(4) });
        group_digits(value)
    }
}

pub fn decide_formats(table: &mut Table, options: &ReadOptions) -> Result<(), Refusal> {
    let date_orders = decide_format(table, options.date_order);
    let separators = decide_format(table, options.decimal_separator);
    let (date_orders, separators) = match (date_orders, separators) {
        (Ok(date_orders), Ok(separators)) => (date_orders, separators),
        (date_orders, separators) => {
            return Err(Refusal::Questions(date_orders.err().into_iter().chain(separators.err()).collect()));
        }
    };
    for index in 0..table.columns.len() {
        let has_float_codes = table.columns[index].value_type() == Some(ValueType::Code)
            && list_texts(table, index).all(|text| text.strip_suffix(".0").is_some_and(|n| n.parse::<u64>().is_ok()));
        let column = &mut table.columns[index];
        column.date_order = date_orders[index];
        column.decimal_separator = separators[index];
        column.has_float_codes = has_float_codes;
    }
    Ok(())
}

/// Returns a format for each column. An ambiguous column follows the other columns when those agree.
fn decide_format<F: Format>(table: &Table, chosen_format: Option<F>) -> Result<Vec<F>, ImportQuestion> {
    if let Some(format) = chosen_format {
        return Ok(vec![format; table.columns.len()]);
    }
    let infer_column = |index: usize| match table.columns[index].value_type() {
        Some(value_type) if F::applies_to(value_type) => {
            infer_format(F::CANDIDATES, list_texts(table, index), F::parse)
        }
        _ => Inference::Indifferent,
    };
    let inferences: Vec<Inference<F>> = (0..table.columns.len()).map(infer_column).collect();
    let used_formats: Vec<F> =
        F::CANDIDATES.iter().copied().filter(|format| inferences.contains(&Inference::Decided(*format))).collect();

    let resolve_column = |(index, inference): (usize, Inference<F>)| match (inference, used_formats.as_slice()) {
        (Inference::Decided(format), _) => Ok(format),
        (Inference::Indifferent, _) => Ok(F::CANDIDATES[0]),
        (Inference::Ambiguous { formats, .. }, [format]) if formats.contains(format) => Ok(*format),
        (Inference::Ambiguous { formats, examples }, _) => {
            Err(build_question(&table.columns[index].name, &formats, &examples))
        }
    };
    inferences.into_iter().enumerate().map(resolve_column).collect()
}

fn list_texts(table: &Table, column_index: usize) -> impl Iterator<Item = &str> + Clone {
    let cells = table.data_row_indexes.iter().filter_map(move |row| table.grid.get_row(*row).get_cell(column_index));
    cells.filter(|cell| cell.cell_type == CellType::Text).map(|cell| cell.text)
}

fn build_question<F: Format>(column_name: &str, formats: &[F], examples: &[&str]) -> ImportQuestion {
    let build_option = |format: &F| {
        let (value, label) = format.describe();
        let read_example = |text: &&str| F::parse(text, *format).map_or_else(|| "Not valid".into(), F::format_value);
        ImportQuestionOption {
            value: value.into(),
            label: label.into(),
            readings: examples.iter().map(read_example).collect(),
        }
    };
    ImportQuestion {
        parameter: F::PARAMETER,
        prompt: F::PROMPT.into(),
        explanation: format!("In the “{column_name}” column, {} can be read in more than one way.", examples[0]),
        examples: examples.iter().map(|text| (*text).to_owned()).collect(),
        options: formats.iter().map(build_option).collect(),
    }
}
