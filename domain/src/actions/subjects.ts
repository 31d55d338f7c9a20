import * as yup from 'yup';

import { idSchema } from '../schemas';

/** Which of a student's figures an action follows. The default is the projection. */
export type StudentMetric =
  { kind: 'projection' | 'attendance' | 'fundamentals' } | { kind: 'co'; coId: string };

/** What an improvement action is about. */
export type ActionSubject =
  | { kind: 'none' }
  | {
      kind: 'student';
      studentId: string;
      termId: string;
      courseId: string | null;
      metric?: StudentMetric;
    }
  | { kind: 'faculty'; facultyId: string; termId: string }
  | { kind: 'co'; courseId: string; coId: string }
  | { kind: 'po'; programmeId: string; termId: string; poId: string };

const SUBJECT_FIELDS: Record<ActionSubject['kind'], yup.ObjectShape> = {
  none: {},
  student: {
    studentId: idSchema,
    termId: idSchema,
    courseId: idSchema.nullable().defined(),
    metric: yup
      .object({
        kind: yup.string().required().oneOf(['projection', 'attendance', 'fundamentals', 'co']),
        coId: idSchema.when('kind', { is: 'co', otherwise: (schema) => schema.optional().strip() }),
      })
      .default({ kind: 'projection' }),
  },
  faculty: { facultyId: idSchema, termId: idSchema },
  co: { courseId: idSchema, coId: idSchema },
  po: { programmeId: idSchema, termId: idSchema, poId: idSchema },
};

/** yup has no discriminated union, so the fields are chosen by `kind` and the type is asserted. */
export const actionSubjectSchema = yup.lazy((subject?: Partial<ActionSubject> | null) =>
  yup
    .object({
      ...SUBJECT_FIELDS[subject?.kind ?? 'none'],
      kind: yup.string().required().oneOf(Object.keys(SUBJECT_FIELDS)),
    })
    .required(),
) as yup.Lazy<ActionSubject>;
