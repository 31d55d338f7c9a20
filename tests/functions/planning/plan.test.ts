import { addCalendarDays } from '@sopan/domain/dates';

import {
  type College,
  createCollege,
  createMember,
  createProgramme,
  createTerm,
  type Member,
} from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import {
  buildAssessment,
  buildItem,
  buildOutcome,
  createCourse,
  writeCells,
} from '../../support/courses';
import { waitForDocument } from '../../support/database';
import { readAuditSummaries, readMarks, readPlan } from '../../support/planning';
import { getReportPaths } from '../../support/reports';

const EMPTY_PLAN = { outcomes: [], assessments: [] };

let college: College;
let faculty: Member;
let coTeacher: Member;

beforeAll(async () => {
  college = await createCollege();
  faculty = college.faculty;
  coTeacher = await createMember(college, 'faculty');
});

function buildQuiz(courseId: string, weightPct: number) {
  return {
    courseId,
    original: null,
    name: 'Quiz',
    kind: 'quiz',
    date: college.today,
    weightPct,
  } as const;
}

describe('outcomes', () => {
  test('refuses a code that the course already has', async () => {
    const { id: courseId } = await createCourse(college);
    const input = { courseId, original: null, code: 'co 1', statement: 'Sort a list' };
    expect(await getRefusal(runCommand(faculty, 'saveCourseOutcome', input))).toMatchObject({
      fieldName: 'code',
    });
  });

  test('names the questions that keep an outcome from being deleted', async () => {
    const { id: courseId } = await createCourse(college);
    const { userMessage } = await getRefusal(
      runCommand(faculty, 'deleteCourseOutcome', { courseId, coId: 'co1' }),
    );
    expect(userMessage).toContain('CO1 is assessed in Midterm (Q1 and Q2)');
  });

  test('deletes an outcome that no question uses', async () => {
    const course = await createCourse(college, { assessments: [] });
    await runCommand(faculty, 'deleteCourseOutcome', { courseId: course.id, coId: 'co1' });
    expect((await readPlan(course)).outcomes).toEqual([]);
  });

  test('refuses a mapping to an outcome of another programme', async () => {
    const { id: courseId } = await createCourse(college);
    const cells = [{ coId: 'co1', poId: 'po9', strength: 2 as const }];
    expect(
      await getRefusal(runCommand(faculty, 'setMappingStrengths', { courseId, cells })),
    ).toMatchObject({ code: 'not-found' });
  });
});

describe('co-teachers', () => {
  test('keeps simultaneous edits of different cells and fields', async () => {
    const course = await createCourse(college, { faculty: [faculty, coTeacher] });
    const courseId = course.id;
    const original = buildItem('q1');
    const itemInput = { courseId, assessmentId: 'midterm', ...original, original };
    await Promise.all([
      runCommand(faculty, 'setMappingStrengths', {
        courseId,
        cells: [{ coId: 'co1', poId: 'po1', strength: 0 }],
      }),
      runCommand(coTeacher, 'setMappingStrengths', {
        courseId,
        cells: [{ coId: 'co1', poId: 'po2', strength: 2 }],
      }),
    ]);
    await runCommand(faculty, 'updateItem', { ...itemInput, maxMarks: 15 });
    await runCommand(coTeacher, 'updateItem', { ...itemInput, bloomLevel: 6 });
    const { outcomes, assessments } = await readPlan(course);
    expect([outcomes[0]?.strengthByPoId, assessments[0]?.items[0]]).toEqual([
      { po2: 2 },
      { ...original, maxMarks: 15, bloomLevel: 6 },
    ]);
  });

  test('refuses a stale edit of the field that the other changed', async () => {
    const { id: courseId } = await createCourse(college, { faculty: [faculty, coTeacher] });
    const input = { courseId, code: 'CO1', original: buildOutcome('co1') };
    await runCommand(faculty, 'saveCourseOutcome', { ...input, statement: 'Sort a list' });
    const request = runCommand(coTeacher, 'saveCourseOutcome', {
      ...input,
      statement: 'Search a tree',
    });
    expect(await getRefusal(request)).toMatchObject({
      fieldName: 'statement',
      userMessage: expect.stringContaining('Someone else'),
    });
  });
});

describe('access', () => {
  test("refuses another course's faculty", async () => {
    const { id } = await createCourse(college);
    expect(
      await getRefusal(runCommand(coTeacher, 'saveAssessment', buildQuiz(id, 5))),
    ).toMatchObject({ code: 'permission-denied' });
  });

  test('refuses a course of a closed term', async () => {
    const term = await createTerm(college, {
      status: 'closed',
      frozenSettings: college.institution.settings,
    });
    const { id } = await createCourse(college, { termId: term.id });
    expect(
      (await getRefusal(runCommand(faculty, 'saveAssessment', buildQuiz(id, 5)))).userMessage,
    ).toContain('is closed');
  });
});

