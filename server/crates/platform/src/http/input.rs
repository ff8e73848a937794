//! Validated request values. Each parses from a JSON or query string and dereferences to its plain value.

use std::{ops::Deref, str::FromStr};

use chrono::{Datelike, NaiveDate};
use ledgerspan_domain::calendar::SUPPORTED_YEARS;
use rust_decimal::Decimal;
use serde::{Deserialize, Deserializer};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};

macro_rules! define_input {
    ($(#[$attribute:meta])* $name:ident($inner:ty) = $parse:expr) => {
        $(#[$attribute])*
        #[derive(Clone, Debug, PartialEq, Deserialize, ToSchema)]
        #[serde(try_from = "String")]
        #[schema(value_type = String)]
        pub struct $name($inner);

        impl FromStr for $name {
            type Err = String;

            fn from_str(text: &str) -> Result<Self, String> {
                $parse(text).map(Self)
            }
        }

        impl TryFrom<String> for $name {
            type Error = String;

            fn try_from(text: String) -> Result<Self, String> {
                text.parse()
            }
        }

        impl Deref for $name {
            type Target = $inner;

            fn deref(&self) -> &$inner {
                &self.0
            }
        }

        impl From<$name> for $inner {
            fn from(input: $name) -> Self {
                input.0
            }
        }
    };
}

define_input!(
    /// A signed decimal string of up to 13 digits, with no more decimals than its currency has.
    #[derive(Copy)]
    Amount(Decimal) = |text| parse_decimal(text, 13, 4)
);
define_input!(
    /// A signed quantity or unit price: a decimal string of up to 12 digits and 6 decimals.
    #[derive(Copy)]
    Quantity(Decimal) = |text| parse_decimal(text, 12, 6)
);
define_input!(
    /// A positive exchange rate: a decimal string of up to 8 digits and 10 decimals.
    #[derive(Copy)]
    Rate(Decimal) = parse_rate
);
define_input!(
    /// A date as `YYYY-MM-DD`, from 1900 to 2199.
    #[derive(Copy)]
    AccountingDate(NaiveDate) = parse_date
);
define_input!(
    /// One line of 1 to 200 characters.
    Name(String) = |text| parse_line(text, 200)
);
define_input!(
    /// One line of 1 to 40 characters.
    Code(String) = |text| parse_line(text, 40)
);
define_input!(
    /// Free text of up to 2,000 characters, which may be empty.
    Memo(String) = |text| parse_text(text, 2000)
);
define_input!(
    /// An e-mail address, stored in lower case.
    EmailAddress(String) = parse_email_address
);

/// For a service that builds another's request from stored values.
pub fn parse_input<T: FromStr<Err = String>>(value: impl ToString) -> ApiResult<T> {
    value.to_string().parse().map_err(ApiError::invalid)
}

/// For an `Option<Option<T>>` field of a PATCH body, with `#[serde(default)]`: absent keeps the value, `null` clears it.
pub fn deserialize_present<'de, T: Deserialize<'de>, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<T>, D::Error> {
    T::deserialize(deserializer).map(Some)
}

/// Stricter than `Decimal::from_str`, which accepts exponents and underscores and rounds extra decimals.
fn parse_decimal(text: &str, max_digit_count: usize, max_decimal_count: usize) -> Result<Decimal, String> {
    let unsigned = text.strip_prefix('-').unwrap_or(text);
    let (integer, fraction) = unsigned.split_once('.').unwrap_or((unsigned, "0"));
    let is_digits = |part: &str| !part.is_empty() && part.bytes().all(|byte| byte.is_ascii_digit());
    if !is_digits(integer) || !is_digits(fraction) {
        return Err("Enter a number such as 1250.50.".to_owned());
    }
    if fraction.trim_end_matches('0').len() > max_decimal_count {
        return Err(format!("Use at most {max_decimal_count} decimals."));
    }
    let too_large = || format!("Use at most {max_digit_count} digits before the decimal point.");
    if integer.trim_start_matches('0').len() > max_digit_count {
        return Err(too_large());
    }
    text.parse::<Decimal>().map(|value| value.normalize()).map_err(|_| too_large())
}

fn parse_rate(text: &str) -> Result<Decimal, String> {
    let rate = parse_decimal(text, 8, 10)?;
    if rate > Decimal::ZERO { Ok(rate) } else { Err("Enter a rate above zero.".to_owned()) }
}

fn parse_date(text: &str) -> Result<NaiveDate, String> {
    let date = text.parse().ok().filter(|date: &NaiveDate| SUPPORTED_YEARS.contains(&date.year()));
    date.ok_or_else(|| format!("Enter a date between {} and {}.", SUPPORTED_YEARS.start(), SUPPORTED_YEARS.end()))
}

fn parse_text(text: &str, max_length: usize) -> Result<String, String> {
    let text = text.trim();
    if text.contains('\0') {
        return Err("Remove the null character.".to_owned());
    }
    if text.chars().count() > max_length {
        return Err(format!("Use at most {max_length} characters."));
    }
    Ok(text.to_owned())
}

fn parse_line(text: &str, max_length: usize) -> Result<String, String> {
    let line = parse_text(text, max_length)?;
    if line.is_empty() {
        return Err("Fill in this field.".to_owned());
    }
    if line.contains(char::is_control) {
        return Err("Use a single line of text.".to_owned());
    }
    Ok(line)
}

fn parse_email_address(text: &str) -> Result<String, String> {
    let address = parse_line(text, 254)?.to_lowercase();
    match address.parse::<lettre::Address>() {
        Ok(parsed) if parsed.domain().contains('.') => Ok(address),
        _ => Err("Enter an e-mail address such as name@example.com.".to_owned()),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn amount_rejects_a_json_number() {
        assert!(serde_json::from_str::<Amount>("10.5").is_err());
    }

    #[test]
    fn amount_rejects_other_number_notations() {
        for text in ["1e3", "1_000", "1,000", "+1", ".5", "5.", "", "-"] {
            assert!(text.parse::<Amount>().is_err(), "text={text}");
        }
    }

    #[test]
    fn amount_rejects_decimals_that_would_be_rounded() {
        assert_eq!("1.00001".parse::<Amount>(), Err("Use at most 4 decimals.".to_owned()));
    }

    #[test]
    fn amount_rejects_fourteen_digits() {
        assert!("10000000000000".parse::<Amount>().is_err());
    }

    #[test]
    fn rate_rejects_zero() {
        assert!("0.00".parse::<Rate>().is_err());
    }

    #[test]
    fn accounting_date_rejects_a_two_digit_year() {
        assert!("26-03-01".parse::<AccountingDate>().is_err());
    }

    #[test]
    fn name_rejects_a_line_break() {
        assert!("Acme\nInc.".parse::<Name>().is_err());
    }

    #[test]
    fn email_address_is_lower_cased() {
        assert_eq!(*" Ada@Example.com".parse::<EmailAddress>().unwrap(), "ada@example.com");
    }
}
