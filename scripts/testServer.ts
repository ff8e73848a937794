import { createDatabaseIfMissing, replaceDatabaseName, resolveDatabaseUrl } from '../dev/stack/database';
import { SERVER_DIRECTORY } from '../dev/stack/paths';
import { requireRust } from '../dev/stack/prerequisites';
import { runCommand, runScript } from '../dev/stack/processes';

/** Each API test creates its own database; this one holds only SQLx's list of them. */
const TEST_DATABASE_NAME = 'ledgerspan_test';

async function runServerTests(): Promise<void> {
  requireRust();
  const databaseUrl = replaceDatabaseName(await resolveDatabaseUrl(), TEST_DATABASE_NAME);
  await createDatabaseIfMissing(databaseUrl);
  await runCommand({
    name: 'cargo',
    program: 'cargo',
    args: ['test', '--locked', '--workspace', ...process.argv.slice(2)],
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL: databaseUrl },
  });
}

void runScript(runServerTests);
