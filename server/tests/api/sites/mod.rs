//! Tests of `sites`.
