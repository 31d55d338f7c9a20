import { range } from 'es-toolkit';

import { MAX_COURSE_FILE_ROW_COUNT, parseCourseFile } from './parseCourseFile';
import { planCourseImport, type StoredCourse } from './planCourseImport';
import type { CourseDirectory } from './resolveCourseRows';

const HEADER = [
  'Course code',
  'Course title',
  'Programme',
  'Faculty',
  'Batch',
  'Sections',
  'Lab batches',
];
const MEERA = { id: 'meera', name: 'Dr. Meera Iyer' };
const RAVI = { id: 'ravi', name: 'Ravi Kumar' };

const directory: CourseDirectory = {
  programmes: [
    { id: 'cse', code: 'CSE', name: 'B.E. Computer Science', outcomes: [] },
    { id: 'ece', code: 'ECE', name: 'B.E. Electronics', outcomes: [] },
  ],
  defaultProgrammeId: 'cse',
  faculty: [
    { ...MEERA, email: 'meera@college.test' },
    { ...RAVI, email: 'ravi@college.test' },
    { id: 'anil1', name: 'Anil Shah', email: 'anil1@college.test' },
    { id: 'anil2', name: 'Anil Shah', email: 'anil2@college.test' },
  ],
  cohorts: ['A', 'B'].map((section) => ({
    programmeId: 'cse',
    batch: '2025',
    section,
    studentCount: 60,
  })),
};

const storedCourse: StoredCourse = {
  programmeId: 'cse',
  code: 'CS301',
  title: 'Algorithms',
  facultyIds: [MEERA.id],
  enrolments: range(60).map((index) => ({
    studentId: `student${index}`,
    name: `Student ${index}`,
    rollNumber: `CS${index}`,
    status: index === 0 ? 'withdrawn' : 'enrolled',
    programmeId: 'cse',
    batch: '2025',
    section: 'A',
    labBatch: null,
    mentorId: null,
  })),
};

function planRows(rows: string[][], courses: StoredCourse[] = []) {
  return planCourseImport(
    parseCourseFile([{ name: 'Sheet', rows: [HEADER, ...rows] }]),
    directory,
    courses,
  );
}

test('finds other headings below a title', () => {
  const rows = [
    ['Course allotment'],
    [],
    ['Sl No', 'Subject Name', 'Sub. Code'],
    ['1', 'Algorithms', 'CS301'],
  ];
  expect(parseCourseFile([{ name: 'Sheet', rows }])).toMatchObject([
    { location: 'Row 4', code: 'CS301', title: 'Algorithms' },
  ]);
});

test('reads every sheet that lists courses, and names it', () => {
  const rows = [HEADER, ['X1', 'Title']];
  const sheets = [
    { name: 'Notes', rows: [['Read me']] },
    { name: 'CSE', rows },
    { name: 'ECE', rows },
  ];
  expect(parseCourseFile(sheets).map(({ location }) => location)).toEqual([
    'CSE, row 2',
    'ECE, row 2',
  ]);
});

test('refuses a file without a code column', () => {
  expect(() => parseCourseFile([{ name: 'Sheet', rows: [['Title'], ['Algorithms']] }])).toThrow(
    'no worksheet has code',
  );
});

test('refuses a file past the row limit', () => {
  const rows = Array.from({ length: MAX_COURSE_FILE_ROW_COUNT + 1 }, () => ['X1', 'Title']);
  expect(() => planRows(rows)).toThrow('rowCount=2001');
});

test('matches faculty by e-mail, or by name with or without an honorific', () => {
  expect(
    planRows([['cs301', 'Algorithms', '', 'Prof. Meera Iyer; RAVI@college.test']]),
  ).toMatchObject([{ status: 'new', code: 'CS301', programmeId: 'cse', faculty: [MEERA, RAVI] }]);
});

test('merges one row per section into one course', () => {
  const entries = planRows([
    ['CS301', 'Algorithms', 'CSE', 'Meera Iyer', '2025', 'A', '2'],
    ['CS301', 'Algorithms', 'CSE', 'Ravi Kumar', '2025', 'b', '3'],
  ]);
  expect(entries).toMatchObject([
    {
      faculty: [MEERA, RAVI],
      sections: [
        { section: 'A', labBatchCount: 2 },
        { section: 'B', labBatchCount: 3 },
      ],
    },
  ]);
});

test('keeps the same code apart in two programmes', () => {
  expect(
    planRows([
      ['MA101', 'Calculus', 'CSE'],
      ['MA101', 'Calculus', 'B.E. Electronics'],
    ]),
  ).toMatchObject([{ programmeId: 'cse' }, { programmeId: 'ece' }]);
});

test('enrols every section of a batch when none is named', () => {
  expect(planRows([['CS301', 'Algorithms', '', '', '2025']])).toMatchObject([
    { sections: [{ section: 'A' }, { section: 'B' }] },
  ]);
});

test.each([
  [['CS301', 'Algorithms', '', 'Meera Iyer', '2025', 'A'], 'unchanged'],
  [['CS301', 'Algorithms'], 'unchanged'],
  [['CS301', 'Algorithms', '', '', '2025.0', 'A'], 'unchanged'],
  [['CS301', 'Advanced Algorithms'], 'changed'],
  [['CS301', 'Algorithms', '', 'Ravi Kumar'], 'changed'],
  [['CS301', 'Algorithms', '', '', '2025', 'A, B'], 'changed'],
  [['CS301', 'Algorithms', '', '', '2025', 'A', '2'], 'changed'],
])('the row %j of a stored course is %s', (row, status) => {
  expect(planRows([row], [storedCourse])).toMatchObject([{ status }]);
});

test.each([
  [['', 'Algorithms'], 'Enter a code, such as CS301.'],
  [['CS301', 'Algorithms', 'Civil'], 'No programme is called "Civil".'],
  [['CS301', 'Algorithms', '', 'Nobody'], '"Nobody" is not among your faculty. Invite them first.'],
  [
    ['CS301', 'Algorithms', '', 'Anil Shah'],
    'Several faculty are called "Anil Shah". Use their e-mail.',
  ],
  [['CS301', 'Algorithms', '', '', '2019'], 'This programme has no students in batch "2019".'],
  [['CS301', 'Algorithms', '', '', '2025', 'C'], 'Batch 2025 has no section "C".'],
  [['CS301', 'Algorithms', '', '', '', 'A'], 'Give the batch that these sections belong to.'],
  [
    ['CS301', 'Algorithms', '', '', '2025', 'A', 'two'],
    'Lab batches must be a number up to 6, not "two".',
  ],
])('the row %j is faulty', (row, problem) => {
  expect(planRows([row])).toMatchObject([{ status: 'faulty', problems: [problem] }]);
});

test('a stored course is changed when its section has a late admission', () => {
  const course = { ...storedCourse, enrolments: storedCourse.enrolments.slice(1) };
  expect(planRows([['CS301', 'Algorithms', '', '', '2025', 'A']], [course])).toMatchObject([
    { status: 'changed' },
  ]);
});

test('reports two titles for one code', () => {
  expect(
    planRows([
      ['CS301', 'Algorithms'],
      ['CS301', 'Networks'],
    ]),
  ).toMatchObject([
    { status: 'faulty', problems: ['Row 3 has the same code with the title "Networks".'] },
  ]);
});
