import { outcomeSurveyCollection } from '@sopan/domain/accreditation/types';
import { getDefaultReportingYear } from '@sopan/domain/ranking/figures';
import { yearlyFiguresCollection } from '@sopan/domain/ranking/types';
import { fireEvent, screen } from '@testing-library/react-native';

import { type College, createCollege } from '../support/college';
import { buildOutcome, type CourseFixture, createCourse, writeCells } from '../support/courses';
import { readStoredDocuments, waitForDocument } from '../support/database';
import { getTermScope } from '../support/packs';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

let college: College;
let course: CourseFixture;

async function pressRow(name: RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

beforeAll(async () => {
  college = await createCollege({ studentCount: 1 });
  course = await createCourse(college, { outcomes: [buildOutcome('co1', { strengthByPoId: {} })] });
  await writeCells(course, { [college.student.id]: { q1: 8, q2: 7 } });
});

test('an admin sees the completeness, generates a pack and shares its PDF', async () => {
  const app = await renderApp(college.admin);
  await app.navigate('Accreditation');
  expect(await screen.findByLabelText('Mappings done: Not yet')).toBeOnTheScreen();

  await pressButton('Generate PDF and CSV');
  await pressButton(`Save or share the PDF of ${college.term.name}`);

  await waitUntil(() => expect(app.device.sharedFiles).toHaveLength(1));
});

test('a gap opens the screen that closes it', async () => {
  const app = await renderApp(college.admin);
  await app.navigate('Accreditation');

  await pressRow(/^CO1 maps to no PO/);

  expect(await screen.findByText('Statement of CO1')).toBeOnTheScreen();
});

test("a gap becomes an action for the course's faculty", async () => {
  const app = await renderApp(college.admin);
  await app.navigate('Accreditation');

  await pressButton('Create an action for CS301: CO1 maps to no PO');

  expect(await screen.findByDisplayValue('Complete the CO–PO mapping in CS301')).toBeOnTheScreen();
  expect(await screen.findByText(new RegExp(college.faculty.name))).toBeOnTheScreen();
});

test('faculty generate their course file', async () => {
  const app = await renderApp(college.faculty);
  await app.navigate('CourseFile', { courseId: course.id });
  await screen.findByText('CO1 maps to no PO');

  await pressButton('Generate PDF and CSV');

  expect(await screen.findByText('2 gaps')).toBeOnTheScreen();
});

test('an admin types in a survey, then deletes it', async () => {
  const readSurveys = () =>
    readStoredDocuments(outcomeSurveyCollection.getPath(college.institutionId));
  const app = await renderApp(college.admin);
  await app.navigate('Surveys', getTermScope(college));
  await screen.findByText(college.programme.name);

  await pressButton('Add a survey');
  await fillField('Responses', '40');
  await fillField('PO1', '4.2');
  await pressButton('Save survey');
  await screen.findByText('Survey saved');
  await pressRow(/4\.2 of 5/);
  await pressButton('Delete survey');
  await pressButton('Delete');

  await waitUntil(async () => expect(await readSurveys()).toEqual([]));
});

test('yearly figures are saved once their sums agree', async () => {
  const app = await renderApp(college.admin);
  await app.navigate('YearlyFigures');
  await pressRow(/Student strength/);
  await pressRow(/Nothing entered yet/);
  await fillField('Total students', '480');
  await fillField('Male', '300');
  await fillField('Female', '170');

  await pressButton('Save figures');
  await screen.findByText('These add up to 470, but the total is 480.');
  await fillField('Female', '180');
  await pressButton('Save figures');

  const path = yearlyFiguresCollection.getDocumentPath(college.institutionId, 'ug4');
  const { valuesByYear } = await waitForDocument(path);
  expect(valuesByYear[getDefaultReportingYear(college.today)]).toMatchObject({ femaleCount: 180 });
});

test('an import asks about an ambiguous date, and its row can then be edited', async () => {
  const app = await renderApp(college.admin);
  await app.navigate('FacultyTable');
  await pressRow(/Import a file/);
  app.queueFile('faculty.csv', 'Name,Designation,Joining date\nAsha Rao,Professor,01/07/2015');

  await pressButton('Choose an Excel or CSV file');
  await pressRow(/1 July 2015/);
  await pressButton('Import 1 row');
  await pressRow(/Asha Rao/);
  await fillField('Qualification', 'Ph.D');
  await pressButton('Save');

  expect(await screen.findByText('Professor · Ph.D')).toBeOnTheScreen();
});
