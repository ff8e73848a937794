import { resolveDatabaseUrl } from '../dev/stack/database';
import { SERVER_DIRECTORY } from '../dev/stack/paths';
import { requireRust } from '../dev/stack/prerequisites';
import { runCommand, runScript } from '../dev/stack/processes';

async function runServerTests(): Promise<void> {
  requireRust();
  await runCommand({
    name: 'cargo',
    program: 'cargo',
    args: ['test', '--locked', '--workspace', ...process.argv.slice(2)],
    cwd: SERVER_DIRECTORY,
    // Each API test creates and drops its own database on this URL's server.
    env: { DATABASE_URL: await resolveDatabaseUrl() },
  });
}

void runScript(runServerTests);
