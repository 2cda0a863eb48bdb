import { randomUUID } from 'node:crypto';
import { startLocalServer } from '../../dev/localServer.ts';
import { createDatabase, databaseUrl, dropDatabase, runOnce } from '../../dev/postgres.ts';

export const newDatabaseName = () => `yawstring_test_${randomUUID().slice(0, 8)}`;

/** The real server on a database of its own, which `close` drops. */
export async function startTestSite(options = {}) {
  const database = newDatabaseName();
  await createDatabase(database);
  const site = await startLocalServer(database, options);
  return {
    ...site,
    database,
    sql: (text, values?) => runOnce(databaseUrl(database), text, values),
    async close() {
      site.server.server.closeAllConnections();
      await site.server.close();
      await dropDatabase(database);
    },
  };
}
