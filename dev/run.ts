import { parseArgs } from 'node:util';
import { fillDemoDatabase, hasCurrentDemo, prepareDemoDatabase } from './demo/demoDatabase';
import { DEMO_MEMBERS } from './demo/members';
import { type BackendUrls, getBackendUrls, startBackend } from './stack/backend';
import { buildServer } from './stack/builds';
import { resolveDatabaseUrl } from './stack/database';
import { getPackageBinary } from './stack/paths';
import { getLoopbackUrl, LOOPBACK_HOST, type Port, readDevPorts, requireFreePort } from './stack/ports';
import { requireNode } from './stack/prerequisites';
import { runScript, type Service, startService } from './stack/processes';

function startWebClient(port: Port): Promise<Service> {
  const args = ['--config', 'dev/vite.config.mts', '--logLevel', 'warn'];
  // The config imports TypeScript modules, so it needs Vite's default, bundling config loader.
  const env = { VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' };
  return startService({ name: 'web', program: getPackageBinary('vite'), args, env }, getLoopbackUrl(port));
}

function startMetro(port: Port): Promise<Service> {
  const args = ['start', '--host', LOOPBACK_HOST, '--port', String(port.number), '--no-interactive'];
  return startService(
    { name: 'metro', program: getPackageBinary('react-native'), args },
    `${getLoopbackUrl(port)}/status`,
  );
}

function printSummary(webUrl: string, { apiUrl, mailUrl }: BackendUrls): void {
  const lines = [
    '',
    `Ledgerspan is running. Open ${webUrl}`,
    '',
    'Choose a demo login on the sign-in screen, or enter any address and read its code in the mail inbox.',
    ...DEMO_MEMBERS.map(({ role, email }) => `  ${role.padEnd(12)}${email}`),
    '',
    `Mail inbox: ${mailUrl}`,
    `API:        ${apiUrl}`,
    'Press Ctrl-C to stop.',
  ];
  console.log(lines.join('\n'));
}

async function runDevStack(): Promise<void> {
  const { values: options } = parseArgs({ options: { 'no-metro': { type: 'boolean' }, reset: { type: 'boolean' } } });
  const { metro: metroPort, ...ports } = readDevPorts();
  const metroPorts = options['no-metro'] ? [] : [metroPort];
  const webUrl = getLoopbackUrl(ports.web);
  const urls = getBackendUrls(ports);

  requireNode();
  const databaseUrl = await resolveDatabaseUrl();
  await Promise.all([...Object.values(ports), ...metroPorts].map(requireFreePort));
  const serverBinary = await buildServer();

  const needsDemo = await prepareDemoDatabase(databaseUrl, options.reset ?? false);
  if (!needsDemo && !(await hasCurrentDemo(databaseUrl))) {
    console.log('The database does not hold the current demo. `npm run dev -- --reset` erases it and loads the demo.');
  }
  const backend = await startBackend({ serverBinary, databaseUrl, ports, publicUrl: webUrl });
  if (needsDemo) {
    await fillDemoDatabase(databaseUrl, urls);
  }
  const clients = await Promise.all([startWebClient(ports.web), ...metroPorts.map(startMetro)]);
  printSummary(webUrl, urls);

  throw await Promise.race([...backend, ...clients].map(service => service.failure));
}

void runScript(runDevStack, { signalExitCode: 0 });
