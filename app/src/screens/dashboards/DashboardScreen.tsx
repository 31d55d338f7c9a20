import type { DashboardScope } from '@sopan/domain/reports/scopes';
import { type ReactElement, useState } from 'react';

import { Screen, ScrollBody } from '../../components/Screen';
import { TermPicker } from '../../components/TermPicker';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useDocument } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import type { RouteProps } from '../../navigation/types';
import { describeMembership } from '../../services/memberships';
import { describeProgramme } from '../../services/programmes';
import { describeCourseReport } from '../../services/reports';
import { NoAssessmentsState } from './cards/NoDataStates';
import { DashboardBody, VIEW_OPTIONS } from './DashboardBody';

const SCOPE_TITLES = {
  institution: 'Institution dashboard',
  programme: 'Programme dashboard',
  course: 'Course dashboard',
  student: 'Student dashboard',
};

/** The scope's name, and for a course the term that it belongs to. */
function useScopeDetails(scope: DashboardScope): { name?: string; termId?: string } {
  const { institution, institutionId } = useSession();
  const { data: programme } = useDocument(
    scope.kind === 'programme' ? describeProgramme(institutionId, scope.programmeId) : null,
  );
  const { data: course } = useDocument(
    scope.kind === 'course' ? describeCourseReport(institutionId, scope.courseId) : null,
  );
  const { data: student } = useDocument(
    scope.kind === 'student' ? describeMembership(institutionId, scope.studentId) : null,
  );
  if (scope.kind === 'institution') return { name: institution.name };
  return { name: programme?.name ?? course?.title ?? student?.name, termId: course?.termId };
}

/** One fixed scope, opened from a card or by drilling down. */
export function DashboardScreen({ route, navigation }: RouteProps<'Dashboard'>): ReactElement {
  const { scope } = route.params;
  const { currentTerm } = useSession();
  const details = useScopeDetails(scope);
  const [view, setView] = useState(route.params.view ?? 'soFar');
  const termId = route.params.termId ?? details.termId ?? currentTerm?.id;
  return (
    <Screen
      title={details.name ?? 'Dashboard'}
      subtitle={SCOPE_TITLES[scope.kind]}
      picker={
        <TermPicker termId={termId} onChange={(id) => navigation.setParams({ termId: id })} />
      }
      tabs={<UnderlineTabs options={VIEW_OPTIONS} value={view} onChange={setView} />}
      isScrollable={false}
    >
      <ScrollBody key={view}>
        {termId ? (
          <DashboardBody scope={scope} termId={termId} view={view} />
        ) : (
          <NoAssessmentsState />
        )}
      </ScrollBody>
    </Screen>
  );
}
