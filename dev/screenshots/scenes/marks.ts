import { coursePlanCollection } from '@sopan/domain/courses/types';
import { studentRecordCollection } from '@sopan/domain/records/types';
import { getReference } from '@sopan/functions/database';
import { omit } from 'es-toolkit';
import type { Page } from 'playwright-core';

import { SEED_IDS } from '../../seed/ids';
import type { Scene } from '../scene';

const GRID = {
  login: 'faculty',
  route: 'MarksEntry',
  params: { courseId: SEED_IDS.course, assessmentId: SEED_IDS.halfEnteredAssessment },
};

async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).first().click();
}

function openSyncStatus(page: Page): Promise<void> {
  return page.evaluate(() => window.sopanPreview.navigate('SyncStatus'));
}

/** While the phone is offline, a colleague saves the first cell and the second one is locked. */
async function createSyncIssues(page: Page): Promise<void> {
  const { institution, course, student, halfEnteredAssessment } = SEED_IDS;
  const planReference = getReference(coursePlanCollection.getDocumentPath(institution, course));
  const recordReference = getReference(
    studentRecordCollection.getDocumentPath(institution, course, student),
  );
  const plan = (await planReference.get()).data();
  const [firstItem, secondItem] =
    plan?.assessments.find(({ id }) => id === halfEnteredAssessment)?.items ?? [];
  const storedCell = (await recordReference.get()).data()?.cells[firstItem?.id ?? ''];
  if (!plan || !firstItem || !secondItem || !storedCell) {
    throw new Error(`assessmentId=${halfEnteredAssessment} has no marks for studentId=${student}`);
  }

  await pressButtons(page, 'Search students', 'Close search');
  await pressButtons(
    page,
    'More options',
    /One student at a time/,
    '1',
    'Decimal point',
    '7',
    '5',
    'Next',
    'Decimal point',
    '2',
    '5',
  );
  const cell = { ...storedCell, editedAt: Date.now(), editedBy: 'faculty-2' };
  await recordReference.set({ cells: { [firstItem.id]: cell } }, { merge: true });
  const { maxMarksByOpenItemId } = plan;
  await planReference.update({ maxMarksByOpenItemId: omit(maxMarksByOpenItemId, [secondItem.id]) });
  try {
    await page.evaluate(() => window.sopanPreview.setOnline(true));
    await pressButtons(page, 'Review');
    await page.getByText('Changed twice').waitFor();
  } finally {
    await planReference.update({ maxMarksByOpenItemId });
  }
}

export const scenes: Scene[] = [
  { name: 'grid', ...GRID },
  {
    name: 'grid-offline',
    ...GRID,
    state: 'offline',
    steps: (page) =>
      pressButtons(page, 'Absent', '2', 'Next', '1', 'Decimal point', '5', 'Next', '3'),
  },
  {
    name: 'grid-out-of-range',
    ...GRID,
    state: 'offline',
    steps: (page) => pressButtons(page, 'Next', 'Next', 'Next', 'Next', '3', '3'),
  },
  { name: 'sort-and-filter', ...GRID, steps: (page) => pressButtons(page, 'Sort and filter') },
  {
    name: 'search',
    ...GRID,
    steps: async (page) => {
      await pressButtons(page, 'Search students');
      await page.getByLabel('Name or roll number').fill('ra');
    },
  },
  {
    name: 'one-student',
    ...GRID,
    steps: (page) =>
      pressButtons(page, 'More options', /One student at a time/, 'Previous student'),
  },
  {
    name: 'read-only',
    ...GRID,
    login: 'admin',
    params: { courseId: SEED_IDS.course, assessmentId: SEED_IDS.eitherOrAssessment },
  },
  { name: 'grid-loading', ...GRID, login: 'admin', state: 'loading' },
  { name: 'sync-empty', login: 'faculty', route: 'SyncStatus' },
  {
    name: 'sync-pending',
    ...GRID,
    state: 'offline',
    steps: async (page) => {
      await pressButtons(page, '2', 'Next', '1', 'Next', '3');
      await openSyncStatus(page);
    },
  },
  { name: 'sync-issues', ...GRID, state: 'offline', steps: createSyncIssues },
  { name: 'grid-error', ...GRID, login: 'admin', state: 'error' },
];
