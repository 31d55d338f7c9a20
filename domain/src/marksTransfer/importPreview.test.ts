import fc from 'fast-check';

import type { Assessment } from '../courses/types';
import type { MarkValue } from '../records/types';
import {
  buildAssessment,
  buildCourseSources,
  buildItem,
  buildOutcome,
} from '../testing/courseBuilders';
import { buildLayoutHints } from './importColumns';
import {
  buildImportPreview,
  DEFAULT_IMPORT_OPTIONS,
  type ImportCourse,
  type ImportOptions,
  listDraftGaps,
} from './importPreview';
import { buildMarksSheetRows } from './marksSheet';
import { findBestWorksheetIndex } from './worksheets';

/** Students CS1, CS2 and so on, with the marks in `rows`. */
function buildCourse(
  rows: Record<string, MarkValue>[] = [{}, {}],
  assessment: Assessment = buildAssessment(),
): ImportCourse {
  const { roster, records } = buildCourseSources({
    rows,
    enrolmentOverrides: { student9: { status: 'withdrawn' } },
  });
  return { assessment, outcomes: [buildOutcome('co1'), buildOutcome('co2')], roster, records };
}

function buildWorksheet(text: string, name = 'Sheet') {
  return { name, rows: text.split('\n').map((line) => line.split(',')) };
}

function buildPreview(text: string, course = buildCourse(), options: Partial<ImportOptions> = {}) {
  return buildImportPreview(buildWorksheet(text), course, {
    ...DEFAULT_IMPORT_OPTIONS,
    ...options,
  });
}

test('matches students and items whatever their order and spelling', () => {
  expect(buildPreview('USN,Question 2,1\ncs 2,4,5')).toMatchObject({
    labels: ['Q2', 'Q1'],
    rows: [{ studentId: 'student2', marks: [4, 5] }],
    missingStudents: [{ studentId: 'student1' }],
  });
});

test('keeps a stored mark whose cell is blank, and counts it', () => {
  expect(buildPreview('USN,Q1,Q2\nCS1,,6', buildCourse([{ q1: 7, q2: 6 }]))).toMatchObject({
    rows: [],
    blankedCount: 1,
    unchangedCount: 1,
  });
});

test('erases a stored mark only on request', () => {
  const { rows } = buildPreview('USN,Q1,Q2\nCS1,,6', buildCourse([{ q1: 7 }]), {
    erasesBlanks: true,
  });
  expect(rows).toEqual([{ studentId: 'student1', marks: [null, 6] }]);
});

test('never erases a mark for an invalid cell', () => {
  const { rows } = buildPreview('USN,Q1,Q2\nCS1,FF,6', buildCourse([{ q1: 7 }]), {
    erasesBlanks: true,
  });
  expect(rows).toEqual([{ studentId: 'student1', marks: ['unchanged', 6] }]);
});

test("checks marks against the item's maximum, not the sheet's", () => {
  expect(buildPreview('USN,Q1 (20),Q2\nCS1,15,6').validationErrors).toEqual([
    { row: 2, column: 'B', message: '15 is more than the maximum of 10 for Q1.' },
  ]);
});

test('reports unknown and withdrawn students', () => {
  const { validationErrors } = buildPreview(
    'USN,Q1\nCS1,1\nEE1,2\nCS9,3',
    buildCourse(Array(9).fill({})),
  );
  expect(validationErrors.map(({ message }) => message)).toEqual([
    'No student in this course has the roll number EE1.',
    'Student 9 (CS9) has withdrawn from this course.',
  ]);
});

test.each([
  ['under an unknown heading', 'Midterm marks,,\nAdmission code,Q1,Q2\nMax,10,10\nCS1,3,4'],
  ['beside another identifier', 'Roll No,PRN,Q1,Q2\n17,CS1,3,4'],
])("finds the course's roll numbers %s", (_, text) => {
  expect(buildPreview(text).rows).toEqual([{ studentId: 'student1', marks: [3, 4] }]);
});

