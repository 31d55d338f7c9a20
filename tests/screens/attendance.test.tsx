import { addCalendarDays } from '@sopan/domain/dates';
import { getSessionCellId, type StudentGroup } from '@sopan/domain/records/sessions';
import { type CellValue, studentRecordCollection } from '@sopan/domain/records/types';
import { fireEvent, screen } from '@testing-library/react-native';
import { mapValues } from 'es-toolkit';

import { type College, createCollege } from '../support/college';
import {
  buildAttendance,
  type CourseFixture,
  createCourse,
  saveCourse,
  writeCells,
} from '../support/courses';
import { readStoredDocument } from '../support/database';
import { applyForLeave, decideLeave } from '../support/leave';
import { pressButton, renderApp, type RenderedApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const SECTION_A = { section: 'A', labBatch: null };

let college: College;
let course: CourseFixture;

beforeEach(async () => {
  college = await createCollege({ studentCount: 2 });
  course = await createCourse(college);
});

afterEach(() => jest.restoreAllMocks());

function getCellId(period: number, date = college.today, group: StudentGroup = SECTION_A): string {
  return getSessionCellId({ date, period, group });
}

/** One object per student, in roll-number order. */
function waitForValues(expectedValues: Record<string, CellValue>[]) {
  return waitUntil(async () => {
    const records = await Promise.all(
      college.students.map(({ id }) =>
        readStoredDocument(
          studentRecordCollection.getDocumentPath(course.institutionId, course.id, id),
        ),
      ),
    );
    const values = records.map((record) => mapValues(record?.cells ?? {}, ({ value }) => value));
    expect(values).toEqual(expectedValues);
  });
}

async function openSession(cellId?: string): Promise<RenderedApp> {
  const app = await renderApp(college.faculty);
  await app.navigate('AttendanceSession', { courseId: course.id, cellId });
  await screen.findByText('Tap the absentees');
  return app;
}

async function selectOption(dropdownName: RegExp, optionName: string) {
  await pressButton(dropdownName);
  fireEvent.press(await screen.findByRole('checkbox', { name: optionName }));
}

function writeFirstPeriod() {
  const [first, second] = college.students;
  return writeCells(course, {
    [first!.id]: { [getCellId(1)]: 'present' },
    [second!.id]: { [getCellId(1)]: 'absent' },
  });
}

test('everyone is present but the tapped absentee, offline too', async () => {
  const app = await renderApp(college.faculty);
  await app.navigate('CourseDetail', { courseId: course.id, tab: 'attendance' });
  await screen.findByText('No attendance yet');
  app.setOnline(false);
  await pressButton('Take attendance');
  await pressButton(/^Bharat Nair/);
  await pressButton('Save attendance');
  await screen.findByText('Section A · 1 of 2 present');
  app.setOnline(true);
  await waitForValues([{ [getCellId(1)]: 'present' }, { [getCellId(1)]: 'absent' }]);
});

test('attendance taken at 00:30 IST on 10 August is dated 10 August', async () => {
  const getRealTime = Date.now;
  const offsetMs = Date.parse('2026-08-09T19:00:00Z') - getRealTime();
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs);
  await openSession();
  await pressButton('Save attendance');
  const values = { [getCellId(1, '2026-08-10')]: 'present' as const };
  await waitForValues([values, values]);
});

test("a lab batch's double period marks only its students, twice", async () => {
  const enrolments = course.enrolments.map((enrolment, index) => ({
    ...enrolment,
    labBatch: `${index + 1}`,
  }));
  await saveCourse({ ...course, enrolments });
  await openSession();
  await selectOption(/^Section or batch/, 'Section A · Batch 2');
  await selectOption(/^Counts as/, '2 periods');
  await pressButton('Save attendance');
  const getBatchCellId = (period: number) =>
    getCellId(period, college.today, { section: 'A', labBatch: '2' });
  await waitForValues([{}, { [getBatchCellId(1)]: 'present', [getBatchCellId(2)]: 'present' }]);
});

test('a second session takes the next period, and cannot take a used one', async () => {
  await writeFirstPeriod();
  await openSession();
  await selectOption(/^Period: Period 2/, 'Period 1');
  expect(screen.getByText(/Period 1 is already taken/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Save attendance' })).toBeDisabled();
});

test('a session can be corrected', async () => {
  await writeFirstPeriod();
  await openSession(getCellId(1));
  await pressButton('Bharat Nair, CS002: Absent');
  await pressButton('Save attendance');
  await waitForValues([{ [getCellId(1)]: 'present' }, { [getCellId(1)]: 'present' }]);
});

test('a session can be moved to another date', async () => {
  const yesterday = addCalendarDays(college.today, -1);
  await writeFirstPeriod();
  const app = await openSession(getCellId(1));
  await pressButton(/^Date/);
  await app.selectDate(yesterday);
  await pressButton('Save attendance');
  await waitForValues([
    { [getCellId(1)]: null, [getCellId(1, yesterday)]: 'present' },
    { [getCellId(1)]: null, [getCellId(1, yesterday)]: 'absent' },
  ]);
});

test('deleting a session clears its cells', async () => {
  await writeFirstPeriod();
  await openSession(getCellId(1));
  await pressButton('More options');
  await pressButton('Delete session');
  await pressButton('Delete');
  await waitForValues([{ [getCellId(1)]: null }, { [getCellId(1)]: null }]);
});

test('a student on approved leave is marked in the list', async () => {
  await decideLeave(college.faculty, await applyForLeave(college, { dayOffsets: [0, 1] }));
  await openSession();
  await screen.findByLabelText('Aditi Rao, CS001: Present, on approved leave');
});

test("faculty see each student's percentage", async () => {
  await writeCells(course, { [college.student.id]: buildAttendance(7, 10) });
  const app = await renderApp(college.faculty);
  await app.navigate('CourseDetail', { courseId: course.id, tab: 'attendance' });
  await screen.findByText('1 student below 75%');
  await pressButton('Students');
  const row = await screen.findByRole('button', { name: 'CS001 · 7 of 10 attended' });
  expect(row).toHaveTextContent(/70%/);
});

test.each(['student', 'parent'] as const)('a %s sees the record by date', async (role) => {
  await writeCells(course, { [college.student.id]: buildAttendance(2, 3) });
  const app = await renderApp(college[role]);
  await app.navigate('StudentAttendance', { courseId: course.id, studentId: college.student.id });
  await screen.findByText('2 of 3 classes');
  expect(screen.getAllByText(/^(Present|Absent)$/).map(({ props }) => props.children)).toEqual([
    'Absent',
    'Present',
    'Present',
  ]);
});

test("a parent cannot open another student's record", async () => {
  const app = await renderApp(college.parent);
  await app.navigate('StudentAttendance', {
    courseId: course.id,
    studentId: college.students[1]!.id,
  });
  await screen.findByText("You don't have access to this");
});
