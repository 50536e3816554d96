//! The sign-in calls, made as the app makes them.

use serde_json::{Value, json};

use super::{Client, SmtpSink, TestApp, TestResponse};

pub const PASSWORD: &str = "correct horse battery";

impl TestApp {
    pub async fn post_anonymously(&self, path: &str, body: Value) -> TestResponse {
        self.create_anonymous_client().post(path, body).await
    }

    /// Returns a client for the session in a successful response.
    #[track_caller]
    pub fn open_session(&self, session: &Value) -> Client {
        self.create_client(
            session["token"]
                .as_str()
                .expect("the response has no token"),
        )
    }

    /// Signs up with [`PASSWORD`] as the owner of a new company.
    pub async fn sign_up(&self, email: &str) -> TestResponse {
        let request = json!({ "name": "Mara Lind", "companyName": "Lind Pest Care", "email": email, "password": PASSWORD });
        self.post_anonymously("/auth/signup", request).await
    }

    pub async fn log_in(&self, email: &str, password: &str) -> TestResponse {
        self.post_anonymously(
            "/auth/login",
            json!({ "email": email, "password": password }),
        )
        .await
    }

    /// Returns the mailed code.
    pub async fn request_code(&self, sink: &SmtpSink, email: &str) -> String {
        self.post_anonymously("/auth/code/request", json!({ "email": email }))
            .await
            .expect_status(204);
        sink.get_last_mail().find_six_digit_numbers().remove(0)
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> TestResponse {
        self.post_anonymously("/auth/code/verify", json!({ "email": email, "code": code }))
            .await
    }

    /// Returns the session or signup grant for a correct code.
    pub async fn prove_address(&self, sink: &SmtpSink, email: &str) -> Value {
        let code = self.request_code(sink, email).await;
        self.verify_code(email, &code).await.expect_status(200)
    }
}
