import { expect, type Page } from '@playwright/test';
import { listAccessibilityViolations } from '../../dev/accessibility';

export async function expectAccessible(page: Page): Promise<void> {
  expect(await listAccessibilityViolations(page), 'accessibility violations').toEqual([]);
}
