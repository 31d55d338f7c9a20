import { addCalendarDays } from '@sopan/domain/dates';
import { leaveRequestCollection } from '@sopan/domain/leave/types';
import { screen } from '@testing-library/react-native';

import { type College, createCollege } from '../support/college';
import { createCourse } from '../support/courses';
import { readStoredDocuments } from '../support/database';
import { applyForLeave, decideLeave } from '../support/leave';
import { fillField, pressButton, renderApp } from '../support/renderApp';

let college: College;

beforeEach(async () => {
  college = await createCollege({ studentCount: 1 });
  await createCourse(college);
});

async function submitLeaveForm(dayOffset: number) {
  const app = await renderApp(college.student);
  await app.openTab('You');
  await pressButton(/My leave/);
  await pressButton('Apply for leave');
  await pressButton('First day');
  await app.selectDate(addCalendarDays(college.today, dayOffset));
  await fillField('Reason', 'Family wedding');
  await pressButton('Send request');
  return app;
}

function readRequests() {
  return readStoredDocuments(leaveRequestCollection.getPath(college.institutionId));
}

test("check 8: leave that overlaps the student's approved leave is blocked", async () => {
  await decideLeave(college.faculty, await applyForLeave(college, { dayOffsets: [8, 12] }));

  await submitLeaveForm(10);

  await screen.findByText(/These dates overlap your approved leave/);
  expect(await readRequests()).toHaveLength(1);
});

test('check 8: a valid request shows in the faculty inbox and becomes approved', async () => {
  const studentApp = await submitLeaveForm(13);
  await screen.findByText('Pending');
  await studentApp.close();

  await renderApp(college.faculty);
  await pressButton(/Leave requests/);
  await pressButton(/Aditi Rao/);
  await screen.findByText('Family wedding');
  await pressButton('Approve');
  await fillField('Comment', 'Enjoy it');
  await pressButton('Approve leave');

  await screen.findByText('Approved by Farida Iyer');
  expect(await readRequests()).toMatchObject([{ status: 'approved' }]);
});
