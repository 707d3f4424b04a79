fn main() {
    // `sqlx::migrate!` embeds this directory.
    println!("cargo:rerun-if-changed=migrations");
}
