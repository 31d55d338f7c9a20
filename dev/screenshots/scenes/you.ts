import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'student', login: 'student', tab: 'You' },
  {
    name: 'two-roles',
    login: 'hod',
    steps: async (page) => {
      await page.getByRole('button', { name: /Faculty/ }).click();
      await page.getByRole('tab', { name: 'You' }).click();
    },
  },
  {
    name: 'appearance',
    login: 'student',
    tab: 'You',
    steps: (page) => page.getByRole('button', { name: /Appearance/ }).click(),
  },
  {
    name: 'discard-name',
    login: 'student',
    tab: 'You',
    steps: async (page) => {
      await page.getByRole('button', { name: 'Edit your name' }).click();
      await page.getByLabel('Name', { exact: true }).fill('Aditi');
      await page.getByRole('button', { name: 'Close' }).click();
    },
  },
];