test('explains a roll number that has lost its leading zeros', () => {
  const { roster } = buildCourseSources({
    rows: [{}],
    enrolmentOverrides: { student1: { rollNumber: '007' } },
  });
  const { validationErrors } = buildPreview('USN,Q1\n7,1', { ...buildCourse(), roster });
  expect(validationErrors[0]?.message).toContain('If it is 007, format the column as Text');
});

test('matches neither of two columns that have the same label', () => {
  expect(buildPreview('USN,Q1,Q1,Q2\nCS1,3,4,5').labels).toEqual(['Q2']);
});

test("applies the user's column corrections", () => {
  const corrections = { 1: { role: 'marks', itemId: 'q2' }, 2: { role: 'absentFlag' } } as const;
  expect(
    buildPreview('USN,Essay,Missed\nCS1,3,\nCS2,,Y', buildCourse(), { corrections }),
  ).toMatchObject({
    labels: ['Q2'],
    rows: [{ marks: [3] }, { marks: ['absent'] }],
  });
});

describe('an assessment without items', () => {
  const course = buildCourse(Array(4).fill({}), buildAssessment({ items: [] }));

  test('says what each new item lacks', () => {
    const { drafts, unknownCoCodes } = buildPreview(
      'USN,Q1 (5) CO1 L2,Q2,Q3 (5) CO1 & CO3\nCS1,1,2,3',
      course,
    );
    expect({ gaps: drafts.map((draft) => listDraftGaps(draft, drafts)), unknownCoCodes }).toEqual({
      gaps: [[], ['maximum marks', 'an outcome', 'a Bloom level'], ['an outcome', 'a Bloom level']],
      unknownCoCodes: ['CO3'],
    });
  });

  test('detects an either/or between questions with sub-parts', () => {
    const text = 'USN,3a,3b,4a,4b\nMax,5,5,5,5\nCS1,1,2,,\nCS2,,,3,4\nCS3,5,,,\nCS4,,,1,1';
    expect(buildPreview(text, course).eitherOrPairs).toEqual([
      [
        [0, 1],
        [2, 3],
      ],
    ]);
  });
});

test('prefers the worksheet that is named after the assessment', () => {
  const { roster, assessment } = buildCourse();
  const worksheets = ['Quiz', 'Midterm'].map((name) => buildWorksheet('USN,Q1,Q2\nCS1,1,2', name));
  expect(
    findBestWorksheetIndex(worksheets, buildLayoutHints(roster, assessment.items), 'Midterm'),
  ).toBe(1);
});

test('an exported sheet imports with no change and no error', () => {
  const labelArbitrary = fc.constantFrom(
    'Q1a',
    '2',
    '3.1',
    '10',
    'CO1',
    'Total',
    'Attendance',
    'Viva (5)',
    'a',
    'Grade',
    'L2',
    'Max',
    'Part: A',
  );
  const markArbitrary = fc.constantFrom<MarkValue>(0, 1, 2.25, 10, 'absent', null);
  const marksArbitrary = fc.array(fc.array(markArbitrary, { minLength: 5, maxLength: 5 }), {
    minLength: 1,
    maxLength: 4,
  });
  const property = fc.property(
    fc.uniqueArray(labelArbitrary, { minLength: 1, maxLength: 5 }),
    marksArbitrary,
    (labels, marks) => {
      const items = labels.map((label, index) => buildItem(`item${index}`, { label }));
      const rows = marks.map((values) =>
        Object.fromEntries(items.map(({ id }, index) => [id, values[index] ?? null])),
      );
      const course = buildCourse(rows, buildAssessment({ items }));
      const worksheet = {
        name: 'Sheet',
        rows: buildMarksSheetRows(course).map((row) => row.map((cell) => String(cell ?? ''))),
      };
      expect(
        buildImportPreview(worksheet, course, { corrections: {}, erasesBlanks: true }),
      ).toMatchObject({
        labels,
        changes: [],
        validationErrors: [],
        missingStudents: [],
      });
    },
  );
  fc.assert(property, { seed: 3, numRuns: 500 });
});
