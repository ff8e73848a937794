import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { engines } from '../../package.json';
import { SERVER_DIRECTORY } from './paths';
import { SetupError } from './SetupError';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function isOlderVersion(version: string, minimumVersion: string): boolean {
  return version.localeCompare(minimumVersion, 'en', { numeric: true }) < 0;
}

export function requireNode(): void {
  const minimumVersion = engines.node.replace('>=', '');
  if (isOlderVersion(process.versions.node, minimumVersion)) {
    throw new SetupError(`Node ${minimumVersion} or later is required, but this is Node ${process.versions.node}.`);
  }
}

export function requireRust(): void {
  const manifest = readFileSync(path.join(SERVER_DIRECTORY, 'Cargo.toml'), 'utf8');
  const minimumVersion = /^rust-version = "(.+)"/m.exec(manifest)?.[1] ?? '';
  const { stdout } = spawnSync('cargo', ['--version'], { cwd: SERVER_DIRECTORY, encoding: 'utf8' });
  const version = /^cargo (\S+)/.exec(stdout ?? '')?.[1];
  if (!version) {
    throw new SetupError(`Cargo is not on PATH: install Rust ${minimumVersion} or later from https://rustup.rs.`);
  }
  if (isOlderVersion(version, minimumVersion)) {
    throw new SetupError(`Rust ${minimumVersion} or later is required, but this is ${version}: run "rustup update".`);
  }
}

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : CHROMIUM_NAMES.flatMap(name => directories.map(directory => path.join(directory, name)));
  const executablePath = candidates.find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new SetupError('Chromium was not found: put it on PATH, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
