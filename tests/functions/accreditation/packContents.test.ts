import { addCalendarDays } from '@sopan/domain/dates';
import { DEFAULT_SETTINGS } from '@sopan/domain/institution/types';
import type { CellValue } from '@sopan/domain/records/types';
import { courseReportCollection } from '@sopan/domain/reports/types';

import { type College, createCollege, createTerm } from '../../support/college';
import { runCommand } from '../../support/commands';
import {
  buildAssessment,
  buildEnrolment,
  buildItem,
  buildOutcome,
  type CourseFixture,
  createCourse,
  writeCells,
} from '../../support/courses';
import { waitForDocument } from '../../support/database';
import { buildFeedbackInput, submitFeedbackAs } from '../../support/feedback';
import { type CsvFiles, downloadCsvFiles, generatePack, getTermScope } from '../../support/packs';
import { recomputeAttainment } from './recomputeFromCsv';

const BATCH = '2024';
const BATCH_SIZE = 6;
const COMMENT = 'The labs felt rushed';
const PO_CODES = ['PO1', 'PO2', 'PO3'];

const PLAN = {
  outcomes: [
    buildOutcome('co1', { strengthByPoId: { po1: 3, po2: 1 } }),
    buildOutcome('co2', { strengthByPoId: { po1: 2, po2: 3 }, statement: '=SUM(A1:A9)' }),
  ],
  assessments: [
    buildAssessment({
      id: 'midterm',
      items: [buildItem('q1'), buildItem('q2', { coIds: ['co2'] }), buildItem('q3')],
      choiceGroups: [
        { id: 'choice', bestCount: 1, questions: [{ itemIds: ['q2'] }, { itemIds: ['q3'] }] },
      ],
    }),
    buildAssessment({
      id: 'endterm',
      name: 'End-term',
      kind: 'endterm',
      items: [buildItem('total', { maxMarks: 50, coIds: ['co1', 'co2'] })],
    }),
  ],
};

/** Six students of the batch, then two of the batch before it. */
const MARKS: Record<string, CellValue>[] = [
  { q1: 9, q2: 8, q3: 1, total: 41 },
  { q1: 6, q2: 2, q3: 7, total: 29.5 },
  { q1: 7.5, q2: 6, total: 22 },
  { q1: 'absent', q2: 'absent', total: 35 },
  { q1: 3, q2: 9, q3: 2, total: 30 },
  { q1: 8, q3: 6 },
  { q1: 1, q2: 1, total: 10 },
  { q1: 2, q2: 0, total: 12 },
];

let college: College;
let course: CourseFixture;
let termFiles: CsvFiles;
let batchFiles: CsvFiles;

async function createMarkedCourse(fields: Partial<CourseFixture>): Promise<CourseFixture> {
  const enrolments = college.students.map((student, index) => ({
    ...buildEnrolment(student),
    batch: index < BATCH_SIZE ? BATCH : '2023',
  }));
  const markedCourse = await createCourse(college, { ...PLAN, enrolments, ...fields });
  const rows = college.students.map(({ id }, index) => [id, MARKS[index]]);
  await writeCells(markedCourse, Object.fromEntries(rows));
  return markedCourse;
}

function readReport() {
  const path = courseReportCollection.getDocumentPath(college.institutionId, course.id);
  return waitForDocument(path, ({ coResults }) => coResults[0]?.level !== null);
}

function getBatchScope() {
  return { ...getTermScope(college), termId: null, batch: BATCH };
}

function getPrintedAttainment(files: CsvFiles, poCode: string): (number | null)[] {
  const rows = files['3.8.3-overall-attainment.csv']!.slice(0, 3);
  return rows.map((row) => (row[poCode] === '' ? null : Number(row[poCode])));
}

