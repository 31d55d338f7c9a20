import { normalizeSearchText } from '@sopan/domain/people/memberships';
import { ROLE_LABELS, ROLES } from '@sopan/domain/people/types';
import { uniqBy } from 'es-toolkit';

import { combineResults, mapResult, type ReadResult } from '../../../hooks/readResult';
import { useQuery } from '../../../hooks/useRead';
import { useOwnCourseReports, useStudentSummary } from '../../../hooks/useReports';
import { useSession } from '../../../hooks/useSession';
import { describeDirectory, describeMentees } from '../../../services/memberships';
import { describeCourseList } from '../../../services/setup';

export interface SearchResult {
  kind: 'course' | 'student' | 'member';
  id: string;
  title: string;
  subtitle: string;
}

function toCourseResult({
  courseId,
  code,
  title,
}: {
  courseId: string;
  code: string;
  title: string;
}): SearchResult {
  return { kind: 'course', id: courseId, title, subtitle: code };
}

function toStudentResult(id: string, name: string, rollNumber?: string | null): SearchResult {
  return { kind: 'student', id, title: name, subtitle: rollNumber ?? ROLE_LABELS.student };
}

/** An admin searches the whole directory, so the server filters it. */
function useAdminResults(text: string): ReadResult<SearchResult[]> {
  const { institutionId, role, currentTerm } = useSession();
  const isAdmin = role === 'admin';
  const filter = text === '' ? ({ kind: 'all' } as const) : ({ kind: 'search', text } as const);
  const courses = useQuery(
    isAdmin && currentTerm ? describeCourseList(institutionId, currentTerm.id, filter) : null,
  );
  const people = useQuery(
    isAdmin ? describeDirectory(institutionId, { roles: ROLES, searchText: text }) : null,
  );
  return mapResult(people, (members) => [
    ...(courses.data ?? []).map((course) => toCourseResult({ ...course, courseId: course.id })),
    ...members.map(({ id, name, role: memberRole, rollNumber }): SearchResult =>
      memberRole === 'student'
        ? toStudentResult(id, name, rollNumber)
        : { kind: 'member', id, title: name, subtitle: ROLE_LABELS[memberRole] },
    ),
  ]);
}

/** Everything that faculty, a student or a parent may open in the current term. */
function useOwnResults(): ReadResult<SearchResult[]> {
  const { institutionId, role, membership, studentId, currentTerm } = useSession();
  const reports = useOwnCourseReports(currentTerm?.id);
  const summary = useStudentSummary(studentId, currentTerm?.id);
  const { data: mentees = [] } = useQuery(
    role === 'faculty' ? describeMentees(institutionId, membership.id) : null,
  );
  const family = role === 'student' ? [membership] : membership.linkedStudents;
  return mapResult(combineResults({ reports, summary }), (data) => [
    ...[...data.reports, ...data.summary.courses].map(toCourseResult),
    ...uniqBy(
      [
        ...family.map(({ id, name }) => toStudentResult(id, name)),
        ...mentees.map(({ id, name, rollNumber }) => toStudentResult(id, name, rollNumber)),
        ...data.reports.flatMap(({ students }) =>
          students.map((row) => toStudentResult(row.studentId, row.name, row.rollNumber)),
        ),
      ],
      ({ id }) => id,
    ),
  ]);
}

export function useSearchResults(typedText: string): ReadResult<SearchResult[]> {
  const text = normalizeSearchText(typedText);
  const adminResults = useAdminResults(text);
  const ownResults = useOwnResults();
  if (useSession().role === 'admin') return adminResults;
  return mapResult(ownResults, (results) =>
    results.filter(({ title, subtitle }) =>
      `${title} ${subtitle}`.toLowerCase().includes(typedText.trim().toLowerCase()),
    ),
  );
}
