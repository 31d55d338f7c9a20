import { buildLinkPath } from '@sopan/domain/links';
import { buildXlsx } from '@sopan/functions/files/writeTables';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { type College, createCollege } from '../support/college';
import {
  buildAssessment,
  buildItem,
  buildOutcome,
  createCourse,
  writeCells,
} from '../support/courses';
import { readMarks, readPlan } from '../support/planning';
import { fillField, pressButton, renderApp } from '../support/renderApp';

const EMPTY_ASSESSMENT = buildAssessment({ id: 'midterm', items: [] });

let college: College;

beforeEach(async () => {
  college = await createCollege();
});

async function openTab(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

async function toggleCheckbox(name: RegExp) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

describe('planning a course', () => {
  test('adds an outcome from the Courses tab and maps it', async () => {
    const course = await createCourse(college, { outcomes: [], assessments: [] });
    const app = await renderApp(college.faculty);
    await app.openTab('Courses');
    await pressButton(/Data Structures/);
    await pressButton('Add an outcome');
    await fillField('Students will be able to', 'Compare algorithms');
    await pressButton('Save outcome');
    await pressButton('CO1 to PO2: not mapped');
    await pressButton('CO1 to PO2: 1, slight');
    await pressButton('Save mapping');
    await screen.findByText('Mapping saved');
    expect((await readPlan(course)).outcomes).toMatchObject([
      { code: 'CO1', statement: 'Compare algorithms', strengthByPoId: { po2: 2 } },
    ]);
  });

  test('adds an assessment within the weight left, then its questions and a choice', async () => {
    const course = await createCourse(college, {
      outcomes: [buildOutcome('co1'), buildOutcome('co2')],
    });
    const app = await renderApp(college.faculty);
    await app.navigate('CourseDetail', { courseId: course.id, tab: 'assessments' });
    await pressButton('Add an assessment');
    await fillField('Name', 'Final');
    await fillField('Weight in the final result', '75');
    await screen.findByText('Course total 105% · 5% too much');
    await fillField('Weight in the final result', '70');
    await pressButton('Save assessment');

    await pressButton('Add questions');
    await fillField('Max marks', '5');
    await pressButton('6 Create');
    await pressButton('Sub-part');
    await pressButton('CO2');
    await pressButton('Next question');
    await pressButton('Several');
    await pressButton('CO1');
    await fillField('Max marks', '10');
    await pressButton('Save 3 questions');

    await pressButton(/Add a choice/);
    await toggleCheckbox(/Q1a \+ Q1b/);
    await toggleCheckbox(/Q2/);
    await pressButton('Save choice');
    await screen.findByText('10 marks · weight 70%');
    expect((await readPlan(course)).assessments[1]?.items).toMatchObject([
      { label: 'Q1a', maxMarks: 5, bloomLevel: 6, coIds: ['co1'] },
      { label: 'Q1b', maxMarks: 5, bloomLevel: 6, coIds: ['co2'] },
      { label: 'Q2', maxMarks: 10, bloomLevel: 6, coIds: ['co2', 'co1'] },
    ]);
  });

  test('joins two sub-parts into one option of a choice', async () => {
    const items = ['q1a', 'q1b', 'q1c'].map((id) => buildItem(id));
    const course = await createCourse(college, {
      assessments: [buildAssessment({ id: 'midterm', items })],
    });
    const app = await renderApp(college.faculty);
    await app.navigate('AssessmentDetail', { courseId: course.id, assessmentId: 'midterm' });
    await pressButton(/Add a choice/);
    await pressButton('Single sub-parts');
    for (const label of [/Q1a/i, /Q1b/i, /Q1c/i]) await toggleCheckbox(label);
    await pressButton(/Join Q1b/i);
    await pressButton('Save choice');
    await screen.findByText('Choice saved');
    expect((await readPlan(course)).assessments[0]?.choiceGroups).toMatchObject([
      { bestCount: 1, questions: [{ itemIds: ['q1a', 'q1b'] }, { itemIds: ['q1c'] }] },
    ]);
  });

  test('each entry of the course menu opens its screen', async () => {
    const course = await createCourse(college);
    const app = await renderApp(college.faculty);
    await app.navigate('CourseDetail', { courseId: course.id });
    for (const [entryName, expectedText] of [
      [/Feedback results/, 'Not enough responses'],
      [/Rate students' skills/, '4 students to rate'],
      [/Post a notice/, 'Goes to its students and their parents.'],
      [/Course file/, 'Outcomes defined'],
      [/Copy this plan/, 'Copy to'],
    ] as const) {
      await pressButton('More options');
      await pressButton(entryName);
      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      app.goBack();
    }
  });

  test('keeps an outcome that was typed offline, and saves it on reconnect', async () => {
    const course = await createCourse(college, { outcomes: [], assessments: [] });
    const app = await renderApp(college.faculty);
    await app.navigate('CourseDetail', { courseId: course.id });
    await pressButton('Add an outcome');
    app.setOnline(false);
    await fillField('Students will be able to', 'Compare algorithms');
    await screen.findByText('Saving needs a connection. What you typed stays here.');
    app.setOnline(true);
    await pressButton('Save outcome');
    expect(await screen.findByRole('button', { name: /Compare algorithms/ })).toBeOnTheScreen();
  });

  test('shares one weight between a test and its retest', async () => {
    const assessments = [
      buildAssessment({ id: 'midterm' }),
      buildAssessment({ name: 'Retest', weightPct: 0, items: [] }),
    ];
    const course = await createCourse(college, { assessments });
    const app = await renderApp(college.faculty);
    await app.navigate('CourseDetail', { courseId: course.id, tab: 'assessments' });
    await pressButton(/Share a weight/);
    await fillField('Name', 'Test and retest');
    fireEvent.press(await screen.findByLabelText('Midterm'));
    fireEvent.press(screen.getByLabelText('Retest'));
    await fillField('Shared weight', '30');
    await pressButton('Save group');
    await screen.findByText('Best 1 of 2 · 30% together');
  });

  test('finds a student by roll number', async () => {
    const course = await createCourse(college);
    const app = await renderApp(college.faculty);
    await app.navigate('CourseDetail', { courseId: course.id, tab: 'students' });
    await screen.findByText('Aditi Rao');
    fireEvent.changeText(screen.getByPlaceholderText('Name or roll number'), 'cs002');
    await waitFor(() => expect(screen.queryByText('Aditi Rao')).toBeNull());
    expect(screen.getByText('Bharat Nair')).toBeTruthy();
  });

  test('protects the marks of a question from a lower maximum and from deletion', async () => {
    const course = await createCourse(college);
    await writeCells(course, { [college.student.id]: { q1: 9 } });
    const app = await renderApp(college.faculty);
    await app.navigate('AssessmentDetail', { courseId: course.id, assessmentId: 'midterm' });
    await pressButton(/^Q1/);
    await fillField('Max marks', '5');
    await pressButton('Save question');
    await screen.findByText(/scored more than 5: Aditi Rao \(9\)/);
    await pressButton('Delete question');
    await screen.findByText(/The marks of 1 student are deleted with it/);
    await pressButton('Delete');
    await screen.findByText('1 question');
    expect(await readMarks(course, college.student.id)).toEqual({});
  });

  test('locks with the blanks of a partly filled row as 0, until an admin reopens', async () => {
    const course = await createCourse(college);
    const params = { courseId: course.id, assessmentId: 'midterm' };
    await writeCells(course, { [college.student.id]: { q1: 9 } });
    const app = await renderApp(college.faculty);
    await app.navigate('AssessmentDetail', params);
    await pressButton(/When the marks are final/);
    await screen.findByText('CS001 · blank in Q2');
    await pressButton('Fill 1 blank with 0 and lock');
    await screen.findByText('These marks are final. An admin can reopen them.');
    expect(await readMarks(course, college.student.id)).toEqual({ q1: 9, q2: 0 });
    await app.close();

    await (await renderApp(college.admin)).navigate('AssessmentDetail', params);
    await pressButton('Reopen');
    await fillField('Reason', 'Revaluation');
    await pressButton('Reopen marks');
    await screen.findByText('Midterm reopened');
  });

  test('flags the gaps of a plan and copies it to another course', async () => {
    const source = await createCourse(college, {
      outcomes: [buildOutcome('co1'), buildOutcome('co2')],
    });
    const target = await createCourse(college, {
      title: 'Algorithms',
      outcomes: [],
      assessments: [],
    });
    const app = await renderApp(college.faculty);
    await app.navigate('CoursePlan', { courseId: source.id });
    await screen.findByText('CO2 has no question');
    await screen.findByLabelText('CO1: 20 marks');
    await app.navigate('CopyPlan', { courseId: source.id });
    await toggleCheckbox(/Algorithms/);
    await pressButton('Copy plan');
    await screen.findByText('Copied to Algorithms');
    expect((await readPlan(target)).outcomes).toHaveLength(2);
  });

  test('shows a student their own course instead of the class', async () => {
    const course = await createCourse(college);
    await writeCells(course, { [college.student.id]: { q1: 9, q2: 7 } });
    const app = await renderApp(college.student);
    await app.openTab('Courses');
    await screen.findByText('80% of marks so far');
    app.openLink(buildLinkPath('CourseDetail', { courseId: course.id }));
    await screen.findByText('Aditi Rao · CS001');
    expect(screen.queryByRole('tab', { name: 'Students' })).toBeNull();
  });
});

test("lists the term's courses when an admin copies a plan", async () => {
  const [target] = await Promise.all([
    createCourse(college, { title: 'Algorithms', outcomes: [], assessments: [] }),
    createCourse(college),
  ]);
  await (await renderApp(college.admin)).navigate('CopyPlan', { courseId: target.id });
  await toggleCheckbox(/Data Structures/);
  await pressButton('Copy plan');
  await screen.findByText('Copied to Algorithms');
});

describe('importing marks', () => {
  test('previews changes and problems, and keeps a mark that is blank in the sheet', async () => {
    const course = await createCourse(college);
    const secondStudentId = college.students[1]!.id;
    await writeCells(course, { [college.student.id]: { q1: 2, q2: 3 } });
    const app = await renderApp(college.faculty);
    await app.navigate('MarksImport', { courseId: course.id, assessmentId: 'midterm' });
    app.queueFile('marks.csv', 'USN,Q1,Essay\nCS001,7,\nCS002,FF,4');
    await pressButton('Choose a file');
    await pressButton(/Not matched to a question/);
    await toggleCheckbox(/Marks for Q2/);
    await screen.findByText('Erase 1 saved mark');
    await openTab('Changes (2)');
    await screen.findByText('Q1: 2 → 7');
    await openTab('Problems (1)');
    await screen.findByText('Row 3, column B');
    expect(await readMarks(course, secondStudentId)).toEqual({});

    await pressButton('Import 2 marks');
    await pressButton('Import the rest');
    await screen.findByText('2 marks imported');
    expect(await readMarks(course, college.student.id)).toEqual({ q1: 7, q2: 3 });
    expect(await readMarks(course, secondStudentId)).toEqual({ q2: 4 });
  });

  test('creates the questions from the sheet and asks for what it lacks', async () => {
    const course = await createCourse(college, { assessments: [EMPTY_ASSESSMENT] });
    const app = await renderApp(college.faculty);
    await app.navigate('MarksImport', { courseId: course.id, assessmentId: 'midterm' });
    app.queueFile('marks.csv', 'USN,Q1,Q2\nMax,5,8\nCO,CO1,CO2\nCS001,4,6');
    await pressButton('Choose a file');
    await pressButton('Add CO2');
    await fillField('Students will be able to', 'Build trees');
    await pressButton('Save outcome');
    await screen.findByText('New question · 8 marks · CO2');
    await pressButton('Complete 2 questions');
    await pressButton('3 Apply');
    fireEvent(screen.getByLabelText('Use for the other questions'), 'valueChange', true);
    await pressButton('Done');
    await pressButton('Import 2 marks');
    await screen.findByText('2 marks imported');
    const { assessments, outcomes } = await readPlan(course);
    expect(assessments[0]?.items).toMatchObject([
      { label: 'Q1', maxMarks: 5, coIds: ['co1'], bloomLevel: 3 },
      { label: 'Q2', maxMarks: 8, coIds: [outcomes[1]?.id], bloomLevel: 3 },
    ]);
  });

  test('imports the worksheet that the user picks', async () => {
    const course = await createCourse(college);
    const app = await renderApp(college.faculty);
    await app.navigate('MarksImport', { courseId: course.id, assessmentId: 'midterm' });
    const headings = ['USN', 'Q1', 'Q2'];
    const workbook = await buildXlsx([
      { name: 'Midterm', rows: [headings, ['CS001', 1, 2]] },
      { name: 'Revalued', rows: [headings, ['CS001', 8, 9]] },
    ]);
    app.queueFile('marks.xlsx', workbook);
    await pressButton('Choose a file');
    await pressButton('Revalued');
    await pressButton('Import 2 marks');
    await screen.findByText('2 marks imported');
    expect(await readMarks(course, college.student.id)).toEqual({ q1: 8, q2: 9 });
  });

  test('previews the internal marks at the chosen scale', async () => {
    const course = await createCourse(college);
    await writeCells(course, { [college.student.id]: { q1: 9, q2: 7 } });
    await (await renderApp(college.faculty)).navigate('InternalMarks', { courseId: course.id });
    await fillField('Scale the total to', '50');
    expect(await screen.findByText('40 of 50')).toBeOnTheScreen();
  });

  test('shares the exported sheet', async () => {
    const course = await createCourse(college);
    const app = await renderApp(college.faculty);
    await app.navigate('MarksExport', { courseId: course.id, assessmentId: 'midterm' });
    await pressButton('Export and share');
    await waitFor(() =>
      expect(app.device.sharedFiles).toMatchObject([{ fileName: 'CS301-Midterm-marks.xlsx' }]),
    );
  });
});
