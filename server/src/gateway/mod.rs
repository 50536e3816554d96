//! Events from trap gateways. A request is parsed by one of the `formats`, merged with the
//! company's concurrent requests by the `batcher`, and committed by `ingest`.

mod batcher;
pub mod decoded_fields;
pub mod formats;
mod ingest;
mod key;
pub mod model;
pub mod quarantine;
mod retention;
mod routes;
mod shared_reads;
mod status;
mod uplink_fields;
mod webhooks;

pub use batcher::IngestBatcher;
pub use key::KeyLookups;
pub use retention::delete_expired_events;
pub use routes::routes;
