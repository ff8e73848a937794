//! Who hears about each step of a request.

use ledgerspan_domain::approval::{SpendType, Standing};
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    notifications::{NewNotification, NotificationCategory, send_notification},
    transaction::WriteTransaction,
};
use uuid::Uuid;

use super::Transition;
use crate::spend::{
    activity::{NewActivity, SpendActivityKind},
    model::SpendStatus,
};

struct Notice {
    recipient_ids: Vec<Uuid>,
    category: NotificationCategory,
    /// Completes a title that starts with the request's name.
    predicate: String,
}

pub async fn send_notices(
    tx: &mut WriteTransaction,
    transition: &Transition<'_>,
    activity: &NewActivity<'_>,
) -> ApiResult<()> {
    let request = &transition.request;
    let requester_name = transition.directory.get_reference(request.requester_id).name;
    let amount = request.content.currency.format_amount(request.content.amount);
    let comment = activity.comment.map(|comment| format!("\n“{comment}”")).unwrap_or_default();
    let is_automatic = matches!(activity.kind, SpendActivityKind::Reminded | SpendActivityKind::Escalated);

    for mut notice in list_notices(transition, activity.kind, tx.user_id()) {
        notice.recipient_ids.retain(|user_id| is_automatic || *user_id != tx.user_id());
        let is_for_requester = notice.recipient_ids.iter().all(|user_id| *user_id == request.requester_id);
        let origin = if is_for_requester { String::new() } else { format!(", from {requester_name}") };
        let notification = NewNotification {
            category: notice.category,
            entity_id: Some(request.entity_id),
            title: format!("{} {}", request.get_title(), notice.predicate),
            body: format!("{}, {amount}{origin}.{comment}", request.content.description),
            path: format!("/spend/{}", request.id),
        };
        send_notification(tx, &notice.recipient_ids, &notification).await?;
    }
    Ok(())
}

fn list_notices(transition: &Transition, kind: SpendActivityKind, actor_id: Uuid) -> Vec<Notice> {
    use NotificationCategory::{Approvals, Comments, Reminders, Requests};
    use SpendActivityKind::*;

    let request = &transition.request;
    let actor_name = transition.directory.get_reference(actor_id).name;
    let owner_ids = vec![request.requester_id, request.content.payee_id];
    let candidates =
        transition.list_candidates().into_iter().filter(|candidate| candidate.standing != Standing::Optional);
    let awaited_ids: Vec<Uuid> = candidates.map(|candidate| candidate.user_id).collect();
    let build_notice = |recipient_ids: &[Uuid], category, predicate: &str| Notice {
        recipient_ids: recipient_ids.to_vec(),
        category,
        predicate: predicate.to_owned(),
    };

    match kind {
        Submitted | Restarted | SignedOff => vec![build_notice(&awaited_ids, Approvals, "waits for your approval")],
        Reminded => vec![build_notice(&awaited_ids, Reminders, "is still waiting for your approval")],
        Escalated => vec![build_notice(&awaited_ids, Approvals, "is overdue and needs a decision")],
        Approved => vec![
            build_notice(&owner_ids, Requests, &format!("was approved by {actor_name}")),
            build_notice(&list_payer_ids(transition), Reminders, "is ready to pay"),
        ],
        Rejected => vec![build_notice(&owner_ids, Requests, &format!("was rejected by {actor_name}"))],
        ChangesRequested => {
            vec![build_notice(&owner_ids, Requests, &format!("was sent back by {actor_name} for changes"))]
        }
        Paid => vec![build_notice(&owner_ids, Requests, "was paid")],
        PaymentVoided => vec![build_notice(&owner_ids, Requests, "is unpaid again: its payment was voided")],
        Cancelled => vec![build_notice(&owner_ids, Requests, &format!("was cancelled by {actor_name}"))],
        Commented => {
            let participant_ids = [owner_ids, awaited_ids, Vec::from_iter(request.progress.approver_id)].concat();
            vec![build_notice(&participant_ids, Comments, &format!("has a comment from {actor_name}"))]
        }
        Withdrawn | Closed => Vec::new(),
    }
}

fn list_payer_ids(transition: &Transition) -> Vec<Uuid> {
    let request = &transition.request;
    if request.content.spend_type != SpendType::Reimbursement || request.status != SpendStatus::Approved {
        return Vec::new();
    }
    let payers = transition.directory.list_holders(Permission::SpendPay, request.entity_id);
    payers.map(|payer| payer.user_id).filter(|user_id| *user_id != request.content.payee_id).collect()
}
