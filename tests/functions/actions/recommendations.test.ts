import { MODULE_NAMES } from '@sopan/domain/institution/types';
import { listOpenRecommendations } from '@sopan/domain/recommendations/openFindings';
import { recommendationCollection } from '@sopan/domain/recommendations/types';
import { recomputeCourse } from '@sopan/functions/reports/recomputeCourse';

import { type College, createCollege } from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import { type CourseFixture, writeCells } from '../../support/courses';
import { readStoredDocuments } from '../../support/database';
import { createTestDependencies } from '../../support/dependencies';
import { createAtRiskCourse } from '../../support/reports';

const dependencies = createTestDependencies();

let college: College;
let course: CourseFixture;
let dismissal: { recommendationId: string; findingIds: string[] };

beforeEach(async () => {
  college = await createCollege({ studentCount: 1 });
  const atRisk = await createAtRiskCourse(college);
  course = atRisk.course;
  dismissal = { recommendationId: atRisk.recommendation.id, findingIds: [atRisk.findingId] };
});

async function setThirdTest(test3: number | null) {
  await writeCells(course, { [college.student.id]: { test3 } });
  await recomputeCourse(dependencies, college.institutionId, course.id);
}

/** The number of open findings in each of the mentor's at-risk recommendations. */
async function countOpenFindings() {
  const stored = await readStoredDocuments(recommendationCollection.getPath(college.institutionId));
  const own = stored.filter(
    ({ ruleCode, targetId }) => ruleCode === 'atRisk' && targetId === college.faculty.id,
  );
  return listOpenRecommendations(own, [...MODULE_NAMES], null).map(
    ({ findings }) => findings.length,
  );
}

test('recomputing ten times creates no second recommendation', async () => {
  for (let runIndex = 0; runIndex < 10; runIndex += 1) {
    await recomputeCourse(dependencies, college.institutionId, course.id, { isRebuild: true });
  }
  expect(await countOpenFindings()).toEqual([1]);
});

test('findings from two courses share one recommendation', async () => {
  await createAtRiskCourse(college);
  expect(await countOpenFindings()).toEqual([2]);
});

test('a recommendation resolves when its cause ends', async () => {
  await setThirdTest(90);
  expect(await countOpenFindings()).toEqual([]);
});

test('a dismissed recommendation stays away while only its figures move', async () => {
  await runCommand(college.faculty, 'dismissFindings', dismissal);
  await setThirdTest(20);
  expect(await countOpenFindings()).toEqual([]);
});

test('a dismissed recommendation returns with a new finding', async () => {
  await runCommand(college.faculty, 'dismissFindings', dismissal);
  await createAtRiskCourse(college);
  expect(await countOpenFindings()).toEqual([1]);
});

test('a dismissed finding that ends and comes back is new', async () => {
  await runCommand(college.faculty, 'dismissFindings', dismissal);
  await setThirdTest(90);
  await setThirdTest(null);
  expect(await countOpenFindings()).toEqual([1]);
});

test('only its target dismisses a recommendation', async () => {
  const refusal = await getRefusal(runCommand(college.student, 'dismissFindings', dismissal));
  expect(refusal.code).toBe('permission-denied');
});
