//! Tests of `traps`.
