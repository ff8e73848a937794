//! Which fields of a snapshot are shown, in what order and under what label.

use std::collections::BTreeSet;

use ledgerspan_domain::calendar::Month;
use rust_decimal::Decimal;
use serde_json::{Map, Value};
use uuid::Uuid;

use super::values::{Context, capitalize, parse_decimal, parse_id, parse_time, split_key};

pub type Fields = Map<String, Value>;

/// Bookkeeping, and what the event itself states.
const HIDDEN_KEYS: &[&str] = &[
    "id",
    "orgId",
    "organizationId",
    "entity",
    "entityId",
    "entityName",
    "label",
    "digest",
    "sha256",
    "lineNumber",
    "lineCount",
    "side",
    "accountNames",
    "attachmentCount",
    "contentType",
];
const LEADING_KEYS: &[&str] = &[
    "number",
    "code",
    "name",
    "title",
    "status",
    "type",
    "kind",
    "role",
    "roleName",
    "date",
    "account",
    "description",
];
const TRAILING_KEYS: &[&str] = &["subtotal", "tax", "total", "balance"];
/// These say nothing about an amount that is in the base currency already.
const CONVERSION_KEYS: &[&str] = &["currency", "fxRate", "baseAmount"];

/// The keys to show for an object, given its state before and after.
pub fn list_shown_keys<'a>(sides: &[&'a Fields], context: &Context) -> Vec<&'a str> {
    let has_key = |key: &str| sides.iter().any(|fields| fields.contains_key(key));
    let is_unconverted = sides.iter().all(|fields| fields.get("fxRate").and_then(parse_decimal) == Some(Decimal::ONE));
    let repeats_event =
        |key: &str| sides.iter().filter_map(|fields| fields.get(key)).all(|value| repeats_event(key, value, context));
    let keys: BTreeSet<&str> = sides.iter().flat_map(|fields| fields.keys()).map(String::as_str).collect();
    let mut keys: Vec<&str> = keys
        .into_iter()
        .filter(|key| !HIDDEN_KEYS.contains(key) && !has_named_sibling(key, has_key) && !repeats_event(key))
        .filter(|key| !(is_unconverted && CONVERSION_KEYS.contains(key)))
        .collect();
    keys.sort_by_cached_key(|key| {
        let is_list = sides.iter().any(|fields| fields.get(*key).is_some_and(Value::is_array));
        let find_index = |keys: &[&str]| keys.iter().position(|listed_key| listed_key == key);
        (find_index(TRAILING_KEYS), is_list, find_index(LEADING_KEYS).unwrap_or(LEADING_KEYS.len()))
    });
    keys
}

/// Whether another field gives this one in users' words: `account` for `accountId`, or `roleName` for `role`.
fn has_named_sibling(key: &str, has_key: impl Fn(&str) -> bool) -> bool {
    match (key.strip_suffix("Id"), key.strip_suffix("Ids")) {
        (Some(stem), _) => has_key(stem) || has_key(&[stem, "Name"].concat()),
        (_, Some(stem)) => has_key(&[stem, "Names"].concat()) || has_key(&pluralize(stem)),
        _ => has_key(&[key, "Name"].concat()),
    }
}

/// Whether the field names the event's own record, time or actor, as `postedAt` and `postedBy` do on a posting.
fn repeats_event(key: &str, value: &Value, context: &Context) -> bool {
    let id = parse_id(value.get("userId").unwrap_or(value));
    let is_event_time = parse_time(value).is_some_and(|time| time.timestamp() == context.at.timestamp());
    id == Some(context.record_id) || is_event_time || (key.ends_with("By") && id.is_some() && id == context.user_id)
}

/// Adds to `ids` those in `value` that are shown only if a lookup names them.
pub fn collect_unnamed_ids(value: &Value, ids: &mut BTreeSet<Uuid>) {
    match value {
        Value::Object(fields) => (fields.iter())
            .filter(|(_, value)| value.is_object() || value.is_array() || parse_id(value).is_some())
            .filter(|(key, _)| !HIDDEN_KEYS.contains(&key.as_str()))
            .filter(|(key, _)| !has_named_sibling(key, |sibling| fields.contains_key(sibling)))
            .for_each(|(_, value)| collect_unnamed_ids(value, ids)),
        Value::Array(items) => items.iter().for_each(|item| collect_unnamed_ids(item, ids)),
        _ => ids.extend(parse_id(value)),
    }
}

/// `dueDate` is "due date", `customerId` "customer" and `entityNames` "entities". A key can also be data: a month, or
/// text with spaces, such as an account's label.
pub fn format_key(key: &str, sides: &[&Fields]) -> String {
    if let Ok(month) = key.parse::<Month>() {
        return month.format_name();
    }
    if key.contains(' ') {
        return key.to_owned();
    }
    let has_key = |key: &str| sides.iter().any(|fields| fields.contains_key(key));
    let is_id = sides.iter().any(|fields| fields.get(key).and_then(parse_id).is_some());
    let stem = match key {
        "userId" => "person".to_owned(),
        _ if is_id => key.trim_end_matches("Id").to_owned(),
        _ => match (key.strip_suffix("Name"), key.strip_suffix("Names").or(key.strip_suffix("Ids"))) {
            (Some(stem), _) if has_key(stem) || has_key(&format!("{stem}Id")) => stem.to_owned(),
            (_, Some(stem)) => pluralize(stem),
            _ => key.to_owned(),
        },
    };
    let words = split_key(&stem);
    let words = match words.as_slice() {
        [first, rest @ ..] if !rest.is_empty() && (first == "is" || first == "has") => rest,
        words => words,
    };
    let words = words.iter().enumerate().map(|(index, word)| match word.as_str() {
        "qty" => "quantity",
        "at" if index > 0 => "on",
        word => word,
    });
    words.collect::<Vec<_>>().join(" ")
}

/// "Line 2" and "quantity" give "Line 2 quantity".
pub fn join_label(prefix: &str, label: &str) -> String {
    capitalize([prefix, " ", label].concat().trim())
}

fn pluralize(noun: &str) -> String {
    match noun.strip_suffix('y') {
        Some(stem) => format!("{stem}ies"),
        None if noun.ends_with('s') => format!("{noun}es"),
        None => format!("{noun}s"),
    }
}

pub fn singularize(noun: &str) -> String {
    match noun.strip_suffix("ies") {
        Some(stem) => format!("{stem}y"),
        None => noun.strip_suffix('s').unwrap_or(noun).to_owned(),
    }
}
