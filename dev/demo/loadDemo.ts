import type { BackendUrls } from '../stack/backend';
import type { DemoStep } from './context';
import { createDemoContext, ORGANIZATION_NAME } from './organization';

/** One step per area, in order. Periods close last, so that any other step can post into any month. */
const DEMO_STEPS: Record<string, DemoStep> = {};

/** Loads the demo group through the public API. */
export async function loadDemo(urls: BackendUrls): Promise<void> {
  console.log(`Loading the ${ORGANIZATION_NAME} demo`);
  const context = await createDemoContext(urls);
  for (const [name, runStep] of Object.entries(DEMO_STEPS)) {
    const startTime = Date.now();
    await runStep(context);
    console.log(`  ${name} (${((Date.now() - startTime) / 1000).toFixed(1)} s)`);
  }
}
