//! Role changes, which lock the organization while the other members post.

use reqwest::Method;
use serde_json::{Value, json};

use super::ledger::build_rent_lines;
use crate::{
    faults::member::{Input, Member},
    support::{
        books::{BANK, RENT},
        get_id,
    },
};

const POSTING_PERMISSIONS: [&str; 3] = ["journals.view", "journals.create", "journals.post"];

impl Member<'_> {
    /// Gives the clerk a built-in role or the edited custom one. The clerk's next request must obey it.
    pub(super) async fn change_role(&self, input @ &Input { entity, date, amount }: &Input<'_>) -> Option<()> {
        let mut clerk = self.company.clerk.lock().await;
        let can_post = self.generate_bool();
        let role_id = if self.generate_bool() {
            json!(if can_post { "accountant" } else { "viewer" })
        } else {
            let permissions = if can_post { &POSTING_PERMISSIONS[..] } else { &POSTING_PERMISSIONS[..1] };
            let changes = json!({"version": clerk.custom_role["version"], "permissions": permissions});
            clerk.custom_role = self.patch_as_admin(&format!("/roles/{}", get_id(&clerk.custom_role)), changes).await;
            clerk.custom_role["id"].clone()
        };
        let changes = json!({"version": clerk.member_version, "role": role_id});
        clerk.member_version =
            self.patch_as_admin(&format!("/members/{}", clerk.user_id), changes).await["version"].take();

        let body =
            json!({"entityId": entity.books.entity_id, "date": date, "post": true, "lines": build_rent_lines(input)});
        if can_post {
            self.send(&clerk.client, Method::POST, "/journals", body.to_string()).await?;
            self.model
                .borrow_mut()
                .apply_effects(&[entity.build_effect(RENT, amount), entity.build_effect(BANK, -amount)]);
        } else {
            self.send_until_answered(&clerk.client, Method::POST, "/journals", &body.to_string())
                .await
                .expect_status(403);
        }
        Some(())
    }

    async fn patch_as_admin(&self, path: &str, changes: Value) -> Value {
        let response = self.send(&self.company.organization.admin, Method::PATCH, path, changes.to_string()).await;
        response.unwrap_or_else(|| panic!("change was refused: path={path} changes={changes}"))
    }
}
