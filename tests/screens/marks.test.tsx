import { studentRecordCollection } from '@sopan/domain/records/types';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  type College,
  createCollege,
  createMember,
  createTerm,
  type Member,
  updateMember,
} from '../support/college';
import {
  buildAssessment,
  type CourseFixture,
  createCourse,
  saveCourse,
  writeCells,
} from '../support/courses';
import { waitForDocument } from '../support/database';
import { countKeypressRowRenders } from '../support/largeGrid';
import { pressKeys } from '../support/marksGrid';
import { fillField, pressButton, renderApp, type RenderedApp } from '../support/renderApp';
import { getReportPaths } from '../support/reports';

jest.mock('@sopan/app/src/screens/marks/MarksRow', () =>
  jest
    .requireActual('../support/rowRenders')
    .profileRowModule(jest.requireActual('@sopan/app/src/screens/marks/MarksRow')),
);

let college: College;
let course: CourseFixture;
let app: RenderedApp;

beforeEach(async () => {
  college = await createCollege({ studentCount: 3 });
  course = await createCourse(college);
});

async function navigateToGrid() {
  await app.navigate('MarksEntry', { courseId: course.id, assessmentId: 'midterm' });
  await screen.findByText(/^CS301 · \d+ of \d+ entered$/);
}

async function openGrid(member: Member = college.faculty) {
  app = await renderApp(member);
  await navigateToGrid();
}

function waitForMark(student: Member | undefined, cellId: string, value: number) {
  const { institutionId, id } = course;
  return waitForDocument(
    studentRecordCollection.getDocumentPath(institutionId, id, student?.id ?? ''),
    ({ cells }) => cells[cellId]?.value === value,
  );
}

