//! Tests of `customers`.
