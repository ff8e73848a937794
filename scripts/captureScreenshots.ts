import path from 'node:path';
import { parseArgs } from 'node:util';
import { type Browser, type BrowserContext, chromium } from '@playwright/test';
import { listAccessibilityViolations } from '../dev/accessibility';
import { addMember, createOrganization, signInMember } from '../dev/api/organizations';
import { getLaunchOptions, SCREEN_SIZES, signInBrowser } from '../dev/browser';
import { fillDemoDatabase, hasCurrentDemo, prepareDemoDatabase } from '../dev/demo/demoDatabase';
import { ENTITY_PROFILES } from '../dev/demo/entityProfiles';
import { DEMO_MEMBERS, type DemoMember } from '../dev/demo/members';
import { createEntity, ORGANIZATION_NAME } from '../dev/demo/organization';
import { collectPageProblems } from '../dev/pageProblems';
import { getBackendUrls, startBackend } from '../dev/stack/backend';
import { buildServer, buildWebClient } from '../dev/stack/builds';
import { recreateDatabase, replaceDatabaseName, resolveDatabaseUrl } from '../dev/stack/database';
import { PROJECT_ROOT } from '../dev/stack/paths';
import { readTestPorts, requireFreePort } from '../dev/stack/ports';
import { runScript } from '../dev/stack/processes';
import { SetupError } from '../dev/stack/SetupError';
import { clickText, createIdleWaiter, navigateInApp, scaleText } from './screenshots/pageActions';
import { interceptData, PAGE_STATES, type PageState } from './screenshots/pageStates';
import { listRoutePaths } from './screenshots/routePaths';

/** Above the ports of the end-to-end tests, so that both can run at once. */
const PORT_OFFSET = 10;
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'screenshots');

const ports = readTestPorts(PORT_OFFSET);
const urls = getBackendUrls(ports);
const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    role: { type: 'string', default: 'admin' },
    entity: { type: 'string' },
    empty: { type: 'boolean' },
    'signed-out': { type: 'boolean' },
    all: { type: 'boolean' },
    state: { type: 'string', default: 'loaded' },
    size: { type: 'string' },
    width: { type: 'string' },
    height: { type: 'string' },
    'text-scale': { type: 'string' },
    axe: { type: 'boolean' },
  },
});

type SizeName = keyof typeof SCREEN_SIZES;

interface Capture {
  member: DemoMember;
  state: PageState;
  targets: string[];
}

async function createEmptyOrganization(member: DemoMember): Promise<void> {
  const admin = await createOrganization(urls, ORGANIZATION_NAME, DEMO_MEMBERS[0]);
  await createEntity(admin, ENTITY_PROFILES[0]);
  if (member.role !== 'admin') {
    await addMember(urls, admin, member, { role: member.role });
  }
}

async function startScreenshotBackend(member: DemoMember): Promise<void> {
  const databaseName = `ledgerspan_screenshots_${ports.api.number}${options.empty ? '_empty' : ''}`;
  const databaseUrl = replaceDatabaseName(await resolveDatabaseUrl(), databaseName);
  await Promise.all(Object.values(ports).map(requireFreePort));
  const [serverBinary, webRoot] = await Promise.all([buildServer(), buildWebClient()]);
  const backendOptions = { serverBinary, databaseUrl, ports, webRoot };
  if (options.empty) {
    await recreateDatabase(databaseUrl);
    await startBackend(backendOptions);
    await createEmptyOrganization(member);
    return;
  }
  const needsDemo = await prepareDemoDatabase(databaseUrl, !(await hasCurrentDemo(databaseUrl)));
  await startBackend(backendOptions);
  if (needsDemo) {
    await fillDemoDatabase(databaseUrl, urls);
  }
}

