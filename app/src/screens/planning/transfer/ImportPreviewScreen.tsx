import type { Worksheet } from '@sopan/domain/files/types';
import { splitImportRows } from '@sopan/domain/marksTransfer/importChanges';
import { listDraftGaps } from '@sopan/domain/marksTransfer/importPreview';
import { itemListSchema } from '@sopan/domain/planning/schemas';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button, type ButtonProps } from '../../../components/Button';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { IconButton } from '../../../components/IconButton';
import { List } from '../../../components/List';
import { useConfirm, useToast } from '../../../components/OverlayProvider';
import { Screen } from '../../../components/Screen';
import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { createReadyResult } from '../../../hooks/readResult';
import { useCommand } from '../../../hooks/useCommand';
import { useAppNavigation } from '../../../navigation/types';
import { OutcomeSheet } from '../course/OutcomeSheet';
import { PendingEditsBanner } from '../PlanBanners';
import { type AssessmentData, usePendingEditCount } from '../usePlanData';
import { ColumnSheet } from './ColumnSheet';
import { ColumnRow, StudentChangesRow, ValidationErrorRow } from './PreviewRows';
import { PreviewSummary } from './PreviewSummary';
import { useImportPreview } from './useImportPreview';

type PreviewTab = 'columns' | 'changes' | 'problems';

interface ImportPreviewScreenProps {
  data: AssessmentData;
  worksheet: Worksheet;
  fileName: string;
  worksheetPicker: ReactNode;
  onChooseFile: () => void;
}

export function ImportPreviewScreen({
  data,
  worksheet,
  fileName,
  worksheetPicker,
  onChooseFile,
}: ImportPreviewScreenProps): ReactElement {
  const { course, plan, assessment } = data;
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const editor = useImportPreview(worksheet, data);
  const pendingEditCount = usePendingEditCount(course.id);
  const { execute, isPending, failure } = useCommand('importMarks', { showsFailureToast: false });
  const [tab, setTab] = useState<PreviewTab>('columns');
  const [openColumnIndex, setOpenColumnIndex] = useState<number | null>(null);
  const [newCoCode, setNewCoCode] = useState<string | null>(null);
  const [isImported, setIsImported] = useState(false);
  useDiscardGuard(() => editor.hasCorrections && !isImported);
  // An effect, so that the discard guard has been released before the screen closes.
  useEffect(() => {
    if (isImported) navigation.goBack();
  }, [isImported, navigation]);

  const { columns, changes, validationErrors, drafts, labels, problem } = editor.preview;
  const openColumn = columns.find(({ detected }) => detected.columnIndex === openColumnIndex);
  const incompleteColumns = columns.filter(
    ({ item }) => item && drafts.length > 0 && listDraftGaps(item, drafts).length > 0,
  );

  async function confirmSkippingErrors(): Promise<boolean> {
    return confirm({
      title: `Skip ${formatCount(validationErrors.length, 'problem')}?`,
      message:
        'The cells and rows listed under Problems are not imported. You can correct the file and import it again.',
      confirmLabel: 'Import the rest',
    });
  }

  async function importMarks(): Promise<void> {
    if (validationErrors.length > 0 && !(await confirmSkippingErrors())) return setTab('problems');
    let changedCellCount = 0;
    for (const rows of splitImportRows(editor.preview)) {
      const outcome = await execute({
        courseId: course.id,
        assessmentId: assessment.id,
        newItems: itemListSchema.cast(drafts),
        eitherOrPairs: editor.acceptedPairs,
        labels,
        rows,
      });
      if (!outcome.isOk) return;
      changedCellCount += outcome.result.changedCellCount;
    }
    showToast(`${formatCount(changedCellCount, 'mark')} imported`);
    setIsImported(true);
  }

  function getMainAction(): ButtonProps {
    const [firstIncomplete] = incompleteColumns;
    if (firstIncomplete && !problem) {
      const label = `Complete ${formatCount(incompleteColumns.length, 'question')}`;
      return { label, onPress: () => setOpenColumnIndex(firstIncomplete.detected.columnIndex) };
    }
    const hasWork = !problem && changes.length + drafts.length > 0;
    const workLabel =
      changes.length > 0
        ? `Import ${formatCount(changes.length, 'mark')}`
        : `Create ${formatCount(drafts.length, 'question')}`;
    return {
      label: hasWork ? workLabel : 'Nothing to import',
      isDisabled: !hasWork || pendingEditCount > 0,
      onPress: () => void importMarks(),
    };
  }

  const tabOptions = [
    { value: 'columns', label: 'Columns' },
    { value: 'changes', label: `Changes (${changes.length})` },
    { value: 'problems', label: `Problems (${validationErrors.length})` },
  ] as const;
  return (
    <Screen
      title="Check the import"
      subtitle={`${course.code} · ${assessment.name}`}
      isScrollable={false}
      actions={
        <IconButton
          icon="document-attach-outline"
          label="Choose another file"
          onPress={onChooseFile}
        />
      }
      toolbar={worksheetPicker}
      tabs={<UnderlineTabs options={tabOptions} value={tab} onChange={setTab} />}
      footer={
        <>
          <PendingEditsBanner editCount={pendingEditCount} />
          {failure && <Banner tone="danger" message={failure.message} />}
          <Button {...getMainAction()} isLoading={isPending} />
        </>
      }
    >
      {tab === 'columns' && (
        <List
          result={createReadyResult(columns)}
          getKey={({ detected }) => String(detected.columnIndex)}
          renderItem={(column) => (
            <ColumnRow
              column={column}
              drafts={drafts}
              outcomes={plan.outcomes}
              onPress={() => setOpenColumnIndex(column.detected.columnIndex)}
            />
          )}
          header={
            <PreviewSummary
              data={data}
              editor={editor}
              fileName={fileName}
              onAddOutcome={setNewCoCode}
              onShowProblems={() => setTab('problems')}
            />
          }
          empty={{ icon: 'grid', title: 'No columns', message: 'Choose another file.' }}
        />
      )}
      {tab === 'changes' && (
        <List
          result={createReadyResult(editor.preview.changedStudents)}
          getKey={({ student }) => student.studentId}
          renderItem={(studentChanges) => <StudentChangesRow {...studentChanges} />}
          empty={{
            icon: 'checkmark-done',
            title: 'Nothing would change',
            message: 'The sheet has no mark that differs from those saved.',
          }}
        />
      )}
      {tab === 'problems' && (
        <List
          result={createReadyResult(validationErrors)}
          getKey={({ row, column, message }) => `${column}${row} ${message}`}
          renderItem={(error) => <ValidationErrorRow error={error} />}
          empty={{
            icon: 'checkmark-circle',
            tone: 'success',
            title: 'No problems',
            message: 'Every row and mark was understood.',
          }}
        />
      )}
      {openColumn && (
        <ColumnSheet
          data={data}
          editor={editor}
          column={openColumn}
          onClose={() => setOpenColumnIndex(null)}
        />
      )}
      {newCoCode && (
        <OutcomeSheet
          plan={plan}
          outcome={null}
          initialCode={newCoCode}
          onClose={() => setNewCoCode(null)}
        />
      )}
    </Screen>
  );
}
