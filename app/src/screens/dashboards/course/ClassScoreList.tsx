import type { Enrolment } from '@sopan/domain/courses/types';
import { formatMarks } from '@sopan/domain/numbers';
import type { MarksTotal } from '@sopan/domain/reports/types';
import { isCoAchieved } from '@sopan/domain/scoring/attainment';
import { getMarksPct } from '@sopan/domain/scoring/marksTotals';
import { sortBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';

import { ListScreen } from '../../../components/List';
import type { ScreenHeaderProps } from '../../../components/ScreenHeader';
import { mapResult, type ReadResult } from '../../../hooks/readResult';
import { useAppNavigation } from '../../../navigation/types';
import { StudentFigureRow } from '../cards/StudentRows';
import type { ScoredClass } from './useScoredClass';
import type { ScoredStudent } from '@sopan/domain/reports/studentCourseResult';

interface ClassScoreListProps extends ScreenHeaderProps {
  courseId: string;
  result: ReadResult<ScoredClass>;
  header: ReactNode;
  getTotal: (student: ScoredStudent) => MarksTotal;
}

interface ScoreRow {
  enrolment: Enrolment;
  total: MarksTotal;
  isAchieved: boolean;
}

/** A screen that lists the students with marks on one CO or question, lowest first. */
export function ClassScoreList({
  courseId,
  result,
  getTotal,
  ...screenProps
}: ClassScoreListProps): ReactElement {
  const navigation = useAppNavigation();
  const thresholdPct = result.data?.report.settings.coThresholdPct ?? 0;
  const rows = mapResult(result, ({ students }) => {
    const scoredRows = students.flatMap((student): ScoreRow[] => {
      const total = getTotal(student);
      const isAchieved = isCoAchieved(total, thresholdPct);
      return isAchieved === null ? [] : [{ enrolment: student.enrolment, total, isAchieved }];
    });
    return sortBy(scoredRows, [({ total }) => getMarksPct(total)]);
  });
  return (
    <ListScreen
      {...screenProps}
      result={rows}
      getKey={({ enrolment }) => enrolment.studentId}
      getSectionTitle={({ isAchieved }) =>
        isAchieved ? `At ${thresholdPct}% or above` : `Below ${thresholdPct}%`
      }
      renderItem={({ enrolment: { studentId, name, rollNumber }, total, isAchieved }) => (
        <StudentFigureRow
          student={{
            studentId,
            name,
            subtitle: rollNumber,
            figure: `${formatMarks(total.earnedMarks)} of ${formatMarks(total.maxMarks)}`,
            tone: isAchieved ? 'success' : 'warning',
          }}
          onPress={() => navigation.push('StudentCourse', { studentId, courseId })}
        />
      )}
      empty={{
        icon: 'create',
        title: 'No marks yet',
        message: 'Students appear here once their marks are entered.',
      }}
    />
  );
}
