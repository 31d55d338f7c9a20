import { formatCount } from '@sopan/domain/text';
import { formatPercentage } from '@sopan/domain/numbers';
import { isAtRisk } from '@sopan/domain/prediction';
import {
  type CoHighlight,
  findCoHighlights,
  formatProjection,
} from '@sopan/domain/reports/insights';
import type { StudentSummary } from '@sopan/domain/reports/studentSummary';
import type { CourseSummary, Prediction } from '@sopan/domain/reports/types';
import { getAttendancePct, isAttendanceShort } from '@sopan/domain/scoring/attendance';
import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { ProgressRing } from '../../../components/ProgressRing';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatTile, TileRow } from '../../../components/StatTile';
import { useTermSettings } from '../../../hooks/useReports';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/types';
import { formatAttendance } from '../../attendance/AttendanceFigure';
import { StudentSkillsCard } from '../../feedback/StudentSkillsCard';
import type { DashboardViewName } from '../routes';
import { CreativeQuotientTile } from './CreativeQuotientTile';
import { ProjectionHero } from './ProjectionHero';

type CourseProjection = Pick<CourseSummary, 'courseId' | 'code' | 'title'> & {
  prediction: Prediction | null;
};

export function StudentCourseRows({
  studentId,
  courses,
}: {
  studentId: string;
  courses: CourseProjection[];
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      {courses.map(({ courseId, code, title, prediction }) => (
        <ListRow
          key={courseId}
          icon="book"
          title={title}
          subtitle={isAtRisk(prediction) ? `${code} · At risk` : code}
          trailing={
            prediction && (
              <Badge
                label={formatProjection(prediction)}
                tone={isAtRisk(prediction) ? 'danger' : 'primary'}
              />
            )
          }
          hasChevron
          onPress={() => navigation.push('StudentCourse', { studentId, courseId })}
        />
      ))}
    </RowGroup>
  );
}

interface HighlightRowsProps {
  title: string;
  highlights: CoHighlight[];
  studentId: string;
  thresholdPct: number;
  isStrength?: boolean;
}

function HighlightRows({
  title,
  highlights,
  studentId,
  thresholdPct,
  isStrength,
}: HighlightRowsProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (highlights.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {highlights.map(({ course, co, scorePct }) => (
          <ListRow
            key={`${course.courseId}/${co.coId}`}
            icon={isStrength ? 'ribbon' : 'bulb'}
            tone={isStrength ? 'success' : 'warning'}
            title={co.statement}
            subtitle={`${co.code} · ${course.title}`}
            value={formatPercentage(scorePct, [thresholdPct])}
            hasChevron={false}
            onPress={() =>
              navigation.push('StudentCourse', { studentId, courseId: course.courseId })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

interface TermProfileProps {
  studentId: string;
  termId: string;
  summary: StudentSummary;
}

export function TermProfile({ studentId, termId, summary }: TermProfileProps): ReactElement {
  const { isModuleEnabled } = useSession();
  const navigation = useAppNavigation();
  const { coThresholdPct, minAttendancePct } = useTermSettings(termId);
  const { attendance, courses } = summary;
  const { strengths, improvementAreas } = findCoHighlights(courses);
  const openDashboard = (view: DashboardViewName): void =>
    navigation.push('Dashboard', { scope: { kind: 'student', studentId }, termId, view });
  const highlightProps = { studentId, thresholdPct: coThresholdPct };
  return (
    <>
      <ProjectionHero summary={summary} onPress={() => openDashboard('forecast')} />
      <TileRow>
        <CreativeQuotientTile summary={summary} onPress={() => openDashboard('soFar')} />
        {isModuleEnabled('attendance') && (
          <StatTile
            title="Attendance"
            subtitle={
              attendance.sessionCount > 0
                ? `${attendance.presentCount} of ${formatCount(attendance.sessionCount, 'class', 'classes')}`
                : 'No classes yet'
            }
          >
            <ProgressRing
              valuePct={getAttendancePct(attendance)}
              label={formatAttendance(attendance, minAttendancePct)}
              tone={isAttendanceShort(attendance, minAttendancePct) ? 'danger' : 'success'}
            />
          </StatTile>
        )}
      </TileRow>
      <HighlightRows isStrength title="Strengths" highlights={strengths} {...highlightProps} />
      <HighlightRows title="Areas to improve" highlights={improvementAreas} {...highlightProps} />
      {courses.length > 0 && (
        <>
          <SectionHeader
            title="Courses"
            action={{ label: 'What to do', onPress: () => openDashboard('whatToDo') }}
          />
          <StudentCourseRows studentId={studentId} courses={courses} />
        </>
      )}
      <StudentSkillsCard studentId={studentId} termId={termId} />
    </>
  );
}
