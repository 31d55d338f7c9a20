import type { Course } from '@sopan/domain/courses/types';
import { formatPercentage } from '@sopan/domain/numbers';
import type { CourseReport } from '@sopan/domain/reports/types';
import { getAttendancePct } from '@sopan/domain/scoring/attendance';
import { formatCount } from '@sopan/domain/text';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { CourseCard } from '../../../components/CourseCard';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/types';
import { describeSections } from '../planText';

interface FacultyCourseCardProps {
  course: Pick<Course, 'id' | 'code' | 'title' | 'studentCount'> &
    Partial<Pick<Course, 'sections'>>;
  /** Undefined until it loads; the card opens the course either way. */
  report: CourseReport | undefined;
}

function StatusBadge({
  report: { atRiskCount, coResults, students },
}: {
  report: CourseReport;
}): ReactElement | null {
  if (coResults.length === 0) return <Badge label="Add outcomes" tone="warning" />;
  if (atRiskCount > 0) return <Badge label={`${atRiskCount} at risk`} tone="danger" />;
  return students.some(({ prediction }) => prediction) ? (
    <Badge label="On track" tone="success" />
  ) : null;
}

export function FacultyCourseCard({ course, report }: FacultyCourseCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { isModuleEnabled } = useSession();
  const attendancePct =
    report && isModuleEnabled('attendance') ? getAttendancePct(report.attendance) : null;
  return (
    <CourseCard
      caption={compact([course.code, describeSections(course.sections ?? [])]).join(' · ')}
      title={course.title}
      badge={report && <StatusBadge report={report} />}
      segments={(report?.coResults ?? []).map(({ code, level }) => ({
        label: `${code} · ${level === null ? '–' : `L${level}`}`,
        level,
      }))}
      footnote={compact([
        formatCount(course.studentCount, 'student'),
        attendancePct !== null && `attendance ${formatPercentage(attendancePct)}`,
      ]).join(' · ')}
      onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
    />
  );
}
