//! Tests of `companies`.
