use chrono::NaiveDate;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::http::{
    AccountingDate, MemberReference, Memo, Quantity, RecordReference, deserialize_present,
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TimeEntryAction {
    Edit,
    /// Send `costRate` with a change.
    SetRate,
    Delete,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimeEntry {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub user_id: Uuid,
    pub member: MemberReference,
    pub job_id: Uuid,
    pub job: RecordReference,
    pub class: Option<RecordReference>,
    pub date: NaiveDate,
    pub hours: Decimal,
    pub billable: bool,
    pub note: Option<String>,
    pub currency: Currency,
    /// Absent, like `laborCost`, when the member may not see it.
    pub cost_rate: Option<Decimal>,
    pub labor_cost: Option<Decimal>,
    /// Later than `date` when that month was closed.
    pub posting_date: NaiveDate,
    /// Only for members with the cost rate permission.
    pub journal_entry: Option<RecordReference>,
    pub deleted: bool,
    pub version: i32,
    pub allowed_actions: Vec<TimeEntryAction>,
}

/// A time entry with nothing hidden. `visibility::describe_entry` makes the API record.
#[derive(Clone)]
pub struct StoredEntry {
    pub record: TimeEntry,
    pub rate: EntryRate,
    pub journal_entry_id: Uuid,
    /// Whether the person now has a cost rate in the entry's entity.
    pub has_cost_rate: bool,
    pub is_job_active: bool,
}

impl StoredEntry {
    pub fn to_values(&self) -> EntryValues {
        let TimeEntry { id, entity_id, user_id, job_id, date, hours, billable, .. } = self.record;
        let note = self.record.note.clone();
        let class_id = self.record.class.as_ref().map(|class| class.id);
        EntryValues { id, entity_id, user_id, job_id, class_id, date, hours, billable, note, rate: self.rate }
    }
}

#[derive(Clone, Copy)]
pub struct EntryRate {
    pub amount: Decimal,
    /// Whether the person typed it while they had no cost rate.
    pub is_self_entered: bool,
}

/// The columns of a time entry that a write sets.
pub struct EntryValues {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub user_id: Uuid,
    pub job_id: Uuid,
    pub class_id: Option<Uuid>,
    pub date: NaiveDate,
    pub hours: Decimal,
    pub billable: bool,
    pub note: Option<String>,
    pub rate: EntryRate,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewTimeEntry {
    /// Defaults to the job's entity, and must be that one.
    pub entity_id: Option<Uuid>,
    pub job_id: Uuid,
    /// A class of the job's entity.
    pub class_id: Option<Uuid>,
    /// Defaults to the caller. Someone else's time needs `time.manage`.
    pub user_id: Option<Uuid>,
    pub date: AccountingDate,
    pub hours: Quantity,
    /// Required when the person has no cost rate. Overriding one needs `cost_rates.view`.
    pub cost_rate: Option<Quantity>,
    /// Defaults to true.
    pub billable: Option<bool>,
    pub note: Option<Memo>,
}

/// An absent field keeps its value, and `null` clears the class or the note.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimeEntryChanges {
    pub version: i32,
    /// A job of the same entity.
    pub job_id: Option<Uuid>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub class_id: Option<Option<Uuid>>,
    pub date: Option<AccountingDate>,
    pub hours: Option<Quantity>,
    pub cost_rate: Option<Quantity>,
    pub billable: Option<bool>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub note: Option<Option<Memo>>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TimeEntryFilter {
    pub user_id: Option<Uuid>,
    pub job_id: Option<Uuid>,
    #[param(value_type = Option<String>)]
    pub from: Option<AccountingDate>,
    #[param(value_type = Option<String>)]
    pub to: Option<AccountingDate>,
    pub billable: Option<bool>,
    /// Part of the note, or of the job's code or name.
    #[param(value_type = Option<String>)]
    pub search: Option<Memo>,
}
