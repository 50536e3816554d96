use std::collections::HashSet;

use axum::body::{Body, BodyDataStream};
use axum::http::{Request, header};
use futures_util::{StreamExt, TryStreamExt};
use serde_json::json;
use sqlx::PgPool;
use tower::ServiceExt;
use trapward_server::router::build_router;

use crate::support::*;

fn parse_rows(text: &str) -> Vec<csv::StringRecord> {
    csv::Reader::from_reader(text.as_bytes())
        .records()
        .collect::<Result<_, _>>()
        .unwrap()
}

/// Inserts entries with distinct titles and one `at`, so that only the ID separates batches.
async fn insert_entries(fixture: &ServiceFixture, entry_count: i32) {
    sqlx::query(
        r#"INSERT INTO log_entries (id, company_id, at, recorded_at, ref_id, kind, title, details)
           SELECT gen_random_uuid(), $1, $2, $2, $1, 'note', index, '{"kind": "note"}'
           FROM generate_series(1, $3) index"#,
    )
    .bind(fixture.owner.company_id)
    .bind(fixture.app.now())
    .bind(entry_count)
    .execute(&fixture.app.state.pool)
    .await
    .unwrap();
}

async fn start_export(fixture: &ServiceFixture) -> BodyDataStream {
    let authorization = format!("Bearer {}", fixture.owner.token.as_ref().unwrap());
    let request = Request::get("/log/export")
        .header(header::AUTHORIZATION, authorization)
        .body(Body::empty())
        .unwrap();
    build_router(fixture.app.state.clone())
        .oneshot(request)
        .await
        .unwrap()
        .into_body()
        .into_data_stream()
}

#[sqlx::test]
async fn file_has_a_byte_order_mark_a_header_and_local_times(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let trap = fixture.create_trap("T-01", "Snap trap").await;
    fixture
        .service_trap(&trap, "emptied", "2026-02-28T23:30:00Z".parse().unwrap())
        .await;

    let response = fixture
        .owner
        .get("/log/export?kind=service&timeZone=Europe/Copenhagen")
        .await;

    assert_eq!(
        response.headers[header::CONTENT_TYPE],
        "text/csv; charset=utf-8"
    );
    assert_eq!(
        response.text,
        "\u{FEFF}time,kind,trap,text,customer,user,site,recorded,voided\r\n\
         2026-03-01T00:30:00+01:00,service,T-01,T-01 emptied,Harbour Bakery,Olivia Owner,,2026-03-02T10:00:00+01:00,\r\n"
    );
}

#[sqlx::test]
async fn user_text_survives_as_text(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let customer = fixture.owner.create_customer("Bäckerei Ørsted").await;
    let trap = fixture
        .owner
        .create_trap(&customer, "=1+1", json!({ "hardwareId": null }))
        .await;
    let note = "Said \"no\", twice\r\n<script>alert(1)</script>";
    let service = build_service(&trap, &[], json!({ "note": note }));
    fixture
        .create_visit(json!({ "customerId": customer["id"], "traps": [service] }))
        .await;

    let rows = parse_rows(&fixture.owner.get("/log/export?kind=note").await.text);

    let cells: Vec<_> = rows[0].iter().collect();
    assert_eq!(
        cells[2..5],
        ["'=1+1", &format!("'=1+1 note: “{note}”"), "Bäckerei Ørsted"]
    );
}

#[sqlx::test]
async fn customer_filter_exports_only_that_customer(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let dairy = fixture.owner.create_customer("Millbrook Dairy").await;
    fixture.create_visit(json!({ "note": "Bakery" })).await;
    fixture
        .create_visit(json!({ "customerId": dairy["id"], "note": "Dairy" }))
        .await;

    let rows = parse_rows(
        &fixture
            .owner
            .get(&format!("/log/export?customerId={}", get_id(&dairy)))
            .await
            .text,
    );

    assert_eq!(
        rows.iter().map(|row| &row[4]).collect::<Vec<_>>(),
        ["Millbrook Dairy"; 2]
    );
}

#[sqlx::test]
async fn export_of_100_000_rows_is_complete_and_arrives_in_small_chunks(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    insert_entries(&fixture, 100_000).await;

    let chunks: Vec<_> = start_export(&fixture).await.try_collect().await.unwrap();

    assert!(chunks.iter().all(|chunk| chunk.len() < 100_000));
    let rows = parse_rows(str::from_utf8(&chunks.concat()).unwrap());
    assert_eq!(
        (
            rows.len(),
            rows.iter().map(|row| &row[3]).collect::<HashSet<_>>().len()
        ),
        (100_000, 100_000)
    );
}

#[sqlx::test]
async fn database_failure_during_an_export_aborts_the_body(pool: PgPool) {
    let fixture = ServiceFixture::new(pool.clone()).await;
    insert_entries(&fixture, 1_500).await;
    let mut chunks = start_export(&fixture).await;
    chunks.next().await.unwrap().unwrap();

    pool.close().await;

    assert!(chunks.try_collect::<Vec<_>>().await.is_err());
}
