import path from 'node:path';
import { parseArgs } from 'node:util';
import { type Browser, chromium, type Page } from '@playwright/test';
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
import { createIdleWaiter, interceptData, PAGE_STATES, type PageState } from './screenshots/pageStates';
import { listRoutePaths } from './screenshots/routePaths';

/** Above the ports of the end-to-end tests, so that both can run at once. */
const PORT_OFFSET = 10;
const CLICK_TIMEOUT_MS = 10_000;
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'screenshots');

const ports = readTestPorts(PORT_OFFSET);
const urls = getBackendUrls(ports);
const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    role: { type: 'string', default: 'admin' },
    empty: { type: 'boolean' },
    'signed-out': { type: 'boolean' },
    all: { type: 'boolean' },
    state: { type: 'string', default: 'loaded' },
    size: { type: 'string' },
    width: { type: 'string' },
    height: { type: 'string' },
    axe: { type: 'boolean' },
  },
});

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

/** Clicks the last visible match, because sheets and pushed screens come last in the document. */
async function clickText(page: Page, text: string): Promise<void> {
  const target = page.getByLabel(text, { exact: true }).or(page.getByText(text)).filter({ visible: true }).last();
  await target.click({ timeout: CLICK_TIMEOUT_MS }).catch(() => console.error(`Could not click "${text}".`));
}

function getFileName(target: string, sizeName: string): string {
  const slug =
    target
      .replace(/[0-9a-f-]{36}/g, 'record')
      .toLowerCase()
      .match(/[a-z0-9]+/g)
      ?.join('-') ?? 'home';
  const variant = options['signed-out'] ? 'signed-out' : `${options.role}${options.empty ? '-empty' : ''}`;
  return `${slug}.${variant}${options.state === 'loaded' ? '' : `-${options.state}`}.${sizeName}.png`;
}

async function captureSize(
  browser: Browser,
  sizeName: keyof typeof SCREEN_SIZES,
  { member, state, targets }: Capture,
): Promise<void> {
  const size = SCREEN_SIZES[sizeName];
  const viewport = {
    width: Number(options.width ?? size.viewport.width),
    height: Number(options.height ?? size.viewport.height),
  };
  const context = await browser.newContext({
    ...size,
    viewport,
    baseURL: urls.apiUrl,
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  const problems = collectPageProblems(context, urls.apiUrl);
  const page = await context.newPage();
  if (!options['signed-out']) {
    await signInBrowser(page, urls, member.email);
  }
  await interceptData(page, state);
  const waitUntilIdle = createIdleWaiter(page, state);
  for (const target of targets) {
    const [urlPath, ...clicks] = target.split(' > ');
    await page.goto(urlPath);
    await waitUntilIdle();
    for (const text of clicks) {
      await clickText(page, text);
      await waitUntilIdle();
    }
    if (state === 'offline') {
      await context.setOffline(true);
      await waitUntilIdle();
    }
    const filePath = path.join(OUTPUT_DIRECTORY, getFileName(target, sizeName));
    await page.screenshot({ path: filePath });
    const violations = options.axe ? await listAccessibilityViolations(page) : [];
    console.log([filePath, ...problems.splice(0), ...violations].join('\n  '));
    await context.setOffline(false);
  }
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
