fn main() {
    // `embed_migrations!` does not make Cargo notice a new or changed migration.
    println!("cargo::rerun-if-changed=migrations");
}
