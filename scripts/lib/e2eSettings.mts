import {getTestDatabaseUrl, replaceDatabaseName} from './databaseUrl.mts';

export const E2E_SERVER_PORT = Number(process.env.E2E_SERVER_PORT || 8180);
export const E2E_PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT || 5273);

/** Named after the port, so that checkouts on different ports run at the same time. */
export const E2E_DATABASE_URL = replaceDatabaseName(
  getTestDatabaseUrl(),
  `stock_advisor_e2e_${E2E_SERVER_PORT}`,
);
