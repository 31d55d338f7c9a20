import * as yup from 'yup';

import { type CommandTable, defineCommand } from '../commands/defineCommand';
import { EXPORT_FORMATS, type FileLink } from '../files/types';
import type { JobReference } from '../jobs/types';
import { calendarDateSchema, createTextSchema, idSchema } from '../schemas';
import type { DuesImportPreview } from './import/types';
import {
  academicYearSchema,
  amountSchema,
  batchDuesSchema,
  claimSchema,
  duesImportSchema,
  duesPlanSchema,
  paymentSchema,
  reasonSchema,
} from './schemas';

export interface BatchDuesPreview {
  studentCount: number;
  /** The dues that would be created, and their total. */
  dueCount: number;
  totalPaise: number;
  /** Dues that exist with the same fee head, year and date; they are left as they are. */
  existingDueCount: number;
  /** Students who would get a due beside another of the same fee head and year. */
  rebilledStudentCount: number;
}

/** The result of a job that creates dues. */
export interface DuesJobResult {
  dueCount: number;
  totalPaise: number;
}

export interface ReceiptReference {
  paymentId: string;
  receiptNumber: number;
}

export const REVENUE_REPORTS = ['programmes', 'feeHeads', 'months'] as const;

export type RevenueReport = (typeof REVENUE_REPORTS)[number];

const adminOptions = { roles: ['admin'], moduleName: 'fees' } as const;
const adminReadOptions = { ...adminOptions, storesResult: false } as const;
const receiptOptions = { ...adminOptions, queueName: 'receipts' } as const;
const format = yup.string().required().oneOf(EXPORT_FORMATS);

export const feesCommands = {
  /** A null `feeHeadId` creates one. */
  saveFeeHead: defineCommand<{ feeHeadId: string }>()({
    ...adminOptions,
    schema: yup.object({
      feeHeadId: idSchema.nullable().defined(),
      name: createTextSchema('Name the fee head.', 60),
      amountPaise: amountSchema,
    }),
  }),
  deleteFeeHead: defineCommand()({ ...adminOptions, schema: yup.object({ feeHeadId: idSchema }) }),

  createStudentDues: defineCommand<{ dueIds: string[] }>()({
    ...adminOptions,
    schema: duesPlanSchema.shape({ studentId: idSchema }),
  }),
  previewBatchDues: defineCommand<BatchDuesPreview>()({
    ...adminReadOptions,
    schema: batchDuesSchema,
  }),
  createBatchDues: defineCommand<JobReference>()({ ...adminOptions, schema: batchDuesSchema }),
  previewDuesImport: defineCommand<DuesImportPreview>()({
    ...adminReadOptions,
    schema: duesImportSchema,
  }),
  importDues: defineCommand<JobReference>()({ ...adminOptions, schema: duesImportSchema }),
  exportDuesTemplate: defineCommand<FileLink>()({
    ...adminReadOptions,
    schema: yup.object({ format }),
  }),
  waiveDue: defineCommand()({
    ...adminOptions,
    schema: yup.object({ dueId: idSchema, amountPaise: amountSchema, reason: reasonSchema }),
  }),
  /** For a due that was added by mistake and has no receipt. */
  deleteDue: defineCommand()({
    ...adminOptions,
    schema: yup.object({ dueId: idSchema, reason: reasonSchema }),
  }),

  recordPayment: defineCommand<ReceiptReference>()({ ...receiptOptions, schema: paymentSchema }),
  reversePayment: defineCommand()({
    ...adminOptions,
    schema: yup.object({ paymentId: idSchema, reason: reasonSchema }),
  }),
  exportReceipt: defineCommand<FileLink>()({
    ...adminReadOptions,
    roles: ['admin', 'student', 'parent'],
    schema: yup.object({ paymentId: idSchema }),
  }),

  submitPaymentClaim: defineCommand<{ claimId: string }>()({
    roles: ['parent'],
    moduleName: 'fees',
    schema: claimSchema,
  }),
  confirmPaymentClaim: defineCommand<ReceiptReference>()({
    ...receiptOptions,
    schema: paymentSchema.pick(['allowsUsedReference']).shape({ claimId: idSchema }),
  }),
  declinePaymentClaim: defineCommand()({
    ...adminOptions,
    schema: yup.object({ claimId: idSchema, reason: reasonSchema }),
  }),

  exportRevenue: defineCommand<FileLink>()({
    ...adminReadOptions,
    schema: yup.object({
      academicYear: academicYearSchema,
      report: yup.string().required().oneOf(REVENUE_REPORTS),
      format,
    }),
  }),
  exportDayBook: defineCommand<FileLink>()({
    ...adminReadOptions,
    schema: yup.object({ date: calendarDateSchema, format }),
  }),
  /** A null `academicYear` or `programmeId` takes all of them. */
  exportOverdueDues: defineCommand<FileLink>()({
    ...adminReadOptions,
    schema: yup.object({
      academicYear: academicYearSchema.nullable().defined(),
      programmeId: idSchema.nullable().defined(),
      format,
    }),
  }),
} satisfies CommandTable;
