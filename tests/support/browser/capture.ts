import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

/** Long enough for the entrance animations, which JavaScript drives. */
const ANIMATION_SETTLE_MS = 600;
/** One variant per theme, since the others differ in nothing that axe checks. */
const AUDITED_VARIANTS = ['phone', 'dark'];

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0]?.html.slice(0, 200)}`);
  expect.soft(seriousViolations, `Serious axe violations in ${name}`).toEqual([]);
}

/** Saves the page as OUTPUT_DIRECTORY/{variant}/{name}.png, and checks it for accessibility. */
export async function capture(page: Page, name: string): Promise<void> {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.waitForTimeout(ANIMATION_SETTLE_MS);

  const { project } = test.info();
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? project.outputDir;
  await page.screenshot({ path: path.join(outputDirectory, project.name, `${name}.png`) });
  if (AUDITED_VARIANTS.includes(project.name)) await checkAccessibility(page, name);
}
