import * as yup from 'yup';

import { DATE_ORDERS } from '../files/readDate';
import { uploadedFileSchema } from '../files/types';
import {
  calendarDateSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
} from '../schemas';
import { MAX_ACADEMIC_YEAR, MIN_ACADEMIC_YEAR } from './academicYears';
import { formatRupees, PAISE_PER_RUPEE } from './money';
import {
  MAX_AMOUNT_PAISE,
  MAX_DUES_PER_PAYMENT,
  MAX_INSTALMENT_COUNT,
  PAYMENT_METHODS,
} from './types';

const AMOUNT_MESSAGE = 'Enter an amount such as 4,000 or 4,000.50.';

export const amountSchema = yup
  .number()
  .typeError(AMOUNT_MESSAGE)
  .required(AMOUNT_MESSAGE)
  .integer(AMOUNT_MESSAGE)
  .moreThan(0, 'The amount must be more than ₹0.')
  .max(MAX_AMOUNT_PAISE, `The amount can't be more than ${formatRupees(MAX_AMOUNT_PAISE)}.`);

export const academicYearSchema = yup
  .number()
  .required('Choose an academic year.')
  .integer()
  .min(MIN_ACADEMIC_YEAR)
  .max(MAX_ACADEMIC_YEAR);

export const reasonSchema = createTextSchema('Write the reason.', 300);

export const duesPlanSchema = yup.object({
  feeHeadId: idSchema.required('Choose a fee head.'),
  academicYear: academicYearSchema,
  /** Each student's total over all instalments. */
  amountPaise: amountSchema.test(
    'divisible',
    'The amount is too small for this many instalments.',
    (amountPaise, { parent }) => {
      const count = parent.dueDates?.length ?? 1;
      return count === 1 || amountPaise >= count * PAISE_PER_RUPEE;
    },
  ),
  /** One per instalment. */
  dueDates: yup
    .array(calendarDateSchema)
    .required()
    .min(1, 'Choose a due date.')
    .max(MAX_INSTALMENT_COUNT, `Use at most ${MAX_INSTALMENT_COUNT} instalments.`)
    .test('ascending', (dates = [], { path, createError }) => {
      const index = dates.findIndex((date, index) => date && date <= (dates[index - 1] ?? ''));
      const message = 'Choose a date after the previous instalment.';
      return index < 0 || createError({ path: `${path}[${index}]`, message });
    }),
});

export type DuesPlan = yup.InferType<typeof duesPlanSchema>;

/** A null `programmeId` or `batch` takes all of them. */
export const batchDuesSchema = duesPlanSchema.shape({
  programmeId: idSchema.nullable().defined(),
  batch: yup.string().max(100).nullable().defined(),
});

export type BatchDuesInput = yup.InferType<typeof batchDuesSchema>;

export const duesImportSchema = yup.object({
  file: uploadedFileSchema.required(),
  /** For rows that name no academic year. */
  academicYear: academicYearSchema,
  dateOrder: yup.string().oneOf(DATE_ORDERS).nullable().defined(),
});

export type DuesImportInput = yup.InferType<typeof duesImportSchema>;

export const claimSchema = yup.object({
  studentId: idSchema,
  dueIds: yup
    .array(idSchema)
    .required()
    .min(1, 'Choose at least one due.')
    .max(MAX_DUES_PER_PAYMENT, `Choose at most ${MAX_DUES_PER_PAYMENT} dues.`),
  amountPaise: amountSchema,
  method: yup.string().required('Choose a method.').oneOf(PAYMENT_METHODS),
  reference: createOptionalTextSchema(60).test(
    'required-unless-cash',
    'Enter the cheque number or transaction reference.',
    (reference, { parent }) => parent.method === 'cash' || Boolean(reference),
  ),
  paidOn: calendarDateSchema,
});

export type ClaimInput = yup.InferType<typeof claimSchema>;

export const paymentSchema = claimSchema.shape({
  /** One cheque can pay for two siblings, so a used reference is accepted once the admin agrees. */
  allowsUsedReference: yup.boolean().required(),
});

export type PaymentInput = yup.InferType<typeof paymentSchema>;
