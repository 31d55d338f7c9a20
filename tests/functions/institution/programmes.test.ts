import { outcomeSurveyCollection } from '@sopan/domain/accreditation/types';
import { coursePlanCollection } from '@sopan/domain/courses/types';
import { programmeCollection, termCollection } from '@sopan/domain/institution/types';
import { yearlyFiguresCollection } from '@sopan/domain/ranking/types';
import { getProgrammeReportId, programmeReportCollection } from '@sopan/domain/reports/types';

import { type College, createCollege, createProgramme, createTerm } from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import { buildOutcome, createCourse } from '../../support/courses';
import {
  readStoredDocument,
  readStoredDocuments,
  waitForDocument,
  writeStoredDocument,
} from '../../support/database';

const PO1 = {
  outcomeId: 'po1',
  kind: 'po',
  code: 'PO1',
  statement: 'Knowledge',
  target: 2.5,
} as const;

function readProgramme({ institutionId }: College, programmeId: string) {
  return readStoredDocument(programmeCollection.getDocumentPath(institutionId, programmeId));
}

describe('a college without courses', () => {
  let college: College;
  beforeAll(async () => {
    college = await createCollege();
  });

  test("a programme can start from NBA's 12 outcomes", async () => {
    const input = { programmeId: null, name: 'Civil', code: 'ce', outcomeSet: 'nba12' } as const;
    const { programmeId } = await runCommand(college.admin, 'saveProgramme', input);
    const programme = await readProgramme(college, programmeId);
    expect([programme?.code, programme?.outcomes.length]).toEqual(['CE', 12]);
  });

  test("NBA's outcomes go before an existing PSO", async () => {
    const { id: programmeId } = await createProgramme(college, { code: 'ME', outcomes: [] });
    await runCommand(college.admin, 'saveProgrammeOutcome', {
      ...PO1,
      programmeId,
      outcomeId: null,
      kind: 'pso',
      code: 'PSO1',
    });
    await runCommand(college.admin, 'addNbaOutcomes', { programmeId, outcomeSet: 'nba11' });
    const codes = (await readProgramme(college, programmeId))?.outcomes.map(({ code }) => code);
    expect(codes?.slice(-2)).toEqual(['PO11', 'PSO1']);
  });

  test('a programme code is used once', async () => {
    const input = { programmeId: null, name: 'Other', code: 'cse', outcomeSet: 'none' } as const;
    expect(await getRefusal(runCommand(college.admin, 'saveProgramme', input))).toMatchObject({
      fieldName: 'code',
    });
  });

  test('an outcome code is used once in a programme', async () => {
    const input = { ...PO1, programmeId: college.programme.id, outcomeId: null };
    expect(
      await getRefusal(runCommand(college.admin, 'saveProgrammeOutcome', input)),
    ).toMatchObject({ fieldName: 'code' });
  });

  test('a term name is used once', async () => {
    const input = { ...college.term, termId: null, name: 'ODD SEMESTER' };
    expect(await getRefusal(runCommand(college.admin, 'saveTerm', input))).toMatchObject({
      fieldName: 'name',
    });
  });

  test('an unused programme can be deleted', async () => {
    const { id: programmeId } = await createProgramme(college, { code: 'EE' });
    await runCommand(college.admin, 'deleteProgramme', { programmeId });
    expect(await readProgramme(college, programmeId)).toBeUndefined();
  });

  test('an unused term can be deleted', async () => {
    const { id: termId } = await createTerm(college, { name: 'Summer' });
    await runCommand(college.admin, 'deleteTerm', { termId });
    expect(
      await readStoredDocument(termCollection.getDocumentPath(college.institutionId, termId)),
    ).toBeUndefined();
  });
});

