import { startBackend } from '../../dev/stack/backend';
import { buildServer, buildWebClient } from '../../dev/stack/builds';
import { recreateDatabase, replaceDatabaseName, resolveDatabaseUrl } from '../../dev/stack/database';
import { requireFreePort } from '../../dev/stack/ports';
import { stopAllProcesses } from '../../dev/stack/processes';
import { TEST_DATABASE_NAME, TEST_PORTS } from './testBackend';

/** Serves the production web build from the real server on an empty database, and returns the teardown. */
export default async function startTestBackend(): Promise<() => Promise<void>> {
  try {
    const databaseUrl = replaceDatabaseName(await resolveDatabaseUrl(), TEST_DATABASE_NAME);
    await Promise.all(Object.values(TEST_PORTS).map(requireFreePort));
    const [serverBinary, webRoot] = await Promise.all([buildServer(), buildWebClient(), recreateDatabase(databaseUrl)]);
    await startBackend({ serverBinary, databaseUrl, ports: TEST_PORTS, webRoot });
    return stopAllProcesses;
  } catch (error) {
    await stopAllProcesses();
    throw error;
  }
}
