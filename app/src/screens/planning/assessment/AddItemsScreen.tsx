import { MAX_ITEMS_PER_ASSESSMENT } from '@sopan/domain/courses/types';
import { getNextQuestionLabel, getNextSubPartLabel } from '@sopan/domain/planning/itemLabels';
import type { ItemFields } from '@sopan/domain/planning/schemas';
import { getAssessmentMaxMarks } from '@sopan/domain/scoring/assessmentScore';
import { sumMarks } from '@sopan/domain/scoring/marksTotals';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useRef, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/form/FormScreen';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Row, Stack } from '../../../components/Stack';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { type RouteProps, useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../theme/tokens';
import { describeItemTags, formatMarkCount } from '../planText';
import { ScreenLoader } from '../ScreenLoader';
import { type AssessmentData, useAssessmentData } from '../usePlanData';
import { ItemFieldset } from './ItemFieldset';

function AddItemsForm({ plan, assessment }: AssessmentData): ReactElement {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const scrollRef = useRef<ScrollView>(null);
  const [openIndex, setOpenIndex] = useState(0);
  const lastStoredItem = assessment.items.at(-1);
  const form = useCommandForm('addItems', {
    defaultValues: {
      courseId: plan.courseId,
      assessmentId: assessment.id,
      items: [
        {
          label: getNextQuestionLabel(lastStoredItem?.label),
          maxMarks: lastStoredItem?.maxMarks,
          coIds: lastStoredItem?.coIds ?? plan.outcomes.slice(0, 1).map(({ id }) => id),
          bloomLevel: lastStoredItem?.bloomLevel,
        },
      ],
    },
    successMessage: 'Questions added',
    onSuccess: () => navigation.goBack(),
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const items = useWatch({ control, name: 'items' });
  const lastItem = items.at(-1);
  const totalMarks =
    getAssessmentMaxMarks(assessment) + sumMarks(items, ({ maxMarks }) => maxMarks || 0);
  const canAdd = assessment.items.length + items.length < MAX_ITEMS_PER_ASSESSMENT;

  /** A new row repeats the marks, outcome and level of the last, which is what most papers need. */
  function appendItem(source: ItemFields, label: string): void {
    append({ ...source, label }, { shouldFocus: false });
    setOpenIndex(fields.length);
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }

  function appendSubPart(source: ItemFields): void {
    const nextLabel = getNextSubPartLabel(source.label);
    if (nextLabel === null) form.setValue(`items.${fields.length - 1}.label`, `${source.label}a`);
    appendItem(source, nextLabel ?? `${source.label}b`);
  }

  function removeItem(index: number): void {
    remove(index);
    setOpenIndex(index < openIndex ? openIndex - 1 : Math.min(openIndex, fields.length - 2));
  }

  function renderItem(key: string, index: number): ReactElement | null {
    const item = items[index];
    if (!item) return null;
    const isOpen = index === openIndex || form.formState.errors.items?.[index] !== undefined;
    return (
      <Card key={key}>
        <Row gap={0}>
          <Stack fills>
            <ListRow
              leading={
                <IconTile
                  icon={isOpen ? 'create' : 'document-text'}
                  tone={isOpen ? 'primary' : 'neutral'}
                />
              }
              title={[
                item.label || 'New question',
                ...(item.maxMarks ? [formatMarkCount(item.maxMarks)] : []),
              ].join(' · ')}
              subtitle={describeItemTags(item, plan.outcomes)}
              hasChevron={false}
              onPress={() => setOpenIndex(index)}
            />
          </Stack>
          {fields.length > 1 && (
            <IconButton
              icon="trash-outline"
              tone="neutral"
              label={`Remove ${item.label}`}
              onPress={() => removeItem(index)}
            />
          )}
        </Row>
        {isOpen && (
          <ItemFieldset control={control} prefix={`items.${index}.`} outcomes={plan.outcomes} />
        )}
      </Card>
    );
  }

  const appendButtons = lastItem && canAdd && (
    <Row wraps>
      <Button
        isPill
        variant="tinted"
        icon={isNarrow ? undefined : 'add'}
        label="Next question"
        onPress={() => appendItem(lastItem, getNextQuestionLabel(lastItem.label))}
      />
      <Button
        isPill
        variant="tinted"
        icon={isNarrow ? undefined : 'return-down-forward'}
        label="Sub-part"
        onPress={() => appendSubPart(lastItem)}
      />
    </Row>
  );
  return (
    <FormScreen
      title="Add questions"
      subtitle={`${assessment.name} · ${formatMarkCount(totalMarks)} so far`}
      isSurface={false}
      scrollRef={scrollRef}
      form={form}
      footer={appendButtons}
      submitLabel={`Save ${formatCount(items.length, 'question')}`}
    >
      <Stack gap={spacing.sm}>{fields.map(({ id }, index) => renderItem(id, index))}</Stack>
    </FormScreen>
  );
}

export function AddItemsScreen({ route: { params } }: RouteProps<'AddItems'>): ReactElement {
  return (
    <ScreenLoader
      title="Add questions"
      result={useAssessmentData(params.courseId, params.assessmentId)}
    >
      {(data) => <AddItemsForm {...data} />}
    </ScreenLoader>
  );
}
