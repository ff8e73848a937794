//! A snapshot's values in users' words.

use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use ledgerspan_domain::{
    calendar::{Month, format_date},
    currency::{Currency, group_digits},
};
use ledgerspan_platform::access::{BuiltInRole, Permission};
use rust_decimal::Decimal;
use serde_json::Value;
use uuid::Uuid;

pub const UNKNOWN_PERSON: &str = "A former member";

const ACRONYMS: &[&str] = &["cogs", "fifo", "fx", "id", "ocr", "po", "sku", "url", "vat"];
/// A field whose name ends in one of these holds what someone typed, even if it looks like a number or an enum value.
const TEXT_WORDS: &[&str] = &[
    "address",
    "code",
    "comment",
    "description",
    "email",
    "label",
    "mask",
    "memo",
    "merchant",
    "message",
    "name",
    "names",
    "note",
    "notes",
    "number",
    "phone",
    "purpose",
    "reason",
    "reference",
    "SKU",
    "title",
    "vendor",
    "year",
];
const QUANTITY_WORDS: &[&str] = &["hours", "percent", "qty", "quantity"];
const MIN_AMOUNT_SCALE: u32 = 2;

/// The event whose snapshots are being read.
pub struct Context<'a> {
    pub names: &'a HashMap<Uuid, String>,
    pub time_zone: Tz,
    pub at: DateTime<Utc>,
    pub user_id: Option<Uuid>,
    pub record_id: Uuid,
}

/// A person or another record, as opposed to a line item or a group of fields.
pub fn is_reference(value: &Value) -> bool {
    let Some(fields) = value.as_object() else { return false };
    let is_person = fields.len() == 1 && fields.contains_key("userId");
    is_person
        || (fields.contains_key("name") && fields.keys().all(|key| ["id", "code", "name"].contains(&key.as_str())))
}

/// Formats a scalar or a reference. Returns `None` for an empty value and for an ID that has no name.
pub fn format_value(key: &str, value: &Value, context: &Context) -> Option<String> {
    let last_word = separate_words(key).split_whitespace().next_back().map(spell_word).unwrap_or_default();
    match value {
        Value::Bool(is_set) => Some(if *is_set { "Yes" } else { "No" }.to_owned()),
        Value::Number(number) => Some(format_number(&last_word, number)),
        Value::String(text) if text.is_empty() => None,
        Value::String(text) if TEXT_WORDS.contains(&last_word.as_str()) => Some(text.clone()),
        Value::String(text) => match parse_id(value) {
            Some(id) => context.names.get(&id).cloned(),
            // Such as a tax ID.
            None if last_word == "ID" => Some(text.clone()),
            None => Some(format_typed_text(&last_word, value, context).unwrap_or_else(|| text.clone())),
        },
        Value::Object(fields) => match (fields.get("userId").and_then(parse_id), value["code"].as_str()) {
            (Some(user_id), _) => Some(context.names.get(&user_id).map_or(UNKNOWN_PERSON, String::as_str).to_owned()),
            (None, Some(code)) => Some(format!("{code} {}", value["name"].as_str()?)),
            (None, None) => value["name"].as_str().map(str::to_owned),
        },
        Value::Null | Value::Array(_) => None,
    }
}

fn format_number(last_word: &str, number: &serde_json::Number) -> String {
    let month = number.as_u64().and_then(|number| chrono::Month::try_from(u8::try_from(number).ok()?).ok());
    match (last_word, month, number.as_i64()) {
        ("month", Some(month), _) => month.name().to_owned(),
        ("count", _, Some(count)) => group_digits(count.into()),
        _ => number.to_string(),
    }
}

/// Recognizes the types that JSON carries as strings.
fn format_typed_text(last_word: &str, value: &Value, context: &Context) -> Option<String> {
    let text = value.as_str()?;
    if let Some(number) = parse_decimal(value) {
        return Some(format_decimal(last_word, number));
    }
    if let Some(time) = parse_time(value) {
        return Some(format_time(time, context.time_zone));
    }
    if let Ok(date) = text.parse::<NaiveDate>() {
        return Some(format_date(date));
    }
    if let Ok(month) = text.parse::<Month>() {
        return Some(month.format_name());
    }
    if let Some(permission) = Permission::ALL.iter().find(|permission| permission.get_key() == text) {
        return Some(capitalize(permission.get_description()));
    }
    if let ("role" | "roles", Ok(role)) = (last_word, text.parse::<BuiltInRole>()) {
        return Some(role.get_name().to_owned());
    }
    let is_enum_value = text.starts_with(|character: char| character.is_ascii_lowercase())
        && text.chars().all(|character| character.is_ascii_alphanumeric() || character == '_');
    is_enum_value.then(|| humanize_value(text))
}

/// Drops the zeros that a database column's scale adds, but not the decimals of an amount.
fn format_decimal(last_word: &str, number: Decimal) -> String {
    let mut shown_number = number.normalize();
    if !QUANTITY_WORDS.contains(&last_word) {
        shown_number.rescale(shown_number.scale().max(number.scale().min(MIN_AMOUNT_SCALE)));
    }
    group_digits(shown_number)
}

pub fn format_time(time: DateTime<Utc>, time_zone: Tz) -> String {
    let local_time = time.with_timezone(&time_zone);
    format!("{} {}", format_date(local_time.date_naive()), local_time.format("%H:%M"))
}

/// The record's `total` or `amount`, in its own `currency` or else in `base_currency`.
pub fn format_total(record: &Value, base_currency: Option<Currency>) -> Option<String> {
    let amount = parse_decimal(record.get("total").or(record.get("amount"))?)?;
    let currency = record["currency"].as_str().and_then(|code| code.parse().ok()).or(base_currency)?;
    Some(currency.format_amount(amount))
}

/// `cost_of_sales` is "Cost of sales".
pub fn humanize_value(text: &str) -> String {
    capitalize(&split_key(text).join(" "))
}

/// Splits a camelCase or snake_case name into lower-case words and upper-case acronyms.
pub fn split_key(key: &str) -> Vec<String> {
    separate_words(key).split_whitespace().map(spell_word).collect()
}

fn separate_words(key: &str) -> String {
    let mut text = String::with_capacity(key.len() * 2);
    for character in key.chars() {
        let starts_number = character.is_ascii_digit() && !text.ends_with(|last: char| last.is_ascii_digit());
        if character.is_ascii_uppercase() || starts_number {
            text.push(' ');
        }
        text.push(if character == '_' { ' ' } else { character.to_ascii_lowercase() });
    }
    text
}

fn spell_word(word: &str) -> String {
    if ACRONYMS.contains(&word) { word.to_uppercase() } else { word.to_owned() }
}

pub fn capitalize(text: &str) -> String {
    let mut characters = text.chars();
    let mut capitalized = String::with_capacity(text.len());
    capitalized.extend(characters.next().into_iter().flat_map(char::to_uppercase));
    capitalized + characters.as_str()
}

pub fn parse_id(value: &Value) -> Option<Uuid> {
    value.as_str()?.parse::<uuid::fmt::Hyphenated>().ok().map(Uuid::from)
}

pub fn parse_decimal(value: &Value) -> Option<Decimal> {
    Decimal::from_str_exact(value.as_str()?).ok()
}

pub fn parse_time(value: &Value) -> Option<DateTime<Utc>> {
    DateTime::parse_from_rfc3339(value.as_str()?).ok().map(|time| time.to_utc())
}
