//! The customers, vendors, jobs and products that journal lines name.

use std::{
    collections::{HashMap, HashSet},
    rc::Rc,
};

use ledgerspan_domain::insight::{Subject, SubjectKind};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use uuid::Uuid;

/// By record ID. Records of one kind with the same code share a subject, which the oldest of them names.
pub async fn load_subjects(tx: &mut ReadTransaction, ids: HashSet<Uuid>) -> ApiResult<HashMap<Uuid, Rc<Subject>>> {
    let records = sqlx::query!(
        r#"SELECT id AS "id!", kind AS "kind!", code, name AS "name!" FROM (
               SELECT id, kind, code, name FROM parties
               UNION ALL SELECT id, 'job', code, name FROM jobs
               UNION ALL SELECT id, 'product', code, name FROM products
           ) record WHERE id IN (SELECT unnest($1::uuid[])) ORDER BY id"#,
        &Vec::from_iter(ids),
    )
    .fetch_all(tx.db())
    .await?;

    let mut groups: HashMap<(SubjectKind, Result<String, Uuid>), Subject> = HashMap::new();
    for record in records {
        let kind = match record.kind.as_str() {
            "customer" => SubjectKind::Customer,
            "job" => SubjectKind::Job,
            "product" => SubjectKind::Product,
            _ => SubjectKind::Vendor,
        };
        let entry = groups.entry((kind, record.code.ok_or(record.id)));
        entry.or_insert(Subject { kind, name: record.name, record_ids: Vec::new() }).record_ids.push(record.id);
    }
    let mut subjects = HashMap::new();
    for subject in groups.into_values().map(Rc::new) {
        subjects.extend(subject.record_ids.iter().map(|id| (*id, Rc::clone(&subject))));
    }
    Ok(subjects)
}
