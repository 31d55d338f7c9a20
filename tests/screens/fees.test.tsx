import { addCalendarDays } from '@sopan/domain/dates';
import { feeDueCollection } from '@sopan/domain/fees/types';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { type College, createCollege } from '../support/college';
import { runCommand } from '../support/commands';
import { buildAttendance, createCourse, writeCells } from '../support/courses';
import { readStoredDocuments } from '../support/database';
import { buildPayment, createDue, createFeeHead, readDue } from '../support/fees';
import { fillField, pressButton, renderApp } from '../support/renderApp';

let college: College;

beforeEach(async () => {
  college = await createCollege({ studentCount: 2 });
});

async function chooseOption(name: RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

async function openStudentFees() {
  const app = await renderApp(college.admin);
  await app.navigate('StudentFees', { studentId: college.student.id });
  return app;
}

describe('fees', () => {
  test('a new fee head is billed to a batch in instalments after a preview', async () => {
    const app = await renderApp(college.admin);
    await app.navigate('FeeHeads');
    await pressButton('Add a fee head');
    await fillField('Name', 'Tuition');
    await fillField('Usual amount', '1,00,000');
    await pressButton('Save');
    await screen.findByText('₹1,00,000');

    await app.navigate('BatchDues');
    await pressButton('2025');
    await pressButton(/^Fee head/);
    await chooseOption(/Tuition/);
    await pressButton('Split into instalments');
    await pressButton('Preview dues');
    await screen.findByText('₹2,00,000');
    await pressButton('Add 4 dues');

    expect(await screen.findByText('4 dues added')).toBeOnTheScreen();
  });

  test('an import asks how an ambiguous date is written', async () => {
    await createFeeHead(college, 'Hostel');
    const app = await renderApp(college.admin);
    await app.navigate('DuesImport');
    app.queueFile('dues.csv', 'Roll No,Fee head,Amount,Due date\nCS001,Hostel,500,01/02/2090');

    await pressButton('Choose an Excel or CSV file');
    await chooseOption(/1 February 2090/);
    await pressButton('Import 1 due');

    await screen.findByText('1 due added');
    expect(
      await readStoredDocuments(feeDueCollection.getPath(college.institutionId)),
    ).toMatchObject([{ dueDate: '2090-02-01' }]);
  });

  test("a parent's claim is confirmed from the admin's Home", async () => {
    await createDue(college);
    const parentApp = await renderApp(college.parent);
    await pressButton(/₹10,000 due/);
    await pressButton('Record payment');
    await fillField('Reference', 'UPI 401233907715');
    await pressButton('Send to the college');
    await screen.findByText('₹10,000 is waiting to be confirmed');
    await parentApp.close();
    await createCourse(college);

    await renderApp(college.admin);
    await pressButton(/1 payment to confirm/);
    await pressButton('Confirm');
    await pressButton('Confirm and issue receipt');

    expect(await screen.findByText('Receipt 000001 issued')).toBeOnTheScreen();
  });

  test('choosing a second due updates the amount, and a used reference needs consent', async () => {
    const firstDue = await createDue(college);
    await createDue(college, {
      feeHeadId: await createFeeHead(college, 'Hostel'),
      dueDate: addCalendarDays(college.today, 20),
    });
    await runCommand(
      college.admin,
      'recordPayment',
      buildPayment(college, firstDue, 1000, { reference: '4512' }),
    );
    await openStudentFees();

    await pressButton('Record payment');
    await chooseOption(/Hostel/);
    await fillField('Reference', '4512');
    await screen.findByText('This reference is already on receipt 000001 (Aditi Rao, ₹1,000).');
    fireEvent(screen.getByLabelText('Use this reference again'), 'valueChange', true);
    await pressButton('Record and issue receipt');

    await screen.findByText('Receipt 000002');
    expect(screen.getByText('₹19,000')).toBeOnTheScreen();
  });

  test('a due is added to one student and partly waived', async () => {
    await createFeeHead(college, 'Hostel');
    await openStudentFees();
    await pressButton('Add a due');
    await pressButton(/^Fee head/);
    await chooseOption(/Hostel/);
    await pressButton('Add due');

    await pressButton('Options for Hostel');
    await pressButton(/^Waive/);
    await fillField('Amount to waive', '2500');
    await fillField('Reason', 'Merit');
    await pressButton('Waive this amount');

    expect(await screen.findByText('₹2,500 waived: Merit')).toBeOnTheScreen();
  });

  test('a receipt from the day book is shared and then reversed', async () => {
    const due = await createDue(college);
    await runCommand(college.admin, 'recordPayment', buildPayment(college, due, 4000));
    const app = await renderApp(college.admin);
    await app.navigate('DayBook');
    await pressButton(/000001 · Cash/);

    await pressButton('Share PDF');
    await waitFor(() =>
      expect(app.device.sharedFiles).toMatchObject([{ fileName: 'Receipt-000001.pdf' }]),
    );
    await pressButton('More options');
    await pressButton(/Reverse this payment/);
    await fillField('Reason', 'Wrong student');
    await pressButton('Reverse and cancel receipt');

    await screen.findByText('Not counted as paid');
    expect((await readDue(college, due)).status).toBe('open');
  });

  test("revenue leads to a programme's overdue list, which exports", async () => {
    await createDue(college, { dueDate: addCalendarDays(college.today, -3) });
    const app = await renderApp(college.admin);
    await app.navigate('Revenue');

    await pressButton('Computer Science');
    await screen.findByText('3 days late');
    await pressButton('Export the overdue list');
    await pressButton('Excel workbook');

    await waitFor(() =>
      expect(app.device.sharedFiles).toMatchObject([
        { fileName: `Overdue-dues-${college.today}.xlsx` },
      ]),
    );
  });

  test("a mentor cannot open a mentee's fees", async () => {
    const app = await renderApp(college.faculty);

    await app.navigate('StudentFees', { studentId: college.student.id });

    expect(await screen.findByText("You don't have access to this")).toBeOnTheScreen();
  });
});

describe('eligibility', () => {
  beforeEach(async () => {
    await writeCells(await createCourse(college), { [college.student.id]: buildAttendance(7, 10) });
  });

  test('an admin filters the list, overrides a student and withdraws the override', async () => {
    const app = await renderApp(college.admin);
    await app.navigate('EligibilityList');
    await pressButton(/^Programme/);
    await chooseOption(/CSE/);
    await pressButton(/^Section/);
    await chooseOption(/Section A/);
    await pressButton(/^Not eligible$/);
    await pressButton('Attendance: 70%; the minimum is 75%');

    await pressButton('Override the rules');
    await fillField('Note', 'Condoned');
    await pressButton('Save override');
    await screen.findByText('Override saved');
    await screen.findByText(/Decided by the college/);
    await pressButton('Withdraw the override');
    await pressButton(/^Withdraw$/);

    expect(await screen.findByText('Reason: attendance')).toBeOnTheScreen();
  });

  test("a custom rule appears in the students' statuses", async () => {
    const app = await renderApp(college.admin);
    await app.navigate('EligibilityList');
    await pressButton('Rules');

    await pressButton('Add a rule');
    await fillField('Rule name', 'Lab attendance');
    await pressButton(/^Attendance$/);
    await fillField('Minimum', '80');
    await pressButton('Save and apply');
    await pressButton('Done');

    expect(
      await screen.findByText('Lab attendance: 70% in CS301; the minimum is 80%'),
    ).toBeOnTheScreen();
  });
});
