//! The figures of a customer report. They come from events and from visits that are not void, never
//! from a trap's resettable counter.

mod assemble;
mod durations;
mod model;
mod queries;
mod records;
mod routes;
mod scope;
mod totals;

pub use routes::routes;
