use std::net::SocketAddr;

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{Client, WAIT_TIMEOUT};

pub struct LiveClient(pub WebSocketStream<MaybeTlsStream<TcpStream>>);

impl LiveClient {
    pub async fn connect(address: SocketAddr) -> Self {
        Self(
            connect_async(format!("ws://{address}/live"))
                .await
                .unwrap()
                .0,
        )
    }

    pub async fn connect_as(address: SocketAddr, user: &Client) -> Self {
        let mut client = Self::connect(address).await;
        client.send(json!({ "token": user.token })).await;
        assert_eq!(client.receive().await, json!({ "type": "ready" }));
        client
    }

    pub async fn send(&mut self, message: Value) {
        self.0
            .send(Message::text(message.to_string()))
            .await
            .unwrap();
    }

    /// Returns the next message, or `{closeCode}` for a close frame.
    pub async fn receive(&mut self) -> Value {
        loop {
            match tokio::time::timeout(WAIT_TIMEOUT, self.0.next())
                .await
                .unwrap()
                .unwrap()
                .unwrap()
            {
                Message::Text(text) => return serde_json::from_str(&text).unwrap(),
                Message::Close(frame) => {
                    return json!({ "closeCode": u16::from(frame.unwrap().code) });
                }
                _ => {}
            }
        }
    }

    /// Returns the next change of `resource`.
    pub async fn receive_change(&mut self, resource: &str) -> Value {
        let search = async {
            loop {
                let message = self.receive().await;
                if message["resource"] == resource {
                    return message;
                }
            }
        };
        tokio::time::timeout(WAIT_TIMEOUT, search).await.unwrap()
    }

    /// Returns the messages before `expected`.
    pub async fn receive_until(&mut self, expected: Value) -> Vec<Value> {
        let mut earlier_messages = Vec::new();
        loop {
            match self.receive().await {
                message if message == expected => return earlier_messages,
                message => earlier_messages.push(message),
            }
        }
    }
}
