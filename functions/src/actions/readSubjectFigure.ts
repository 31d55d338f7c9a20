import {
  buildLevelFigure,
  buildPercentFigure,
  getStudentFigure,
} from '@sopan/domain/actions/figures';
import type { ActionSubject } from '@sopan/domain/actions/subjects';
import type { ActionFigure } from '@sopan/domain/actions/types';
import type { Institution } from '@sopan/domain/institution/types';
import {
  courseReportCollection,
  getProgrammeReportId,
  getStudentReportId,
  programmeReportCollection,
  studentReportCollection,
} from '@sopan/domain/reports/types';
import {
  getMeanAttainment,
  getMeetingPct,
  listLevelThresholds,
} from '@sopan/domain/scoring/attainment';
import { getFirestore } from 'firebase-admin/firestore';

import { getCollection, readDocument } from '../database';

/** Today's figure for a subject, from the stored reports. Returns null for no subject. */
export async function readSubjectFigure(
  { id: institutionId, settings }: Institution,
  subject: ActionSubject,
): Promise<ActionFigure | null> {
  const database = getFirestore();
  switch (subject.kind) {
    case 'none':
      return null;
    case 'student': {
      const reportId = getStudentReportId(subject.termId, subject.studentId);
      const report = await readDocument(
        database,
        studentReportCollection.getDocumentPath(institutionId, reportId),
      );
      const results = Object.entries(report?.resultByCourseId ?? {}).filter(
        ([courseId]) => subject.courseId === null || courseId === subject.courseId,
      );
      return getStudentFigure(
        Object.fromEntries(results),
        subject.metric ?? { kind: 'projection' },
        settings,
      );
    }
    case 'co': {
      const report = await readDocument(
        database,
        courseReportCollection.getDocumentPath(institutionId, subject.courseId),
      );
      const co = report?.coResults.find(({ coId }) => coId === subject.coId);
      const thresholdsPct = listLevelThresholds(report?.settings ?? settings);
      return buildPercentFigure(
        'Students meeting it',
        co ? getMeetingPct(co) : null,
        thresholdsPct,
      );
    }
    case 'po': {
      const reportId = getProgrammeReportId(subject.termId, subject.programmeId);
      const report = await readDocument(
        database,
        programmeReportCollection.getDocumentPath(institutionId, reportId),
      );
      const po = report?.summary.poResults.find(({ poId }) => poId === subject.poId);
      return buildLevelFigure('Attainment', po?.attainment ?? null);
    }
    case 'faculty': {
      const { docs } = await getCollection(courseReportCollection.getPath(institutionId))
        .where('facultyIds', 'array-contains', subject.facultyId)
        .where('termId', '==', subject.termId)
        .get();
      const coResults = docs.flatMap((document) => document.data().coResults);
      return buildLevelFigure('Mean CO level', getMeanAttainment(coResults));
    }
  }
}
