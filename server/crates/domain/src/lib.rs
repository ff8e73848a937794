//! Pure accounting calculations. Nothing in this crate performs I/O or reads the clock.

pub mod calendar;
pub mod currency;
