//! Converts names and queries to search keys, in which a partly typed name is a prefix of the name.

use unicode_normalization::UnicodeNormalization;

const FIRST_INITIAL: u32 = 0x1100;
const FIRST_VOWEL: u32 = 0x1161;
const FIRST_FINAL: u32 = 0x11A8;

/// The keystrokes of each conjoining jamo on a two-set Korean keyboard, in code point order.
const INITIAL_KEYSTROKES: [&str; 19] = [
    "ㄱ", "ㄲ", "ㄴ", "ㄷ", "ㄸ", "ㄹ", "ㅁ", "ㅂ", "ㅃ", "ㅅ", "ㅆ", "ㅇ", "ㅈ", "ㅉ", "ㅊ", "ㅋ",
    "ㅌ", "ㅍ", "ㅎ",
];
const VOWEL_KEYSTROKES: [&str; 21] = [
    "ㅏ", "ㅐ", "ㅑ", "ㅒ", "ㅓ", "ㅔ", "ㅕ", "ㅖ", "ㅗ", "ㅗㅏ", "ㅗㅐ", "ㅗㅣ", "ㅛ", "ㅜ",
    "ㅜㅓ", "ㅜㅔ", "ㅜㅣ", "ㅠ", "ㅡ", "ㅡㅣ", "ㅣ",
];
const FINAL_KEYSTROKES: [&str; 27] = [
    "ㄱ", "ㄲ", "ㄱㅅ", "ㄴ", "ㄴㅈ", "ㄴㅎ", "ㄷ", "ㄹ", "ㄹㄱ", "ㄹㅁ", "ㄹㅂ", "ㄹㅅ", "ㄹㅌ",
    "ㄹㅍ", "ㄹㅎ", "ㅁ", "ㅂ", "ㅂㅅ", "ㅅ", "ㅆ", "ㅇ", "ㅈ", "ㅊ", "ㅋ", "ㅌ", "ㅍ", "ㅎ",
];

/// Returns the keystrokes of a jamo in NFKD form, or `None` for any other character.
fn get_keystrokes(character: char) -> Option<&'static str> {
    let get_offset = |first: u32| (u32::from(character) - first) as usize;
    match character {
        '\u{1100}'..='\u{1112}' => Some(INITIAL_KEYSTROKES[get_offset(FIRST_INITIAL)]),
        '\u{1161}'..='\u{1175}' => Some(VOWEL_KEYSTROKES[get_offset(FIRST_VOWEL)]),
        '\u{11A8}'..='\u{11C2}' => Some(FINAL_KEYSTROKES[get_offset(FIRST_FINAL)]),
        // NFKD maps a standalone ㅀ and ㅄ to archaic initials instead of finals.
        '\u{111A}' => Some("ㄹㅎ"),
        '\u{1121}' => Some("ㅂㅅ"),
        // A 12-key phone keyboard shows ㆍ or ᆢ while a vowel is incomplete.
        '\u{119E}' | '\u{11A2}' => Some(""),
        _ => None,
    }
}

/// Returns the search key of `text`: lowercase letters and digits without width variants, accents,
/// spaces or punctuation. Hangul becomes its keystrokes, so "캌" is a prefix of "카카오".
pub fn normalize_text(text: &str) -> String {
    let mut key = String::with_capacity(text.len());
    for character in text.nfkd() {
        match get_keystrokes(character) {
            Some(keystrokes) => key.push_str(keystrokes),
            None if character.is_alphanumeric() => key.extend(character.to_lowercase()),
            None => {}
        }
    }
    key
}

/// Returns the search key of `name` with each syllable reduced to its initial consonant:
/// "skㅎㅇㄴㅅ" for "SK하이닉스".
pub fn normalize_to_initials(name: &str) -> String {
    let is_vowel_or_final = |character: &char| ('\u{1161}'..='\u{11C2}').contains(character);
    let initials: String = name.nfkd().filter(|c| !is_vowel_or_final(c)).collect();
    normalize_text(&initials)
}

