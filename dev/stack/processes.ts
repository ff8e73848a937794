import { type ChildProcess, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { waitUntil } from '../waitUntil';
import { PROJECT_ROOT } from './paths';
import { SetupError } from './SetupError';

const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 3_000;

interface Command {
  name: string;
  program: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string>;
}

interface StartedProcess {
  child: ChildProcess;
  /** Resolves with the exit code, or null after a signal. */
  exit: Promise<number | null>;
}

export interface Service {
  /** Resolves with an error that names the service once its process has ended. */
  failure: Promise<SetupError>;
}

const runningProcesses = new Set<StartedProcess>();

function trackProcess(child: ChildProcess): StartedProcess {
  const started = { child, exit: new Promise<number | null>(resolve => child.once('close', resolve)) };
  runningProcesses.add(started);
  child.once('error', error => console.error(error.message));
  child.once('close', () => runningProcesses.delete(started));
  return started;
}

function getSpawnOptions({ cwd = PROJECT_ROOT, env }: Command) {
  return { cwd, env: { ...process.env, ...env } };
}

async function stopProcess({ child, exit }: StartedProcess): Promise<void> {
  child.kill('SIGTERM');
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  await exit;
  clearTimeout(killTimer);
}

export async function stopAllProcesses(): Promise<void> {
  await Promise.all([...runningProcesses].map(stopProcess));
}

export async function runCommand(command: Command): Promise<void> {
  const child = spawn(command.program, command.args, { ...getSpawnOptions(command), stdio: 'inherit' });
  const exitCode = await trackProcess(child).exit;
  if (exitCode !== 0) {
    throw new SetupError(`The ${command.name} step failed with exit code ${exitCode}; its output is above.`);
  }
}

/** Starts a long-running command, prefixes its output with its name, and waits until `readyUrl` answers with success. */
export async function startService(command: Command, readyUrl: string): Promise<Service> {
  const child = spawn(command.program, command.args, {
    ...getSpawnOptions(command),
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line => console.log(`[${command.name}] ${line}`));
  }
  const started = trackProcess(child);
  const failure = started.exit.then(
    exitCode => new SetupError(`The ${command.name} process ended with exit code ${exitCode}; its output is above.`),
  );
  const isReady = async () => {
    if (!runningProcesses.has(started)) {
      throw await failure;
    }
    return fetch(readyUrl).then(
      response => response.ok,
      () => false,
    );
  };
  await waitUntil(`${command.name} to answer at ${readyUrl}`, isReady, START_TIMEOUT_MS);
  return { failure };
}

/** Runs a script's `main` until it ends or a signal arrives, then stops every process that it started and exits. */
export async function runScript(main: () => Promise<void>, { signalExitCode = 130 } = {}): Promise<never> {
  const interruption = new Promise<number>(resolve => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal => process.on(signal, () => resolve(signalExitCode)));
  });
  // Covers an uncaught error, such as writing to a closed pipe, which ends this process without the steps below.
  process.on('exit', () => runningProcesses.forEach(({ child }) => child.kill('SIGTERM')));
  let exitCode = 1;
  try {
    exitCode = await Promise.race([interruption, main().then(() => 0)]);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
  }
  await stopAllProcesses();
  process.exit(exitCode);
}
