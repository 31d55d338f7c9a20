import type { Page } from 'playwright-core';

import type { Scene } from '../scene';

async function requestCode(page: Page): Promise<void> {
  // A new address each time stays within the limit on codes per address.
  await page.getByLabel('E-mail').fill(`visitor${Date.now() % 10_000}@sopan.test`);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export const scenes: Scene[] = [
  { name: 'email', login: null },
  {
    name: 'unreachable',
    login: null,
    state: 'offline',
    steps: requestCode,
  },
  {
    name: 'code',
    login: null,
    steps: async (page) => {
      await requestCode(page);
      await page.getByLabel('6-digit code').fill('4829');
    },
  },
  {
    name: 'wrong-code',
    login: null,
    steps: async (page) => {
      await requestCode(page);
      await page.getByLabel('6-digit code').fill('482913');
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'membership-picker', login: 'hod' },
  { name: 'no-membership', login: 'visitor' },
];