describe('weights', () => {
  test('refuses a total above 100 and says what is left', async () => {
    const { id } = await createCourse(college);
    expect(
      await getRefusal(runCommand(faculty, 'saveAssessment', buildQuiz(id, 70.01))),
    ).toMatchObject({
      fieldName: 'weightPct',
      userMessage: expect.stringContaining('Only 70% is left'),
    });
  });

  test("moves the members' weights to a group, and back when it is deleted", async () => {
    const course = await createCourse(college);
    const courseId = course.id;
    const readWeights = async () =>
      (await readPlan(course)).assessments.map(({ weightPct }) => weightPct);
    const { assessmentId } = await runCommand(faculty, 'saveAssessment', buildQuiz(courseId, 70));
    const fields = {
      name: 'Tests',
      weightPct: 40,
      bestCount: 1,
      assessmentIds: ['midterm', assessmentId],
    };
    const { groupId } = await runCommand(faculty, 'saveAssessmentGroup', {
      courseId,
      original: null,
      ...fields,
    });
    expect(await readWeights()).toEqual([0, 0]);
    await runCommand(faculty, 'deleteAssessmentGroup', { courseId, groupId });
    expect(await readWeights()).toEqual([20, 20]);
  });
});

describe('items', () => {
  test('opens added items for marks entry', async () => {
    const course = await createCourse(college);
    const input = {
      courseId: course.id,
      assessmentId: 'midterm',
      items: [buildItem('q3', { maxMarks: 2.5 })],
    };
    const { itemIds } = await runCommand(faculty, 'addItems', input);
    expect((await readPlan(course)).maxMarksByOpenItemId[itemIds[0]!]).toBe(2.5);
  });

  test('refuses a repeated label beside its row', async () => {
    const { id: courseId } = await createCourse(college);
    const items = [buildItem('q3'), buildItem('q4', { label: '3' })];
    expect(
      await getRefusal(
        runCommand(faculty, 'addItems', { courseId, assessmentId: 'midterm', items }),
      ),
    ).toMatchObject({ fieldName: 'items[1].label' });
  });

  test('refuses a maximum of 5 under a score of 9, naming the student', async () => {
    const course = await createCourse(college);
    await writeCells(course, {
      [college.student.id]: { q1: 9 },
      [college.students[1]!.id]: { q1: 5 },
    });
    const original = buildItem('q1');
    const request = runCommand(faculty, 'updateItem', {
      courseId: course.id,
      assessmentId: 'midterm',
      ...original,
      maxMarks: 5,
      original,
    });
    expect(await getRefusal(request)).toMatchObject({
      fieldName: 'maxMarks',
      userMessage: '1 student scored more than 5: Aditi Rao (9). Change their marks first.',
    });
  });

  test('deletes a scored item only with confirmation, and recomputes', async () => {
    const course = await createCourse(college);
    const reportPath = getReportPaths(college, course.id).course;
    await writeCells(course, { [college.student.id]: { q1: 9, q2: 0 } });
    await waitForDocument(reportPath, ({ coResults }) => coResults[0]?.level === 0);
    const input = { courseId: course.id, assessmentId: 'midterm', itemId: 'q2' };
    const refusal = await getRefusal(
      runCommand(faculty, 'deleteItem', { ...input, deletesMarks: false }),
    );
    expect(refusal.userMessage).toContain('marks for 1 student');
    await runCommand(faculty, 'deleteItem', { ...input, deletesMarks: true });
    expect(await readMarks(course, college.student.id)).toEqual({ q1: 9 });
    await waitForDocument(reportPath, ({ coResults }) => coResults[0]?.level === 3);
  });

  test('deletes an assessment with its marks and logs it', async () => {
    const course = await createCourse(college, { code: 'CS777' });
    await writeCells(course, { [college.student.id]: { q1: 9 } });
    await runCommand(faculty, 'deleteAssessment', {
      courseId: course.id,
      assessmentId: 'midterm',
      deletesMarks: true,
    });
    expect(await readMarks(course, college.student.id)).toEqual({});
    expect(await readAuditSummaries(college.institutionId)).toContain(
      'Deleted Midterm of CS777, with marks for 1 student',
    );
  });

  test('counts the better answer only while a choice exists', async () => {
    const course = await createCourse(college);
    const key = { courseId: course.id, assessmentId: 'midterm' };
    const waitForScore = (scorePct: number) =>
      waitForDocument(
        getReportPaths(college, course.id).course,
        ({ students }) => students[0]?.scorePct === scorePct,
      );
    await writeCells(course, { [college.student.id]: { q1: 4, q2: 7 } });
    const questions = [{ itemIds: ['q1'] }, { itemIds: ['q2'] }];
    const { choiceGroupId } = await runCommand(faculty, 'saveChoiceGroup', {
      ...key,
      original: null,
      bestCount: 1,
      questions,
    });
    await waitForScore(70);
    await runCommand(faculty, 'deleteChoiceGroup', { ...key, choiceGroupId });
    await waitForScore(55);
  });
});

