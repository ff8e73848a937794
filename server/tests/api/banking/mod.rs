mod candidates;
mod fixture;
mod matching;
mod postings;
mod reconciliations;
mod statements;
