//! Rules that suggest a category for lines with a recurring description. A rule covers all of an entity's bank accounts.

use ledgerspan_books::ledger::{Dimensions, EntrySource, NewEntry, NewLine, References, convert_entry};
use ledgerspan_domain::{bank_matching::contains_phrase, parsing::text::normalize_keyword};
use ledgerspan_platform::{
    access::Permission,
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult, check_version},
    http::{Name, RecordReference},
    transaction::{ReadTransaction, WriteTransaction},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{postings::check_category, storage::StoredLine};

const MAX_RULE_COUNT: usize = 500;
const MIN_PHRASE_LENGTH: usize = 2;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum BankRuleDirection {
    Out,
    In,
    Any,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum BankRuleAction {
    Edit,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BankRule {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub phrase: String,
    pub direction: BankRuleDirection,
    pub account: RecordReference,
    pub customer: Option<RecordReference>,
    pub job: Option<RecordReference>,
    pub product: Option<RecordReference>,
    pub class: Option<RecordReference>,
    pub version: i32,
    pub allowed_actions: Vec<BankRuleAction>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BankRuleInput {
    pub entity_id: Uuid,
    /// Needed for a change, which replaces every field.
    pub version: Option<i32>,
    /// Looked for at the start of any word of the description, whatever the case, accents and punctuation.
    pub phrase: Name,
    pub direction: BankRuleDirection,
    pub account_id: Uuid,
    pub customer_id: Option<Uuid>,
    pub job_id: Option<Uuid>,
    pub product_id: Option<Uuid>,
    pub class_id: Option<Uuid>,
}

impl BankRule {
    pub fn get_dimensions(&self) -> Dimensions {
        let [customer_id, job_id, product_id, class_id] =
            [&self.customer, &self.job, &self.product, &self.class].map(|value| value.as_ref().map(|value| value.id));
        Dimensions { customer_id, job_id, product_id, class_id }
    }

    fn build_event(&self, action: AuditAction) -> NewEvent {
        NewEvent::new(action, RecordType::BankRule, self.id, &self.phrase).with_entity(self.entity_id)
    }
}

/// Rules with their normalized phrases, the longest first.
pub struct RuleSet(Vec<(String, BankRule)>);

impl RuleSet {
    pub fn new(rules: Vec<BankRule>) -> Self {
        let mut rules: Vec<_> = rules.into_iter().map(|rule| (normalize_keyword(&rule.phrase), rule)).collect();
        rules.sort_by_key(|(phrase, _)| std::cmp::Reverse(phrase.len()));
        Self(rules)
    }

    pub fn list_matching(&self, line: &StoredLine) -> Vec<&BankRule> {
        let text = if self.0.is_empty() { String::new() } else { normalize_keyword(&line.description) };
        let opposite = if line.amount.is_sign_negative() { BankRuleDirection::In } else { BankRuleDirection::Out };
        let rules = self.0.iter().filter(|(phrase, rule)| rule.direction != opposite && contains_phrase(&text, phrase));
        rules.map(|(_, rule)| rule).collect()
    }
}

/// In the order of their phrases.
pub async fn select_rules(tx: &mut ReadTransaction, entity_ids: &[Uuid], id: Option<Uuid>) -> ApiResult<Vec<BankRule>> {
    let rows = sqlx::query!(
        r#"SELECT rule.id, rule.entity_id, phrase, direction AS "direction: BankRuleDirection", account_id, account.code,
                  account.name, customer_id, job_id, product_id, class_id, rule.version
           FROM bank_rules rule JOIN accounts account ON account.id = account_id
           WHERE rule.entity_id = ANY($1) AND ($2::uuid IS NULL OR rule.id = $2) ORDER BY lower(phrase), rule.id"#,
        entity_ids,
        id,
    )
    .fetch_all(tx.db())
    .await?;
    let value_ids = rows.iter().flat_map(|row| [row.customer_id, row.job_id, row.product_id, row.class_id]).flatten();
    let references = References::load(tx, value_ids).await?;
    let can_edit = tx.access().has_permission(Permission::ReconciliationsEdit);
    let rules = rows.into_iter().map(|row| BankRule {
        id: row.id,
        entity_id: row.entity_id,
        phrase: row.phrase,
        direction: row.direction,
        account: RecordReference { id: row.account_id, code: Some(row.code), name: row.name },
        customer: references.find(row.customer_id),
        job: references.find(row.job_id),
        product: references.find(row.product_id),
        class: references.find(row.class_id),
        version: row.version,
        allowed_actions: can_edit.then_some(BankRuleAction::Edit).into_iter().collect(),
    });
    Ok(rules.collect())
}

pub async fn get_rule(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<BankRule> {
    let entity_ids = tx.access().list_entity_ids();
    select_rules(tx, &entity_ids, Some(id)).await?.pop().ok_or_else(ApiError::not_found)
}

pub async fn create_rule(tx: &mut WriteTransaction, input: &BankRuleInput) -> ApiResult<BankRule> {
    if select_rules(tx, &[input.entity_id], None).await?.len() >= MAX_RULE_COUNT {
        return Err(ApiError::conflict(
            "limit_reached",
            format!("An entity can have {MAX_RULE_COUNT} rules. Delete one first."),
        ));
    }
    let rule = save_rule(tx, Uuid::now_v7(), input).await?;
    tx.record_event(rule.build_event(AuditAction::Create).with_after(&rule));
    Ok(rule)
}

pub async fn update_rule(tx: &mut WriteTransaction, id: Uuid, input: &BankRuleInput) -> ApiResult<BankRule> {
    let before = get_rule(tx, id).await?;
    if input.entity_id != before.entity_id {
        return Err(ApiError::invalid_field("entityId", "A rule can't move to another entity."));
    }
    check_version(before.version, input.version.unwrap_or_default())?;
    let rule = save_rule(tx, id, input).await?;
    tx.record_event(rule.build_event(AuditAction::Update).with_before(&before).with_after(&rule));
    Ok(rule)
}

pub async fn delete_rule(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    let rule = get_rule(tx, id).await?;
    sqlx::query!("DELETE FROM bank_rules WHERE id = $1", id).execute(tx.db()).await?;
    tx.record_event(rule.build_event(AuditAction::Delete).with_before(&rule));
    Ok(())
}

async fn save_rule(tx: &mut WriteTransaction, id: Uuid, input: &BankRuleInput) -> ApiResult<BankRule> {
    let BankRuleInput { entity_id, account_id, customer_id, job_id, product_id, class_id, .. } = *input;
    if normalize_keyword(&input.phrase).chars().count() < MIN_PHRASE_LENGTH {
        return Err(ApiError::invalid_field("phrase", "Enter at least two letters or digits."));
    }
    check_category(tx, entity_id, account_id, "accountId").await?;
    // The ledger checks that the dimensions are the entity's.
    let dimensions = Dimensions { customer_id, job_id, product_id, class_id };
    let lines = vec![NewLine::debit(account_id, 0.into()).with_dimensions(dimensions)];
    let today = tx.get_entity(entity_id)?.get_today(tx.now());
    convert_entry(tx, entity_id, &NewEntry::new(EntrySource::Bank, None, today, lines)).await?;

    sqlx::query!(
        "INSERT INTO bank_rules (id, organization_id, entity_id, phrase, direction, account_id, customer_id, job_id,
                                 product_id, class_id)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         ON CONFLICT (id) DO UPDATE SET phrase = $4, direction = $5, account_id = $6, customer_id = $7, job_id = $8,
             product_id = $9, class_id = $10, version = bank_rules.version + 1",
        id,
        tx.organization_id(),
        entity_id,
        *input.phrase,
        input.direction as _,
        account_id,
        customer_id,
        job_id,
        product_id,
        class_id,
    )
    .execute(tx.db())
    .await?;
    get_rule(tx, id).await
}
