//! Tests of `signal_check`.
