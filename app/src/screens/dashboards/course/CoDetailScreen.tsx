import {
  explainCoAttainment,
  explainLevels,
  formatMeetingPct,
} from '@sopan/domain/reports/explanations';
import { listCourseQuestions } from '@sopan/domain/reports/insights';
import type { CoResult } from '@sopan/domain/reports/types';
import { getReachedLevel } from '@sopan/domain/scoring/attainment';
import { getCoTotal } from '@sopan/domain/scoring/marksTotals';
import { minBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { LevelBadge } from '../../../components/Badge';
import { HeroCard } from '../../../components/Card';
import { ChartCard } from '../../../components/charts/ChartCard';
import { TargetBars } from '../../../components/charts/TargetBars';
import { Metric } from '../../../components/Metric';
import { Text } from '../../../components/Text';
import type { RouteProps } from '../../../navigation/types';
import { CreateActionButton } from '../cards/CreateActionButton';
import { ExplanationButton } from '../cards/Explanation';
import { ClassScoreList } from './ClassScoreList';
import { buildAchievementBar } from './CoAttainmentCard';
import { QuestionsCard } from './QuestionsCard';
import { type ScoredClass, useScoredClass } from './useScoredClass';

function CoSummary({ report, plan, co }: ScoredClass & { co: CoResult }): ReactElement {
  const { settings } = report;
  const bars = report.assessments.flatMap(({ name, achievementByCoId }) => {
    const achievement = achievementByCoId[co.coId];
    return achievement?.scoredCount ? [buildAchievementBar(name, achievement, settings)] : [];
  });
  const weakestBar = minBy(bars, ({ valuePct }) => valuePct ?? Infinity);
  return (
    <>
      <HeroCard>
        <Metric
          label="Students meeting it"
          value={formatMeetingPct(co, settings)}
          suffix={co.scoredCount > 0 ? `${co.achievedCount} of ${co.scoredCount}` : undefined}
          trailing={<LevelBadge level={getReachedLevel(co.attainment)} />}
        />
        <Text>{plan.outcomes.find(({ id }) => id === co.coId)?.statement}</Text>
      </HeroCard>
      {weakestBar && (
        <ChartCard
          title={`Lowest in ${weakestBar.label}`}
          subtitle={`Students meeting ${co.code} in each assessment`}
        >
          <TargetBars bars={bars} />
          <ExplanationButton
            topic={co.code}
            steps={[...explainLevels(settings), ...explainCoAttainment(co, settings)]}
          />
        </ChartCard>
      )}
      <QuestionsCard
        report={report}
        questions={listCourseQuestions(report).filter(({ coIds }) => coIds.includes(co.coId))}
      />
    </>
  );
}

export function CoDetailScreen({ route }: RouteProps<'CoDetail'>): ReactElement {
  const { courseId, coId } = route.params;
  const result = useScoredClass(courseId);
  const co = result.data?.report.coResults.find((candidate) => candidate.coId === coId);
  return (
    <ClassScoreList
      title={co?.code ?? 'Course outcome'}
      subtitle={result.data?.report.title}
      actions={co && <CreateActionButton subject={{ kind: 'co', courseId, coId }} />}
      header={result.data && co && <CoSummary {...result.data} co={co} />}
      courseId={courseId}
      result={result}
      getTotal={({ scores }) =>
        getCoTotal(
          scores.flatMap(({ countedItems }) => countedItems),
          coId,
        )
      }
    />
  );
}
