fn main() {
    // sqlx::migrate! embeds the directory, and Cargo does not notice a new file in it by itself.
    println!("cargo:rerun-if-changed=migrations");
}
