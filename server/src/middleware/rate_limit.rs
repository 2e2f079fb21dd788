//! The per-client request rate limit of one replica.

use std::hash::{BuildHasher, RandomState};
use std::net::{IpAddr, Ipv6Addr};
use std::num::NonZeroU32;

use governor::clock::{Clock, DefaultClock};
use governor::nanos::Nanos;
use governor::state::{InMemoryState, NotKeyed, StateStore};
use governor::{Quota, RateLimiter};

use crate::error::{ApiError, ApiResult};

/// 8 bytes each. Two clients share a slot, and so a quota, with a probability of 1 in this count.
const SLOT_COUNT: usize = 1 << 18;

/// A fixed table indexed by a randomly keyed hash: it cannot grow, and it holds no address.
struct HashedSlots {
    hasher: RandomState,
    slots: Vec<InMemoryState>,
}

impl StateStore for HashedSlots {
    type Key = IpAddr;

    fn measure_and_replace<T, F, E>(&self, address: &IpAddr, update_state: F) -> Result<T, E>
    where
        F: Fn(Option<Nanos>) -> Result<(T, Nanos), E>,
    {
        let slot_index = self.hasher.hash_one(address) as usize % SLOT_COUNT;
        self.slots[slot_index].measure_and_replace(&NotKeyed::NonKey, update_state)
    }
}

pub struct ClientRateLimiter(RateLimiter<IpAddr, HashedSlots, DefaultClock>);

impl ClientRateLimiter {
    /// A client may send `requests_per_minute` at once; its allowance then refills evenly.
    pub fn new(requests_per_minute: NonZeroU32) -> Self {
        let slots = HashedSlots {
            hasher: RandomState::new(),
            slots: std::iter::repeat_with(InMemoryState::default)
                .take(SLOT_COUNT)
                .collect(),
        };
        Self(RateLimiter::new(
            Quota::per_minute(requests_per_minute),
            slots,
            DefaultClock::default(),
        ))
    }

    pub fn admit_request(&self, client_address: IpAddr) -> ApiResult<()> {
        self.0
            .check_key(&mask_address(client_address))
            .map_err(|denial| ApiError::RateLimited {
                retry_after_seconds: denial.wait_time_from(self.0.clock().now()).as_secs() + 1,
            })
    }
}

/// One IPv6 subscriber controls a whole /64 network, so that network is the client.
fn mask_address(address: IpAddr) -> IpAddr {
    match address.to_canonical() {
        IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into(),
        ipv4_address => ipv4_address,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn mask_text(address: &str) -> IpAddr {
        mask_address(address.parse().unwrap())
    }

    #[test]
    fn addresses_of_one_ipv6_network_are_one_client() {
        assert_eq!(
            mask_text("2001:db8:0:1::1"),
            mask_text("2001:db8:0:1:ffff::2")
        );
    }

    #[test]
    fn different_ipv6_networks_are_different_clients() {
        assert_ne!(mask_text("2001:db8:0:1::1"), mask_text("2001:db8:0:2::1"));
    }

    #[test]
    fn an_ipv4_mapped_address_is_its_ipv4_client() {
        assert_eq!(mask_text("::ffff:192.0.2.1"), mask_text("192.0.2.1"));
    }
}
