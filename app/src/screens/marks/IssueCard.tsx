import { formatDateTime } from '@sopan/domain/dates';
import { formatCellValue } from '@sopan/domain/records/cells';
import type { Conflict, QueuedRecord, RecordIssue } from '@sopan/domain/records/queueTypes';
import { REFUSAL_MESSAGES } from '@sopan/domain/records/refusals';
import type { Cell } from '@sopan/domain/records/types';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useDocument } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { describeCourse } from '../../services/courses';
import { useColors } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { useIssueActions } from './useIssueActions';

interface EditRowProps {
  cellId: string;
  cell: Cell;
  editorName: string;
  isKept?: boolean;
}

function EditRow({ cellId, cell, editorName, isKept }: EditRowProps): ReactElement {
  const { timeZone } = useSession().institution;
  const backgroundColor = useColors().background;
  return (
    <Row accessible style={[styles.edit, { backgroundColor }]}>
      <Stack fills gap={0}>
        <Text variant="label">{editorName}</Text>
        <Text variant="caption">{formatDateTime(cell.editedAt, timeZone)}</Text>
      </Stack>
      {isKept && <Badge tone="success" icon="checkmark" label="Kept" />}
      <Text variant="section">{formatCellValue(cellId, cell.value)}</Text>
    </Row>
  );
}

function ConflictRows({ record, issue }: { record: QueuedRecord; issue: Conflict }): ReactElement {
  const { cellId, ownCell, otherCell, winner } = issue;
  const course = useDocument(describeCourse(record.institutionId, record.courseId)).data;
  const otherName =
    otherCell.editedBy === record.membershipId
      ? 'You, on another phone or by import'
      : (course?.faculty.find(({ id }) => id === otherCell.editedBy)?.name ?? 'A colleague');
  return (
    <>
      <EditRow cellId={cellId} cell={ownCell} editorName="You" isKept={winner === 'own'} />
      <EditRow
        cellId={cellId}
        cell={otherCell}
        editorName={otherName}
        isKept={winner === 'other'}
      />
    </>
  );
}

function getActionLabels({ issue }: RecordIssue): [reapply: string, discard: string] {
  if (issue.kind === 'refusal') return ['Reapply', 'Discard'];
  const ownValue = formatCellValue(issue.cellId, issue.ownCell.value);
  const otherValue = formatCellValue(issue.cellId, issue.otherCell.value);
  return issue.winner === 'own'
    ? [`Use ${otherValue}`, `Keep ${ownValue}`]
    : [`Use ${ownValue}`, `Keep ${otherValue}`];
}

export function IssueCard(recordIssue: RecordIssue): ReactElement {
  const { record, issue } = recordIssue;
  const { reapplyIssues, discardIssues } = useIssueActions();
  const [reapplyLabel, discardLabel] = getActionLabels(recordIssue);
  const isRefusal = issue.kind === 'refusal';
  return (
    <Card gap={spacing.sm}>
      <ListRow
        icon={isRefusal ? 'close-circle' : 'git-compare'}
        tone={isRefusal ? 'danger' : 'warning'}
        title={record.studentLabel}
        subtitle={`${record.courseLabel}\n${issue.cellLabel}`}
      />
      {isRefusal ? (
        <>
          <EditRow cellId={issue.cellId} cell={issue.ownCell} editorName="You" />
          <Banner tone="danger" message={REFUSAL_MESSAGES[issue.reason]} />
        </>
      ) : (
        <ConflictRows record={record} issue={issue} />
      )}
      <Row wraps>
        <Button
          isPill
          variant="tinted"
          label={reapplyLabel}
          onPress={() => reapplyIssues([recordIssue])}
        />
        <Button
          isPill
          variant="secondary"
          label={discardLabel}
          onPress={() => discardIssues([recordIssue])}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  edit: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.input },
});
