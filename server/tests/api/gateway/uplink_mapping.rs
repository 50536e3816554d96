use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

use super::uplinks::{
    create_level_trap, create_mapped_trap, report_values, send_uplink, set_mapping,
};

#[sqlx::test]
async fn state_values_match_across_json_types_and_letter_case(pool: PgPool) {
    let fixture = create_mapped_trap(
        pool,
        json!({ "stateField": "closed", "triggeredValues": ["true", "Shut"] }),
    )
    .await;
    let values = json!([true, false, 1.0, 0, "SHUT", "open"]);

    assert_eq!(
        report_values(&fixture, "closed", values).await,
        json!([1, 1, 2, 2, 3, 3])
    );
}

#[sqlx::test]
async fn dotted_paths_reach_nested_fields(pool: PgPool) {
    let mapping = json!({ "stateField": "inputs.0.level", "triggeredValues": ["1"], "batteryPctField": "power.pct" });
    let fixture = create_mapped_trap(pool, mapping).await;
    let trap = send_uplink(
        &fixture,
        fixture.tick(),
        json!({ "inputs": [{ "level": 1 }], "power": { "pct": 55 } }),
    )
    .await;

    assert_eq!(
        (&trap["counter"], &trap["batteryPct"]),
        (&json!(1), &json!(55))
    );
}

#[sqlx::test]
async fn uplink_that_cannot_be_stored_still_counts(pool: PgPool) {
    let fixture = create_level_trap(pool).await;
    let decoded = json!({ "trapState": "trapped", "raw\0": "x".repeat(5_000) });

    assert_eq!(
        send_uplink(&fixture, fixture.tick(), decoded).await["counter"],
        1
    );
}

#[sqlx::test]
async fn decoded_uplink_without_a_mapping_is_a_detection_problem(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let trap = send_uplink(&fixture, fixture.tick(), json!({ "trapState": "trapped" })).await;
    assert_eq!(
        (&trap["detectionProblem"], &trap["serviceNeeds"][0]["kind"]),
        (&json!("no_mapping"), &json!("detection"))
    );

    set_mapping(
        &fixture,
        json!({ "stateField": "trapState", "triggeredValues": ["trapped"] }),
    )
    .await;
    assert_eq!(fixture.reload().await["detectionProblem"], json!(null));
}

#[sqlx::test]
async fn mapped_field_is_missing_until_it_first_appears(pool: PgPool) {
    let fixture = create_level_trap(pool).await;
    for (field, expected) in [
        ("battVoltage", json!("field_missing")),
        ("trapState", json!(null)),
        ("msgId", json!(null)),
    ] {
        let trap = send_uplink(&fixture, fixture.tick(), json!({ field: 3 })).await;
        assert_eq!(trap["detectionProblem"], expected, "{field}");
    }
}

#[sqlx::test]
async fn type_lists_the_fields_that_its_traps_sent(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    for state in ["normal", "trapped", "trapped"] {
        send_uplink(
            &fixture,
            fixture.tick(),
            json!({ "trapState": state, "power": { "volts": 3.1 } }),
        )
        .await;
    }

    let path = format!(
        "/trap-types/{}/uplink-fields",
        fixture.trap["typeId"].as_str().unwrap()
    );
    let expected = [
        json!({ "path": "power.volts", "sampleValues": ["3.1"] }),
        json!({ "path": "trapState", "sampleValues": ["trapped", "normal"] }),
    ];
    assert_eq!(fixture.owner.list(&path).await, expected);
}
