import { addCalendarDays } from '@sopan/domain/dates';
import { getAcademicYear } from '@sopan/domain/fees/academicYears';
import type { PaymentInput } from '@sopan/domain/fees/schemas';
import { type FeeDue, feeDueCollection } from '@sopan/domain/fees/types';
import type { FileLink } from '@sopan/domain/files/types';
import { createId } from '@sopan/functions/database';
import Papa from 'papaparse';

import type { College, Member } from './college';
import { waitForDocument } from './database';
import { createTestDependencies, dispatchCommandAs } from './dependencies';
import { downloadFile } from './outbox';

export function toPaise(rupees: number): number {
  return Math.round(rupees * 100);
}

export async function createFeeHead({ admin }: College, name = `Fee ${createId()}`) {
  const input = { feeHeadId: null, name, amountPaise: toPaise(10_000) };
  return (await dispatchCommandAs(createTestDependencies(), admin, 'saveFeeHead', input)).feeHeadId;
}

/** By default ₹10,000 under a new fee head, due from `college.student` in ten days. */
export async function createDue(
  college: College,
  fields: Partial<Pick<FeeDue, 'feeHeadId' | 'amountPaise' | 'dueDate' | 'academicYear'>> & {
    student?: Member;
  } = {},
): Promise<FeeDue> {
  const { dueIds } = await dispatchCommandAs(
    createTestDependencies(),
    college.admin,
    'createStudentDues',
    {
      studentId: (fields.student ?? college.student).id,
      feeHeadId: fields.feeHeadId ?? (await createFeeHead(college)),
      academicYear: fields.academicYear ?? getAcademicYear(college.today),
      amountPaise: fields.amountPaise ?? toPaise(10_000),
      dueDates: [fields.dueDate ?? addCalendarDays(college.today, 10)],
    },
  );
  return readDue(college, { id: String(dueIds[0]) });
}

export function readDue({ institutionId }: College, { id }: { id: string }): Promise<FeeDue> {
  return waitForDocument(feeDueCollection.getDocumentPath(institutionId, id));
}

/** By default cash, paid today. */
export function buildPayment(
  { today }: College,
  due: FeeDue,
  rupees: number,
  fields: Partial<PaymentInput> = {},
): PaymentInput {
  return {
    studentId: due.studentId,
    dueIds: [due.id],
    amountPaise: toPaise(rupees),
    method: 'cash',
    reference: '',
    paidOn: today,
    allowsUsedReference: false,
    ...fields,
  };
}

export async function downloadCsvRows(link: FileLink): Promise<string[][]> {
  const text = (await downloadFile(link)).toString();
  return Papa.parse<string[]>(text, { delimiter: ',', skipEmptyLines: true }).data;
}
