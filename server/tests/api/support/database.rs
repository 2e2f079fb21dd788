use std::sync::atomic::{AtomicU32, Ordering};

use diesel::connection::SimpleConnection;
use diesel::dsl::sql;
use diesel::sql_types::BigInt;
use diesel::{Connection, PgConnection, RunQueryDsl};
use url::Url;

static NEXT_DATABASE_INDEX: AtomicU32 = AtomicU32::new(0);

/// An empty database on the server at `TEST_DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    pub url: Url,
    name: String,
}

impl TestDatabase {
    pub fn create() -> Self {
        let index = NEXT_DATABASE_INDEX.fetch_add(1, Ordering::Relaxed);
        let name = format!("stock_advisor_test_{}_{index}", std::process::id());
        execute_on_server(&format!("DROP DATABASE IF EXISTS {name}"));
        execute_on_server(&format!("CREATE DATABASE {name}"));
        let mut url = get_server_url();
        url.set_path(&name);
        Self { url, name }
    }

    /// `table_and_condition` is the SQL after `FROM`.
    pub fn count_rows(&self, table_and_condition: &str) -> i64 {
        sql::<BigInt>(&format!("SELECT count(*) FROM {table_and_condition}"))
            .get_result(&mut self.connect())
            .unwrap()
    }

    pub fn connect(&self) -> PgConnection {
        PgConnection::establish(self.url.as_str()).unwrap()
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        execute_on_server(&format!("DROP DATABASE {} WITH (FORCE)", self.name));
    }
}

fn get_server_url() -> Url {
    let url = std::env::var("TEST_DATABASE_URL");
    url.as_deref()
        .unwrap_or("postgres://localhost/postgres")
        .parse()
        .unwrap()
}

fn execute_on_server(statement: &str) {
    let mut connection = PgConnection::establish(get_server_url().as_str())
        .expect("PostgreSQL runs at TEST_DATABASE_URL");
    connection.batch_execute(statement).unwrap();
}
