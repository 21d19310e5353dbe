//! Mail to parents and staff, as plain text over SMTP.

use anyhow::{Context, Result, ensure};
use async_trait::async_trait;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
};
use serde::{Deserialize, Serialize};
use tokio::time::timeout;

use super::{PATIENCE, failure::Failure};

#[derive(clap::Args, Clone)]
#[group(skip)]
pub struct Settings {
    /// smtps://user:password@host, or smtp://user:password@host:587?tls=required. Unset, no mail is sent.
    #[arg(long, env, hide_env_values = true, requires = "mail_from")]
    smtp_url: Option<String>,
    /// The sender, as "Name <address>".
    #[arg(long, env)]
    mail_from: Option<Mailbox>,
}

#[derive(Serialize, Deserialize)]
pub struct Letter {
    pub to: String,
    pub subject: String,
    pub text: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send(&self, letter: &Letter) -> Result<(), Failure>;
    /// Connects and signs in, without sending anything.
    async fn probe(&self) -> Result<()>;
}

struct Smtp {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    from: Mailbox,
}

pub fn mailer(settings: &Settings) -> Result<Option<Box<dyn Mailer>>> {
    let (Some(url), Some(from)) = (&settings.smtp_url, &settings.mail_from) else {
        return Ok(None);
    };
    let transport =
        AsyncSmtpTransport::<Tokio1Executor>::from_url(url).context("cannot use SMTP_URL")?.build();
    Ok(Some(Box::new(Smtp { transport, from: from.clone() })))
}

#[async_trait]
impl Mailer for Smtp {
    async fn send(&self, letter: &Letter) -> Result<(), Failure> {
        let message = Message::builder()
            .message_id(Some(format!("<{}@{}>", uuid::Uuid::new_v4(), self.from.email.domain())))
            .from(self.from.clone())
            .to(Mailbox::new(None, letter.to.parse().map_err(Failure::rejected)?))
            .subject(&letter.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(letter.text.clone())
            .map_err(Failure::rejected)?;
        // The transport's own timeout covers only connecting, not a server that then says nothing.
        let sent = timeout(2 * PATIENCE, self.transport.send(message)).await;
        let Err(error) = sent.context("the mail server did not answer")? else { return Ok(()) };
        // A reply's text often repeats the address, so only its code is passed on to the log.
        Err(match error.status().map(u16::from) {
            Some(code @ 550..=553) => Failure::rejected(format!("mailbox refused with {code}")),
            Some(code) => anyhow::anyhow!("the mail server answered {code}").into(),
            None => Failure::Unavailable(error.into()),
        })
    }

    async fn probe(&self) -> Result<()> {
        let connected = timeout(2 * PATIENCE, self.transport.test_connection()).await??;
        ensure!(connected, "the mail server hung up");
        Ok(())
    }
}