describe('a college with a course', () => {
  let college: College;
  let courseId: string;
  let programmeId: string;
  beforeEach(async () => {
    college = await createCollege();
    const outcomes = [buildOutcome('co1', { strengthByPoId: { po1: 3, po2: 1 } })];
    ({ id: courseId, programmeId } = await createCourse(college, { outcomes }));
  });

  test('a new name and target reach the programme report', async () => {
    const reportId = getProgrammeReportId(college.term.id, programmeId);
    const path = programmeReportCollection.getDocumentPath(college.institutionId, reportId);
    await waitForDocument(path);
    await runCommand(college.admin, 'saveProgramme', {
      programmeId,
      name: 'Computing',
      code: 'CSE',
      outcomeSet: 'none',
    });
    await waitForDocument(path, ({ summary }) => summary.name === 'Computing');
    await runCommand(college.admin, 'saveProgrammeOutcome', { ...PO1, programmeId });
    await waitForDocument(path, ({ summary }) => summary.poResults[0]?.target === 2.5);
  });

  test('deleting a mapped PO names the course and removes only that mapping', async () => {
    const input = { programmeId, outcomeId: 'po1' };
    expect(await runCommand(college.admin, 'previewProgrammeOutcomeDeletion', input)).toEqual({
      blockers: [],
      losses: ['Its CO mappings in 1 course (CS301) are removed. No marks are lost.'],
    });
    await runCommand(college.admin, 'deleteProgrammeOutcome', input);
    const plan = await readStoredDocument(
      coursePlanCollection.getDocumentPath(college.institutionId, courseId),
    );
    expect(plan?.outcomes[0]?.strengthByPoId).toEqual({ po2: 1 });
  });

  test('a PO that a closed term maps cannot be deleted', async () => {
    await runCommand(college.admin, 'closeTerm', { termId: college.term.id });
    const request = runCommand(college.admin, 'deleteProgrammeOutcome', {
      programmeId,
      outcomeId: 'po1',
    });
    expect((await getRefusal(request)).userMessage).toMatch(/Closed terms .* 1 course \(CS301\)/);
  });

  test('a programme in use says what depends on it', async () => {
    const refusal = await getRefusal(runCommand(college.admin, 'deleteProgramme', { programmeId }));
    expect(refusal.userMessage).toMatch(/1 course.*4 students/);
  });

  test('a term in use says what depends on it', async () => {
    const refusal = await getRefusal(
      runCommand(college.admin, 'deleteTerm', { termId: college.term.id }),
    );
    expect(refusal.userMessage).toMatch(/It has 1 course/);
  });
});

describe('a programme and a term that have a survey', () => {
  const SURVEY_LOSS = 'Its 1 accreditation survey will be deleted too.';
  let college: College;
  let programmeId: string;

  const readSurveys = () =>
    readStoredDocuments(outcomeSurveyCollection.getPath(college.institutionId));

  beforeEach(async () => {
    college = await createCollege({ studentCount: 1 });
    ({ id: programmeId } = await createProgramme(college, { name: 'Civil', code: 'CE' }));
    await runCommand(college.admin, 'saveSurvey', {
      surveyId: null,
      programmeId,
      termId: college.term.id,
      kind: 'exit',
      batch: '2025',
      responseCount: 40,
      maxRating: 5,
      averageByPoId: { po1: 4 },
    });
  });

  test('deleting the term announces and deletes the survey', async () => {
    const input = { termId: college.term.id };
    const { losses } = await runCommand(college.admin, 'previewTermDeletion', input);

    await runCommand(college.admin, 'deleteTerm', input);

    expect(losses).toEqual([SURVEY_LOSS]);
    expect(await readSurveys()).toEqual([]);
  });

  test('deleting the programme announces and deletes the survey and its figures', async () => {
    const path = yearlyFiguresCollection.getDocumentPath(college.institutionId, programmeId);
    await writeStoredDocument(path, { scopeId: programmeId, valuesByYear: {} });
    const { losses } = await runCommand(college.admin, 'previewProgrammeDeletion', { programmeId });

    await runCommand(college.admin, 'deleteProgramme', { programmeId });

    expect(losses).toEqual(
      expect.arrayContaining([SURVEY_LOSS, 'Its yearly figures will be deleted too.']),
    );
    expect([await readSurveys(), await readStoredDocument(path)]).toEqual([[], undefined]);
  });
});
