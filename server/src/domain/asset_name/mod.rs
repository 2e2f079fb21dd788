//! The names of an asset: the display name, the short name and the aliases.

mod aliases;
mod english_names;

use std::sync::LazyLock;

use regex::Regex;

use crate::domain::pattern::compile_pattern;

pub use aliases::get_aliases;
pub use english_names::get_english_name;

/// The description of an ordinary share or its depositary receipt, to the end of the name.
static SHARE_DESCRIPTION: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"(?ix) ,?\s (-\s)? (new\s)?
        ( (common|capital)\s stock
        | (registered\s)? (common|ordinary|subordinate\s voting|new\s york\s registry)\s shares?
        | shares\s of\s beneficial\s interest
        | ((un)?sponsored\s)? (american\s deposit[ao]ry | (?-i:AD[RS]s?))
        ) \b.*",
    )
});

/// Words that distinguish a security from the ordinary share of the same issuer.
static OTHER_SECURITY_TYPE: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"(?i)\b(preferred|preference|warrants?)\b"));

/// The terms that follow the type of a warrant, right or unit.
static SECURITY_TERMS: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"(?i)\b(warrants?|rights?|units?),? \(?each\b.*"));

static TRAILING_SHARE_CLASS: LazyLock<Regex> = LazyLock::new(|| compile_pattern(r" Class [A-Z]$"));

/// One legal form with its separator, for a pattern with the flags `ix`.
const LEGAL_FORM: &str = r"[\s,.]+ (?:(?:&|and)\s)?
    (?: inc | incorporated | corp | corporation | co | company | ltd | limited
      | p\.?l\.?c | l\.?l\.?c | l\.?p | n\.?v | s\.?a | s\.p\.a | a/s | ag | se | pbc ) \.?";

/// Legal forms that end the issuer's name, and the start of what follows. In "Packaging Corporation
/// of America" the word is part of the name.
static ISSUER_LEGAL_FORMS: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(&format!(
        r"(?ix) (?:{LEGAL_FORM})+
        ( $ | \s [(0-9]
        | \s (class | series | [ivx]+ | preferred | deposit[ao]ry | warrants? | rights? | units?) \b )"
    ))
});

/// Any sequence of legal forms, share classes and parenthesized remarks that ends a name.
static NAME_SUFFIXES: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(&format!(
        r"(?ix) ( {LEGAL_FORM} | \s? \( [^)]* \)
        | ,?\s (holdings? | group | (class|series)\s[a-z] | ad[rs] | 홀딩스? | 그룹) )+ $"
    ))
});

/// Issuers whose name is an ordinary word without its legal form.
const NAMES_WITH_LEGAL_FORM: [&str; 2] = ["News Corp", "Southern Company"];

/// Returns `listed_name` without listing boilerplate and legal form: "Alphabet Class A" for
/// "Alphabet Inc. Class A Common Stock". The share class and any other security type remain.
pub fn clean_display_name(listed_name: &str) -> String {
    remove_legal_form(&remove_share_description(listed_name))
}

/// Returns "Coca-Cola" for "The Coca-Cola Company", in any case.
pub fn remove_legal_form(name: &str) -> String {
    let name = name
        .strip_prefix("The ")
        .or(name.strip_prefix("the "))
        .unwrap_or(name);
    if needs_legal_form(name) {
        return name.to_owned();
    }
    ISSUER_LEGAL_FORMS.replace(name, "$1").into_owned()
}

fn needs_legal_form(name: &str) -> bool {
    NAMES_WITH_LEGAL_FORM
        .iter()
        .any(|prefix| name.starts_with(prefix))
}

fn remove_share_description(listed_name: &str) -> String {
    let words: Vec<&str> = listed_name
        .split_whitespace()
        .filter(|word| *word != "(The)")
        .collect();
    let name = words.join(" ");
    let name = SECURITY_TERMS.replace(&name, "$1");

    match SHARE_DESCRIPTION.find(&name) {
        Some(description) if !OTHER_SECURITY_TYPE.is_match(description.as_str()) => {
            let issuer = &name[..description.start()];
            let share_class = TRAILING_SHARE_CLASS.find(description.as_str());
            format!("{issuer}{}", share_class.map_or("", |class| class.as_str()))
        }
        _ => name.into_owned(),
    }
}

