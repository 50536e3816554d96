//! Whatever a gateway sends, the parsers yield an error or an event that PostgreSQL can store: one
//! unstorable value would abort the merged transaction of other requests too.

use chrono::Datelike;
use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use serde_json::{Value, json};

use super::{ParsedEvent, chirpstack, generic, things_stack};

fn generate_json() -> impl Strategy<Value = Value> {
    let scalar = prop_oneof![
        any::<Option<bool>>().prop_map(|value| json!(value)),
        any::<i64>().prop_map(Value::from),
        any::<f64>().prop_map(Value::from),
        (-50..2_000_000_000_i64).prop_map(Value::from),
        "(?s).{0,8}".prop_map(Value::from),
        "[a\\x00:-]{0,4}".prop_map(Value::from),
        "[+-]?[0-9]{4,6}-[01][0-9]-[0-3][0-9]T[0-2][0-9]:[0-5][0-9]:[56][0-9](\\.[0-9]{1,12})?(Z|[+-]23:59)?"
            .prop_map(Value::from),
    ];
    let nested = scalar.clone().prop_recursive(3, 16, 4, |inner| {
        prop_oneof![
            prop::collection::vec(inner.clone(), 0..4).prop_map(Value::from),
            prop::collection::vec(("[a.\\x00]{0,3}", inner), 0..4).prop_map(Value::from_iter),
        ]
    });
    prop_oneof![2 => scalar, 1 => nested]
}

/// One body with the fields of all three formats.
fn build_body([id, time, battery, payload]: [Value; 4]) -> Vec<u8> {
    let body = json!({
        "hardwareId": id, "kind": "activation", "deviceTime": time,
        "batteryPct": battery, "payload": payload,
        "end_device_ids": { "dev_eui": id }, "received_at": time,
        "uplink_message": {
            "decoded_payload": payload, "last_battery_percentage": { "value": battery },
        },
        "deviceInfo": { "devEui": id }, "time": time, "object": payload, "batteryLevel": battery,
    });
    body.to_string().into_bytes()
}

fn parse_with_every_format(body: &[u8]) -> impl Iterator<Item = ParsedEvent> {
    let results = [
        generic::parse_request(body),
        things_stack::parse_request(body),
        chirpstack::parse_request(Some("up"), body),
    ];
    results.into_iter().flatten().flatten().flatten()
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 2_000, rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

    #[test]
    fn parsed_events_are_storable(values in prop::array::uniform4(generate_json())) {
        for ParsedEvent { event, .. } in parse_with_every_format(&build_body(values)) {
            prop_assert!(!event.hardware_key.is_empty() && !event.hardware_id.contains('\0'));
            prop_assert!((1..=9999).contains(&event.device_time.year()));
            prop_assert_eq!(event.device_time.timestamp_subsec_nanos() % 1_000, 0);
            prop_assert!(event.battery_pct.is_none_or(|pct| (0..=100).contains(&pct)));
            prop_assert!(!json!(event.payload).to_string().contains("\\u0000"));
            prop_assert!(event.uplink.iter().flat_map(|fields| fields.iter()).all(|(path, _)| !path.contains('\0')));
        }
    }

    #[test]
    fn invalid_element_does_not_affect_the_others(element in generate_json()) {
        let event = json!({ "hardwareId": "A1", "kind": "activation", "deviceTime": 1 });
        let body = json!([event, element, event]).to_string();
        let events = generic::parse_request(body.as_bytes()).unwrap();
        prop_assert_eq!(Vec::from_iter(events.iter().map(Result::is_ok)), [true, false, true]);
    }

    #[test]
    fn optional_values_never_reject_an_event(battery in generate_json(), payload in generate_json()) {
        let body = build_body([json!("A1"), json!(1), battery, payload]);
        prop_assert_eq!(parse_with_every_format(&body).count(), 3);
    }

    #[test]
    fn truncated_body_yields_no_event(length: prop::sample::Index) {
        let body = build_body([json!("A1"), json!(1), json!(50), json!({ "state": "sprung" })]);
        prop_assert_eq!(parse_with_every_format(&body[..length.index(body.len())]).count(), 0);
    }

    #[test]
    fn arbitrary_bytes_yield_no_event(body in prop::collection::vec(any::<u8>(), 0..64)) {
        prop_assert_eq!(parse_with_every_format(&body).count(), 0);
    }
}
