import { deriveBrandColors } from '@sopan/app/src/theme/brandColors';
import { addCalendarDays } from '@sopan/domain/dates';
import { institutionCollection } from '@sopan/domain/institution/types';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import {
  type College,
  createCollege,
  createMember,
  createProgramme,
  createTerm,
  updateMember,
} from '../support/college';
import { runCommand } from '../support/commands';
import { createCourse, writeCells } from '../support/courses';
import { waitForDocument } from '../support/database';
import { buildPng } from '../support/png';
import { fillField, pressButton, renderApp } from '../support/renderApp';

function getInstitutionPath({ institutionId }: College) {
  return institutionCollection.getDocumentPath(institutionId);
}

async function pressCheckbox(name: string) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

describe('configuration', () => {
  const TEAL = '#0F766E';

  async function expectHome(expected: {
    brandColor: string | null;
    hasActions: boolean;
    cardTitles: string[];
  }) {
    await waitFor(() => {
      const homeLabel = within(screen.getByRole('tab', { name: 'Home' })).getByText('Home');
      expect(homeLabel).toHaveStyle({
        color: deriveBrandColors(expected.brandColor, 'light').text,
      });
      expect(screen.queryByRole('tab', { name: 'Actions' }) !== null).toBe(expected.hasActions);
      const titles = screen.getAllByText(/^(Leave requests|Feedback score)$/);
      expect(titles.map(({ children }) => children.join(''))).toEqual(expected.cardTitles);
    });
  }

  test('changes reach a signed-in user without a restart, and only in that institution', async () => {
    const [college, otherCollege] = await Promise.all([createCollege(), createCollege()]);
    const defaultHome = {
      brandColor: null,
      hasActions: true,
      cardTitles: ['Feedback score', 'Leave requests'],
    };
    const app = await renderApp(college.faculty);
    await expectHome(defaultHome);

    const { admin } = college;
    await runCommand(admin, 'saveInstitutionProfile', {
      name: 'Teal College',
      brandColor: TEAL,
      timeZone: 'Asia/Kolkata',
    });
    await runCommand(admin, 'setModuleEnabled', { moduleName: 'actions', isEnabled: false });
    await runCommand(admin, 'saveCardOrder', { role: 'faculty', cardIds: ['leaveRequests'] });
    await expectHome({
      brandColor: TEAL,
      hasActions: false,
      cardTitles: ['Leave requests', 'Feedback score'],
    });

    await app.close();
    await renderApp(otherCollege.faculty);
    await expectHome(defaultHome);
  });

  test('an admin sets the logo, name and colour', async () => {
    const college = await createCollege();
    const app = await renderApp(college.admin);
    await app.openTab('College');
    await pressButton('Name, logo and colour');
    app.queueFile('logo.png', buildPng(32));
    await pressButton('Add a logo');
    await screen.findByText('Change logo');
    await fillField('College name', 'Kaveri Institute');
    fireEvent.press(screen.getByRole('radio', { name: 'Teal' }));
    await pressButton('Save');
    await screen.findByText('College saved');
    expect(await waitForDocument(getInstitutionPath(college))).toMatchObject({
      name: 'Kaveri Institute',
      brandColor: TEAL,
    });
  });

  test('a threshold change is previewed, then saved with progress', async () => {
    const college = await createCollege();
    await writeCells(await createCourse(college), { [college.student.id]: { q1: 5, q2: 6 } });
    const app = await renderApp(college.admin);
    await app.navigate('CalculationSettings');
    await fillField('CO threshold', '50');
    await pressButton('Review changes');
    await screen.findByText('1 of 1 CO would change level');
    await pressButton('Save and recalculate');
    expect(await screen.findByText('Results are up to date')).toBeOnTheScreen();
  });

  test('switching a module off asks first and removes its tab', async () => {
    const college = await createCollege();
    const app = await renderApp(college.admin);
    await app.navigate('Modules');
    fireEvent(await screen.findByRole('switch', { name: 'Actions' }), 'valueChange', false);
    await pressButton('Switch off');
    await screen.findByText('7/8');
    app.goBack();
    await screen.findByRole('tab', { name: 'College' });
    expect(screen.queryByRole('tab', { name: 'Actions' })).toBeNull();
  });

  test('a card moves past the hidden card of a disabled module', async () => {
    const college = await createCollege({ institution: { enabledModules: ['fees'] } });
    const app = await renderApp(college.admin);
    await app.navigate('CardOrder');
    await pressButton('Student');
    await pressButton('Move Dues up');
    await pressButton('Save order');
    const { cardOrderByRole } = await waitForDocument(
      getInstitutionPath(college),
      (data) => 'student' in data.cardOrderByRole,
    );
    expect(cardOrderByRole.student).toEqual([
      'termTrend',
      'dues',
      'eligibility',
      'creativeQuotient',
      'nextStep',
    ]);
  });
});

