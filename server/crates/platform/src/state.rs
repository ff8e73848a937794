use std::sync::Arc;

use sqlx::PgPool;

use crate::{clock::Clock, config::Config, mail::Mailer};

/// What every request and scheduled task shares. It holds no data, so several instances can serve one database.
pub struct AppState {
    pub config: Config,
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
}
