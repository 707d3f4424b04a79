//! An SMTP server on loopback that keeps what it receives.

use std::sync::{
    Arc,
    atomic::{AtomicBool, Ordering},
};

use mail_parser::{MessageParser, MimeHeaders};
use parking_lot::Mutex;
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
};

use super::wait_until;

#[derive(Clone, Debug)]
pub struct ReceivedMail {
    pub recipient: String,
    pub subject: String,
    pub text: String,
    /// File names with their contents.
    pub attachments: Vec<(String, Vec<u8>)>,
}

impl ReceivedMail {
    /// Returns the line that holds only digits.
    pub fn find_code(&self) -> String {
        self.text.lines().find(|line| line.parse::<u32>().is_ok()).expect("mail has no code").into()
    }
}

pub struct SmtpServer {
    pub url: String,
    inbox: Arc<Inbox>,
}

#[derive(Default)]
struct Inbox {
    mails: Mutex<Vec<ReceivedMail>>,
    is_stopped: AtomicBool,
}

impl SmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let server = Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            inbox: Arc::default(),
        };
        let inbox = server.inbox.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, inbox.clone()));
            }
        });
        server
    }

    /// A stopped server closes each connection at its next command.
    pub fn set_stopped(&self, is_stopped: bool) {
        self.inbox.is_stopped.store(is_stopped, Ordering::SeqCst);
    }

    pub fn list_mails(&self, recipient: &str) -> Vec<ReceivedMail> {
        self.inbox.mails.lock().iter().filter(|mail| mail.recipient == recipient).cloned().collect()
    }

    /// Returns the newest mail to `recipient`, once there is one.
    pub async fn wait_for_mail(&self, recipient: &str) -> ReceivedMail {
        wait_until("a mail", async || self.list_mails(recipient).pop()).await
    }
}

async fn serve_connection(stream: TcpStream, inbox: Arc<Inbox>) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if inbox.is_stopped.load(Ordering::SeqCst) {
            break;
        }
        if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut source = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                source += line.strip_prefix('.').unwrap_or(&line);
                source += "\r\n";
            }
            inbox.mails.lock().extend(parse_mail(&source));
        }
        writer.write_all(b"250 ok\r\n").await?;
    }
    Ok(())
}

fn parse_mail(source: &str) -> Option<ReceivedMail> {
    let message = MessageParser::default().parse(source)?;
    Some(ReceivedMail {
        recipient: message.to()?.first()?.address()?.into(),
        subject: message.subject()?.into(),
        text: message.body_text(0)?.into(),
        attachments: message
            .attachments()
            .map(|part| {
                (part.attachment_name().unwrap_or_default().into(), part.contents().to_vec())
            })
            .collect(),
    })
}
