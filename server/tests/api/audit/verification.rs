use ledgerspan_administration::audit_trail::verification::verify_all_chains;
use serde_json::{Value, json};
use sqlx::AssertSqlSafe;
use uuid::Uuid;

use crate::support::{
    TestApp, TestOrganization,
    books::{BANK, RENT, build_lines},
};

const GUARDED_TABLES: [&str; 3] = ["audit_events", "journal_entries", "journal_lines"];

/// The entity's chain is its creation (1), a job (2), the posting of JE-0001 and two more jobs, which end it.
struct Fixture {
    app: TestApp,
    organization: TestOrganization,
    event_count: i64,
}

impl Fixture {
    async fn start() -> Self {
        let (app, organization) = TestApp::start_with_organization().await;
        let books = organization.get_books();
        books.create("/jobs", json!({"name": "Lakeside"})).await;
        books.post_amount("2026-06-01", RENT, BANK, "100.00").await;
        books.create("/jobs", json!({"name": "Hillside"})).await;
        books.create("/jobs", json!({"name": "Seaside"})).await;
        let sql = "SELECT count(*) FROM audit_events WHERE entity_id IS NOT NULL";
        let event_count = sqlx::query_scalar(sql).fetch_one(&app.pool).await.unwrap();
        Self { app, organization, event_count }
    }

    /// Runs `sql` past the immutability triggers. `{chain}` stands for the entity's chain, and `{last}` for its length.
    async fn tamper(&self, sql: &str) {
        let disable = GUARDED_TABLES.map(|table| format!("ALTER TABLE {table} DISABLE TRIGGER USER;")).concat();
        let sql = sql.replace("{chain}", &format!("'{}'", self.organization.entity_id));
        let sql = sql.replace("{last}", &self.event_count.to_string());
        sqlx::raw_sql(AssertSqlSafe(format!("{disable}{sql}"))).execute(&self.app.pool).await.unwrap();
    }

    async fn get_event_id(&self, sequence: i64) -> String {
        let query = sqlx::query_scalar("SELECT id FROM audit_events WHERE entity_id IS NOT NULL AND sequence = $1");
        let event_id: Uuid = query.bind(sequence).fetch_one(&self.app.pool).await.unwrap();
        event_id.to_string()
    }

    async fn verify(&self) -> Value {
        self.organization.admin.post("/audit/verify", json!({})).await.expect_status(200)
    }

    async fn expect_problem(&self, expected_message: &str) -> Value {
        let verification = self.verify().await;
        assert_eq!(verification["valid"], false);
        assert_eq!(verification["problems"][0]["message"], expected_message);
        verification
    }
}

const ROLL_BACK_LAST_EVENT: &str = "
    DELETE FROM audit_events WHERE chain_id = {chain} AND sequence = {last};
    UPDATE audit_chains SET event_count = {last} - 1,
        head_hash = (SELECT hash FROM audit_events WHERE chain_id = {chain} AND sequence = {last} - 1)
    WHERE id = {chain}";

#[tokio::test]
async fn untouched_trail_is_valid() {
    let fixture = Fixture::start().await;
    let verification = fixture.verify().await;
    assert_eq!(verification["valid"], true);
    // The organization's chain holds its creation and the owner's membership.
    assert_eq!(verification["eventCount"], fixture.event_count + 2);
}

#[tokio::test]
async fn voided_entry_is_valid() {
    let fixture = Fixture::start().await;
    let entry = fixture.organization.get_books().post_amount("2026-06-02", RENT, BANK, "5.00").await;
    let path = format!("/journals/{}/void", entry["id"].as_str().unwrap());
    fixture.organization.admin.post(&path, json!({})).await.expect_status(200);
    assert_eq!(fixture.verify().await["valid"], true);
}

#[tokio::test]
async fn database_refuses_to_change_an_event() {
    let fixture = Fixture::start().await;
    let error = sqlx::query("UPDATE audit_events SET reason = 'x'").execute(&fixture.app.pool).await.unwrap_err();
    assert!(error.to_string().contains("row is immutable"), "error={error}");
}

