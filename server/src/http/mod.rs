//! Request handling that every feature shares.

pub mod extract;
pub mod pagination;
pub mod validation;

pub use extract::{Json, Path, Query};
pub use pagination::{IdsParams, Page, PageParams, PageRequest};
pub use validation::{
    FieldErrorCode, MAX_NOTE_LENGTH, MAX_TEXT_LENGTH, Validator, deserialize_patch,
};
