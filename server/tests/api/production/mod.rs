mod process;
mod scheduler;
mod tls;
mod web_client;
