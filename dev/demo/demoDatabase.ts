import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { BackendUrls } from '../stack/backend';
import {
  createDatabaseIfMissing,
  hasTables,
  readDatabaseComment,
  recreateDatabase,
  writeDatabaseComment,
} from '../stack/database';
import { SERVER_DIRECTORY } from '../stack/paths';
import { loadDemo } from './loadDemo';

// The load's state is the database's comment: it needs no table in the product's schema, and goes when the database does.
const LOADING_COMMENT = 'Ledgerspan demo: loading';

/** Names the version of the migrations and of the demo's source. */
function getLoadedComment(): string {
  const hash = createHash('sha256');
  for (const directory of [path.join(SERVER_DIRECTORY, 'migrations'), __dirname]) {
    const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter(path.extname);
    fileNames.sort().forEach(fileName => hash.update(readFileSync(path.join(directory, fileName))));
  }
  return `Ledgerspan demo: loaded, version ${hash.digest('hex').slice(0, 12)}`;
}

export async function hasCurrentDemo(databaseUrl: string): Promise<boolean> {
  await createDatabaseIfMissing(databaseUrl);
  return (await readDatabaseComment(databaseUrl)) === getLoadedComment();
}

/**
 * Creates the database if it is missing, and returns whether it needs the demo. It empties a database only for
 * `shouldReset` or after an interrupted load; any other data stays as it is.
 */
export async function prepareDemoDatabase(databaseUrl: string, shouldReset: boolean): Promise<boolean> {
  await createDatabaseIfMissing(databaseUrl);
  if (shouldReset || (await readDatabaseComment(databaseUrl)) === LOADING_COMMENT) {
    await recreateDatabase(databaseUrl);
  }
  if (await hasTables(databaseUrl)) {
    return false;
  }
  await writeDatabaseComment(databaseUrl, LOADING_COMMENT);
  return true;
}

export async function fillDemoDatabase(databaseUrl: string, urls: BackendUrls): Promise<void> {
  await loadDemo(urls);
  await writeDatabaseComment(databaseUrl, getLoadedComment());
}
