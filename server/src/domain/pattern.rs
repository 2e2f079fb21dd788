use regex::Regex;

/// Compiles a `pattern` that is written in the source, never one built from input.
pub fn compile_pattern(pattern: &str) -> Regex {
    Regex::new(pattern).expect("patterns in the source are valid regular expressions")
}
