use std::collections::HashMap;

use ledgerspan_platform::{error::ApiResult, http::MemberReference, transaction::ReadTransaction};
use uuid::Uuid;

/// The names and addresses of the members, and of former members, whom old requests still name.
pub struct People(HashMap<Uuid, Person>);

struct Person {
    name: String,
    email: String,
}

impl People {
    pub async fn load(tx: &mut ReadTransaction) -> ApiResult<Self> {
        // The trail has an event for everyone who was ever a member.
        let rows = sqlx::query!(
            r#"SELECT id, coalesce(name, email) AS "name!", email FROM users
               WHERE id IN (SELECT record_id FROM audit_events WHERE organization_id = $1 AND record_type = 'member')"#,
            tx.organization_id(),
        )
        .fetch_all(tx.db())
        .await?;
        Ok(Self(rows.into_iter().map(|row| (row.id, Person { name: row.name, email: row.email })).collect()))
    }

    /// The people whose name contains `search`, in any case.
    pub fn search_user_ids(&self, search: &str) -> Vec<Uuid> {
        let search = search.trim().to_lowercase();
        let matches = self.0.iter().filter(|(_, person)| person.name.to_lowercase().contains(&search));
        matches.map(|(user_id, _)| *user_id).collect()
    }

    pub fn get_reference(&self, user_id: Uuid) -> MemberReference {
        let name = self.0.get(&user_id).map_or("Former member", |person| &person.name);
        MemberReference { user_id, name: name.to_owned() }
    }

    pub fn get_email(&self, user_id: Uuid) -> &str {
        self.0.get(&user_id).map_or("", |person| &person.email)
    }
}
