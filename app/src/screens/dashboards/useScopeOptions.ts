import type { DashboardScope } from '@sopan/domain/reports/scopes';
import { sortBy } from 'es-toolkit';

import type { Option } from '../../components/Chip';
import {
  combineResults,
  createReadyResult,
  mapResult,
  type ReadResult,
} from '../../hooks/readResult';
import { useQuery } from '../../hooks/useRead';
import { useInstitutionSummary, useOwnCourseReports } from '../../hooks/useReports';
import { useSession } from '../../hooks/useSession';
import { describeMentees } from '../../services/memberships';

export interface ScopeOption extends Option {
  scope: DashboardScope;
}

const INSTITUTION_OPTION: ScopeOption = {
  value: 'institution',
  label: 'Whole institution',
  icon: 'business',
  scope: { kind: 'institution' },
};

/** The scopes that the role starts from in a term; the first is the default. */
export function useScopeOptions(termId: string | undefined): ReadResult<ScopeOption[]> {
  const { institutionId, role, membershipId, student } = useSession();
  const institution = useInstitutionSummary(role === 'admin' ? termId : undefined);
  const courses = useOwnCourseReports(termId);
  const mentees = useQuery(
    role === 'faculty' ? describeMentees(institutionId, membershipId) : null,
  );
  const buildStudentOption = ({ id, name }: { id: string; name: string }): ScopeOption => ({
    value: id,
    label: `Student · ${name}`,
    icon: 'person',
    scope: { kind: 'student', studentId: id },
  });

  if (role === 'admin') {
    return mapResult(institution, ({ programmes }) => [
      INSTITUTION_OPTION,
      ...programmes.map(({ programmeId, name }): ScopeOption => ({
        value: programmeId,
        label: `Programme · ${name}`,
        icon: 'school',
        scope: { kind: 'programme', programmeId },
      })),
    ]);
  }
  if (role !== 'faculty') return createReadyResult(student ? [buildStudentOption(student)] : []);
  return mapResult(combineResults({ courses, mentees }), (data) => [
    ...data.courses.map(({ courseId, code, title }): ScopeOption => ({
      value: courseId,
      label: `Course · ${title}`,
      description: code,
      icon: 'book',
      scope: { kind: 'course', courseId },
    })),
    ...sortBy(
      data.mentees.filter(({ status }) => status !== 'removed'),
      ['name'],
    ).map(buildStudentOption),
  ]);
}
