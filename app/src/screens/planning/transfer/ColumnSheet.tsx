import { getColumnLetter } from '@sopan/domain/files/columns';
import type { ImportColumn, ItemDraft } from '@sopan/domain/marksTransfer/importColumns';
import { listDraftGaps } from '@sopan/domain/marksTransfer/importPreview';
import type { ColumnRole } from '@sopan/domain/marksTransfer/types';
import { itemFieldsSchema } from '@sopan/domain/planning/schemas';
import { type ReactElement } from 'react';
import * as yup from 'yup';

import { Button } from '../../../components/Button';
import type { Option } from '../../../components/Chip';
import { SwitchField } from '../../../components/form/ChoiceFields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { OptionSheet } from '../../../components/OptionSheet';
import { ItemFieldset } from '../assessment/ItemFieldset';
import { formatMarkCount } from '../planText';
import type { AssessmentData } from '../usePlanData';
import type { ImportEditor } from './useImportPreview';

const draftFormSchema = itemFieldsSchema.shape({ fillsOthers: yup.boolean().required() });

const ROLE_OPTIONS: Option<ColumnRole>[] = [
  { value: 'rollNumber', label: 'Roll numbers', icon: 'id-card' },
  {
    value: 'absentFlag',
    label: 'Who was absent',
    description: 'Y means absent',
    icon: 'person-remove',
  },
  {
    value: 'presentFlag',
    label: 'Who was present',
    description: 'N or A means absent',
    icon: 'person',
  },
  { value: 'ignored', label: 'Skip this column', icon: 'eye-off' },
];

const NEW_ITEM_OPTION: Option<ColumnRole> = {
  value: 'marks',
  label: 'A new question',
  icon: 'add',
};

interface ColumnSheetProps {
  data: AssessmentData;
  editor: ImportEditor;
  column: ImportColumn;
  onClose: () => void;
}

function DraftSheet({
  data,
  editor,
  column,
  draft,
  onClose,
}: ColumnSheetProps & { draft: ItemDraft }): ReactElement {
  const { drafts } = editor.preview;
  const hasOtherGaps = drafts.some(
    (other) => other !== draft && listDraftGaps(other, drafts).length > 0,
  );
  const form = useSubmitForm<yup.InferType<typeof draftFormSchema>>({
    schema: draftFormSchema,
    defaultValues: {
      ...draft,
      maxMarks: draft.maxMarks ?? undefined,
      bloomLevel: draft.bloomLevel ?? undefined,
      fillsOthers: false,
    },
    onSubmit: async ({ fillsOthers, ...fields }) => {
      editor.completeDraft(column, fields, fillsOthers);
      return { isOk: true, result: null };
    },
    onSuccess: onClose,
  });

  function skipColumn(): void {
    editor.correctColumn(column, { role: 'ignored' });
    onClose();
  }

  return (
    <FormSheet
      title={`New question from column ${getColumnLetter(column.detected.columnIndex)}`}
      form={form}
      submitLabel="Done"
      onClose={onClose}
      footer={<Button label="Skip this column" variant="secondary" onPress={skipColumn} />}
    >
      <ItemFieldset control={form.control} outcomes={data.plan.outcomes} />
      {hasOtherGaps && (
        <SwitchField
          control={form.control}
          name="fillsOthers"
          label="Use for the other questions"
          hint="Only where the sheet gives no value"
        />
      )}
    </FormSheet>
  );
}

/** Completes a new question, or says what else the column holds. */
export function ColumnSheet(props: ColumnSheetProps): ReactElement {
  const { data, editor, column, onClose } = props;
  const { items } = data.assessment;
  if (items.length === 0 && column.item) return <DraftSheet {...props} draft={column.item} />;

  const itemOptions = items.map(({ id, label, maxMarks }) => ({
    value: id,
    label: `Marks for ${label}`,
    description: formatMarkCount(maxMarks),
    icon: 'document-text' as const,
  }));
  return (
    <OptionSheet
      title={`What is in column ${getColumnLetter(column.detected.columnIndex)}?`}
      options={[...(items.length === 0 ? [NEW_ITEM_OPTION] : itemOptions), ...ROLE_OPTIONS]}
      selectedValues={[column.item?.id ?? column.role]}
      onSelect={(value) =>
        editor.correctColumn(
          column,
          items.some(({ id }) => id === value)
            ? { role: 'marks', itemId: value }
            : { role: value as ColumnRole },
        )
      }
      onClose={onClose}
    />
  );
}
