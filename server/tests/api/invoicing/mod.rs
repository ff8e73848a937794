mod aging;
mod credits;
mod documents;
pub mod fixture;
mod payments;
mod simulation;
mod tax;
