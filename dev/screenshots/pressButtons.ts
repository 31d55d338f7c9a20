import type { Page } from 'playwright-core';

/** Returns a step that presses the last match of each name, which is on the top screen or sheet. */
export function pressButtons(...names: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name }).last().click();
  };
}
