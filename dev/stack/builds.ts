import path from 'node:path';
import { getPackageBinary, PROJECT_ROOT, SERVER_DIRECTORY } from './paths';
import { requireRust } from './prerequisites';
import { runCommand } from './processes';

export function getCargoBinary(profile: 'debug' | 'release', name: string): string {
  return path.resolve(SERVER_DIRECTORY, process.env.CARGO_TARGET_DIR ?? 'target', profile, name);
}

/** Builds the debug server and returns its path. SERVER_BINARY names a finished build to use instead. */
export async function buildServer(): Promise<string> {
  if (process.env.SERVER_BINARY) {
    return path.resolve(process.env.SERVER_BINARY);
  }
  requireRust();
  await runCommand({
    name: 'cargo',
    program: 'cargo',
    args: ['build', '--locked', '--workspace', '--bin', 'ledgerspan-server'],
    cwd: SERVER_DIRECTORY,
  });
  return getCargoBinary('debug', 'ledgerspan-server');
}

/** Builds the optimized server and the benchmark. */
export async function buildReleaseBinaries(): Promise<void> {
  requireRust();
  await runCommand({
    name: 'cargo',
    program: 'cargo',
    args: ['build', '--release', '--locked', '--workspace'],
    cwd: SERVER_DIRECTORY,
  });
}

/** Builds the optimized server and returns its path. SERVER_BINARY names a finished build to use instead. */
export async function buildReleaseServer(): Promise<string> {
  if (process.env.SERVER_BINARY) {
    return path.resolve(process.env.SERVER_BINARY);
  }
  await buildReleaseBinaries();
  return getCargoBinary('release', 'ledgerspan-server');
}

/** Builds the production web client and returns its directory. WEB_ROOT names a finished build to use instead. */
export async function buildWebClient(): Promise<string> {
  if (process.env.WEB_ROOT) {
    return path.resolve(process.env.WEB_ROOT);
  }
  await runCommand({ name: 'vite', program: getPackageBinary('vite'), args: ['build', '--logLevel', 'error'] });
  return path.join(PROJECT_ROOT, 'dist/web');
}
