//! The operations of the OpenAPI document, and sample values for what they require.

use std::sync::{
    LazyLock,
    atomic::{AtomicU32, Ordering},
};

use ledgerspan_server::application::build_openapi_document;
use reqwest::Method;
use serde_json::{Map, Value, json};

static DOCUMENT: LazyLock<Value> = LazyLock::new(|| serde_json::from_str(&build_openapi_document().unwrap()).unwrap());
static SAMPLE_COUNT: AtomicU32 = AtomicU32::new(0);

const SAMPLE_DATE: &str = "2026-06-30";

pub struct Operation {
    pub id: &'static str,
    pub method: Method,
    pub path: &'static str,
    definition: &'static Value,
}

pub fn list_operations() -> impl Iterator<Item = Operation> {
    DOCUMENT["paths"].as_object().unwrap().iter().flat_map(|(path, item)| {
        item.as_object().unwrap().iter().map(move |(method, definition)| Operation {
            id: definition["operationId"].as_str().unwrap(),
            method: method.to_uppercase().parse().unwrap(),
            path,
            definition,
        })
    })
}

pub fn get_operation(operation_id: &str) -> Operation {
    let operation = list_operations().find(|operation| operation.id == operation_id);
    operation.unwrap_or_else(|| panic!("operation={operation_id} is not in the OpenAPI document"))
}

impl Operation {
    pub fn is_public(&self) -> bool {
        self.definition["security"] == json!([{}])
    }

    pub fn is_write(&self) -> bool {
        self.method != Method::GET
    }

    /// Samples of the required parameters in `location`, and of `entity` so that the request names the entity.
    pub fn build_parameters(&self, location: &str) -> Map<String, Value> {
        let parameters = self.definition["parameters"].as_array().into_iter().flatten();
        parameters
            .filter(|parameter| parameter["in"] == location)
            .filter(|parameter| parameter["required"] == true || parameter["name"] == "entity")
            .map(|parameter| {
                let name = parameter["name"].as_str().unwrap();
                (name.to_owned(), build_sample(name, &parameter["schema"]))
            })
            .collect()
    }

    /// A sample of every query parameter and top-level body field, optional ones included, by its JSON pointer.
    pub fn list_field_samples(&self) -> Vec<(String, Value)> {
        let parameters = self.definition["parameters"].as_array().into_iter().flatten();
        let query_fields = parameters
            .filter(|parameter| parameter["in"] == "query")
            .map(|parameter| ("query", parameter["name"].as_str().unwrap(), &parameter["schema"]));
        let body_reference = self.definition["requestBody"]["content"]["application/json"]["schema"]["$ref"].as_str();
        let properties =
            body_reference.and_then(|reference| DOCUMENT.pointer(&reference[1..])?["properties"].as_object());
        let body_fields = properties.into_iter().flatten().map(|(name, schema)| ("body", name.as_str(), schema));
        query_fields
            .chain(body_fields)
            .map(|(location, name, schema)| (format!("/{location}/{name}"), build_sample(name, schema)))
            .collect()
    }

    pub fn build_body(&self) -> Map<String, Value> {
        let schema = &self.definition["requestBody"]["content"]["application/json"]["schema"];
        build_sample("", schema).as_object().cloned().unwrap_or_default()
    }
}

fn build_sample(name: &str, schema: &Value) -> Value {
    if let Some(reference) = schema["$ref"].as_str() {
        return match reference.rsplit('/').next().unwrap() {
            "Amount" => json!("100"),
            "Quantity" | "Rate" => json!("1"),
            "AccountingDate" => json!(SAMPLE_DATE),
            "Month" => json!("2026-05"),
            "Currency" => json!("USD"),
            "EmailAddress" => json!(format!("sample-{}@example.com", take_sample_number())),
            _ => build_sample(name, DOCUMENT.pointer(&reference[1..]).unwrap()),
        };
    }
    if let Some(value) = schema["enum"].get(0) {
        return value.clone();
    }
    if let Some(variant) = schema["oneOf"].as_array().into_iter().flatten().find(|variant| variant["type"] != "null") {
        return build_sample(name, variant);
    }
    if let Some(parts) = schema["allOf"].as_array() {
        let samples = parts.iter().map(|part| build_sample(name, part));
        return samples.flat_map(|sample| sample.as_object().cloned().unwrap_or_default()).collect();
    }
    // An optional field's type is a list, such as `["string", "null"]`.
    let type_name = schema["type"].as_str().or(schema["type"][0].as_str());
    match (name, type_name, schema["format"].as_str()) {
        ("entity" | "entityId", ..) => json!("{entity}"),
        (_, Some("object"), _) => {
            let names = schema["required"].as_array().into_iter().flatten().filter_map(Value::as_str);
            names.map(|name| (name, build_sample(name, &schema["properties"][name]))).collect()
        }
        (_, Some("array"), _) => json!([build_sample(name, &schema["items"])]),
        (_, Some("integer"), _) => json!(1),
        (_, Some("boolean"), _) => json!(false),
        ("date" | "from" | "to", ..) | (_, _, Some("date")) => json!(SAMPLE_DATE),
        (_, _, Some("uuid")) => json!(uuid::Uuid::nil()),
        (_, Some("string"), _) => json!(format!("S{}", take_sample_number())),
        _ => Value::Null,
    }
}

/// Keeps names and codes unique.
fn take_sample_number() -> u32 {
    SAMPLE_COUNT.fetch_add(1, Ordering::Relaxed)
}