#[tokio::test]
async fn change_to_any_hashed_column_names_the_event() {
    let fixture = Fixture::start().await;
    let event_id = fixture.get_event_id(2).await;
    fixture
        .tamper("CREATE TABLE original AS SELECT * FROM audit_events WHERE chain_id = {chain} AND sequence = 2")
        .await;
    let changes = [
        "user_id = NULL",
        "entity_id = NULL",
        "action = 'forged'",
        "record_type = 'class'",
        "record_id = id",
        "record_label = 'Other'",
        "before = '{}'",
        "after = '{}'",
        "reason = ''",
        "restriction = 'jobs.view'",
        "client = 'forged'",
        "at = at + interval '1 microsecond'",
        "hash_version = 2",
        "hash = 'x'",
    ];
    for change in changes {
        fixture.tamper(&format!("UPDATE audit_events SET {change} WHERE id = '{event_id}'")).await;
        let verification = fixture.expect_problem("Event 2 of Northgate Inc. was altered.").await;
        assert_eq!(verification["firstInvalidEventId"], event_id, "change={change}");
        fixture
            .tamper(&format!(
                "DELETE FROM audit_events WHERE id = '{event_id}'; INSERT INTO audit_events TABLE original"
            ))
            .await;
    }
}

#[tokio::test]
async fn removed_event_is_named_by_the_event_after_it() {
    let fixture = Fixture::start().await;
    fixture.tamper("DELETE FROM audit_events WHERE chain_id = {chain} AND sequence = 2").await;
    let verification = fixture.expect_problem("Event 2 of Northgate Inc. was removed.").await;
    assert_eq!(verification["firstInvalidEventId"], fixture.get_event_id(3).await);
}

#[tokio::test]
async fn swapped_events_are_out_of_order() {
    let fixture = Fixture::start().await;
    fixture
        .tamper(
            "UPDATE audit_events SET sequence = -sequence WHERE chain_id = {chain} AND sequence IN (2, 3);
             UPDATE audit_events SET sequence = 5 + sequence WHERE sequence < 0",
        )
        .await;
    fixture.expect_problem("The events of Northgate Inc. are out of order from event 2.").await;
}

#[tokio::test]
async fn removed_tail_is_found_by_the_head() {
    let fixture = Fixture::start().await;
    fixture.tamper("DELETE FROM audit_events WHERE chain_id = {chain} AND sequence >= 2").await;
    fixture.expect_problem("The latest events of Northgate Inc. were removed, starting with event 2.").await;
}

#[tokio::test]
async fn tail_removed_with_its_head_is_found_by_the_previous_verification() {
    let fixture = Fixture::start().await;
    fixture.verify().await;
    fixture.tamper(ROLL_BACK_LAST_EVENT).await;
    assert_eq!(fixture.verify().await["problems"][0]["kind"], "tail_removed");
}

#[tokio::test]
async fn replaced_tail_is_found_by_the_previous_verification() {
    let fixture = Fixture::start().await;
    fixture.verify().await;
    fixture.tamper(ROLL_BACK_LAST_EVENT).await;
    fixture.organization.get_books().create("/jobs", json!({"name": "Riverside"})).await;
    assert_eq!(fixture.verify().await["problems"][0]["kind"], "chain_rewritten");
}

#[tokio::test]
async fn event_past_the_head_is_found() {
    let fixture = Fixture::start().await;
    fixture
        .tamper(
            "CREATE TABLE forged AS SELECT * FROM audit_events WHERE chain_id = {chain} AND sequence = 2;
             UPDATE forged SET id = gen_random_uuid(), sequence = 99;
             INSERT INTO audit_events TABLE forged",
        )
        .await;
    fixture.expect_problem("Event 99 of Northgate Inc. was added outside Ledgerspan.").await;
}

#[tokio::test]
async fn removed_chain_is_found_after_it_restarts() {
    let fixture = Fixture::start().await;
    fixture
        .tamper("DELETE FROM audit_events WHERE chain_id = {chain}; DELETE FROM audit_chains WHERE id = {chain}")
        .await;
    fixture.organization.get_books().create("/jobs", json!({"name": "Riverside"})).await;
    fixture.expect_problem("The history of Northgate Inc. was removed.").await;
}

#[tokio::test]
async fn edited_lines_name_their_entry_and_its_posting_event() {
    let fixture = Fixture::start().await;
    fixture.tamper("UPDATE journal_lines SET amount = amount * 2, base_amount = base_amount * 2").await;
    let message = "Journal entry JE-0001 of Northgate Inc. was changed after it was posted.";
    assert_eq!(fixture.expect_problem(message).await["problems"][0]["event"]["action"], "post");
}

