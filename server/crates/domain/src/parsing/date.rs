//! Dates in digits or with a month name in English, German, French, Spanish or Dutch.

use chrono::{Datelike, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::text::{fold_typography, normalize_keyword};
use crate::calendar::{Month, SUPPORTED_YEARS};

/// A two-digit year from this value up is in the 1900s.
const CENTURY_PIVOT: i32 = 70;

const MONTH_NAMES: [&[&str]; 12] = [
    &["january", "januar", "janner", "janvier", "enero", "januari"],
    &["february", "februar", "fevrier", "febrero", "februari"],
    &["march", "marz", "maerz", "mrz", "mars", "marzo", "maart", "mrt"],
    &["april", "avril", "abril"],
    &["may", "mai", "mayo", "mei"],
    &["june", "juni", "juin", "junio"],
    &["july", "juli", "juillet", "julio"],
    &["august", "aout", "agosto", "augustus"],
    &["september", "septembre", "septiembre"],
    &["october", "oktober", "octobre", "octubre"],
    &["november", "novembre", "noviembre"],
    &["december", "dezember", "decembre", "diciembre"],
];

const WEEKDAY_NAMES: [&str; 7] = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"];

/// How to read a date such as `01/02/03`. A leading four-digit year or a month name needs no order.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub enum DateOrder {
    #[serde(rename = "dmy")]
    DayFirst,
    #[serde(rename = "mdy")]
    MonthFirst,
    #[serde(rename = "ymd")]
    YearFirst,
}

impl DateOrder {
    pub const ALL: [Self; 3] = [Self::DayFirst, Self::MonthFirst, Self::YearFirst];
}

/// Reads the date as written. A time and a time zone after it are ignored, since accounting dates have neither.
pub fn parse_date(text: &str, order: DateOrder) -> Option<NaiveDate> {
    let text = fold_typography(text);
    let tokens = split_tokens(strip_time(&text));
    let tokens: Vec<&str> = tokens.into_iter().filter(|token| !is_filler_word(token)).collect();
    let (year, month, day) = match (tokens.as_slice(), order) {
        (&[digits], _) if digits.len() == 8 && digits.is_ascii() => (&digits[..4], &digits[4..6], &digits[6..]),
        (&[month, day, year], _) if is_word(month) => (year, month, day),
        (&[year, month, day], _) if year.len() == 4 => (year, month, day),
        (&[day, month, year], _) if is_word(month) => (year, month, day),
        (&[day, month, year], DateOrder::DayFirst) => (year, month, day),
        (&[month, day, year], DateOrder::MonthFirst) => (year, month, day),
        (&[year, month, day], DateOrder::YearFirst) => (year, month, day),
        _ => return None,
    };
    let month_number = if is_word(month) { parse_month_name(month)? } else { month.parse().ok()? };
    NaiveDate::from_ymd_opt(parse_year(year)?, month_number, day.parse().ok()?)
        .filter(|date| SUPPORTED_YEARS.contains(&date.year()))
}

/// Reads a month with its year and no day: `2026-03`, `3/2026`, `Mar 2026` or `Mar-26`.
pub fn parse_month(text: &str) -> Option<Month> {
    let text = fold_typography(text);
    let (year, month) = match split_tokens(&text)[..] {
        [month, year] if is_word(month) => (year, month),
        [year, month] if year.len() == 4 => (year, month),
        [month, year] if year.len() == 4 => (year, month),
        _ => return None,
    };
    let month_number = if is_word(month) { parse_month_name(month)? } else { month.parse().ok()? };
    format!("{}-{month_number:02}", parse_year(year)?).parse().ok()
}

/// The month, 1 to 12, that `text` names in full or by at least its first three letters.
pub fn parse_month_name(text: &str) -> Option<u32> {
    let keyword = normalize_keyword(text);
    let mut matches = (1..).zip(MONTH_NAMES).filter(|(_, names)| names.iter().any(|name| name.starts_with(&keyword)));
    let (month_number, _) = matches.next()?;
    (keyword.len() >= 3 && matches.next().is_none()).then_some(month_number)
}

fn strip_time(text: &str) -> &str {
    match text.split_once(':') {
        Some((date_and_hour, _)) => {
            date_and_hour.trim_end_matches(|character: char| character.is_ascii_digit()).trim_end_matches('T')
        }
        None => text,
    }
}

