import { feePaymentCollection } from '@sopan/domain/fees/types';
import { screen } from '@testing-library/react-native';

import { createCollege } from '../support/college';
import { runCommand } from '../support/commands';
import { buildAttendance, createCourse, writeCells } from '../support/courses';
import { readStoredDocuments } from '../support/database';
import { buildPayment, createDue, readDue } from '../support/fees';
import { fillField, pressButton, renderApp } from '../support/renderApp';

async function recordPayment(amountText: string): Promise<void> {
  await pressButton('Record payment');
  await fillField('Amount', amountText);
  await pressButton('Record and issue receipt');
}

test('check 5: 70% attendance against a 75% minimum is ineligible, with the reason', async () => {
  const college = await createCollege({ studentCount: 1 });
  await writeCells(await createCourse(college), { [college.student.id]: buildAttendance(7, 10) });
  await renderApp(college.student);

  await screen.findByText('Not eligible');
  await pressButton('Attendance 70%');

  expect(await screen.findByText('Reason: attendance')).toBeOnTheScreen();
  expect(screen.getByText('Attend the next 2 classes in a row to reach 75%.')).toBeOnTheScreen();
});

test('check 6: 4,000 on a due of 10,000 is part paid, and the parent sees the receipt', async () => {
  const college = await createCollege({ studentCount: 1 });
  const due = await createDue(college);
  const adminApp = await renderApp(college.admin);
  await adminApp.navigate('FeeOffice');
  await pressButton('Find a student');
  await pressButton(/Aditi Rao/);

  await recordPayment('4,000');

  await screen.findByText('Receipt 000001');
  expect((await readDue(college, due)).status).toBe('part_paid');
  await adminApp.close();
  await (await renderApp(college.parent)).openTab('Fees');
  expect(await screen.findByText('Receipt 000001 · ₹4,000')).toBeOnTheScreen();
  expect(screen.getByText('Part paid')).toBeOnTheScreen();
});

test('check 7: 7,000 on a remaining due of 6,000 is rejected with a message', async () => {
  const college = await createCollege({ studentCount: 1 });
  const due = await createDue(college);
  await runCommand(college.admin, 'recordPayment', buildPayment(college, due, 4000));
  const app = await renderApp(college.admin);
  await app.navigate('StudentFees', { studentId: college.student.id });

  await recordPayment('7,000');

  expect(await screen.findByText('Only ₹6,000 is left on this due.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7,000');
  expect(
    await readStoredDocuments(feePaymentCollection.getPath(college.institutionId)),
  ).toHaveLength(1);
});
