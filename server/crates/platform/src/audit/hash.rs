//! The canonical form of an event. Stored hashes depend on it: a change needs a new `HASH_VERSION`.

use aws_lc_rs::digest::{Context, SHA256};
use chrono::{DateTime, Utc};
use uuid::Uuid;

pub const HASH_VERSION: i16 = 1;

/// The hashed columns of an event, as stored.
pub struct HashedEvent<'a> {
    pub id: Uuid,
    pub organization_id: Uuid,
    pub chain_id: Uuid,
    pub sequence: i64,
    pub entity_id: Option<Uuid>,
    pub user_id: Option<Uuid>,
    pub action: &'a str,
    pub record_type: &'a str,
    pub record_id: Uuid,
    pub record_label: &'a str,
    pub before: Option<&'a str>,
    pub after: Option<&'a str>,
    pub reason: Option<&'a str>,
    pub restriction: Option<&'a str>,
    pub client: &'a str,
    pub at: DateTime<Utc>,
}

impl HashedEvent<'_> {
    /// SHA-256 over the fields, each preceded by its length as a big-endian 64-bit integer, or -1 when absent.
    /// `previous_hash` is empty for a chain's first event.
    pub fn compute_hash(&self, previous_hash: &[u8]) -> Vec<u8> {
        let fields: [Option<&[u8]>; 18] = [
            Some(&HASH_VERSION.to_be_bytes()),
            Some(previous_hash),
            Some(self.id.as_bytes()),
            Some(self.organization_id.as_bytes()),
            Some(self.chain_id.as_bytes()),
            Some(&self.sequence.to_be_bytes()),
            self.entity_id.as_ref().map(Uuid::as_ref),
            self.user_id.as_ref().map(Uuid::as_ref),
            Some(self.action.as_bytes()),
            Some(self.record_type.as_bytes()),
            Some(self.record_id.as_bytes()),
            Some(self.record_label.as_bytes()),
            self.before.map(str::as_bytes),
            self.after.map(str::as_bytes),
            self.reason.map(str::as_bytes),
            self.restriction.map(str::as_bytes),
            Some(self.client.as_bytes()),
            Some(&self.at.timestamp_micros().to_be_bytes()),
        ];
        let mut context = Context::new(&SHA256);
        for field in fields {
            context.update(&field.map_or(-1, |bytes| bytes.len() as i64).to_be_bytes());
            context.update(field.unwrap_or_default());
        }
        context.finish().as_ref().to_vec()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn canonical_form_of_version_1_is_fixed() {
        let event = HashedEvent {
            id: Uuid::from_u128(1),
            organization_id: Uuid::from_u128(2),
            chain_id: Uuid::from_u128(3),
            sequence: 1,
            entity_id: Some(Uuid::from_u128(3)),
            user_id: None,
            action: "create",
            record_type: "job",
            record_id: Uuid::from_u128(4),
            record_label: "Müller",
            before: None,
            after: Some("{}"),
            reason: None,
            restriction: None,
            client: "web",
            at: DateTime::from_timestamp_micros(1_000_001).unwrap(),
        };
        assert_eq!(
            hex::encode(event.compute_hash(&[])),
            "60574bbf19426ba9b933cf32f8f9115a41109bb447ea7e1cdcddb44cae850d38"
        );
    }
}
