import type { DashboardScope } from '@sopan/domain/reports/scopes';
import type { ReactElement } from 'react';

import type { Option } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Loaded, NoAccessState } from '../../components/ReadStates';
import { mapResult } from '../../hooks/readResult';
import { useCourseOfferings, useCourseReport } from '../../hooks/useReports';
import { useSession } from '../../hooks/useSession';
import { RecommendationList } from '../actions/RecommendationList';
import { CourseDashboard } from './course/CourseDashboard';
import { InstitutionDashboard } from './institution/InstitutionDashboard';
import { ProgrammeDashboard } from './institution/ProgrammeDashboard';
import type { DashboardViewName } from './routes';
import { StudentDashboard } from './student/StudentDashboard';

export const VIEW_OPTIONS: Option<DashboardViewName>[] = [
  { value: 'soFar', label: 'So far' },
  { value: 'forecast', label: 'Forecast' },
  { value: 'whatToDo', label: 'What to do' },
];

interface TermViewProps {
  termId: string;
  view: DashboardViewName;
}

/** A course belongs to one term, so another term shows the course that had its code then. */
function CourseInTerm({
  courseId,
  termId,
  view,
}: TermViewProps & { courseId: string }): ReactElement {
  const chosen = useCourseReport(courseId);
  const otherTermReport = chosen.data && chosen.data.termId !== termId ? chosen.data : null;
  const offerings = useCourseOfferings(otherTermReport);
  const result = otherTermReport
    ? mapResult(offerings, (reports) => reports.find((report) => report.termId === termId) ?? null)
    : chosen;
  return (
    <Loaded result={result}>
      {(report) => {
        if (otherTermReport && !report) {
          return (
            <EmptyState
              icon="calendar"
              title={`No ${otherTermReport.code} in this term`}
              message="Choose another term or course."
            />
          );
        }
        if (view !== 'whatToDo') return <CourseDashboard report={report} view={view} />;
        return (
          <RecommendationList
            scope={{ kind: 'course', courseId: report?.courseId ?? courseId }}
            termId={termId}
          />
        );
      }}
    </Loaded>
  );
}

export function DashboardBody({
  scope,
  termId,
  view,
}: TermViewProps & { scope: DashboardScope }): ReactElement {
  const { role } = useSession();
  if (scope.kind === 'course')
    return <CourseInTerm courseId={scope.courseId} termId={termId} view={view} />;
  if (scope.kind !== 'student' && role !== 'admin') return <NoAccessState />;
  if (view === 'whatToDo') return <RecommendationList scope={scope} termId={termId} />;
  switch (scope.kind) {
    case 'institution':
      return <InstitutionDashboard termId={termId} view={view} />;
    case 'programme':
      return <ProgrammeDashboard programmeId={scope.programmeId} termId={termId} view={view} />;
    case 'student':
      return <StudentDashboard studentId={scope.studentId} termId={termId} view={view} />;
  }
}
