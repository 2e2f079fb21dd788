//! Validated search text.

use super::normalization::normalize_text;

const MAX_QUERY_CHARACTER_COUNT: usize = 100;

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum InvalidSearchQuery {
    #[error("invalid parameter q: blank, expected at least 1 character")]
    Empty,
    #[error("invalid parameter q: {0} characters, expected at most {MAX_QUERY_CHARACTER_COUNT}")]
    TooLong(usize),
}

/// Search text. It has no `Debug` or `Display`, so that it cannot reach a log.
#[derive(Clone)]
pub struct SearchQuery {
    text: String,
    key: String,
}

impl SearchQuery {
    pub fn parse(input: &str) -> Result<Self, InvalidSearchQuery> {
        match input.trim().chars().count() {
            0 => Err(InvalidSearchQuery::Empty),
            1..=MAX_QUERY_CHARACTER_COUNT => Ok(Self::from_text(input.trim())),
            character_count => Err(InvalidSearchQuery::TooLong(character_count)),
        }
    }

    pub(super) fn from_text(text: &str) -> Self {
        let mut key = normalize_text(text);
        if has_krx_suffix(&key) {
            key.truncate(key.len() - "ks".len());
        }
        Self {
            text: text.to_owned(),
            key,
        }
    }

    pub fn text(&self) -> &str {
        &self.text
    }

    /// The normalized text, which is empty when the text has no letter or digit.
    pub fn key(&self) -> &str {
        &self.key
    }
}

/// Returns whether `key` is a KRX code followed by Yahoo's `.KS` or `.KQ`.
fn has_krx_suffix(key: &str) -> bool {
    matches!(
        key.as_bytes(),
        [b'0'..=b'9', _, _, _, _, _, b'k', b's' | b'q']
    )
}
