import type { StudentCourseResult } from '@sopan/domain/reports/types';
import { getMarksPct } from '@sopan/domain/scoring/marksTotals';
import { formatList } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { ChartCard } from '../../../components/charts/ChartCard';
import { TargetBars } from '../../../components/charts/TargetBars';
import { buildScoreBar } from '../cards/scoreBar';

function describeFinding({ coResults }: StudentCourseResult): string {
  if (coResults.every(({ isAchieved }) => isAchieved === null)) return 'No outcome has marks yet';
  const codes = coResults.filter(({ isAchieved }) => isAchieved === false).map(({ code }) => code);
  return codes.length === 0
    ? 'Every assessed outcome is met'
    : `${formatList(codes, 3)} not met yet`;
}

interface StudentCoCardProps {
  course: StudentCourseResult;
  thresholdPct: number;
  /** With it, the card names the course and links to it; without, it spells out each CO. */
  onOpen?: () => void;
}

export function StudentCoCard({ course, thresholdPct, onOpen }: StudentCoCardProps): ReactElement {
  return (
    <ChartCard
      title={onOpen ? course.title : describeFinding(course)}
      subtitle={
        onOpen ? describeFinding(course) : `An outcome is met at ${thresholdPct}% of its marks`
      }
      action={
        onOpen && {
          label: 'Marks by assessment',
          trailingIcon: 'chevron-forward',
          accessibilityLabel: `Marks in ${course.title}`,
          onPress: onOpen,
        }
      }
    >
      <TargetBars
        bars={course.coResults.map((co) => ({
          ...buildScoreBar(
            onOpen ? co.code : `${co.code} · ${co.statement}`,
            getMarksPct(co),
            thresholdPct,
          ),
          onPress: onOpen,
        }))}
      />
    </ChartCard>
  );
}
