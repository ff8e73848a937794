import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Checks what the page shows now against WCAG 2.2 AA, so wait for the content first. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  // The default mode opens a second page to merge the results of frames, and the app has no frames.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_AA_TAGS).analyze();
  return violations.flatMap(({ id, help, nodes }) => nodes.map(node => `${id}: ${help}: ${node.html}`));
}
