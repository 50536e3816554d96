mod figures;
mod outages;
mod scope;

use serde_json::Value;

use crate::support::*;

const MARCH: &str = "from=2026-03-01&to=2026-03-31";

async fn request_report(fixture: &ServiceFixture, customer: &Value, query: &str) -> TestResponse {
    fixture
        .owner
        .get(&format!("/customers/{}/report?{query}", get_id(customer)))
        .await
}

async fn get_report(fixture: &ServiceFixture, query: &str) -> Value {
    request_report(fixture, &fixture.customer, query)
        .await
        .expect_status(200)
}
