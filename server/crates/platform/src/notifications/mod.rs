//! Messages to members, in the app and by e-mail. They describe a change and are not audited themselves.

mod queries;
pub mod routes;
mod service;

pub use queries::delete_expired_notifications;
pub use service::{NewNotification, NotificationCategory, send_notification};
