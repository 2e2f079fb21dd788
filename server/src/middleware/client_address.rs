//! Finds the client's address behind the operator's proxies.

use std::net::{IpAddr, SocketAddr};

use actix_web::http::header::{HeaderMap, X_FORWARDED_FOR};
use ipnet::IpNet;

/// Follows `X-Forwarded-For` from its last entry while the sender is one of `trusted_proxies`.
/// Earlier entries are whatever the client chose to send, so they are never read.
pub fn resolve_client_address(
    peer_address: IpAddr,
    headers: &HeaderMap,
    trusted_proxies: &[IpNet],
) -> IpAddr {
    let is_trusted = |address: IpAddr| {
        trusted_proxies
            .iter()
            .any(|network| network.contains(&address.to_canonical()))
    };
    if !is_trusted(peer_address) {
        return peer_address;
    }
    let forwarded_addresses = headers
        .get_all(X_FORWARDED_FOR)
        .rev()
        .flat_map(|value| value.as_bytes().rsplit(|byte| *byte == b','))
        .map_while(parse_address);
    let mut client_address = peer_address;
    for address in forwarded_addresses {
        client_address = address;
        if !is_trusted(address) {
            break;
        }
    }
    client_address
}

/// Some proxies append the client's port.
fn parse_address(entry: &[u8]) -> Option<IpAddr> {
    let text = str::from_utf8(entry).ok()?.trim();
    text.parse()
        .or_else(|_| text.parse().map(|address: SocketAddr| address.ip()))
        .ok()
}

#[cfg(test)]
mod tests {
    use actix_web::http::header::HeaderValue;
    use proptest::prelude::*;

    use super::*;
    use crate::test_support::build_proptest_config;

    fn resolve_address(peer_address: &str, header_values: &[&str]) -> String {
        let mut headers = HeaderMap::new();
        for value in header_values {
            headers.append(
                X_FORWARDED_FOR,
                HeaderValue::from_bytes(value.as_bytes()).unwrap(),
            );
        }
        let trusted_proxies = ["10.0.0.0/8".parse().unwrap()];
        resolve_client_address(peer_address.parse().unwrap(), &headers, &trusted_proxies)
            .to_string()
    }

    #[test]
    fn ignores_the_header_of_an_untrusted_peer() {
        assert_eq!(resolve_address("192.0.2.1", &["192.0.2.2"]), "192.0.2.1");
    }

    #[test]
    fn skips_a_chain_of_trusted_proxies() {
        assert_eq!(
            resolve_address("10.0.0.1", &["192.0.2.2, 10.0.0.2"]),
            "192.0.2.2"
        );
    }

    #[test]
    fn reads_the_last_of_several_headers_first() {
        assert_eq!(
            resolve_address("10.0.0.1", &["192.0.2.9", "192.0.2.2"]),
            "192.0.2.2"
        );
    }

    #[test]
    fn accepts_an_entry_with_a_port() {
        assert_eq!(
            resolve_address("10.0.0.1", &["[2001:db8::1]:443"]),
            "2001:db8::1"
        );
    }

    #[test]
    fn stops_at_an_invalid_entry() {
        assert_eq!(
            resolve_address("10.0.0.1", &["192.0.2.9, unknown"]),
            "10.0.0.1"
        );
    }

    proptest! {
        #![proptest_config(build_proptest_config())]

        #[test]
        fn text_sent_by_the_client_never_changes_the_result(client_text in r"\PC*|192\.0\.2\.[3-9]") {
            prop_assert_eq!(resolve_address("10.0.0.1", &[&format!("{client_text}, 192.0.2.2")]), "192.0.2.2");
        }
    }
}
