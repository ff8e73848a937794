//! Tax IDs at rest: AES-256-GCM with a random nonce, bound to their party so that one cannot be copied to another.

use anyhow::{Context, Result};
use aws_lc_rs::aead::{AES_256_GCM, Aad, NONCE_LEN, Nonce, RandomizedNonceKey};
use uuid::Uuid;

const MAX_VISIBLE_COUNT: usize = 4;

/// Returns the nonce, then the ciphertext with its tag.
pub fn encrypt_tax_id(key: &[u8], party_id: Uuid, tax_id: &str) -> Result<Vec<u8>> {
    let mut buffer = tax_id.as_bytes().to_vec();
    let nonce =
        RandomizedNonceKey::new(&AES_256_GCM, key)?.seal_in_place_append_tag(Aad::from(party_id), &mut buffer)?;
    Ok([nonce.as_ref().as_slice(), &buffer].concat())
}

pub fn decrypt_tax_id(key: &[u8], party_id: Uuid, stored: &[u8]) -> Result<String> {
    let describe_failure = || format!("tax ID does not decrypt with ENCRYPTION_KEY: party_id={party_id}");
    let (nonce, ciphertext) = stored.split_first_chunk::<NONCE_LEN>().with_context(describe_failure)?;
    let mut buffer = ciphertext.to_vec();
    let plaintext = RandomizedNonceKey::new(&AES_256_GCM, key)?
        .open_in_place(Nonce::from(nonce), Aad::from(party_id), &mut buffer)
        .with_context(describe_failure)?;
    Ok(String::from_utf8(plaintext.to_vec())?)
}

/// Shows the last four letters or digits, and never more than half of them.
pub fn mask_tax_id(tax_id: &str) -> String {
    let characters: Vec<char> = tax_id.chars().filter(|character| character.is_alphanumeric()).collect();
    let visible_count = MAX_VISIBLE_COUNT.min(characters.len() / 2);
    format!("•••••{}", String::from_iter(&characters[characters.len() - visible_count..]))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn decrypt_rejects_the_ciphertext_of_another_party() {
        let stored = encrypt_tax_id(&[7; 32], Uuid::from_u128(1), "12-3456789").unwrap();
        assert!(decrypt_tax_id(&[7; 32], Uuid::from_u128(2), &stored).is_err());
    }

    #[test]
    fn mask_hides_at_least_half_of_a_short_id() {
        assert_eq!(mask_tax_id("1-234"), "•••••34");
    }
}
