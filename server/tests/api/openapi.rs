use trapward_server::router::build_openapi;

const DOCUMENT_PATH: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");

#[test]
fn committed_document_is_current() {
    let generated = build_openapi().to_pretty_json().unwrap() + "\n";
    if std::env::var_os("UPDATE_OPENAPI").is_some() {
        std::fs::write(DOCUMENT_PATH, &generated).unwrap();
    }

    assert!(
        std::fs::read_to_string(DOCUMENT_PATH).unwrap() == generated,
        "openapi.json is out of date; run `UPDATE_OPENAPI=1 cargo test --test api openapi`"
    );
}
