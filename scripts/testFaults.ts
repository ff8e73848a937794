import { buildReleaseBinaries, getCargoBinary } from '../dev/stack/builds';
import { resolveDatabaseUrl } from '../dev/stack/database';
import { SERVER_DIRECTORY } from '../dev/stack/paths';
import { runCommand, runScript } from '../dev/stack/processes';

async function runFaultTests(): Promise<void> {
  const databaseUrl = await resolveDatabaseUrl();
  await buildReleaseBinaries();
  const filter = process.argv[2] ?? 'faults::';
  await runCommand({
    name: 'cargo',
    program: 'cargo',
    args: [
      'test',
      '--locked',
      '--workspace',
      '--test=api',
      filter,
      '--',
      '--ignored',
      '--nocapture',
      '--test-threads=1',
    ],
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL: databaseUrl, SERVER_BINARY: getCargoBinary('release', 'ledgerspan-server') },
  });
}

void runScript(runFaultTests);
