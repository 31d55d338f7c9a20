import type { CourseOutcome } from '@sopan/domain/courses/types';
import { getColumnLetter } from '@sopan/domain/files/columns';
import type { MarkChange, StudentChanges } from '@sopan/domain/marksTransfer/importChanges';
import type { ImportColumn, ItemDraft } from '@sopan/domain/marksTransfer/importColumns';
import { listDraftGaps } from '@sopan/domain/marksTransfer/importPreview';
import type { ColumnRole, ValidationError } from '@sopan/domain/marksTransfer/types';
import { formatMarks } from '@sopan/domain/numbers';
import { formatCellValue } from '@sopan/domain/records/cells';
import { formatList } from '@sopan/domain/text';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';
import { describeItemTags, formatMarkCount } from '../planText';

const ROLE_DESCRIPTIONS: Record<ColumnRole, string> = {
  rollNumber: 'Roll numbers',
  name: 'Names, not imported',
  marks: 'Marks',
  absentFlag: 'Who was absent',
  presentFlag: 'Who was present',
  total: 'A total, not imported',
  ignored: 'Skipped',
};

/** What the user should check or supply for a column; null when nothing. */
function findColumnWarning({ detected, item }: ImportColumn, drafts: ItemDraft[]): string | null {
  if (!item)
    return detected.role === 'marks' && drafts.length === 0 ? 'Not matched to a question' : null;
  if (item.id === undefined) {
    const gaps = listDraftGaps(item, drafts);
    return gaps.length > 0 ? `Needs ${formatList(gaps)}` : null;
  }
  const hasOtherMax = detected.maxMarks !== null && detected.maxMarks !== item.maxMarks;
  return hasOtherMax
    ? `The sheet says out of ${formatMarks(detected.maxMarks ?? 0)}. Marks are not scaled.`
    : null;
}

interface ColumnRowProps {
  column: ImportColumn;
  drafts: ItemDraft[];
  outcomes: CourseOutcome[];
  onPress: () => void;
}

export function ColumnRow({ column, drafts, outcomes, onPress }: ColumnRowProps): ReactElement {
  const { detected, role, item } = column;
  const warning = findColumnWarning(column, drafts);
  const itemText =
    item &&
    compact([
      item.id === undefined ? 'New question' : item.label,
      item.maxMarks && formatMarkCount(item.maxMarks),
      describeItemTags(item, outcomes),
    ]).join(' · ');
  const usedTone = item || role === 'rollNumber' ? 'primary' : 'neutral';
  return (
    <ListRow
      leading={
        <IconTile
          text={getColumnLetter(detected.columnIndex)}
          tone={warning ? 'warning' : usedTone}
        />
      }
      title={(item?.id === undefined && item?.label) || detected.label || 'No heading'}
      subtitle={itemText ?? ROLE_DESCRIPTIONS[role]}
      onPress={role === 'rollNumber' ? undefined : onPress}
    >
      {warning && (
        <Text variant="caption" weight="semibold" tone="warning">
          {warning}
        </Text>
      )}
    </ListRow>
  );
}

function ChangeBadge({ itemLabel, oldValue, newValue }: MarkChange): ReactElement {
  const newText = formatCellValue(itemLabel, newValue);
  if (oldValue === null) return <Badge label={`${itemLabel}: ${newText}`} tone="success" />;
  const label = `${itemLabel}: ${formatCellValue(itemLabel, oldValue)} → ${newText}`;
  return <Badge label={label} tone={newValue === null ? 'danger' : 'warning'} />;
}

export function StudentChangesRow({ student, changes }: StudentChanges): ReactElement {
  return (
    <ListRow title={student.name} subtitle={student.rollNumber}>
      <Row wraps gap={spacing.xs}>
        {changes.map((change) => (
          <ChangeBadge key={change.itemLabel} {...change} />
        ))}
      </Row>
    </ListRow>
  );
}

export function ValidationErrorRow({
  error: { row, column, message },
}: {
  error: ValidationError;
}): ReactElement {
  return (
    <ListRow
      icon="alert-circle"
      tone="danger"
      title={`Row ${row}, column ${column}`}
      subtitle={message}
    />
  );
}
