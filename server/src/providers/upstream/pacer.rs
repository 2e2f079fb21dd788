//! Spaces the requests to one host, with users ahead of background jobs.

use std::num::NonZeroU32;

use governor::{DefaultDirectRateLimiter, Quota, RateLimiter};
use tokio::sync::{Mutex, Semaphore};
use tokio::time::{Instant, timeout_at};

use super::{FetchContext, Priority};
use crate::providers::error::{ProviderError, ProviderResult};

const MAX_QUEUE_LENGTH: usize = 256;

/// Tokio's mutexes are first in, first out. A background call enters `queue` only while it holds
/// `background_queue`, so at most one background call is ever ahead of a user's.
pub struct Pacer {
    rate_limiter: DefaultDirectRateLimiter,
    queue: Mutex<()>,
    background_queue: Mutex<()>,
    queue_capacity: Semaphore,
}

impl Pacer {
    pub fn new(requests_per_second: NonZeroU32) -> Self {
        Self {
            rate_limiter: RateLimiter::direct(Quota::per_second(requests_per_second)),
            queue: Mutex::default(),
            background_queue: Mutex::default(),
            queue_capacity: Semaphore::new(MAX_QUEUE_LENGTH),
        }
    }

    pub async fn wait_for_slot(&self, context: FetchContext) -> ProviderResult<()> {
        if context.deadline <= Instant::now() {
            return Err(ProviderError::Throttled);
        }
        let _permit = self
            .queue_capacity
            .try_acquire()
            .map_err(|_| ProviderError::Throttled)?;
        let slot = async {
            let _background_guard = match context.priority {
                Priority::Background => Some(self.background_queue.lock().await),
                Priority::User => None,
            };
            let _guard = self.queue.lock().await;
            self.rate_limiter.until_ready().await;
        };
        timeout_at(context.deadline, slot)
            .await
            .map_err(|_| ProviderError::Throttled)
    }
}

#[cfg(test)]
mod tests {
    use std::time::Duration;

    use futures_util::future::join_all;

    use super::*;

    fn build_user_context() -> FetchContext {
        FetchContext::for_user(Duration::from_secs(10))
    }

    #[tokio::test]
    async fn user_call_overtakes_queued_background_calls() {
        let pacer = Pacer::new(NonZeroU32::MAX);
        let order = Mutex::new(Vec::new());
        let background_context = FetchContext::for_background();
        let contexts = [
            background_context,
            background_context,
            background_context,
            build_user_context(),
        ];
        let queue_guard = pacer.queue.lock().await;

        let calls = join_all(contexts.map(async |context| {
            pacer.wait_for_slot(context).await.unwrap();
            order.lock().await.push(context.priority);
        }));
        tokio::join!(biased; calls, async { drop(queue_guard) });

        assert_eq!(
            order.into_inner()[..2],
            [Priority::Background, Priority::User]
        );
    }

    #[tokio::test]
    async fn call_beyond_the_rate_is_throttled_at_its_deadline() {
        let pacer = Pacer::new(NonZeroU32::MIN);
        pacer.wait_for_slot(build_user_context()).await.unwrap();

        let result = pacer
            .wait_for_slot(FetchContext::for_user(Duration::from_millis(1)))
            .await;

        assert_eq!(result, Err(ProviderError::Throttled));
    }

    #[tokio::test]
    async fn call_is_refused_when_the_queue_is_full() {
        let pacer = Pacer::new(NonZeroU32::MAX);
        let _permits = pacer
            .queue_capacity
            .acquire_many(MAX_QUEUE_LENGTH as u32)
            .await
            .unwrap();

        assert_eq!(
            pacer.wait_for_slot(build_user_context()).await,
            Err(ProviderError::Throttled)
        );
    }
}
