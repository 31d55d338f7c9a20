import { CO_METHOD_LABELS } from '@sopan/domain/institution/settingsChanges';
import type { CalculationSettings } from '@sopan/domain/institution/types';
import {
  describeAchievement,
  explainCoAttainment,
  explainLevels,
  formatMeetingPct,
} from '@sopan/domain/reports/explanations';
import type { Achievement, CoResult, CourseReport } from '@sopan/domain/reports/types';
import {
  formatAttainment,
  getMeetingPct,
  getReachedLevel,
  MAX_LEVEL,
} from '@sopan/domain/scoring/attainment';
import { formatList } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { ChartCard } from '../../../components/charts/ChartCard';
import { type TargetBar, TargetBars } from '../../../components/charts/TargetBars';
import { Dropdown } from '../../../components/DropdownPill';
import { Stack } from '../../../components/Stack';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../theme/tokens';
import { ExplanationButton } from '../cards/Explanation';

/** A CO below this level needs attention. */
const SATISFACTORY_LEVEL = 2;

export function buildAchievementBar(
  label: string,
  achievement: Achievement,
  settings: CalculationSettings,
): TargetBar {
  return {
    label,
    valuePct: getMeetingPct(achievement),
    valueLabel: formatMeetingPct(achievement, settings),
    targetPct: settings.level2Pct,
    level: achievement.level,
  };
}

function buildBlendedBar({ code, attainment }: CoResult): TargetBar {
  return {
    label: code,
    valuePct: attainment === null ? null : (100 * attainment) / MAX_LEVEL,
    valueLabel: formatAttainment(attainment),
    targetPct: (100 * SATISFACTORY_LEVEL) / MAX_LEVEL,
    level: getReachedLevel(attainment),
  };
}

function describeFinding(bars: TargetBar[]): string {
  const codes = bars
    .filter(({ level }) => (level ?? MAX_LEVEL) < SATISFACTORY_LEVEL)
    .map(({ label }) => label);
  if (codes.length === 0) return `Every assessed CO is at level ${SATISFACTORY_LEVEL} or above`;
  return `${formatList(codes, 3)} ${codes.length === 1 ? 'needs' : 'need'} attention`;
}

export function CoAttainmentCard({ report }: { report: CourseReport }): ReactElement {
  const { courseId, settings } = report;
  const navigation = useAppNavigation();
  const [assessmentId, setAssessmentId] = useState<string | null>(null);
  const scoredAssessments = report.assessments.filter(({ items }) =>
    items.some(({ scoredCount }) => scoredCount > 0),
  );
  const assessment = scoredAssessments.find((candidate) => candidate.assessmentId === assessmentId);
  const isBlended = !assessment && settings.coMethod === 'weighted';

  const rows = report.coResults.flatMap((co) => {
    const achievement = assessment ? assessment.achievementByCoId[co.coId] : co;
    if (!achievement) return [];
    const bar = isBlended
      ? buildBlendedBar(co)
      : buildAchievementBar(co.code, achievement, settings);
    const steps = assessment
      ? [{ label: co.code, calculation: describeAchievement(achievement, settings) }]
      : explainCoAttainment(co, settings);
    return [
      {
        steps,
        bar: { ...bar, onPress: () => navigation.push('CoDetail', { courseId, coId: co.coId }) },
      },
    ];
  });
  const bars = rows.map(({ bar }) => bar);

  return (
    <ChartCard
      title={describeFinding(bars)}
      subtitle={
        isBlended
          ? `CO level out of ${MAX_LEVEL} · ${CO_METHOD_LABELS.weighted}`
          : `Students who scored at least ${settings.coThresholdPct}% on each outcome`
      }
    >
      {scoredAssessments.length > 1 && (
        <Stack style={{ marginVertical: -spacing.sm }}>
          <Dropdown
            title="Assessment"
            options={[
              { value: null, label: 'All assessments' },
              ...scoredAssessments.map(({ assessmentId: value, name }) => ({ value, label: name })),
            ]}
            value={assessment?.assessmentId ?? null}
            onChange={setAssessmentId}
          />
        </Stack>
      )}
      <TargetBars bars={bars} />
      <ExplanationButton
        topic="CO attainment"
        steps={[...explainLevels(settings), ...rows.flatMap(({ steps }) => steps)]}
      />
    </ChartCard>
  );
}
