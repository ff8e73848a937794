import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_ROOT, 'server');

export function getPackageBinary(name: string): string {
  return path.join(PROJECT_ROOT, 'node_modules/.bin', name);
}
