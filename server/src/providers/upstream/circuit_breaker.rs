//! Stops calls to a failing or rate-limiting host, so that fallbacks answer at once.

use std::sync::{Mutex, MutexGuard, PoisonError};

use chrono::{DateTime, TimeDelta, Utc};

use crate::providers::error::{ProviderError, ProviderResult};

const FAILURE_THRESHOLD: u32 = 5;
const INITIAL_BACKOFF: TimeDelta = TimeDelta::seconds(5);
const MAX_BACKOFF: TimeDelta = TimeDelta::minutes(2);
const MAX_RETRY_AFTER: TimeDelta = TimeDelta::days(1);

#[derive(Default)]
struct State {
    consecutive_failure_count: u32,
    backoff: TimeDelta,
    /// No call starts before this time.
    open_until: Option<DateTime<Utc>>,
    /// The backoff has passed and one trial call is in flight; others wait until this time.
    trial_until: Option<DateTime<Utc>>,
}

impl State {
    fn is_open(&self, now: DateTime<Utc>) -> bool {
        self.open_until
            .max(self.trial_until)
            .is_some_and(|time| now < time)
    }

    fn open(&mut self, now: DateTime<Utc>, retry_after: TimeDelta) {
        // Calls that were in flight together fail together, and double the backoff only once.
        if self.open_until.is_none_or(|time| time <= now) {
            self.backoff = (self.backoff * 2).clamp(INITIAL_BACKOFF, MAX_BACKOFF);
        }
        let delay = retry_after.clamp(self.backoff, MAX_RETRY_AFTER);
        self.open_until = self.open_until.max(Some(now + delay));
        self.trial_until = None;
    }
}

#[derive(Default)]
pub struct CircuitBreaker(Mutex<State>);

impl CircuitBreaker {
    pub fn is_open(&self, now: DateTime<Utc>) -> bool {
        self.lock_state().is_open(now)
    }

    /// Admits every call while the breaker is closed, and one trial call after a backoff.
    pub fn admit_call(&self, now: DateTime<Utc>) -> ProviderResult<()> {
        let mut state = self.lock_state();
        if state.is_open(now) {
            return Err(ProviderError::CircuitOpen);
        }
        if state.open_until.is_some() {
            state.trial_until = Some(now + INITIAL_BACKOFF);
        }
        Ok(())
    }

    /// Only a trial call closes the breaker: a late success must not cancel a `Retry-After`.
    pub fn record_success(&self) {
        let mut state = self.lock_state();
        if state.open_until.is_none() || state.trial_until.is_some() {
            *state = State::default();
        }
    }

    pub fn record_failure(&self, now: DateTime<Utc>) {
        let mut state = self.lock_state();
        state.consecutive_failure_count = state.consecutive_failure_count.saturating_add(1);
        if state.consecutive_failure_count >= FAILURE_THRESHOLD || state.trial_until.is_some() {
            state.open(now, TimeDelta::zero());
        }
    }

    /// Opens the breaker for the longer of `retry_after` and the current backoff.
    pub fn open(&self, now: DateTime<Utc>, retry_after: TimeDelta) {
        self.lock_state().open(now, retry_after);
    }

    fn lock_state(&self) -> MutexGuard<'_, State> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const START: DateTime<Utc> = DateTime::UNIX_EPOCH;

    fn build_breaker(failure_count: u32) -> CircuitBreaker {
        let breaker = CircuitBreaker::default();
        (0..failure_count).for_each(|_| breaker.record_failure(START));
        breaker
    }

    #[test]
    fn opens_at_the_failure_threshold() {
        assert!(!build_breaker(FAILURE_THRESHOLD - 1).is_open(START));
        assert!(build_breaker(FAILURE_THRESHOLD).is_open(START));
    }

    #[test]
    fn success_resets_the_failure_count() {
        let breaker = build_breaker(FAILURE_THRESHOLD - 1);

        breaker.record_success();
        breaker.record_failure(START);

        assert!(!breaker.is_open(START));
    }

    #[test]
    fn admits_one_trial_call_after_the_backoff() {
        let breaker = build_breaker(FAILURE_THRESHOLD);

        assert_eq!(breaker.admit_call(START + INITIAL_BACKOFF), Ok(()));
        assert_eq!(
            breaker.admit_call(START + INITIAL_BACKOFF),
            Err(ProviderError::CircuitOpen)
        );
    }

    #[test]
    fn successful_trial_closes_the_breaker() {
        let breaker = build_breaker(FAILURE_THRESHOLD);
        breaker.admit_call(START + INITIAL_BACKOFF).unwrap();

        breaker.record_success();

        assert!(!breaker.is_open(START + INITIAL_BACKOFF));
    }

    #[test]
    fn failed_trial_doubles_the_backoff() {
        let breaker = build_breaker(FAILURE_THRESHOLD);
        breaker.admit_call(START + INITIAL_BACKOFF).unwrap();

        breaker.record_failure(START + INITIAL_BACKOFF);

        assert!(breaker.is_open(START + INITIAL_BACKOFF * 2));
        assert!(!breaker.is_open(START + INITIAL_BACKOFF * 3));
    }

    #[test]
    fn late_success_does_not_cancel_retry_after() {
        let breaker = build_breaker(0);
        breaker.open(START, TimeDelta::minutes(10));

        breaker.record_success();

        assert!(breaker.is_open(START + TimeDelta::minutes(9)));
    }
}
