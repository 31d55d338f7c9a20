import { getEnrolledStudents } from '@sopan/domain/courses/roster';
import { courseRosterCollection } from '@sopan/domain/courses/types';
import { requireDocument } from '@sopan/functions/database';
import { getFirestore } from 'firebase-admin/firestore';
import type { Page } from 'playwright-core';

import { SEED_IDS } from '../../seed/ids';
import { buildStateScenes } from '../buildStateScenes';
import type { Scene } from '../scene';

const courseId = SEED_IDS.course;
const openAssessment = { courseId, assessmentId: SEED_IDS.halfEnteredAssessment };
const lockedAssessment = { courseId, assessmentId: 'quiz1' };

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).filter({ visible: true }).last().click();
}

async function importSheet(page: Page): Promise<void> {
  const rosterPath = courseRosterCollection.getDocumentPath(SEED_IDS.institution, courseId);
  const students = getEnrolledStudents(await requireDocument(getFirestore(), rosterPath, 'course'));
  const lines = [
    'USN,Name,Q1,Q2,Q3,Q4,Q5,Q6,Viva',
    ...students
      .slice(2)
      .map(({ rollNumber, name }, index) =>
        [
          rollNumber,
          name,
          4,
          index === 1 ? '' : 3,
          index === 4 ? 'FF' : 7,
          index === 6 ? 12 : 6,
          8,
          5,
          2,
        ].join(),
      ),
  ];
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const buffer = Buffer.from(lines.join('\n'));
  await (await fileChooser).setFiles({ name: 'Midterm 2.csv', mimeType: 'text/csv', buffer });
  await page.getByText('Check the import').waitFor();
}

function buildCourseScene(name: string, tab: string, steps?: Scene['steps']): Scene {
  return { name, login: 'faculty', route: 'CourseDetail', params: { courseId, tab }, steps };
}

function buildAssessmentScene(name: string, route: string, steps?: Scene['steps']): Scene {
  return { name, login: 'faculty', route, params: openAssessment, steps };
}

export const scenes: Scene[] = [
  { name: 'courses', login: 'faculty', tab: 'Courses' },
  { name: 'courses-empty', login: 'faculty-12', tab: 'Courses' },
  ...buildStateScenes({ name: 'courses', login: 'student', tab: 'Courses' }),
  { name: 'courses-student', login: 'struggling', tab: 'Courses' },
  buildCourseScene('outcomes', 'outcomes'),
  ...buildStateScenes(buildCourseScene('outcomes', 'outcomes')),
  buildCourseScene('outcome-in-use', 'outcomes', async (page) => {
    await pressButton(page, /^CO1.*questions/);
    await pressButton(page, 'Delete outcome');
  }),
  buildCourseScene('menu', 'outcomes', (page) => pressButton(page, 'More options')),
  buildCourseScene('assessments', 'assessments'),
  buildCourseScene('new-assessment', 'assessments', (page) =>
    pressButton(page, 'Add an assessment'),
  ),
  buildCourseScene('group', 'assessments', async (page) => {
    await pressButton(page, /Share a weight/);
    await pressButton(page, /^Midterm 1$/);
    await pressButton(page, /^Midterm 2$/);
  }),
  buildCourseScene('students', 'students'),
  { name: 'plan', login: 'faculty', route: 'CoursePlan', params: { courseId } },
  { name: 'copy', login: 'faculty', route: 'CopyPlan', params: { courseId } },
  { name: 'internal-marks', login: 'faculty', route: 'InternalMarks', params: { courseId } },
  buildAssessmentScene('assessment', 'AssessmentDetail'),
  {
    name: 'assessment-locked',
    login: 'admin',
    route: 'AssessmentDetail',
    params: lockedAssessment,
  },
  buildAssessmentScene('lock', 'AssessmentDetail', (page) =>
    pressButton(page, /When the marks are final/),
  ),
  buildAssessmentScene('choice', 'AssessmentDetail', async (page) => {
    await pressButton(page, /Add a choice/);
    await page.getByRole('checkbox').nth(0).click();
    await page.getByRole('checkbox').nth(1).click();
  }),
  buildAssessmentScene('add-questions', 'AddItems', async (page) => {
    await pressButton(page, 'Sub-part');
    await pressButton(page, 'Next question');
  }),
  buildAssessmentScene('export', 'MarksExport'),
  buildAssessmentScene('import', 'MarksImport'),
  buildAssessmentScene('import-preview', 'MarksImport', importSheet),
  ...['Changes', 'Problems'].map((tabName) =>
    buildAssessmentScene(`import-${tabName.toLowerCase()}`, 'MarksImport', async (page) => {
      await importSheet(page);
      await page.getByRole('tab', { name: tabName }).click();
    }),
  ),
];
