//! Seeded closes, counted back from the latest session, so that a verdict is the same on every day.

use std::hash::{DefaultHasher, Hash, Hasher};

use fastrand::Rng;
use stock_advisor_server::domain::statistics::calculate_daily_change_std_dev_pct;

/// Five years of a market that trades every day.
const MAX_CLOSE_COUNT: usize = 1850;
/// The share of the deviation from the trend that remains after one session.
const NOISE_PERSISTENCE: f64 = 0.93;
/// Over this many last sessions the deviation is removed, so the path ends on its trend.
const CONVERGENCE_SESSION_COUNT: f64 = 30.0;

/// `(sessions before the latest, price relative to the previous close)`, the latest first.
pub type Trend = &'static [(usize, f64)];

pub const RISING: Trend = &[
    (1, 1.0),
    (63, 0.86),
    (110, 0.9),
    (250, 0.72),
    (480, 0.8),
    (760, 0.55),
    (980, 0.68),
    (MAX_CLOSE_COUNT, 0.35),
];
pub const RECOVERING: Trend = &[
    (1, 1.0),
    (63, 0.84),
    (150, 0.72),
    (240, 1.16),
    (520, 0.85),
    (800, 0.62),
    (1000, 0.8),
    (MAX_CLOSE_COUNT, 0.5),
];
pub const FALLING: Trend = &[
    (1, 1.0),
    (63, 1.22),
    (130, 1.3),
    (220, 1.55),
    (500, 0.9),
    (760, 1.2),
    (MAX_CLOSE_COUNT, 0.5),
];
pub const COLLAPSED: Trend = &[
    (1, 1.0),
    (63, 1.25),
    (150, 1.7),
    (225, 2.5),
    (480, 1.5),
    (800, 0.8),
    (MAX_CLOSE_COUNT, 0.6),
];
pub const FLAT: Trend = &[(1, 1.0), (MAX_CLOSE_COUNT, 1.0)];

#[derive(Clone, Copy)]
pub struct PricePath {
    pub previous_close: f64,
    pub trend: Trend,
    pub daily_volatility_pct: f64,
    /// The size of the latest change.
    pub z_score: f64,
    pub close_count: usize,
}

impl PricePath {
    pub const fn new(
        previous_close: f64,
        trend: Trend,
        daily_volatility_pct: f64,
        z_score: f64,
    ) -> Self {
        Self {
            previous_close,
            trend,
            daily_volatility_pct,
            z_score,
            close_count: MAX_CLOSE_COUNT,
        }
    }

    /// Returns the closes, oldest first.
    pub fn generate_closes(&self, random: &mut Rng) -> Vec<f64> {
        let mut deviation = 0.0;
        let deviations: Vec<f64> = (1..self.close_count)
            .map(|_| {
                deviation = deviation * NOISE_PERSISTENCE
                    + sample_normal(random) * self.daily_volatility_pct / 100.0;
                deviation
            })
            .collect();
        let calculate_close = |(age, own_deviation): (usize, f64)| {
            let correction =
                deviation * (1.0 - (age - 1) as f64 / CONVERGENCE_SESSION_COUNT).max(0.0);
            self.previous_close * self.interpolate_trend(age) * (own_deviation - correction).exp()
        };
        let mut closes: Vec<f64> = (1..self.close_count)
            .rev()
            .zip(deviations)
            .map(calculate_close)
            .collect();
        let std_dev_pct =
            calculate_daily_change_std_dev_pct(&closes).unwrap_or(self.daily_volatility_pct);
        closes.push(self.previous_close * (1.0 + self.z_score * std_dev_pct / 100.0));
        closes
    }

    fn interpolate_trend(&self, age: usize) -> f64 {
        let segment = self
            .trend
            .windows(2)
            .find(|segment| age <= segment[1].0)
            .expect("trend reaches MAX_CLOSE_COUNT");
        let ((later_age, later_price), (earlier_age, earlier_price)) = (segment[0], segment[1]);
        later_price
            * (earlier_price / later_price)
                .powf((age - later_age) as f64 / (earlier_age - later_age) as f64)
    }
}

pub fn build_random_generator(seed: impl Hash) -> Rng {
    let mut hasher = DefaultHasher::new();
    seed.hash(&mut hasher);
    Rng::with_seed(hasher.finish())
}

/// The sum of three uniform values is close enough to a standard normal one.
fn sample_normal(random: &mut Rng) -> f64 {
    (random.f64() + random.f64() + random.f64() - 1.5) * 2.0
}
