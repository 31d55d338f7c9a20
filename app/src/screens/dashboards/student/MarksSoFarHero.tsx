import { formatPercentage } from '@sopan/domain/numbers';
import type { StudentCourseResult } from '@sopan/domain/reports/types';
import { addMarksTotals, getMarksPct } from '@sopan/domain/scoring/marksTotals';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { HeroCard } from '../../../components/Card';
import { Metric } from '../../../components/Metric';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';

export function MarksSoFarHero({ courses }: { courses: StudentCourseResult[] }): ReactElement {
  const scorePct = getMarksPct(addMarksTotals(courses.map(({ total }) => total))) ?? 0;
  const assessedResults = courses
    .flatMap(({ coResults }) => coResults)
    .filter(({ isAchieved }) => isAchieved !== null);
  const achievedCount = assessedResults.filter(({ isAchieved }) => isAchieved).length;
  return (
    <HeroCard>
      <Metric
        label="Marks so far"
        value={formatPercentage(scorePct)}
        suffix={`in ${formatCount(courses.length, 'course')}`}
      />
      <ProgressBar valuePct={scorePct} />
      <Text variant="secondary">{`${achievedCount} of ${formatCount(assessedResults.length, 'assessed outcome')} met`}</Text>
    </HeroCard>
  );
}
