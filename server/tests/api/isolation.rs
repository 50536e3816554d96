//! Calls every session route of the OpenAPI document with another company's IDs. A new route fails
//! here until its path parameter and request body are described.

use axum::http::Method;
use serde_json::{Value, json};
use sqlx::PgPool;
use trapward_server::router::build_openapi;

use crate::support::*;

/// Part of every name of the other company's data.
const MARKER: &str = "confidential";

/// The other company's IDs, each under the path segment of its resource.
type Ids = serde_json::Map<String, Value>;

async fn create_other_company(fixture: &TrapFixture) -> Ids {
    let owner = &fixture.owner;
    let customer_path = format!("/customers/{}", get_id(&fixture.customer));
    owner
        .patch(&customer_path, json!({ "name": MARKER }))
        .await
        .expect_status(200);
    owner
        .patch("/company", json!({ "name": MARKER }))
        .await
        .expect_status(200);
    let site = owner
        .post(
            "/sites",
            json!({ "customerId": fixture.customer["id"], "name": MARKER }),
        )
        .await
        .expect_status(201);
    fixture
        .update(json!({ "label": MARKER, "siteId": site["id"] }))
        .await;
    fixture
        .send_event("heartbeat", json!({ "hardwareId": MARKER }))
        .await
        .expect_status(200);
    fixture
        .send_event(MARKER, json!({}))
        .await
        .expect_status(422);
    let invite_id = uuid::Uuid::now_v7();
    sqlx::query("INSERT INTO invites (id, company_id, email, invited_by_name, expires_at, created_at) VALUES ($1, $2, $3, $3, $4, $4)")
        .bind(invite_id)
        .bind(owner.company_id)
        .bind(format!("{MARKER}@example.com"))
        .bind(fixture.app.now() + chrono::TimeDelta::days(7))
        .execute(&fixture.app.state.pool)
        .await
        .unwrap();

    let ids = json!({
        "customers": fixture.customer["id"],
        "sites": site["id"],
        "trap-types": fixture.trap["typeId"],
        "traps": fixture.trap["id"],
        "visits": fixture.record_service("inspection", fixture.tick()).await["id"],
        "notifications": fixture.activate().await["id"],
        "members": fixture.app.create_technician(owner, MARKER).await.user_id,
        "invites": invite_id,
        "quarantined-devices": MARKER,
    });
    ids.as_object().unwrap().clone()
}

/// Returns valid bodies of the schema. If it can name a resource, each body names one of `other`'s.
fn build_bodies(schema: &str, other: &Ids, own: &TrapFixture) -> Vec<Value> {
    let vary = |base: Value, fields: &[(&str, &str)]| -> Vec<Value> {
        let replace = |&(field, resource): &(&str, &str)| {
            let mut body = base.clone();
            body[field] = other[resource].clone();
            body
        };
        fields.iter().map(replace).collect()
    };
    let trap = json!({ "customerId": own.customer["id"], "typeId": own.trap["typeId"], "label": "N", "labels": ["N"] });
    let visit = json!({ "clientId": "visit", "customerId": own.customer["id"], "at": own.app.now(), "note": "N", "traps": [] });
    match schema {
        "CreateTrapRequest" | "CreateTrapBatchRequest" | "UpdateTrapRequest" => vary(
            trap,
            &[
                ("customerId", "customers"),
                ("typeId", "trap-types"),
                ("siteId", "sites"),
            ],
        ),
        "CreateSiteRequest" => vary(json!({ "name": "N" }), &[("customerId", "customers")]),
        "TransferOwnershipRequest" => vary(json!({}), &[("userId", "members")]),
        "CreateVisitRequest" => {
            let mut with_other_trap = visit.clone();
            with_other_trap["traps"] =
                json!([{ "trapId": other["traps"], "actions": ["emptied"] }]);
            [
                vary(visit, &[("customerId", "customers")]),
                vec![with_other_trap],
            ]
            .concat()
        }
        "ConfirmRequest" | "CounterResetRequest" | "VoidVisitRequest" => {
            vec![json!({ "clientId": "c", "reason": "R" })]
        }
        "Position" => vec![json!({ "lat": 1, "lng": 2 })],
        "UpdateMemberRequest" => vec![json!({ "emailAlerts": true })],
        "CreateTrapTypeRequest" => {
            vec![json!({ "name": "N", "requiresEmptying": true, "consumables": [] })]
        }
        // These name no resource. Their routes act on the caller's own company or on the ID in the
        // path.
        ""
        | "CreateCustomerRequest"
        | "UpdateCustomerRequest"
        | "UpdateSiteRequest"
        | "UpdateTrapTypeRequest"
        | "UpdateCompanyRequest"
        | "UpdateUserRequest"
        | "SetPasswordRequest"
        | "PushTokenRequest"
        | "CreateInviteRequest" => vec![json!({ "name": "N" })],
        _ => panic!("build_bodies does not know the request schema {schema}"),
    }
}