/// Splits into runs of digits and runs of letters.
fn split_tokens(text: &str) -> Vec<&str> {
    let mut tokens = Vec::with_capacity(4);
    let mut rest = text;
    while let Some(start) = rest.find(char::is_alphanumeric) {
        rest = &rest[start..];
        let is_same_class = if is_word(rest) { char::is_alphabetic } else { char::is_numeric };
        let (token, remainder) = rest.split_at(rest.find(|character| !is_same_class(character)).unwrap_or(rest.len()));
        tokens.push(token);
        rest = remainder;
    }
    tokens
}

fn is_word(token: &str) -> bool {
    token.starts_with(char::is_alphabetic)
}

fn is_filler_word(token: &str) -> bool {
    if !is_word(token) {
        return false;
    }
    let word = token.to_lowercase();
    ["st", "nd", "rd", "th", "er", "of", "de", "年", "月", "日"].contains(&word.as_str())
        || (word.len() >= 3 && WEEKDAY_NAMES.iter().any(|name| name.starts_with(&word)))
}

fn parse_year(text: &str) -> Option<i32> {
    let year: i32 = text.parse().ok()?;
    match text.len() {
        4 => Some(year),
        2 if year >= CENTURY_PIVOT => Some(1900 + year),
        2 => Some(2000 + year),
        _ => None,
    }
}

#[cfg(test)]
mod tests {
    use chrono::Days;
    use proptest::prelude::*;

    use super::{DateOrder::*, *};

    #[test]
    fn a_month_name_or_leading_year_overrides_the_order() {
        let spellings = [
            "2026-03-04",
            "20260304",
            "2026年3月4日",
            "4-Mar-26",
            "04MAR2026",
            "Wednesday, March 4th, 2026",
            "4. März 2026",
            "4 de marzo de 2026",
        ];
        for text in spellings {
            assert_eq!(parse_date(text, MonthFirst), NaiveDate::from_ymd_opt(2026, 3, 4), "{text}");
        }
    }

    #[test]
    fn a_time_does_not_move_the_date() {
        for text in ["2026-03-04T23:30:00-08:00", "3/4/2026 11:30 PM"] {
            assert_eq!(parse_date(text, MonthFirst), NaiveDate::from_ymd_opt(2026, 3, 4), "{text}");
        }
    }

    #[test]
    fn rejects_text_that_is_not_a_whole_valid_date() {
        for text in ["", "30/02/2026", "March 2026", "46085", "4/3/226", "4 jui 2026", "0001-01-01", "1/2/2026/4"] {
            assert_eq!(parse_date(text, DayFirst), None, "{text}");
        }
    }

    proptest! {
        #![proptest_config(crate::testing::create_proptest_config())]

        #[test]
        fn any_parsed_date_reads_back_from_its_iso_form(text in "([0-9]{1,9}|Mär|sept|st|T|\\PC)([-/., :]{0,2}([0-9]{1,4}|jan|\\PC)){0,4}") {
            for date in [DayFirst, MonthFirst, YearFirst].into_iter().filter_map(|order| parse_date(&text, order)) {
                prop_assert_eq!(parse_date(&date.to_string(), DayFirst), Some(date));
            }
        }

        #[test]
        fn a_formatted_date_reads_back(
            day_count in 0_u64..36_000,
            (pattern, order) in prop::sample::select(vec![
                ("%d/%m/%Y", DayFirst), ("%-d.%-m.%y", DayFirst), ("%-m/%-d/%Y", MonthFirst), ("%m-%d-%y", MonthFirst),
                ("%y/%m/%d", YearFirst), ("%Y/%m/%d", DayFirst), ("%-d %b %Y", MonthFirst), ("%a %B %-d, %Y", DayFirst),
            ]),
        ) {
            let date = NaiveDate::from_ymd_opt(1970, 1, 1).unwrap() + Days::new(day_count);
            prop_assert_eq!(parse_date(&date.format(pattern).to_string(), order), Some(date));
        }

        #[test]
        fn arbitrary_text_never_panics(text in "[-/.: 0-9Tmaré年١Ⅷ]{0,24}") {
            parse_date(&text, DayFirst);
        }
    }
}