function listShownNames(): string[] {
  return screen
    .getAllByLabelText(/, total /)
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

describe('entry', () => {
  test('continues at the first missing mark, and updates the total and the progress', async () => {
    await writeCells(course, { [college.student.id]: { q1: 4 } });
    await openGrid();
    pressKeys('7', 'Decimal point', '5');
    expect(screen.getByLabelText('Aditi Rao, CS001, total 11.5')).toBeTruthy();
    expect(screen.getByText('CS301 · 1 of 3 entered')).toBeTruthy();
  });

  test('refuses a mark above the maximum at the cell', async () => {
    await openGrid();
    pressKeys('1', '2');
    expect(screen.getByText("Marks can't be more than 10.")).toBeTruthy();
    expect(screen.getByLabelText(/^Aditi Rao, Q1: Blank/)).toBeTruthy();
  });

  test('moves down, and undoes the last mark', async () => {
    await openGrid();
    pressKeys('Next moves across', '5', 'Next', '6');
    expect(screen.getByLabelText(/^Bharat Nair, Q1: 6/)).toBeTruthy();
    pressKeys('Undo');
    expect(screen.getByLabelText(/^Bharat Nair, Q1: Blank/)).toBeTruthy();
  });

  test('after a re-sort, a 7 in the first row is stored for the student shown', async () => {
    const [aditi, , chitra] = college.students;
    await writeCells(course, { [aditi!.id]: { q2: 8 }, [chitra!.id]: { q2: 2 } });
    await openGrid();
    pressKeys('Sort and filter', 'Lowest total', 'Show 3 students');
    fireEvent.press(screen.getAllByLabelText(/, Q1: /)[0]!);
    pressKeys('7');
    expect(listShownNames()).toEqual(['Chitra Das', 'Aditi Rao', 'Bharat Nair']);
    await waitForMark(chitra, 'q1', 7);
  });

  test('filters by section and searches by name', async () => {
    const enrolments = course.enrolments.map((enrolment, index) =>
      index > 0 ? { ...enrolment, section: 'B' } : enrolment,
    );
    await saveCourse({ ...course, enrolments });
    await openGrid();
    pressKeys('Sort and filter', 'Section B', 'Show 2 students', 'Search students');
    expect(screen.getByText('CS301 · 0 of 2 entered')).toBeTruthy();
    await fillField('Name or roll number', 'das');
    expect(listShownNames()).toEqual(['Chitra Das']);
  });

  test('the one-student view moves on to the next student', async () => {
    await openGrid();
    fireEvent.press(screen.getByLabelText(/^Bharat Nair, CS002/));
    pressKeys('4', 'Next', '5', 'Next');
    expect(screen.getByText('CS003 · 3 of 3')).toBeTruthy();
    pressKeys('Previous student');
    expect(screen.getByText('9 / 20')).toBeTruthy();
  });

  test('a key press renders at most 2 rows of 500 students × 60 items', async () => {
    expect(await countKeypressRowRenders()).toEqual([1, 2, 1, 1, 1, 1, 2, 2]);
  });
});

describe('read-only', () => {
  test.each<[string, RegExp, () => Promise<Member>]>([
    ['an admin', /Only the course's faculty/, async () => college.admin],
    [
      'a locked assessment',
      /^Locked/,
      async () => {
        await saveCourse({
          ...course,
          assessments: [buildAssessment({ id: 'midterm', isLocked: true })],
        });
        return college.faculty;
      },
    ],
    [
      'a closed term',
      /term is closed/,
      async () => {
        const term = await createTerm(college, { status: 'closed' });
        course = await createCourse(college, { termId: term.id });
        return college.faculty;
      },
    ],
  ])('%s gets the reason and no keypad', async (_, reason, arrangeViewer) => {
    await openGrid(await arrangeViewer());
    fireEvent.press(screen.getByLabelText('Aditi Rao, Q1: Blank'));
    expect(screen.getByText(reason)).toBeTruthy();
    expect(screen.queryByLabelText('Next')).toBeNull();
  });
});

describe('offline', () => {
  const countCachedCourseReads = () =>
    [...app.device.storedItems.keys()].filter(
      (key) => key.includes('entry') && key.includes(course.id),
    ).length;

  test('a course that was never opened takes marks after an offline restart', async () => {
    await writeCells(course, { [college.student.id]: { q1: 4 } });
    await waitForDocument(
      getReportPaths(college, course.id).course,
      ({ students }) => students[0]?.scorePct === 40,
    );
    app = await renderApp(college.faculty);
    // The course, its plan, roster, records and leave.
    await waitFor(() => expect(countCachedCourseReads()).toBe(5));
    app.setOnline(false);
    app = await app.restart();
    await app.openTab('Courses');
    await pressButton(/Data Structures/);
    fireEvent.press(await screen.findByRole('tab', { name: 'Assessments' }));
    await pressButton(/^Midterm/);
    await pressButton('Enter marks');
    await screen.findByText('CS301 · 0 of 3 entered');
    pressKeys('6');
    expect(screen.getByLabelText('Aditi Rao, CS001, total 10')).toBeTruthy();
  });

  test('queued marks are shown after a restart, and sync on reconnect', async () => {
    await openGrid();
    app.setOnline(false);
    pressKeys('6');
    await screen.findByText('Offline · 1 mark saved on this phone');
    app = await app.restart();
    await navigateToGrid();
    expect(screen.getByLabelText('Aditi Rao, Q1: 6, not synced yet')).toBeTruthy();
    app.setOnline(true);
    await waitForMark(college.student, 'q1', 6);
  });

  test('sign-out asks first while a mark is unsynced', async () => {
    await openGrid();
    app.setOnline(false);
    pressKeys('6');
    app.goBack();
    await app.openTab('You');
    await pressButton(/Sign out/);
    await screen.findByText(/1 change to marks or attendance has not synced/);
  });
});

describe('the sync screen', () => {
  async function enterMarkOffline(member = college.faculty) {
    await openGrid(member);
    app.setOnline(false);
    pressKeys('5');
    await screen.findByText('Offline · 1 mark saved on this phone');
  }

  test('lists a pending mark, which can be discarded', async () => {
    await enterMarkOffline();
    await app.navigate('SyncStatus');
    await screen.findByText('Midterm · Q1');
    await pressButton('Discard the changes for Aditi Rao · CS001');
    await pressButton('Discard for good');
    await screen.findByText('Everything is synced');
  });

  test('lists a conflict with its editor, and reapplies the lost mark', async () => {
    const colleague = await createMember(college, 'faculty', { name: 'Vikram Shah' });
    course = await createCourse(college, { faculty: [colleague, college.faculty] });
    await enterMarkOffline();
    await writeCells(course, { [college.student.id]: { q1: 8 } });
    app.setOnline(true);
    await pressButton('Review');
    await screen.findByText('Vikram Shah');
    expect(screen.getByLabelText('Keep 8')).toBeTruthy();
    await pressButton('Use 5');
    await waitForMark(college.student, 'q1', 5);
  });

  test('lists a refused mark with its reason', async () => {
    await enterMarkOffline();
    await saveCourse({
      ...course,
      assessments: [buildAssessment({ id: 'midterm', isLocked: true })],
    });
    app.setOnline(true);
    await pressButton('Review');
    await screen.findByText('The assessment is locked. An admin can reopen it.');
  });

  test('a removed member is shown the mark that was not saved', async () => {
    await enterMarkOffline();
    await updateMember(college.faculty, { status: 'removed' });
    app.setOnline(true);
    await screen.findByText('1 change to marks or attendance could not be saved.');
    await pressButton('Review');
    await screen.findByText('Aditi Rao · CS001');
  });
});
