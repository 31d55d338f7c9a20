import { CRITERION_LABELS, type Readiness } from '@sopan/domain/accreditation/readiness';
import { getPercentage } from '@sopan/domain/numbers';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { CompletenessHero } from '../../components/CompletenessHero';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

const NEARLY_READY_PCT = 75;

function getHeadline({ gaps, completePct }: Readiness): string {
  if (gaps.length === 0) return 'Ready to file';
  return completePct >= NEARLY_READY_PCT ? 'Nearly ready' : 'Not ready yet';
}

function describeGaps({ gaps, courseCount }: Readiness): string {
  if (gaps.length === 0) return 'Every criterion is met.';
  const extent = courseCount > 1 ? ` across ${courseCount} courses` : '';
  const subject = gaps.length === 1 ? 'It' : 'Each one';
  return `${formatCount(gaps.length, 'gap')}${extent}. ${subject} opens where you can close it.`;
}

function describeProgress(completeCount: number, courseCount: number): string {
  if (courseCount > 1) return `${completeCount} of ${courseCount}`;
  return completeCount === courseCount ? 'Done' : 'Not yet';
}

export function ReadinessCards({ readiness }: { readiness: Readiness }): ReactElement {
  const { completePct, criteria, courseCount } = readiness;
  return (
    <>
      <CompletenessHero
        completePct={completePct}
        title={getHeadline(readiness)}
        message={describeGaps(readiness)}
      />
      <Card gap={spacing.lg}>
        {criteria.map(({ criterion, completeCount }) => {
          const label = CRITERION_LABELS[criterion];
          const countText = describeProgress(completeCount, courseCount);
          return (
            <Stack
              key={criterion}
              accessible
              aria-label={`${label}: ${countText}`}
              gap={spacing.sm}
            >
              <Row justify="space-between" wraps>
                <Text weight="semibold">{label}</Text>
                <Text variant="secondary">{countText}</Text>
              </Row>
              <ProgressBar
                valuePct={getPercentage(completeCount, courseCount)}
                tone={completeCount === courseCount ? 'success' : 'warning'}
              />
            </Stack>
          );
        })}
      </Card>
    </>
  );
}
