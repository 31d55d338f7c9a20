import {
  type Assessment,
  BLOOM_LABELS,
  BLOOM_LEVELS,
  type CoursePlan,
} from '@sopan/domain/courses/types';
import { formatMarks, formatPercentage, getPercentage } from '@sopan/domain/numbers';
import {
  type Coverage,
  getBloomCoverage,
  getCoCoverage,
} from '@sopan/domain/planning/planCoverage';
import {
  describePlanGap,
  findPlanGaps,
  type PlanGap,
} from '@sopan/domain/recommendations/planGaps';
import { sortAssessmentsByDate } from '@sopan/domain/reports/studentCourseResult';
import { CREATIVE_BLOOM_LEVELS } from '@sopan/domain/scoring/marksTotals';
import { formatCount } from '@sopan/domain/text';
import { maxBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { HeroCard } from '../../../components/Card';
import { ChartCard } from '../../../components/charts/ChartCard';
import { TargetBars } from '../../../components/charts/TargetBars';
import { FilterChips } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Metric } from '../../../components/Metric';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { type RouteProps, useAppNavigation } from '../../../navigation/types';
import { formatMarkCount } from '../planText';
import type { CourseTab } from '../routes';
import { ScreenLoader } from '../ScreenLoader';
import { type PlanData, usePlanData } from '../usePlanData';
import { CoverageSheet, type CoverageTopic } from './CoverageSheet';

const GAP_REMEDIES: Record<PlanGap['kind'], { icon: IconName; advice: string; tab: CourseTab }> = {
  coWithoutItem: {
    icon: 'help-circle',
    advice: 'Set one, or it gets no attainment.',
    tab: 'assessments',
  },
  coWithoutMapping: {
    icon: 'git-network',
    advice: 'Map it, or it counts towards no PO.',
    tab: 'outcomes',
  },
  noCreativeItem: {
    icon: 'bulb',
    advice: 'The creative quotient needs Bloom level 5 or 6.',
    tab: 'assessments',
  },
};

function listOutcomeTopics(plan: CoursePlan): CoverageTopic[] {
  return plan.outcomes.map(({ id, code, statement }) => ({
    label: code,
    description: statement,
    getCoverage: (assessments) => getCoCoverage(assessments, id),
    includesItem: ({ coIds }) => coIds.includes(id),
  }));
}

const BLOOM_TOPICS: CoverageTopic[] = BLOOM_LEVELS.map((level) => ({
  label: `${level} · ${BLOOM_LABELS[level]}`,
  description: `Bloom level ${level}`,
  getCoverage: (assessments) => getBloomCoverage(assessments, [level]),
  includesItem: ({ bloomLevel }) => bloomLevel === level,
}));

function PlanOverview({ course, plan }: PlanData): ReactElement {
  const navigation = useAppNavigation();
  const [assessmentId, setAssessmentId] = useState<string | null>(null);
  const [openTopic, setOpenTopic] = useState<CoverageTopic | null>(null);
  const papers = sortAssessmentsByDate(plan.assessments).filter(({ items }) => items.length > 0);
  const assessments: Assessment[] = papers.filter(
    ({ id }) => assessmentId === null || id === assessmentId,
  );
  const gaps = findPlanGaps(plan);
  const total = getBloomCoverage(assessments);
  const outcomeTopics = listOutcomeTopics(plan);
  const largestTopic = maxBy(outcomeTopics, (topic) => topic.getCoverage(assessments).marks);
  const formatShare = (coverage: Coverage | undefined): string =>
    formatPercentage(getPercentage(coverage?.marks ?? 0, total.marks) ?? 0);
  const openTab = (tab: CourseTab): void =>
    navigation.popTo('CourseDetail', { courseId: course.id, tab });

  function renderBars(topics: CoverageTopic[]): ReactElement {
    const largestMarks = Math.max(...topics.map((topic) => topic.getCoverage(assessments).marks));
    const bars = topics.map((topic) => {
      const { marks } = topic.getCoverage(assessments);
      return {
        label: topic.label,
        valuePct: marks === 0 ? null : getPercentage(marks, largestMarks),
        valueLabel: formatMarks(marks),
        accessibilityLabel: `${topic.label}: ${formatMarkCount(marks)}`,
        onPress: () => setOpenTopic(topic),
      };
    });
    return <TargetBars bars={bars} />;
  }

  const header = { title: 'Assessment plan', subtitle: `${course.code} · ${course.title}` };
  if (papers.length === 0) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="map"
          title="No questions yet"
          message="Add an assessment's questions to see how its marks cover the outcomes and Bloom levels."
          action={{ label: 'Go to assessments', onPress: () => openTab('assessments') }}
        />
      </Screen>
    );
  }
  const filterOptions = [
    { value: null, label: 'Whole course' },
    ...papers.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Screen
      {...header}
      toolbar={
        <FilterChips options={filterOptions} value={assessmentId} onChange={setAssessmentId} />
      }
    >
      <HeroCard>
        <Metric
          label="Marks planned"
          value={formatMarks(total.marks)}
          suffix={`in ${formatCount(total.itemCount, 'question')}`}
        />
        <Text variant="secondary">
          {gaps.length === 0
            ? 'The course has no gaps: every outcome is mapped and assessed.'
            : `The course has ${formatCount(gaps.length, 'gap')} to close before the next paper is set.`}
        </Text>
      </HeroCard>
      {gaps.length > 0 && (
        <RowGroup>
          {gaps.map((gap) => {
            const { icon, advice, tab } = GAP_REMEDIES[gap.kind];
            const title = describePlanGap(gap);
            return (
              <ListRow
                key={title}
                icon={icon}
                tone="warning"
                title={title}
                subtitle={advice}
                onPress={() => openTab(tab)}
              />
            );
          })}
        </RowGroup>
      )}
      <ChartCard
        title={`${largestTopic?.label} has the largest share, ${formatShare(largestTopic?.getCoverage(assessments))}`}
        subtitle="Marks per outcome. Optional questions count in proportion."
      >
        {renderBars(outcomeTopics)}
      </ChartCard>
      <ChartCard
        title={`${formatShare(getBloomCoverage(assessments, CREATIVE_BLOOM_LEVELS))} of marks ask students to evaluate or create`}
        subtitle="Marks per Bloom level"
      >
        {renderBars(BLOOM_TOPICS)}
      </ChartCard>
      {openTopic && (
        <CoverageSheet
          courseId={course.id}
          topic={openTopic}
          assessments={assessments}
          onClose={() => setOpenTopic(null)}
        />
      )}
    </Screen>
  );
}

export function CoursePlanScreen({ route }: RouteProps<'CoursePlan'>): ReactElement {
  return (
    <ScreenLoader title="Assessment plan" result={usePlanData(route.params.courseId)}>
      {(data) => <PlanOverview {...data} />}
    </ScreenLoader>
  );
}
