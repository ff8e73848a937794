//! Numbers with thousands marks, a decimal point or comma, accounting signs and currency marks.

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::text::fold_typography;
use crate::currency::Currency;

const CURRENCY_SYMBOLS: &str = "$€£¥₹₩₪₺₽₱฿₫₴₦";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum DecimalSeparator {
    Point,
    Comma,
}

impl DecimalSeparator {
    pub const ALL: [Self; 2] = [Self::Point, Self::Comma];

    fn to_char(self) -> char {
        match self {
            Self::Point => '.',
            Self::Comma => ',',
        }
    }
}

/// The currency that a number names beside its digits.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum CurrencyMark {
    Code(Currency),
    Symbol(char),
}

impl CurrencyMark {
    /// A symbol can stand for several currencies, as `$` does.
    pub fn can_mean(self, currency: Currency) -> bool {
        match self {
            Self::Code(code) => code == currency,
            Self::Symbol(symbol) => iso_currency::Currency::from_code(currency.code())
                .is_some_and(|currency| currency.symbol().symbol.contains(symbol)),
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct ParsedNumber {
    pub value: Decimal,
    pub currency_mark: Option<CurrencyMark>,
}

/// Reads `1,234.50`, `1 234,5`, `(12.00)`, `12.00-`, `-$12`, `12 EUR` and `1.2E+3`. Never rounds.
pub fn parse_number(text: &str, separator: DecimalSeparator) -> Option<ParsedNumber> {
    let text = fold_typography(text);
    // The sign stands on either side of the currency mark: `-$12` and `$-12`.
    let (text, has_outer_minus) = strip_sign(text.trim());
    let (text, currency_mark) = strip_currency_mark(text);
    let (text, has_inner_minus) = if currency_mark.is_some() { strip_sign(text) } else { (text, false) };
    if has_outer_minus && has_inner_minus {
        return None;
    }
    // Accounting number formats show zero as a dash.
    let magnitude = if text == "-" { Decimal::ZERO } else { parse_magnitude(text, separator)? };
    let is_negative = (has_outer_minus || has_inner_minus) && !magnitude.is_zero();
    Some(ParsedNumber { value: if is_negative { -magnitude } else { magnitude }, currency_mark })
}

fn strip_sign(text: &str) -> (&str, bool) {
    let negated_text = text
        .strip_prefix('(')
        .and_then(|rest| rest.strip_suffix(')'))
        .or_else(|| text.strip_prefix('-'))
        .or_else(|| text.strip_suffix('-'))
        .filter(|rest| rest.contains(|character: char| character.is_ascii_digit()));
    match negated_text {
        Some(rest) => (rest.trim(), true),
        None => (text.strip_prefix('+').unwrap_or(text).trim(), false),
    }
}

fn strip_currency_mark(text: &str) -> (&str, Option<CurrencyMark>) {
    let is_mark_character = |character: char| character.is_ascii_uppercase() || CURRENCY_SYMBOLS.contains(character);
    let after_prefix = text.trim_start_matches(is_mark_character);
    let (rest, mark_text) = if after_prefix.len() < text.len() {
        (after_prefix, &text[..text.len() - after_prefix.len()])
    } else {
        text.split_at(text.trim_end_matches(is_mark_character).len())
    };
    let mark = match mark_text.parse::<char>() {
        Ok(symbol) => CURRENCY_SYMBOLS.contains(symbol).then_some(CurrencyMark::Symbol(symbol)),
        Err(_) if mark_text.is_empty() => None,
        Err(_) => mark_text.parse().ok().map(CurrencyMark::Code),
    };
    if mark.is_some() { (rest.trim(), mark) } else { (text, None) }
}

fn parse_magnitude(text: &str, separator: DecimalSeparator) -> Option<Decimal> {
    let (mantissa, exponent) = match text.split_once(['e', 'E']) {
        Some((mantissa, exponent)) => (mantissa, Some(exponent.parse::<i8>().ok()?)),
        None => (text, None),
    };
    let (integer, fraction) = mantissa.split_once(separator.to_char()).unwrap_or((mantissa, ""));
    if !is_digits(fraction) || (integer.is_empty() && fraction.is_empty()) {
        return None;
    }
    let integer = if is_digits(integer) {
        integer.to_owned()
    } else if exponent.is_none() {
        remove_thousands_marks(integer)?
    } else {
        return None;
    };
    let plain_text = format!("0{integer}.{fraction}0");
    let value = Decimal::from_str_exact(&plain_text).ok()?.normalize();
    match exponent {
        Some(exponent) => Decimal::from_scientific(&format!("{value}e{exponent}")).ok().map(|value| value.normalize()),
        None => Some(value),
    }
}

/// Accepts groups of three digits, and the Indian `12,34,567`.
pub fn remove_thousands_marks(integer: &str) -> Option<String> {
    let mark = integer.chars().find(|character| !character.is_ascii_digit()).filter(|mark| ",. '".contains(*mark))?;
    let groups: Vec<&str> = integer.split(mark).collect();
    let [first_group, middle_groups @ .., last_group] = groups.as_slice() else { return None };
    let has_middle_length = |length| middle_groups.iter().all(|group| group.len() == length);
    let is_valid = groups.iter().all(|group| is_digits(group))
        && (1..=3).contains(&first_group.len())
        && !first_group.starts_with('0')
        && (has_middle_length(3) || (mark == ',' && has_middle_length(2)))
        && last_group.len() == 3;
    is_valid.then(|| groups.concat())
}

fn is_digits(text: &str) -> bool {
    text.bytes().all(|byte| byte.is_ascii_digit())
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use rust_decimal::dec;

    use super::{DecimalSeparator::*, *};
    use crate::currency::group_digits;

    fn parse_value(text: &str, separator: DecimalSeparator) -> Option<Decimal> {
        parse_number(text, separator).map(|number| number.value)
    }

    #[test]
    fn reads_every_spelling_of_a_negative_amount() {
        for text in ["-1,234.50", "(1,234.50)", "1234.5-", "−1 234.50", "-$1,234.50", "$(1'234.50)", "-1234.5 USD"] {
            assert_eq!(parse_value(text, Point), Some(dec!(-1234.5)), "{text}");
        }
    }

    #[test]
    fn reads_exponent_notation() {
        assert_eq!(parse_value("3.392E+01", Point), Some(dec!(33.92)));
    }

    #[test]
    fn reads_full_width_digits() {
        assert_eq!(parse_value("３３．９２", Point), Some(dec!(33.92)));
    }

    #[test]
    fn reads_indian_grouping() {
        assert_eq!(parse_value("12,34,567.50", Point), Some(dec!(1234567.5)));
    }

    #[test]
    fn reads_a_dash_as_zero() {
        assert_eq!(parse_value("$ -", Point), Some(Decimal::ZERO));
    }

    #[test]
    fn rejects_a_thousands_mark_in_the_wrong_position() {
        for text in ["12,50", "0,833", "1234,567", "1,234 567"] {
            assert_eq!(parse_value(text, Point), None, "{text}");
        }
    }

    #[test]
    fn rejects_text_that_is_not_one_number() {
        for text in ["", ".", "NaN", "inf", "#REF!", "about 5", "5 CR", "--5", "-$-5", "1.2.3", "5%", "1e99", "1_000"] {
            assert_eq!(parse_value(text, Point), None, "{text}");
        }
    }

    #[test]
    fn a_symbol_cannot_mean_another_currency() {
        let mark = parse_number("12,50 €", Comma).unwrap().currency_mark.unwrap();
        assert!(mark.can_mean(Currency::EUR));
        assert!(!mark.can_mean(Currency::USD));
    }

    proptest! {
        #![proptest_config(crate::testing::create_proptest_config())]

        #[test]
        fn any_text_with_no_digit_is_not_a_nonzero_number(text in "[-+−(),.' €$%eE\\PN]{0,12}") {
            prop_assert!(parse_number(&text, Point).is_none_or(|number| number.value.is_zero()));
        }

        #[test]
        fn any_parsed_number_reads_back_from_its_plain_form(text in "[-(€]?[0-9,. ’]{1,40}([eE]-?[0-9]{1,4})?[-)é]?") {
            if let Some(number) = parse_number(&text, Point).or(parse_number(&text, Comma)) {
                prop_assert_eq!(parse_number(&number.value.to_string(), Point).map(|plain| plain.value), Some(number.value));
            }
        }

        #[test]
        fn a_formatted_number_reads_back(
            mantissa in -999_999_999_999_i64..999_999_999_999,
            scale in 0_u32..7,
            (separator, thousands_mark) in prop::sample::select(vec![
                (Point, ""), (Point, ","), (Point, "’"), (Comma, ""), (Comma, "."), (Comma, "\u{a0}"),
            ]),
        ) {
            let value = Decimal::new(mantissa, scale);
            let text = group_digits(value)
                .replace(',', "_")
                .replace('.', &separator.to_char().to_string())
                .replace('_', thousands_mark);
            prop_assert_eq!(parse_value(&text, separator), Some(value));
        }

        #[test]
        fn arbitrary_text_never_panics(text in "[-+()$€EUR 0-9.,'eé１]{0,40}") {
            parse_number(&text, Comma);
        }
    }
}
