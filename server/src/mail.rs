//! Outgoing mail. Jobs name a user, never an address, so the queue outlives no account's email.

use std::time::Duration;

use anyhow::Context;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, MultiPart, SinglePart},
};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    config::Config,
    jobs::{self, Job},
    language::{Language, LocalizedText},
    state::AppState,
};

const SMTP_TIMEOUT: Duration = Duration::from_secs(20);

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn from_config(config: &Config) -> anyhow::Result<Option<Self>> {
        let (Some(url), Some(sender)) = (&config.smtp_url, &config.mail_from) else {
            tracing::warn!("SMTP_URL is not set: no mail is sent");
            return Ok(None);
        };
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(url)
            .context("SMTP_URL is not an SMTP URL")?;
        Ok(Some(Self {
            transport: builder.timeout(Some(SMTP_TIMEOUT)).build(),
            sender: sender.clone(),
        }))
    }
}

/// A plain-text mail in both languages.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct Mail {
    pub subject: LocalizedText,
    pub body: LocalizedText,
}

pub struct Recipient {
    name: String,
    email: String,
    pub language: Language,
}

/// Queues `mail` for each user, in the caller's transaction.
pub async fn enqueue(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
    mail: &Mail,
) -> anyhow::Result<()> {
    let mail_jobs = user_ids.iter().map(|&user_id| Job::SendMail { user_id, mail: mail.clone() });
    jobs::enqueue_all(connection, mail_jobs.collect()).await
}

/// Returns `None` when the account was deleted.
pub async fn find_recipient(state: &AppState, user_id: Uuid) -> sqlx::Result<Option<Recipient>> {
    sqlx::query_as!(
        Recipient,
        r#"SELECT name, email, language AS "language: Language" FROM users WHERE id = $1"#,
        user_id
    )
    .fetch_optional(&state.pool)
    .await
}

pub async fn send_to_user(state: &AppState, user_id: Uuid, mail: &Mail) -> anyhow::Result<()> {
    match find_recipient(state, user_id).await? {
        Some(recipient) => send(state, recipient, mail, Vec::new()).await,
        None => Ok(()),
    }
}

/// Sends now. Call it from a job, which retries on failure.
pub async fn send(
    state: &AppState,
    recipient: Recipient,
    mail: &Mail,
    attachments: Vec<SinglePart>,
) -> anyhow::Result<()> {
    let mailer = state.mailer.as_ref().context("SMTP_URL is not set")?;
    let builder = Message::builder()
        .from(mailer.sender.clone())
        .to(Mailbox::new(
            Some(replace_control_characters(&recipient.name)),
            recipient.email.parse()?,
        ))
        .subject(replace_control_characters(mail.subject.get(recipient.language)));
    let body = SinglePart::plain(mail.body.get(recipient.language).to_owned());
    let message = if attachments.is_empty() {
        builder.singlepart(body)?
    } else {
        builder.multipart(
            attachments
                .into_iter()
                .fold(MultiPart::mixed().singlepart(body), MultiPart::singlepart),
        )?
    };
    mailer.transport.send(message).await?;
    Ok(())
}

/// Keeps users' text on one header line.
fn replace_control_characters(text: &str) -> String {
    text.replace(char::is_control, " ")
}