#[tokio::test]
async fn edited_entry_is_named() {
    let fixture = Fixture::start().await;
    fixture.tamper("UPDATE journal_entries SET memo = 'Rewritten'").await;
    fixture.expect_problem("Journal entry JE-0001 of Northgate Inc. was changed after it was posted.").await;
}

#[tokio::test]
async fn entry_voided_without_an_event_is_named() {
    let fixture = Fixture::start().await;
    fixture.tamper("UPDATE journal_entries SET status = 'void'").await;
    fixture.expect_problem("Journal entry JE-0001 of Northgate Inc. was changed after it was posted.").await;
}

#[tokio::test]
async fn removed_line_names_its_entry() {
    let fixture = Fixture::start().await;
    fixture.tamper("DELETE FROM journal_lines WHERE line_number = 2").await;
    fixture.expect_problem("Journal entry JE-0001 of Northgate Inc. was changed after it was posted.").await;
}

#[tokio::test]
async fn removed_entry_is_named() {
    let fixture = Fixture::start().await;
    fixture.tamper("DELETE FROM journal_entries").await;
    fixture.expect_problem("Journal entry JE-0001 of Northgate Inc. was removed after it was posted.").await;
}

#[tokio::test]
async fn added_entry_is_named() {
    let fixture = Fixture::start().await;
    fixture
        .tamper(
            "CREATE TABLE forged AS TABLE journal_entries;
             UPDATE forged SET id = gen_random_uuid(), number = 2;
             INSERT INTO journal_entries TABLE forged",
        )
        .await;
    fixture.expect_problem("Journal entry JE-0002 of Northgate Inc. was added outside Ledgerspan.").await;
}

#[tokio::test]
async fn lines_added_to_a_draft_are_found() {
    let fixture = Fixture::start().await;
    fixture.organization.get_books().create_draft("2026-06-01", build_lines(RENT, BANK, "1.00")).await;
    fixture
        .tamper(
            "CREATE TABLE forged AS TABLE journal_lines;
             UPDATE forged SET id = gen_random_uuid(), entry_id = (SELECT id FROM journal_entries WHERE status = 'draft');
             INSERT INTO journal_lines TABLE forged",
        )
        .await;
    fixture.expect_problem("The ledger of Northgate Inc. has lines in June 2026 that no posted entry contains.").await;
}

#[tokio::test]
async fn edited_account_totals_are_found() {
    let fixture = Fixture::start().await;
    fixture.tamper("UPDATE account_period_totals SET debit = debit + 1").await;
    fixture.expect_problem("The account totals of Northgate Inc. for June 2026 differ from its posted lines.").await;
}

#[tokio::test]
async fn edited_earnings_totals_are_found() {
    let fixture = Fixture::start().await;
    fixture.tamper("UPDATE dimension_period_totals SET other_costs = other_costs + 1").await;
    fixture.expect_problem("The account totals of Northgate Inc. for June 2026 differ from its posted lines.").await;
}

#[tokio::test]
async fn verification_covers_only_the_members_entities() {
    let fixture = Fixture::start().await;
    let other_entity_id = fixture.organization.create_entity("Northgate GmbH", "EUR").await;
    let invitation = json!({"email": "accountant@example.com", "role": "accountant", "entityIds": [other_entity_id]});
    let accountant = fixture.app.add_member_with(&fixture.organization, invitation).await;
    fixture.tamper("DELETE FROM journal_entries").await;
    assert_eq!(accountant.post("/audit/verify", json!({})).await.expect_status(200)["valid"], true);
}

#[tokio::test]
async fn latest_result_is_kept() {
    let fixture = Fixture::start().await;
    fixture.tamper("DELETE FROM journal_entries").await;
    let verification = fixture.verify().await;
    assert_eq!(fixture.organization.admin.get("/audit/verification").await.expect_status(200)["latest"], verification);
}

#[tokio::test]
async fn command_line_names_the_first_invalid_event() {
    let fixture = Fixture::start().await;
    fixture.tamper("UPDATE audit_events SET reason = 'Forged' WHERE chain_id = {chain} AND sequence >= 2").await;
    let mut output = Vec::new();
    let is_intact = verify_all_chains(&fixture.app.pool, fixture.app.state.clock.now(), &mut output).await.unwrap();

    let output = String::from_utf8(output).unwrap();
    assert!(!is_intact);
    let expected = format!("problem=event_altered sequence=2 event_id={}\n", fixture.get_event_id(2).await);
    assert!(output.ends_with(&expected), "output={output}");
}