beforeAll(async () => {
  college = await createCollege({ studentCount: MARKS.length });
  const { admin, today, programme, term } = college;
  const pastTerm = await createTerm(college, {
    name: 'Past term',
    startDate: addCalendarDays(today, -240),
    endDate: addCalendarDays(today, -120),
    status: 'closed',
    frozenSettings: {
      ...DEFAULT_SETTINGS,
      coThresholdPct: 55,
      coMethod: 'weighted',
      poMethod: 'strengthScaled',
    },
  });
  course = await createMarkedCourse({});
  await createMarkedCourse({ termId: pastTerm.id, code: 'CS201' });
  await createCourse(college, {
    code: 'CS401',
    outcomes: [buildOutcome('co1', { strengthByPoId: {} })],
    enrolments: [{ ...buildEnrolment(college.student), batch: '2023' }],
  });
  await submitFeedbackAs(
    college.students.slice(0, 5),
    buildFeedbackInput(course, { co2: 3 }, COMMENT),
  );
  await runCommand(admin, 'saveSurvey', {
    surveyId: null,
    programmeId: programme.id,
    kind: 'exit',
    termId: pastTerm.id,
    batch: BATCH,
    responseCount: 40,
    maxRating: 4,
    averageByPoId: { po1: 3.1, po2: null, po3: 2 },
  });
  await readReport();
  await runCommand(admin, 'createAction', {
    title: 'Revision class',
    description: '',
    subject: { kind: 'co', courseId: course.id, coId: 'co1' },
    dueDate: term.endDate,
    ownerId: college.faculty.id,
    source: null,
  });
  termFiles = await downloadCsvFiles(admin, await generatePack(college));
  batchFiles = await downloadCsvFiles(admin, await generatePack(college, getBatchScope()));
});

test.each(PO_CODES)("a term pack's %s attainment recomputes from its own CSV files", (poCode) => {
  expect(getPrintedAttainment(termFiles, poCode)).toEqual(recomputeAttainment(termFiles, poCode));
});

test.each(PO_CODES)("a batch pack's %s attainment recomputes from its own CSV files", (poCode) => {
  expect(getPrintedAttainment(batchFiles, poCode)).toEqual(recomputeAttainment(batchFiles, poCode));
});

test("a term pack agrees with the course's dashboard", async () => {
  const { poResults } = await readReport();

  expect(termFiles['3.8.1-direct-attainment.csv']![0]).toMatchObject({
    PO1: String(poResults[0]!.attainment),
    PO2: String(poResults[1]!.attainment),
  });
});

test("a batch pack has that batch's courses and students only", () => {
  expect(
    batchFiles['courses.csv']!.map(({ Course, Students }) => [Course!.slice(0, 5), Students]),
  ).toEqual([
    ['CS201', '6'],
    ['CS301', '6'],
  ]);
});

test('each term of a batch names its own method', () => {
  expect(batchFiles['method.csv']).toMatchObject([
    {
      'CO threshold (%)': '55',
      'CO method': 'Internal and end-term',
      'PO method': 'Scaled by strength',
    },
    { 'CO threshold (%)': '60', 'CO method': 'All marks together', 'PO method': 'Weighted mean' },
  ]);
});

test("a survey counts in its batch's pack, but not in another term's", () => {
  const listSurveys = (files: CsvFiles) =>
    files['3.8.2-indirect-attainment.csv']!.map(({ Survey }) => Survey);

  expect(listSurveys(batchFiles)).toContain('Exit survey (40 responses)');
  expect(listSurveys(termFiles)).toEqual(['Course feedback (1 course)', 'Indirect attainment']);
});

test('table 8.1 lists an action on a CO under the POs that the CO maps to', () => {
  const actionsTaken = termFiles['8.1-continuous-improvement.csv']!.map(
    (row) => row['Actions taken'],
  );

  const expectedText = 'A1. Revision class (before 50%, after 50%)';
  expect(actionsTaken).toEqual([expectedText, expectedText, 'None recorded']);
});

test('text that looks like a formula stays text', () => {
  expect(termFiles['1.4.2-course-articulation.csv']![1]!.Statement).toBe("'=SUM(A1:A9)");
});

test('feedback appears without its comments', () => {
  expect(termFiles['feedback.csv']).toMatchObject([{ Responses: '5', Score: '4' }]);
  expect(JSON.stringify(termFiles)).not.toContain(COMMENT);
});

test('the pack lists the gaps that the screen shows', async () => {
  const { gaps } = await runCommand(college.admin, 'getPackReadiness', getTermScope(college));

  const expectedGaps = ['CO1 maps to no PO', 'CO1 has no marks', 'Fewer than 5 feedback responses'];
  expect(gaps.map(({ description }) => description)).toEqual(expectedGaps);
  expect(termFiles['gaps.csv']!.map(({ Gap }) => Gap)).toEqual(expectedGaps);
});

test("a batch's completeness covers all its terms", async () => {
  const { courseCount, gaps } = await runCommand(
    college.admin,
    'getPackReadiness',
    getBatchScope(),
  );

  expect(courseCount).toBe(2);
  expect(gaps.map(({ description }) => description)).toEqual([
    'PO3 is mapped in no course',
    'Fewer than 5 feedback responses',
  ]);
});
