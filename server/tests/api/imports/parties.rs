use serde_json::json;

use super::{import, list_items};
use crate::support::TestApp;

const VENDORS: &str = "Vendor,Code,Kind,Street,City,State,ZIP,Terms,Tax ID\n\
                       Dana Ortiz,V-2,Contractor,8 Pine Rd,Salem,OR,97301,Net 15,000-12-3456\n";

#[tokio::test]
async fn a_contractor_gets_its_address_terms_and_masked_tax_id() {
    let (_app, organization) = TestApp::start_with_organization().await;

    import(&organization, "vendors", VENDORS).await.expect_status(200);

    let party = &list_items(&organization, "parties").await[0];
    let actual =
        json!([party["kind"], party["address"], party["paymentTermDays"], party["taxIdMask"], party["is1099"]]);
    assert_eq!(actual, json!(["contractor", "8 Pine Rd\nSalem OR 97301", 15, "•••••3456", true]));
}

#[tokio::test]
async fn the_same_parties_again_add_nothing() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import(&organization, "vendors", VENDORS).await.expect_status(200);

    let result = import(&organization, "vendors", VENDORS).await.expect_status(200);

    assert_eq!(json!([result["importedCount"], result["skippedCount"]]), json!([0, 1]));
}

#[tokio::test]
async fn a_code_that_belongs_to_another_name_is_refused() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let file = "name,code\nAlder Clinics,C-1\nPinecrest Hotels,C-1\n";

    let error = import(&organization, "customers", file).await.expect_error(422, "import_rows_invalid");

    assert_eq!(error["details"]["rowErrors"][0]["row"], 3);
}

#[tokio::test]
async fn a_name_alone_is_not_taken_for_a_total_or_a_footer() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let file = "name,email\nTotal Security,\nPinecrest Hotels,\n\nExported on 4 March\n";

    import(&organization, "customers", file).await.expect_status(200);

    let parties = list_items(&organization, "parties").await;
    let names: Vec<_> = parties.iter().map(|party| party["name"].clone()).collect();
    assert_eq!(names, ["Pinecrest Hotels", "Total Security"]);
}
