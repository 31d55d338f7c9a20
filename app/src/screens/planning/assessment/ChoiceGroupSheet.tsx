import type { ChoiceGroup } from '@sopan/domain/courses/types';
import { getChoiceItemIds } from '@sopan/domain/planning/itemEdits';
import { groupIntoQuestions } from '@sopan/domain/planning/itemLabels';
import { sumMarks } from '@sopan/domain/scoring/marksTotals';
import { range, sortBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/Chip';
import { ChipsField } from '../../../components/form/ChoiceFields';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { FormSheet } from '../../../components/form/FormSheet';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { useFormField } from '../../../components/form/useFormField';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Row, Stack } from '../../../components/Stack';
import { formatMarkCount, listItemLabels } from '../planText';
import { useDeletion } from '../useDeletion';
import type { AssessmentData } from '../usePlanData';

type Question = ChoiceGroup['questions'][number];

const UNIT_OPTIONS = [
  { value: false, label: 'Whole questions' },
  { value: true, label: 'Single sub-parts' },
];

interface ChoiceGroupSheetProps {
  data: AssessmentData;
  /** Null adds a choice. */
  group: ChoiceGroup | null;
  onClose: () => void;
}

export function ChoiceGroupSheet({
  data: { plan, assessment },
  group,
  onClose,
}: ChoiceGroupSheetProps): ReactElement {
  const { items, choiceGroups } = assessment;
  const key = { courseId: plan.courseId, assessmentId: assessment.id };
  const [listsSubParts, setListsSubParts] = useState(false);
  const { requestDeletion, isDeleting } = useDeletion('deleteChoiceGroup', 'Choice deleted');
  const form = useCommandForm('saveChoiceGroup', {
    defaultValues: {
      ...key,
      original: group,
      bestCount: group?.bestCount ?? 1,
      questions: group?.questions ?? [],
    },
    successMessage: 'Choice saved',
    onSuccess: onClose,
  });
  const field = useFormField(form.control, 'questions');
  const selected = field.value as Question[];

  const sortQuestions = (questions: Question[]): Question[] =>
    sortBy(questions, [({ itemIds }) => items.findIndex(({ id }) => itemIds.includes(id))]);
  const usedItemIds = [
    ...choiceGroups.filter(({ id }) => id !== group?.id),
    { questions: selected },
  ].flatMap(getChoiceItemIds);
  const freeItems = items.filter(({ id }) => !usedItemIds.includes(id));
  const freeQuestions = listsSubParts
    ? freeItems.map((item) => [item])
    : groupIntoQuestions(freeItems);
  const candidates = sortQuestions([
    ...selected,
    ...freeQuestions.map((parts) => ({ itemIds: parts.map(({ id }) => id) })),
  ]);

  function setQuestions(questions: Question[]): void {
    field.onChange(sortQuestions(questions));
    form.setValue(
      'bestCount',
      Math.max(1, Math.min(form.getValues('bestCount'), questions.length - 1)),
    );
  }

  function renderCandidate(question: Question): ReactElement {
    const title = listItemLabels(items, question.itemIds).join(' + ');
    const others = selected.filter((other) => other !== question);
    const previous = selected[selected.indexOf(question) - 1];
    const joinPrevious = (): void =>
      setQuestions(
        others.map((other) =>
          other === previous ? { itemIds: [...other.itemIds, ...question.itemIds] } : other,
        ),
      );
    return (
      <Row key={question.itemIds.join()} gap={0}>
        <Stack fills>
          <ListRow
            title={title}
            subtitle={formatMarkCount(
              sumMarks(
                items.filter(({ id }) => question.itemIds.includes(id)),
                ({ maxMarks }) => maxMarks,
              ),
            )}
            isChecked={selected.includes(question)}
            onPress={() =>
              setQuestions(selected.includes(question) ? others : [...selected, question])
            }
          />
        </Stack>
        {listsSubParts && (
          <IconButton
            icon="link"
            tone="primary"
            label={`Join ${title} to the option above`}
            isDisabled={!previous}
            onPress={joinPrevious}
          />
        )}
      </Row>
    );
  }

  const deleteButton = group && (
    <Button
      label="Delete choice"
      variant="dangerTinted"
      isLoading={isDeleting}
      onPress={() =>
        requestDeletion({
          subject: 'this choice',
          message: 'Its questions and their marks stay, and all of them become compulsory.',
          input: { ...key, choiceGroupId: group.id },
          onDeleted: onClose,
        })
      }
    />
  );
  return (
    <FormSheet
      title={group ? 'Edit choice' : 'New choice'}
      subtitle="If a student answers more, the best answers count."
      form={form}
      submitLabel="Save choice"
      onClose={onClose}
      footer={deleteButton}
    >
      <FieldFrame
        label="Students choose between"
        errorMessage={field.errorMessage}
        hint={listsSubParts ? 'The link joins a sub-part to the option above it.' : undefined}
      >
        <ChipGroup options={UNIT_OPTIONS} value={listsSubParts} onChange={setListsSubParts} />
        {candidates.map(renderCandidate)}
      </FieldFrame>
      {selected.length > 1 && (
        <ChipsField
          control={form.control}
          name="bestCount"
          label="They answer"
          options={range(1, selected.length).map((count) => ({
            value: count,
            label: `${count} of ${selected.length}`,
          }))}
        />
      )}
    </FormSheet>
  );
}
