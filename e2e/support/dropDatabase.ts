// Runs before the test server starts, so that races imported by an earlier run do not change search results.
import { runOnDatabaseServer } from '../../server/dev/localDatabase';
import { DATABASE_NAME, DATABASE_URL } from './addresses';

void runOnDatabaseServer(DATABASE_URL, (client) =>
  client.query(`DROP DATABASE IF EXISTS ${client.escapeIdentifier(DATABASE_NAME)}`),
);
