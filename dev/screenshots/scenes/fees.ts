import { feePaymentCollection } from '@sopan/domain/fees/types';
import { membershipCollection } from '@sopan/domain/people/types';
import { getCollection, getReference } from '@sopan/functions/database';

import { SEED_IDS } from '../../seed/ids';
import { buildStateScenes } from '../buildStateScenes';
import { pressButtons } from '../pressButtons';
import type { Scene } from '../scene';

function findReceipt(studentId: string): Scene['params'] {
  return async () => {
    const payments = getCollection(feePaymentCollection.getPath(SEED_IDS.institution));
    const { docs } = await payments.where('studentId', '==', studentId).limit(1).get();
    return { paymentId: docs[0]?.id };
  };
}

/** Each line gets the roll number of the seeded student. */
function chooseDuesFile(lines: string[], expectedText: RegExp): Scene['steps'] {
  return async (page) => {
    const path = membershipCollection.getDocumentPath(SEED_IDS.institution, SEED_IDS.student);
    const rollNumber = (await getReference(path).get()).data()?.rollNumber;
    const rows = lines.map((line) => `${rollNumber},${line}`);
    const chooser = page.waitForEvent('filechooser');
    await pressButtons('Choose an Excel or CSV file')(page);
    const buffer = Buffer.from(['Roll No,Fee head,Amount,Due date', ...rows].join('\n'));
    await (await chooser).setFiles({ name: 'hostel.csv', mimeType: 'text/csv', buffer });
    await page.getByText(expectedText).waitFor();
  };
}

const NEXT_YEAR = new Date().getFullYear() + 1;

const studentFees = {
  login: 'admin',
  route: 'StudentFees',
  params: { studentId: SEED_IDS.student },
};
const lateStudentFees = { ...studentFees, params: { studentId: SEED_IDS.strugglingStudent } };

export const scenes: Scene[] = [
  { name: 'office', login: 'admin', route: 'FeeOffice' },
  { name: 'office-empty', login: 'newadmin', route: 'FeeOffice' },
  { name: 'revenue', login: 'admin', route: 'Revenue' },
  { name: 'day-book', login: 'admin', route: 'DayBook' },
  { name: 'overdue', login: 'admin', route: 'OverdueDues' },
  { name: 'heads', login: 'admin', route: 'FeeHeads' },
  { name: 'claims', login: 'admin', route: 'PaymentClaims' },
  {
    name: 'batch',
    login: 'admin',
    route: 'BatchDues',
    steps: pressButtons('Split into instalments'),
  },
  {
    name: 'batch-preview',
    login: 'admin',
    route: 'BatchDues',
    steps: async (page) => {
      await pressButtons(/^Fee head/)(page);
      await page.getByRole('checkbox', { name: /Exam fee/ }).click();
      await pressButtons('Preview dues')(page);
      await page.getByText('To be billed').waitFor();
    },
  },
  { name: 'import', login: 'admin', route: 'DuesImport' },
  {
    name: 'import-preview',
    login: 'admin',
    route: 'DuesImport',
    steps: chooseDuesFile(
      [`Hostel,"60,000",10 Feb ${NEXT_YEAR}`, `Bus,9000,10 Feb ${NEXT_YEAR}`],
      /will be left out/,
    ),
  },
  {
    name: 'import-dates',
    login: 'admin',
    route: 'DuesImport',
    steps: chooseDuesFile([`Hostel,60000,01/02/${NEXT_YEAR}`], /Which date/),
  },
  { name: 'student', ...studentFees },
  { name: 'student-overdue', ...lateStudentFees },
  {
    name: 'payment-refused',
    ...studentFees,
    steps: async (page) => {
      await pressButtons('Record payment')(page);
      await page.getByLabel('Amount').click();
      await page.getByLabel('Amount').fill('7,000');
      await pressButtons('Record and issue receipt')(page);
      await page.getByText(/is left on this due/).waitFor();
    },
  },
  {
    name: 'payment-used-reference',
    ...lateStudentFees,
    steps: async (page) => {
      await pressButtons('Record payment', 'Bank transfer')(page);
      await page.getByLabel('Reference').fill('771200');
      await page.getByText(/already on receipt/).scrollIntoViewIfNeeded();
    },
  },
  { name: 'receipt', login: 'parent', route: 'Receipt', params: findReceipt(SEED_IDS.student) },
  {
    name: 'receipt-cancelled',
    login: 'admin',
    route: 'Receipt',
    params: findReceipt(SEED_IDS.strugglingStudent),
  },
  { name: 'parent', login: 'parent', tab: 'Fees' },
  {
    name: 'parent-claim',
    login: 'parent',
    route: 'StudentFees',
    params: { studentId: SEED_IDS.sibling },
  },
  ...buildStateScenes({ name: 'office', login: 'admin', route: 'FeeOffice' }),
  { name: 'long-name', ...studentFees, params: { studentId: SEED_IDS.longNamedStudent } },
];