/// The byte offsets in a search key at which a letter, digit or syllable of the name begins.
#[derive(Default)]
pub struct SuffixOffsets {
    pub word_starts: Vec<usize>,
    pub inside_words: Vec<usize>,
}

/// Returns the offsets in `normalize_text(name)` other than 0. A word starts after a space or
/// punctuation, at a capital after a lowercase letter, and where the script changes ("SK하이닉스").
pub fn find_suffix_offsets(name: &str) -> SuffixOffsets {
    let mut offsets = SuffixOffsets::default();
    let mut byte_offset = 0;
    let mut previous = ' ';
    for character in name.nfc() {
        let key_length = normalize_text(character.encode_utf8(&mut [0; 4])).len();
        if key_length > 0 && byte_offset > 0 {
            let is_word_start = !previous.is_alphanumeric()
                || previous.is_ascii() != character.is_ascii()
                || (previous.is_lowercase() && character.is_uppercase());
            if is_word_start {
                offsets.word_starts.push(byte_offset);
            } else {
                offsets.inside_words.push(byte_offset);
            }
        }
        byte_offset += key_length;
        previous = character;
    }
    offsets
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::test_support::build_proptest_config;

    fn assert_prefixes(name: &str, inputs: &[&str]) {
        for input in inputs {
            assert!(
                normalize_text(name).starts_with(&normalize_text(input)),
                "{input} is not a prefix of {name}"
            );
        }
    }

    #[test]
    fn key_ignores_case_width_accents_spaces_and_punctuation() {
        assert_eq!(normalize_text(" Ｅstée-Lauder, ２ "), "esteelauder2");
    }

    #[test]
    fn every_keystroke_of_a_korean_name_is_a_prefix() {
        assert_prefixes("삼성", &["ㅅ", "사", "삼", "삼ㅅ", "삼서", "삼성"]);
    }

    #[test]
    fn final_consonant_matches_the_next_initial() {
        assert_prefixes("카카오", &["캌", "카캉"]);
    }

    #[test]
    fn compound_final_matches_a_final_and_the_next_initial() {
        assert_prefixes("셀트리온", &["셅"]);
    }

    #[test]
    fn first_keystroke_of_a_compound_vowel_is_a_prefix() {
        assert_prefixes("한화", &["한호"]);
    }

    #[test]
    fn incomplete_vowel_of_a_phone_keyboard_is_ignored() {
        assert_prefixes("삼성", &["삼ㅅㆍ", "삼ㅅᆢ"]);
    }

    #[test]
    fn consonants_that_the_keyboard_merged_are_separated() {
        assert_eq!(normalize_text("ㄳㅄㅀㄼ"), "ㄱㅅㅂㅅㄹㅎㄹㅂ");
    }

    #[test]
    fn initials_keep_latin_letters() {
        assert_eq!(normalize_to_initials("SK하이닉스"), "skㅎㅇㄴㅅ");
    }

    #[test]
    fn words_start_at_separators_capitals_and_script_changes() {
        let name = "KakaoBank co-op뱅크";
        let key = normalize_text(name);

        let offsets = find_suffix_offsets(name).word_starts;

        let suffixes: Vec<_> = offsets.iter().map(|offset| &key[*offset..]).collect();
        let expected = ["bankcoop뱅크", "coop뱅크", "op뱅크", "뱅크"].map(normalize_text);
        assert_eq!(suffixes, expected);
    }

    proptest! {
        #![proptest_config(build_proptest_config())]

        #[test]
        fn key_ignores_unicode_composition(text in "[가-힣a-zÀ-ÿ ]{0,12}") {
            let decomposed: String = text.nfd().collect();
            prop_assert_eq!(normalize_text(&decomposed), normalize_text(&text));
        }

        #[test]
        fn offsets_are_character_boundaries_of_the_key(name in "\\PC{0,20}") {
            let key = normalize_text(&name);
            let offsets = find_suffix_offsets(&name);
            for offset in [offsets.word_starts, offsets.inside_words].concat() {
                prop_assert!(key.is_char_boundary(offset));
            }
        }
    }
}
