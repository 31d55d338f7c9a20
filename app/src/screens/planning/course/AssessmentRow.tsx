import type { Assessment } from '@sopan/domain/courses/types';
import { formatDate } from '@sopan/domain/dates';
import { getPercentage } from '@sopan/domain/numbers';
import { getEntryProgress } from '@sopan/domain/planning/assessmentMarks';
import { getAssessmentMaxMarks } from '@sopan/domain/scoring/assessmentScore';
import { type ReactElement, useMemo } from 'react';

import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useSession } from '../../../hooks/useSession';
import { ASSESSMENT_KIND_ICONS, formatMarkCount, formatWeight } from '../planText';
import type { MarksData } from '../usePlanData';

interface AssessmentRowProps {
  assessment: Assessment;
  /** Undefined while the marks load. */
  marksData: MarksData | undefined;
  onPress: () => void;
}

function EntryStatus({
  assessment,
  marksData,
}: Omit<AssessmentRowProps, 'onPress'>): ReactElement | null {
  const { today } = useSession();
  const progress = useMemo(
    () => marksData && getEntryProgress(assessment, marksData.roster, marksData.records),
    [assessment, marksData],
  );

  if (assessment.isLocked) return <Badge label="Locked" icon="lock-closed" tone="neutral" />;
  if (assessment.items.length === 0) return <Badge label="No questions yet" tone="warning" />;
  if (!progress) return null;
  const { enteredCount, studentCount, blankStudents } = progress;
  if (blankStudents.length === studentCount) {
    const isUpcoming = assessment.date > today;
    return (
      <Badge
        label={isUpcoming ? 'Upcoming' : 'No marks yet'}
        tone={isUpcoming ? 'primary' : 'warning'}
      />
    );
  }
  if (enteredCount === studentCount)
    return <Badge label="All entered" icon="checkmark" tone="success" />;
  return (
    <>
      <ProgressBar valuePct={getPercentage(enteredCount, studentCount)} height={6} />
      <Text variant="caption">{`${enteredCount} of ${studentCount} entered`}</Text>
    </>
  );
}

export function AssessmentRow({
  assessment,
  marksData,
  onPress,
}: AssessmentRowProps): ReactElement {
  const { name, kind, date, items, groupId, weightPct } = assessment;
  const marksText =
    items.length > 0 ? ` · ${formatMarkCount(getAssessmentMaxMarks(assessment))}` : '';
  return (
    <ListRow
      icon={ASSESSMENT_KIND_ICONS[kind]}
      title={name}
      subtitle={`${formatDate(date)}${marksText}`}
      value={groupId === null ? formatWeight(weightPct) : undefined}
      onPress={onPress}
    >
      <EntryStatus assessment={assessment} marksData={marksData} />
    </ListRow>
  );
}
