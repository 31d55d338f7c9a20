import {
  type Course,
  courseCollection,
  type CoursePlan,
  coursePlanCollection,
  type CourseRoster,
  courseRosterCollection,
} from '@sopan/domain/courses/types';
import { getTermSettings } from '@sopan/domain/institution/terms';
import {
  institutionCollection,
  type Programme,
  programmeCollection,
  type Term,
  termCollection,
} from '@sopan/domain/institution/types';
import { type StudentRecord, studentRecordCollection } from '@sopan/domain/records/types';
import type { CourseSources } from '@sopan/domain/reports/courseResults';
import { getProgrammeReportId, programmeReportCollection } from '@sopan/domain/reports/types';
import { chunk, compact } from 'es-toolkit';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { getReference, readDocument, readDocuments } from '../database';

/** A snapshot takes several times the memory of its data, so few are held at once. */
const RECORDS_PER_READ = 100;

export interface CourseInputs extends CourseSources {
  course: Course;
  plan: CoursePlan;
  term: Term;
  /** For a closed term, with the outcomes that its report was computed with. */
  programme: Programme;
}

export interface CourseSnapshot {
  /** Epoch microseconds. */
  readTime: number;
  /** Null when the course has been deleted. */
  inputs: CourseInputs | null;
}

async function readCourseWithParents(
  transaction: Transaction,
  institutionId: string,
  courseId: string,
): Promise<Pick<CourseInputs, 'course' | 'term' | 'programme'> | null> {
  const course = await readDocument(
    transaction,
    courseCollection.getDocumentPath(institutionId, courseId),
  );
  if (!course) return null;
  const { termId, programmeId } = course;
  const [term, programme] = await Promise.all([
    readDocument(transaction, termCollection.getDocumentPath(institutionId, termId)),
    readDocument(transaction, programmeCollection.getDocumentPath(institutionId, programmeId)),
  ]);
  if (!term || !programme) return null;
  if (term.status === 'open') return { course, term, programme };
  const reportId = getProgrammeReportId(termId, programmeId);
  const reportPath = programmeReportCollection.getDocumentPath(institutionId, reportId);
  const report = await readDocument(transaction, reportPath);
  return { course, term, programme: { ...programme, outcomes: (report ?? programme).outcomes } };
}

/** By id, so that the records of withdrawn students cost nothing. */
async function readRecords(
  transaction: Transaction,
  institutionId: string,
  { courseId, enrolledStudentIds }: CourseRoster,
): Promise<StudentRecord[]> {
  const records: StudentRecord[] = [];
  for (const studentIds of chunk(enrolledStudentIds, RECORDS_PER_READ)) {
    const paths = studentIds.map((studentId) =>
      studentRecordCollection.getDocumentPath(institutionId, courseId, studentId),
    );
    records.push(...compact(await readDocuments(transaction, paths)));
  }
  return records;
}

/** Reads everything that a course's results depend on, as of one instant and without locks. */
export function readCourseSnapshot(
  institutionId: string,
  courseId: string,
): Promise<CourseSnapshot> {
  return getFirestore().runTransaction(
    async (transaction) => {
      const rosterSnapshot = await transaction.get(
        getReference(courseRosterCollection.getDocumentPath(institutionId, courseId)),
      );
      const { seconds, nanoseconds } = rosterSnapshot.readTime;
      const readTime = seconds * 1_000_000 + Math.floor(nanoseconds / 1000);
      const roster = rosterSnapshot.data();
      if (!roster) return { readTime, inputs: null };

      const [institution, plan, records, courseWithParents] = await Promise.all([
        readDocument(transaction, institutionCollection.getDocumentPath(institutionId)),
        readDocument(transaction, coursePlanCollection.getDocumentPath(institutionId, courseId)),
        readRecords(transaction, institutionId, roster),
        readCourseWithParents(transaction, institutionId, courseId),
      ]);
      if (!institution || !plan || !courseWithParents) return { readTime, inputs: null };
      const inputs: CourseInputs = {
        ...courseWithParents,
        plan,
        roster,
        records,
        settings: getTermSettings(institution, courseWithParents.term),
        programmeOutcomes: courseWithParents.programme.outcomes,
      };
      return { readTime, inputs };
    },
    { readOnly: true },
  );
}
