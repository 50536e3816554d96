use axum::Router;
use axum::body::{Body, to_bytes};
use axum::http::{HeaderMap, Method, Request, StatusCode, header};
use serde_json::Value;
use tower::ServiceExt;

/// Calls the router in process.
#[derive(Clone)]
pub struct Client {
    router: Router,
    pub token: Option<String>,
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub text: String,
    /// Null when `text` is not JSON.
    pub body: Value,
}

impl TestResponse {
    pub fn new(status: StatusCode, headers: HeaderMap, text: String) -> Self {
        Self {
            status: status.as_u16(),
            headers,
            body: serde_json::from_str(&text).unwrap_or_default(),
            text,
        }
    }

    /// Asserts the status and returns the JSON body.
    #[track_caller]
    pub fn expect_status(self, expected: u16) -> Value {
        assert_eq!(
            self.status, expected,
            "unexpected status with body {}",
            self.text
        );
        self.body
    }

    #[track_caller]
    pub fn expect_error(self, expected_status: u16, expected_code: &str) -> Value {
        let body = self.expect_status(expected_status);
        assert_eq!(body["code"], expected_code, "{body}");
        body
    }

    #[track_caller]
    pub fn expect_field_error(self, field: &str, expected_code: &str) {
        let body = self.expect_error(422, "invalid");
        assert_eq!(body["fieldErrors"][field]["code"], expected_code, "{body}");
    }
}

impl Client {
    pub fn new(router: Router, token: Option<String>) -> Self {
        Self { router, token }
    }

    pub async fn send(&self, method: Method, path: &str, body: impl Into<Body>) -> TestResponse {
        let mut request = Request::builder()
            .method(method)
            .uri(path)
            .header(header::CONTENT_TYPE, "application/json");
        if let Some(token) = &self.token {
            request = request.header(header::AUTHORIZATION, format!("Bearer {token}"));
        }
        let response = self
            .router
            .clone()
            .oneshot(request.body(body.into()).unwrap())
            .await
            .unwrap();
        let (parts, body) = response.into_parts();
        let text = String::from_utf8(to_bytes(body, usize::MAX).await.unwrap().to_vec()).unwrap();
        TestResponse::new(parts.status, parts.headers, text)
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        self.send(Method::GET, path, Body::empty()).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        self.send(Method::POST, path, body.to_string()).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        self.send(Method::PUT, path, body.to_string()).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        self.send(Method::PATCH, path, body.to_string()).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        self.send(Method::DELETE, path, Body::empty()).await
    }

    /// Returns the items of every page of a list.
    pub async fn list(&self, path: &str) -> Vec<Value> {
        let separator = if path.contains('?') { '&' } else { '?' };
        let mut page = self.get(path).await.expect_status(200);
        let mut items = Vec::new();
        loop {
            items.append(page["items"].as_array_mut().unwrap());
            let Some(cursor) = page["nextCursor"].as_str() else {
                return items;
            };
            page = self
                .get(&format!("{path}{separator}cursor={cursor}"))
                .await
                .expect_status(200);
        }
    }
}