describe('copying', () => {
  test('matches POs by code in another programme and term', async () => {
    const outcomes = [{ ...college.programme.outcomes[0]!, id: 'ece1' }];
    const programme = await createProgramme(college, { code: 'ECE', outcomes });
    const term = await createTerm(college, {
      startDate: addCalendarDays(college.term.startDate, 365),
      endDate: addCalendarDays(college.term.endDate, 365),
    });
    const source = await createCourse(college, {
      outcomes: [buildOutcome('co1', { strengthByPoId: { po1: 3, po2: 1 } })],
      assessments: [buildAssessment({ isLocked: true, date: college.today })],
    });
    const target = await createCourse(college, {
      ...EMPTY_PLAN,
      programmeId: programme.id,
      termId: term.id,
    });
    const result = await runCommand(faculty, 'copyCoursePlan', {
      courseId: target.id,
      sourceCourseId: source.id,
    });
    expect(result).toEqual({ unmatchedPoCodes: ['PO2'] });
    expect(await readPlan(target)).toMatchObject({
      outcomes: [{ strengthByPoId: { ece1: 3 } }],
      assessments: [{ isLocked: false, date: addCalendarDays(college.today, 365) }],
    });
  });

  test('never overwrites a plan', async () => {
    const [source, target] = await Promise.all([createCourse(college), createCourse(college)]);
    const request = runCommand(faculty, 'copyCoursePlan', {
      courseId: target.id,
      sourceCourseId: source.id,
    });
    expect((await getRefusal(request)).userMessage).toContain('already has outcomes');
  });

  test("refuses another faculty member's course as the source", async () => {
    const [source, target] = await Promise.all([
      createCourse(college, { faculty: [coTeacher] }),
      createCourse(college, EMPTY_PLAN),
    ]);
    const request = runCommand(faculty, 'copyCoursePlan', {
      courseId: target.id,
      sourceCourseId: source.id,
    });
    expect(await getRefusal(request)).toMatchObject({ code: 'permission-denied' });
  });
});

describe('locking', () => {
  const LOCKED_PLAN = { assessments: [buildAssessment({ id: 'midterm', isLocked: true })] };

  test.each([
    [true, { q1: 7, q2: 0 }],
    [false, { q1: 7 }],
  ])(
    'with fillsBlanks=%s leaves the partial row as %j and the empty row blank',
    async (fillsBlanks, expectedMarks) => {
      const course = await createCourse(college);
      await writeCells(course, { [college.student.id]: { q1: 7 } });
      await runCommand(faculty, 'lockAssessment', {
        courseId: course.id,
        assessmentId: 'midterm',
        fillsBlanks,
      });
      expect(await readMarks(course, college.student.id)).toEqual(expectedMarks);
      expect(await readMarks(course, college.students[1]!.id)).toEqual({});
      expect((await readPlan(course)).maxMarksByOpenItemId).toEqual({});
    },
  );

  test('refuses to change the items of a locked assessment', async () => {
    const { id: courseId } = await createCourse(college, LOCKED_PLAN);
    const request = runCommand(faculty, 'deleteItem', {
      courseId,
      assessmentId: 'midterm',
      itemId: 'q1',
      deletesMarks: true,
    });
    expect((await getRefusal(request)).userMessage).toBe(
      'Midterm is locked. An admin can reopen it.',
    );
  });

  test('lets only an admin reopen, and logs the reason', async () => {
    const course = await createCourse(college, LOCKED_PLAN);
    const input = { courseId: course.id, assessmentId: 'midterm', reason: 'Revaluation' };
    expect(await getRefusal(runCommand(faculty, 'reopenAssessment', input))).toMatchObject({
      code: 'permission-denied',
    });
    await runCommand(college.admin, 'reopenAssessment', input);
    expect((await readPlan(course)).assessments[0]?.isLocked).toBe(false);
    expect(await readAuditSummaries(college.institutionId)).toContain(
      'Reopened Midterm of CS301: Revaluation',
    );
  });
});
