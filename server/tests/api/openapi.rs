use ledgerspan_server::application::build_openapi_document;

#[test]
fn committed_openapi_file_is_current() {
    let is_current = build_openapi_document().unwrap() == include_str!("../../openapi.json");
    assert!(is_current, "server/openapi.json is stale: run `npm run generate`");
}

#[test]
fn every_schema_reference_resolves() {
    let text = build_openapi_document().unwrap();
    let document: serde_json::Value = serde_json::from_str(&text).unwrap();
    for reference in text.split("\"#/components/schemas/").skip(1) {
        let name = reference.split('"').next().unwrap();
        assert!(document["components"]["schemas"][name].is_object(), "schema={name} is not defined");
    }
}
