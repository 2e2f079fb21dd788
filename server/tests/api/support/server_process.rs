use std::process::{ExitStatus, Stdio};

use chrono::Utc;
use serde_json::Value;
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, Command};
use tokio::task::JoinHandle;

use super::app::{ApiClient, TestAppBuilder};

/// The production binary as a child process, with the real clock, timeouts and job schedules.
pub struct ServerProcess {
    pub client: ApiClient,
    child: Child,
    log_reader: JoinHandle<Vec<String>>,
}

impl ServerProcess {
    /// Also moves the builder's clock to the present, so that its mocks agree with the process.
    pub async fn start(builder: &TestAppBuilder) -> Self {
        builder.clock.set_time(&Utc::now().to_rfc3339());
        // The developer's own settings must not reach the child, except those of the PostgreSQL client.
        let client_variables = std::env::vars().filter(|(name, _)| {
            name.starts_with("PG") || name.ends_with("LIBRARY_PATH") || name == "HOME"
        });
        let mut child = Command::new(env!("CARGO_BIN_EXE_stock-advisor-server"))
            .env_clear()
            .envs(client_variables)
            .envs(&builder.variables)
            .stdout(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .unwrap();

        let mut stdout_lines = BufReader::new(child.stdout.take().unwrap()).lines();
        let mut log_lines = Vec::new();
        let address = loop {
            let line = stdout_lines
                .next_line()
                .await
                .unwrap()
                .expect("server logs its address before it exits");
            let fields = serde_json::from_str::<Value>(&line).unwrap()["fields"].take();
            log_lines.push(line);
            if fields["message"] == "listening" {
                break fields["address"].as_str().unwrap().to_owned();
            }
        };
        let log_reader = tokio::spawn(async move {
            while let Ok(Some(line)) = stdout_lines.next_line().await {
                log_lines.push(line);
            }
            log_lines
        });
        Self {
            client: ApiClient::new(&address),
            child,
            log_reader,
        }
    }

    /// `signal_name` is `TERM` or `KILL`.
    pub async fn send_signal(&self, signal_name: &str) {
        let command = format!("kill -s {signal_name} {}", self.child.id().unwrap());
        assert!(
            Command::new("sh")
                .args(["-c", &command])
                .status()
                .await
                .unwrap()
                .success()
        );
    }

    /// Returns the exit status and every log line.
    pub async fn wait_for_exit(mut self) -> (ExitStatus, Vec<String>) {
        // An idle connection would delay a graceful shutdown.
        drop(self.client);
        (
            self.child.wait().await.unwrap(),
            self.log_reader.await.unwrap(),
        )
    }
}
