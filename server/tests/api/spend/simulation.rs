//! Random members take random actions under random policies through the API, and the outcome is checked in SQL.

use rand::{RngExt, SeedableRng, rngs::StdRng, seq::IndexedRandom};
use serde_json::{Value, json};

use super::fixture::*;
use crate::support::TestClient;

const SEED: u64 = 4217;
const REQUEST_COUNT: usize = 15;
const ACTION_COUNT_PER_REQUEST: usize = 10;

/// Each query counts the requests that break one rule.
const VIOLATION_QUERIES: [(&str, &str); 3] = [
    (
        "approved by its requester",
        "SELECT count(*) FROM spend_requests request JOIN spend_activities activity ON activity.request_id = request.id
         WHERE kind IN ('signed_off', 'approved') AND request.requester_id IN (activity.user_id, activity.on_behalf_of)",
    ),
    (
        "approved beyond everyone's authority",
        "SELECT count(*) FROM spend_requests request WHERE status = 'approved' AND NOT EXISTS (
             SELECT FROM spend_activities activity JOIN members member USING (user_id)
             WHERE request_id = request.id AND kind IN ('signed_off', 'approved')
               AND (member.role = 'admin' OR member.approval_limit >= request.amount))",
    ),
    (
        "not posted exactly once",
        "SELECT count(*) FROM spend_requests request
         WHERE (SELECT count(*) FROM journal_entries WHERE source_id = request.id) <> (status = 'approved')::integer",
    ),
];

async fn create_random_policies(fixture: &SpendFixture, approvers: &[TestClient], random: &mut StdRng) {
    let mut steps = vec![json!({"kind": "role", "roleId": "approver"}), json!({"kind": "requester_manager"})];
    for approver in approvers {
        steps.push(build_member_step(approver).await);
    }
    for amount_over in ["900", "500", "200"] {
        let step_count = random.random_range(1..=2);
        let chosen: Vec<&Value> = steps.sample(random, step_count).collect();
        fixture.create_policy(json!({"amountOver": amount_over}), json!(chosen)).await;
    }
}

async fn act_randomly(fixture: &SpendFixture, members: &[TestClient], random: &mut StdRng) {
    let requester = members.choose(random).unwrap();
    let mut request = fixture.submit_as(requester, json!({"amount": random.random_range(1..1200).to_string()})).await;
    for _ in 0..ACTION_COUNT_PER_REQUEST {
        let response = match random.random_range(0..12) {
            0 => {
                let fields = json!({"amount": random.random_range(1..1200).to_string(), "version": request["version"]});
                requester.patch(&get_path(&request, ""), fixture.build_request(fields).await).await
            }
            1 => decide_request(members.choose(random).unwrap(), &request, "request-changes").await,
            2 | 3 => requester.post(&get_path(&request, "/submit"), json!({})).await,
            _ => decide_request(members.choose(random).unwrap(), &request, "approve").await,
        };
        assert!(response.status < 500, "body={}", response.body);
        if response.status == 200 {
            request = response.body;
        }
    }
}

#[tokio::test]
async fn random_actions_break_no_approval_rule() {
    let fixture = SpendFixture::start().await;
    let random = &mut StdRng::seed_from_u64(SEED);
    let senior = fixture.add_approver("senior@example.com", "1000").await;
    let delegation =
        json!({"delegateId": fixture.approver.get_user_id().await, "startDate": "2026-06-30", "endDate": "2026-06-30"});
    senior.post("/delegations", delegation).await.expect_status(201);
    let members = [fixture.admin.clone(), fixture.approver.clone(), senior, fixture.employee.clone()];
    create_random_policies(&fixture, &members[..3], random).await;
    for _ in 0..REQUEST_COUNT {
        act_randomly(&fixture, &members, random).await;
    }

    let count_rows =
        async |sql: &'static str| sqlx::query_scalar::<_, i64>(sql).fetch_one(&fixture.app.pool).await.unwrap();
    assert!(count_rows("SELECT count(*) FROM spend_requests WHERE status = 'approved'").await >= 3);
    for (rule, sql) in VIOLATION_QUERIES {
        assert_eq!(count_rows(sql).await, 0, "requests {rule}");
    }
}
