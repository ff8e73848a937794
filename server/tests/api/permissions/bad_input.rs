//! Each row's valid request with one field replaced by a bad value. The server may accept or refuse it, but never fails.

use std::mem::discriminant;

use anyhow::Result;
use rand::{SeedableRng, rngs::StdRng, seq::IndexedRandom};
use serde_json::{Value, json};

use super::{checks::build_request, fixture::Fixture, row::Row, schema::get_operation};

const SEED: u64 = 7309;
/// The cases tried for each operation. `BAD_INPUT_CASES=1000` tries them all.
const DEFAULT_CASE_COUNT: usize = 2;

pub async fn check_bad_values(fixture: &Fixture, row: &Row, failures: &mut Vec<String>) -> Result<()> {
    let case_count = std::env::var("BAD_INPUT_CASES").map_or(Ok(DEFAULT_CASE_COUNT), |count| count.parse())?;
    let actor = row.allowed_actors[0];
    let request = build_request(fixture, row, actor).await?;

    let mut fields = get_operation(row.operation_id).list_field_samples();
    fields.retain(|(pointer, _)| request.fields.pointer(pointer).is_none());
    collect_fields(&request.fields, "", &mut fields);
    let cases: Vec<(&str, Value)> = fields
        .iter()
        .filter(|(pointer, _)| pointer.matches('/').count() > 1 && pointer != "/path/orgId")
        .flat_map(|(pointer, value)| list_bad_values(value).into_iter().map(move |value| (pointer.as_str(), value)))
        .collect();

    for (pointer, value) in cases.sample(&mut StdRng::seed_from_u64(SEED), case_count) {
        let bad_request = request.with_field(pointer, value.clone());
        let attempt = fixture.attempt_request(fixture.get_client(actor), &bad_request).await;
        if attempt.response.status >= 500 {
            failures.push(format!("field={pointer} value={:.60}: {}", value.to_string(), attempt.describe()));
        }
    }
    Ok(())
}

/// Adds every value under `value`, with its JSON pointer.
fn collect_fields(value: &Value, pointer: &str, fields: &mut Vec<(String, Value)>) {
    fields.push((pointer.to_owned(), value.clone()));
    for (key, field) in value.as_object().into_iter().flatten() {
        collect_fields(field, &format!("{pointer}/{key}"), fields);
    }
    if let Some(first_item) = value.get(0) {
        collect_fields(first_item, &format!("{pointer}/0"), fields);
    }
}

fn list_bad_values(valid_value: &Value) -> Vec<Value> {
    let other_types = [json!(null), json!(true), json!(7), json!("7"), json!([7]), json!({"id": 7})];
    let wrong_types = other_types.into_iter().filter(|value| discriminant(value) != discriminant(valid_value));
    list_extreme_values(valid_value).into_iter().chain(wrong_types).collect()
}

fn list_extreme_values(valid_value: &Value) -> Vec<Value> {
    let list_texts = |texts: &[&str]| texts.iter().map(|text| json!(text)).collect();
    match valid_value {
        Value::Number(_) => vec![json!(-1), json!(0), json!(i32::MAX), json!(i32::MIN), json!(1.5)],
        Value::Array(items) => vec![json!([]), json!([items.as_slice(), items].concat())],
        Value::String(text) if text.parse::<uuid::Uuid>().is_ok() => vec![json!(uuid::Uuid::max())],
        Value::String(text) if text.parse::<f64>().is_ok() => {
            list_texts(&["0", "-1", "0.000001", "999999999999.99", "-999999999999.99", "79228162514264337593543950335"])
        }
        Value::String(text) if text.starts_with("20") && text.len() == "2026-06".len() => {
            list_texts(&["0001-01", "1900-01", "2199-12", "9999-12", "2026-13"])
        }
        Value::String(text) if text.parse::<chrono::NaiveDate>().is_ok() => {
            list_texts(&["0001-01-01", "1900-01-01", "2199-12-31", "9999-12-31", "+262142-12-31", "2026-02-30"])
        }
        Value::String(_) => list_texts(&["", "a\0b", "'\"\\%_<b>\r\n=1:*&|!", &"é".repeat(3_000), &"a".repeat(50_000)]),
        Value::Null | Value::Bool(_) | Value::Object(_) => Vec::new(),
    }
}
