//! The field-by-field difference between two snapshots of any record.

use serde::Serialize;
use serde_json::Value;
use utoipa::ToSchema;

use super::{
    fields::{Fields, format_key, join_label, list_shown_keys, singularize},
    values::{Context, format_value, is_reference, parse_decimal},
};

/// One field or line item, in users' words. A side is absent when it was empty.
#[derive(Debug, PartialEq, Serialize, ToSchema)]
pub struct AuditChange {
    pub label: String,
    pub before: Option<String>,
    pub after: Option<String>,
}

/// With only one snapshot, as for a new or deleted record, lists its values.
pub fn list_changes(before: Option<&Value>, after: Option<&Value>, context: &Context) -> Vec<AuditChange> {
    let mut comparison = Comparison { context, changes: Vec::new() };
    comparison.compare_objects("", before.and_then(Value::as_object), after.and_then(Value::as_object));
    comparison.changes
}

struct Comparison<'a> {
    context: &'a Context<'a>,
    changes: Vec<AuditChange>,
}

impl Comparison<'_> {
    fn compare_objects(&mut self, prefix: &str, before: Option<&Fields>, after: Option<&Fields>) {
        let sides: Vec<&Fields> = before.into_iter().chain(after).collect();
        for key in list_shown_keys(&sides, self.context) {
            let [before, after] = [before, after].map(|fields| fields.and_then(|fields| fields.get(key)));
            let label = join_label(prefix, &format_key(key, &sides));
            match after.or(before) {
                Some(Value::Array(_)) => self.compare_lists(&label, key, get_items(before), get_items(after)),
                Some(value) if is_group(value) => {
                    self.compare_objects(&label, before.and_then(Value::as_object), after.and_then(Value::as_object));
                }
                Some(value) if (before.is_none() || after.is_none()) && is_default(value) && sides.len() == 1 => {}
                _ => self.compare_values(label, key, before, after),
            }
        }
    }

    fn compare_values(&mut self, label: String, key: &str, before: Option<&Value>, after: Option<&Value>) {
        let [before_text, after_text] = [before, after].map(|value| format_value(key, value?, self.context));
        let is_same_number =
            before.and_then(parse_decimal).is_some_and(|number| Some(number) == after.and_then(parse_decimal));
        // "1.5" and "1.50" are one amount, but "010" and "10" are two codes.
        let has_decimals =
            [before, after].iter().flatten().any(|value| value.as_str().is_some_and(|text| text.contains('.')));
        let is_same = before == after || (is_same_number && has_decimals);
        if !is_same && (before_text.is_some() || after_text.is_some()) {
            self.changes.push(AuditChange { label, before: before_text, after: after_text });
        }
    }

    fn compare_lists(&mut self, label: &str, key: &str, before: &[Value], after: &[Value]) {
        if before.iter().chain(after).any(is_group) {
            return self.compare_line_items(&singularize(label), before, after);
        }
        let format_missing = |items: &[Value], other_items: &[Value]| {
            let missing_items = items.iter().filter(|item| !other_items.contains(item));
            let texts: Vec<_> = missing_items.filter_map(|item| format_value(key, item, self.context)).collect();
            (!texts.is_empty()).then(|| texts.join(", "))
        };
        let (removed, added) = (format_missing(before, after), format_missing(after, before));
        let keeps_items = before.iter().any(|item| after.contains(item));
        let changes = if keeps_items {
            vec![(format!("{label} removed"), removed, None), (format!("{label} added"), None, added)]
        } else {
            vec![(label.to_owned(), removed, added)]
        };
        let changes = changes.into_iter().filter(|(_, before, after)| before.is_some() || after.is_some());
        self.changes.extend(changes.map(|(label, before, after)| AuditChange { label, before, after }));
    }

    /// Equal lines at the end are set aside first, so that inserting or removing a line does not show every later
    /// line as edited. The rest are compared by position.
    fn compare_line_items(&mut self, noun: &str, before: &[Value], after: &[Value]) {
        let [before_texts, after_texts] =
            [before, after].map(|items| items.iter().map(|item| self.summarize_item(item)).collect::<Vec<_>>());
        let pairs = before_texts.iter().rev().zip(after_texts.iter().rev());
        let equal_count =
            if before.len() == after.len() { 0 } else { pairs.take_while(|(left, right)| left == right).count() };
        let (before, after) = (&before[..before.len() - equal_count], &after[..after.len() - equal_count]);

        for index in 0..before.len().max(after.len()) {
            let label = format!("{noun} {}", index + 1);
            match (before.get(index), after.get(index)) {
                (Some(before), Some(after)) => self.compare_objects(&label, before.as_object(), after.as_object()),
                (before, after) => self.changes.push(AuditChange {
                    label,
                    before: before.map(|_| before_texts[index].clone()),
                    after: after.map(|_| after_texts[index].clone()),
                }),
            }
        }
    }

    /// A whole line item, as in "6200 Freight · Debit 100.00 · Job Lakeside".
    fn summarize_item(&self, item: &Value) -> String {
        let describe_field = |AuditChange { label, after, .. }| {
            let value = after.unwrap_or_default();
            match label.as_str() {
                "Account" | "Description" | "Memo" | "Name" => value,
                _ if value == "Yes" => label,
                _ => format!("{label} {value}"),
            }
        };
        list_changes(None, Some(item), self.context).into_iter().map(describe_field).collect::<Vec<_>>().join(" · ")
    }
}

fn get_items(list: Option<&Value>) -> &[Value] {
    list.and_then(Value::as_array).map_or(&[], Vec::as_slice)
}

fn is_group(value: &Value) -> bool {
    value.is_object() && !is_reference(value)
}

/// Not worth listing among the values of a new or deleted record.
fn is_default(value: &Value) -> bool {
    *value == Value::Bool(false) || parse_decimal(value).is_some_and(|number| number.is_zero())
}

#[cfg(test)]
mod tests;
