import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildServer } from '../dev/stack/builds';
import { getPackageBinary, SERVER_DIRECTORY } from '../dev/stack/paths';
import { runCommand, runScript } from '../dev/stack/processes';

async function generateApiClient(): Promise<void> {
  const document = execFileSync(await buildServer(), ['openapi'], { maxBuffer: Infinity });
  writeFileSync(path.join(SERVER_DIRECTORY, 'openapi.json'), document);
  await runCommand({ name: 'orval', program: getPackageBinary('orval'), args: [] });
}

void runScript(generateApiClient);
