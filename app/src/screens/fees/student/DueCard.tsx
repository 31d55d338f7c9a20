import { countDaysBetween, formatDate } from '@sopan/domain/dates';
import { formatAcademicYear } from '@sopan/domain/fees/academicYears';
import { DUE_STATUS_LABELS, getRemainingPaise, isOverdue } from '@sopan/domain/fees/dues';
import { formatRupees } from '@sopan/domain/fees/money';
import type { DueStatus, FeeDue } from '@sopan/domain/fees/types';
import { getPercentage } from '@sopan/domain/numbers';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Metric } from '../../../components/Metric';
import { OverflowMenu } from '../../../components/OverflowMenu';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useSession } from '../../../hooks/useSession';
import type { Tone } from '../../../theme/colors';

const STATUS_TONES: Record<DueStatus, Tone> = {
  open: 'primary',
  part_paid: 'warning',
  paid: 'success',
  waived: 'neutral',
};

export interface DueAction {
  kind: 'waive' | 'delete';
  due: FeeDue;
}

interface DueProps {
  due: FeeDue;
  onAction: (action: DueAction) => void;
}

function DueMenu({ due, onAction }: DueProps): ReactElement | null {
  const { role } = useSession();
  if (role !== 'admin') return null;
  return (
    <OverflowMenu
      title={due.title}
      label={`Options for ${due.title}`}
      items={[
        due.isOutstanding && {
          label: 'Waive',
          description: 'All or part of what is left',
          icon: 'gift',
          onPress: () => onAction({ kind: 'waive', due }),
        },
        !due.hasReceipt && {
          label: 'Delete',
          description: 'For a due added by mistake',
          icon: 'trash',
          isDestructive: true,
          onPress: () => onAction({ kind: 'delete', due }),
        },
      ]}
    />
  );
}

function listWaiverNotes({ waivers }: FeeDue): ReactElement[] {
  return waivers.map(({ amountPaise, reason }, index) => (
    <Text key={index} variant="caption">{`${formatRupees(amountPaise)} waived: ${reason}`}</Text>
  ));
}

export function DueCard({ due, onAction }: DueProps): ReactElement {
  const { today } = useSession();
  const remainingPaise = getRemainingPaise(due);
  const isLate = isOverdue(due, today);
  const lateDays = formatCount(countDaysBetween(due.dueDate, today), 'day');
  return (
    <Card gap={8}>
      <Row>
        <Stack fills gap={2}>
          <Text variant="rowTitle">{due.title}</Text>
          <Text variant="caption">{`${formatAcademicYear(due.academicYear)} · due ${formatDate(due.dueDate)}`}</Text>
        </Stack>
        {isLate && due.status === 'open' ? (
          <Badge label="Overdue" tone="danger" />
        ) : (
          <Badge label={DUE_STATUS_LABELS[due.status]} tone={STATUS_TONES[due.status]} />
        )}
        <DueMenu due={due} onAction={onAction} />
      </Row>
      <Metric
        value={formatRupees(remainingPaise)}
        suffix={`left of ${formatRupees(due.amountPaise)}`}
      />
      <ProgressBar
        valuePct={getPercentage(due.amountPaise - remainingPaise, due.amountPaise)}
        tone="success"
      />
      {isLate && <Text variant="label" tone="danger">{`${lateDays} late`}</Text>}
      {listWaiverNotes(due)}
    </Card>
  );
}

export function SettledDueRow({ due, onAction }: DueProps): ReactElement {
  return (
    <ListRow
      icon={due.status === 'paid' ? 'checkmark' : 'gift'}
      tone={STATUS_TONES[due.status]}
      title={due.title}
      subtitle={`${DUE_STATUS_LABELS[due.status]} · ${formatAcademicYear(due.academicYear)}`}
      value={formatRupees(due.amountPaise)}
      trailing={<DueMenu due={due} onAction={onAction} />}
    >
      {due.waivers.length > 0 && listWaiverNotes(due)}
    </ListRow>
  );
}
