//! The words between the member and the record.

use ledgerspan_platform::audit::{AuditAction, RecordType};

/// Returns the predicate and the record's name to follow it. Only pairs that "verb noun name" would garble have a
/// wording of their own.
pub fn build_predicate(
    action: AuditAction,
    record_type: RecordType,
    record_name: Option<&str>,
    is_own_record: bool,
) -> (String, Option<String>) {
    use {AuditAction as Action, RecordType as Type};

    let (verb, noun) = (action.get_verb(), record_type.get_noun());
    let predicate = match (action, record_type, record_name) {
        (Action::Create, Type::Member, _) if is_own_record => return ("joined the organization".to_owned(), None),
        (Action::Leave, Type::Member, _) => return ("left the organization".to_owned(), None),
        (Action::Refuse, _, _) => return (format!("{verb} {}", record_name.unwrap_or("make a change")), None),
        (Action::Verify, Type::AuditTrail, _) => return (format!("{verb} the {noun}"), None),
        (_, _, None) if noun.starts_with(['a', 'e', 'i', 'o']) => format!("{verb} an {noun}"),
        (_, _, None) => format!("{verb} a {noun}"),

        (Action::Update, Type::Member, _) => "changed access for".to_owned(),
        (Action::Delete, Type::Member, _) => "revoked access for".to_owned(),
        (Action::Expire, Type::Member, _) => "ended access for".to_owned(),
        (Action::Create, Type::Invitation, _) => "invited".to_owned(),
        (_, Type::Invitation, _) => format!("{verb} the invitation for"),
        (_, Type::Ledger, _) => format!("{verb} the {noun} of"),
        (Action::Create, Type::Attachment, _) => "attached".to_owned(),
        (Action::Transfer, Type::Organization, _) => "transferred ownership of".to_owned(),
        (Action::Preview, Type::AccessPreview, _) => "previewed the app as".to_owned(),
        (_, Type::AccessPreview, _) => "ended the preview as".to_owned(),
        (_, Type::AccessReview | Type::PostingRule | Type::CostRate, _) => format!("{verb} the {noun} of"),
        (_, Type::InsightExplanation | Type::InsightSettings, _) => format!("{verb} the {noun} of"),
        (_, Type::Import | Type::Period | Type::Report, _) | (Action::Reveal, _, _) => verb.to_owned(),

        (_, _, Some(name)) if name.to_lowercase().starts_with(&format!("{noun} ")) => verb.to_owned(),
        _ => format!("{verb} {noun}"),
    };
    (predicate, record_name.map(str::to_owned))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn predicate_is_the_verb_and_the_noun() {
        let (predicate, _) = build_predicate(AuditAction::Update, RecordType::Account, Some("6200 Freight"), false);
        assert_eq!(predicate, "edited account");
    }

    #[test]
    fn predicate_does_not_repeat_a_noun_that_starts_the_name() {
        let (predicate, _) = build_predicate(AuditAction::Create, RecordType::Job, Some("Job 14"), false);
        assert_eq!(predicate, "created");
    }

    #[test]
    fn predicate_of_a_nameless_record_has_an_article() {
        let (predicate, _) = build_predicate(AuditAction::Delete, RecordType::Attachment, None, false);
        assert_eq!(predicate, "deleted an attachment");
    }
}
