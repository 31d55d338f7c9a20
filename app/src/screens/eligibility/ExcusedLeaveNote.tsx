import type { Term } from '@sopan/domain/institution/types';
import { formatLeavePeriod } from '@sopan/domain/leave/periods';
import { LEAVE_TYPE_LABELS } from '@sopan/domain/leave/types';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { useExcusedLeave } from '../../hooks/useApprovedLeave';

interface ExcusedLeaveNoteProps {
  studentId: string;
  term: Term;
  /** One line without the dates, for a list. */
  isCompact?: boolean;
}

export function ExcusedLeaveNote({
  studentId,
  term,
  isCompact,
}: ExcusedLeaveNoteProps): ReactElement | null {
  const { requests, dayCount } = useExcusedLeave(studentId, term);
  if (dayCount === 0) return null;
  const summary = `${formatCount(dayCount, 'day')} of approved medical or duty leave`;
  if (isCompact)
    return (
      <Text variant="caption" tone="primary">
        {summary}
      </Text>
    );
  const lines = requests.map(
    (request) => `${LEAVE_TYPE_LABELS[request.type]}: ${formatLeavePeriod(request)}`,
  );
  return <Banner icon="medkit" title={summary} message={lines.join('\n')} />;
}
