//! Translates each gateway format into [`IncomingEvent`]s.

pub mod chirpstack;
pub mod generic;
mod lorawan;
#[cfg(test)]
mod property_tests;
pub mod things_stack;
pub mod values;

use super::model::IncomingEvent;
use crate::error::ApiResult;

#[derive(Debug)]
pub struct ParsedEvent {
    pub event: IncomingEvent,
    /// The optional parts that were dropped, each with its cause.
    pub warnings: Vec<String>,
}

/// A request's events, of which each can be invalid on its own.
pub type ParsedEvents = Vec<ApiResult<ParsedEvent>>;
