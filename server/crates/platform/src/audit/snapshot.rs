//! What an event keeps of a record.

use serde::Serialize;
use serde_json::Value;

const VISIBLE_TAX_ID_LENGTH: usize = 4;

pub fn take_snapshot(record: &impl Serialize) -> Value {
    let mut value = serde_json::to_value(record).expect("API records have only string keys");
    remove_unaudited_fields(&mut value);
    value
}

/// Removes empty fields, fields that describe the request rather than the record, secrets, and people's names and
/// addresses, which must stay erasable.
fn remove_unaudited_fields(value: &mut Value) {
    match value {
        Value::Object(fields) => {
            let is_person = fields.contains_key("userId");
            fields.retain(|key, value| match key.as_str() {
                "version" | "allowedActions" | "token" | "secret" | "password" => false,
                "name" | "email" if is_person => false,
                _ => !value.is_null() && !key.ends_with("Token") && !key.ends_with("Secret"),
            });
            if let Some(Value::String(tax_id)) = fields.get_mut("taxId") {
                *tax_id = mask_tax_id(tax_id);
            }
            fields.values_mut().for_each(remove_unaudited_fields);
        }
        Value::Array(items) => items.iter_mut().for_each(remove_unaudited_fields),
        _ => {}
    }
}

/// API records carry a masked tax ID already. An event can never be corrected, so it does not rely on that.
fn mask_tax_id(tax_id: &str) -> String {
    let masked_length = tax_id.chars().count().saturating_sub(VISIBLE_TAX_ID_LENGTH);
    let mask = |(index, character): (usize, char)| {
        if index < masked_length && character.is_alphanumeric() { '•' } else { character }
    };
    tax_id.chars().enumerate().map(mask).collect()
}

#[cfg(test)]
mod tests {
    use serde_json::json;

    use super::*;

    #[test]
    fn snapshot_keeps_only_the_id_of_a_person() {
        let record = json!({"createdBy": {"userId": "1", "name": "Ada", "email": "ada@example.com"}});
        assert_eq!(take_snapshot(&record), json!({"createdBy": {"userId": "1"}}));
    }

    #[test]
    fn snapshot_omits_request_dependent_fields() {
        let record = json!({"name": "Rent", "version": 2, "allowedActions": ["edit"]});
        assert_eq!(take_snapshot(&record), json!({"name": "Rent"}));
    }

    #[test]
    fn snapshot_masks_a_full_tax_id() {
        assert_eq!(take_snapshot(&json!({"taxId": "12-3456789"})), json!({"taxId": "••-•••6789"}));
    }

    #[test]
    fn snapshot_omits_secrets() {
        assert_eq!(take_snapshot(&json!({"name": "Feed", "accessToken": "a", "secret": "b"})), json!({"name": "Feed"}));
    }
}
