//! Settings shared by the property tests of the readers.

use proptest::test_runner::{Config, RngSeed};

/// A fixed seed, so that a property fails on every run or on none.
pub fn create_proptest_config() -> Config {
    Config { rng_seed: RngSeed::Fixed(4217), failure_persistence: None, ..Config::default() }
}
