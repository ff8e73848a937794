//! Searches behind the app's pickers. They give only IDs, codes and names, so any member of the entity may use them.

mod queries;
pub mod routes;
