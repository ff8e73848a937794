use std::collections::HashMap;

use chrono_tz::Tz;
use serde_json::json;
use uuid::Uuid;

use super::*;

const ADA_ID: Uuid = Uuid::from_u128(1);
const JOB_ID: Uuid = Uuid::from_u128(2);
const UNKNOWN_ID: Uuid = Uuid::from_u128(3);

/// Each change as `label: before > after`. `Value::Null` stands for no snapshot.
fn compare(before: Value, after: Value) -> Vec<String> {
    let names = HashMap::from([(ADA_ID, "Ada".to_owned()), (JOB_ID, "Lakeside".to_owned())]);
    let at = "2026-06-30T12:00:00Z".parse().unwrap();
    let context =
        Context { names: &names, time_zone: Tz::Europe__Berlin, at, user_id: Some(ADA_ID), record_id: Uuid::nil() };
    let format_change = |AuditChange { label, before, after }| {
        format!("{label}: {} > {}", before.unwrap_or_default(), after.unwrap_or_default())
    };
    list_changes(Some(&before), Some(&after), &context).into_iter().map(format_change).collect()
}

fn build_line(description: &str, quantity: &str) -> Value {
    json!({"id": Uuid::now_v7(), "description": description, "qty": quantity})
}

#[test]
fn only_changed_fields_are_listed() {
    let changes =
        compare(json!({"memo": "Rent", "dueDate": "2026-01-09"}), json!({"memo": "Rent", "dueDate": "2026-01-24"}));
    assert_eq!(changes, ["Due date: 9 Jan 2026 > 24 Jan 2026"]);
}

#[test]
fn amounts_are_grouped_without_the_column_scale() {
    let changes = compare(json!({"approvalLimit": "500.0000"}), json!({"approvalLimit": "2000.0000"}));
    assert_eq!(changes, ["Approval limit: 500.00 > 2,000.00"]);
}

#[test]
fn a_changed_scale_is_no_change() {
    assert!(compare(json!({"total": "5"}), json!({"total": "5.00"})).is_empty());
}

#[test]
fn typed_text_stays_as_typed() {
    let changes = compare(json!({"code": "0100", "memo": "rent"}), json!({"code": "100", "memo": "net_30"}));
    assert_eq!(changes, ["Code: 0100 > 100", "Memo: rent > net_30"]);
}

#[test]
fn typed_text_that_looks_like_an_id_is_not_resolved() {
    assert_eq!(compare(json!({}), json!({"reference": ADA_ID})), [format!("Reference:  > {ADA_ID}")]);
}

#[test]
fn enum_values_are_words() {
    let changes = compare(json!({"subtype": "direct_labor"}), json!({"subtype": "cost_of_sales"}));
    assert_eq!(changes, ["Subtype: Direct labor > Cost of sales"]);
}

#[test]
fn flags_are_yes_or_no() {
    assert_eq!(compare(json!({"isControl": false}), json!({"isControl": true})), ["Control: No > Yes"]);
}

#[test]
fn times_are_in_the_readers_time_zone() {
    assert_eq!(
        compare(Value::Null, json!({"expiresAt": "2026-07-14T22:30:00Z"})),
        ["Expires on:  > 15 Jul 2026 00:30"]
    );
}

#[test]
fn a_reference_replaces_its_id() {
    let after = json!({"accountId": JOB_ID, "account": {"id": JOB_ID, "code": "6200", "name": "Freight"}});
    assert_eq!(compare(json!({}), after), ["Account:  > 6200 Freight"]);
}

#[test]
fn a_bare_id_is_resolved_to_a_name() {
    assert_eq!(compare(json!({}), json!({"jobId": JOB_ID})), ["Job:  > Lakeside"]);
}

#[test]
fn an_id_without_a_name_is_hidden() {
    assert!(compare(json!({}), json!({"sourceId": UNKNOWN_ID})).is_empty());
}

#[test]
fn people_are_named_when_read() {
    let changes = compare(json!({"manager": {"userId": UNKNOWN_ID}}), json!({"manager": {"userId": ADA_ID}}));
    assert_eq!(changes, ["Manager: A former member > Ada"]);
}

#[test]
fn fields_that_repeat_the_actor_or_time_are_hidden() {
    assert!(compare(json!({}), json!({"postedBy": {"userId": ADA_ID}, "postedAt": "2026-06-30T12:00:00Z"})).is_empty());
}

#[test]
fn an_edited_line_item_shows_its_changed_field() {
    let changes = compare(
        json!({"lines": [build_line("Survey", "1"), build_line("Pipe", "8")], "total": "4200.00"}),
        json!({"lines": [build_line("Survey", "1"), build_line("Pipe", "10")], "total": "4650.00"}),
    );
    assert_eq!(changes, ["Line 2 quantity: 8 > 10", "Total: 4,200.00 > 4,650.00"]);
}

#[test]
fn a_removed_line_item_leaves_later_lines_unchanged() {
    let changes = compare(
        json!({"lines": [build_line("Survey", "1"), build_line("Pipe", "8"), build_line("Valve", "2")]}),
        json!({"lines": [build_line("Survey", "1"), build_line("Valve", "2")]}),
    );
    assert_eq!(changes, ["Line 2: Pipe · Quantity 8 > "]);
}

#[test]
fn a_list_of_values_shows_what_was_added() {
    let changes =
        compare(json!({"permissions": ["reports.view"]}), json!({"permissions": ["reports.view", "journals.post"]}));
    assert_eq!(changes, ["Permissions added:  > Post journal entries"]);
}

#[test]
fn a_new_record_omits_zeros_and_unset_flags() {
    assert_eq!(compare(Value::Null, json!({"name": "Rent", "credit": "0.00", "isControl": false})), ["Name:  > Rent"]);
}
