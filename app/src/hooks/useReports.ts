import { getTermSettings } from '@sopan/domain/institution/terms';
import type { CalculationSettings } from '@sopan/domain/institution/types';
import {
  type InstitutionSummary,
  summarizeInstitutionReport,
} from '@sopan/domain/reports/programmeResults';
import { type StudentSummary, summarizeStudentReport } from '@sopan/domain/reports/studentSummary';
import type { CourseReport, ProgrammeReport } from '@sopan/domain/reports/types';
import { compareNaturally } from '@sopan/domain/text';
import { useMemo } from 'react';

import {
  describeCourseOfferings,
  describeCourseReport,
  describeInstitutionReport,
  describeProgrammeReport,
  describeFacultyCourseReports,
  describeStudentReport,
} from '../services/reports';
import { createReadyResult, mapResult, type ReadResult } from './readResult';
import { useOptionalDocument, useQuery } from './useRead';
import { useSession } from './useSession';

const NO_REPORTS = createReadyResult<CourseReport[]>([]);
const NO_REPORT = createReadyResult(null);

/** A closed term keeps the settings that it was computed with. */
export function useTermSettings(termId: string | undefined): CalculationSettings {
  const { institution, terms } = useSession();
  const term = terms.find(({ id }) => id === termId);
  return term ? getTermSettings(institution, term) : institution.settings;
}

/** Without a term, or before its first course, the summary is empty. */
export function useInstitutionSummary(termId: string | undefined): ReadResult<InstitutionSummary> {
  const { institutionId } = useSession();
  const read = useOptionalDocument(
    termId ? describeInstitutionReport(institutionId, termId) : null,
  );
  const result = termId ? read : NO_REPORT;
  return useMemo(
    () =>
      mapResult(result, (report) =>
        summarizeInstitutionReport(report ?? { summaryByProgrammeId: {} }),
      ),
    [result],
  );
}

export function useProgrammeReport(
  termId: string,
  programmeId: string,
): ReadResult<ProgrammeReport | null> {
  return useOptionalDocument(
    describeProgrammeReport(useSession().institutionId, termId, programmeId),
  );
}

export function useCourseReport(courseId: string): ReadResult<CourseReport | null> {
  return useOptionalDocument(describeCourseReport(useSession().institutionId, courseId));
}

export function useCourseOfferings(
  course: Pick<CourseReport, 'code' | 'programmeId'> | null,
): ReadResult<CourseReport[]> {
  const { institutionId, role, membershipId } = useSession();
  const facultyId = role === 'faculty' ? membershipId : null;
  return useQuery(course && describeCourseOfferings(institutionId, course, facultyId));
}

/** The active faculty member's courses, in code order; empty for other roles. */
export function useOwnCourseReports(termId: string | undefined): ReadResult<CourseReport[]> {
  const { institutionId, role, membershipId } = useSession();
  const descriptor =
    termId && role === 'faculty'
      ? describeFacultyCourseReports(institutionId, membershipId, termId)
      : null;
  const read = useQuery(descriptor);
  const result = descriptor ? read : NO_REPORTS;
  return useMemo(
    () =>
      mapResult(result, (reports) =>
        [...reports].sort((left, right) => compareNaturally(left.code, right.code)),
      ),
    [result],
  );
}

/** Without a term, or for a student who has no course in it, the summary is empty. */
export function useStudentSummary(
  studentId: string | null,
  termId: string | undefined,
): ReadResult<StudentSummary> {
  const { institutionId } = useSession();
  const descriptor =
    studentId && termId ? describeStudentReport(institutionId, termId, studentId) : null;
  const read = useOptionalDocument(descriptor);
  const result = descriptor ? read : NO_REPORT;
  return useMemo(
    () => mapResult(result, (report) => summarizeStudentReport(report ?? { resultByCourseId: {} })),
    [result],
  );
}
