//! Whose request this is, as far as rate limits are concerned.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use axum::{
    extract::{ConnectInfo, FromRequestParts},
    http::{Extensions, HeaderMap, request::Parts},
};
use ipnet::IpNet;

use crate::base::{Base, State, error::Error};

/// An IPv4 address, or the /64 of an IPv6 one, since a home has all of that to choose from.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub struct ClientAddress(pub IpAddr);

impl ClientAddress {
    pub fn of(base: &Base, headers: &HeaderMap, extensions: &Extensions) -> Self {
        let peer = extensions.get::<ConnectInfo<SocketAddr>>();
        let peer = peer.map_or(Ipv6Addr::UNSPECIFIED.into(), |peer| peer.ip());
        Self::behind(&base.settings.trusted_proxies, peer, headers)
    }

    /// Each proxy appends its own peer, so the chain is believed from the right, while it is ours.
    fn behind(proxies: &[IpNet], peer: IpAddr, headers: &HeaderMap) -> Self {
        let lines = headers.get_all("x-forwarded-for").into_iter();
        let mut hops = lines.rev().flat_map(|line| line.to_str().unwrap_or("").rsplit(','));
        let mut client = peer.to_canonical();
        while proxies.iter().any(|proxy| proxy.contains(&client))
            && let Some(Ok(hop)) = hops.next().map(|hop| hop.trim().parse::<IpAddr>())
        {
            client = hop.to_canonical();
        }
        Self(match client {
            IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into(),
            v4 => v4,
        })
    }
}

impl<S: State> FromRequestParts<S> for ClientAddress {
    type Rejection = Error;
    async fn from_request_parts(parts: &mut Parts, state: &S) -> Result<Self, Error> {
        Ok(Self::of(state.as_ref(), &parts.headers, &parts.extensions))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn client(peer: &str, forwarded_for: &str) -> String {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", forwarded_for.parse().unwrap());
        let proxies = ["10.0.0.0/8".parse().unwrap()];
        ClientAddress::behind(&proxies, peer.parse().unwrap(), &headers).0.to_string()
    }

    #[test]
    fn only_a_named_proxy_is_believed() {
        assert_eq!(client("203.0.113.9", "198.51.100.1"), "203.0.113.9");
        assert_eq!(client("10.0.0.1", "198.51.100.1"), "198.51.100.1");
        assert_eq!(client("::ffff:10.0.0.1", "198.51.100.1, 10.0.0.2"), "198.51.100.1");
    }

    #[test]
    fn what_the_client_put_in_the_header_is_ignored() {
        assert_eq!(client("10.0.0.1", "192.0.2.7, 198.51.100.1"), "198.51.100.1");
        assert_eq!(client("10.0.0.1", "192.0.2.7, nonsense"), "10.0.0.1");
    }

    #[test]
    fn an_ipv6_home_counts_once() {
        assert_eq!(client("2001:db8:1:2:3:4:5:6", ""), "2001:db8:1:2::");
    }
}
