use std::io;
use std::sync::{Arc, Mutex};

use mail_parser::MessageParser;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

/// An SMTP server on a free loopback port that keeps what it receives.
#[derive(Clone)]
pub struct SmtpSink {
    pub url: String,
    state: Arc<Mutex<SinkState>>,
}

#[derive(Default)]
struct SinkState {
    mails: Vec<ReceivedMail>,
    refused_recipients: Vec<String>,
    connection_count: usize,
    is_silent: bool,
}

#[derive(Clone, Debug)]
pub struct ReceivedMail {
    pub recipients: Vec<String>,
    pub header_names: Vec<String>,
    pub subject: String,
    pub text: String,
    pub html: String,
}

impl SmtpSink {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let sink = Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            state: Arc::default(),
        };
        let server = sink.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(server.clone().serve_connection(stream));
            }
        });
        sink
    }

    pub fn list_mails(&self) -> Vec<ReceivedMail> {
        self.state.lock().unwrap().mails.clone()
    }

    pub fn list_recipients(&self) -> Vec<String> {
        self.list_mails()
            .into_iter()
            .flat_map(|mail| mail.recipients)
            .collect()
    }

    #[track_caller]
    pub fn get_last_mail(&self) -> ReceivedMail {
        self.list_mails().pop().expect("no mail was received")
    }

    pub fn count_connections(&self) -> usize {
        self.state.lock().unwrap().connection_count
    }

    pub fn set_refused_recipients(&self, addresses: &[&str]) {
        self.state.lock().unwrap().refused_recipients =
            addresses.iter().map(ToString::to_string).collect();
    }

    /// Makes the server accept connections and never answer.
    pub fn stop_answering(&self) {
        self.state.lock().unwrap().is_silent = true;
    }

    async fn serve_connection(self, mut stream: TcpStream) -> io::Result<()> {
        self.state.lock().unwrap().connection_count += 1;
        if self.state.lock().unwrap().is_silent {
            return std::future::pending().await;
        }
        let (reader, mut writer) = stream.split();
        let mut lines = BufReader::new(reader).lines();
        let mut recipients = Vec::new();
        writer.write_all(b"220 sink\r\n").await?;
        while let Some(command) = lines.next_line().await? {
            let mut reply = "250 OK\r\n";
            if let Some(address) = command.strip_prefix("RCPT TO:") {
                let address = address.trim_matches(['<', '>']).to_owned();
                if self
                    .state
                    .lock()
                    .unwrap()
                    .refused_recipients
                    .contains(&address)
                {
                    reply = "550 No such mailbox\r\n";
                }
                recipients.push(address);
            } else if command == "DATA" {
                writer.write_all(b"354 Continue\r\n").await?;
                let mut source = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    source.extend([line.strip_prefix('.').unwrap_or(&line), "\r\n"]);
                }
                self.state.lock().unwrap().mails.push(ReceivedMail::parse(
                    std::mem::take(&mut recipients),
                    &source,
                ));
            }
            writer.write_all(reply.as_bytes()).await?;
        }
        Ok(())
    }
}

impl ReceivedMail {
    fn parse(recipients: Vec<String>, source: &str) -> Self {
        let message = MessageParser::default().parse(source).unwrap();
        Self {
            recipients,
            header_names: message
                .headers()
                .iter()
                .map(|header| header.name().to_owned())
                .collect(),
            subject: message.subject().unwrap().to_owned(),
            text: message.body_text(0).unwrap().replace("\r\n", "\n"),
            html: message.body_html(0).unwrap().into_owned(),
        }
    }

    /// Returns the distinct six-digit numbers of the subject and both bodies.
    pub fn find_six_digit_numbers(&self) -> Vec<String> {
        let content = format!("{} {} {}", self.subject, self.text, self.html);
        let digit_runs = content.split(|character: char| !character.is_ascii_digit());
        let mut numbers: Vec<_> = digit_runs
            .filter(|digits| digits.len() == 6)
            .map(str::to_owned)
            .collect();
        numbers.dedup();
        numbers
    }
}