/// Returns an English or Korean `display_name` without legal and class suffixes: "NVIDIA" for
/// "NVIDIA Corporation", and "알파벳" for "알파벳 Class A".
pub fn get_short_name(display_name: &str) -> &str {
    let name = display_name.strip_prefix("The ").unwrap_or(display_name);
    match NAME_SUFFIXES.find(name) {
        Some(suffixes) if suffixes.start() > 0 && !needs_legal_form(name) => {
            &name[..suffixes.start()]
        }
        _ => name,
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::test_support::build_proptest_config;

    #[test]
    fn display_name_drops_the_share_description() {
        for (listed_name, expected) in [
            ("Apple Inc. Common Stock", "Apple"),
            ("Acme Corp. - Common Shares (Canada)", "Acme"),
            ("Acme Company (The) Common Stock", "Acme"),
            ("Acme  Limited Sponsored ADR", "Acme"),
            (
                "Acme PLC American Depositary Shares each representing two Class A shares",
                "Acme",
            ),
        ] {
            assert_eq!(clean_display_name(listed_name), expected);
        }
    }

    #[test]
    fn display_name_drops_the_legal_form() {
        for (listed_name, expected) in [
            ("The Coca-Cola Company", "Coca-Cola"),
            ("JPMorgan Chase & Co.", "JPMorgan Chase"),
            ("Samsung Electronics Co., Ltd.", "Samsung Electronics"),
            ("Acme Holdings, Inc.", "Acme Holdings"),
            ("Acme Corp. II Warrants", "Acme II Warrants"),
        ] {
            assert_eq!(clean_display_name(listed_name), expected);
        }
    }

    #[test]
    fn display_name_keeps_a_legal_form_that_is_part_of_the_name() {
        for name in ["Packaging Corporation of America", "News Corporation"] {
            assert_eq!(clean_display_name(name), name);
        }
    }

    #[test]
    fn display_name_keeps_the_share_class() {
        for listed_name in [
            "Acme Inc. Class B Common Stock",
            "Acme Inc. Common Stock Class B",
        ] {
            assert_eq!(clean_display_name(listed_name), "Acme Class B");
        }
    }

    #[test]
    fn display_name_keeps_other_security_types() {
        for listed_name in [
            "Acme 6% Series A Preferred Stock",
            "Acme Common Stock Purchase Warrants",
        ] {
            assert_eq!(clean_display_name(listed_name), listed_name);
        }
    }

    #[test]
    fn display_name_drops_the_terms_of_a_unit() {
        let listed_name = "Acme Corp. Units each consisting of one ordinary share and one warrant";

        assert_eq!(clean_display_name(listed_name), "Acme Units");
    }

    #[test]
    fn short_name_drops_legal_and_class_suffixes() {
        for (display_name, expected) in [
            ("NVIDIA Corporation", "NVIDIA"),
            ("Alphabet Inc. Class A", "Alphabet"),
            ("JPMorgan Chase & Co.", "JPMorgan Chase"),
            ("The Coca-Cola Company", "Coca-Cola"),
            ("Samsung Electronics Co., Ltd.", "Samsung Electronics"),
            ("ASML Holding N.V.", "ASML"),
            ("Southern Copper Corporation", "Southern Copper"),
            ("알파벳 Class A", "알파벳"),
            ("소니 그룹(ADR)", "소니"),
        ] {
            assert_eq!(get_short_name(display_name), expected);
        }
    }

    #[test]
    fn short_name_keeps_a_word_that_only_ends_like_a_suffix() {
        for name in ["Cisco", "Visa", "Johnson & Johnson", "POSCO홀딩스"] {
            assert_eq!(get_short_name(name), name);
        }
    }

    proptest! {
        #![proptest_config(build_proptest_config())]

        #[test]
        fn a_name_never_becomes_empty(name in "[A-Z가-힣]\\PC{0,12}( Inc\\.| ADR| Common Stock){0,3}") {
            prop_assert!(!get_short_name(&clean_display_name(&name)).is_empty());
        }
    }
}
