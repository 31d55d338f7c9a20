import * as firestoreReads from '@sopan/app/src/services/reads/firestoreReads';
import { addCalendarDays } from '@sopan/domain/dates';
import { buildTests } from '@sopan/domain/testing/courseBuilders';
import { fireEvent, screen } from '@testing-library/react-native';

import { type College, createCollege, createMember, createTerm } from '../support/college';
import { type CourseFixture, createCourse, writeCells } from '../support/courses';
import { waitForDocument } from '../support/database';
import { pressButton, renderApp } from '../support/renderApp';
import { createAtRiskCourse, getReportPaths } from '../support/reports';

let college: College;
let course: CourseFixture;

const openView = async (name: string) => fireEvent.press(await screen.findByRole('tab', { name }));

beforeAll(async () => {
  college = await createCollege({ studentCount: 2 });
  const pastTerm = await createTerm(college, {
    name: 'Last year',
    startDate: addCalendarDays(college.term.startDate, -365),
    endDate: addCalendarDays(college.term.endDate, -365),
  });
  const pastCourse = await createCourse(college, {
    termId: pastTerm.id,
    assessments: buildTests(2),
  });
  await writeCells(pastCourse, { [college.student.id]: { test1: 80, test2: 80 } });
  ({ course } = await createAtRiskCourse(college));
  await waitForDocument(
    getReportPaths(college, course.id).programme,
    ({ summary }) => summary.atRiskStudentIds.length > 0,
  );
});

test('management drills down from the institution to one student’s marks', async () => {
  await (await renderApp(college.admin)).openTab('Dashboards');

  await pressButton(/^Computer Science: /);
  await pressButton('PO1: 0.00');
  await pressButton(/Data Structures/);
  await pressButton(/^Test 1, Q1/);
  await pressButton(/Aditi Rao/);

  expect(await screen.findByText('Q1: 30/100')).toBeOnTheScreen();
});

test('management’s Home compares the programme with last year', async () => {
  await renderApp(college.admin);

  expect(await screen.findByText('−3.00 since last year')).toBeOnTheScreen();
});

test('a warm start draws Home from the cache before any network reply', async () => {
  const app = await renderApp(college.admin);
  await screen.findByText('−3.00 since last year');
  const listenToRead = jest.spyOn(firestoreReads, 'listenToRead').mockReturnValue(() => {});

  try {
    await app.restart();

    expect(await screen.findByText('−3.00 since last year')).toBeOnTheScreen();
    expect(listenToRead).toHaveBeenCalled();
  } finally {
    listenToRead.mockRestore();
  }
});

test('management’s at-risk card opens the list of those students', async () => {
  await renderApp(college.admin);
  await screen.findByText('Heading below 40%');

  await pressButton('Students at risk');

  expect(await screen.findByRole('button', { name: /Aditi Rao/ })).toHaveTextContent(/33%/);
});

test.each(['institution', 'programme', 'course'] as const)(
  'management sees the mentors’ recommendations of the %s',
  async (kind) => {
    const app = await renderApp(college.admin);

    const scope = { kind, programmeId: college.programme.id, courseId: course.id };
    await app.navigate('Dashboard', { scope, view: 'whatToDo' });

    expect(await screen.findByText('Aditi Rao is heading below 40%')).toBeOnTheScreen();
  },
);

test('faculty performance counts the assessments that await marks', async () => {
  await (
    await renderApp(college.admin)
  ).navigate('FacultyPerformance', { termId: college.term.id });

  expect(await screen.findByLabelText('Marks pending: 3')).toBeOnTheScreen();
});

test('a course shows its change from its earlier term', async () => {
  await (await renderApp(college.faculty)).openTab('Dashboards');

  expect(await screen.findByText('Down 3.00 since Last year')).toBeOnTheScreen();
});

test('the term filter shows an earlier term’s marks distribution', async () => {
  await (await renderApp(college.admin)).openTab('Dashboards');
  await screen.findByText('Marks peak at 30–40%');

  await pressButton(/^Term: /);
  fireEvent.press(await screen.findByRole('checkbox', { name: /Last year/ }));

  expect(await screen.findByText('Marks peak at 80–90%')).toBeOnTheScreen();
});

test('a PO without a mapping is shown as not mapped', async () => {
  await (await renderApp(college.faculty)).openTab('Dashboards');

  expect(await screen.findByText('Not mapped: PO2, PO3')).toBeOnTheScreen();
});

test('a student sees what a chosen target needs', async () => {
  await (await renderApp(college.student)).openTab('Dashboards');
  await openView('Forecast');

  await pressButton('Raise the target');

  expect(
    await screen.findByText('45% needs an average of 54% in the remaining 60% of the course.'),
  ).toBeOnTheScreen();
});

test('faculty cannot open the institution dashboard', async () => {
  await (
    await renderApp(college.faculty)
  ).navigate('Dashboard', { scope: { kind: 'institution' } });

  expect(await screen.findByText("You don't have access to this")).toBeOnTheScreen();
});

test('a lecturer who is not the mentor finds a student and sees only their own course', async () => {
  const lecturer = await createMember(college, 'faculty');
  await createCourse(college, { code: 'CS302', title: 'Networks', faculty: [lecturer] });
  await renderApp(lecturer);

  await pressButton('Search');
  await pressButton(/Aditi Rao/);

  await screen.findByText('In your courses');
  expect(screen.queryByText('Data Structures')).toBeNull();
});
