fn main() {
    // `sqlx::migrate!` embeds the directory, and Cargo does not see a file added to it.
    println!("cargo:rerun-if-changed=migrations");
}
