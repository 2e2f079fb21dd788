//! Detects text that tells the reader to buy, sell, hold or size a position.
//!
//! A summary only describes what happened, so the grammatical forms of advice are rejected whatever
//! their verb. Each language first masks the reported facts that share such a form.
//! `docs/explainer.md` gives the measured error rates.

mod english;
mod korean;

use regex::Regex;
use unicode_normalization::UnicodeNormalization;

use crate::domain::pattern::compile_pattern;

/// Returns whether `text` holds an order instruction in English or Korean.
pub fn contains_order_instruction(text: &str) -> bool {
    let normalized_text = text
        .nfkc()
        .collect::<String>()
        .to_lowercase()
        .replace('’', "'")
        .replace(['"', '“', '”', '‘'], "");
    english::contains_advice(&normalized_text) || korean::contains_advice(&normalized_text)
}

/// `\w` is narrowed to ASCII, since repeating the Unicode class exceeds the regex size limit.
fn compile_alternatives(patterns: &[&str]) -> Regex {
    compile_pattern(&patterns.join("|").replace(r"\w", "[[:word:]]"))
}

#[cfg(test)]
mod tests {
    use std::fs;

    use super::*;

    /// Returns the sentences of a model-labelled file that the filter misjudges, and the file's length.
    fn evaluate_file(set_name: &str, file_stem: &str) -> (Vec<String>, usize) {
        let path = format!(
            "{}/tests/data/order_instructions/{set_name}/{file_stem}.txt",
            env!("CARGO_MANIFEST_DIR")
        );
        let text = fs::read_to_string(path).unwrap();
        let errors = text.lines().filter(|sentence| {
            contains_order_instruction(sentence) != file_stem.ends_with("block")
        });
        (errors.map(str::to_owned).collect(), text.lines().count())
    }

    const FILE_STEMS: [&str; 4] = ["en_block", "en_allow", "ko_block", "ko_allow"];

    #[test]
    fn judges_every_tuning_sentence_as_labelled() {
        for file_stem in FILE_STEMS {
            assert_eq!(evaluate_file("tuning", file_stem).0, [""; 0], "{file_stem}");
        }
    }

    /// The held-out set measures the filter. Tune on other sentences, then update `docs/explainer.md`.
    #[test]
    fn has_the_documented_error_counts_on_the_held_out_set() {
        let counts = FILE_STEMS.map(|file_stem| {
            let (errors, sentence_count) = evaluate_file("held_out", file_stem);
            (errors.len(), sentence_count)
        });

        assert_eq!(counts, [(2, 42), (2, 42), (0, 42), (0, 42)]);
    }
}
