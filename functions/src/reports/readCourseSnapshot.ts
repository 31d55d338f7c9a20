import {
  courseCollection,
  coursePlanCollection,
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
import { studentRecordCollection } from '@sopan/domain/records/types';
import type { CourseSources } from '@sopan/domain/reports/courseResults';
import { getProgrammeReportId, programmeReportCollection } from '@sopan/domain/reports/types';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { getCollection, getReference, readDocument } from '../database';

export interface CourseInputs extends CourseSources {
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

async function readTermProgramme(
  transaction: Transaction,
  institutionId: string,
  { termId, programmeId }: { termId: string; programmeId: string },
): Promise<{ term: Term; programme: Programme } | null> {
  const [term, programme] = await Promise.all([
    readDocument(transaction, termCollection.getDocumentPath(institutionId, termId)),
    readDocument(transaction, programmeCollection.getDocumentPath(institutionId, programmeId)),
  ]);
  if (!term || !programme) return null;
  if (term.status === 'open') return { term, programme };
  const reportId = getProgrammeReportId(termId, programmeId);
  const reportPath = programmeReportCollection.getDocumentPath(institutionId, reportId);
  const report = await readDocument(transaction, reportPath);
  return { term, programme: { ...programme, outcomes: (report ?? programme).outcomes } };
}

/** Reads everything that a course's results depend on, as of one instant and without locks. */
export function readCourseSnapshot(
  institutionId: string,
  courseId: string,
): Promise<CourseSnapshot> {
  return getFirestore().runTransaction(
    async (transaction) => {
      const courseSnapshot = await transaction.get(
        getReference(courseCollection.getDocumentPath(institutionId, courseId)),
      );
      const { seconds, nanoseconds } = courseSnapshot.readTime;
      const readTime = seconds * 1_000_000 + Math.floor(nanoseconds / 1000);
      const course = courseSnapshot.data();
      if (!course) return { readTime, inputs: null };

      const [institution, plan, roster, recordSnapshot, termProgramme] = await Promise.all([
        readDocument(transaction, institutionCollection.getDocumentPath(institutionId)),
        readDocument(transaction, coursePlanCollection.getDocumentPath(institutionId, courseId)),
        readDocument(transaction, courseRosterCollection.getDocumentPath(institutionId, courseId)),
        transaction.get(getCollection(studentRecordCollection.getPath(institutionId, courseId))),
        readTermProgramme(transaction, institutionId, course),
      ]);
      if (!institution || !plan || !roster || !termProgramme) return { readTime, inputs: null };
      const inputs: CourseInputs = {
        ...termProgramme,
        course,
        plan,
        roster,
        records: recordSnapshot.docs.map((document) => document.data()),
        settings: getTermSettings(institution, termProgramme.term),
        programmeOutcomes: termProgramme.programme.outcomes,
      };
      return { readTime, inputs };
    },
    { readOnly: true },
  );
}