/// Returns the operation's URL without a filter, and with each of its ID filters set to `other`'s
/// IDs.
fn build_urls(template: &str, operation: &Value, other: &Ids) -> Vec<String> {
    let get = |resource: &str| other[resource].as_str().unwrap();
    let resource = template.split('/').nth(1).unwrap();
    let segments = template.split('/').map(|segment| {
        if segment.starts_with('{') {
            get(resource)
        } else {
            segment
        }
    });
    let url =
        segments.collect::<Vec<_>>().join("/") + "?from=2026-03-01&to=2026-03-31&timeZone=UTC";

    let parameters = operation["parameters"]
        .as_array()
        .into_iter()
        .flatten()
        .filter(|parameter| parameter["in"] == "query");
    let filters = parameters.filter_map(|parameter| match parameter["name"].as_str().unwrap() {
        "ids" => Some(format!("ids={}", get(resource))),
        name => name
            .strip_suffix("Id")
            .map(|singular| format!("{name}={}", get(&format!("{singular}s")))),
    });
    filters
        .map(|filter| format!("{url}&{filter}"))
        .chain([url.clone()])
        .collect()
}

fn list_session_operations() -> Vec<(Method, String, Value)> {
    let document = serde_json::to_value(build_openapi()).unwrap();
    let mut operations = Vec::new();
    for (template, path) in document["paths"].as_object().unwrap() {
        for (method, operation) in path
            .as_object()
            .unwrap()
            .iter()
            .filter(|(_, operation)| operation["security"].is_null())
        {
            operations.push((
                method.to_uppercase().parse().unwrap(),
                template.clone(),
                operation.clone(),
            ));
        }
    }
    operations
}

async fn read_everything(owner: &Account, ids: &Ids) -> Vec<String> {
    let mut texts = Vec::new();
    for (_, template, operation) in list_session_operations()
        .iter()
        .filter(|(method, ..)| method == Method::GET)
    {
        for url in build_urls(template, operation, ids) {
            let response = owner.get(&url).await;
            assert_eq!(response.status, 200, "GET {url}: {}", response.text);
            texts.push(response.text);
        }
    }
    texts
}

#[sqlx::test]
async fn no_route_reveals_or_changes_another_companys_data(pool: PgPool) {
    let other = TrapFixture::new(pool.clone()).await;
    let ids = create_other_company(&other).await;
    let data_before = read_everything(&other.owner, &ids).await;
    let secrets = [
        MARKER.to_owned(),
        other.owner.company_id.to_string(),
        other.owner.user_id.to_string(),
    ];
    let contains_other_id = |text: &str| ids.values().any(|id| text.contains(id.as_str().unwrap()));

    for (method, template, operation) in list_session_operations() {
        // A company per operation, because some operations end the session.
        let own = TrapFixture::new(pool.clone()).await;
        let schema =
            operation["requestBody"]["content"]["application/json"]["schema"]["$ref"].as_str();
        let schema = schema.unwrap_or_default().rsplit('/').next().unwrap();
        let mut urls = build_urls(&template, &operation, &ids);
        if schema == "UpdateTrapRequest" {
            urls.push(own.build_path(""));
        }
        for url in urls {
            for body in build_bodies(schema, &ids, &own) {
                let response = own.owner.send(method.clone(), &url, body.to_string()).await;
                let description = format!(
                    "{method} {url} {body}: {} {}",
                    response.status, response.text
                );
                if template.contains('{') || contains_other_id(&body.to_string()) {
                    assert_eq!(response.status, 404, "{description}");
                } else if response.status != 404 {
                    assert!(!contains_other_id(&response.text), "{description}");
                    assert!(
                        !secrets.iter().any(|secret| response.text.contains(secret)),
                        "{description}"
                    );
                }
            }
        }
    }
    assert_eq!(read_everything(&other.owner, &ids).await, data_before);
}
