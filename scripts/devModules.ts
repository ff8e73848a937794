import path from 'node:path';

const DEV_DIRECTORY = path.join(__dirname, '../dev', path.sep);

/** Throws if any of a production bundle's absolute `modulePaths` is under dev/. */
export function rejectDevModules(bundleName: string, modulePaths: string[]): void {
  const devModulePaths = modulePaths.filter(modulePath => modulePath.startsWith(DEV_DIRECTORY));
  if (devModulePaths.length > 0) {
    throw new Error(`The production ${bundleName} bundle contains modules from dev/: ${devModulePaths.join(', ')}`);
  }
}
