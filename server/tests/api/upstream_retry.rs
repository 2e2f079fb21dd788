//! A connection that the host closes before it answers.

use std::num::NonZeroU32;
use std::sync::Arc;

use stock_advisor_server::clock::SystemClock;
use stock_advisor_server::providers::error::ProviderError;
use stock_advisor_server::providers::upstream::{FetchContext, UpstreamClient, UpstreamOptions};
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpListener;

use crate::support::app::GENEROUS_TIMEOUTS;

/// Returns a client of a server that closes its first connection unanswered, and then answers `7`.
async fn connect_to_closing_server() -> UpstreamClient {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("http://{}", listener.local_addr().unwrap());
    tokio::spawn(async move {
        for response in ["", "HTTP/1.1 200 OK\r\nContent-Length: 1\r\n\r\n7"] {
            let (mut stream, _) = listener.accept().await.unwrap();
            let mut request = Vec::with_capacity(1024);
            stream.read_buf(&mut request).await.unwrap();
            stream.write_all(response.as_bytes()).await.unwrap();
        }
    });
    let timeout = GENEROUS_TIMEOUTS.upstream_call;
    let options = UpstreamOptions::new(Arc::new(SystemClock), NonZeroU32::MAX, timeout);
    UpstreamClient::new(url.parse().unwrap(), options).unwrap()
}

#[tokio::test]
async fn get_is_repeated_when_its_connection_closes() {
    let client = connect_to_closing_server().await;

    let result = client.fetch_json(client.get("/"), FetchContext::for_background());

    assert_eq!(result.await, Ok(7));
}

#[tokio::test]
async fn post_is_not_repeated() {
    let client = connect_to_closing_server().await;

    let result = client.fetch_json::<u8>(client.post("/"), FetchContext::for_background());

    assert!(matches!(result.await, Err(ProviderError::Connection(_))));
}
