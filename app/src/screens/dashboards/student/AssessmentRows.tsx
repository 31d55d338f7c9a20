import { formatDate } from '@sopan/domain/dates';
import { formatMarks, formatPercentage } from '@sopan/domain/numbers';
import type { StudentAssessmentResult } from '@sopan/domain/reports/types';
import { isCoAchieved } from '@sopan/domain/scoring/attainment';
import type { ScoredItem } from '@sopan/domain/scoring/marksTotals';
import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Row } from '../../../components/Stack';
import type { StudentCourse } from '../../../hooks/useStudentCourse';

const STATUS_LABELS = { blank: 'No marks yet', partial: 'Being entered', absent: 'Absent' };

function describeAssessment({ date, status, scorePct }: StudentAssessmentResult): string {
  const outcome = status === 'complete' ? formatPercentage(scorePct ?? 0) : STATUS_LABELS[status];
  return `${formatDate(date, 'd MMM')} · ${outcome}`;
}

function QuestionBadges({
  scoredItems,
  thresholdPct,
}: {
  scoredItems: ScoredItem[];
  thresholdPct: number;
}): ReactElement {
  return (
    <Row wraps gap={6}>
      {scoredItems.map(({ item: { id, label, maxMarks }, marks }) => (
        <Badge
          key={id}
          label={`${label}: ${formatMarks(marks)}/${formatMarks(maxMarks)}`}
          tone={
            isCoAchieved({ earnedMarks: marks, maxMarks }, thresholdPct) ? 'neutral' : 'warning'
          }
        />
      ))}
    </Row>
  );
}

export function AssessmentRows({
  result,
  scores,
  thresholdPct,
}: StudentCourse & { thresholdPct: number }): ReactElement {
  return (
    <RowGroup>
      {result.assessments.map((assessment) => {
        const { assessmentId, name, status, earnedMarks, maxMarks } = assessment;
        const scoredItems =
          scores?.find((score) => score.assessment.id === assessmentId)?.countedItems ?? [];
        return (
          <ListRow
            key={assessmentId}
            title={name}
            subtitle={describeAssessment(assessment)}
            value={
              status === 'complete'
                ? `${formatMarks(earnedMarks)} / ${formatMarks(maxMarks)}`
                : undefined
            }
          >
            {scoredItems.length > 0 && (
              <QuestionBadges scoredItems={scoredItems} thresholdPct={thresholdPct} />
            )}
          </ListRow>
        );
      })}
    </RowGroup>
  );
}
