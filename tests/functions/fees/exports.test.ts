import { addCalendarDays, formatDate } from '@sopan/domain/dates';
import type { RevenueReport } from '@sopan/domain/fees/commands';

import { type College, createCollege, createMember, createProgramme } from '../../support/college';
import { runCommand } from '../../support/commands';
import {
  buildPayment,
  createDue,
  createFeeHead,
  downloadCsvRows,
  toPaise,
} from '../../support/fees';

const academicYear = 2026;
const format = 'csv';

let college: College;

beforeAll(async () => {
  college = await createCollege({ studentCount: 1 });
  const { admin, today } = college;
  const { id: programmeId } = await createProgramme(college, { name: 'Mechanical', code: 'ME' });
  const student = await createMember(college, 'student', {
    programmeId,
    name: '=Ravi',
    rollNumber: 'ME001',
  });
  const tuition = await createDue(college, {
    academicYear,
    feeHeadId: await createFeeHead(college, 'Tuition'),
  });
  const hostel = await createDue(college, {
    student,
    academicYear,
    feeHeadId: await createFeeHead(college, 'Hostel'),
    dueDate: addCalendarDays(today, -3),
  });
  await runCommand(admin, 'recordPayment', buildPayment(college, tuition, 4000.5));
  const cheque = buildPayment(college, hostel, 500, { method: 'cheque', reference: '0045' });
  const { paymentId } = await runCommand(admin, 'recordPayment', cheque);
  await runCommand(admin, 'reversePayment', { paymentId, reason: 'Bounced' });
  await runCommand(admin, 'waiveDue', {
    dueId: hostel.id,
    amountPaise: toPaise(1000),
    reason: 'Merit',
  });
});

async function exportRevenue(report: RevenueReport) {
  const link = await runCommand(college.admin, 'exportRevenue', { academicYear, report, format });
  return (await downloadCsvRows(link)).map(String);
}

test('exports revenue by programme', async () => {
  expect(await exportRevenue('programmes')).toEqual([
    'Programme,Billed (₹),Collected (₹),Waived (₹),Outstanding (₹),Overdue (₹)',
    'Computer Science,10000,4000.5,0,5999.5,0',
    'Mechanical,10000,0,1000,9000,9000',
    'Total,20000,4000.5,1000,14999.5,9000',
  ]);
});

test('exports revenue by fee head', async () => {
  expect((await exportRevenue('feeHeads')).slice(1, 3)).toEqual([
    'Hostel,10000,0,1000,9000,9000',
    'Tuition,10000,4000.5,0,5999.5,0',
  ]);
});

test('exports collection by month', async () => {
  expect((await exportRevenue('months')).slice(1)).toEqual([
    `${formatDate(college.today, 'MMMM yyyy')},4000.5`,
    'Total,4000.5',
  ]);
});

test('the day book lists a cancelled receipt without counting it', async () => {
  const link = await runCommand(college.admin, 'exportDayBook', { date: college.today, format });

  expect((await downloadCsvRows(link)).slice(1).map(String)).toEqual([
    '000001,CS001,Aditi Rao,Tuition,,Issued,4000.5,,,',
    "000002,ME001,'=Ravi,Hostel,0045,Cancelled: Bounced,,,,",
    'Total,,,,,,4000.5,0,0,0',
  ]);
});

test.each([
  { isYearChosen: false, isProgrammeChosen: false, expectedRollNumbers: ['ME001'] },
  { isYearChosen: true, isProgrammeChosen: false, expectedRollNumbers: ['ME001'] },
  { isYearChosen: false, isProgrammeChosen: true, expectedRollNumbers: [] },
  { isYearChosen: true, isProgrammeChosen: true, expectedRollNumbers: [] },
])(
  'filters the overdue list: %j',
  async ({ isYearChosen, isProgrammeChosen, expectedRollNumbers }) => {
    const link = await runCommand(college.admin, 'exportOverdueDues', {
      academicYear: isYearChosen ? academicYear : null,
      programmeId: isProgrammeChosen ? college.programme.id : null,
      format,
    });

    const rows = await downloadCsvRows(link);
    expect(rows.slice(1).map(([rollNumber]) => rollNumber)).toEqual(expectedRollNumbers);
  },
);
