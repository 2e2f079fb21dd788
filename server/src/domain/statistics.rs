//! The arithmetic behind `changePct` and `zScore`.

const WINDOW_CHANGE_COUNT: usize = 60;
const MIN_CHANGE_COUNT: usize = 20;
/// A smaller deviation is floating-point noise around zero.
const MIN_STD_DEV_PCT: f64 = 1e-9;

pub fn calculate_change_pct(previous: f64, current: f64) -> f64 {
    (current / previous - 1.0) * 100.0
}

/// Returns the sample standard deviation of the last 60 daily changes of `closes` (oldest first),
/// in percent. `None` with fewer than 20 changes or no deviation.
pub fn calculate_daily_change_std_dev_pct(closes: &[f64]) -> Option<f64> {
    let window = &closes[closes.len().saturating_sub(WINDOW_CHANGE_COUNT + 1)..];
    let changes: Vec<f64> = window
        .windows(2)
        .map(|pair| calculate_change_pct(pair[0], pair[1]))
        .collect();
    if changes.len() < MIN_CHANGE_COUNT {
        return None;
    }
    let count = changes.len() as f64;
    let mean = changes.iter().sum::<f64>() / count;
    let variance = changes
        .iter()
        .map(|change| (change - mean).powi(2))
        .sum::<f64>()
        / (count - 1.0);
    Some(variance.sqrt()).filter(|std_dev| std_dev.is_finite() && *std_dev >= MIN_STD_DEV_PCT)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::test_support::build_proptest_config;

    /// Returns closes whose changes alternate between +1% and -1%.
    fn build_alternating_closes(change_count: usize) -> Vec<f64> {
        let mut closes = vec![100.0];
        for index in 0..change_count {
            closes.push(closes[index] * [1.01, 0.99][index % 2]);
        }
        closes
    }

    #[test]
    fn deviation_divides_by_one_less_than_the_count() {
        let std_dev = calculate_daily_change_std_dev_pct(&build_alternating_closes(20)).unwrap();

        assert!((std_dev - (20.0_f64 / 19.0).sqrt()).abs() < 1e-9);
    }

    #[test]
    fn nineteen_changes_give_no_deviation() {
        assert_eq!(
            calculate_daily_change_std_dev_pct(&build_alternating_closes(19)),
            None
        );
    }

    #[test]
    fn constant_growth_gives_no_deviation() {
        let closes: Vec<f64> = (0..61).map(|day| 1.01_f64.powi(day)).collect();

        assert_eq!(calculate_daily_change_std_dev_pct(&closes), None);
    }

    #[test]
    fn changes_before_the_last_sixty_are_ignored() {
        let closes = build_alternating_closes(60);
        let closes_after_a_jump = [vec![1.0], closes.clone()].concat();

        assert_eq!(
            calculate_daily_change_std_dev_pct(&closes_after_a_jump),
            calculate_daily_change_std_dev_pct(&closes)
        );
    }

    proptest! {
        #![proptest_config(build_proptest_config())]

        #[test]
        fn deviation_does_not_depend_on_the_price_unit(closes in prop::collection::vec(50.0..150.0_f64, 21..90), scale in 1e-8..1e8_f64) {
            let scaled_closes: Vec<f64> = closes.iter().map(|close| close * scale).collect();

            let difference = calculate_daily_change_std_dev_pct(&closes).unwrap() - calculate_daily_change_std_dev_pct(&scaled_closes).unwrap();

            prop_assert!(difference.abs() < 1e-9);
        }
    }
}
