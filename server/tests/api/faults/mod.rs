//! Random work from every area against a server process, with lost responses, kills and database restarts.
//!
//! `npm run test:faults` runs the ignored tests, which are long or need PostgreSQL's programs.

mod backup;
mod cluster;
mod company;
mod consistency;
mod deployment;
mod limits;
mod load;
mod member;
mod model;
mod recovery;
mod saturation;
mod scenarios;
mod simulation;