function getFilePath(target: string, state: PageState, sizeName: SizeName): string {
  const slug =
    target
      .replace(/[?&]entityId=[^& ]+/, '')
      .replace(/[0-9a-f-]{36}/g, 'record')
      .toLowerCase()
      .match(/[a-z0-9]+/g)
      ?.join('-') ?? 'index';
  const variant = options['signed-out'] ? 'signed-out' : `${options.role}${options.empty ? '-empty' : ''}`;
  return path.join(OUTPUT_DIRECTORY, `${slug}.${variant}${state === 'loaded' ? '' : `-${state}`}.${sizeName}.png`);
}

function createContext(browser: Browser, sizeName: SizeName): Promise<BrowserContext> {
  const size = SCREEN_SIZES[sizeName];
  const viewport = {
    width: Number(options.width ?? size.viewport.width),
    height: Number(options.height ?? size.viewport.height),
  };
  return browser.newContext({
    ...size,
    viewport,
    baseURL: urls.apiUrl,
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
}

async function captureSize(browser: Browser, sizeName: SizeName, { member, state, targets }: Capture): Promise<void> {
  const context = await createContext(browser, sizeName);
  const problems = collectPageProblems(context, urls.apiUrl);
  const page = await context.newPage();
  const waitUntilIdle = createIdleWaiter(page, state);

  async function clickInTurn(texts: (string | RegExp)[]): Promise<void> {
    for (const text of texts) {
      await clickText(page, text);
      await waitUntilIdle();
    }
  }

  async function loadApp(): Promise<void> {
    await page.goto('/');
    await waitUntilIdle();
    if (options['text-scale']) {
      await scaleText(page, Number(options['text-scale']));
    }
  }

  async function saveScreenshot(filePath: string): Promise<void> {
    await page.screenshot({ path: filePath });
    const violations = options.axe ? await listAccessibilityViolations(page) : [];
    console.log([filePath, ...problems.splice(0), ...violations].join('\n  '));
  }

  if (!options['signed-out']) {
    await signInBrowser(page, urls, member.email);
  }
  await interceptData(page, state);
  await loadApp();
  await clickInTurn(options.entity ? [/^Switch entity/, options.entity] : []);
  for (const target of targets) {
    const [urlPath, ...clicks] = target.split(' > ');
    await navigateInApp(page, urlPath);
    await waitUntilIdle();
    await clickInTurn(clicks);
    if (state === 'offline') {
      await page.screenshot({ path: getFilePath(target, 'loaded', sizeName) });
      await context.setOffline(true);
      await waitUntilIdle();
    }
    await saveScreenshot(getFilePath(target, state, sizeName));
    await context.setOffline(false);
    // A click may have left a sheet open or a form changed, which would outlast a navigation.
    if (clicks.length > 0) {
      await loadApp();
    }
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await context.close();
}

async function listTargets(): Promise<string[]> {
  if (options.all) {
    return listRoutePaths((await signInMember(urls, DEMO_MEMBERS[0])).api);
  }
  return positionals.length > 0 ? positionals : ['/'];
}

async function captureScreenshots(): Promise<void> {
  const member = DEMO_MEMBERS.find(({ role }) => role === options.role);
  if (!member) {
    throw new SetupError(`--role must be one of ${DEMO_MEMBERS.map(({ role }) => role).join(', ')}.`);
  }
  const state = PAGE_STATES.find(name => name === options.state);
  if (!state) {
    throw new SetupError(`--state must be one of ${PAGE_STATES.join(', ')}.`);
  }
  const sizeNames = (['phone', 'desktop'] as const).filter(name => name === (options.size ?? name));
  if (sizeNames.length === 0) {
    throw new SetupError('--size must be phone or desktop.');
  }
  const launchOptions = getLaunchOptions();
  await startScreenshotBackend(member);
  const targets = await listTargets();
  const browser = await chromium.launch(launchOptions);
  try {
    // In turn, because an address has one valid sign-in code at a time.
    for (const sizeName of sizeNames) {
      await captureSize(browser, sizeName, { member, state, targets });
    }
  } finally {
    await browser.close();
  }
}

void runScript(captureScreenshots);
