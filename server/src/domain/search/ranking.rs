//! The order of matches: by kind of match, then by the size of the asset.

use std::collections::BTreeMap;
use std::sync::Arc;

use super::MAX_MATCH_COUNT;
use crate::domain::asset::{DirectoryEntry, Market};

/// A coin's daily traded value on one exchange is around 1% of its market cap or less. Scaling it
/// makes coins comparable with stocks, so that "bit" lists Bitcoin before small companies.
const COIN_SIZE_FACTOR: f64 = 100.0;

/// The kinds of match, best first.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum MatchKind {
    ExactTicker,
    ExactName,
    Prefix,
    WordPrefix,
    Substring,
}

pub struct RankedEntry {
    pub entry: Arc<DirectoryEntry>,
    pub size_rank: usize,
}

/// Sorts `entries` largest first, then by ticker. The pairs of one coin share a rank.
pub fn rank_by_size(entries: &[Arc<DirectoryEntry>]) -> Vec<RankedEntry> {
    let mut groups_by_ticker: BTreeMap<_, Vec<_>> = BTreeMap::new();
    for entry in entries {
        let coin_ticker = entry.symbol().split_coin_pair().map(|(ticker, _)| ticker);
        let ticker = coin_ticker.unwrap_or(entry.symbol().as_str());
        let group_id = (ticker, coin_ticker.is_some());
        groups_by_ticker.entry(group_id).or_default().push(entry);
    }

    let mut groups: Vec<_> = groups_by_ticker.into_values().collect();
    groups.sort_by(|left, right| get_group_size(right).total_cmp(&get_group_size(left)));

    let mut ranked_entries = Vec::with_capacity(entries.len());
    for (size_rank, group) in groups.into_iter().enumerate() {
        let group = group.into_iter().cloned();
        ranked_entries.extend(group.map(|entry| RankedEntry { entry, size_rank }));
    }
    ranked_entries
}

fn get_group_size(group: &[&Arc<DirectoryEntry>]) -> f64 {
    let sizes = group.iter().map(|entry| match entry.asset.market {
        Market::Crypto => entry.size_usd * COIN_SIZE_FACTOR,
        _ => entry.size_usd,
    });
    sizes.fold(0.0, f64::max)
}

/// The smallest pairs of match kind and asset index, sorted, with each asset once.
#[derive(Default)]
pub struct BestMatches {
    pub matches: Vec<(MatchKind, usize)>,
}

impl BestMatches {
    /// One more than a page, so that both pairs of the last coin are present to be ordered.
    const CAPACITY: usize = MAX_MATCH_COUNT + 1;

    /// Call in the order of [`MatchKind`]. `find_indexes` runs only if it can improve the list.
    pub fn add<I: Iterator<Item = usize>>(
        &mut self,
        kind: MatchKind,
        find_indexes: impl Fn() -> I,
    ) {
        if !self.accepts((kind, 0)) {
            return;
        }
        for asset_index in find_indexes() {
            let candidate = (kind, asset_index);
            if self.accepts(candidate) && !self.contains_asset(asset_index) {
                let index = self.matches.partition_point(|other| *other < candidate);
                self.matches.insert(index, candidate);
                self.matches.truncate(Self::CAPACITY);
            }
        }
    }

    fn accepts(&self, candidate: (MatchKind, usize)) -> bool {
        let worst_match = self.matches.get(Self::CAPACITY - 1);
        worst_match.is_none_or(|worst_match| candidate < *worst_match)
    }

    fn contains_asset(&self, asset_index: usize) -> bool {
        self.matches.iter().any(|(_, index)| *index == asset_index)
    }
}
