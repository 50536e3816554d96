//! Tests of `trap_types`.
