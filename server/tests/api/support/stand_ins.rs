use std::sync::{
    Mutex,
    atomic::{AtomicBool, Ordering},
};

use chrono::{DateTime, TimeDelta, Utc};
use futures_util::future::BoxFuture;
use ledgerspan_platform::{
    clock::Clock,
    mail::{Mail, Mailer},
};

pub struct TestClock(Mutex<DateTime<Utc>>);

impl TestClock {
    /// Starts at noon UTC on 30 June 2026.
    pub fn new() -> Self {
        Self(Mutex::new("2026-06-30T12:00:00Z".parse().unwrap()))
    }

    pub fn advance(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}

#[derive(Default)]
pub struct TestMailer {
    sent: Mutex<Vec<Mail>>,
    is_failing: AtomicBool,
}

impl TestMailer {
    pub fn list_mail(&self, recipient: &str) -> Vec<Mail> {
        self.sent.lock().unwrap().iter().filter(|mail| mail.recipient == recipient).cloned().collect()
    }

    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::SeqCst);
    }
}

impl Mailer for TestMailer {
    fn send<'a>(&'a self, mail: &'a Mail) -> BoxFuture<'a, anyhow::Result<()>> {
        Box::pin(async move {
            anyhow::ensure!(!self.is_failing.load(Ordering::SeqCst), "TestMailer is set to fail");
            self.sent.lock().unwrap().push(mail.clone());
            Ok(())
        })
    }
}
