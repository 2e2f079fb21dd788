use tokio::io::{AsyncRead, AsyncWrite, copy_bidirectional};
use tokio::net::{TcpListener, TcpStream, UnixStream};
use tokio::sync::watch;
use url::Url;

use super::database::TestDatabase;

#[derive(Clone, Copy, PartialEq)]
pub enum ProxyMode {
    Forward,
    /// Closes every connection, as a stopped PostgreSQL does.
    Disconnect,
    /// Keeps connections open and passes nothing on, as a network partition does.
    Hang,
}

/// A loopback TCP proxy that simulates an outage without touching the PostgreSQL server.
pub struct DatabaseProxy {
    pub url: Url,
    mode_sender: watch::Sender<ProxyMode>,
}

impl DatabaseProxy {
    pub async fn start(database: &TestDatabase) -> Self {
        let server_url = database.url.clone();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = database.url.clone();
        url.set_query(None);
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port()))
            .unwrap();

        let (mode_sender, mode_receiver) = watch::channel(ProxyMode::Forward);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                let server = connect_to_server(&server_url).await;
                tokio::spawn(forward_connection(client, server, mode_receiver.clone()));
            }
        });
        Self { url, mode_sender }
    }

    pub fn set_mode(&self, mode: ProxyMode) {
        self.mode_sender.send_replace(mode);
    }
}

trait ServerStream: AsyncRead + AsyncWrite + Unpin + Send {}

impl<Stream: AsyncRead + AsyncWrite + Unpin + Send> ServerStream for Stream {}

/// A `host` query parameter in `server_url` names the directory of a Unix socket.
async fn connect_to_server(server_url: &Url) -> Box<dyn ServerStream> {
    let port = server_url.port().unwrap_or(5432);
    if let Some((_, directory)) = server_url.query_pairs().find(|(name, _)| name == "host") {
        let socket_path = format!("{directory}/.s.PGSQL.{port}");
        return Box::new(UnixStream::connect(socket_path).await.unwrap());
    }
    let addresses = server_url.socket_addrs(|| Some(port)).unwrap();
    Box::new(TcpStream::connect(addresses.as_slice()).await.unwrap())
}

async fn forward_connection(
    mut client: TcpStream,
    mut server: Box<dyn ServerStream>,
    mut mode_receiver: watch::Receiver<ProxyMode>,
) {
    tokio::select! {
        biased;
        _ = mode_receiver.wait_for(|mode| *mode != ProxyMode::Forward) => {}
        _ = copy_bidirectional(&mut client, &mut server) => return,
    }
    mode_receiver
        .wait_for(|mode| *mode != ProxyMode::Hang)
        .await
        .ok();
}