describe('courses', () => {
  test('an admin adds a course, enrols a section in lab batches and withdraws a student', async () => {
    const college = await createCollege();
    const app = await renderApp(college.admin);
    await app.navigate('CourseForm', { termId: college.term.id });
    await fillField('Course code', 'cs301');
    await fillField('Course title', 'Data Structures');
    await pressButton('Faculty');
    await pressCheckbox(college.faculty.name);
    await pressButton('Done');
    await pressButton('Save course');
    await pressButton('Enrol a section');
    await pressButton('A · 4 students');
    await pressButton('2');
    await pressButton('Enrol 4 students');
    await screen.findByText('4 students enrolled');
    expect(await screen.findAllByText('Lab A2')).toHaveLength(2);

    await pressButton(college.student.name);
    await pressButton('Withdraw from course');
    await pressButton('Withdraw');
    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  test('a section that is newer than the cached list can be enrolled', async () => {
    const college = await createCollege();
    const { id: programmeId } = await createProgramme(college, { name: 'Civil', code: 'CIV' });
    const course = await createCourse(college, { programmeId, students: [] });
    const app = await renderApp(college.admin);
    await app.navigate('CourseAdministration', { courseId: course.id });
    await pressButton('Enrol a section');
    await screen.findByText(/This programme has no students yet/);
    await pressButton('Close');
    await createMember(college, 'student', { programmeId, batch: '2030', section: 'C' });

    await pressButton('Enrol a section');

    expect(await screen.findByText('C · 1 student')).toBeOnTheScreen();
  });

  test('an admin enrols chosen students in an elective', async () => {
    const college = await createCollege();
    const course = await createCourse(college, { students: [] });
    const app = await renderApp(college.admin);
    await app.navigate('CourseAdministration', { courseId: course.id });
    await pressButton('Choose students');
    await pressCheckbox(college.student.name);
    await pressButton('Enrol 1 student');
    expect(await screen.findByRole('button', { name: college.student.name })).toBeOnTheScreen();
  });

  test('Home and the course list flag a course whose faculty was removed', async () => {
    const college = await createCollege();
    const leaver = await createMember(college, 'faculty');
    await createCourse(college, { faculty: [leaver] });
    await createCourse(college, { code: 'CS302', title: 'Networks' });
    const app = await renderApp(college.admin);
    await updateMember(leaver, { status: 'removed' });
    await screen.findByText('CS301 has no faculty');
    await app.navigate('CourseList');
    await screen.findByText('Networks');
    await pressButton('Show');
    await waitFor(() => expect(screen.queryByText('Networks')).toBeNull());
    expect(await screen.findByText('Data Structures')).toBeOnTheScreen();
  });

  test('an imported course can be found by programme and by search', async () => {
    const college = await createCollege();
    const app = await renderApp(college.admin);
    await app.navigate('CourseImport', { termId: college.term.id });
    app.queueFile(
      'courses.csv',
      'Code,Title,Programme,Faculty\nCS1,Algorithms,CSE,Farida Iyer\nCS2,Networks,CSE,Nobody',
    );
    await pressButton('Choose a file');
    await screen.findByText(/"Nobody" is not among your faculty/);
    await pressButton('Import 1 course');
    await screen.findByText('1 course imported');
    await pressButton('View courses');
    await pressButton('CSE');
    await screen.findByText('Algorithms');
    await fillField('Search code or title', 'networks');
    expect(await screen.findByText('No course found')).toBeOnTheScreen();
  });

  test('rollover suggests the next batch', async () => {
    const college = await createCollege();
    const { programme, term } = college;
    await createCourse(college);
    await createMember(college, 'student', {
      programmeId: programme.id,
      batch: '2026',
      section: 'A',
    });
    const nextTerm = await createTerm(college, {
      name: 'Next year',
      startDate: addCalendarDays(term.startDate, 365),
      endDate: addCalendarDays(term.endDate, 365),
    });
    const app = await renderApp(college.admin);
    await app.navigate('Rollover', { targetTermId: nextTerm.id });
    await pressButton('Continue');
    expect(await screen.findByRole('button', { name: 'Batch 2026' })).toBeSelected();
    await pressButton('Copy 1 course');
    expect(await screen.findByText('Copied into Next year')).toBeOnTheScreen();
  });

  test('deleting a course with marks says why it cannot go', async () => {
    const college = await createCollege();
    const course = await createCourse(college);
    await writeCells(course, { [college.student.id]: { q1: 5 } });
    const app = await renderApp(college.admin);
    await app.navigate('CourseAdministration', { courseId: course.id });
    await pressButton('More options');
    await pressButton('Delete course');
    expect(await screen.findByText(/It has marks for 1 student/)).toBeOnTheScreen();
  });
});

test('an admin adds a term, closes it and reopens it with a reason', async () => {
  const college = await createCollege();
  const app = await renderApp(college.admin);
  await app.navigate('Terms');
  await pressButton(/^Add a term$/);
  await fillField('Name', 'Summer');
  await pressButton('First day');
  await app.selectDate('2026-05-01');
  await pressButton('Last day');
  await app.selectDate('2026-06-30');
  await pressButton('Save term');
  await pressButton('Summer');
  await pressButton('Close this term');
  await pressButton('Close term');
  await screen.findByText('Frozen thresholds');
  await pressButton('Reopen this term');
  await fillField('Reason', 'Revaluation');
  await pressButton('Reopen term');
  expect(await screen.findByText('Results are up to date')).toBeOnTheScreen();
});

test('a closed term leads to the next term and its rollover', async () => {
  const college = await createCollege();
  const termId = college.term.id;
  await runCommand(college.admin, 'closeTerm', { termId });
  const app = await renderApp(college.admin);
  await app.navigate('TermDetail', { termId });
  await pressButton(/Add the next term/);
  await fillField('Name', 'Even');
  await pressButton('First day');
  await app.selectDate(addCalendarDays(college.term.endDate, 10));
  await pressButton('Last day');
  await app.selectDate(addCalendarDays(college.term.endDate, 130));
  await pressButton('Save term');
  await pressButton(/Copy courses into Even/);
  expect(await screen.findByText('Into Even')).toBeOnTheScreen();
});
