//! Decides which of several formats a column is written in.

const MAX_EXAMPLE_COUNT: usize = 3;

#[derive(Debug, PartialEq)]
pub enum Inference<'a, F> {
    /// This format reads more of the values than any other.
    Decided(F),
    /// No value depends on the format.
    Indifferent,
    /// `formats` read equally many values, and disagree on each of `examples`.
    Ambiguous { formats: Vec<F>, examples: Vec<&'a str> },
}

/// Compares `formats` on all of `values`. `parse` returns `None` for a value that is invalid in a format.
pub fn infer_format<'a, F: Copy, V: PartialEq>(
    formats: &[F],
    values: impl Iterator<Item = &'a str> + Clone,
    parse: impl Fn(&str, F) -> Option<V>,
) -> Inference<'a, F> {
    let count_valid = |format: F| values.clone().filter(|value| parse(value, format).is_some()).count();
    let valid_counts: Vec<usize> = formats.iter().map(|format| count_valid(*format)).collect();
    let best_count = valid_counts.iter().max();
    let best_formats: Vec<F> =
        formats.iter().zip(&valid_counts).filter(|(_, count)| Some(*count) == best_count).map(|(f, _)| *f).collect();

    let mut examples: Vec<&str> = Vec::new();
    if let [first_format, other_formats @ ..] = best_formats.as_slice() {
        let is_disputed =
            |value: &&str| other_formats.iter().any(|format| parse(value, *format) != parse(value, *first_format));
        for value in values.filter(is_disputed) {
            if !examples.contains(&value) {
                examples.push(value);
            }
            if examples.len() == MAX_EXAMPLE_COUNT {
                break;
            }
        }
    }

    if !examples.is_empty() {
        Inference::Ambiguous { formats: best_formats, examples }
    } else if best_formats.len() < formats.len() {
        Inference::Decided(best_formats[0])
    } else {
        Inference::Indifferent
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::parsing::{
        date::{DateOrder, parse_date},
        number::{DecimalSeparator, parse_number},
    };

    fn infer_date_order<'a>(values: &[&'a str]) -> Inference<'a, DateOrder> {
        infer_format(&DateOrder::ALL, values.iter().copied(), parse_date)
    }

    fn infer_separator<'a>(values: &[&'a str]) -> Inference<'a, DecimalSeparator> {
        infer_format(&DecimalSeparator::ALL, values.iter().copied(), parse_number)
    }

    #[test]
    fn one_day_above_twelve_decides_the_date_order() {
        assert_eq!(infer_date_order(&["01/02/2026", "01/13/2026"]), Inference::Decided(DateOrder::MonthFirst));
    }

    #[test]
    fn days_up_to_twelve_leave_the_date_order_ambiguous() {
        assert_eq!(
            infer_date_order(&["01/01/2026", "01/02/2026", "01/02/2026"]),
            Inference::Ambiguous {
                formats: vec![DateOrder::DayFirst, DateOrder::MonthFirst],
                examples: vec!["01/02/2026"]
            }
        );
    }

    #[test]
    fn iso_dates_need_no_date_order() {
        assert_eq!(infer_date_order(&["2026-01-02"]), Inference::Indifferent);
    }

    #[test]
    fn two_decimals_decide_the_separator() {
        assert_eq!(infer_separator(&["1.234", "12,50"]), Inference::Decided(DecimalSeparator::Comma));
    }

    #[test]
    fn three_digits_after_the_mark_leave_the_separator_ambiguous() {
        assert!(matches!(infer_separator(&["1.234", "12"]), Inference::Ambiguous { .. }));
    }

    #[test]
    fn a_value_invalid_in_every_format_decides_nothing() {
        assert_eq!(infer_separator(&["12", "twelve"]), Inference::Indifferent);
    }
}
