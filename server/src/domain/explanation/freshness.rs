//! Decides whether a stored summary still describes the move.

use chrono::{DateTime, TimeDelta, Utc};

use super::StoredExplanation;
use crate::domain::quote::Quote;
use crate::domain::sources::{Source, SourceKind};

const MIN_REWRITE_INTERVAL: TimeDelta = TimeDelta::minutes(10);
/// In percentage points. It also stands in for the standard deviation of a new listing.
const MIN_LARGE_MOVE: f64 = 2.0;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Freshness {
    /// The price has left the move that the summary describes, so it must not be served.
    pub is_contradicted: bool,
    pub is_rewrite_due: bool,
}

/// Compares `stored` with the current `quote` and `sources`.
pub fn assess_freshness(
    stored: &StoredExplanation,
    quote: &Quote,
    sources: &[Source],
    now: DateTime<Utc>,
) -> Freshness {
    let is_contradicted =
        stored
            .change_pct
            .zip(quote.change_pct)
            .is_some_and(|(described_pct, current_pct)| {
                is_different_move(described_pct, current_pct, quote.daily_change_std_dev_pct)
            });
    let has_new_disclosure = sources.iter().any(|source| {
        source.kind == SourceKind::Disclosure
            && !stored
                .explanation
                .sources
                .iter()
                .any(|known_source| known_source.url == source.url)
    });
    Freshness {
        is_contradicted,
        is_rewrite_due: (is_contradicted || has_new_disclosure)
            && now - stored.explanation.generated_at >= MIN_REWRITE_INTERVAL,
    }
}

fn is_different_move(described_pct: f64, current_pct: f64, std_dev_pct: Option<f64>) -> bool {
    let std_dev_pct = std_dev_pct.unwrap_or(MIN_LARGE_MOVE);
    let distance = (current_pct - described_pct).abs();
    let has_flipped = described_pct * current_pct < 0.0 && distance > std_dev_pct / 2.0;
    has_flipped || distance >= MIN_LARGE_MOVE.max(std_dev_pct)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_sign_flip_beyond_half_a_deviation_is_a_different_move() {
        assert!(is_different_move(0.3, -0.3, Some(1.0)));
    }

    #[test]
    fn a_sign_flip_of_half_a_deviation_is_the_same_move() {
        assert!(!is_different_move(0.25, -0.25, Some(1.0)));
    }

    #[test]
    fn a_calm_asset_needs_two_points() {
        assert!(!is_different_move(1.0, 2.9, Some(0.5)));
        assert!(is_different_move(1.0, 3.0, Some(0.5)));
    }

    #[test]
    fn a_volatile_asset_needs_one_deviation() {
        assert!(!is_different_move(1.0, 5.9, Some(5.0)));
        assert!(is_different_move(1.0, 6.0, Some(5.0)));
    }

    #[test]
    fn an_asset_without_a_deviation_needs_two_points() {
        assert!(!is_different_move(1.0, 2.9, None));
        assert!(is_different_move(1.0, 3.0, None));
    }
}
