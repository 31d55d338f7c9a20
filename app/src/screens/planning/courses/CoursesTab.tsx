import { getTermSettings } from '@sopan/domain/institution/terms';
import type { Term } from '@sopan/domain/institution/types';
import { formatPercentage } from '@sopan/domain/numbers';
import { AT_RISK_PCT, isAtRisk } from '@sopan/domain/prediction';
import { summarizeStudentReport } from '@sopan/domain/reports/studentSummary';
import type { StudentCoResult, StudentCourseResult } from '@sopan/domain/reports/types';
import { getAttendancePct } from '@sopan/domain/scoring/attendance';
import { getMarksPct } from '@sopan/domain/scoring/marksTotals';
import { formatList } from '@sopan/domain/text';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { CourseCard, type OutcomeSegment } from '../../../components/CourseCard';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { Screen } from '../../../components/Screen';
import { TermPicker, useSelectedTerm } from '../../../components/TermPicker';
import { mapResult } from '../../../hooks/readResult';
import { useFacultyCourses } from '../../../hooks/useCourseData';
import { useOptionalDocument, useQuery } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/types';
import { describeFacultyCourseReports, describeStudentReport } from '../../../services/reports';
import { FacultyCourseCard } from './FacultyCourseCard';

/** The reports only decorate the cards, so that the courses open offline without them. */
function FacultyCourses({ term }: { term: Term }): ReactElement {
  const { institutionId, membershipId } = useSession();
  const reports = useQuery(describeFacultyCourseReports(institutionId, membershipId, term.id));
  return (
    <List
      layout="cards"
      result={useFacultyCourses(term.id)}
      getKey={({ id }) => id}
      renderItem={(course) => (
        <FacultyCourseCard
          course={course}
          report={reports.data?.find(({ courseId }) => courseId === course.id)}
        />
      )}
      empty={{
        icon: 'book',
        title: `No courses in ${term.name}`,
        message: 'Ask your admin to assign your courses, or choose another term.',
      }}
    />
  );
}

function StudentCourses({ term }: { term: Term }): ReactElement {
  const navigation = useAppNavigation();
  const { institution, membershipId: studentId, isModuleEnabled } = useSession();
  const { coThresholdPct, minAttendancePct } = getTermSettings(institution, term);
  const report = useOptionalDocument(describeStudentReport(institution.id, term.id, studentId));

  function buildSegment(coResult: StudentCoResult): OutcomeSegment {
    const scorePct = getMarksPct(coResult);
    if (scorePct === null) return { label: `${coResult.code} –` };
    const label = `${coResult.code} ${formatPercentage(scorePct, [coThresholdPct])}`;
    return { label, tone: coResult.isAchieved ? 'success' : 'warning' };
  }

  function renderCourse({
    courseId,
    code,
    title,
    faculty,
    prediction,
    coResults,
    total,
    attendance,
  }: StudentCourseResult): ReactElement {
    const scorePct = getMarksPct(total);
    const attendancePct = isModuleEnabled('attendance') ? getAttendancePct(attendance) : null;
    return (
      <CourseCard
        caption={compact([
          code,
          formatList(
            faculty.map(({ name }) => name),
            2,
          ),
        ]).join(' · ')}
        title={title}
        badge={
          prediction && (
            <Badge
              label={`Projected ${formatPercentage(prediction.projectedPct, [AT_RISK_PCT])}`}
              tone={isAtRisk(prediction) ? 'danger' : 'primary'}
            />
          )
        }
        segments={coResults.map(buildSegment)}
        footnote={compact([
          scorePct === null ? 'No marks yet' : `${formatPercentage(scorePct)} of marks so far`,
          attendancePct !== null &&
            `attendance ${formatPercentage(attendancePct, [minAttendancePct])}`,
        ]).join(' · ')}
        onPress={() => navigation.navigate('StudentCourse', { studentId, courseId })}
      />
    );
  }

  return (
    <List
      layout="cards"
      result={mapResult(report, (data) => (data ? summarizeStudentReport(data).courses : []))}
      getKey={({ courseId }) => courseId}
      renderItem={renderCourse}
      empty={{
        icon: 'book',
        title: `No courses in ${term.name}`,
        message: 'They appear once the college enrols you. You can also choose another term.',
      }}
    />
  );
}

export function CoursesTab(): ReactElement {
  const { role } = useSession();
  const [term, setTermId] = useSelectedTerm();
  const Courses = role === 'faculty' ? FacultyCourses : StudentCourses;
  return (
    <Screen
      title="Courses"
      isScrollable={term === null}
      picker={<TermPicker termId={term?.id} onChange={setTermId} />}
    >
      {term ? (
        <Courses term={term} />
      ) : (
        <EmptyState
          icon="book"
          title="No terms yet"
          message="Your courses appear once an admin adds a term."
        />
      )}
    </Screen>
  );
}
