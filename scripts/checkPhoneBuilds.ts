import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getPackageBinary, PROJECT_ROOT } from '../dev/stack/paths';
import { runCommand, runScript } from '../dev/stack/processes';
import { rejectDevModules } from './devModules';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist/phone');
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC_DIRECTORY, 'hermesc');
const PACKAGE_ROOT_PATTERN = /^.*\/node_modules\/(?:@[^/]+\/)?[^/]+/;

type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  reactNativePath: string;
  dependencies: Record<string, { root: string; platforms: Record<Platform, object | null> }>;
}

function readAutolinkingConfig(): AutolinkingConfig {
  return JSON.parse(execFileSync(getPackageBinary('react-native'), ['config'], { encoding: 'utf8' }));
}

/** Builds the production bundle at `bundlePath` and returns the paths of its modules. */
async function buildBundle(platform: Platform, bundlePath: string): Promise<string[]> {
  const sourceMapPath = `${bundlePath}.map`;
  await runCommand({
    name: `${platform} bundle`,
    program: getPackageBinary('react-native'),
    args: [
      'bundle',
      ...['--platform', platform, '--entry-file', 'index.js'],
      // Release builds also leave minification to Hermes.
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
    ],
    env: { LEDGERSPAN_API_URL: process.env.LEDGERSPAN_API_URL ?? 'https://books.example.com' },
  });
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sourceMap.sources;
}

function compileBundle(platform: Platform, bundlePath: string): Promise<void> {
  const args = ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath];
  return runCommand({ name: `${platform} hermesc`, program: HERMESC, args });
}

function hasNativeCode(packageRoot: string, platform: Platform): boolean {
  return platform === 'ios'
    ? readdirSync(packageRoot).some(fileName => fileName.endsWith('.podspec'))
    : ['build.gradle', 'build.gradle.kts'].some(fileName => existsSync(path.join(packageRoot, 'android', fileName)));
}

/** Autolinking skips transitive dependencies, so their JavaScript would bundle and then crash on the phone. */
function requireLinkedPackages(platform: Platform, modulePaths: string[], config: AutolinkingConfig): void {
  const linkedRoots = Object.values(config.dependencies)
    .filter(dependency => dependency.platforms[platform])
    .map(dependency => dependency.root);
  const bundledRoots = new Set(modulePaths.flatMap(modulePath => PACKAGE_ROOT_PATTERN.exec(modulePath) ?? []));
  const unlinkedRoots = [...bundledRoots].filter(
    root => root !== config.reactNativePath && hasNativeCode(root, platform) && !linkedRoots.includes(root),
  );
  if (unlinkedRoots.length > 0) {
    throw new Error(`The ${platform} bundle uses native packages that are not autolinked: ${unlinkedRoots.join(', ')}`);
  }
}

async function checkPlatform(platform: Platform, autolinkingConfig: AutolinkingConfig): Promise<void> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const modulePaths = await buildBundle(platform, bundlePath);
  rejectDevModules(platform, modulePaths);
  requireLinkedPackages(platform, modulePaths, autolinkingConfig);
  await compileBundle(platform, bundlePath);
  console.log(`${platform}: ${modulePaths.length} modules compile, native packages are linked, none is from dev/.`);
}

async function checkPhoneBuilds(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const autolinkingConfig = readAutolinkingConfig();
  // At once, because Metro takes about half of the cores and hermesc takes one.
  await Promise.all(PLATFORMS.map(platform => checkPlatform(platform, autolinkingConfig)));
}

void runScript(checkPhoneBuilds);
